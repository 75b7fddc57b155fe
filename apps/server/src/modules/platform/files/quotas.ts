import { addSecondsToInstant, formatFileSize } from '@hoa/contract';
import { sql } from 'kysely';
import type { Member, Settings } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError } from '../../../errors';

const UPLOAD_PERIOD_SECONDS = 24 * 60 * 60;
/** Letters, statements and minutes may exceed the storage limit by this factor, so that uploads cannot block them. */
const GENERATED_FILE_LIMIT_FACTOR = 1.1;

const totalBytesColumn = sql<number>`coalesce(sum(size_bytes), 0)`.as('totalBytes');

/** Leaves out released files, so that deleting a document makes room at once. */
async function sumStoredBytes(database: Database, communityId: string): Promise<number> {
  const { totalBytes } = await database
    .selectFrom('files')
    .select(totalBytesColumn)
    .where('communityId', '=', communityId)
    .where('releasedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return totalBytes;
}

/** Includes released files, whose rows outlast the period. */
async function sumRecentUploadBytes(database: Database, { userId, now }: Member): Promise<number> {
  const { totalBytes } = await database
    .selectFrom('files')
    .select(totalBytesColumn)
    .where('uploadedBy', '=', userId)
    .where('createdAt', '>', addSecondsToInstant(now, -UPLOAD_PERIOD_SECONDS))
    .executeTakeFirstOrThrow();
  return totalBytes;
}

function createStorageLimitError({ storageLimitBytes }: Settings): ConflictError {
  return new ConflictError(
    'storage_limit_reached',
    `Your community's ${formatFileSize(storageLimitBytes)} of storage is full. The board can delete documents to make room.`,
  );
}

/** Concurrent uploads of the member or the community wait until `transaction` ends, so each sees the others. */
export async function assertUploadFits(
  transaction: Transaction,
  settings: Settings,
  member: Member,
  sizeBytes: number,
): Promise<void> {
  for (const id of [member.userId, member.communityId]) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${`uploads:${id}`}, 0))`.execute(transaction);
  }
  if ((await sumStoredBytes(transaction, member.communityId)) + sizeBytes > settings.storageLimitBytes) {
    throw createStorageLimitError(settings);
  }
  if ((await sumRecentUploadBytes(transaction, member)) + sizeBytes > settings.dailyUploadLimitBytes) {
    throw new ConflictError(
      'upload_limit_reached',
      `You can upload ${formatFileSize(settings.dailyUploadLimitBytes)} a day, and this would go over. Try again tomorrow.`,
    );
  }
}

export async function assertGeneratedFileFits(
  database: Database,
  settings: Settings,
  communityId: string,
  sizeBytes: number,
): Promise<void> {
  const limitBytes = settings.storageLimitBytes * GENERATED_FILE_LIMIT_FACTOR;
  if ((await sumStoredBytes(database, communityId)) + sizeBytes > limitBytes) {
    throw createStorageLimitError(settings);
  }
}
