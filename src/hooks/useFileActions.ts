import { useNavigation } from '@react-navigation/native';
import { useServices } from '@/context/appContext';
import type { ReceivedFile } from '@/services/models';
import { useItemOperation, type ItemOperation } from './useItemOperation';

export interface FileActions {
  operation: ItemOperation;
  openFile(): void;
  shareFile(): void;
  retryDownload(): void;
}

export function useFileActions(file: ReceivedFile): FileActions {
  const { files, transfers } = useServices();
  const navigation = useNavigation();
  const operation = useItemOperation();

  return {
    operation,
    openFile: () =>
      operation.runOperation('open', async () => {
        const viewerUri = await files.openFile(file);
        if (viewerUri) navigation.navigate('FileViewer', { file, viewerUri });
      }),
    shareFile: () => operation.runOperation('share', () => files.shareFile(file)),
    retryDownload: () => operation.runOperation('retry', async () => transfers.retryDownload(file)),
  };
}
