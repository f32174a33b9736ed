import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/appContext';
import { useFileActions } from '@/hooks/useFileActions';
import type { ReceivedFile } from '@/services/models';
import { canRetryDownload } from '@/services/transfers/transferService';
import { splitFileName } from '@/utils/fileNames';
import { formatByteCount, formatTimestamp, joinDetails } from '@/utils/formatting';
import { Card } from '../common/Card';
import { ListRow, RowDetail } from '../common/ListRow';
import { DownloadStatus } from './DownloadStatus';
import { FileTypeIcon } from './FileTypeIcon';
import { ItemMenu, type MenuAction } from './ItemMenu';
import { MenuButton } from './MenuButton';
import { OperationFailureSheet } from './OperationFailureSheet';

const MAX_FILE_NAME_LENGTH = 200;

export const FileRow = memo(function FileRow({ file }: { file: ReceivedFile }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { operation, openFile, shareFile, retryDownload } = useFileActions(file);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const icon = <FileTypeIcon fileName={file.fileName} />;
  const size = formatByteCount(file.sizeBytes);

  function getActions(): MenuAction[] {
    if (canRetryDownload(file)) return [{ icon: 'refresh', label: t('files.retry'), onPress: retryDownload }];
    if (file.status !== 'done') return [];
    return [
      { icon: 'open-outline', label: t('files.open'), onPress: openFile },
      { icon: 'share-outline', label: t('files.share'), onPress: shareFile },
    ];
  }

  function openMenu(): void {
    setIsMenuOpen(true);
  }

  const actions = getActions();

  return (
    <Card fillsCell>
      <ListRow
        leading={icon}
        title={file.fileName}
        actions={<MenuButton name={file.fileName} onPress={openMenu} />}
        onPress={actions[0]?.onPress ?? openMenu}
        onLongPress={openMenu}
      >
        {file.status === 'done' ? (
          <RowDetail>{joinDetails(size, formatTimestamp(file.receivedAt))}</RowDetail>
        ) : (
          <DownloadStatus file={file} />
        )}
      </ListRow>
      {isMenuOpen && (
        <ItemMenu
          icon={icon}
          name={file.fileName}
          detail={joinDetails(size, file.className)}
          actions={actions}
          editableName={splitFileName(file.fileName).baseName}
          maxNameLength={MAX_FILE_NAME_LENGTH}
          onRename={(baseName) => operation.runOperation('rename', () => files.renameFile(file, baseName))}
          onDelete={() => operation.runOperation('delete', () => files.deleteFile(file))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <OperationFailureSheet operation={operation} />
    </Card>
  );
});
