import type { Readable } from 'node:stream';
import { formatFileTooLargeMessage, LIMITS } from '@hoa/contract';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { waitForTurn } from '../concurrency/slices';
import { HttpError, ValidationError } from '../errors';
import { spoolChunks } from '../temporary-files';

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

export async function readUpload(request: FastifyRequest): Promise<{ fields: unknown; file: UploadedFile }> {
  await waitForTurn();
  const fields: Record<string, unknown> = {};
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') {
        return { fields, file: { fileName: part.filename, stream: part.file } };
      }
      fields[part.fieldname] = part.value;
    }
  } catch {
    throw createIncompleteUploadError();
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
