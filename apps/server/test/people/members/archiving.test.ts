import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import {
  createCharge,
  createCommunityWithResident,
  createCommunityWithUnit,
  createUnit,
  recordCheck,
} from '../../support';
import { createApplicant, joinUnit, queueOnCommunityLock } from './support';

test('the only member archives the community and keeps their account', async () => {
  const { board } = await createCommunityWithUnit();
  const { previewHash } = await board.call(endpoints.getArchivePreview);

  await board.call(endpoints.archiveCommunity, { previewHash });

  expect(await board.call(endpoints.getMe)).toMatchObject({ user: board.user, memberships: [] });
});

test("leaves the member's other community alone", async () => {
  const { board } = await createCommunityWithUnit();
  await board.call(endpoints.createCommunity, {
    name: 'Oak Ridge',
    timeZone: 'UTC',
    dueDay: 1,
    lateFeeCents: 0,
  });

  await board.call(endpoints.archiveCommunity);

  expect((await board.call(endpoints.getMe)).memberships).toMatchObject([{ communityName: 'Oak Ridge' }]);
});

test('the preview adds up debts without credits, and counts units and waiting requests', async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  await createCharge(unit, { amountCents: 20000 });
  await recordCheck(await createUnit(community, { label: '5A' }), {
    amountCents: 5000,
    receivedOn: '2027-03-10',
  });
  await joinUnit(await createApplicant(community), unit);

  expect(await board.call(endpoints.getArchivePreview)).toMatchObject({
    canArchive: true,
    unitCount: 2,
    owedCents: 20000,
    joinRequestCount: 1,
  });
});

test.each([
  ['board', 'has_other_members'],
  ['resident', 'forbidden'],
])('with two members, the %s gets %s', async (callerName, expectedCode) => {
  const fixture = await createCommunityWithResident();

  const { body } = await fixture[callerName].send(endpoints.archiveCommunity);

  expect(body.code).toBe(expectedCode);
});

test('is refused when someone joins just before', async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  const applicant = await createApplicant(community);

  const [, response] = await queueOnCommunityLock(community, [
    () => joinUnit(applicant, unit),
    () => board.send(endpoints.archiveCommunity),
  ]);

  expect(response.body.code).toBe('has_other_members');
});

test('is refused when a debt was added after the preview', async () => {
  const { board, unit } = await createCommunityWithUnit();
  const { previewHash } = await board.call(endpoints.getArchivePreview);
  await createCharge(unit);

  const { body } = await board.send(endpoints.archiveCommunity, { previewHash });

  expect(body.code).toBe('preview_outdated');
});
