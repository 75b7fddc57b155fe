import { hash } from 'node:crypto';
import { PREVIEW_OUTDATED_CODE } from '@hoa/contract';
import { sql } from 'kysely';
import type { Transaction } from './db/connection';
import { ConflictError } from './errors';

/** Returns `preview` with a hash of its JSON. It must hold all that the action depends on, and no current time. */
export function addPreviewHash<Preview extends object>(preview: Preview): Preview & { previewHash: string } {
  return { ...preview, previewHash: hash('sha256', JSON.stringify(preview)) };
}

export function createPreviewOutdatedError(): ConflictError {
  return new ConflictError(
    PREVIEW_OUTDATED_CODE,
    'Something just changed, so nothing was done. Check the new preview first.',
  );
}

/** Refuses an irreversible action that is not what its author saw. Build `currentPreview` under the action's locks. */
export function assertPreviewCurrent(
  currentPreview: { previewHash: string },
  previewHash: string | undefined,
): void {
  if (previewHash !== undefined && previewHash !== currentPreview.previewHash) {
    throw createPreviewOutdatedError();
  }
}

/** Returns the result of `applyChange` and undoes its writes, queued notifications included. */
export async function runAndRollBack<Result>(
  transaction: Transaction,
  applyChange: () => Promise<Result>,
): Promise<Result> {
  await sql`savepoint preview`.execute(transaction);
  const result = await applyChange();
  await sql`rollback to savepoint preview`.execute(transaction);
  return result;
}
