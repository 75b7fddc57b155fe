import type { Readable } from 'node:stream';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from '../errors';

export interface UploadedFile {
  fileName: string;
  /** After the stream ends, `truncated` tells whether the file exceeded the size limit. */
  stream: Readable & { truncated: boolean };
}

export interface FileResponse {
  content: Readable | Buffer;
  contentType: string;
  fileName: string;
}

export async function readUpload(request: FastifyRequest): Promise<{ fields: unknown; file: UploadedFile }> {
  const fields: Record<string, unknown> = {};
  for await (const part of request.parts()) {
    if (part.type === 'file') {
      return { fields, file: { fileName: part.filename, stream: part.file } };
    }
    fields[part.fieldname] = part.value;
  }
  throw new ValidationError({ file: 'Choose a file.' });
}

export function sendFile(reply: FastifyReply, file: FileResponse): FastifyReply {
  return reply
    .type(file.contentType)
    .header('content-disposition', createContentDisposition(file.fileName))
    .header('x-content-type-options', 'nosniff')
    .header('cache-control', 'private, no-store')
    .send(file.content);
}
