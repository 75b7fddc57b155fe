import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { createDuesChange, recordCheck } from '../../support';
import { createOwnedUnit, runBillJob } from '../bills/support';
import { createAutopayUnit, getAutopay, listDebits, listEmails, runMoneyJobs } from '../payments/support';

const CHANGE_SUBJECT = 'Your dues are changing';

test('takes the old dues until a change, and the new dues on their due date', async () => {
  const { server, community, unit } = await createAutopayUnit();
  await createDuesChange(community, { duesCents: 22000, effectiveDate: '2027-05-01' });

  await runMoneyJobs(server, '2027-04-01', '2027-05-01');

  expect(await listDebits(unit)).toEqual([
    { date: '2027-04-01', amountCents: 20000 },
    { date: '2027-05-01', amountCents: 22000 },
  ]);
});

test('announces a change once', async () => {
  const { server, community } = await createAutopayUnit();
  await createDuesChange(community, { effectiveDate: '2027-05-01' });

  await runMoneyJobs(server, '2027-04-01', '2027-05-01', '2027-06-01');

  expect(await listEmails(server, CHANGE_SUBJECT)).toHaveLength(1);
});

test('gives 10 days of notice of a change that is scheduled shortly before it starts', async () => {
  const { community, unit } = await createAutopayUnit({ today: '2027-03-28' });

  await createDuesChange(community, { duesCents: 22000, effectiveDate: '2027-04-01' });

  expect((await getAutopay(unit)).nextDebit).toMatchObject({ date: '2027-04-07', amountCents: 22000 });
});

test('forecasts the new dues when credit covers those before them', async () => {
  const { community, unit } = await createAutopayUnit();
  await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });

  await createDuesChange(community, { duesCents: 22000, effectiveDate: '2027-05-01' });

  expect((await getAutopay(unit)).nextDebit).toMatchObject({ date: '2027-05-01', amountCents: 22000 });
});

test('takes the billed amount, and then the old dues, after a late cancellation of a decrease', async () => {
  const { server, community, board, unit } = await createAutopayUnit();
  const { id: duesChangeId } = await createDuesChange(community, {
    duesCents: 15000,
    effectiveDate: '2027-04-01',
  });
  await runBillJob(server, '2027-03-22');

  await board.call(endpoints.cancelDuesChange, { duesChangeId, reason: 'Voted down' });

  await runMoneyJobs(server, '2027-04-01', '2027-05-01');
  expect((await listDebits(unit)).map((debit) => debit.amountCents)).toEqual([15000, 20000]);
});

test('takes the whole of the new dues from a payer who enrolls after their bill', async () => {
  const { server, community, unit, resident } = await createOwnedUnit();
  await createDuesChange(community, { duesCents: 22000, effectiveDate: '2027-04-01' });
  await runBillJob(server, '2027-03-28');

  await enrollInAutopay(unit, resident);

  await runMoneyJobs(server, '2027-04-01');
  expect(await listDebits(unit)).toEqual([{ date: '2027-04-01', amountCents: 22000 }]);
});
