import { buildFileName, buildHttpRequest, type Endpoint } from '@hoa/contract';
import { createNetworkError, isRetryableError } from '../../api/errors';
import type { HookInput } from '../../api/hooks';
import type { DownloadControls, DownloadedFile } from '../../interfaces/file-transfer';
import { useServices } from '../../services';
import { useMembership, useSessionManager, useUserSession } from '../../session/contexts';
import { useAction, type AsyncAction } from '../actions/use-action';
import { useDownloadProgress } from './use-download-progress';

/** Returns the path of a download in the selected community, for the `url` of a `RemoteFile`. */
export function useEndpointPath<Target extends Endpoint>(endpoint: Target, input: HookInput<Target>): string {
  const { communityId } = useMembership();
  return buildHttpRequest(endpoint, { communityId, ...input }).path;
}

export interface RemoteFile {
  /** A path on the server: a `url` or `pdfUrl` from a response, or the `path` from `buildHttpRequest`. */
  url: string;
  /** Names the file in the viewer and the share sheet. It may hold any text. */
  title: string;
  extension: string;
  /** True when the content at `url` never changes, so that an earlier download can be used offline. */
  isImmutable?: boolean;
}

export type FileAction = AsyncAction<[RemoteFile]>;

/** Like `useOpenFile` and `useShareFile`, for a step of another action. The function resolves to false after Cancel. */
export function useFileCall(methodName: 'previewFile' | 'shareFile'): (file: RemoteFile) => Promise<boolean> {
  const { apiUrl, fileTransfer, networkMonitor } = useServices();
  const sessionManager = useSessionManager();
  const session = useUserSession();
  const { communityId } = useMembership();
  const runWithProgress = useDownloadProgress();

  async function getLocalCopy(
    { url, title, extension, isImmutable }: RemoteFile,
    controls: DownloadControls,
  ): Promise<DownloadedFile> {
    const target = { communityId, url: apiUrl + url, fileName: buildFileName(title, extension) };
    try {
      if (!networkMonitor.isOnline()) {
        throw createNetworkError();
      }
      return await session.runWithAccessToken((accessToken) =>
        fileTransfer.downloadFile({ ...target, ...controls }, accessToken),
      );
    } catch (error) {
      const earlierCopy = isImmutable && isRetryableError(error) && (await fileTransfer.findDownload(target));
      if (!earlierCopy) {
        throw error;
      }
      return earlierCopy;
    }
  }

  return async (file) => {
    const localCopy = await runWithProgress((controls) => getLocalCopy(file, controls));
    // The user may have signed out during the download.
    if (localCopy === null || !sessionManager.isCurrentSession(session)) {
      return false;
    }
    await fileTransfer[methodName](localCopy);
    return true;
  };
}

/** `run` downloads a file and opens it in the system's viewer. A failure shows a toast. */
export function useOpenFile(): FileAction {
  return useAction(useFileCall('previewFile'));
}

/** `run` downloads a file and opens the share sheet, which also saves and prints. A failure shows a toast. */
export function useShareFile(): FileAction {
  return useAction(useFileCall('shareFile'));
}
