import * as v from 'valibot';
import { formatCount, formatNumber } from '../text';
import { formatThreshold } from './voting';

export const quorumSchema = v.object({
  quorumPercent: v.number(),
  hasQuorum: v.boolean(),
  /** The units on the roll. */
  eligibleCount: v.number(),
  /** Null when votes are weighted by share. */
  requiredCount: v.nullable(v.number()),
  /** The sum of `inPersonCount`, `proxyCount` and `ballotCount`. */
  presentCount: v.number(),
  inPersonCount: v.number(),
  proxyCount: v.number(),
  ballotCount: v.number(),
  /** The weight that is present, as a percentage of the roll's. */
  presentPercent: v.number(),
  /** The units that will count once the holder of their proxy checks in. */
  pendingProxyCount: v.number(),
});
export type Quorum = v.InferOutput<typeof quorumSchema>;

/** An election's quorum when it closed. Null until then. */
export type FinalQuorum = Quorum | null;

/** Formats `3 more homes for a quorum`. */
export function formatQuorumHeadline(quorum: Quorum): string {
  const { hasQuorum, quorumPercent, requiredCount, presentCount, presentPercent } = quorum;
  if (hasQuorum) {
    return quorumPercent === 0 ? 'No quorum needed' : 'Quorum reached';
  }
  return requiredCount === null
    ? `${Math.max(0.01, Number((quorumPercent - presentPercent).toFixed(2)))}% more for a quorum`
    : `${formatCount(requiredCount - presentCount, 'more home')} for a quorum`;
}

/** Formats `14 here, 5 by proxy, 8 by ballot`, without the counts that are zero. */
export function formatPresence(quorum: Quorum, inPersonPhrase: string): string {
  return [
    { count: quorum.inPersonCount, phrase: inPersonPhrase },
    { count: quorum.proxyCount, phrase: 'by proxy' },
    { count: quorum.ballotCount, phrase: 'by ballot' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, phrase }) => `${formatNumber(count)} ${phrase}`)
    .join(', ');
}

/** Formats `The quorum of 30 homes was reached.` */
export function describeQuorumOutcome({ hasQuorum, requiredCount, quorumPercent }: Quorum): string {
  if (quorumPercent === 0) {
    return 'No quorum was needed.';
  }
  const threshold =
    requiredCount === null
      ? `${formatThreshold(quorumPercent)} of the shares`
      : formatCount(requiredCount, 'home');
  return `The quorum of ${threshold} was ${hasQuorum ? 'reached' : 'not reached'}.`;
}

/** The sentences that a result and the minutes have about `quorum`. */
export function describeQuorum(quorum: Quorum): string {
  const { presentCount, eligibleCount, requiredCount } = quorum;
  const presence = presentCount === quorum.ballotCount ? '' : ` (${formatPresence(quorum, 'in person')})`;
  const shares = requiredCount === null ? `, with ${quorum.presentPercent}% of the shares` : '';
  const turnout = `${formatNumber(presentCount)} of ${formatCount(eligibleCount, 'home')} took part${presence}${shares}.`;
  return `${turnout} ${describeQuorumOutcome(quorum)}`;
}
