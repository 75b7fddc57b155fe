import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createUnitFixture } from '../../money/ledger/support';
import { createCharge, createUnit } from '../../support';

test.each(['7a', 'cañada', 'NAIR'])('finds one of two overdue units by %j', async (search) => {
  const { community, board, unit } = await createUnitFixture({ today: '2027-03-10' });
  const matchingUnit = await createUnit(community, { label: '7A', streetAddress: '9 Cañada Way' });
  await board.call(endpoints.createResident, { unitId: matchingUnit.id, name: 'Priya Nair' });
  await createCharge(unit, { dueDate: '2027-03-01' });
  await createCharge(matchingUnit, { dueDate: '2027-03-01' });

  const { items } = await board.call(endpoints.listUnits, { sort: 'overdue', search });

  expect(items).toMatchObject([{ label: '7A' }]);
});
