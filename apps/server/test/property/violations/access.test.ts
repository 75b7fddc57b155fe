import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createNotice, createViolation } from '../../../dev/violation-factories';
import {
  createCommunity,
  createCommunityWithResident,
  createResident,
  createUnit,
  sellUnit,
} from '../../support';
import { createPhotoFile } from '../../support/files';

const NOTICE_READS = ['getNotice', 'downloadNotice', 'downloadNoticePhoto'];
const RECIPIENT_WRITES = ['markNoticeRead', 'acknowledgeNotice', 'createNoticeResponse'];
const NOTICE_OPERATIONS = [...NOTICE_READS, ...RECIPIENT_WRITES, 'recordNoticeMailing'];
const VIOLATION_OPERATIONS = Object.keys(endpoints).filter((name) =>
  endpoints[name].url.includes(':violationId'),
);

const CALLER_FACTORIES = {
  recipient: ({ resident }) => resident,
  board: ({ board }) => board,
  neighbor: async ({ community }) => createResident(await createUnit(community, { label: '7A' })),
  seller: ({ unit, resident }) => sellUnit(unit, '2027-03-10').then(() => resident),
  buyer: async ({ unit }) => {
    const { buyerOwnershipId } = await sellUnit(unit, '2027-03-10');
    return createResident({ ...unit, ownershipId: buyerOwnershipId });
  },
  'board of another community': async ({ server }) => (await createCommunity(server)).board,
};

async function listAllowedOperations(caller, operationNames, input) {
  const allowedNames = [];
  for (const name of operationNames) {
    const file = endpoints[name].isUpload ? await createPhotoFile() : undefined;
    const { statusCode } = await caller.send(endpoints[name], { ...input, file });
    if (statusCode !== 403 && statusCode !== 404) {
      allowedNames.push(name);
    }
  }
  return allowedNames;
}

test.each([
  ['recipient', [...NOTICE_READS, ...RECIPIENT_WRITES]],
  ['board', [...NOTICE_READS, 'recordNoticeMailing']],
  ['neighbor', []],
  ['seller', []],
  ['buyer', []],
  ['board of another community', []],
])('limits what the %s can do with a notice', async (callerName, expectedNames) => {
  const fixture = await createCommunityWithResident();
  const { id: noticeId } = await createNotice(fixture.unit);
  const { photos } = await fixture.board.call(endpoints.getNotice, { noticeId });
  const caller = await CALLER_FACTORIES[callerName](fixture);
  const input = {
    noticeId,
    photoId: photos[0].id,
    text: 'Done.',
    mailedOn: '2027-03-10',
    method: 'certified',
  };

  expect(await listAllowedOperations(caller, NOTICE_OPERATIONS, input)).toEqual(expectedNames);
});

test.each([
  ['board', VIOLATION_OPERATIONS],
  ['recipient', []],
  ['board of another community', []],
])('limits what the %s can do with a violation', async (callerName, expectedNames) => {
  const fixture = await createCommunityWithResident();
  const { id: violationId, unitId, category, cureBy, photos } = await createViolation(fixture.unit);
  const caller = await CALLER_FACTORIES[callerName](fixture);
  const input = {
    violationId,
    photoId: photos[0].id,
    unitId,
    category,
    cureBy,
    status: 'closed',
    amountCents: 100,
    date: '2027-04-20',
    time: '19:00',
    location: 'Clubhouse',
  };

  expect(await listAllowedOperations(caller, VIOLATION_OPERATIONS, input)).toEqual(expectedNames);
});

test("hides the seller's notices from the buyer's list", async () => {
  const fixture = await createCommunityWithResident();
  await createNotice(fixture.unit);

  const buyer = await CALLER_FACTORIES.buyer(fixture);

  expect((await buyer.call(endpoints.listNotices)).items).toEqual([]);
});
