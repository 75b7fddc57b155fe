import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createMailedNotice, createNotice } from '../../../dev/violation-factories';
import { createRequest, sendStatus } from '../../property/requests/support';
import { createCharge, createCommunityWithUnit, createResident, recordCheck } from '../../support';
import { createEventId } from '../events/support';
import { createJoinRequest, NOW, rebuildReport } from './support';

const LAST_MONTH = '2027-02-20T17:00:00Z';

/** Builds a report with one pending item, and returns whether that item is done after `changeRecord`. */
async function isDoneAfter(community, changeRecord) {
  const report = await rebuildReport(community);
  expect(report.items).toMatchObject([{ isDone: false }]);
  await changeRecord();
  return (await community.board.call(endpoints.getDailyReport, { reportId: report.id })).items[0].isDone;
}

test.each([
  ['a new request is done once work starts', NOW, true],
  ['an old request stays pending when work starts', LAST_MONTH, false],
])('%s', async (_title, createdAt, expectedIsDone) => {
  const { community, board } = await createCommunityWithUnit({ now: createdAt });
  const { id } = await createRequest(board);

  expect(await isDoneAfter(community, () => sendStatus(board, id, 'in_progress'))).toBe(expectedIsDone);
});

test('an old request is done once it is resolved', async () => {
  const { community, board } = await createCommunityWithUnit({ now: LAST_MONTH });
  const { id } = await createRequest(board);
  await sendStatus(board, id, 'in_progress');

  expect(await isDoneAfter(community, () => sendStatus(board, id, 'resolved'))).toBe(true);
});

test.each([
  [20000, true],
  [15000, false],
])('after a payment of %i cents on 20000 overdue, isDone is %s', async (amountCents, expectedIsDone) => {
  const { community, unit } = await createCommunityWithUnit();
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-01-01' });

  const isDone = await isDoneAfter(community, () =>
    recordCheck(unit, { amountCents, receivedOn: '2027-03-10' }),
  );

  expect(isDone).toBe(expectedIsDone);
});

test.each(['cured', 'escalated', 'closed'])('a passed cure deadline is done once %s', async (status) => {
  const { community, board, unit } = await createCommunityWithUnit({ now: LAST_MONTH });
  await createResident(unit);
  const { violationId } = await createMailedNotice(unit, { cureBy: '2027-03-01' });

  const isDone = await isDoneAfter(community, () =>
    board.call(endpoints.setViolationStatus, { violationId, status }),
  );

  expect(isDone).toBe(true);
});

test('a notice is done once it is mailed', async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  const mailing = { noticeId: (await createNotice(unit)).id, mailedOn: '2027-03-10', method: 'certified' };

  expect(await isDoneAfter(community, () => board.call(endpoints.recordNoticeMailing, mailing))).toBe(true);
});

test('an unmailed notice stays pending when its violation is cured', async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  const { violationId } = await createNotice(unit);

  const isDone = await isDoneAfter(community, () =>
    board.call(endpoints.setViolationStatus, { violationId, status: 'cured' }),
  );

  expect(isDone).toBe(false);
});

test('a join request is done once it is approved', async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  const { id: joinRequestId } = await createJoinRequest(unit);

  const isDone = await isDoneAfter(community, () =>
    board.call(endpoints.approveJoinRequest, { joinRequestId }),
  );

  expect(isDone).toBe(true);
});

test.each([
  ['a draft event is done once it is published', false, endpoints.publishEvent],
  ['a published event is done once it is canceled', true, endpoints.cancelEvent],
])('%s', async (_title, published, endpoint) => {
  const { community, board } = await createCommunityWithUnit();
  const eventId = await createEventId(board, { published });

  expect(await isDoneAfter(community, () => board.call(endpoint, { eventId }))).toBe(true);
});
