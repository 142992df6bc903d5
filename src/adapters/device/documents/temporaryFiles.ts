import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const SHARE_DIRECTORY_NAME = 'Share';
/** expo-print writes PDFs to "Print", and the iOS contact picker writes photos to "Contacts". */
const TEMPORARY_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'Print', 'Contacts'];
const ANDROID_RETENTION_MS = 10 * 60_000;

/** Creates an empty directory for one share, so that equal file names cannot collide. */
export function createShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

export function removeDirectory(directory: Directory): void {
  try {
    if (directory.exists) directory.delete();
  } catch {
    // `removeTemporaryDirectories` tries again at the next launch.
  }
}

/** Removes the directory of a finished share, once the receiving app no longer needs it. */
export function releaseShareDirectory(directory: Directory): void {
  if (Platform.OS === 'android') {
    // Android can report the share as finished before the receiving app has read the file.
    setTimeout(() => removeDirectory(directory), ANDROID_RETENTION_MS);
  } else {
    removeDirectory(directory);
  }
}

export function removeTemporaryDirectories(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) removeDirectory(new Directory(Paths.cache, name));
}
