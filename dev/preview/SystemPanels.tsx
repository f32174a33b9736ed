import type { CSSProperties, ReactNode } from 'react';
import type { CaptureStartResult } from '@/device/screenCapture';

interface SystemConsentDialogProps {
  onAnswer(result: CaptureStartResult): void;
  onFault(): void;
}

export function SystemConsentDialog({ onAnswer, onFault }: SystemConsentDialogProps): ReactNode {
  return (
    <section data-stand-in aria-label="模擬的系統對話框" style={{ ...PANEL_STYLE, top: 16 }}>
      <strong>要允許「同窗」錄製螢幕嗎？（模擬）</strong>
      <button onClick={() => onAnswer('started')}>允許</button>
      <button onClick={() => onAnswer('denied')}>不允許</button>
      <button onClick={onFault}>模擬啟動失敗</button>
    </section>
  );
}

interface SharedScreenPanelProps {
  canvas: HTMLCanvasElement;
  onSystemStop(): void;
}

export function SharedScreenPanel({ canvas, onSystemStop }: SharedScreenPanelProps): ReactNode {
  return (
    <section data-stand-in aria-label="模擬的螢幕" style={{ ...PANEL_STYLE, top: 72, width: 124 }}>
      <strong>正在分享的範例畫面</strong>
      <div ref={(container) => container?.replaceChildren(canvas)} />
      <button onClick={onSystemStop}>模擬系統停止</button>
    </section>
  );
}

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  right: 16,
  display: 'grid',
  gridAutoRows: 'minmax(28px, auto)',
  gap: 6,
  padding: 12,
  borderRadius: 12,
  background: '#2B2F38',
  color: '#FFFFFF',
  font: '13px sans-serif',
  boxShadow: '0 8px 24px rgba(0, 0, 0, 0.4)',
};
