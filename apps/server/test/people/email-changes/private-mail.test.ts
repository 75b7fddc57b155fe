import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createElectionFixture, findLinkPath } from '../../governance/elections/support';
import { createDueStripeAutopay, createOwingUnit, listRecipients } from '../../money/payments/support';
import { addRosterOwner, recordCheck, runJob, sellUnit } from '../../support';
import { postForm } from '../../support/pages';
import { changeEmail, NEW_EMAIL, OLD_EMAIL } from './support';

const UPDATE_CUSTOMER_ROUTE = 'POST /v1/customers/:id';

describe('a home that the user sold', () => {
  function recordSellerCheck(unit) {
    return recordCheck(unit, { ownershipId: unit.ownershipId, amountCents: 5000, receivedOn: '2027-03-10' });
  }

  test('sends its receipts to the new address only', async () => {
    const { server, unit, resident } = await createOwingUnit();
    await sellUnit(unit, '2027-03-10');
    await changeEmail(server, resident);

    await recordSellerCheck(unit);

    expect(await listRecipients(server, 'Receipt')).toEqual([NEW_EMAIL]);
  });

  test('keeps the old address for a co-owner who shares it', async () => {
    const { server, unit, resident } = await createOwingUnit();
    await addRosterOwner(unit, { name: 'Lee Reyes', email: OLD_EMAIL });
    await sellUnit(unit, '2027-03-10');
    await changeEmail(server, resident);

    await recordSellerCheck(unit);

    expect(await listRecipients(server, 'Receipt')).toEqual([NEW_EMAIL, OLD_EMAIL]);
  });

  test('ends its earlier pay links', async () => {
    const { server, board, unit, resident } = await createOwingUnit();
    await sellUnit(unit, '2027-03-10');
    const { payUrl } = await board.call(endpoints.getPayLink, {
      unitId: unit.id,
      ownershipId: unit.ownershipId,
    });

    await changeEmail(server, resident);

    expect((await server.app.inject(new URL(payUrl).pathname)).body).toContain('This link has ended');
  });
});

test('a ballot link that the old address renews goes to the new one', async () => {
  const fixture = await createElectionFixture();
  const { server, homes } = fixture;
  const linkPath = await findLinkPath(fixture, 'owner1@example.com');
  await changeEmail(server, homes[0].owner);

  await postForm(server, `${linkPath}/renewal`);

  expect(await listRecipients(server, 'Your new ballot link')).toEqual([NEW_EMAIL]);
});

describe('Stripe', () => {
  async function createPayerWithNewEmail() {
    const fixture = await createDueStripeAutopay();
    await changeEmail(fixture.server, fixture.resident);
    return fixture;
  }

  test('gets the new address for the customer and the saved method', async () => {
    const { server, stripe, setup } = await createPayerWithNewEmail();

    await runJob(server, 'autopay');

    expect(stripe.objects.get(setup.customer).email).toBe(NEW_EMAIL);
    expect(stripe.objects.get(setup.payment_method).billing_details.email).toBe(NEW_EMAIL);
  });

  test('gets it only once', async () => {
    const { server, stripe } = await createPayerWithNewEmail();
    await runJob(server, 'autopay');

    await runJob(server, 'autopay');

    expect(stripe.getRequests(UPDATE_CUSTOMER_ROUTE)).toHaveLength(1);
  });

  test('gets it on the run after an outage', async () => {
    const { server, stripe, setup } = await createPayerWithNewEmail();
    stripe.failNextRequest(UPDATE_CUSTOMER_ROUTE);
    await runJob(server, 'autopay');

    await runJob(server, 'autopay');

    expect(stripe.objects.get(setup.customer).email).toBe(NEW_EMAIL);
  });
});
