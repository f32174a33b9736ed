import type { ReactElement } from 'react';
import type { AckStatus } from '@protocol/commands';

interface AckPillProps {
  /** Undefined until the student acknowledges the command. */
  status: AckStatus | undefined;
  studentName?: string;
}

const APPEARANCES: Record<AckStatus | 'pending', { label: string; tone: string }> = {
  pending: { label: '等待回應', tone: 'neutral' },
  received: { label: '已收到', tone: 'success' },
  capture_started: { label: '分享中', tone: 'success' },
  capture_denied: { label: '已拒絕分享', tone: 'warning' },
  capture_failed: { label: '無法分享', tone: 'danger' },
  capture_stopped: { label: '已停止分享', tone: 'neutral' },
  file_saved: { label: '已儲存', tone: 'success' },
  no_space: { label: '空間不足', tone: 'danger' },
  file_too_large: { label: '檔案太大', tone: 'danger' },
  download_failed: { label: '下載失敗', tone: 'danger' },
};

export function AckPill({ status, studentName }: AckPillProps): ReactElement {
  const { label, tone } = APPEARANCES[status ?? 'pending'];
  return <span className={`pill ${tone}`}>{studentName ? `${studentName}・${label}` : label}</span>;
}
