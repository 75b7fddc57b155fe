import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { File, UploadType, type UploadResult } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { createNetworkError, createResponseError } from '../api/errors';
import { createDownloadError, createMissingFileError } from '../components/files/transfer-errors';
import type {
  DownloadControls,
  DownloadedFile,
  DownloadTarget,
  FileTransfer,
  UploadRequest,
} from '../interfaces/file-transfer';
import { getTransferDirectory } from './transfer-directory';

const IDLE_CHECK_INTERVAL_MS = 5000;
const MAX_IDLE_CHECK_COUNT = 12;

/**
 * iOS continues an upload while the app is suspended, but waits for days on a lost connection, so a minute
 * without progress aborts it. Counting interval ticks leaves out the time spent suspended.
 */
async function sendMultipartRequest(file: File, request: UploadRequest): Promise<UploadResult> {
  const abortController = new AbortController();
  let idleCheckCount = 0;
  const timer = setInterval(() => {
    idleCheckCount += 1;
    if (idleCheckCount >= MAX_IDLE_CHECK_COUNT) {
      abortController.abort();
    }
  }, IDLE_CHECK_INTERVAL_MS);
  try {
    return await file.upload(request.url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: request.fields,
      headers: { authorization: `Bearer ${request.accessToken}` },
      signal: abortController.signal,
      onProgress({ bytesSent, totalBytes }) {
        idleCheckCount = 0;
        request.onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0);
      },
    });
  } catch {
    throw createNetworkError();
  } finally {
    clearInterval(timer);
  }
}

async function uploadFile(request: UploadRequest): Promise<string> {
  const file = new File(request.fileUri);
  if (!file.exists) {
    throw createMissingFileError();
  }
  const { status, body } = await sendMultipartRequest(file, request);
  if (status >= 300) {
    throw createResponseError(status, body);
  }
  return body;
}

async function getDestination({ communityId, url, fileName }: DownloadTarget): Promise<File> {
  const urlHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, url);
  return new File(getTransferDirectory(communityId, urlHash), fileName);
}

async function downloadFile(
  { signal, onProgress, ...target }: DownloadTarget & DownloadControls,
  accessToken: string,
): Promise<DownloadedFile> {
  const destination = await getDestination(target);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  // Android leaves a partial file behind when a download fails, which `findDownload` must never return.
  const partialFile = new File(destination.parentDirectory, randomUUID());
  try {
    await File.downloadFileAsync(target.url, partialFile, {
      headers: { authorization: `Bearer ${accessToken}` },
      signal,
      // Without a listener, Android blocks other Expo modules until the download ends. Fixed in expo-file-system 59.
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.({ receivedBytes: bytesWritten, totalBytes: totalBytes > 0 ? totalBytes : null }),
    });
  } catch (error) {
    if (partialFile.exists) {
      partialFile.delete();
    }
    // The status is only in the message: "response has status 401" on iOS, "response has status: 401" on Android.
    const status = /response has status:? (\d+)/.exec(String(error))?.[1];
    throw status === undefined ? createNetworkError() : createDownloadError(Number(status));
  }
  await partialFile.move(destination, { overwrite: true });
  return destination;
}

function shareFile({ uri, name }: DownloadedFile): Promise<void> {
  return shareAsync(uri, { dialogTitle: name });
}

export function createFileTransfer(): FileTransfer {
  return {
    uploadFile,
    downloadFile,
    shareFile,

    async findDownload(target) {
      const file = await getDestination(target);
      return file.exists ? file : null;
    },

    async previewFile(downloadedFile) {
      const file = new File(downloadedFile.uri);
      // An Android phone may have no app that views this type.
      await ((await file.canPreview()) ? file.preview() : shareFile(downloadedFile));
    },

    async clearDownloads(communityId) {
      const directory =
        communityId === undefined ? getTransferDirectory() : getTransferDirectory(communityId);
      if (directory.exists) {
        directory.delete();
      }
      // expo-image cannot delete single entries.
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
