import type { AssociationType, StateCode } from '../people/jurisdictions';

export const BALLOT_TYPES = ['secret', 'signed'] as const;
export type BallotType = (typeof BALLOT_TYPES)[number];

export const BALLOT_TYPE_LABELS: Record<BallotType, string> = { secret: 'Secret', signed: 'Signed' };

/** All that the app promises about a ballot. */
export const BALLOT_PRIVACY_TEXTS: Record<BallotType, string> = {
  secret:
    "The board can see that your home voted. The app never shows anyone how, but totals can give it away if few vote online or all vote alike. You can't change a secret ballot once it is cast.",
  signed:
    'Once voting closes, the board can see how your home voted. Until then, you can change your ballot.',
};

/**
 * The roll says which units voted on paper. So when a secret election has ballots both online and on paper, the two
 * groups are shown separately only if each has this many.
 */
export const MIN_ANONYMOUS_BALLOT_COUNT = 5;

export const VOTE_WEIGHTINGS = ['equal', 'share'] as const;
export type VoteWeighting = (typeof VOTE_WEIGHTINGS)[number];

export const VOTE_WEIGHTING_LABELS: Record<VoteWeighting, string> = {
  equal: 'One per home',
  share: 'By share',
};

/** How a ballot or a proxy arrived. */
export const VOTING_CHANNELS = ['app', 'link', 'paper'] as const;
export type VotingChannel = (typeof VOTING_CHANNELS)[number];

export const VOTING_CHANNEL_PHRASES: Record<VotingChannel, string> = {
  app: 'in the app',
  link: 'by e-mail link',
  paper: 'on paper',
};

/** How a unit counts toward a quorum. It counts once, in the first way that applies. */
export const PRESENCE_KINDS = ['in_person', 'proxy', 'ballot'] as const;
export type PresenceKind = (typeof PRESENCE_KINDS)[number];

/** Bylaws use these thresholds, which no percentage with two decimals states exactly. */
export const THRESHOLD_PERCENTS = { oneThird: 33.33, majority: 50.01, twoThirds: 66.67 };

export interface StateVotingRules {
  allowsProxies: boolean;
  /** False when a proxy counts toward a meeting's quorum but has no part in its elections. */
  allowsProxyBallots: boolean;
  isSecretPaperOnly: boolean;
  defaultBallotType: BallotType;
}

export function getStateVotingRules({
  stateCode,
  associationType,
}: {
  stateCode: StateCode | null;
  associationType: AssociationType | null;
}): StateVotingRules {
  const allowsProxies = stateCode !== 'AZ';
  return {
    allowsProxies,
    allowsProxyBallots: allowsProxies && !(stateCode === 'FL' && associationType === 'condominium'),
    isSecretPaperOnly: stateCode === 'CA' || stateCode === 'FL',
    defaultBallotType: stateCode === 'TX' || stateCode === 'AZ' ? 'signed' : 'secret',
  };
}

/** Formats `25%`, `two-thirds` or `more than half`. */
export function formatThreshold(percent: number): string {
  switch (percent) {
    case THRESHOLD_PERCENTS.oneThird:
      return 'one-third';
    case THRESHOLD_PERCENTS.majority:
      return 'more than half';
    case THRESHOLD_PERCENTS.twoThirds:
      return 'two-thirds';
    default:
      return `${percent}%`;
  }
}

/** Reads `25`, `25%`, `2/3` or `66 2/3%`. Returns null for any other `text`. */
export function parseThreshold(text: string): number | null {
  const numberText = text.replace(/%\s*$/, '').trim();
  const [, whole, numerator, denominator] = /^(?:(\d+)[ -])?(\d+)\/([1-9]\d*)$/.exec(numberText) ?? [];
  if (denominator === undefined) {
    return /^\d+(\.\d+)?$/.test(numberText) ? Number(numberText) : null;
  }
  const fraction = Number(numerator) / Number(denominator);
  const percent = whole === undefined ? 100 * fraction : Number(whole) + fraction;
  return Number(percent.toFixed(2));
}
