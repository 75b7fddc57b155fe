import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { payOnline } from '../../../dev/payment-factories';
import { createCharge, createCommunity, createResident, createUnit, recordCheck } from '../../support';
import {
  createAccountingFixture,
  getBalances,
  getTotals,
  insertClosedMonth,
  listRegisterItems,
  setUpAccounting,
} from '../journal/support';
import { createUnitFixture, setDate, voidEntry } from '../ledger/support';
import { FEBRUARY_CHARGE, FEBRUARY_CHECK, OPENING_DATE } from './support';

const OPERATING = { name: 'Operating', fund: 'operating', openingBalanceCents: 1000000 };
const RESERVES = { name: 'Reserves', fund: 'reserve', openingBalanceCents: 5000000 };

test('each statement balance opens its fund on the day before the start', async () => {
  const { community } = await createAccountingFixture();

  expect(await getBalances(community, OPENING_DATE, 'reserve')).toEqual({
    'Bank accounts': 5000000,
    'Fund balance': -5000000,
  });
});

test('an earlier charge opens receivables, and is not income', async () => {
  const { community, unit } = await createUnitFixture();
  await createCharge(unit, FEBRUARY_CHARGE);

  await setUpAccounting(community);

  expect(await getBalances(community, OPENING_DATE)).toEqual({
    'Bank accounts': 1000000,
    Receivables: 15000,
    'Fund balance': -1015000,
  });
});

test('an earlier charge that is recorded after set-up opens receivables too', async () => {
  const { community, unit } = await createAccountingFixture();

  await createCharge(unit, FEBRUARY_CHARGE);

  expect(await getBalances(community, OPENING_DATE)).toMatchObject({ Receivables: 15000 });
});

test('voiding an earlier charge after the first month is closed adjusts the fund on the first open day', async () => {
  const { community, unit } = await createAccountingFixture({ today: '2027-04-03' });
  const charge = await createCharge(unit, FEBRUARY_CHARGE);
  await insertClosedMonth(community, '2027-03-01');

  await voidEntry(unit, charge);

  expect(await getTotals(community, { startDate: '2027-04-01' })).toEqual({
    Receivables: -15000,
    'Fund balance': 15000,
  });
});

test('the proposal lists recent checks, and what owners owed and had prepaid', async () => {
  const { board, community, unit } = await createUnitFixture();
  await createCharge(await createUnit(community, { label: '7A' }), FEBRUARY_CHARGE);
  await recordCheck(unit, { amountCents: 100, receivedOn: '2026-12-01' });
  const check = await recordCheck(unit, FEBRUARY_CHECK);
  await recordCheck(unit, { amountCents: 300, receivedOn: '2027-03-01' });

  const proposal = await board.call(endpoints.getAccountingProposal, { startDate: '2027-03-01' });

  expect(proposal).toMatchObject({
    receivableCents: 15000,
    prepaidCents: 20100,
    recentPayments: [{ id: check.id }],
  });
});

test('a check that was not on the statement opens Undeposited funds', async () => {
  const { community, unit } = await createUnitFixture();
  const check = await recordCheck(unit, FEBRUARY_CHECK);
  await recordCheck(unit, { amountCents: 300, receivedOn: '2027-02-20' });

  await setUpAccounting(community, { undepositedPaymentIds: [check.id] });

  expect(await getBalances(community, OPENING_DATE)).toMatchObject({
    'Undeposited funds': 20000,
    Receivables: -20300,
  });
});

test('an earlier online payment opens the processor balance', async () => {
  const { server, community, unit } = await createUnitFixture({ today: '2027-02-28' });
  await createCharge(unit, FEBRUARY_CHARGE);
  await payOnline(unit, await createResident(unit));
  setDate(server, '2027-03-01');

  await setUpAccounting(community);

  expect(await getBalances(community, OPENING_DATE)).toMatchObject({ 'Processor balance': 15000 });
});

test('an outstanding check lowers the opening fund, and waits in the register to clear', async () => {
  const { community } = await createUnitFixture();
  const outstandingChecks = [{ payeeName: 'Ace Plumbing', checkNumber: '1040', amountCents: 9000 }];

  const accounting = await setUpAccounting(community, {
    bankAccounts: [{ ...OPERATING, outstandingChecks }, RESERVES],
  });

  expect(await getBalances(community, OPENING_DATE)).toEqual({
    'Bank accounts': 991000,
    'Fund balance': -991000,
  });
  expect(await listRegisterItems(accounting)).toMatchObject([
    { title: 'Ace Plumbing', checkNumber: '1040', clearingStatus: 'uncleared', runningBalanceCents: 991000 },
    { title: 'Starting balance', clearingStatus: 'reconciled', runningBalanceCents: 1000000 },
  ]);
});

test('repeating the request returns the same set-up', async () => {
  const { community, operatingId } = await createAccountingFixture();

  expect(await setUpAccounting(community)).toMatchObject({ operatingId });
});

test('a second, different set-up is refused', async () => {
  const { board } = await createAccountingFixture();

  const { body } = await board.send(endpoints.createAccountingSetup, {
    startDate: '2027-03-01',
    bankAccounts: [OPERATING],
  });

  expect(body.code).toBe('accounting_already_set_up');
});

test.each([
  [{ startDate: '2027-03-02' }, 'Choose the first day of a month.'],
  [{ startDate: '2027-04-01' }, 'Choose this month or an earlier one.'],
  [{ bankAccounts: [RESERVES] }, 'Add an operating account, where dues go.'],
  [{ bankAccounts: [OPERATING, OPERATING] }, "Two open accounts can't both be named “Operating”."],
  [{ bankAccounts: [{ ...OPERATING, lastFourDigits: '000123456789' }] }, 'Enter only the last four digits.'],
])('set-up with %j is refused, and stores nothing', async (fields, message) => {
  const { board } = await createUnitFixture();

  const { body } = await board.send(endpoints.createAccountingSetup, {
    startDate: '2027-03-01',
    bankAccounts: [OPERATING],
    ...fields,
  });

  expect(body.message).toBe(message);
  expect(await board.call(endpoints.getBankOverview)).toMatchObject({ startDate: null });
});

test("set-up treats another community's check as unknown", async () => {
  const { server, unit } = await createUnitFixture();
  const { id } = await recordCheck(unit, FEBRUARY_CHECK);

  const setup = setUpAccounting(await createCommunity(server), { undepositedPaymentIds: [id] });

  await expect(setup).rejects.toThrow('statusCode=404');
});

test('charges that race the set-up are each journaled once', async () => {
  const { community, unit } = await createUnitFixture();
  const postCharge = () => createCharge(unit, { type: 'fine', amountCents: 100 });

  await Promise.all([postCharge(), postCharge(), setUpAccounting(community), postCharge(), postCharge()]);

  expect(await getTotals(community)).toEqual({ Receivables: 400, Fines: -400 });
});
