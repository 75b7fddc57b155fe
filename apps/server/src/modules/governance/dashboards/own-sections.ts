import type { ResidentDashboard } from '@hoa/contract';
import { sql } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf, selectExists } from '../../../db/expressions';
import { listUnreadLetters } from '../../platform/letters';
import { isOpenApplication, listOwnOpenApplications } from '../../property/applications';
import { filterNotices, isAwaitingCure, listOwnViolations } from '../../property/violations';
import { listPendingBallots } from '../elections';
import { listOwnBalances } from './own-balances';

type PendingSections = Pick<ResidentDashboard, 'ownViolations' | 'openApplications' | 'pendingBallots'>;
type OwnSections = PendingSections & Pick<ResidentDashboard, 'balances' | 'unreadLetters' | 'unreadNotices'>;

/** These are empty for most owners, so one query finds out which of them to read. */
async function getPendingSections(database: Database, member: Member): Promise<PendingSections> {
  const isOwn = isAnyOf('ownershipId', member.ownershipIds);
  const { hasViolations, hasApplications, hasElections } = await database
    .selectNoFrom([
      selectExists(sql`violations where ${isOwn} and ${isAwaitingCure}`).as('hasViolations'),
      selectExists(sql`applications where ${isOwn} and ${isOpenApplication}`).as('hasApplications'),
      selectExists(sql`elections where community_id = ${member.communityId} and is_unclosed`).as(
        'hasElections',
      ),
    ])
    .executeTakeFirstOrThrow();
  const [ownViolations, openApplications, pendingBallots] = await Promise.all([
    hasViolations ? listOwnViolations(database, member) : [],
    hasApplications ? listOwnOpenApplications(database, member) : [],
    hasElections ? listPendingBallots(database, member) : [],
  ]);
  return { ownViolations, openApplications, pendingBallots };
}

/** Returns what both dashboards show about the units that `member` owns or rents. */
export async function getOwnSections(database: Database, member: Member): Promise<OwnSections> {
  const ownsUnit = member.ownershipIds.length > 0;
  const rentsUnit = member.rentedOwnershipIds.length > 0;
  const [pendingSections, balances, unreadLetters] = await Promise.all([
    getPendingSections(database, member),
    ownsUnit ? listOwnBalances(database, member) : [],
    ownsUnit || rentsUnit ? listUnreadLetters(database, member) : [],
  ]);
  return { ...pendingSections, balances, unreadLetters, unreadNotices: filterNotices(unreadLetters) };
}
