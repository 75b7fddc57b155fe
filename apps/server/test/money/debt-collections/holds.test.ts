import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { issueCollectionLetter, placeHold } from '../../../dev/collection-factories';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { getBalanceCents, getSentEmails, recordCheck, runJob } from '../../support';
import { listDuesEmails, runBillJob } from '../bills/support';
import { getEntry, getNoonInstant, listCharges, setDate } from '../ledger/support';
import { payByLink, readPayPage } from '../pay-links/support';
import { getAutopay, listDebits, listEmails, runMoneyJobs } from '../payments/support';
import { createDebtor, liftHold, listFeeMonths, listKindsToMail } from './support';

async function createHeldDebtor(holdFields) {
  const fixture = await createDebtor();
  return { ...fixture, hold: await placeHold(fixture.unit, holdFields) };
}

async function createHeldAutopayDebtor() {
  const fixture = await createDebtor();
  await enrollInAutopay(fixture.unit, fixture.resident);
  await placeHold(fixture.unit);
  return fixture;
}

async function listUnpaidDuesCents(unit) {
  return (await listCharges(unit, 'dues')).map(({ outstandingCents }) => outstandingCents);
}

describe('a hold', () => {
  test('lets dues post, without a late fee', async () => {
    const { server, unit } = await createHeldDebtor();

    await runMoneyJobs(server, '2027-04-01', '2027-04-17');

    expect(await getBalanceCents(unit)).toBe(65000);
  });

  test('stops the bill, the e-mail about new dues and every reminder', async () => {
    const { server, board } = await createHeldDebtor();

    await runBillJob(server);
    await runMoneyJobs(server, '2027-04-01');
    await runJob(server, 'reminders', getNoonInstant('2027-04-13'));
    await board.call(endpoints.remindAllUnits);

    expect(await getSentEmails(server)).toEqual([]);
  });

  test('refuses a collection letter', async () => {
    const { board, unit } = await createHeldDebtor();

    const { body } = await board.send(endpoints.issueCollectionLetter, {
      unitId: unit.id,
      kind: 'past_due_letter',
    });

    expect(body.message).toBe('This account is on hold. Lift the hold first.');
  });

  test('takes an unmailed letter out of To mail', async () => {
    const { board, unit } = await createDebtor();
    await issueCollectionLetter(unit, 'past_due_letter');

    await placeHold(unit);

    expect(await listKindsToMail(board)).toEqual([]);
  });

  test('keeps the owner out of a run of statements', async () => {
    const { board } = await createHeldDebtor();

    expect((await board.send(endpoints.downloadOwingStatements)).body.code).toBe('nothing_owed');
  });

  test('pauses autopay', async () => {
    const { server, unit } = await createHeldAutopayDebtor();

    await runMoneyJobs(server, '2027-04-01');

    expect(await listDebits(unit)).toEqual([]);
    expect(await getAutopay(unit)).toMatchObject({
      isOnHold: true,
      nextDebit: null,
      enrollment: { paymentMethod: 'card' },
    });
  });

  test('removes the fees since its start', async () => {
    const { unit, hold } = await createHeldDebtor({ startDate: '2027-03-16' });

    expect(hold.lateFeeChangeCents).toBe(-2500);
    expect(await listFeeMonths(unit)).toEqual(['February']);
  });

  test('puts a fee back when its start is corrected', async () => {
    const { unit } = await createHeldDebtor({ startDate: '2027-03-16' });

    await placeHold(unit, { startDate: '2027-03-17' });

    expect(await listFeeMonths(unit)).toEqual(['February', 'March']);
  });

  test('cannot start in the future', async () => {
    const { unit } = await createDebtor();

    await expect(placeHold(unit, { startDate: '2027-03-21' })).rejects.toThrow("can't be in the future");
  });

  test('is not placed anew by an edit that began before it was lifted', async () => {
    const { unit, hold } = await createHeldDebtor();
    await liftHold(unit);

    await expect(placeHold(unit, { baseRevision: hold.revision })).rejects.toThrow('hold_lifted');
  });
});

describe('lifting a hold', () => {
  test('lets the bill go out', async () => {
    const { server, unit } = await createHeldDebtor();
    await runBillJob(server, '2027-03-22');

    await liftHold(unit);

    await runBillJob(server, '2027-03-23');
    expect(await listDuesEmails(server)).toHaveLength(1);
  });

  test.each([
    ['2027-04-06', ['February', 'March', 'April']],
    ['2027-04-07', ['February', 'March']],
  ])('on %s leaves ten days before any fee', async (date, expectedMonths) => {
    const { server, unit } = await createHeldDebtor();
    await runMoneyJobs(server, '2027-04-01', date);

    await liftHold(unit);

    await runMoneyJobs(server, '2027-04-17');
    expect(await listFeeMonths(unit)).toEqual(expectedMonths);
  });

  test('tells the owner what can earn a fee, and when autopay runs next', async () => {
    const { server, unit } = await createHeldAutopayDebtor();
    await runMoneyJobs(server, '2027-04-01', '2027-04-03');

    await liftHold(unit);

    const [{ text }] = await listEmails(server, 'An account update');
    expect(text).toMatch(
      /April dues of \$200\.00 are on time through April 16, 2027.*\$200\.00 on May 1, 2027/s,
    );
  });

  test('lets autopay take later dues, and none from the hold', async () => {
    const { server, unit } = await createHeldAutopayDebtor();
    await runMoneyJobs(server, '2027-04-01', '2027-04-10');

    await liftHold(unit);

    await runMoneyJobs(server, '2027-04-10', '2027-04-25', '2027-05-01', '2027-05-25');
    expect(await listDebits(unit)).toEqual([{ date: '2027-05-01', amountCents: 20000 }]);
  });

  test('just before the due date delays the debit until ten days have passed', async () => {
    const { server, unit } = await createHeldAutopayDebtor();
    setDate(server, '2027-03-30');

    await liftHold(unit);

    await runMoneyJobs(server, '2027-04-01', '2027-04-08', '2027-04-09');
    expect(await listDebits(unit)).toEqual([{ date: '2027-04-09', amountCents: 20000 }]);
  });

  test('twice sends one letter', async () => {
    const { server, unit } = await createHeldDebtor();

    await Promise.all([liftHold(unit), liftHold(unit)]);

    expect(await listEmails(server, 'An account update')).toHaveLength(1);
  });
});

describe('removing a mistaken hold', () => {
  test('puts back the fees that it removed', async () => {
    const { server, unit } = await createHeldDebtor({ startDate: '2027-01-01' });
    setDate(server, '2027-03-21');

    await liftHold(unit, { isMistake: true });

    expect(await listFeeMonths(unit)).toEqual(['February', 'March']);
  });

  test('on the same day sends no letter', async () => {
    const { server, unit } = await createHeldDebtor();

    await liftHold(unit, { isMistake: true });

    expect(await getSentEmails(server)).toEqual([]);
  });
});

describe('in a bankruptcy that was filed on February 20', () => {
  const BANKRUPTCY = { reason: 'bankruptcy', startDate: '2027-02-20' };

  test('a payment goes to later charges, and the rest stays credit', async () => {
    const { unit } = await createHeldDebtor(BANKRUPTCY);

    const payment = await recordCheck(unit, { amountCents: 30000, receivedOn: '2027-03-20' });

    expect(await listUnpaidDuesCents(unit)).toEqual([20000, 0]);
    expect(payment.outstandingCents).toBe(10000);
  });

  test('a payment goes to an earlier charge that the payer selects', async () => {
    const { unit, februaryDues } = await createHeldDebtor(BANKRUPTCY);

    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-20', chargeIds: [februaryDues.id] });

    expect(await listUnpaidDuesCents(unit)).toEqual([0, 20000]);
  });

  test('a check from before the filing goes to the oldest charge', async () => {
    const { unit } = await createHeldDebtor(BANKRUPTCY);

    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-02-19' });

    expect(await listUnpaidDuesCents(unit)).toEqual([0, 20000]);
  });

  test('a payment that was recorded before the hold moves off the earlier charge', async () => {
    const { unit } = await createDebtor();
    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-18' });

    await placeHold(unit, BANKRUPTCY);

    expect(await listUnpaidDuesCents(unit)).toEqual([20000, 0]);
  });

  test('a payment moves back when the hold was a mistake', async () => {
    const { unit } = await createHeldDebtor(BANKRUPTCY);
    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-20' });

    await liftHold(unit, { isMistake: true });

    expect(await listUnpaidDuesCents(unit)).toEqual([0, 20000]);
  });

  test("the board's credit writes off the earlier charge", async () => {
    const { board, unit, februaryDues } = await createHeldDebtor(BANKRUPTCY);

    await board.call(endpoints.createCredit, { unitId: unit.id, amountCents: 20000, reason: 'Discharged' });

    expect((await getEntry(unit, februaryDues)).status).toBe('paid');
  });

  test('the pay link takes only the later charges', async () => {
    const { unit } = await createHeldDebtor(BANKRUPTCY);

    await payByLink(unit);

    expect(await listUnpaidDuesCents(unit)).toEqual([20000, 0]);
    expect(await readPayPage(unit)).toContain('Nothing is due right now.');
  });
});
