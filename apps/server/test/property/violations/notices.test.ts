import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createNotice } from '../../../dev/violation-factories';
import {
  createCommunityWithResident,
  createResident,
  createUnit,
  getSentPushes,
  setClock,
} from '../../support';

async function createUnmailedNotice() {
  const { board, community } = await createCommunityWithResident();
  const unit = await createUnit(community, { label: '8A' });
  await board.call(endpoints.createResident, { unitId: unit.id, name: 'Doris Vance' });
  const { id: noticeId, violationId } = await createNotice(unit);
  return {
    board,
    unit,
    noticeId,
    violationId,
    getNotice: () => board.call(endpoints.getNotice, { noticeId }),
  };
}

test('lists only the notices that a member has not opened as unread', async () => {
  const { resident, unit } = await createCommunityWithResident();
  const readNotice = await createNotice(unit);
  const unreadNotice = await createNotice(unit);

  await resident.call(endpoints.markNoticeRead, { noticeId: readNotice.id });

  const { unreadNotices } = await resident.call(endpoints.getResidentDashboard);
  expect(unreadNotices).toMatchObject([{ id: unreadNotice.id }]);
});

test('keeps a notice unread for a co-owner', async () => {
  const { resident, unit } = await createCommunityWithResident();
  const coOwner = await createResident(unit, { name: 'Marco Reyes' });
  const { id: noticeId } = await createNotice(unit);

  await resident.call(endpoints.markNoticeRead, { noticeId });

  expect((await coOwner.call(endpoints.listNotices)).items).toMatchObject([{ isUnread: true }]);
});

test("lists only a board member's own notices", async () => {
  const { board, community, unit } = await createCommunityWithResident();
  const ownUnit = await createUnit(community, { label: '1A' });
  await board.call(endpoints.linkMyUnit, { unitId: ownUnit.id });
  await createNotice(unit);
  await createNotice(ownUnit);

  expect((await board.call(endpoints.listNotices)).items).toMatchObject([{ unitLabel: '1A' }]);
});

test('keeps the time of the first acknowledgment', async () => {
  const { server, resident, unit } = await createCommunityWithResident();
  const { id: noticeId } = await createNotice(unit);
  await resident.call(endpoints.acknowledgeNotice, { noticeId });
  setClock(server, '2027-03-12T17:00:00Z');

  const notice = await resident.call(endpoints.acknowledgeNotice, { noticeId });

  expect(notice.acknowledgedAt).toBe('2027-03-10T17:00:00.000Z');
});

test('appends each response once', async () => {
  const { board, resident, unit } = await createCommunityWithResident();
  const { id: noticeId, violationId } = await createNotice(unit);
  const firstResponse = { id: randomUUID(), noticeId, text: 'I need more time.' };

  for (const response of [firstResponse, firstResponse, { noticeId, text: 'Done.' }]) {
    await resident.call(endpoints.createNoticeResponse, response);
  }

  const { responses } = await board.call(endpoints.getViolation, { violationId });
  expect(responses.map(({ text }) => text)).toEqual(['I need more time.', 'Done.']);
});

test('notifies the board of a response', async () => {
  const { server, board, resident, unit } = await createCommunityWithResident();
  await board.call(endpoints.registerDeviceToken, { token: 'ExponentPushToken[grace]' });
  const { id: noticeId, violationId } = await createNotice(unit);

  await resident.call(endpoints.createNoticeResponse, { noticeId, text: 'Done.' });

  expect(await getSentPushes(server)).toMatchObject([
    { data: { kind: 'notice_response', refId: violationId } },
  ]);
});

test('flags a notice to an owner without e-mail or the app for mailing', async () => {
  const { getNotice } = await createUnmailedNotice();

  expect((await getNotice()).needsMailing).toBe(true);
});

test('clears the mailing flag when a mailing is recorded', async () => {
  const { board, noticeId, getNotice } = await createUnmailedNotice();
  const mailing = { mailedOn: '2027-03-10', method: 'certified', trackingNumber: '9407 1000' };

  await board.call(endpoints.recordNoticeMailing, { noticeId, ...mailing });

  expect(await getNotice()).toMatchObject({ needsMailing: false, mailings: [mailing] });
});

test('clears the mailing flag when the owner joins and opens the notice', async () => {
  const { unit, noticeId, getNotice } = await createUnmailedNotice();
  const owner = await createResident(unit);

  await owner.call(endpoints.markNoticeRead, { noticeId });

  expect((await getNotice()).needsMailing).toBe(false);
});

test('keeps a cured violation awaiting action until its notice is mailed', async () => {
  const { board, violationId } = await createUnmailedNotice();

  await board.call(endpoints.setViolationStatus, { violationId, status: 'cured' });

  expect(await board.call(endpoints.listViolations, { filter: 'awaiting_action' })).toMatchObject({
    items: [{ status: 'cured', needsMailing: true }],
    counts: { awaitingAction: 1 },
  });
});

test('clears the mailing flag when the violation is closed', async () => {
  const { board, violationId, getNotice } = await createUnmailedNotice();

  await board.call(endpoints.setViolationStatus, { violationId, status: 'closed' });

  expect((await getNotice()).needsMailing).toBe(false);
});

test.each(['2027-03-09', '2027-03-11'])(
  'refuses a mailing dated %s on the day of issue',
  async (mailedOn) => {
    const { board, noticeId } = await createUnmailedNotice();

    const { body } = await board.send(endpoints.recordNoticeMailing, {
      noticeId,
      mailedOn,
      method: 'certified',
    });

    expect(body.fieldErrors).toEqual({ mailedOn: 'Choose a date from March 10, 2027 to today.' });
  },
);
