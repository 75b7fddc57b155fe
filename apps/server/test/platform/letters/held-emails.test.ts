import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { createLetter } from '../../../dev/letter-factories';
import { createNotice } from '../../../dev/violation-factories';
import { createResident, runJob } from '../../support';
import { enqueueMailing, LOW_EMAIL_LIMITS } from '../notifications/support';
import { createCommunityWithOwner, getLetter, mailLetters } from './support';

/** On March 10 the day's e-mail allowance is used up, and the owner has e-mail but not the app. */
async function createExhaustedCommunity() {
  const fixture = await createCommunityWithOwner(
    { email: 'doris@example.com' },
    { settings: LOW_EMAIL_LIMITS },
  );
  await enqueueMailing(fixture.community, LOW_EMAIL_LIMITS.verifiedDailyEmailLimit);
  await drainQueues(fixture.server.context);
  return fixture;
}

async function releaseEmails(server, date) {
  await runJob(server, 'held-emails', `${date}T17:00:00Z`);
  await drainQueues(server.context);
}

describe('a notice of March 10 whose e-mail is held', () => {
  test('is not delivered, and can go on paper', async () => {
    const { board, unit } = await createExhaustedCommunity();

    const notice = await createNotice(unit);

    expect(await getLetter(board, notice)).toMatchObject({
      deliveredOn: null,
      needsMailing: true,
      paperReason: 'held',
    });
  });

  test('counts from the release of the e-mail, and leaves To mail', async () => {
    const { server, board, unit } = await createExhaustedCommunity();
    const notice = await createNotice(unit, { cureBy: '2027-03-25' });

    await releaseEmails(server, '2027-03-12');

    expect(await getLetter(board, notice)).toMatchObject({
      deliveredOn: '2027-03-12',
      deadline: { date: '2027-03-27' },
      needsMailing: false,
    });
  });

  test('counts from a mailing that precedes the release', async () => {
    const { server, board, unit } = await createExhaustedCommunity();
    const notice = await createNotice(unit);
    await mailLetters(board, [notice], { mailedOn: '2027-03-10' });

    await releaseEmails(server, '2027-03-12');

    expect((await getLetter(board, notice)).deliveredOn).toBe('2027-03-10');
  });

  test('is delivered when a co-owner on the app gets it', async () => {
    const { unit } = await createExhaustedCommunity();
    await createResident(unit);

    expect(await createNotice(unit)).toMatchObject({ deliveredOn: '2027-03-10', needsMailing: false });
  });
});

test('a routine letter whose e-mail is held waits for it, outside To mail', async () => {
  const { board, unit } = await createExhaustedCommunity();

  const letter = await createLetter(unit);

  expect(letter.deliveredOn).toBeNull();
  expect((await board.call(endpoints.listLettersToMail)).letters).toEqual([]);
});
