import { FILE_EXTENSIONS } from '@hoa/contract';
import { sql } from 'kysely';
import { createLimiter } from '../../../concurrency/limiter';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { FileStore } from '../../../interfaces/file-store';
import type { Attachment, GeneratedPdf } from './csv-export';
import { createEntryPathAllocator } from './entry-paths';
import type { SpoolFile } from './spool-file';
import { CSV_EXPORTS } from './tables';
import type { ZipArchive } from './zip-archive';

interface Destination {
  archive: ZipArchive;
  spoolFile: SpoolFile;
}

/** Each snapshot holds a database connection until it has been read. */
const snapshotLimiter = createLimiter({ maxCount: 4, maxCountPerKey: 1, timeoutMs: 45_000 });

/** Opens `filePath` only when the first chunk is requested. */
async function* readStoredFile(fileStore: FileStore, filePath: string): AsyncGenerator<Buffer> {
  yield* await fileStore.openFile(filePath);
}

async function addEntries(
  transaction: Transaction,
  context: Context,
  member: Member,
  { archive, spoolFile }: Destination,
): Promise<void> {
  const { fileStore } = context;
  const { communityId, timeZone, signal } = member;
  const allocateEntryPath = createEntryPathAllocator();

  function addAttachment({ directory, title, file }: Attachment): string {
    const entryPath = allocateEntryPath(directory, title, FILE_EXTENSIONS[file.contentType]);
    archive.addEntry(entryPath, readStoredFile(fileStore, file.path), file.sizeBytes);
    return entryPath;
  }

  async function* readGeneratedPdf({ render }: GeneratedPdf): AsyncGenerator<Buffer> {
    yield await render(context, member);
  }

  function addGeneratedPdf(pdf: GeneratedPdf): string {
    const entryPath = allocateEntryPath(pdf.directory, pdf.title, 'pdf');
    archive.addEntry(entryPath, readGeneratedPdf(pdf));
    return entryPath;
  }

  // By default, PostgreSQL plans a cursor for its first rows, not for all of them.
  await sql`
    select set_config('TimeZone', ${timeZone}, true), set_config('cursor_tuple_fraction', '1', true)
  `.execute(transaction);
  for (const { entryPath, generateText } of CSV_EXPORTS) {
    signal?.throwIfAborted();
    const queue = spoolFile.createQueue();
    archive.addEntry(entryPath, queue.readChunks());
    await queue.writeChunks(generateText({ transaction, communityId, addAttachment, addGeneratedPdf }));
  }
}

/**
 * Adds every entry to the archive from one database snapshot, without waiting for the download: CSV text goes
 * through the spool file, and a stored file, which never changes and outlives its record by a day, is read later.
 */
export function writeSnapshot(context: Context, member: Member, destination: Destination): Promise<void> {
  return snapshotLimiter.runWithPermit(member.communityId, () =>
    context.database
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute((transaction) => addEntries(transaction, context, member, destination)),
  );
}
