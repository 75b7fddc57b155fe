import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { DOCX_CONTENT_TYPE, XLSX_CONTENT_TYPE } from '@hoa/contract';
import { runImageDecoding } from '../../../concurrency/image-decoding';
import type { Actor } from '../../../context';
import { HttpError } from '../../../errors';
import { readUploadChunks, type UploadedFile } from '../../../http/file-transfer';
import { spoolChunks } from '../../../temporary-files';
import { detectMimeType, encodeDocumentImage, encodePhoto, type EncodedPhoto } from './images';
import type { NewFile } from './storage';

/** PDF viewers look this far for the signature. */
const HEADER_BYTES = 1024;

/** Scanners and web servers put blank lines, a byte-order mark or lines of their own before the signature. */
const PDF_SIGNATURE_PATTERN = /^\s*%PDF-/m;

/** The container of .doc and .xls files, and of every Office file that has a password. */
const COMPOUND_FILE_TYPE = 'application/x-cfb';

/** Keeps `chunks` on disk until all have arrived and it is the community's turn. */
function decodeInTurn<Result>(
  actor: Actor,
  chunks: AsyncIterable<Buffer>,
  decodeBytes: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  return spoolChunks(chunks, (readBytes) =>
    runImageDecoding(actor, async () => decodeBytes(await readBytes())),
  );
}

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
export function readPhotoUpload(actor: Actor, upload: UploadedFile): Promise<EncodedPhoto> {
  return decodeInTurn(actor, readUploadChunks(upload), encodePhoto);
}

async function readBinaryDocument(bytes: Buffer): Promise<NewFile> {
  const mimeType = await detectMimeType(bytes);
  if (mimeType === DOCX_CONTENT_TYPE || mimeType === XLSX_CONTENT_TYPE) {
    return { content: bytes, contentType: mimeType };
  }
  if (mimeType === COMPOUND_FILE_TYPE) {
    throw new HttpError(
      415,
      'unsupported_file_type',
      'This file is in an older Office format or has a password. Save it as .docx, .xlsx or PDF without one.',
    );
  }
  return encodeDocumentImage(bytes);
}

/** Re-encodes an image and leaves other types unchanged. A PDF or CSV file is still streaming from the client. */
export async function readDocumentUpload(actor: Actor, upload: UploadedFile): Promise<NewFile> {
  const { header, content } = await peekHeader(readUploadChunks(upload));
  if (header.length === 0) {
    throw new HttpError(415, 'unsupported_file_type', 'This file is empty. Choose another.');
  }
  // A byte-order mark overrides the encoding. Text has no NUL, and an archive has one before its first entry.
  const headerText = legacyHookDecode(header.subarray(0, HEADER_BYTES), 'utf-8');
  const [leadingText = ''] = headerText.split('\0');
  if (PDF_SIGNATURE_PATTERN.test(leadingText)) {
    return { content, contentType: 'application/pdf' };
  }
  // CSV has no signature.
  if (leadingText === headerText && /\.csv$/i.test(upload.fileName)) {
    return { content, contentType: 'text/csv' };
  }
  return decodeInTurn(actor, content, readBinaryDocument);
}
