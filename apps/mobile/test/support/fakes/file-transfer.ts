export function createFakeFileTransfer() {
  return { clearDownloads: () => Promise.resolve() };
}
