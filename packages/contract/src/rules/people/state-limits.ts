import { formatCentsCompact } from '../amounts';
import type { CalendarDate } from '../calendar-dates';
import { CHARGE_TYPES, type ChargeType } from '../money/ledger-entries';
import { getAssociationType, type AssociationType, type Jurisdiction, type StateCode } from './jurisdictions';

export const STATE_LIMIT_KINDS = ['late_fee', 'grace_period', 'payment_order', 'fine', 'hearing'] as const;
export type StateLimitKind = (typeof STATE_LIMIT_KINDS)[number];

export const STATE_LIMIT_LABELS: Record<StateLimitKind, string> = {
  late_fee: 'Late fees',
  grace_period: 'Grace periods',
  payment_order: 'Payment order',
  fine: 'Fines',
  hearing: 'Notices and hearings',
};

/** A late fee is at most the greater of `flatCents` and `percent` of `base`. */
export interface LateFeeLimit {
  flatCents: number;
  percent: number;
  base: 'dues' | 'unpaid dues';
  citation: string;
}

export interface HearingLimit {
  /** False when a hearing is held only on request. */
  isRequired: boolean;
  /** The least number of owners, none of them on the board, who must hear the case. */
  panelSize?: number;
  isNoticeCertified?: true;
  citation: string;
}

export interface StateLimits {
  late_fee?: LateFeeLimit;
  grace_period?: { minDays: number; citation: string };
  payment_order?: { chargeTypes: readonly ChargeType[]; summary: string; citation: string };
  fine?: { maxCents: number; minCureDays?: number; citation: string };
  hearing?: HearingLimit;
}

interface StateLimitRow {
  stateCode: StateCode;
  /** Absent when the row covers every type. */
  associationType?: AssociationType;
  limits: StateLimits;
}

const LATE_FEES_FIRST = {
  chargeTypes: ['late_fee', 'dues', 'special_assessment', 'other', 'fine'],
  summary: 'Payments go to late fees before dues',
} as const;

const FINES_BEFORE_LATE_FEES = {
  chargeTypes: ['dues', 'special_assessment', 'fine', 'late_fee', 'other'],
  summary: 'Payments go to dues, then fines, then late fees',
} as const;

/** Read in January 2027 from copies of the statutes and from summaries. No lawyer has reviewed it. */
export const STATE_LIMIT_TABLE: readonly StateLimitRow[] = [
  {
    stateCode: 'AZ',
    associationType: 'hoa',
    limits: {
      late_fee: { flatCents: 1500, percent: 10, base: 'unpaid dues', citation: 'Rev. Stat. 33-1803' },
      grace_period: { minDays: 15, citation: 'Rev. Stat. 33-1803' },
    },
  },
  {
    stateCode: 'CA',
    limits: {
      late_fee: { flatCents: 1000, percent: 10, base: 'unpaid dues', citation: 'Civ. Code 5650' },
      grace_period: { minDays: 15, citation: 'Civ. Code 5650' },
      fine: { maxCents: 10_000, citation: 'Civ. Code 5850' },
      hearing: { isRequired: true, citation: 'Civ. Code 5855' },
    },
  },
  {
    stateCode: 'CO',
    limits: { fine: { maxCents: 50_000, minCureDays: 30, citation: 'Rev. Stat. 38-33.3-209.5' } },
  },
  {
    stateCode: 'FL',
    associationType: 'hoa',
    limits: {
      late_fee: { flatCents: 2500, percent: 5, base: 'dues', citation: 'Stat. 720.3085' },
      payment_order: { ...LATE_FEES_FIRST, citation: 'Stat. 720.3085' },
      fine: { maxCents: 10_000, citation: 'Stat. 720.305' },
      hearing: { isRequired: true, panelSize: 3, citation: 'Stat. 720.305' },
    },
  },
  {
    stateCode: 'FL',
    associationType: 'condominium',
    limits: {
      late_fee: { flatCents: 2500, percent: 5, base: 'dues', citation: 'Stat. 718.116' },
      payment_order: { ...LATE_FEES_FIRST, citation: 'Stat. 718.116' },
      fine: { maxCents: 10_000, citation: 'Stat. 718.303' },
      hearing: { isRequired: true, panelSize: 3, citation: 'Stat. 718.303' },
    },
  },
  {
    stateCode: 'MD',
    associationType: 'hoa',
    limits: {
      late_fee: { flatCents: 1500, percent: 10, base: 'unpaid dues', citation: 'Real Prop. 11B-112.1' },
      grace_period: { minDays: 15, citation: 'Real Prop. 11B-112.1' },
    },
  },
  {
    stateCode: 'NC',
    associationType: 'hoa',
    limits: {
      late_fee: { flatCents: 2000, percent: 10, base: 'unpaid dues', citation: 'Gen. Stat. 47F-3-102' },
      fine: { maxCents: 10_000, citation: 'Gen. Stat. 47F-3-107.1' },
      hearing: { isRequired: true, citation: 'Gen. Stat. 47F-3-107.1' },
    },
  },
  {
    stateCode: 'NC',
    associationType: 'condominium',
    limits: {
      late_fee: { flatCents: 2000, percent: 10, base: 'unpaid dues', citation: 'Gen. Stat. 47C-3-102' },
      fine: { maxCents: 10_000, citation: 'Gen. Stat. 47C-3-107.1' },
      hearing: { isRequired: true, citation: 'Gen. Stat. 47C-3-107.1' },
    },
  },
  {
    stateCode: 'TX',
    associationType: 'hoa',
    limits: {
      payment_order: { ...FINES_BEFORE_LATE_FEES, citation: 'Prop. Code 209.0063' },
      hearing: { isRequired: false, isNoticeCertified: true, citation: 'Prop. Code 209.006, 209.007' },
    },
  },
  {
    stateCode: 'UT',
    associationType: 'hoa',
    limits: { late_fee: { flatCents: 5000, percent: 10, base: 'dues', citation: 'Code 57-8a-201' } },
  },
  {
    stateCode: 'VA',
    associationType: 'hoa',
    limits: {
      late_fee: { flatCents: 0, percent: 5, base: 'unpaid dues', citation: 'Code 55.1-1824' },
      grace_period: { minDays: 60, citation: 'Code 55.1-1824' },
      fine: { maxCents: 5000, citation: 'Code 55.1-1819' },
      hearing: { isRequired: true, citation: 'Code 55.1-1819' },
    },
  },
  {
    stateCode: 'VA',
    associationType: 'condominium',
    limits: {
      late_fee: { flatCents: 0, percent: 5, base: 'unpaid dues', citation: 'Code 55.1-1964' },
      grace_period: { minDays: 60, citation: 'Code 55.1-1964' },
      fine: { maxCents: 5000, citation: 'Code 55.1-1959' },
      hearing: { isRequired: true, citation: 'Code 55.1-1959' },
    },
  },
];

export interface LiftedLimit {
  kind: StateLimitKind;
  /** What lets the board set the limit aside, such as a section of its declaration. */
  authority: string;
  liftedOn: CalendarDate;
}

/** All that decides which limits apply to a community. */
export interface StateLimitSettings extends Jurisdiction {
  liftedLimits: LiftedLimit[];
}

/** Includes the limits that a board has lifted. */
export function getKnownLimits(jurisdiction: Jurisdiction): StateLimits {
  const associationType = getAssociationType(jurisdiction);
  const matchingRow = STATE_LIMIT_TABLE.find(
    (row) =>
      row.stateCode === jurisdiction.stateCode &&
      (row.associationType ?? associationType) === associationType,
  );
  return matchingRow?.limits ?? {};
}

/** Returns the limits that apply. With `date`, a limit that was lifted after that day still applies. */
export function getStateLimits(settings: StateLimitSettings, date?: CalendarDate): StateLimits {
  const limits = { ...getKnownLimits(settings) };
  for (const { kind, liftedOn } of settings.liftedLimits) {
    if (date === undefined || liftedOn <= date) {
      delete limits[kind];
    }
  }
  return limits;
}

const PERCENT_PER_WHOLE = 100;

/** Lowers `feeCents` to what `limit` allows for dues of `amountCents`, of which `unpaidCents` were left unpaid. */
export function limitLateFeeCents(
  limit: LateFeeLimit | undefined,
  feeCents: number,
  { amountCents, unpaidCents = amountCents }: { amountCents: number; unpaidCents?: number },
): number {
  if (limit === undefined) {
    return feeCents;
  }
  const baseCents = limit.base === 'dues' ? amountCents : unpaidCents;
  const percentageCents = Math.floor((baseCents * limit.percent) / PERCENT_PER_WHOLE);
  return Math.min(feeCents, Math.max(limit.flatCents, percentageCents));
}

/** Returns the grace period that dues get: the board's, or the state's if that is longer. */
export function getGracePeriodDays(terms: StateLimitSettings & { gracePeriodDays: number }): number {
  return Math.max(terms.gracePeriodDays, getStateLimits(terms).grace_period?.minDays ?? 0);
}

/** Returns the order in which money pays charges that are due. */
export function getPaymentOrder(settings: StateLimitSettings): readonly ChargeType[] {
  return getStateLimits(settings).payment_order?.chargeTypes ?? CHARGE_TYPES;
}

/** Returns the message for a fine above the state's limit, or null for one within it. */
export function getFineAmountError(settings: StateLimitSettings, amountCents: number): string | null {
  const { fine } = getStateLimits(settings);
  return fine !== undefined && amountCents > fine.maxCents
    ? `A fine can be at most ${formatCentsCompact(fine.maxCents)} in your state (${fine.citation}).`
    : null;
}
