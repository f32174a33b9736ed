import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDownloadedBytes } from '@/hooks/useSchoolbag';
import type { ReceivedFile } from '@/services/models';
import { formatByteCount, joinDetails } from '@/utils/formatting';
import { RowDetail } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';

/** The progress or failure of a file that is not done. */
export function DownloadStatus({ file }: { file: ReceivedFile }): ReactNode {
  const { t } = useTranslation();
  const downloadedBytes = useDownloadedBytes(file.id);
  const totalSize = formatByteCount(file.sizeBytes);

  if (file.failureReason) {
    return <RowDetail color="danger">{t(`files.failures.${file.failureReason}`)}</RowDetail>;
  }
  if (downloadedBytes === null) return <RowDetail>{joinDetails(t('files.queued'), totalSize)}</RowDetail>;
  return (
    <View style={styles.progress}>
      <RowDetail>
        {joinDetails(t('files.downloading'), `${formatByteCount(downloadedBytes)} / ${totalSize}`)}
      </RowDetail>
      <ProgressBar
        label={t('files.progressLabel')}
        progress={downloadedBytes / Math.max(1, file.sizeBytes)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
});
