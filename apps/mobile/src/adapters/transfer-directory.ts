import { Directory, Paths } from 'expo-file-system';

/** Holds downloads and the copies of picked files. Sign-out deletes it, and the system may when storage is low. */
export function getTransferDirectory(...segments: string[]): Directory {
  return new Directory(Paths.cache, 'transfers', ...segments);
}
