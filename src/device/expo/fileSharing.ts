import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { toPathSegment } from '@/utils/fileNames';
import type { FileSharing, LocalFile } from '../files';
import { getStoredFile } from './fileStore';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
// HTML and SVG can load remote content, and WebKit guesses the encoding of plain text, so those are shared.
const WEBKIT_VIEWABLE_PATTERN =
  /\.(pdf|png|jpe?g|gif|webp|heic|mp4|mov|m4v|mp3|m4a|wav|docx?|xlsx?|pptx?|rtf)$/;

function getExistingFile(localPath: string): File {
  const file = getStoredFile(localPath);
  if (!file.exists) throw new Error(`localPath=${localPath} does not exist`);
  return file;
}

/** The share sheet shows the name on disk, so it receives a copy. Each copy replaces the previous one. */
function createShareCopyTarget(fileName: string): File {
  const directory = new Directory(Paths.cache, 'share');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, toPathSegment(fileName));
}

async function shareFile({ localPath, fileName, mimeType }: LocalFile): Promise<void> {
  const copy = createShareCopyTarget(fileName);
  await getExistingFile(localPath).copy(copy);
  await shareAsync(copy.uri, { mimeType });
}

export const expoFileSharing: FileSharing = {
  shareFile,

  async getViewerUri({ localPath }) {
    const isViewable = Platform.OS === 'ios' && WEBKIT_VIEWABLE_PATTERN.test(localPath);
    return isViewable ? getExistingFile(localPath).uri : null;
  },

  async openFile(file) {
    if (Platform.OS !== 'android') return shareFile(file);
    const { contentUri } = getExistingFile(file.localPath);
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: contentUri,
        type: file.mimeType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch {
      // No installed app handles VIEW for this MIME type.
      await shareFile(file);
    }
  },

  async shareText({ fileName, mimeType, content }) {
    const copy = createShareCopyTarget(fileName);
    copy.write(content);
    await shareAsync(copy.uri, { mimeType });
  },
};
