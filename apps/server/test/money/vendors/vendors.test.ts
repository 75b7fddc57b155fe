import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import {
  createAccountingFixture,
  createExpense,
  listRegisterItems,
  sendExpenseVoid,
} from '../journal/support';

test('a payee who is typed differently is the same vendor', async () => {
  const { accounting } = await createAccountingFixture();
  const { vendorId } = await createExpense(accounting, { payeeName: "Peña's Gardens" });

  const expense = await createExpense(accounting, { payeeName: ' pena’s  gardens' });

  expect(expense).toMatchObject({ vendorId, payeeName: "Peña's Gardens" });
});

test('a vendor remembers how it was last paid', async () => {
  const { accounting, board, reserveId, getCategoryId } = await createAccountingFixture();
  const lastExpense = {
    paidOn: '2027-03-09',
    bankAccountId: reserveId,
    paymentMethod: 'card',
    purpose: 'goods',
  };
  await createExpense(accounting, { ...lastExpense, categoryName: 'Cleaning' });
  await createExpense(accounting, { paidOn: '2027-03-02' });

  const { items } = await board.call(endpoints.listVendors);

  expect(items).toMatchObject([{ lastExpense: { ...lastExpense, glAccountId: getCategoryId('Cleaning') } }]);
});

test("a vendor's total for this year leaves out void expenses and last year's", async () => {
  const { accounting, board } = await createAccountingFixture({ today: '2028-01-10' });
  await board.call(endpoints.updateAccountingSetup, {
    vendorTotals: [{ payeeName: 'GreenLine Lawn', amountCents: 8 }],
  });
  await createExpense(accounting, { paidOn: '2027-12-31', amountCents: 100 });
  await sendExpenseVoid(board, await createExpense(accounting, { paidOn: '2028-01-02', amountCents: 200 }));
  const { vendorId } = await createExpense(accounting, { paidOn: '2028-01-01', amountCents: 400 });

  expect(await board.call(endpoints.getVendor, { vendorId })).toMatchObject({ paidThisYearCents: 400 });
});

test("the register follows a vendor's new name", async () => {
  const { accounting, board } = await createAccountingFixture();
  const { vendorId } = await createExpense(accounting);

  await board.call(endpoints.updateVendor, { vendorId, name: 'GreenLine LLC' });

  expect((await listRegisterItems(accounting))[0].title).toBe('GreenLine LLC');
});

test("a vendor cannot take another's name", async () => {
  const { accounting, board } = await createAccountingFixture();
  await createExpense(accounting, { payeeName: 'GreenLine Lawn' });

  const { body } = await board.send(endpoints.createVendor, { name: 'greenline lawn' });

  expect(body.fieldErrors).toEqual({ name: 'Another vendor has this name.' });
});
