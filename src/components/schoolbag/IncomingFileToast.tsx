import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/appContext';
import { useFileActions } from '@/hooks/useFileActions';
import { useIncomingFiles } from '@/hooks/useSchoolbag';
import type { ReceivedFile } from '@/services/models';
import { canRetryDownload } from '@/services/transfers/transferService';
import { SPACING } from '@/theme';
import { formatByteCount, joinDetails } from '@/utils/formatting';
import { AppText } from '../common/AppText';
import { ListRow, RowDetail } from '../common/ListRow';
import { Toast } from '../common/Toast';
import { DownloadStatus } from './DownloadStatus';
import { FileTypeIcon } from './FileTypeIcon';
import { RetryBadge } from './RetryBadge';

/** One toast for all incoming files. It shows the running download, else a failure, else the last file saved. */
export function IncomingFileToast(): ReactNode {
  const files = useIncomingFiles();
  const file =
    files.find(({ status }) => status === 'downloading') ??
    files.findLast(({ status }) => status === 'failed') ??
    files.at(-1);
  const savedCount = files.filter(({ status }) => status === 'done').length;
  return file && <FileToast file={file} savedCount={savedCount} totalCount={files.length} />;
}

interface FileToastProps {
  file: ReceivedFile;
  savedCount: number;
  totalCount: number;
}

function FileToast({ file, savedCount, totalCount }: FileToastProps): ReactNode {
  const { t } = useTranslation();
  const { dismissToast } = useServices().transfers;
  const { openFile, retryDownload } = useFileActions(file);
  const isDone = file.status === 'done';
  const statusText = file.failureReason
    ? t(`files.failures.${file.failureReason}`)
    : t(isDone ? 'files.saved' : 'files.downloading');
  const handleRetry = canRetryDownload(file) ? retryDownload : undefined;

  return (
    <Toast summary={joinDetails(statusText, file.fileName)} autoDismiss={isDone} onDismiss={dismissToast}>
      <ListRow
        leading={<FileTypeIcon fileName={file.fileName} />}
        title={file.fileName}
        badge={canRetryDownload(file) && <RetryBadge />}
        onPress={isDone ? openFile : handleRetry}
      >
        {isDone ? (
          <RowDetail color="success">{joinDetails(statusText, formatByteCount(file.sizeBytes))}</RowDetail>
        ) : (
          <DownloadStatus file={file} />
        )}
        {totalCount > 1 && (
          <AppText size="caption" color="secondaryText" style={{ marginTop: SPACING.xs }}>
            {t('files.batchProgress', { saved: savedCount, total: totalCount })}
          </AppText>
        )}
      </ListRow>
    </Toast>
  );
}
