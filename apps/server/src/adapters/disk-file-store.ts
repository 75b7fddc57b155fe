import fs from 'node:fs/promises';
import path from 'node:path';
import type { Instant } from '@hoa/contract';
import type { FileContent, FileStore, PendingFile } from '../interfaces/file-store';

/** Makes the creation or renaming of an entry of `directory` survive a power failure. */
async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory.
  if (process.platform === 'win32') {
    return;
  }
  const handle = await fs.open(directory);
  await handle.sync().finally(() => handle.close());
}

async function createDirectory(directory: string): Promise<void> {
  const firstCreatedDirectory = await fs.mkdir(directory, { recursive: true });
  if (firstCreatedDirectory === undefined) {
    return;
  }
  for (let entry = directory; entry.startsWith(firstCreatedDirectory); entry = path.dirname(entry)) {
    await syncDirectory(path.dirname(entry));
  }
}

function ignoreMissingEntry(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

/** Each pending file has an empty marker in `pending/`, named after its path and dated at the start of its write. */
export function createDiskFileStore(mediaDirectory: string): FileStore {
  const markerDirectory = path.resolve(mediaDirectory, 'pending');
  const getMarkerPath = (filePath: string): string =>
    path.join(markerDirectory, encodeURIComponent(filePath));
  const getFinalPath = (filePath: string): string => path.resolve(mediaDirectory, filePath);
  const getPartialPath = (filePath: string): string => `${getFinalPath(filePath)}.partial`;

  async function writeMarker(filePath: string, startedAt: Instant): Promise<void> {
    await createDirectory(markerDirectory);
    await fs.writeFile(getMarkerPath(filePath), '');
    await fs.utimes(getMarkerPath(filePath), new Date(startedAt), new Date(startedAt));
    await syncDirectory(markerDirectory);
  }

  function deleteMarker(filePath: string): Promise<void> {
    return fs.rm(getMarkerPath(filePath), { force: true });
  }

  async function writeContent(filePath: string, content: FileContent): Promise<number> {
    const finalPath = getFinalPath(filePath);
    await createDirectory(path.dirname(finalPath));
    await fs.writeFile(getPartialPath(filePath), content, { flush: true });
    await fs.rename(getPartialPath(filePath), finalPath);
    await syncDirectory(path.dirname(finalPath));
    return (await fs.stat(finalPath)).size;
  }

  async function deleteFile(filePath: string): Promise<void> {
    await fs.rm(getPartialPath(filePath), { force: true });
    await fs.rm(getFinalPath(filePath), { force: true });
    await deleteMarker(filePath);
  }

  return {
    async openFile(filePath) {
      return (await fs.open(getFinalPath(filePath))).createReadStream();
    },

    readFile: (filePath) => fs.readFile(getFinalPath(filePath)),

    async writeFile(filePath, content, startedAt) {
      try {
        await writeMarker(filePath, startedAt);
        return await writeContent(filePath, content);
      } catch (error) {
        await deleteFile(filePath);
        throw error;
      }
    },

    async listPendingFiles() {
      const markerNames = (await fs.readdir(markerDirectory).catch(ignoreMissingEntry)) ?? [];
      const pendingFiles: PendingFile[] = [];
      for (const filePath of markerNames.map(decodeURIComponent)) {
        const stats = await fs.stat(getMarkerPath(filePath)).catch(ignoreMissingEntry);
        if (stats !== undefined) {
          pendingFiles.push({ filePath, startedAt: stats.mtime.toISOString() });
        }
      }
      return pendingFiles;
    },

    confirmFile: deleteMarker,
    deleteFile,
  };
}
