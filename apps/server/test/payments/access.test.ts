import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { submitPayment } from '../../dev/payment-factories';
import { createCommunity, createResident, createUnit } from '../support';
import { createOwingUnit } from './support';

describe.each([
  'getCheckout',
  'createPayment',
  'confirmPayment',
  'getReceiptPdf',
  'getAutopay',
  'createAutopaySetup',
  'enableAutopay',
  'disableAutopay',
])('%s', (endpointName) => {
  async function createPaidUnit() {
    const fixture = await createOwingUnit();
    const paymentRef = await submitPayment(fixture.unit, fixture.resident);
    const { entryId } = await fixture.resident.call(endpoints.confirmPayment, { paymentRef });
    return {
      ...fixture,
      input: { unitId: fixture.unit.id, paymentRef, entryId, chargeIds: [], setupRef: 'setup' },
    };
  }

  test('refuses a neighbor', async () => {
    const { community, input } = await createPaidUnit();
    const neighbor = await createResident(await createUnit(community, { label: '7A' }));

    expect(await neighbor.send(endpoints[endpointName], input)).toMatchObject({ statusCode: 403 });
  });

  test("finds nothing for another community's board", async () => {
    const { server, input } = await createPaidUnit();
    const { board } = await createCommunity(server);

    expect(await board.send(endpoints[endpointName], input)).toMatchObject({ statusCode: 404 });
  });
});
