import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { enrollInAutopay, payOnline } from '../../../dev/payment-factories';
import { findEmailedToken } from '../../platform/links/support';
import {
  createCharge,
  createUnit,
  getBalanceCents,
  getSentPushes,
  recordCheck,
  runJob,
  sellUnit,
} from '../../support';
import { countQueries } from '../../support/count-queries';
import {
  getNoonInstant,
  reversePayment,
  runBillingJobs,
  setAllDues,
  setDate,
  updateBillingSettings,
} from '../ledger/support';
import { getPageText } from '../pay-links/support';
import { BILL_DATE, createBilledUnit, createOwnedUnit, listDuesEmails, runBillJob } from './support';

describe('when a bill goes out', () => {
  test.each([
    { billingPeriodMonths: 1, date: '2027-03-21', billCount: 0 },
    { billingPeriodMonths: 1, date: '2027-03-22', billCount: 1 },
    { billingPeriodMonths: 1, date: '2027-03-31', billCount: 1 },
    { billingPeriodMonths: 1, date: '2027-04-01', billCount: 0 },
    { billingPeriodMonths: 3, date: '2027-03-01', billCount: 0 },
    { billingPeriodMonths: 3, date: '2027-03-02', billCount: 1 },
  ])('for $billingPeriodMonths months due April 1, a first run on $date sends $billCount', async (row) => {
    const { server, board } = await createOwnedUnit({ today: '2027-03-01' });
    await updateBillingSettings(board, { billingPeriodMonths: row.billingPeriodMonths });

    await runBillJob(server, row.date);

    expect(await listDuesEmails(server)).toHaveLength(row.billCount);
  });

  test('a first run sends nothing for dues that are already posted', async () => {
    const { server } = await createOwnedUnit();
    await runBillingJobs(server, '2027-06-05');
    const earlierEmails = await listDuesEmails(server);

    await runBillJob(server, '2027-06-05');

    expect(await listDuesEmails(server)).toEqual(earlierEmails);
  });

  test('two runs at once, and a later one, send one bill', async () => {
    const { server } = await createOwnedUnit();
    setDate(server, BILL_DATE);

    await Promise.all([runJob(server, 'bills'), runJob(server, 'bills')]);
    await runBillJob(server, '2027-03-23');

    expect(await listDuesEmails(server)).toHaveLength(1);
  });

  test('it replaces the e-mail on the due date', async () => {
    const { server } = await createBilledUnit();

    await runBillingJobs(server, '2027-04-01');

    expect(await listDuesEmails(server)).toMatchObject([{ subject: 'April dues for Unit 4B, due Apr 1' }]);
  });

  test('it leaves the balance alone', async () => {
    const { unit } = await createBilledUnit();

    expect(await getBalanceCents(unit)).toBe(0);
  });

  test('nothing is sent when credit covers the dues', async () => {
    const { server, unit } = await createOwnedUnit();
    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });

    await runBillJob(server);
    await runBillingJobs(server, '2027-04-01');

    expect(await listDuesEmails(server)).toEqual([]);
  });

  test('the owner is told on the due date when that credit has bounced', async () => {
    const { server, unit } = await createOwnedUnit();
    const check = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });
    await runBillJob(server);
    await reversePayment(unit, check);

    await runBillingJobs(server, '2027-04-01');

    expect(await listDuesEmails(server)).toMatchObject([{ subject: 'April dues for Unit 4B' }]);
  });

  test('dues that were posted by hand get no second e-mail', async () => {
    const { server, unit } = await createOwnedUnit();
    await createCharge(unit, { dueDate: '2027-04-01' });

    await runBillJob(server);

    expect(await listDuesEmails(server)).toHaveLength(1);
  });

  test.each([
    { date: '2027-03-25', billCount: 0 },
    { date: '2027-03-26', billCount: 1 },
  ])('a unit that is added on March 25 has $billCount on $date', async ({ date, billCount }) => {
    const { server } = await createOwnedUnit({ today: '2027-03-25' });

    await runBillJob(server, date);

    expect(await listDuesEmails(server)).toHaveLength(billCount);
  });

  test("a buyer gets a bill for the amount of the seller's, without the seller's balance", async () => {
    const { server, community, unit } = await createOwnedUnit();
    await createCharge(unit, { type: 'fine', amountCents: 5000 });
    await runBillJob(server);
    await setAllDues(community, 30000);
    await sellUnit(unit, BILL_DATE, { buyer: { name: 'Ines Duarte', email: 'ines@example.com' } });

    await runBillJob(server);

    expect((await listDuesEmails(server)).at(-1)).toMatchObject({
      to: 'ines@example.com',
      text: expect.stringContaining('April dues: $200.00\nEarlier balance: $0.00'),
    });
  });

  test("the job's queries do not grow with the units", async () => {
    const { server, community } = await createOwnedUnit();
    const countForOne = await countQueries(() => runJob(server, 'bills', getNoonInstant(BILL_DATE)));
    await Promise.all(
      ['1A', '1B', '1C'].map((label) => createUnit(community, { label, streetAddress: '40 Maple Court' })),
    );

    const countForThree = await countQueries(() => runJob(server, 'bills'));

    expect(countForThree).toBe(countForOne);
  });
});

describe('what a bill says', () => {
  async function getBillText(server) {
    await runBillJob(server);
    return (await listDuesEmails(server)).at(-1).text;
  }

  test("the last day of the state's longer grace period", async () => {
    const { server } = await createOwnedUnit({ stateCode: 'VA' });

    expect(await getBillText(server)).toContain('No late fee through: May 31, 2027');
  });

  test('the dues, the earlier balance and the last day without a fee', async () => {
    const { server, unit } = await createOwnedUnit();
    await createCharge(unit, { type: 'fine', amountCents: 5000 });

    const text = await getBillText(server);

    expect(text).toContain('Your April bill\n\n$250.00');
    expect(text).toContain(
      'April dues: $200.00\nEarlier balance: $50.00\nDue: April 1, 2027\nNo late fee through: April 16, 2027',
    );
  });

  test('credit that covers part of the dues', async () => {
    const { server, unit } = await createOwnedUnit();
    await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-03-10' });

    expect(await getBillText(server)).toMatch(/\$150\.00.*Your credit: −\$50\.00/s);
  });

  test('a bank payment that has not cleared', async () => {
    const { server, unit, resident } = await createOwnedUnit();
    await createCharge(unit, { amountCents: 5000 });
    await payOnline(unit, resident, { testNumber: TEST_NUMBERS.approvedBank });

    expect(await getBillText(server)).toMatch(/bill\n\n\$200\.00.*Payment on its way: −\$50\.00/s);
  });

  test('nothing of a charge that falls due later', async () => {
    const { server, unit } = await createOwnedUnit();
    await createCharge(unit, { type: 'special_assessment', amountCents: 150000, dueDate: '2027-10-01' });

    expect(await getBillText(server)).toContain('Your April bill\n\n$200.00');
  });

  test.each(['', 'Make it out to MCHOA.'])(
    'the address for checks, with the instructions "%s"',
    async (checkInstructions) => {
      const { server, board } = await createOwnedUnit();
      await board.call(endpoints.updateCommunity, {
        mailingAddress: 'PO Box 4127\nColumbus, OH 43215',
        checkInstructions,
      });

      expect(await getBillText(server)).toContain('PO Box 4127\nColumbus, OH 43215');
    },
  );

  test('what autopay will take, and when', async () => {
    const { server, unit, resident } = await createOwnedUnit();
    await enrollInAutopay(unit, resident);

    expect(await getBillText(server)).toContain(
      'Autopay will take $200.00 on April 1, 2027. There is nothing for you to do.',
    );
  });

  test('what autopay will leave', async () => {
    const { server, unit, resident } = await createOwnedUnit();
    await createCharge(unit, { type: 'fine', amountCents: 5000 });
    await enrollInAutopay(unit, resident);

    expect(await getBillText(server)).toContain("It won't take the other $50.00");
  });

  test('a pay link that asks for the same amount', async () => {
    const { server } = await createBilledUnit();
    const [email] = await listDuesEmails(server);

    const page = await server.app.inject(`/pay/${findEmailedToken(email)}`);

    expect(getPageText(page)).toContain('$200.00 Due Apr 1 · On time through Apr 16 Pay $200.00');
  });

  test('no amount on a lock screen', async () => {
    const { server, resident } = await createOwnedUnit();
    await resident.call(endpoints.registerDeviceToken, { token: 'ExponentPushToken[dana]' });

    await runBillJob(server);

    expect(await getSentPushes(server)).toMatchObject([
      { title: 'Your April bill is ready', body: 'Unit 4B: due Apr 1.' },
    ]);
  });
});
