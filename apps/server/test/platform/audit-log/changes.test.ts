import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { enrollInAutopay, payOnline } from '../../../dev/payment-factories';
import { createMailedNotice, createNotice, createViolation } from '../../../dev/violation-factories';
import { buildUpload, uploadDocument } from '../../governance/documents/support';
import { createOwingUnit, createUnconnectedStripeUnit } from '../../money/payments/support';
import { createApplicant, joinUnit, listJoinRequests } from '../../people/members/support';
import { recordCheck, runJob, setClock } from '../../support';
import { listAuditEvents } from './support';

const ALL_UNITS = { type: 'all' };

/** Asserts that `makeChange` adds an event that has `expectedFields`. */
async function expectAuditEvent(community, expectedFields, makeChange) {
  const earlierIds = (await listAuditEvents(community)).map((event) => event.id);
  await makeChange();
  const newEvents = (await listAuditEvents(community)).filter((event) => !earlierIds.includes(event.id));
  expect(newEvents).toContainEqual(expect.objectContaining(expectedFields));
}

function expectBoardEvent(community, category, endpointName, input) {
  return expectAuditEvent(community, { category, authorName: 'Grace Kim' }, () =>
    community.board.call(endpoints[endpointName], input),
  );
}

describe('a change by the board', () => {
  test.each([
    ['createCharge', 'money', { type: 'fine', amountCents: 100, dueDate: '2027-03-20' }],
    ['createCredit', 'money', { amountCents: 100, reason: 'Goodwill' }],
    ['recordOfflinePayment', 'money', { amountCents: 100, receivedOn: '2027-03-09', paymentMethod: 'cash' }],
    [
      'createBulkCharge',
      'money',
      { selection: ALL_UNITS, memo: 'Roof', amountCents: 100, dueDate: '2027-03-20' },
    ],
    ['createBulkDuesChange', 'money', { selection: ALL_UNITS, change: { type: 'amount', duesCents: 100 } }],
    ['updateUnit', 'money', { duesCents: 100 }],
    [
      'importRoster',
      'money',
      { file: new File(['Unit,Owner,Dues\n9A,Bo Lund,200'], 'roster.csv'), unbilledDuesAction: 'skip' },
    ],
    ['updateUnit', 'settings', { label: '4C' }],
    ['updateUnit', 'settings', { streetAddress: '1 Elm St' }],
    ['createUnit', 'settings', { label: '9A', duesCents: 100 }],
    ['updateCommunity', 'settings', { checkInstructions: 'Mail checks to PO Box 7.' }],
    [
      'updateBillingSettings',
      'settings',
      { dueDay: 1, billingPeriodMonths: 1, lateFeeCents: 0, gracePeriodDays: 5 },
    ],
    ['updateMember', 'members', { role: 'board' }],
    ['removeMember', 'members', {}],
    ['rotateInviteCode', 'members', {}],
    ['createResident', 'members', { name: 'Bo Lund' }],
    ['linkMyUnit', 'members', {}],
    ['transferUnit', 'members', { closingDate: '2027-03-10', buyer: { name: 'Bo Lund' } }],
    ['createAnnouncement', 'notices', { title: 'Water off', text: 'On Friday.' }],
    ['uploadDocument', 'documents', buildUpload()],
    ['exportCommunity', 'documents', {}],
  ])('%s leaves a %s event', async (endpointName, category, input) => {
    const { community, unit, resident } = await createOwingUnit();
    const recordIds = { unitId: unit.id, membershipId: resident.membershipId };

    await expectBoardEvent(community, category, endpointName, { ...recordIds, ...input });
  });

  test.each(['voidLedgerEntry', 'reversePayment'])('%s leaves a money event', async (endpointName) => {
    const { community, unit } = await createOwingUnit();
    const payment = await recordCheck(unit, { amountCents: 100, receivedOn: '2027-03-09' });

    await expectBoardEvent(community, 'money', endpointName, { entryId: payment.id, reason: 'Mistake' });
  });

  test('refundPayment leaves a money event', async () => {
    const { community, unit, resident } = await createOwingUnit();
    const { entryId } = await payOnline(unit, resident);

    await expectBoardEvent(community, 'money', 'refundPayment', {
      entryId,
      amountCents: 100,
      reason: 'Twice',
    });
  });

  test("starting to connect the association's bank leaves a settings event", async () => {
    const { community } = await createUnconnectedStripeUnit();

    await expectBoardEvent(community, 'settings', 'createOnboardingLink');
  });

  test.each(['approveJoinRequest', 'declineJoinRequest'])(
    '%s leaves a members event',
    async (endpointName) => {
      const { community, unit } = await createOwingUnit();
      await joinUnit(await createApplicant(community), unit);
      const [joinRequest] = await listJoinRequests(community);

      await expectBoardEvent(community, 'members', endpointName, { joinRequestId: joinRequest.id });
    },
  );

  test.each([
    ['issueNotice', {}],
    ['setViolationStatus', { status: 'closed' }],
  ])('%s leaves a notices event', async (endpointName, input) => {
    const { community, unit } = await createOwingUnit();
    const violation = await createViolation(unit);

    await expectBoardEvent(community, 'notices', endpointName, { violationId: violation.id, ...input });
  });

  test('recordNoticeMailing leaves a notices event', async () => {
    const { community, unit } = await createOwingUnit();
    const input = { noticeId: (await createNotice(unit)).id, mailedOn: '2027-03-10', method: 'first_class' };

    await expectBoardEvent(community, 'notices', 'recordNoticeMailing', input);
  });

  test('a fine on escalation leaves a money event', async () => {
    const { server, community, unit } = await createOwingUnit();
    const { violationId } = await createMailedNotice(unit, { cureBy: '2027-03-20' });
    setClock(server, '2027-04-10T17:00:00Z');

    await expectBoardEvent(community, 'money', 'setViolationStatus', {
      violationId,
      status: 'escalated',
      fineCents: 5000,
    });
  });

  test.each([
    ['updateDocument', { visibility: 'board' }],
    ['deleteDocument', {}],
  ])('%s leaves a documents event', async (endpointName, input) => {
    const { community } = await createOwingUnit();
    const document = await uploadDocument(community);

    await expectBoardEvent(community, 'documents', endpointName, { documentId: document.id, ...input });
  });

  test('leaves one event when its request is repeated', async () => {
    const { community, unit } = await createOwingUnit();
    const check = { id: randomUUID(), amountCents: 1234, receivedOn: '2027-03-09' };

    await Promise.all([recordCheck(unit, check), recordCheck(unit, check)]);

    expect(await listAuditEvents(community, { search: '$12.34' })).toHaveLength(1);
  });
});

describe('a change by an owner', () => {
  const EXPECTED_FIELDS = { category: 'money', authorName: 'Dana Reyes' };

  test('turning autopay on leaves a money event', async () => {
    const { community, unit, resident } = await createOwingUnit();

    await expectAuditEvent(community, EXPECTED_FIELDS, () => enrollInAutopay(unit, resident));
  });

  test('turning autopay off leaves a money event', async () => {
    const { community, unit, resident } = await createOwingUnit();
    await enrollInAutopay(unit, resident);

    await expectAuditEvent(community, EXPECTED_FIELDS, () =>
      resident.call(endpoints.disableAutopay, { unitId: unit.id }),
    );
  });
});

test.each(['dues', 'late-fees'])('the %s job leaves an automatic money event', async (jobName) => {
  const { server, community } = await createOwingUnit();

  await expectAuditEvent(community, { category: 'money', authorName: null }, () =>
    runJob(server, jobName, '2027-04-01T12:00:00Z'),
  );
});

test("a late fee's event names its unit and has its entry as the record", async () => {
  const { server, community } = await createOwingUnit();
  const expectedFields = {
    summary: 'Added a $25.00 late fee to Unit 4B',
    record: expect.objectContaining({ type: 'ledger_entry' }),
  };

  await expectAuditEvent(community, expectedFields, () =>
    runJob(server, 'late-fees', '2027-04-01T12:00:00Z'),
  );
});

test('a payment that the processor captures leaves an automatic money event', async () => {
  const { community, unit, resident } = await createOwingUnit();

  await expectAuditEvent(community, { category: 'money', authorName: null }, () => payOnline(unit, resident));
});
