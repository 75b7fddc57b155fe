import { createNetworkError, createResponseError } from '../../../src/api/errors';

/** An upload reaches the fake server as a request whose input is its fields and `fileUri`. */
export function createFakeFileTransfer(fetch) {
  const downloadsByUrl = new Map();
  return {
    uploadFile: jest.fn(async ({ url, accessToken, fields, fileUri, onProgress }) => {
      onProgress?.(0.5);
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}` },
        body: JSON.stringify({ ...fields, fileUri }),
      }).catch(() => Promise.reject(createNetworkError()));
      if (response.status >= 300) {
        throw createResponseError(response.status, await response.text());
      }
      return response.text();
    }),
    downloadFile: jest.fn(async ({ url, fileName }) => {
      downloadsByUrl.set(url, { uri: url, name: fileName });
      return downloadsByUrl.get(url);
    }),
    findDownload: async ({ url }) => downloadsByUrl.get(url) ?? null,
    previewFile: jest.fn(async () => undefined),
    shareFile: jest.fn(async () => undefined),
    clearDownloads: jest.fn(async (communityId = '') => {
      const urls = [...downloadsByUrl.keys()].filter((url) => url.includes(communityId));
      urls.forEach((url) => downloadsByUrl.delete(url));
    }),

    listDownloadNames: () => [...downloadsByUrl.values()].map(({ name }) => name),
  };
}
