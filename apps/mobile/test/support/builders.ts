import { getAmountDue, listDueItems, listPayableCharges, sumOutstandingCents } from '@hoa/contract';

export const COMMUNITY_ID = '00000000-0000-4000-8000-0000000000c1';
export const UNIT_ID = '00000000-0000-4000-8000-0000000000a1';
export const OWNERSHIP_ID = '00000000-0000-4000-8000-0000000000b1';
export const TODAY = '2027-03-10';

export function buildSession(userFields = {}) {
  const user = {
    id: 'user-1',
    name: 'Dana Reyes',
    email: 'dana@example.com',
    isEmailVerified: true,
    hasPassword: true,
    ...userFields,
  };
  return { accessToken: `access-${user.id}`, refreshToken: `refresh-${user.id}`, user };
}

export function buildMembership(fields = {}) {
  return {
    id: 'membership-1',
    communityId: COMMUNITY_ID,
    communityName: 'Maple Court',
    timeZone: 'America/New_York',
    today: TODAY,
    role: 'resident',
    isFounder: false,
    isTenant: false,
    status: 'active',
    units: [{ id: UNIT_ID, label: '4B' }],
    ...fields,
  };
}

export function buildPage(items, fields = {}) {
  return { items, nextCursor: null, ...fields };
}

export function buildUnit(fields = {}) {
  return {
    id: UNIT_ID,
    revision: 0,
    ownershipId: OWNERSHIP_ID,
    label: '4B',
    streetAddress: null,
    duesCents: 20000,
    duesSteps: [],
    assessmentShare: null,
    otherShares: { total: 0, unitCount: 0, missingCount: 0 },
    balanceCents: 0,
    overdueCents: 0,
    daysOverdue: 0,
    earliestDueDate: null,
    lastPaidOn: null,
    processingPaymentCents: 0,
    isAutopayEnrolled: false,
    archivedOn: null,
    archiveReason: '',
    billingPeriodMonths: 1,
    residents: [
      {
        id: 'resident-1',
        revision: 0,
        name: 'Dana Reyes',
        email: 'dana@example.com',
        phone: null,
        mailingAddress: null,
        deliveryPreference: 'electronic',
        residentType: 'owner',
        membershipId: 'membership-1',
      },
    ],
    formerOwnerships: [],
    ...fields,
  };
}

export function buildUnitPage(units, summaryFields = {}) {
  const counts = { all: units.length, overdue: 0, paid_up: units.length, credit: 0, archived: 0 };
  return buildPage(units, {
    formerOwnerships: [],
    summary: { overdueCents: 0, formerOwnerOverdueCents: 0, counts, ...summaryFields },
  });
}

/** Ruth Adler sold Unit 4B and owes $50. */
export function buildFormerOwnership() {
  const [resident] = buildUnit().residents;
  return {
    id: '00000000-0000-4000-8000-0000000000b0',
    closedOn: '2026-11-15',
    unitId: UNIT_ID,
    unitLabel: '4B',
    transferId: 'transfer-1',
    ownerNames: ['Ruth Adler'],
    residents: [{ ...resident, id: 'resident-0', name: 'Ruth Adler', email: null, membershipId: null }],
    balanceCents: 5000,
    overdueCents: 5000,
    daysOverdue: 129,
    earliestDueDate: '2026-11-01',
  };
}

export function buildPerson(fields = {}) {
  return {
    id: 'resident-2',
    name: 'Sam Okafor',
    email: 'sam@example.com',
    phone: null,
    unit: { id: UNIT_ID, label: '2B' },
    member: null,
    isFormerMember: false,
    isInvitable: false,
    invitedAt: null,
    invitationStatus: null,
    ...fields,
  };
}

export function buildLedgerEntry(fields = {}) {
  return {
    id: '00000000-0000-4000-8000-0000000000e1',
    unitId: UNIT_ID,
    ownershipId: OWNERSHIP_ID,
    kind: 'charge',
    type: 'dues',
    status: 'open',
    title: 'March dues',
    memo: '',
    amountCents: 20000,
    outstandingCents: 20000,
    reversedCents: 0,
    reversalType: null,
    reinstatedType: null,
    runningBalanceCents: 20000,
    postedOn: '2027-03-01',
    dueDate: '2027-03-01',
    overdueOn: '2027-03-17',
    paymentRef: null,
    paymentMethod: null,
    paymentDetail: null,
    receiptNumber: null,
    violationId: null,
    bulkChargeId: null,
    unitLabel: '4B',
    createdAt: '2027-03-01T05:05:00.000Z',
    authorName: null,
    voiding: null,
    pendingRefundCents: 0,
    allocations: [],
    relatedEntries: [],
    isMovable: false,
    ...fields,
  };
}

export function buildBillingSettings(fields = {}) {
  return {
    dueDay: 1,
    revision: 0,
    billingPeriodMonths: 1,
    nextDueDate: '2027-04-01',
    lateFeeCents: 2500,
    gracePeriodDays: 15,
    hasPostedDues: true,
    billedPeriod: null,
    autopayUnitCount: 0,
    duesGroups: [
      { duesCents: 20000, unitCount: 30 },
      { duesCents: 17500, unitCount: 10 },
    ],
    today: TODAY,
    ...fields,
  };
}

export function buildBulkCharge(fields = {}) {
  return {
    id: 'bulk-1',
    kind: 'charge',
    title: 'Roof assessment',
    date: '2027-04-15',
    unitCount: 40,
    totalCents: 2000000,
    createdAt: '2027-03-09T17:00:00.000Z',
    isVoid: false,
    voidReason: '',
    specialAssessmentId: null,
    ...fields,
  };
}

export function buildLedger(fields = {}) {
  return buildPage([buildLedgerEntry()], {
    ownershipId: OWNERSHIP_ID,
    unitLabel: '4B',
    ownerNames: ['Dana Reyes'],
    closedOn: null,
    archivedOn: null,
    balanceCents: 20000,
    overdueCents: 0,
    processingPaymentCents: 0,
    unsettledPayments: [],
    collection: null,
    billedDues: null,
    duesSteps: [],
    upcomingInstallments: [],
    isAutopayEnrolled: false,
    nextDebit: null,
    today: TODAY,
    ...fields,
  });
}

/** The amount due follows from the other fields, as on the server. */
export function buildCheckout({ paymentPlan, ...fields } = {}) {
  const checkout = {
    today: TODAY,
    unitLabel: '4B',
    charges: [buildLedgerEntry()],
    billedDues: null,
    bankruptcyDate: null,
    balanceCents: 20000,
    processingCents: 0,
    acceptsOnlinePayments: true,
    checkInstructions: '',
    mailingAddress: '',
    ...fields,
  };
  const ledger = {
    charges: listPayableCharges(checkout),
    creditCents: checkout.billedDues
      ? 0
      : Math.max(0, sumOutstandingCents(checkout.charges) - checkout.balanceCents),
    bankruptcyDate: checkout.bankruptcyDate,
    paymentPlan,
  };
  const planItems = paymentPlan ? listDueItems(ledger, TODAY) : null;
  return { ...checkout, amountDue: getAmountDue(ledger, TODAY), planItems };
}

/** The preview of a $200 check that pays March dues. It has the fields of every preview endpoint. */
export function buildLedgerPreview(fields = {}) {
  return {
    previousBalanceCents: 20000,
    balanceCents: 0,
    entries: [{ title: 'Payment', isVoided: false, balanceChangeCents: -20000 }],
    charges: [
      { id: 'dues-1', title: 'March dues', dueDate: '2027-03-01', paidCents: 20000, outstandingCents: 0 },
    ],
    creditChangeCents: 0,
    regularBill: null,
    pendingLateFeeCents: 0,
    previewHash: 'hash-1',
    ...fields,
  };
}
