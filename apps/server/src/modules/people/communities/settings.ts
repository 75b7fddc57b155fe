import { formatNames, type Community, type EndpointRequest, type endpoints } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { recordAuditEvent } from '../../platform/audit-log';
import { assertTimeZoneSupported, generateInviteCode, lockCommunity } from './communities';
import { restoreReplacedLimits } from './state-limits';

const SETTING_LABELS = [
  ['name', 'name'],
  ['mailingAddress', 'mailing address'],
  ['unitLocality', 'city and ZIP code'],
  ['contactEmail', 'contact e-mail'],
  ['timeZone', 'time zone'],
  ['applicationReviewDays', 'time to decide an application'],
  ['checkInstructions', 'instructions for paying by check'],
  ['stateCode', 'state'],
  ['associationType', 'type of association'],
  ['fiscalYearStartMonth', 'fiscal year'],
  ['hearingRequestDays', 'time to ask for a hearing'],
] as const;

export async function updateCommunity(
  transaction: Transaction,
  member: Member,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateCommunity>,
): Promise<Community> {
  if (changes.timeZone !== undefined) {
    await assertTimeZoneSupported(transaction, changes.timeZone);
  }
  const previous = await lockCommunity(transaction, member.communityId);
  await assertNoEditConflict(transaction, 'communities', { id: previous.id, baseRevision, changes });
  const changedLabels = SETTING_LABELS.filter(
    ([key]) => changes[key] !== undefined && changes[key] !== previous[key],
  ).map(([, label]) => label);
  if (changedLabels.length > 0) {
    await transaction.updateTable('communities').set(changes).where('id', '=', previous.id).execute();
    const summary = `Changed the community's ${formatNames(changedLabels)}`;
    await recordAuditEvent(transaction, member, 'settings', summary, { type: 'community' });
  }
  return restoreReplacedLimits(transaction, member, previous);
}

export function rotateInviteCode(database: Database, member: Member): Promise<Community> {
  return database.transaction().execute(async (transaction) => {
    const community = await transaction
      .updateTable('communities')
      .set({ inviteCode: generateInviteCode() })
      .where('id', '=', member.communityId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordAuditEvent(transaction, member, 'members', 'Replaced the invite code', { type: 'members' });
    return community;
  });
}
