import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { createCharge, createResident, createUnit, getSentEmails, setClock } from '../../support';
import {
  buildBillingSettings,
  createUnitFixture,
  getNoonInstant,
  listCharges,
  runBillingJobs,
  updateBillingSettings,
} from '../ledger/support';

async function listDues(unit) {
  return (await listCharges(unit, 'dues')).map(({ title, dueDate, amountCents }) => [
    title,
    dueDate,
    amountCents,
  ]);
}

test('starts a longer period at the first unbilled month', async () => {
  const { server, board, unit } = await createUnitFixture({ today: '2027-02-20' });
  await runBillingJobs(server, '2027-03-10');

  await updateBillingSettings(board, { billingPeriodMonths: 3 });

  await runBillingJobs(server, '2027-07-01');
  expect(await listDues(unit)).toEqual([
    ['March dues', '2027-03-01', 20000],
    ['Apr–Jun dues', '2027-04-01', 60000],
    ['Jul–Sep dues', '2027-07-01', 60000],
  ]);
});

test('starts a shorter period when the billed one ends', async () => {
  const { server, board, unit } = await createUnitFixture();
  await updateBillingSettings(board, { billingPeriodMonths: 3 });
  await runBillingJobs(server, '2027-04-10');

  await updateBillingSettings(board, { billingPeriodMonths: 1 });

  await runBillingJobs(server, '2027-07-01');
  expect(await listDues(unit)).toEqual([
    ['Apr–Jun dues', '2027-04-01', 60000],
    ['July dues', '2027-07-01', 20000],
  ]);
});

test('bills the rest of a longer period whose first month was billed by hand', async () => {
  const { server, board, unit } = await createUnitFixture();
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-04-01' });

  await updateBillingSettings(board, { billingPeriodMonths: 3 });

  await runBillingJobs(server, '2027-04-01');
  expect(await listDues(unit)).toEqual([
    ['April dues', '2027-04-01', 20000],
    ['May–Jun dues', '2027-05-01', 40000],
  ]);
});

test('does not bill this month again after a move to a later due day', async () => {
  const { server, board } = await createUnitFixture({ today: '2027-02-20' });
  await runBillingJobs(server, '2027-03-10');

  const settings = await updateBillingSettings(board, { dueDay: 15 });

  expect(settings.nextDueDate).toBe('2027-04-15');
});

test('neither skips nor backdates this month after a move to a due day that has passed', async () => {
  const { server, board, unit } = await createUnitFixture({ today: '2027-03-10', dueDay: 15 });

  await updateBillingSettings(board, { dueDay: 5 });

  await runBillingJobs(server, '2027-04-05');
  expect(await listDues(unit)).toEqual([
    ['March dues', '2027-03-15', 20000],
    ['April dues', '2027-04-05', 20000],
  ]);
});

test('first posts dues that the job has missed, under the previous terms', async () => {
  const { server, board, unit } = await createUnitFixture();
  setClock(server, getNoonInstant('2027-04-02'));

  await updateBillingSettings(board, { billingPeriodMonths: 12 });

  expect(await listDues(unit)).toEqual([['April dues', '2027-04-01', 20000]]);
});

test('keeps the amounts when asked not to prorate', async () => {
  const { board } = await createUnitFixture();

  const settings = await updateBillingSettings(board, { billingPeriodMonths: 3, shouldProrateDues: false });

  expect(settings.duesGroups).toEqual([{ duesCents: 20000, unitCount: 1 }]);
});

test('prorates once when the request is repeated', async () => {
  const { board } = await createUnitFixture();
  await updateBillingSettings(board, { billingPeriodMonths: 6 });

  const settings = await updateBillingSettings(board, { billingPeriodMonths: 6 });

  expect(settings.duesGroups).toEqual([{ duesCents: 120000, unitCount: 1 }]);
});

test('changes nothing when prorated dues would exceed the limit', async () => {
  const { community, board } = await createUnitFixture();
  await createUnit(community, { label: '7A', duesCents: 12345678 });

  const response = await board.send(
    endpoints.updateBillingSettings,
    buildBillingSettings({ billingPeriodMonths: 12 }),
  );

  expect(response.body.message).toBe('The dues of Unit 7A would be over the limit of $999,999.99.');
  expect(await board.call(endpoints.getBillingSettings)).toMatchObject({ billingPeriodMonths: 1 });
});

test('lets a new community choose its first month', async () => {
  const { server, board, unit } = await createUnitFixture();

  await updateBillingSettings(board, { billingPeriodMonths: 12, firstDueMonth: '2028-01-01' });

  await runBillingJobs(server, '2028-01-01');
  expect(await listDues(unit)).toEqual([['2028 dues', '2028-01-01', 240000]]);
});

test('refuses another first month once dues are posted', async () => {
  const { board, unit } = await createUnitFixture();
  await createCharge(unit, { type: 'dues' });

  const response = await board.send(
    endpoints.updateBillingSettings,
    buildBillingSettings({ firstDueMonth: '2027-07-01' }),
  );

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'billing_already_started' } });
});

test.each([
  ['dueDay', 29],
  ['billingPeriodMonths', 2],
  ['lateFeeCents', -1],
  ['gracePeriodDays', 91],
  ['firstDueMonth', '2027-03-01'],
])('rejects settings whose %s is %j', async (fieldName, value) => {
  const { board } = await createUnitFixture({ today: '2027-03-10' });

  const response = await board.send(
    endpoints.updateBillingSettings,
    buildBillingSettings({ [fieldName]: value }),
  );

  expect(response).toMatchObject({
    statusCode: 400,
    body: { fieldErrors: { [fieldName]: expect.any(String) } },
  });
});

test.each([
  ['updateBillingSettings', buildBillingSettings({ billingPeriodMonths: 3 })],
  ['createBulkDuesChange', { selection: { type: 'all' }, change: { type: 'amount', duesCents: 60000 } }],
  ['updateUnit', { duesCents: 60000 }],
])('%s tells an autopay payer the new amount', async (endpointName, input) => {
  const { server, board, unit } = await createUnitFixture();
  await enrollInAutopay(unit, await createResident(unit));

  await board.call(endpoints[endpointName], { ...input, unitId: unit.id });

  expect(await getSentEmails(server)).toContainEqual(
    expect.objectContaining({ text: expect.stringContaining('$600.00') }),
  );
});
