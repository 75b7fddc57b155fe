import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { listTitles, uploadDocument } from '../../governance/documents/support';
import { downloadCsvRows } from '../../platform/exports/support';
import {
  addRosterOwner,
  createCommunityWithResident,
  createCommunityWithUnit,
  createResident,
  createUnit,
  getLedger,
  getSentEmails,
  listResidents,
  recordCheck,
  runJob,
  sellUnit,
} from '../../support';
import { extractPdfText } from '../../support/pdf';
import { canReadLedger, createApplicant, joinUnit } from './support';

const TENANT = { name: 'Theo Park', email: 'theo@example.com', residentType: 'tenant' };

async function createRentedUnit() {
  const fixture = await createCommunityWithResident();
  return { ...fixture, owner: fixture.resident, tenant: await createResident(fixture.unit, TENANT) };
}

async function listEmailedAddresses(server) {
  return (await getSentEmails(server)).map((email) => email.to);
}

function setResidentType(board, { residentId, user }, residentType) {
  return board.call(endpoints.updateResident, { residentId, name: user.name, residentType });
}

describe('a tenant', () => {
  test('who joins with the address on the roster gets no ledger', async () => {
    const { community, unit } = await createCommunityWithResident();
    await addRosterOwner(unit, TENANT);
    const user = await createApplicant(community, { email: TENANT.email });

    expect(await joinUnit(user, unit)).toBe('active');
    expect(await canReadLedger(user, unit)).toBe(false);
  });

  test("whose address is on another tenant's linked row joins as a tenant", async () => {
    const { community, board, unit, tenant } = await createRentedUnit();
    const email = 'roommate@example.com';
    await board.call(endpoints.updateResident, { residentId: tenant.residentId, name: TENANT.name, email });
    const roommate = await createApplicant(community, { email });

    await joinUnit(roommate, unit);

    expect((await roommate.call(endpoints.getMe)).memberships).toMatchObject([
      { isTenant: true, units: [{ label: '4B', residentType: 'tenant' }] },
    ]);
  });

  test('has no balance on their dashboard', async () => {
    const { tenant } = await createRentedUnit();

    expect((await tenant.call(endpoints.getResidentDashboard)).balances).toEqual([]);
  });

  test("is not among the ledger's owners", async () => {
    const { unit } = await createRentedUnit();

    expect((await getLedger(unit)).ownerNames).toEqual(['Dana Reyes']);
  });

  test('has neither name nor address on the statement', async () => {
    const { board, unit } = await createCommunityWithResident();
    await addRosterOwner(unit, { ...TENANT, mailingAddress: 'PO Box 77' });

    const { bytes } = await board.send(endpoints.downloadStatement, { unitId: unit.id });

    const text = await extractPdfText(bytes);
    expect(text).toContain('Dana Reyes');
    expect(text).not.toMatch(/Theo|PO Box 77/);
  });

  test('gets no bill or receipt', async () => {
    const { server, unit } = await createRentedUnit();

    await runJob(server, 'dues', '2027-04-01T17:00:00Z');
    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-04-01' });

    expect(new Set(await listEmailedAddresses(server))).toEqual(new Set(['dana@example.com']));
  });

  test('gets announcements', async () => {
    const { server, board } = await createRentedUnit();

    await board.call(endpoints.createAnnouncement, { title: 'Pool opens', text: 'On Saturday.' });

    expect(await listEmailedAddresses(server)).toContain(TENANT.email);
  });

  test('does not make a unit count as reached', async () => {
    const { server, board, unit } = await createCommunityWithUnit();
    await addRosterOwner(unit, { name: 'Marco Reyes', email: null });
    await createResident(unit, TENANT);
    const { id } = await board.call(endpoints.createAnnouncement, { title: 'Pool', text: 'It opens.' });
    await getSentEmails(server);

    const { items } = await board.call(endpoints.listUnreachedUnits, { announcementId: id });

    expect(items).toMatchObject([{ label: '4B', ownerNames: ['Marco Reyes'] }]);
  });

  test('has no notification toggle about money', async () => {
    const { tenant } = await createRentedUnit();

    const { preferences } = await tenant.call(endpoints.getNotificationPreferences);

    expect(new Set(preferences.map(({ kind }) => kind))).toEqual(
      new Set(['notice', 'request', 'comment', 'announcement', 'event']),
    );
  });

  test('is invited without a word about dues', async () => {
    const { server, board, unit } = await createCommunityWithUnit();
    await addRosterOwner(unit, TENANT);

    await board.call(endpoints.sendInvitations);

    expect(await getSentEmails(server)).toMatchObject([
      { to: TENANT.email, text: expect.not.stringMatching(/dues|balance/) },
    ]);
  });

  test('is marked in the export', async () => {
    const { community } = await createRentedUnit();

    expect(await downloadCsvRows(community, 'Units and owners/Owners.csv')).toMatchObject([
      { Name: 'Dana Reyes', 'Owner or tenant': 'Owner' },
      { Name: 'Theo Park', 'Owner or tenant': 'Tenant' },
    ]);
  });
});

describe('of the documents that are visible to all', () => {
  async function createLibrary() {
    const fixture = await createRentedUnit();
    const documents = {};
    for (const category of ['bylaws', 'minutes', 'financial', 'other']) {
      documents[category] = await uploadDocument(fixture.community, {
        title: category,
        category,
        visibility: 'all',
      });
    }
    return { ...fixture, documents };
  }

  test('a tenant lists those in Bylaws and Other', async () => {
    const { tenant } = await createLibrary();

    expect(await tenant.call(endpoints.listDocuments)).toMatchObject({
      items: [{ title: 'other' }, { title: 'bylaws' }],
      categories: [{ category: 'bylaws' }, { category: 'other' }],
    });
  });

  test.each(['minutes', 'financial'])('a tenant cannot download one in %s', async (category) => {
    const { tenant, documents } = await createLibrary();

    const response = await tenant.send(endpoints.downloadDocument, { documentId: documents[category].id });

    expect(response.statusCode).toBe(404);
  });

  test("a sale of the tenant's unit opens none to them", async () => {
    const { tenant, unit, documents } = await createLibrary();
    await sellUnit(unit, '2027-03-10');

    const response = await tenant.send(endpoints.downloadDocument, { documentId: documents.minutes.id });

    expect(response.statusCode).toBe(404);
  });

  test('a tenant who owns another unit lists every one', async () => {
    const { community, tenant } = await createLibrary();
    const ownUnit = await createUnit(community, { label: '7A' });
    await addRosterOwner(ownUnit, { ...TENANT, residentType: 'owner' });
    await joinUnit(tenant, ownUnit);

    expect(await listTitles(tenant)).toEqual(['other', 'financial', 'minutes', 'bylaws']);
  });
});

describe("changing a resident's type", () => {
  test('to tenant closes the ledger', async () => {
    const { board, owner, unit } = await createRentedUnit();

    await setResidentType(board, owner, 'tenant');

    expect(await canReadLedger(owner, unit)).toBe(false);
  });

  test('to tenant ends their autopay', async () => {
    const { board, owner, unit } = await createRentedUnit();
    await enrollInAutopay(unit, owner);

    await setResidentType(board, owner, 'tenant');

    expect((await getLedger(unit)).isAutopayEnrolled).toBe(false);
  });

  test('to tenant outlasts leaving and joining again', async () => {
    const { community, board, unit } = await createCommunityWithUnit();
    const user = await createApplicant(community);
    await joinUnit(user, unit);
    const [{ id: residentId, membershipId }] = await listResidents(unit);
    await setResidentType(board, { ...user, residentId }, 'tenant');

    await user.call(endpoints.removeMember, { membershipId });
    await joinUnit(user, unit);

    expect((await user.call(endpoints.getMe)).memberships).toMatchObject([
      { status: 'active', isTenant: true },
    ]);
  });

  test('to owner opens the ledger', async () => {
    const { board, tenant, unit } = await createRentedUnit();

    await setResidentType(board, tenant, 'owner');

    expect(await canReadLedger(tenant, unit)).toBe(true);
  });

  test('needs the field, so an edit without it keeps a tenant', async () => {
    const { board, tenant, unit } = await createRentedUnit();

    await board.call(endpoints.updateResident, { residentId: tenant.residentId, name: 'Theo Parker' });

    expect((await listResidents(unit))[1]).toMatchObject({ name: 'Theo Parker', residentType: 'tenant' });
  });
});
