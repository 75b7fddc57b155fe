import { addSecondsToInstant, type Instant } from '@hoa/contract';
import pg from 'pg';
import type { Context } from '../../../context';
import { isAnyOf } from '../../../db/expressions';

/** Far longer than any upload, download or transaction that could still be using a file. */
const GRACE_PERIOD_SECONDS = 24 * 60 * 60;
const FOREIGN_KEY_VIOLATION = '23503';

/** Confirms each pending file whose row has committed, and deletes the others that were started before `cutoff`. */
async function resolvePendingFiles({ database, fileStore }: Context, cutoff: Instant): Promise<void> {
  const pendingFiles = await fileStore.listPendingFiles();
  const filePaths = pendingFiles.map(({ filePath }) => filePath);
  const rows = await database
    .selectFrom('files')
    .select(['path', 'thumbnailPath'])
    .where(({ or }) => or([isAnyOf('path', filePaths), isAnyOf('thumbnailPath', filePaths)]))
    .execute();
  const committedPaths = new Set(rows.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]));
  for (const { filePath, startedAt } of pendingFiles) {
    if (committedPaths.has(filePath)) {
      await fileStore.confirmFile(filePath);
    } else if (startedAt <= cutoff) {
      await fileStore.deleteFile(filePath);
    }
  }
}

/** Deletes the row before the bytes, so that a foreign key protects a file in use, and commits after them. */
async function deleteUnreferencedFile({ database, fileStore }: Context, fileId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const rows = await transaction
      .deleteFrom('files')
      .where('id', '=', fileId)
      .returning(['path', 'thumbnailPath'])
      .execute();
    for (const filePath of rows.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath])) {
      if (filePath !== null) {
        await fileStore.deleteFile(filePath);
      }
    }
  });
}

async function deleteReleasedFiles(context: Context, cutoff: Instant): Promise<void> {
  const { database, logger } = context;
  const files = await database.selectFrom('files').select('id').where('releasedAt', '<=', cutoff).execute();
  for (const { id } of files) {
    try {
      await deleteUnreferencedFile(context, id);
    } catch (error) {
      if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
        await database.updateTable('files').set({ releasedAt: null }).where('id', '=', id).execute();
      } else {
        logger.error({ err: error, fileId: id }, 'Deleting a released file failed');
      }
    }
  }
}

/** With nothing to do, this reads one empty directory and runs two indexed queries. */
export async function deleteOrphanedFiles(context: Context): Promise<void> {
  const cutoff = addSecondsToInstant(context.clock.getNow(), -GRACE_PERIOD_SECONDS);
  await resolvePendingFiles(context, cutoff);
  await deleteReleasedFiles(context, cutoff);
}
