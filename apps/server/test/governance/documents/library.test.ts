import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import {
  createMinutesDocument,
  hasBylaws,
  listRecentDocuments,
} from '../../../src/modules/governance/documents';
import { createCommunityWithResident, createResident } from '../../support';
import { listTitles, uploadDocument } from './support';

function publishMinutes({ server, id, board }) {
  const { database, clock } = server.context;
  const actor = { communityId: id, userId: board.user.id, now: clock.getNow() };
  return createMinutesDocument(database, server.context, actor, {
    title: 'March minutes',
    pdf: Buffer.from('%PDF-1.7'),
  });
}

test('pages through documents newest first', async () => {
  const { community, board } = await createCommunityWithResident();
  for (const title of ['First', 'Second', 'Third']) {
    await uploadDocument(community, { title });
  }

  const { items, nextCursor } = await board.call(endpoints.listDocuments, { limit: 2 });

  expect(items.map(({ title }) => title)).toEqual(['Third', 'Second']);
  expect(await listTitles(board, { cursor: nextCursor })).toEqual(['First']);
});

test('lists one category', async () => {
  const { community, board } = await createCommunityWithResident();
  await uploadDocument(community, { title: 'Bylaws', category: 'bylaws' });
  await uploadDocument(community, { title: 'Budget', category: 'financial' });

  expect(await listTitles(board, { category: 'financial' })).toEqual(['Budget']);
});

test.each([
  ['BUDG', ['2027 budget']],
  ['budget  2027', ['2027 budget']],
  ['%', ['5% increase']],
  ['_', []],
  ['\\', []],
])('searching for %j finds %j', async (search, expectedTitles) => {
  const { community, board } = await createCommunityWithResident();
  await uploadDocument(community, { title: '2027 budget' });
  await uploadDocument(community, { title: '5% increase' });

  expect(await listTitles(board, { search })).toEqual(expectedTitles);
});

test("leaves board-only documents out of a resident's list", async () => {
  const { community, resident } = await createCommunityWithResident();
  await uploadDocument(community, { title: 'Budget', visibility: 'all' });
  await uploadDocument(community, { title: 'Roof bids', visibility: 'board' });

  expect(await listTitles(resident)).toEqual(['Budget']);
});

test("leaves board-only documents out of a resident's counts", async () => {
  const { community, resident } = await createCommunityWithResident();
  await uploadDocument(community, { category: 'financial', visibility: 'all' });
  await uploadDocument(community, { category: 'financial', visibility: 'board' });

  expect((await resident.call(endpoints.listDocuments)).categories).toEqual([
    { category: 'bylaws', documentCount: 0 },
    { category: 'minutes', documentCount: 0 },
    { category: 'financial', documentCount: 1 },
    { category: 'other', documentCount: 0 },
  ]);
});

test('lists the most recent documents that a resident may see', async () => {
  const { community, database } = await createCommunityWithResident();
  await uploadDocument(community, { title: 'Bylaws' });
  await uploadDocument(community, { title: 'Budget' });
  await uploadDocument(community, { title: 'Roof bids', visibility: 'board' });

  const documents = await listRecentDocuments(database, { communityId: community.id, role: 'resident' }, 1);

  expect(documents).toMatchObject([{ title: 'Budget' }]);
});

test('lets a resident download a shared document', async () => {
  const { community, resident } = await createCommunityWithResident();
  const document = await uploadDocument(community, { visibility: 'all' });

  expect(await resident.download(document.url)).toMatchObject({
    statusCode: 200,
    headers: { 'content-type': 'application/pdf' },
  });
});

test.each(['getDocument', 'downloadDocument'])(
  'refuses a resident %s once it is board-only',
  async (name) => {
    const { community, board, resident } = await createCommunityWithResident();
    const { id: documentId } = await uploadDocument(community, { visibility: 'all' });

    await board.call(endpoints.updateDocument, { documentId, visibility: 'board' });

    expect((await resident.send(endpoints[name], { documentId })).statusCode).toBe(404);
  },
);

test('keeps a document board-only when it moves out of Financial', async () => {
  const { community, board } = await createCommunityWithResident();
  const { id: documentId } = await uploadDocument(community, { category: 'financial' });

  const document = await board.call(endpoints.updateDocument, { documentId, category: 'other' });

  expect(document).toMatchObject({ category: 'other', visibility: 'board' });
});

test.each([
  [{ category: 'other' }, []],
  [{ category: 'other', isOwnersOnly: false }, ['Budget']],
])('after a shared Financial document gets %o, a tenant sees %j', async (changes, expectedTitles) => {
  const { community, board, unit } = await createCommunityWithResident();
  const tenant = await createResident(unit, { name: 'Theo Park', residentType: 'tenant' });
  const { id } = await uploadDocument(community, {
    title: 'Budget',
    category: 'financial',
    visibility: 'all',
  });

  await board.call(endpoints.updateDocument, { documentId: id, ...changes });

  expect(await listTitles(tenant)).toEqual(expectedTitles);
});

test('an owner sees a document that is hidden from tenants', async () => {
  const { community, board, resident } = await createCommunityWithResident();
  const { id: documentId } = await uploadDocument(community, { title: 'Proxy form', category: 'other' });

  await board.call(endpoints.updateDocument, { documentId, isOwnersOnly: true });

  expect(await listTitles(resident)).toEqual(['Proxy form']);
});

test('stops serving a deleted document', async () => {
  const { community, board } = await createCommunityWithResident();
  const document = await uploadDocument(community);

  await board.call(endpoints.deleteDocument, { documentId: document.id });

  expect((await board.download(document.url)).statusCode).toBe(404);
});

test('records each change in the audit log', async () => {
  const { community, board, database } = await createCommunityWithResident();
  const { id: documentId } = await uploadDocument(community, { title: 'Bids', category: 'financial' });
  await board.call(endpoints.updateDocument, {
    documentId,
    title: 'Roof bids',
    category: 'other',
    visibility: 'all',
  });
  await board.call(endpoints.deleteDocument, { documentId });

  const events = await database
    .selectFrom('auditEvents')
    .select('summary')
    .where('category', '=', 'documents')
    .orderBy('id')
    .execute();

  expect(events.map(({ summary }) => summary)).toEqual([
    'Added “Bids” to Financial for the board only',
    'Renamed “Bids” to “Roof bids”',
    'Moved “Roof bids” to Other',
    'Made “Roof bids” visible to everyone',
    'Deleted “Roof bids” from Other',
  ]);
});

test('shows published minutes to residents', async () => {
  const { community, resident } = await createCommunityWithResident();

  await publishMinutes(community);

  expect(await listTitles(resident, { category: 'minutes' })).toEqual(['March minutes']);
});

test.each(['updateDocument', 'deleteDocument'])('refuses %s for published minutes', async (name) => {
  const { community, board } = await createCommunityWithResident();
  const documentId = await publishMinutes(community);

  expect((await board.send(endpoints[name], { documentId })).body.code).toBe('document_read_only');
});

test.each([
  ['bylaws', true],
  ['other', false],
])('with a document in %s, hasBylaws is %s', async (category, expectedResult) => {
  const { community, database } = await createCommunityWithResident();
  await uploadDocument(community, { category });

  expect(await hasBylaws(database, community.id)).toBe(expectedResult);
});
