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

const HEARING_REQUEST_DAYS = 30;

interface NoticeTerms {
  issuedOn: CalendarDate;
  cureBy: CalendarDate;
  /** Empty when the community has none. */
  boardAddress: string;
}

export function buildNoticeSections(
  violation: ViolationRecord,
  { issuedOn, cureBy, boardAddress }: NoticeTerms,
): LetterSection[] {
  const observedDate = formatDate(violation.observedOn, 'long');
  const hearingDate = formatDate(addCalendarDays(issuedOn, HEARING_REQUEST_DAYS), 'long');
  const board = describeBoardAddress(boardAddress);
  return [
    {
      heading: 'What was observed',
      text:
        `On ${observedDate}, the board noted the following at ${formatUnitName(violation.unitLabel)}:\n` +
        (violation.description || `${violation.category}, as pictured.`),
    },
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
        `If you disagree or need more time, respond in the HOA Board app or write to ${board}. ` +
        `You may request a hearing in the same way within ${HEARING_REQUEST_DAYS} days, by ${hearingDate}.`,
    },
  ];
}
