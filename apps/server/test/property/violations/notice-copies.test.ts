import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createNotice } from '../../../dev/violation-factories';
import {
  addRosterOwner,
  createCommunityWithUnit,
  createResident,
  getSentEmails,
  sellUnit,
} from '../../support';
import { extractPdfText } from '../../support/pdf';

const TENANT_EMAIL = 'theo@example.com';

/** The owner, Marco Reyes, has no e-mail address and lives elsewhere. Theo Park rents the unit. */
async function createNoticeToRentedUnit() {
  const fixture = await createCommunityWithUnit();
  const { unit } = fixture;
  const owner = await addRosterOwner(unit, { name: 'Marco Reyes', mailingAddress: '9 Harbor Lane' });
  const tenant = await createResident(unit, {
    name: 'Theo Park',
    email: TENANT_EMAIL,
    residentType: 'tenant',
  });
  const { id: noticeId, violationId } = await createNotice(unit);
  const sendCopy = (residentId = tenant.residentId) =>
    fixture.board.send(endpoints.sendLetterCopy, { letterId: noticeId, residentId });
  return { ...fixture, owner, tenant, noticeId, violationId, sendCopy };
}

describe('without a copy', () => {
  test('a notice goes only to the owners', async () => {
    const { server, board, noticeId } = await createNoticeToRentedUnit();

    expect(await board.call(endpoints.getNotice, { noticeId })).toMatchObject({
      recipients: [{ name: 'Marco Reyes' }],
      needsMailing: true,
      tenants: [{ name: 'Theo Park', copiedAt: null }],
    });
    expect(await getSentEmails(server)).toEqual([]);
  });

  test('the tenant lists no notice', async () => {
    const { tenant } = await createNoticeToRentedUnit();

    expect((await tenant.call(endpoints.listNotices)).items).toEqual([]);
  });
});

describe('a copy', () => {
  test('that is sent twice at once is e-mailed once', async () => {
    const { server, sendCopy } = await createNoticeToRentedUnit();

    const responses = await Promise.all([sendCopy(), sendCopy()]);

    expect(responses).toMatchObject([{ statusCode: 204 }, { statusCode: 204 }]);
    expect(await getSentEmails(server)).toMatchObject([
      { to: TENANT_EMAIL, attachments: [{ fileName: 'Notice 1.pdf' }] },
    ]);
  });

  test('shows as sent once the mail service has accepted it', async () => {
    const { server, board, noticeId, sendCopy } = await createNoticeToRentedUnit();
    await sendCopy();

    await getSentEmails(server);

    expect((await board.call(endpoints.getNotice, { noticeId })).tenants).toMatchObject([
      { emailStatus: 'sent' },
    ]);
  });

  test("is unread on the tenant's dashboard", async () => {
    const { tenant, sendCopy } = await createNoticeToRentedUnit();

    await sendCopy();

    expect((await tenant.call(endpoints.getResidentDashboard)).unreadNotices).toMatchObject([
      { isTenantCopy: true, needsMailing: false },
    ]);
  });

  test("has a PDF without the owner's name and address", async () => {
    const { tenant, noticeId, sendCopy } = await createNoticeToRentedUnit();
    await sendCopy();

    const text = await extractPdfText((await tenant.send(endpoints.downloadNotice, { noticeId })).bytes);

    expect(text).toMatch(/Theo Park.*Copy for the tenant.*Bylaws § 7.3/);
    expect(text).not.toMatch(/Marco|Harbor/);
  });

  test('shows nothing that passed between the board and the owners', async () => {
    const { unit, tenant, noticeId, sendCopy } = await createNoticeToRentedUnit();
    const coOwner = await createResident(unit);
    await coOwner.call(endpoints.acknowledgeNotice, { noticeId });
    await coOwner.call(endpoints.createNoticeResponse, { noticeId, text: 'I am ending the lease.' });
    await sendCopy();

    expect(await tenant.call(endpoints.getNotice, { noticeId })).toMatchObject({
      recipients: [],
      mailingAddress: null,
      responses: [],
      acknowledgedAt: null,
      tenants: [],
    });
  });

  test('that the tenant reads still leaves the notice to be mailed', async () => {
    const { board, tenant, noticeId, sendCopy } = await createNoticeToRentedUnit();
    await sendCopy();

    await tenant.call(endpoints.markNoticeRead, { noticeId });

    expect((await tenant.call(endpoints.getNotice, { noticeId })).isUnread).toBe(false);
    expect((await board.call(endpoints.getNotice, { noticeId })).needsMailing).toBe(true);
  });

  test.each(['acknowledgeNotice', 'createNoticeResponse'])('does not allow %s', async (endpointName) => {
    const { tenant, noticeId, sendCopy } = await createNoticeToRentedUnit();
    await sendCopy();

    const response = await tenant.send(endpoints[endpointName], { noticeId, text: 'Done.' });

    expect(response.statusCode).toBe(403);
  });

  test('does not open the notice to another tenant', async () => {
    const { unit, noticeId, sendCopy } = await createNoticeToRentedUnit();
    const roommate = await createResident(unit, { residentType: 'tenant' });
    await sendCopy();

    expect((await roommate.send(endpoints.getNotice, { noticeId })).statusCode).toBe(403);
  });

  test("stays in the violation's history after the tenant moves out", async () => {
    const { board, unit, tenant, violationId, sendCopy } = await createNoticeToRentedUnit();
    await sendCopy();

    await board.call(endpoints.unlinkUnit, { membershipId: tenant.membershipId, unitId: unit.id });
    await board.call(endpoints.deleteResident, { residentId: tenant.residentId });

    const { history } = await board.call(endpoints.getViolation, { violationId });
    expect(history.at(-1)).toMatchObject({ kind: 'copied', detail: 'Notice 1 · Theo Park' });
  });

  test('is refused for an owner', async () => {
    const { owner, sendCopy } = await createNoticeToRentedUnit();

    expect((await sendCopy(owner.id)).body.code).toBe('not_a_tenant');
  });

  test('is refused after the unit is sold', async () => {
    const { unit, sendCopy } = await createNoticeToRentedUnit();
    await sellUnit(unit, '2027-03-10');

    expect((await sendCopy()).body.code).toBe('not_a_tenant');
  });

  test('is refused for a tenant whom nothing reaches', async () => {
    const { unit, sendCopy } = await createNoticeToRentedUnit();
    const { id } = await addRosterOwner(unit, { name: 'Ivy Lund', residentType: 'tenant' });

    expect((await sendCopy(id)).body.message).toBe('Add an e-mail address for Ivy Lund first.');
  });
});
