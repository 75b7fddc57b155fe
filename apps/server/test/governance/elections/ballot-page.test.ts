import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { setClock } from '../../support';
import { postForm } from '../../support/pages';
import { extractPdfText } from '../../support/pdf';
import {
  CLOSING_TIME,
  createElectionFixture,
  findLinkPath,
  finishElection,
  getElection,
  getVoteCounts,
  listEmails,
  listRecipients,
  postBallotForm,
  sendBallot,
} from './support';

async function createLinkFixture(electionFields, communityOptions) {
  const fixture = await createElectionFixture(electionFields, communityOptions);
  return { ...fixture, linkPath: await findLinkPath(fixture, 'owner1@example.com') };
}

test('a ballot link goes out without Reply-To', async () => {
  const emails = await listEmails(await createElectionFixture(), 'Your ballot');

  expect(emails.map(({ replyTo }) => replyTo)).toEqual([undefined, undefined]);
});

test('the review casts nothing', async () => {
  const fixture = await createLinkFixture();

  const { body } = await postBallotForm(fixture, fixture.linkPath, ['Omar'], { action: 'review' });

  expect(body).toContain('<strong>Omar</strong>');
  expect((await getElection(fixture)).votedCount).toBe(0);
});

test('a double tap casts one ballot', async () => {
  const fixture = await createLinkFixture();
  const postBallot = (voteId) => postBallotForm(fixture, fixture.linkPath, ['Omar'], { voteId });

  const responses = await Promise.all(Array(2).fill(randomUUID()).map(postBallot));

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([303, 303]);
  expect(getVoteCounts(await finishElection(fixture))).toEqual({ Ruth: 0, Omar: 1, Mai: 0 });
});

test('an overvote keeps its marks and says what is wrong', async () => {
  const fixture = await createLinkFixture();

  const { statusCode, body } = await postBallotForm(fixture, fixture.linkPath, ['Ruth', 'Omar'], {
    action: 'review',
  });

  expect(statusCode).toBe(400);
  expect(body).toContain('You can choose only one');
  expect(body.match(/ checked>/g)).toHaveLength(2);
});

test.each([
  ['after a co-owner voted', (fixture) => sendBallot(fixture, fixture.homes[0], ['Ruth'])],
  ['after the closing time', ({ server }) => setClock(server, CLOSING_TIME)],
])('a ballot %s says that it was not counted', async (_description, prepareRefusal) => {
  const fixture = await createLinkFixture();
  await prepareRefusal(fixture);

  const { statusCode, body } = await postBallotForm(fixture, fixture.linkPath, ['Omar']);

  expect(statusCode).toBe(409);
  expect(body).toContain('This ballot wasn&#39;t counted.');
});

test("the page escapes the board's text", async () => {
  const { server, linkPath } = await createLinkFixture({
    questions: [{ text: '<b>Who</b>', choices: [{ text: '<i>Ruth' }] }],
  });

  const { body } = await server.app.inject(linkPath);

  expect(body).toContain('&lt;b&gt;Who');
  expect(body).toContain('&lt;i&gt;Ruth');
});

test('the link shows the result once there is one', async () => {
  const fixture = await createLinkFixture();
  await sendBallot(fixture, fixture.homes[1], ['Mai']);
  await finishElection(fixture);

  expect((await fixture.server.app.inject(fixture.linkPath)).body).toContain('Mai won.');
});

test('the link of a paper-only election prints a ballot without the unit', async () => {
  const { server, linkPath } = await createLinkFixture({}, { stateCode: 'CA' });

  const text = await extractPdfText((await server.app.inject(`${linkPath}/form`)).rawPayload);

  expect(text).toContain('Secret ballot');
  expect(text).not.toContain('Unit 1');
});

test('after the roster changes, a new link still goes to the address on the roll', async () => {
  const fixture = await createLinkFixture();
  const { residentId } = fixture.homes[0].owner;
  await fixture.board.call(endpoints.updateResident, {
    residentId,
    name: 'Owner 1',
    email: 'grace@example.com',
  });

  await postForm(fixture.server, `${fixture.linkPath}/renewal`, {});

  expect(await listRecipients(fixture, 'Your new ballot link')).toEqual(['owner1@example.com']);
});
