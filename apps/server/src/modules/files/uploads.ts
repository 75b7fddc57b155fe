import { buffer } from 'node:stream/consumers';
import { readUploadBytes, readUploadChunks, type UploadedFile } from '../../http/file-transfer';
import { encodeDocumentImage, encodePhoto, type EncodedPhoto } from './images';
import { detectMimeType } from './mime-types';
import type { NewFile } from './storage';

/** The sample size that file-type recommends. */
const HEADER_BYTES = 4100;

/** Returns the first bytes of `chunks`, and an iterable that still yields all of them. */
async function peekHeader(
  chunks: AsyncGenerator<Buffer, void>,
): Promise<{ header: Buffer; content: AsyncIterable<Buffer> }> {
  let header = Buffer.alloc(0);
  while (header.length < HEADER_BYTES) {
    const result = await chunks.next();
    if (result.done) {
      break;
    }
    header = Buffer.concat([header, result.value]);
  }
  async function* readContent(): AsyncGenerator<Buffer> {
    yield header;
    yield* chunks;
  }
  return { header, content: readContent() };
}

/** Returns `upload` as an upright JPEG of at most 1600 px with a thumbnail. Call it before opening a transaction. */
export async function readPhotoUpload(upload: UploadedFile): Promise<EncodedPhoto> {
  return encodePhoto(await readUploadBytes(upload));
}

/** Returns a re-encoded image, or a PDF whose `content` is still streaming from the client. */
export async function readDocumentUpload(upload: UploadedFile): Promise<NewFile> {
  const { header, content } = await peekHeader(readUploadChunks(upload));
  if ((await detectMimeType(header)) === 'application/pdf') {
    return { content, contentType: 'application/pdf' };
  }
  return encodeDocumentImage(await buffer(content));
}
