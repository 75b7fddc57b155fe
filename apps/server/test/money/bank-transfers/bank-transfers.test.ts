import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createAccountingFixture, createBankTransfer, getTotals } from '../journal/support';

test('a transfer to reserves goes through Transfers in each fund, and is no expense', async () => {
  const { accounting, community } = await createAccountingFixture();

  await createBankTransfer(accounting, { amountCents: 15000 });

  expect(await getTotals(community)).toEqual({ 'Bank accounts': -15000, Transfers: 15000 });
  expect(await getTotals(community, { fund: 'reserve' })).toEqual({
    'Bank accounts': 15000,
    Transfers: -15000,
  });
});

test('a transfer within one fund does not go through Transfers', async () => {
  const { accounting, board, community } = await createAccountingFixture();
  const { id } = await board.call(endpoints.createBankAccount, { name: 'Savings', fund: 'operating' });

  await createBankTransfer(accounting, { toBankAccountId: id });

  expect(await getTotals(community)).not.toHaveProperty('Transfers');
});

test('a transfer needs two different accounts', async () => {
  const { accounting, operatingId } = await createAccountingFixture();

  await expect(createBankTransfer(accounting, { toBankAccountId: operatingId })).rejects.toThrow(
    'Choose two different accounts.',
  );
});

test('a transfer in the wrong direction can be turned around', async () => {
  const { accounting, board, community, operatingId, reserveId } = await createAccountingFixture();
  const transfer = await createBankTransfer(accounting, { amountCents: 15000 });

  await board.call(endpoints.updateBankTransfer, {
    ...transfer,
    bankTransferId: transfer.id,
    fromBankAccountId: reserveId,
    toBankAccountId: operatingId,
  });

  expect(await getTotals(community)).toEqual({ 'Bank accounts': 15000, Transfers: -15000 });
});
