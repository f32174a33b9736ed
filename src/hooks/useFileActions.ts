import { useNavigation } from '@react-navigation/native';
import { useServices } from '@/context/appContext';
import type { ReceivedFile } from '@/services/models';
import { useItemOperation } from './useItemOperation';

export interface FileActions {
  openFile(): void;
  shareFile(): void;
  renameFile(baseName: string): void;
  deleteFile(): void;
  retryDownload(): void;
}

export function useFileActions(file: ReceivedFile): FileActions {
  const { files, transfers } = useServices();
  const navigation = useNavigation();
  const runOperation = useItemOperation();

  return {
    openFile: () =>
      runOperation('open', async () => {
        const viewerUri = await files.openFile(file);
        if (viewerUri) navigation.navigate('FileViewer', { file, viewerUri });
      }),
    shareFile: () => runOperation('share', () => files.shareFile(file)),
    renameFile: (baseName) => runOperation('rename', () => files.renameFile(file, baseName)),
    deleteFile: () => runOperation('delete', () => files.deleteFile(file)),
    retryDownload: () => runOperation('retry', async () => transfers.retryDownload(file)),
  };
}
