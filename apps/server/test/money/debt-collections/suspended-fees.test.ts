import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { placeHold, startPaymentPlan } from '../../../dev/collection-factories';
import { createDebtor } from './support';

describe.each([
  ['a payment plan', startPaymentPlan],
  ['a hold', placeHold],
])('during %s', (_name, suspendFees) => {
  test('a late fee added by hand is refused', async () => {
    const { board, unit } = await createDebtor();
    await suspendFees(unit);
    const charge = { unitId: unit.id, type: 'late_fee', amountCents: 2500, dueDate: '2027-03-20' };

    const response = await board.send(endpoints.createCharge, charge);

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'late_fees_suspended' } });
  });

  test("a resale payoff adds April's $200 to the $450 owed, and no late fee", async () => {
    const { board, unit } = await createDebtor();
    await suspendFees(unit);

    const statement = await board.call(endpoints.createResaleStatement, {
      unitId: unit.id,
      closingDate: '2027-04-20',
    });

    expect(statement.payoffCents).toBe(65000);
  });
});
