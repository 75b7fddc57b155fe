import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createCharge } from '../../support';
import { createAccountingFixture, getTotals } from '../journal/support';

test('dues, assessments, late fees, fines and their waivers start as exempt function income', async () => {
  const { board } = await createAccountingFixture();

  const { items } = await board.call(endpoints.listGlAccounts);

  expect(items.filter(({ taxClass }) => taxClass === 'exempt_income').map(({ name }) => name)).toEqual([
    'Dues',
    'Fines',
    'Late fees',
    'Special assessments',
    'Waivers and write-offs',
  ]);
});

test.each([
  ['income', 'taxable_income'],
  ['expense', 'property_expense'],
])('a new %s category has the tax class %s', async (type, taxClass) => {
  const { board } = await createAccountingFixture();

  expect(await board.call(endpoints.createGlAccount, { name: 'Gate', type })).toMatchObject({ taxClass });
});

test('an expense category cannot have the tax class of income', async () => {
  const { board } = await createAccountingFixture();

  const { body } = await board.send(endpoints.createGlAccount, {
    name: 'Gate',
    type: 'expense',
    taxClass: 'exempt_income',
  });

  expect(body.fieldErrors).toHaveProperty('taxClass');
});

test('a name that differs only in case or spacing is refused', async () => {
  const { board } = await createAccountingFixture();

  const { body } = await board.send(endpoints.createGlAccount, { name: ' snow  REMOVAL', type: 'expense' });

  expect(body.fieldErrors).toEqual({ name: 'This name is already in use.' });
});

test('dues follow their category when it is renamed', async () => {
  const { board, community, unit, getCategoryId } = await createAccountingFixture();
  await board.call(endpoints.updateGlAccount, { glAccountId: getCategoryId('Dues'), name: 'Assessments' });

  await createCharge(unit, { type: 'dues', amountCents: 20000 });

  expect(await getTotals(community)).toMatchObject({ Assessments: -20000 });
});

test('a category that the app posts to cannot be archived', async () => {
  const { board, getCategoryId } = await createAccountingFixture();

  const { body } = await board.send(endpoints.updateGlAccount, {
    glAccountId: getCategoryId('Dues'),
    isArchived: true,
  });

  expect(body.code).toBe('category_required');
});
