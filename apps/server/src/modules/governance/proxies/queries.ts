import { getZonedInstant, type ProxyMeeting } from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { getUser } from '../../people/auth';
import { findOwnerRefusal, getRoll, listOwnVoters } from '../voter-rolls';
import { findProxyRefusal } from './service';

async function findProxyMeeting(
  database: Database,
  member: Member,
  rollId: string,
): Promise<ProxyMeeting | null> {
  const roll = await getRoll(database, member.communityId, rollId);
  const user = await getUser(database, member.userId);
  const units = (await listOwnVoters(database, roll, member)).map((voter) => {
    const ownerRefusal = findOwnerRefusal(voter, user);
    const isProxyShown = ownerRefusal === null && !voter.isCheckedIn;
    return {
      unitId: voter.unitId,
      unitLabel: voter.unitLabel,
      holderName: isProxyShown ? (voter.proxy?.holderName ?? null) : null,
      refusalMessage: ownerRefusal ?? findProxyRefusal(roll, voter, member.today),
    };
  });
  return roll.meeting !== null && roll.allowsProxies && units.length > 0 ? { ...roll.meeting, units } : null;
}

export async function listOwnProxies(
  database: Database,
  member: Member,
): Promise<{ meetings: ProxyMeeting[] }> {
  const rolls = await database
    .selectFrom('meetings')
    .innerJoin('voterRolls', 'voterRolls.meetingId', 'meetings.id')
    .select('voterRolls.id')
    .where('meetings.communityId', '=', member.communityId)
    .where('date', '>=', getZonedInstant(member.today, '00:00', member.timeZone))
    .where('documentId', 'is', null)
    .orderBy('date')
    .execute();
  return {
    meetings: compact(await Promise.all(rolls.map(({ id }) => findProxyMeeting(database, member, id)))),
  };
}
