import { endpoints } from '@hoa/contract';
import { createExpense, setUpAccounting } from '../../../apps/server/dev/accounting-factories';
import { closeOpenMonth } from '../../../apps/server/dev/closing-factories';
import { createCharge } from '../../support';
import { setDate, test } from '../../support/screenshots/messages';

test('a month that is closed and reopened', async ({ server, household, captureMessages }) => {
  const { community, board, unit, owner } = household;
  await board.call(endpoints.updateMember, { membershipId: owner.membershipId, role: 'board' });
  const accounting = await setUpAccounting(community);
  await createCharge(unit);
  await createExpense(accounting);
  setDate(server, '2027-04-05');
  const { id: closedMonthId } = await captureMessages('default', () => closeOpenMonth(accounting));
  await captureMessages('default', () =>
    board.call(endpoints.reopenMonth, { closedMonthId, reason: 'A water bill is missing.' }),
  );
});
