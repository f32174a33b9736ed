import { getUtf8ByteLength } from './utf8';

const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;
// Path syntax, and the characters that Java's URI parser or common file systems reject.
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|[\]{}^`#%\p{Cc}\p{Cf}\p{Cs}]|^\./gu;
const MAX_PATH_SEGMENT_BYTES = 255;

/** `extension` includes its dot, and is empty when `fileName` has none. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const extensionIndex = fileName.search(EXTENSION_PATTERN);
  if (extensionIndex <= 0) return { baseName: fileName, extension: '' };
  return { baseName: fileName.slice(0, extensionIndex), extension: fileName.slice(extensionIndex) };
}

export function getUniqueFileName(fileName: string, existingFileNames: string[]): string {
  const { baseName, extension } = splitFileName(fileName);
  const takenFileNames = new Set(existingFileNames);
  let uniqueFileName = fileName;
  for (let copyNumber = 2; takenFileNames.has(uniqueFileName); copyNumber += 1) {
    uniqueFileName = `${baseName} (${copyNumber})${extension}`;
  }
  return uniqueFileName;
}

/** Converts a display name to one valid path segment, for the copy that the share sheet receives. */
export function toPathSegment(fileName: string): string {
  const { baseName, extension } = splitFileName(fileName.trim().replace(UNSAFE_CHARACTER_PATTERN, '_'));
  const characters = Array.from(baseName).slice(0, MAX_PATH_SEGMENT_BYTES);
  while (getUtf8ByteLength(characters.join('') + extension) > MAX_PATH_SEGMENT_BYTES) characters.pop();
  return (characters.join('') || '_') + extension;
}
