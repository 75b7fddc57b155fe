import {
  formatCentsCompact,
  getStateLimits,
  STATE_LIMIT_KINDS,
  STATE_NAMES,
  type HearingLimit,
  type LateFeeLimit,
  type StateLimitKind,
  type StateLimits,
  type StateLimitSettings,
} from '@hoa/contract';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { Footnote } from '../../ui';

const STRICTER_DOCUMENTS_TEXT = 'Your governing documents may be stricter.';

export interface LimitDescription {
  kind: StateLimitKind;
  /** A sentence without its period. */
  text: string;
  citation: string;
}

function describeLateFeeLimit({ flatCents, percent, base }: LateFeeLimit): string {
  const share = `${percent}% of the ${base}`;
  return flatCents === 0
    ? `A late fee is at most ${share}`
    : `A late fee is at most ${formatCentsCompact(flatCents)} or ${share}, whichever is more`;
}

function describeFineLimit({ maxCents, minCureDays }: NonNullable<StateLimits['fine']>): string {
  const text = `A fine is at most ${formatCentsCompact(maxCents)}`;
  return minCureDays === undefined ? text : `${text}, after ${minCureDays} days to fix the problem`;
}

function describeHearingLimit({ panelSize, isNoticeCertified }: HearingLimit): string {
  if (isNoticeCertified) {
    return 'A violation notice goes by certified mail';
  }
  const text = 'Every fine needs a hearing';
  return panelSize === undefined ? text : `${text} before ${panelSize} owners who are not on the board`;
}

export function describeStateLimits(limits: StateLimits): LimitDescription[] {
  const texts: Record<StateLimitKind, string | undefined> = {
    late_fee: limits.late_fee && describeLateFeeLimit(limits.late_fee),
    grace_period:
      limits.grace_period && `Owners get at least ${limits.grace_period.minDays} days before a late fee`,
    payment_order: limits.payment_order?.summary,
    fine: limits.fine && describeFineLimit(limits.fine),
    hearing: limits.hearing && describeHearingLimit(limits.hearing),
  };
  return STATE_LIMIT_KINDS.flatMap((kind) => {
    const text = texts[kind];
    const citation = limits[kind]?.citation;
    return text === undefined || citation === undefined ? [] : { kind, text, citation };
  });
}

function buildNoteText(stateName: string, settings: StateLimitSettings, kinds: StateLimitKind[]): string {
  const sentences = describeStateLimits(getStateLimits(settings))
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ text, citation }) => `${text} (${citation}).`);
  if (sentences.length > 0) {
    return `${stateName}: ${sentences.join(' ')} ${STRICTER_DOCUMENTS_TEXT}`;
  }
  return settings.liftedLimits.some(({ kind }) => kinds.includes(kind))
    ? `The board has lifted ${stateName}'s limit on this.`
    : `We know of no limits on this in ${stateName}. Check your governing documents.`;
}

interface StateLimitNoteProps {
  settings: StateLimitSettings;
  kinds: StateLimitKind[];
}

/** Cites the limits that a screen applies. It renders nothing for a community that has not named its state. */
export function StateLimitNote({ settings, kinds }: StateLimitNoteProps): ReactNode {
  const { stateCode } = settings;
  return (
    stateCode && <Footnote icon={Scale}>{buildNoteText(STATE_NAMES[stateCode], settings, kinds)}</Footnote>
  );
}
