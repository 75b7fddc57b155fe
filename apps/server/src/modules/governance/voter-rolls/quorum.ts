import type { PresenceKind, Quorum } from '@hoa/contract';
import { range, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../../db/connection';
import type { Roll } from './rolls';
import { selectPresence } from './voters';
import { getWeightPercent, isThresholdMet, selectWeight } from './weights';

interface PresenceGroup {
  presence: PresenceKind | null;
  unitCount: number;
  proxyCount: number;
  weight: string;
}

interface QuorumRule {
  quorumPercent: number;
  allowsProxies: boolean;
  /** The only election whose ballots count. By default, those of every election on the roll do. */
  electionId?: string;
}

function sumWeights(groups: PresenceGroup[]): bigint {
  return groups.reduce((total, { weight }) => total + BigInt(weight), 0n);
}

function getRequiredCount(eligibleCount: number, quorumPercent: number): number {
  const isEnough = (count: number): boolean =>
    isThresholdMet(BigInt(count), BigInt(eligibleCount), quorumPercent);
  return range(eligibleCount).find(isEnough) ?? eligibleCount;
}

/** Counts each unit of `roll` at most once. `rollWeight` is the weight of them all. */
export async function getQuorum(
  database: Database,
  roll: Roll,
  { quorumPercent, allowsProxies, electionId }: QuorumRule,
): Promise<{ quorum: Quorum; rollWeight: bigint }> {
  const { rows: groups } = await sql<PresenceGroup>`
    select ${selectPresence(allowsProxies, electionId)} as presence, count(*) as unit_count,
      count(*) filter (where exists (select from proxies where voter_id = voters.id)) as proxy_count,
      ${selectWeight(sql`sum(weight)`)} as weight
    from voters where roll_id = ${roll.id} group by 1
  `.execute(database);
  const findGroup = (presence: PresenceKind | null): PresenceGroup | undefined =>
    groups.find((group) => group.presence === presence);
  const presentGroups = groups.filter(({ presence }) => presence !== null);
  const eligibleCount = sumBy(groups, ({ unitCount }) => unitCount);
  const rollWeight = sumWeights(groups);
  const presentWeight = sumWeights(presentGroups);
  const quorum = {
    quorumPercent,
    hasQuorum: isThresholdMet(presentWeight, rollWeight, quorumPercent),
    eligibleCount,
    requiredCount: roll.voteWeighting === 'equal' ? getRequiredCount(eligibleCount, quorumPercent) : null,
    presentCount: sumBy(presentGroups, ({ unitCount }) => unitCount),
    inPersonCount: findGroup('in_person')?.unitCount ?? 0,
    proxyCount: findGroup('proxy')?.unitCount ?? 0,
    ballotCount: findGroup('ballot')?.unitCount ?? 0,
    presentPercent: getWeightPercent(presentWeight, rollWeight),
    pendingProxyCount: allowsProxies ? (findGroup(null)?.proxyCount ?? 0) : 0,
  };
  return { quorum, rollWeight };
}

/** Returns null for a roll without a meeting. */
export async function findMeetingQuorum(database: Database, roll: Roll): Promise<Quorum | null> {
  const { meeting, allowsProxies } = roll;
  return (
    meeting &&
    (await getQuorum(database, roll, { quorumPercent: meeting.quorumPercent, allowsProxies })).quorum
  );
}
