import { fileTypeFromBuffer } from 'file-type';

export async function detectMimeType(bytes: Buffer): Promise<string> {
  // file-type parses into archives and containers, and rejects when one is cut short.
  const fileType = await fileTypeFromBuffer(bytes).catch(() => undefined);
  return fileType?.mime ?? 'application/octet-stream';
}
