import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/appContext';
import { useCaptureState } from '@/hooks/useCapture';
import { joinDetails } from '@/utils/formatting';
import { IconBox } from '../common/IconBox';
import { ListRow, RowDetail } from '../common/ListRow';
import { Toast } from '../common/Toast';

export function CaptureNoticeToast(): ReactNode {
  const { t } = useTranslation();
  const { capture } = useServices();
  const state = useCaptureState();
  if (state.status !== 'idle' || !state.notice) return null;

  const hasFailed = state.notice === 'failed';
  const title = t(hasFailed ? 'capture.failed' : 'capture.stopped');
  const body = t(`capture.notices.${state.notice}`);
  return (
    <Toast summary={joinDetails(title, body)} autoDismiss={!hasFailed} onDismiss={capture.dismissNotice}>
      <ListRow
        leading={
          hasFailed ? (
            <IconBox icon="alert-circle" tone="danger" />
          ) : (
            <IconBox icon="stop-circle" tone="warning" />
          )
        }
        title={title}
      >
        <RowDetail>{body}</RowDetail>
      </ListRow>
    </Toast>
  );
}
