import { TODAY, UNIT_ID } from '../../support';

/** The balance and any billed dues are due, unless `fields` has another `amountDue`. */
function buildAmountDue({ balanceCents = 0, overdueCents = 0, earliestDueDate, billedDues }) {
  const amountCents = Math.max(balanceCents, 0) + (billedDues?.outstandingCents ?? 0);
  const dueDate = earliestDueDate ?? billedDues?.dueDate ?? TODAY;
  return amountCents > 0 ? { amountCents, overdueCents, dueDate } : null;
}

export function buildBalance(fields = {}) {
  return {
    amountDue: buildAmountDue(fields),
    paymentPlan: null,
    isOnHold: false,
    unitId: UNIT_ID,
    unitLabel: '4B',
    balanceCents: 0,
    processingPaymentCents: 0,
    billedDues: null,
    isAutopayEnrolled: false,
    nextDebit: null,
    scheduledDebitCents: 0,
    overdueCents: 0,
    daysOverdue: 0,
    earliestDueDate: null,
    nextDues: { dueDate: '2027-04-01', amountCents: 20000 },
    ...fields,
  };
}

export function buildReportItem(fields = {}) {
  return {
    id: 'record-1',
    kind: 'old_request',
    refId: 'record-1',
    formerOwnershipId: null,
    title: 'Pool gate',
    detail: 'Unit 2A · open 8 days',
    summary: 'Pool gate · Unit 2A · open 8 days',
    ageDays: 8,
    isDone: false,
    ...fields,
  };
}

export function buildReport(items, fields = {}) {
  return {
    id: 'report-1',
    date: TODAY,
    builtAt: '2027-03-10T12:00:00.000Z',
    itemCount: items.length,
    updatedAt: '2027-03-10T12:00:00.000Z',
    pendingCount: items.filter((item) => !item.isDone).length,
    items,
    nextCursor: null,
    ...fields,
  };
}

export function buildDashboard(fields = {}) {
  return {
    today: TODAY,
    inviteCode: 'K7MP4XQD',
    setup: null,
    dailyReport: null,
    balances: [],
    pendingBallots: [],
    unreadLetters: [],
    unreadNotices: [],
    overdue: { accountCount: 0, overdueCents: 0, accounts: [] },
    collections: [],
    openRequestCounts: { submitted: 0, inProgress: 0 },
    violationsAwaitingAction: { count: 0, items: [] },
    noticesToMail: { count: 0, items: [] },
    joinRequestCount: 0,
    heldEmails: null,
    ...fields,
  };
}
