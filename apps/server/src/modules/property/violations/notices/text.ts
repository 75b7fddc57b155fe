import {
  addCalendarDays,
  describeBoardAddress,
  formatDate,
  formatUnitName,
  type CalendarDate,
  type LetterSection,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { ViolationRecord } from '../record';

interface NoticeTerms {
  issuedOn: CalendarDate;
  cureBy: CalendarDate;
  /** Empty when the community has none. */
  boardAddress: string;
  hearingRequestDays: number;
}

export function describeObservation({
  observedOn,
  unitLabel,
  description,
  category,
}: ViolationRecord): string {
  return (
    `On ${formatDate(observedOn, 'long')}, the board noted the following at ${formatUnitName(unitLabel)}:\n` +
    (description || `${category}, as pictured.`)
  );
}

export function buildNoticeSections(
  violation: ViolationRecord,
  { issuedOn, cureBy, boardAddress, hearingRequestDays }: NoticeTerms,
): LetterSection[] {
  const hearingDate = formatDate(addCalendarDays(issuedOn, hearingRequestDays), 'long');
  const assurance = violation.facts.rules.isHearingRequired
    ? 'Whether or not you do, there will be no fine without a hearing.'
    : 'There will be no fine before that date, or before a hearing that you have asked for.';
  const board = describeBoardAddress(boardAddress);
  return [
    { heading: 'What was observed', text: describeObservation(violation) },
    { heading: 'The rule that applies', text: violation.bylawRef, quote: violation.ruleText },
    {
      heading: 'What to do',
      text: compact([
        violation.correctiveAction,
        `Please correct this by ${formatDate(cureBy, 'long')}, and tell the board once you have.`,
      ]).join('\n'),
    },
    // The board's wording fills this section.
    { heading: 'What may follow', text: '' },
    {
      heading: 'How to respond',
      text:
        `If you disagree or need more time, respond in the HOA Board app or with the link in our e-mail, or write to ${board}. ` +
        `You may request a hearing in the same way within ${hearingRequestDays} days, by ${hearingDate}. ${assurance}`,
    },
  ];
}
