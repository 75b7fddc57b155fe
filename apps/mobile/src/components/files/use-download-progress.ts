import { formatFileSize } from '@hoa/contract';
import type { DownloadControls, DownloadedFile, DownloadProgress } from '../../interfaces/file-transfer';
import { useSetToast, type ToastProgress } from '../../ui';

/** Also the delay before the toast first shows, so that a quick download shows none. */
const UPDATE_INTERVAL_MS = 1000;

type Download = (controls: DownloadControls) => Promise<DownloadedFile>;

function describeProgress({ receivedBytes, totalBytes }: DownloadProgress): ToastProgress {
  if (receivedBytes === 0) {
    return { text: 'Getting it ready…', fraction: null };
  }
  if (totalBytes === null) {
    return { text: `${formatFileSize(receivedBytes)} so far`, fraction: null };
  }
  return {
    text: `${formatFileSize(receivedBytes)} of ${formatFileSize(totalBytes)}`,
    fraction: receivedBytes / totalBytes,
  };
}

/** Returns a function that runs `download` under a toast with its progress. It resolves to null after Cancel. */
export function useDownloadProgress(): (download: Download) => Promise<DownloadedFile | null> {
  const setToast = useSetToast();

  return async (download) => {
    const controller = new AbortController();
    const { signal } = controller;
    const action = { label: 'Cancel', onPress: () => controller.abort() };
    let progress: DownloadProgress = { receivedBytes: 0, totalBytes: null };

    function recordProgress(newProgress: DownloadProgress): void {
      progress = newProgress;
    }

    function showProgress(): void {
      const toast = { message: 'Downloading', progress: describeProgress(progress), action };
      // Another message stays until it expires.
      setToast((currentToast) =>
        currentToast === null || currentToast.action === action ? toast : currentToast,
      );
    }

    const timer = setInterval(showProgress, UPDATE_INTERVAL_MS);
    signal.addEventListener('abort', () => clearInterval(timer));
    try {
      const file = await download({ signal, onProgress: recordProgress });
      return signal.aborted ? null : file;
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      clearInterval(timer);
      setToast((currentToast) => (currentToast?.action === action ? null : currentToast));
    }
  };
}
