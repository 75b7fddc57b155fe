import type { Readable } from 'node:stream';
import type { Multipart } from '@fastify/multipart';
import { formatFileTooLargeMessage, LIMITS } from '@hoa/contract';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { waitForTurn } from '../concurrency/slices';
import { HttpError, ValidationError } from '../errors';
import { spoolChunks } from '../temporary-files';

/** The fields before a file stay in memory while it arrives. */
const MAX_UPLOAD_TEXT_LENGTH = 1_500_000;

export interface UploadedFile {
  fileName: string;
  /** `truncated` becomes true when the file exceeds `LIMITS.fileBytes`. */
  stream: Readable & { truncated: boolean };
}

export interface FileResponse {
  content: Readable | Buffer;
  contentType: string;
  fileName: string;
  /** The length of a streamed `content`, when it is known. */
  sizeBytes?: number;
}

function createIncompleteUploadError(): HttpError {
  return new HttpError(400, 'incomplete_upload', "The file didn't arrive in full. Try again.");
}

async function* readParts(request: FastifyRequest): AsyncGenerator<Multipart> {
  try {
    yield* request.parts();
  } catch {
    throw createIncompleteUploadError();
  }
}

export async function readUpload(request: FastifyRequest): Promise<{ fields: unknown; file: UploadedFile }> {
  await waitForTurn();
  const fields: Record<string, unknown> = {};
  let textLength = 0;
  for await (const part of readParts(request)) {
    if (part.type === 'file') {
      return { fields, file: { fileName: part.filename, stream: part.file } };
    }
    textLength += JSON.stringify(part.value).length;
    if (textLength > MAX_UPLOAD_TEXT_LENGTH) {
      throw new HttpError(413, 'too_large', 'The text that goes with this file is too long.');
    }
    fields[part.fieldname] = part.value;
  }
  throw new ValidationError({ file: 'Choose a file.' });
}

/** Yields the bytes of `upload`. Throws an `HttpError` when they exceed `maxBytes` or the request is cut off. */
export async function* readUploadChunks(
  upload: UploadedFile,
  maxBytes: number = LIMITS.fileBytes,
): AsyncGenerator<Buffer, void> {
  const chunks: AsyncIterable<Buffer> = upload.stream;
  let byteCount = 0;
  const isTooLarge = (): boolean => byteCount > maxBytes || upload.stream.truncated;
  try {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (isTooLarge()) {
        break;
      }
      yield chunk;
      await waitForTurn();
    }
  } catch {
    throw createIncompleteUploadError();
  }
  if (isTooLarge()) {
    throw new HttpError(413, 'file_too_large', formatFileTooLargeMessage(maxBytes));
  }
}

/** The file takes no memory until its last byte has arrived. */
export function readUploadBytes(upload: UploadedFile, maxBytes?: number): Promise<Buffer> {
  return spoolChunks(readUploadChunks(upload, maxBytes), (readBytes) => readBytes());
}

/** A phone reads the response only after it has sent the whole body, so a refused upload must still be consumed. */
export function discardUnreadUpload(request: FastifyRequest): void {
  request.raw.unpipe();
  request.raw.resume();
}

export function sendFile(reply: FastifyReply, file: FileResponse): FastifyReply {
  return reply
    .type(file.contentType)
    .headers(file.sizeBytes === undefined ? {} : { 'content-length': file.sizeBytes })
    .header('content-disposition', createContentDisposition(file.fileName))
    .header('x-content-type-options', 'nosniff')
    .header('cache-control', 'private, no-store')
    .send(file.content);
}
