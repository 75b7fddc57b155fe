import { File } from 'expo-file-system';
import { createFileTransfer } from '../../src/adapters/file-transfer';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: jest.fn(),
  randomUUID: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  Paths: {},
  File: class {
    static downloadFileAsync = jest.fn();
    parentDirectory = { create: jest.fn() };
    move = jest.fn();
  },
}));

function downloadBylaws(controls) {
  const target = {
    communityId: 'community-1',
    url: 'https://hoa.example.com/bylaws',
    fileName: 'Bylaws.pdf',
  };
  return createFileTransfer().downloadFile({ ...target, ...controls }, 'access-token');
}

test("a download has a progress listener, which moves it off Android's module queue", async () => {
  await downloadBylaws();

  const [, , options] = File.downloadFileAsync.mock.lastCall;
  expect(options.onProgress).toBeInstanceOf(Function);
});

test('a download of unknown size reports no total', async () => {
  const onProgress = jest.fn();
  File.downloadFileAsync.mockImplementationOnce((_url, _file, options) =>
    options.onProgress({ bytesWritten: 2048, totalBytes: -1 }),
  );

  await downloadBylaws({ onProgress });

  expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 2048, totalBytes: null });
});

test.each(['response has status 401', 'response has status: 401'])(
  'a download that fails with "%s" reports that status',
  async (message) => {
    File.downloadFileAsync.mockRejectedValueOnce(new Error(message));

    await expect(downloadBylaws()).rejects.toMatchObject({ status: 401 });
  },
);
