import type { EndpointRequest, endpoints, Meeting, WithdrawnMinutes } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { withdrawMinutesDocument } from '../documents';
import { lockMeeting } from './locking';
import { getMeeting, listWithdrawnVersions } from './queries';

interface Withdrawal {
  meetingId: string;
  documentId: string;
  versionNumber: number;
  reason: string;
}

async function recordWithdrawal(
  transaction: Transaction,
  member: Member,
  withdrawal: Withdrawal,
): Promise<void> {
  const { meetingId } = withdrawal;
  await transaction
    .insertInto('withdrawnMinutes')
    .values({
      ...withdrawal,
      communityId: member.communityId,
      createdBy: member.userId,
      createdAt: member.now,
    })
    .execute();
  await withdrawMinutesDocument(transaction, member, withdrawal);
  await transaction.updateTable('meetings').set({ documentId: null }).where('id', '=', meetingId).execute();
  await transaction
    .updateTable('agendaItems')
    .set({ isConfidential: true, isPublishedUnreviewed: false })
    .where((builder) => builder.and({ meetingId, isPublishedUnreviewed: true }))
    .execute();
}

function assertRepeatedWithdrawal(latestVersion: WithdrawnMinutes | undefined, reason: string): void {
  if (latestVersion === undefined) {
    throw new ConflictError('minutes_not_published', "These minutes haven't been published.");
  }
  if (latestVersion.reason !== reason) {
    throw new ConflictError(
      'minutes_already_withdrawn',
      `${latestVersion.withdrawnByName} already withdrew these minutes.`,
    );
  }
}

/** A repeat of the latest withdrawal succeeds and changes nothing. */
export function withdrawMinutes(
  database: Database,
  member: Member,
  meetingId: string,
  { reason, documentId: expectedDocumentId }: EndpointRequest<typeof endpoints.withdrawMinutes>,
): Promise<Meeting> {
  return database.transaction().execute(async (transaction) => {
    const { documentId } = await lockMeeting(transaction, member, meetingId);
    const [latestVersion] = await listWithdrawnVersions(transaction, member, meetingId);
    if (documentId === null) {
      assertRepeatedWithdrawal(latestVersion, reason);
    } else if (expectedDocumentId !== undefined && expectedDocumentId !== documentId) {
      throw new ConflictError('minutes_replaced', 'A corrected version was just published. Read it first.');
    } else {
      const versionNumber = (latestVersion?.versionNumber ?? 0) + 1;
      await recordWithdrawal(transaction, member, { meetingId, documentId, versionNumber, reason });
    }
    return getMeeting(transaction, member, meetingId);
  });
}
