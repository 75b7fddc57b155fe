export function createFakeOutboxFiles() {
  const fileNames = new Set();
  return {
    fileNames,
    saveFile: jest.fn(async (_sourceUri, fileName) => void fileNames.add(fileName)),
    getFileUri: (fileName) => `file:///documents/outbox/${fileName}`,
    deleteFile: (fileName) => void fileNames.delete(fileName),
  };
}
