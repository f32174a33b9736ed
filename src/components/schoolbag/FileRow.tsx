import { memo } from 'react';
import { useFileActions } from '@/hooks/useFileActions';
import type { ReceivedFile } from '@/services/models';
import { canRetryDownload } from '@/services/transfers/transferService';
import { formatByteCount, formatTimestamp, joinDetails } from '@/utils/formatting';
import { Card } from '../common/Card';
import { ListRow, RowDetail } from '../common/ListRow';
import { DownloadStatus } from './DownloadStatus';
import { FileMenu } from './FileMenu';
import { FileTypeIcon } from './FileTypeIcon';
import { MenuButton } from './MenuButton';
import { useShowMenu } from './MenuHost';
import { RetryBadge } from './RetryBadge';

export const FileRow = memo(function FileRow({ file }: { file: ReceivedFile }) {
  const showMenu = useShowMenu();
  const { openFile, retryDownload } = useFileActions(file);

  function openMenu(): void {
    showMenu(<FileMenu initialFile={file} />);
  }

  function handlePress(): void {
    if (file.status === 'done') openFile();
    else if (canRetryDownload(file)) retryDownload();
    else openMenu();
  }

  return (
    <Card fillsCell>
      <ListRow
        leading={<FileTypeIcon fileName={file.fileName} />}
        title={file.fileName}
        badge={canRetryDownload(file) && <RetryBadge />}
        actions={<MenuButton name={file.fileName} onPress={openMenu} />}
        onPress={handlePress}
        onLongPress={openMenu}
      >
        {file.status === 'done' ? (
          <RowDetail>
            {joinDetails(formatByteCount(file.sizeBytes), formatTimestamp(file.receivedAt))}
          </RowDetail>
        ) : (
          <DownloadStatus file={file} />
        )}
      </ListRow>
    </Card>
  );
});
