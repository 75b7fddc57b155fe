import { buildFileName, getExportTitle } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { FileResponse } from '../../../http/file-transfer';
import { limitAttempts } from '../../people/auth';
import { recordAuditEvent } from '../audit-log';
import { writeSnapshot } from './snapshot';
import { createSpoolFile } from './spool-file';
import { createZipArchive } from './zip-archive';

/** Each export occupies temporary disk space until its download ends. */
const EXPORTS_PER_RATE_WINDOW = 10;

/** Returns while the snapshot is still being read, because a phone's download times out when no bytes arrive. */
export async function exportCommunity(context: Context, member: Member): Promise<FileResponse> {
  const { communityId, communityName, now, today } = member;
  await limitAttempts(context, `export:${communityId}`, EXPORTS_PER_RATE_WINDOW);
  await context.database
    .transaction()
    .execute((transaction) =>
      recordAuditEvent(transaction, member, 'documents', 'Started an export of all records'),
    );

  const logError = (error: Error): void => context.logger.error({ err: error, communityId }, 'Export failed');
  const spoolFile = await createSpoolFile();
  const archive = createZipArchive(now);
  archive.output.on('error', logError);
  // Closing the spool file also ends an unfinished snapshot, whose next write fails.
  archive.output.on('close', () => void spoolFile.close().catch(logError));
  writeSnapshot(context, member, { archive, spoolFile })
    .then(archive.end)
    .catch((error: Error) => archive.output.destroy(error));

  return {
    fileName: buildFileName(getExportTitle(communityName, today), 'zip'),
    contentType: 'application/zip',
    content: archive.output,
  };
}
