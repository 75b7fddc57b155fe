import { endpoints } from '@hoa/contract';
import { pick } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import {
  createCharge,
  createResident,
  createUnit,
  getBalanceCents,
  getSentEmails,
  recordCheck,
  sellUnit,
} from '../../support';
import { waitForBlockedQueries } from '../../support/locks';
import { createUnitFixture, listCharges, reversePayment, runBillingJobs, voidEntry } from '../ledger/support';
import {
  createAutopayUnit,
  createPaidStripeUnit,
  listDebits,
  listEmails,
  listEntries,
  listRecipients,
  runMoneyJobs,
} from '../payments/support';

/** Tom's check for April is on Dana's 4B. On April 20, his 7A has a late fee and her April dues look paid. */
async function createMisplacedCheck() {
  const { server, community, board, unit: source } = await createUnitFixture();
  const target = await createUnit(community, { label: '7A' });
  const dana = await createResident(source, { name: 'Dana Reyes', email: 'dana@example.com' });
  const tom = await createResident(target, { name: 'Tom Ortiz', email: 'tom@example.com' });
  await runBillingJobs(server, '2027-04-01');
  const check = await recordCheck(source, {
    amountCents: 20000,
    receivedOn: '2027-04-01',
    checkNumber: '1042',
    memo: 'April',
  });
  await runBillingJobs(server, '2027-04-20');
  return { server, board, source, target, dana, tom, check };
}

function sendMove(payment, target, fields = {}) {
  const move = { entryId: payment.id, unitId: target.id, reason: 'Misread the check', ...fields };
  return target.community.board.send(endpoints.movePayment, move);
}

function previewMove(payment, target) {
  return target.community.board.call(endpoints.previewPaymentMove, {
    entryId: payment.id,
    unitId: target.id,
  });
}

test('keeps the id, date and numbers of the payment', async () => {
  const { target, check } = await createMisplacedCheck();

  await sendMove(check, target);

  expect(await listEntries(target, 'payment')).toMatchObject([
    pick(check, ['id', 'postedOn', 'paymentDetail', 'receiptNumber']),
  ]);
});

test('removes the late fee that the payment would have prevented', async () => {
  const { target, check } = await createMisplacedCheck();

  await sendMove(check, target);

  expect(await getBalanceCents(target)).toBe(0);
});

test('adds the late fee that the payment had prevented', async () => {
  const { source, target, check } = await createMisplacedCheck();

  await sendMove(check, target);

  expect(await getBalanceCents(source)).toBe(22500);
});

test("lets the first owner's later check pay their oldest dues", async () => {
  const { server, source, target, check } = await createMisplacedCheck();
  await runBillingJobs(server, '2027-05-01');
  await recordCheck(source, { amountCents: 20000, receivedOn: '2027-05-01' });

  await sendMove(check, target);

  expect(await listCharges(source, 'dues')).toMatchObject([
    { title: 'April dues', outstandingCents: 0 },
    { title: 'May dues', outstandingCents: 20000 },
  ]);
});

test('pays a selected charge that is not due yet', async () => {
  const { target, check } = await createMisplacedCheck();
  const charge = await createCharge(target, { type: 'special_assessment', dueDate: '2027-10-01' });

  await sendMove(check, target, { chargeIds: [charge.id] });

  expect(await listCharges(target, 'special_assessment')).toMatchObject([{ outstandingCents: 0 }]);
});

test('moves a payment to a former owner', async () => {
  const { board, target, check } = await createMisplacedCheck();
  await sellUnit(target, '2027-04-20');

  await sendMove(check, target, { ownershipId: target.ownershipId });

  expect(await board.call(endpoints.getUnit, { unitId: target.id })).toMatchObject({
    balanceCents: 0,
    formerOwnerships: [{ balanceCents: 0 }],
  });
});

test('logs both units and the reason', async () => {
  const { board, target, check } = await createMisplacedCheck();

  await sendMove(check, target);

  expect((await board.call(endpoints.listAuditEvents, {})).items[0]).toMatchObject({
    authorName: 'Grace Kim',
    summary: 'Moved a $200.00 payment (receipt 1) from Unit 4B to Unit 7A: Misread the check',
  });
});

describe('the preview', () => {
  test('has both new balances', async () => {
    const { target, check } = await createMisplacedCheck();

    expect(await previewMove(check, target)).toMatchObject({
      source: { previousBalanceCents: 0, balanceCents: 22500 },
      target: { previousBalanceCents: 22500, balanceCents: 0 },
    });
  });

  test('sends no e-mail', async () => {
    const { server, target, check } = await createMisplacedCheck();
    const emailCount = (await getSentEmails(server)).length;

    await previewMove(check, target);

    expect(await getSentEmails(server)).toHaveLength(emailCount);
  });

  test('warns when the other ledger already has the check', async () => {
    const { target, check } = await createMisplacedCheck();
    await recordCheck(target, { amountCents: 20000, receivedOn: '2027-04-02', checkNumber: '1042' });

    const { duplicateMessage } = await previewMove(check, target);

    expect(duplicateMessage).toContain('Check 1042 for $200.00 is already on this ledger');
  });

  test.each(['source', 'target'])('is outdated by a change to the %s', async (unitName) => {
    const fixture = await createMisplacedCheck();
    const { previewHash } = await previewMove(fixture.check, fixture.target);
    await createCharge(fixture[unitName], { type: 'other' });

    const response = await sendMove(fixture.check, fixture.target, { previewHash });

    expect(response.body.code).toBe('preview_outdated');
  });
});

describe('the new owner', () => {
  test('has a receipt with their own name, unit and balance', async () => {
    const { target, tom, check } = await createMisplacedCheck();

    await sendMove(check, target);

    expect(await tom.call(endpoints.getReceipt, { entryId: check.id })).toMatchObject({
      ownerNames: ['Tom Ortiz'],
      unitLabel: '7A',
      balanceCents: 0,
    });
  });

  test('is e-mailed nothing of the first owner', async () => {
    const { server, target, check } = await createMisplacedCheck();

    await sendMove(check, target);

    const email = (await listEmails(server, 'Receipt')).find(({ to }) => to === 'tom@example.com');
    expect(email.text).not.toMatch(/Unit 4B|Dana|Misread/);
  });

  test('reads the memo that the board gave with the move', async () => {
    const { target, tom, check } = await createMisplacedCheck();

    await sendMove(check, target, { memo: '' });

    expect(await tom.call(endpoints.getLedgerEntry, { entryId: check.id })).toMatchObject({ memo: '' });
  });
});

describe('the first owner', () => {
  test.each(['getLedgerEntry', 'getReceipt', 'getReceiptPdf'])('can no longer call %s', async (name) => {
    const { target, dana, check } = await createMisplacedCheck();

    await sendMove(check, target);

    expect((await dana.send(endpoints[name], { entryId: check.id })).statusCode).toBe(403);
  });

  test('is told their new balance', async () => {
    const { server, target, check } = await createMisplacedCheck();

    await sendMove(check, target);

    expect(await listEmails(server, 'Payment corrected')).toMatchObject([
      { to: 'dana@example.com', text: expect.stringContaining('$225.00') },
    ]);
  });

  test('is told nothing of the new owner', async () => {
    const { server, target, check } = await createMisplacedCheck();

    await sendMove(check, target);

    const [email] = await listEmails(server, 'Payment corrected');
    expect(email.text).not.toMatch(/Unit 7A|Tom|Misread/);
  });

  test('gets a current receipt when the payment moves back', async () => {
    const { source, target, dana, check } = await createMisplacedCheck();
    await sendMove(check, target);

    await sendMove(check, source);

    expect(await dana.call(endpoints.getReceipt, { entryId: check.id })).toMatchObject({
      ownerNames: ['Dana Reyes'],
      balanceCents: 0,
    });
  });
});

describe('dues that autopay skipped because of the payment', () => {
  async function createSkippedDebit() {
    const { server, community, unit } = await createAutopayUnit({ today: '2027-03-10' });
    const check = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });
    await runMoneyJobs(server, '2027-04-01', '2027-04-20');
    return { server, unit, check, target: await createUnit(community, { label: '7A' }) };
  }

  test('earn no late fee', async () => {
    const { unit, check, target } = await createSkippedDebit();

    await sendMove(check, target);

    expect(await listCharges(unit, 'late_fee')).toEqual([]);
  });

  test("are taken by autopay after 10 days' notice", async () => {
    const { server, unit, check, target } = await createSkippedDebit();
    await sendMove(check, target);

    await runMoneyJobs(server, '2027-04-29', '2027-04-30');

    expect(await listDebits(unit)).toEqual([{ date: '2027-04-30', amountCents: 20000 }]);
  });
});

describe('a dispute of an online payment that was moved', () => {
  async function createDisputedPayment() {
    const { server, community, stripe, entryId, paymentRef, deliverEvents } = await createPaidStripeUnit();
    const target = await createUnit(community, { label: '7A' });
    await createResident(target, { email: 'tom@example.com' });
    await sendMove({ id: entryId }, target);
    stripe.createDispute(paymentRef);
    await deliverEvents();
    return { server, target };
  }

  test('is recorded on the new ledger', async () => {
    const { target } = await createDisputedPayment();

    expect(await listEntries(target, 'reversal')).toMatchObject([{ amountCents: 20000 }]);
  });

  test('is told to the new owner and the board only', async () => {
    const { server } = await createDisputedPayment();

    expect(await listRecipients(server, 'Payment returned')).toEqual([
      'grace@example.com',
      'tom@example.com',
    ]);
  });
});

test.each([
  ['voided', voidEntry],
  ['returned', reversePayment],
])('refuses a payment that was %s', async (_description, correctPayment) => {
  const { source, target, check } = await createMisplacedCheck();
  await correctPayment(source, check);

  expect((await sendMove(check, target)).body.code).toBe('not_movable');
});

test('refuses a charge', async () => {
  const { source, target } = await createMisplacedCheck();
  const [dues] = await listCharges(source, 'dues');

  expect((await sendMove(dues, target)).body.code).toBe('not_movable');
});

test('refuses an autopay debit', async () => {
  const { server, community, unit } = await createAutopayUnit();
  await runMoneyJobs(server, '2027-04-01');
  const [debit] = await listEntries(unit, 'payment');

  const response = await sendMove(debit, await createUnit(community, { label: '7A' }));

  expect(response.body.code).toBe('not_movable');
});

test('says that a repeated move is already done', async () => {
  const { target, check } = await createMisplacedCheck();
  await sendMove(check, target);

  expect((await sendMove(check, target)).body.message).toBe('This payment is already on that ledger.');
});

test('refuses a void that waited while the payment moved', async () => {
  const { server, board, target, check } = await createMisplacedCheck();
  const { database } = server.context;
  const lockingTransaction = await database.startTransaction().execute();
  await lockingTransaction
    .selectFrom('ledgerEntries')
    .select('id')
    .where('id', '=', check.id)
    .forUpdate()
    .execute();
  const move = sendMove(check, target);
  await waitForBlockedQueries(database, 1);

  const voiding = board.send(endpoints.voidLedgerEntry, { entryId: check.id, reason: 'Mistake' });
  await waitForBlockedQueries(database, 2);
  await lockingTransaction.commit().execute();

  expect(await Promise.all([move, voiding])).toMatchObject([
    { statusCode: 200 },
    { body: { code: 'payment_moved' } },
  ]);
});
