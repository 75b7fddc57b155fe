import {
  formatCents,
  formatMonth,
  formatNumber,
  getTreasurerReportTitle,
  type ClosedMonth,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Notification } from '../../platform/notifications';

export function buildReviewRequest({ communityId, userId }: Member, closedMonth: ClosedMonth): Notification {
  const { id, month, authorName, figures, exceptionCount } = closedMonth;
  const heading = `${formatMonth(month)}'s report needs a second look`;
  const body = `${authorName} closed the books for ${formatMonth(month, 'monthYear')}.`;
  return {
    communityId,
    kind: 'month_closed',
    refId: id,
    audience: { type: 'board' },
    excludedUserId: userId,
    push: { title: heading, body },
    email: {
      subject: getTreasurerReportTitle(month),
      heading,
      paragraphs: [
        body,
        "Please read the treasurer's report in the app, and record that you reviewed it. One board member is enough.",
      ],
      details: [
        { label: 'Income', value: formatCents(figures.income.totalCents) },
        { label: 'Spent', value: formatCents(figures.expenses.totalCents) },
        { label: 'In the bank', value: formatCents(figures.bank.totalCents) },
        { label: 'Exceptions to look at', value: formatNumber(exceptionCount) },
      ],
    },
  };
}

/** Its author gets it too, so that a reopening from someone else's session does not go unseen. */
export function buildReopeningNotice(
  { communityId }: Member,
  { id, month }: ClosedMonth,
  { authorName, reason }: { authorName: string; reason: string },
): Notification {
  const heading = `${formatMonth(month, 'monthYear')} was reopened`;
  const body = `${authorName} reopened the books, so the month's figures can change.`;
  return {
    communityId,
    kind: 'month_reopened',
    refId: id,
    audience: { type: 'board' },
    push: { title: heading, body },
    email: {
      subject: heading,
      heading,
      paragraphs: [
        body,
        `The reason: ${reason}`,
        'Owners no longer see its report. Closing the month again makes a new one.',
      ],
    },
  };
}
