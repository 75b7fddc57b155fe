import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { getPushedTokens } from '../../platform/notifications/support';
import { createCommunityWithResident, createUnit } from '../../support';
import {
  buildRequestInput,
  createRequest,
  createTenant,
  listTitles,
  registerDevices,
  sendStatus,
} from './support';

async function createRentedUnit() {
  const { resident: owner, ...fixture } = await createCommunityWithResident();
  return { ...fixture, owner, tenant: await createTenant(fixture.unit) };
}

describe("a tenant's request", () => {
  test('belongs to the rented unit by default', async () => {
    const { tenant } = await createRentedUnit();

    expect(await createRequest(tenant)).toMatchObject({ unitLabel: '4B', isFromTenant: true });
  });

  test("is listed for the unit's owner", async () => {
    const { owner, tenant, unit } = await createRentedUnit();

    await createRequest(tenant, { unitId: unit.id, title: 'Stuck window' });

    expect(await listTitles(owner)).toEqual(['Stuck window']);
  });

  test('is hidden from another tenant of the unit', async () => {
    const { tenant, unit } = await createRentedUnit();
    const otherTenant = await createTenant(unit, { name: 'Mina Cole' });

    await createRequest(tenant);

    expect(await listTitles(otherTenant)).toEqual([]);
  });

  test("is refused for a neighbor's unit", async () => {
    const { community, tenant } = await createRentedUnit();
    const { id: unitId } = await createUnit(community, { label: '7A' });

    const response = await tenant.send(endpoints.createRequest, buildRequestInput({ unitId }));

    expect(response.statusCode).toBe(403);
  });

  test.each([
    ['tenant', 200],
    ['owner', 403],
  ])('that the %s confirms answers %i', async (role, expectedStatusCode) => {
    const fixture = await createRentedUnit();
    const { id } = await createRequest(fixture.tenant);
    await sendStatus(fixture.board, id, 'in_progress');
    await sendStatus(fixture.board, id, 'resolved');

    expect((await sendStatus(fixture[role], id, 'closed')).statusCode).toBe(expectedStatusCode);
  });

  test('passes to the owner when the tenant leaves', async () => {
    const { board, owner, tenant } = await createRentedUnit();
    const { id: requestId } = await createRequest(tenant);

    await board.call(endpoints.removeMember, { membershipId: tenant.membershipId });

    expect(await owner.call(endpoints.getRequest, { requestId })).toMatchObject({
      isRequester: true,
      isFromTenant: false,
    });
  });

  test('is pushed to the board and the owner', async () => {
    const { server, board, owner, tenant } = await createRentedUnit();
    await registerDevices(server, { board, owner, tenant });

    await createRequest(tenant);

    expect(await getPushedTokens(server)).toEqual(['board-token', 'owner-token']);
  });

  test.each([
    ['board', ['owner-token', 'tenant-token']],
    ['owner', ['board-token', 'tenant-token']],
  ])('pushes a comment of the %s to %j', async (role, expectedTokens) => {
    const fixture = await createRentedUnit();
    const { server, board, owner, tenant } = fixture;
    const { id: requestId } = await createRequest(tenant);
    await registerDevices(server, { board, owner, tenant });

    await fixture[role].call(endpoints.createRequestComment, { requestId, text: 'Thursday works.' });

    expect(await getPushedTokens(server)).toEqual(expectedTokens);
  });
});

test("a tenant's dashboard has their own requests only", async () => {
  const { owner, tenant } = await createRentedUnit();
  await createRequest(owner, { title: 'Roof quote' });
  await createRequest(tenant, { title: 'Stuck window' });

  const { openRequests } = await tenant.call(endpoints.getResidentDashboard);

  expect(openRequests).toMatchObject([{ title: 'Stuck window' }]);
});

test('a tenant does not see the request that the board filed for the unit', async () => {
  const { board, tenant, unit } = await createRentedUnit();

  await createRequest(board, { unitId: unit.id });

  expect(await listTitles(tenant)).toEqual([]);
});

test.each(['owner', 'board'])('a tenant gets no push about a request that the %s filed', async (role) => {
  const fixture = await createRentedUnit();
  const { server, board, tenant, unit } = fixture;
  await registerDevices(server, { tenant });

  const { id: requestId } = await createRequest(fixture[role], { unitId: unit.id });
  await sendStatus(board, requestId, 'in_progress');
  await board.call(endpoints.createRequestComment, { requestId, text: 'Booked.' });

  expect(await getPushedTokens(server)).toEqual([]);
});
