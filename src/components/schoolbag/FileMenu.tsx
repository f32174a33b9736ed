import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileActions } from '@/hooks/useFileActions';
import { useFileList } from '@/hooks/useSchoolbag';
import type { ReceivedFile } from '@/services/models';
import { canRetryDownload } from '@/services/transfers/transferService';
import { splitFileName } from '@/utils/fileNames';
import { formatByteCount, joinDetails } from '@/utils/formatting';
import { FileTypeIcon } from './FileTypeIcon';
import { ItemMenu, type MenuAction } from './ItemMenu';

const MAX_BASE_NAME_LENGTH = 200;

export function FileMenu({ initialFile }: { initialFile: ReceivedFile }): ReactNode {
  const { t } = useTranslation();
  // A download can finish or fail while the menu is open.
  const file = useFileList().files.find(({ id }) => id === initialFile.id) ?? initialFile;
  const { openFile, shareFile, renameFile, deleteFile, retryDownload } = useFileActions(file);

  function getActions(): MenuAction[] {
    if (canRetryDownload(file)) return [{ icon: 'refresh', label: t('files.retry'), onPress: retryDownload }];
    if (file.status !== 'done') return [];
    return [
      { icon: 'open-outline', label: t('files.open'), onPress: openFile },
      { icon: 'share-outline', label: t('files.share'), onPress: shareFile },
    ];
  }

  return (
    <ItemMenu
      icon={<FileTypeIcon fileName={file.fileName} />}
      name={file.fileName}
      detail={joinDetails(formatByteCount(file.sizeBytes), file.className)}
      actions={getActions()}
      editableName={splitFileName(file.fileName).baseName}
      maxNameLength={MAX_BASE_NAME_LENGTH}
      onRename={renameFile}
      onDelete={deleteFile}
    />
  );
}
