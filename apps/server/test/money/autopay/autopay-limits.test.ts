import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { payOnline } from '../../../dev/payment-factories';
import { importLines } from '../../people/roster-import/support';
import { createCharge, recordCheck, runJob, setClock } from '../../support';
import {
  getNoonInstant,
  listBulkCharges,
  reversePayment,
  updateBillingSettings,
  voidEntry,
} from '../ledger/support';
import {
  createAutopayUnit,
  getAutopay,
  listDebits,
  listEmails,
  listLateFees,
  OWNER_EMAIL,
  runMoneyJobs,
} from '../payments/support';

function setDues(unit, duesCents) {
  return unit.community.board.call(endpoints.updateUnit, { unitId: unit.id, duesCents });
}

describe('with $200 agreed and March dues posted by hand as $2,000', () => {
  async function createOverbilledUnit() {
    const fixture = await createAutopayUnit({ today: '2027-02-10' });
    await createCharge(fixture.unit, { type: 'dues', amountCents: 200000, dueDate: '2027-03-01' });
    return fixture;
  }

  test('autopay takes $200 and never the rest', async () => {
    const { server, unit } = await createOverbilledUnit();

    await runMoneyJobs(server, '2027-03-01', '2027-03-25');

    expect(await listDebits(unit)).toEqual([{ date: '2027-03-01', amountCents: 20000 }]);
  });

  test('the payer is told of the rest once', async () => {
    const { server } = await createOverbilledUnit();

    await runMoneyJobs(server, '2027-02-11', '2027-03-01');

    expect(await listEmails(server, "Autopay won't cover")).toMatchObject([
      { to: OWNER_EMAIL, text: expect.stringMatching(/\$1,800\.00.*March 16, 2027/s) },
    ]);
  });

  test.each([
    ['2027-03-25', 0],
    ['2027-03-26', 1],
  ])('a payer who is told on March 10 has, on %s, %i late fees', async (date, expectedFeeCount) => {
    const { server, unit } = await createOverbilledUnit();

    await runMoneyJobs(server, '2027-03-10', date);

    expect(await listLateFees(unit)).toHaveLength(expectedFeeCount);
  });

  test('the screen shows the rest as not covered', async () => {
    const { unit } = await createOverbilledUnit();

    expect(await getAutopay(unit)).toMatchObject({
      nextDebit: { amountCents: 20000 },
      excludedCents: 180000,
    });
  });
});

describe('a change of terms', () => {
  test.each([
    ['2027-03-22', 21500, '2027-04-01'],
    ['2027-03-28', 21500, '2027-04-07'],
    ['2027-03-28', 15000, '2027-04-01'],
  ])('on %s to %i cents is first taken on %s', async (changeDate, duesCents, expectedDate) => {
    const { server, unit } = await createAutopayUnit();
    setClock(server, getNoonInstant(changeDate));
    await setDues(unit, duesCents);

    await runMoneyJobs(server, '2027-04-01', '2027-04-06', '2027-04-07');

    expect(await listDebits(unit)).toEqual([{ date: expectedDate, amountCents: duesCents }]);
  });

  test('is e-mailed with the date and amount of the next debit', async () => {
    const { server, unit } = await createAutopayUnit({ today: '2027-03-28' });

    await setDues(unit, 21500);

    const [email] = await listEmails(server, 'dues are changing');
    expect(email.text).toContain('$215.00 on April 7, 2027');
  });

  test('that delays a debit past the grace period causes no late fee', async () => {
    const { server, board, unit } = await createAutopayUnit({ today: '2027-03-28' });
    await updateBillingSettings(board, { gracePeriodDays: 0 });
    await setDues(unit, 21500);

    await runMoneyJobs(server, '2027-04-01', '2027-04-02', '2027-04-07', '2027-04-08');

    expect(await listLateFees(unit)).toEqual([]);
  });

  test("from day 28 to day 10, on January 9, gives 10 days' notice before a debit", async () => {
    const { server, board, unit } = await createAutopayUnit({ today: '2027-01-09', dueDay: 28 });
    await updateBillingSettings(board, { dueDay: 10 });

    await runMoneyJobs(server, '2027-01-10', '2027-01-18', '2027-01-28');

    expect(await listDebits(unit)).toEqual([{ date: '2027-01-28', amountCents: 20000 }]);
  });

  test("that starts billing tomorrow gives 10 days' notice before a debit", async () => {
    const { server, board, unit } = await createAutopayUnit({ today: '2027-01-09', dueDay: 1 });
    await updateBillingSettings(board, { dueDay: 10, firstDueMonth: '2027-01-01' });

    await runMoneyJobs(server, '2027-01-10', '2027-01-18', '2027-01-19');

    expect(await listDebits(unit)).toEqual([{ date: '2027-01-19', amountCents: 20000 }]);
  });
});

test('dues posted by hand with an earlier date wait for the announced day', async () => {
  const { server, unit } = await createAutopayUnit({ today: '2027-03-02', dueDay: 28 });
  await createCharge(unit, { type: 'dues', dueDate: '2027-03-05' });

  await runMoneyJobs(server, '2027-03-05', '2027-03-27', '2027-03-28');

  expect(await listDebits(unit)).toEqual([{ date: '2027-03-28', amountCents: 20000 }]);
});

test('dues of a month before the first announced one are not taken', async () => {
  const { server, unit } = await createAutopayUnit({ today: '2027-03-10' });
  await createCharge(unit, { type: 'dues', dueDate: '2027-03-20' });

  await runMoneyJobs(server, '2027-03-20');

  expect(await listDebits(unit)).toEqual([]);
});

test('dues that are voided and posted again for more are not debited twice', async () => {
  const { server, unit } = await createAutopayUnit();
  const dues = await createCharge(unit, { type: 'dues', dueDate: '2027-04-01' });
  await runMoneyJobs(server, '2027-04-01');
  await voidEntry(unit, dues);
  await createCharge(unit, { type: 'dues', amountCents: 40000, dueDate: '2027-04-01' });

  await runMoneyJobs(server, '2027-04-25');

  expect(await listDebits(unit)).toHaveLength(1);
});

describe('after a year without jobs', () => {
  test("autopay takes one period's dues every 20 days", async () => {
    const { server, unit } = await createAutopayUnit({ today: '2027-03-10' });

    await runMoneyJobs(server, '2028-03-10', '2028-03-10', '2028-03-29', '2028-03-30');

    expect(await listDebits(unit)).toEqual([
      { date: '2028-03-10', amountCents: 20000 },
      { date: '2028-03-30', amountCents: 20000 },
    ]);
  });

  test('the dues that wait earn no late fee', async () => {
    const { server, unit } = await createAutopayUnit({ today: '2027-03-10' });

    await runMoneyJobs(server, '2028-03-10', '2028-03-29', '2028-04-18');

    expect(await listLateFees(unit)).toEqual([]);
  });

  test('the payer gets the new dates in one e-mail', async () => {
    const { server } = await createAutopayUnit({ today: '2027-03-10' });

    await runMoneyJobs(server, '2028-03-10', '2028-03-11');

    expect(await listEmails(server, 'Autopay is delayed')).toMatchObject([
      { text: expect.stringMatching(/May dues.*\$200\.00 on March 30, 2028/s) },
    ]);
  });
});

test('autopay does not take back $50 that the board refunded', async () => {
  const { server, board, unit, resident } = await createAutopayUnit({ today: '2027-06-10' });
  await runJob(server, 'dues', getNoonInstant('2027-07-01'));
  const { entryId } = await payOnline(unit, resident);
  setClock(server, getNoonInstant('2027-07-20'));
  await board.call(endpoints.refundPayment, { entryId, amountCents: 5000, reason: 'Overcharged' });

  await runMoneyJobs(server, '2027-07-20', '2027-08-01');

  expect(await listDebits(unit)).toEqual([{ date: '2027-08-01', amountCents: 20000 }]);
});

describe('on April 20, after a check has paid April dues', () => {
  async function createSkippedDebit() {
    const { server, unit } = await createAutopayUnit();
    const check = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });
    await runMoneyJobs(server, '2027-04-01', '2027-04-20');
    return { server, unit, check };
  }

  describe.each([
    ['voiding', voidEntry],
    ['returning', reversePayment],
  ])('%s it', (_description, undoCheck) => {
    test('causes no debit for 10 days', async () => {
      const { server, unit, check } = await createSkippedDebit();
      await undoCheck(unit, check);

      await runMoneyJobs(server, '2027-04-29', '2027-04-30');

      expect(await listDebits(unit)).toEqual([{ date: '2027-04-30', amountCents: 20000 }]);
    });

    test('announces the debit to the payer', async () => {
      const { server, unit, check } = await createSkippedDebit();
      await undoCheck(unit, check);

      await runMoneyJobs(server, '2027-04-20');

      expect(await listEmails(server, 'Autopay is delayed')).toMatchObject([
        { to: OWNER_EMAIL, text: expect.stringContaining('$200.00 on April 30, 2027') },
      ]);
    });
  });

  test('voiding it adds no late fee', async () => {
    const { server, unit, check } = await createSkippedDebit();
    await voidEntry(unit, check);

    await runMoneyJobs(server, '2027-04-30');

    expect(await listLateFees(unit)).toEqual([]);
  });

  test('returning it adds a late fee, although autopay pays the dues', async () => {
    const { server, unit, check } = await createSkippedDebit();
    await reversePayment(unit, check);

    await runMoneyJobs(server, '2027-04-30');

    expect(await listLateFees(unit)).toMatchObject([{ status: 'open' }]);
  });
});

test('voiding an imported credit that had paid dues in place of autopay adds no late fee', async () => {
  const { server, community, board, unit } = await createAutopayUnit();
  await importLines(community, ['4B,,,,-200']);
  const [openingBalances] = await listBulkCharges(community);
  await runMoneyJobs(server, '2027-04-01', '2027-04-20');

  await board.call(endpoints.voidBulkCharge, { bulkChargeId: openingBalances.id, reason: 'Wrong file' });

  expect(await listLateFees(unit)).toEqual([]);
});

describe('April dues that the board posts on April 20', () => {
  const DUES = { type: 'dues', amountCents: 20000, dueDate: '2027-04-01' };

  test('are taken 10 days later', async () => {
    const { server, unit } = await createAutopayUnit();
    setClock(server, getNoonInstant('2027-04-20'));
    await createCharge(unit, DUES);

    await runMoneyJobs(server, '2027-04-29', '2027-04-30');

    expect(await listDebits(unit)).toEqual([{ date: '2027-04-30', amountCents: 20000 }]);
  });

  test('are previewed without a late fee', async () => {
    const { server, board, unit } = await createAutopayUnit();
    setClock(server, getNoonInstant('2027-04-20'));

    const preview = await board.call(endpoints.previewCharge, { ...DUES, unitId: unit.id });

    expect(preview.pendingLateFeeCents).toBe(0);
  });
});

describe('the next debit on screen', () => {
  test('is March 1 after March dues are posted by hand on February 26', async () => {
    const { unit, resident } = await createAutopayUnit({ today: '2027-02-26' });

    await createCharge(unit, { type: 'dues', dueDate: '2027-03-01' });

    const { balances } = await resident.call(endpoints.getResidentDashboard);
    expect(balances).toMatchObject([
      { nextDebit: { date: '2027-03-01', amountCents: 20000 }, scheduledDebitCents: 20000 },
    ]);
  });

  test('stays April 1 after June dues are posted by hand', async () => {
    const { unit } = await createAutopayUnit();

    await createCharge(unit, { type: 'dues', dueDate: '2027-06-01' });

    expect((await getAutopay(unit)).nextDebit).toEqual({ date: '2027-04-01', amountCents: 20000 });
  });

  test('skips the dues that credit covers', async () => {
    const { unit } = await createAutopayUnit();

    await recordCheck(unit, { amountCents: 45000, receivedOn: '2027-03-10' });

    expect((await getAutopay(unit)).nextDebit).toEqual({ date: '2027-06-01', amountCents: 15000 });
  });

  test('skips the dues that a processing payment covers', async () => {
    const { unit, resident } = await createAutopayUnit();
    await createCharge(unit, { type: 'dues', dueDate: '2027-04-01' });

    await payOnline(unit, resident, { testNumber: TEST_NUMBERS.approvedBank });

    expect((await getAutopay(unit)).nextDebit).toEqual({ date: '2027-05-01', amountCents: 20000 });
  });

  test('is absent for a unit without dues', async () => {
    const { unit } = await createAutopayUnit();

    await setDues(unit, 0);

    expect((await getAutopay(unit)).nextDebit).toBeNull();
  });
});
