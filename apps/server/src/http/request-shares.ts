import type { Endpoint } from '@hoa/contract';
import { once } from 'es-toolkit';
import type { FastifyReply } from 'fastify';
import { createLimiter, createQuota } from '../concurrency/limiter';

type RunHandler = () => Promise<unknown>;

export const BODY_LIMIT_BYTES = 4 * 1024 * 1024;
const MAX_UNFINISHED_BODY_BYTES = 16 * BODY_LIMIT_BYTES;
/** Each holds up to `LIMITS.fileBytes` of disk. */
const MAX_UNFINISHED_UPLOAD_COUNT = 40;
/** A read that takes longer is waiting for a lock, a task or a service, so it goes on without its permit. */
const READ_PERMIT_DURATION_MS = 500;

const bodyQuota = createQuota(MAX_UNFINISHED_BODY_BYTES);
const uploadQuota = createQuota(MAX_UNFINISHED_UPLOAD_COUNT);
const readLimiter = createLimiter({ maxCount: 16, maxCountPerKey: 12, timeoutMs: 20_000 });

/** Call it before a body is read into memory. The bytes count against `shareKey` until the response has ended. */
export function reserveBodyMemory(shareKey: string, reply: FastifyReply): void {
  const { headers } = reply.request;
  const declaredBytes = headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);
  if (declaredBytes > 0 && !reply.raw.closed) {
    reply.raw.once('close', bodyQuota.acquireAmount(shareKey, Math.min(declaredBytes, BODY_LIMIT_BYTES)));
  }
}

/** A read that waits here has built no query yet, so it takes little memory. */
async function runRead(shareKey: string, runHandler: RunHandler): Promise<unknown> {
  const releasePermit = once(await readLimiter.acquirePermit(shareKey));
  const permitTimer = setTimeout(releasePermit, READ_PERMIT_DURATION_MS);
  try {
    return await runHandler();
  } finally {
    clearTimeout(permitTimer);
    releasePermit();
  }
}

/** Bounds the reads and uploads of `shareKey` that are in progress. Other work is bounded where it takes a resource. */
export function runWithinShare(
  endpoint: Endpoint,
  shareKey: string,
  runHandler: RunHandler,
): Promise<unknown> {
  if (endpoint.isUpload) {
    return uploadQuota.runWithAmount(shareKey, 1, runHandler);
  }
  const isRead = endpoint.method === 'GET' && endpoint.response !== 'file';
  return isRead ? runRead(shareKey, runHandler) : runHandler();
}
