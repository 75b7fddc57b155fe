import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { listOpenDeadlines } from '../../governance/deadlines/support';
import { adoptBudget, createBudgetFixture, saveBudget, sendUndo } from './support';

/** The deadline for the 2028 budget is due on November 15, 2027. */
async function createDraftWithDeadline(fiscalYear) {
  const fixture = await createBudgetFixture();
  await fixture.board.call(endpoints.createUsualDeadlines, { kinds: ['budget'] });
  await saveBudget(fixture.accounting, { fiscalYear });
  return fixture;
}

test.each([
  [2028, '2028-11-15'],
  [2027, '2027-11-15'],
])('after adopting the budget of %i, the open budget deadline is due on %s', async (fiscalYear, dueOn) => {
  const { board, accounting } = await createDraftWithDeadline(fiscalYear);

  await adoptBudget(accounting, { fiscalYear });

  expect(await listOpenDeadlines(board)).toMatchObject([{ dueOn }]);
});

test('undoing an adoption reopens its deadline', async () => {
  const { board, accounting } = await createDraftWithDeadline(2028);
  const adoption = await adoptBudget(accounting, { fiscalYear: 2028 });

  await sendUndo(board, adoption);

  expect(await listOpenDeadlines(board)).toMatchObject([{ dueOn: '2027-11-15' }]);
});
