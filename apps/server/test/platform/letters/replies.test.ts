import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { createLetter } from '../../../dev/letter-factories';
import { createCommunityWithResident, getSentEmails, getSentPushes } from '../../support';

async function createAnsweredLetter() {
  const fixture = await createCommunityWithResident();
  const { board, resident, unit } = fixture;
  const { id: letterId } = await createLetter(unit);
  await resident.call(endpoints.markLetterRead, { letterId });
  await resident.call(endpoints.createLetterResponse, { letterId, text: 'What about cans?' });
  const sendReply = (fields) =>
    board.call(endpoints.createLetterReply, { letterId, text: 'Cans are fine.', ...fields });
  return { ...fixture, letterId, sendReply };
}

test("the board's push about a response opens the letter", async () => {
  const { server, board, letterId } = await createAnsweredLetter();
  await board.call(endpoints.registerDeviceToken, { token: 'ExponentPushToken[grace]' });

  expect(await getSentPushes(server)).toMatchObject([{ data: { kind: 'letter_response', refId: letterId } }]);
});

test('the owner sees the reply after their response', async () => {
  const { resident, letterId, sendReply } = await createAnsweredLetter();

  await sendReply();

  expect((await resident.call(endpoints.getLetter, { letterId })).responses).toMatchObject([
    { authorName: 'Dana Reyes', isFromBoard: false },
    { authorName: 'Grace Kim', isFromBoard: true, text: 'Cans are fine.' },
  ]);
});

test('a repeated reply is e-mailed once', async () => {
  const { server, sendReply } = await createAnsweredLetter();
  const id = randomUUID();

  await sendReply({ id });
  await sendReply({ id });

  const emails = (await getSentEmails(server)).filter(({ text }) => text.includes('Cans are fine.'));
  expect(emails).toMatchObject([{ to: 'dana@example.com' }]);
});

test("a reply puts the letter on the owner's Home", async () => {
  const { resident, letterId, sendReply } = await createAnsweredLetter();

  await sendReply();

  expect((await resident.call(endpoints.getResidentDashboard)).unreadLetters).toMatchObject([
    { id: letterId },
  ]);
});

test.each([
  ['paper', [{ kind: 'reply' }]],
  ['electronic', []],
])(
  'for an owner with the preference %s, a reply leaves %j in To mail',
  async (deliveryPreference, expectedLetters) => {
    const { server, board, resident, unit, sendReply } = await createAnsweredLetter();
    await resident.call(endpoints.setDeliveryPreference, { unitId: unit.id, deliveryPreference });

    await sendReply();
    await drainQueues(server.context);

    expect((await board.call(endpoints.listLettersToMail)).letters).toMatchObject(expectedLetters);
  },
);

test('refuses a reply to a letter without a response', async () => {
  const { board, unit } = await createCommunityWithResident();
  const { id: letterId } = await createLetter(unit);

  const { body } = await board.send(endpoints.createLetterReply, { letterId, text: 'Hello.' });

  expect(body.code).toBe('no_response');
});
