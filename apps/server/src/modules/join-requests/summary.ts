import type { MemberSummary } from '@hoa/contract';
import type { Database } from '../../db/connection';
import { countInvitableEmails, countPeople, getCommunity } from '../communities';
import { countJoinRequests } from './queries';

export async function getMemberSummary(database: Database, communityId: string): Promise<MemberSummary> {
  const [{ inviteCode }, counts, invitableCount, joinRequestCount] = await Promise.all([
    getCommunity(database, communityId),
    countPeople(database, communityId),
    countInvitableEmails(database, communityId),
    countJoinRequests(database, communityId),
  ]);
  return { inviteCode, counts, invitableCount, joinRequestCount };
}
