import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { linkMemberToOwnership } from '../../../src/modules/people/communities';
import { createCommunityWithResident, createUnit } from '../../support';
import { createPhotoFile, listStoredFiles } from '../../support/files';
import { buildRequestInput, createFixtureWithRequest, createRequest, listTitles } from './support';

describe('a new request', () => {
  test("belongs to the resident's only unit by default", async () => {
    const { resident } = await createCommunityWithResident();

    expect(await createRequest(resident)).toMatchObject({ status: 'submitted', unitLabel: '4B', photos: [] });
  });

  test('needs a unit from a resident who has two', async () => {
    const { server, community, resident } = await createCommunityWithResident();
    const { ownershipId } = await createUnit(community, { label: '7A' });
    const member = {
      communityId: community.id,
      userId: resident.user.id,
      membershipId: resident.membershipId,
    };
    await linkMemberToOwnership(server.context.database, member, ownershipId);

    const response = await resident.send(endpoints.createRequest, buildRequestInput());

    expect(response.body.fieldErrors).toEqual({ unitId: 'Choose which of your homes this is for.' });
  });

  test('is created once when it is sent twice concurrently', async () => {
    const { resident } = await createCommunityWithResident();
    const id = randomUUID();

    await Promise.all([createRequest(resident, { id }), createRequest(resident, { id })]);

    expect(await listTitles(resident)).toHaveLength(1);
  });

  test("cannot reuse the id of another user's request", async () => {
    const { board, resident } = await createCommunityWithResident();
    const { id } = await createRequest(board);

    const response = await resident.send(endpoints.createRequest, buildRequestInput({ id }));

    expect(response.body.code).toBe('id_in_use');
  });

  test.each([
    ['title', 'Say what needs fixing.', '  '],
    ['title', 'Use at most 200 characters.', 'x'.repeat(201)],
    ['description', 'Use at most 10,000 characters.', 'x'.repeat(10_001)],
    ['location', "This has a character that can't be saved.", 'Pool\0'],
    ['category', 'Choose a category.', 'roofing'],
  ])('refuses a bad %s with "%s"', async (fieldName, expectedMessage, value) => {
    const { resident } = await createCommunityWithResident();

    const response = await resident.send(endpoints.createRequest, buildRequestInput({ [fieldName]: value }));

    expect(response.body.fieldErrors).toEqual({ [fieldName]: expectedMessage });
  });
});

describe('a comment', () => {
  test('is listed in order with its author and time', async () => {
    const now = '2027-03-10T17:00:00.000Z';
    const { board, resident, requestId, getRequest } = await createFixtureWithRequest({ now });

    await resident.call(endpoints.createRequestComment, { requestId, text: 'Any news?' });
    await board.call(endpoints.createRequestComment, { requestId, text: 'Thursday.' });

    expect((await getRequest()).comments).toMatchObject([
      { text: 'Any news?', authorName: 'Dana Reyes', isFromBoard: false, isMine: false, createdAt: now },
      { text: 'Thursday.', authorName: 'Grace Kim', isFromBoard: true, isMine: true, createdAt: now },
    ]);
  });

  test('is stored once when it is sent twice concurrently', async () => {
    const { resident, requestId, getRequest } = await createFixtureWithRequest();
    const input = { id: randomUUID(), requestId, text: 'Any news?' };

    await Promise.all([input, input].map(() => resident.call(endpoints.createRequestComment, input)));

    expect((await getRequest()).comments).toHaveLength(1);
  });

  test('is accepted after the request has closed', async () => {
    const { resident, requestId } = await createFixtureWithRequest({ status: 'closed' });

    const response = await resident.send(endpoints.createRequestComment, { requestId, text: 'Thanks!' });

    expect(response.statusCode).toBe(200);
  });

  test('shows "Former member" once its author is deleted', async () => {
    const { server, resident, requestId, getRequest } = await createFixtureWithRequest();
    await resident.call(endpoints.createRequestComment, { requestId, text: 'Any news?' });

    await server.context.database.deleteFrom('users').where('id', '=', resident.user.id).execute();

    expect((await getRequest()).comments).toMatchObject([{ authorName: 'Former member' }]);
  });
});

describe('a photo', () => {
  test('is stored once when it is sent twice', async () => {
    const { server, resident, requestId, getRequest } = await createFixtureWithRequest();
    const input = { id: randomUUID(), requestId, file: await createPhotoFile() };
    const photo = await resident.call(endpoints.uploadRequestPhoto, input);
    const storedFiles = await listStoredFiles(server);

    await resident.call(endpoints.uploadRequestPhoto, input);

    expect((await getRequest()).photos).toEqual([photo]);
    expect(await listStoredFiles(server)).toEqual(storedFiles);
  });

  test('is refused past five, also among concurrent uploads', async () => {
    const { resident, requestId } = await createFixtureWithRequest();
    const input = { requestId, file: await createPhotoFile() };

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => resident.send(endpoints.uploadRequestPhoto, input)),
    );

    expect(responses.filter(({ statusCode }) => statusCode !== 200)).toMatchObject([
      { body: { message: 'A request can have up to 5 photos.' } },
    ]);
  });

  test('has a thumbnail that is smaller than the photo', async () => {
    const { resident, requestId } = await createFixtureWithRequest();
    const photo = await resident.call(endpoints.uploadRequestPhoto, {
      requestId,
      file: await createPhotoFile(),
    });

    const thumbnail = await resident.download(photo.thumbnailUrl);

    expect(thumbnail.headers['content-type']).toBe('image/jpeg');
    expect(thumbnail.bytes.length).toBeLessThan((await resident.download(photo.url)).bytes.length);
  });

  test('that is no image is refused and leaves no file', async () => {
    const { server, resident, requestId } = await createFixtureWithRequest();

    const response = await resident.send(endpoints.uploadRequestPhoto, {
      requestId,
      file: new File(['text'], 'photo.jpg'),
    });

    expect(response.statusCode).toBe(415);
    expect(await listStoredFiles(server)).toEqual([]);
  });
});
