import { createNetworkError, createResponseError } from '../../../src/api/errors';
import { createDownloadError, createMissingFileError } from '../../../src/components/files/transfer-errors';
import type {
  DownloadControls,
  DownloadedFile,
  FileTransfer,
  UploadRequest,
} from '../../../src/interfaces/file-transfer';

async function buildForm({ fields, fileUri }: UploadRequest): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  const fileResponse = await fetch(fileUri).catch(() => Promise.reject(createMissingFileError()));
  form.append('file', await fileResponse.blob());
  return form;
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. `fileUri` is a `blob:` or `data:` URL. */
async function uploadFile(upload: UploadRequest): Promise<string> {
  const form = await buildForm(upload);
  const request = new XMLHttpRequest();
  await new Promise((resolve, reject) => {
    request.open('POST', upload.url);
    request.setRequestHeader('authorization', `Bearer ${upload.accessToken}`);
    request.upload.onprogress = ({ loaded, total }) => upload.onProgress?.(loaded / total);
    request.onload = resolve;
    request.onerror = () => reject(createNetworkError());
    request.send(form);
  });
  if (request.status >= 300) {
    throw createResponseError(request.status, request.responseText);
  }
  return request.responseText;
}

function readBlob(response: Response, onProgress: DownloadControls['onProgress']): Promise<Blob> {
  const totalBytes = Number(response.headers.get('content-length')) || null;
  let receivedBytes = 0;
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress?.({ receivedBytes, totalBytes });
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(byteCounter), { headers: response.headers }).blob();
}

function throwNetworkError(): never {
  throw createNetworkError();
}

/** Stands in for both the viewer and the share sheet. */
function saveFile({ uri, name }: DownloadedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return Promise.resolve();
}

export function createBrowserFileTransfer(): FileTransfer {
  const downloadsByUrl = new Map<string, DownloadedFile>();
  return {
    uploadFile,
    async downloadFile({ url, fileName, signal, onProgress }, accessToken) {
      const headers = { authorization: `Bearer ${accessToken}` };
      const response = await fetch(url, { headers, signal }).catch(throwNetworkError);
      if (!response.ok) {
        throw createDownloadError(response.status);
      }
      const blob = await readBlob(response, onProgress).catch(throwNetworkError);
      const file = { uri: URL.createObjectURL(blob), name: fileName };
      downloadsByUrl.set(url, file);
      return file;
    },
    findDownload: ({ url }) => Promise.resolve(downloadsByUrl.get(url) ?? null),
    previewFile: saveFile,
    shareFile: saveFile,
    clearDownloads(communityId = '') {
      for (const [url, { uri }] of downloadsByUrl) {
        if (url.includes(communityId)) {
          URL.revokeObjectURL(uri);
          downloadsByUrl.delete(url);
        }
      }
      return Promise.resolve();
    },
  };
}
