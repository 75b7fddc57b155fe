import { describeEmailLimit, endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { createResident, runJob } from '../../support';
import {
  ANNOUNCEMENT,
  createExhaustedCommunity,
  createLimitedCommunity,
  NEXT_DAY,
} from './email-limit-support';
import {
  enqueueMailing,
  enqueueTestNotification,
  getEmailedAddresses,
  listEmailedNonMembers,
} from './support';

// In these communities, the daily limit is 2, and 4 e-mails to unverified members are exempt from it.

const MEMBER_EMAIL = 'dana@example.com';

async function emailNewMember({ server, community, unit }, { emailCount, isEmailVerified = false }) {
  await createResident(unit, { email: MEMBER_EMAIL, isEmailVerified });
  await server.context.jobQueue.deleteQueuedJobs('notifications');
  const audience = { type: 'addresses', emails: [MEMBER_EMAIL] };
  await Promise.all(range(emailCount).map(() => enqueueTestNotification(community, { audience })));
  await drainQueues(server.context);
}

async function countEmails(server, address) {
  return (await getEmailedAddresses(server)).filter((to) => to === address).length;
}

test.each([
  { isEmailVerified: false, expectedCount: 6 },
  { isEmailVerified: true, expectedCount: 9 },
])(
  'sends $expectedCount of 9 e-mails to a member with isEmailVerified=$isEmailVerified',
  async ({ isEmailVerified, expectedCount }) => {
    const fixture = await createLimitedCommunity();

    await emailNewMember(fixture, { emailCount: 9, isEmailVerified });

    expect(await countEmails(fixture.server, MEMBER_EMAIL)).toBe(expectedCount);
  },
);

test('e-mails an unverified member after non-members have used up the limit', async () => {
  const fixture = await createExhaustedCommunity();

  await emailNewMember(fixture, { emailCount: 4 });

  expect(await countEmails(fixture.server, MEMBER_EMAIL)).toBe(4);
});

test('leaves the whole limit to non-members after exempt e-mails', async () => {
  const fixture = await createLimitedCommunity();
  await emailNewMember(fixture, { emailCount: 4 });

  await enqueueMailing(fixture.community, 2);

  expect(await listEmailedNonMembers(fixture.server)).toHaveLength(2);
});

test("releases an unverified member's held e-mails on the next day", async () => {
  const fixture = await createLimitedCommunity();
  await emailNewMember(fixture, { emailCount: 9 });

  await runJob(fixture.server, 'held-emails', NEXT_DAY);

  expect(await countEmails(fixture.server, MEMBER_EMAIL)).toBe(9);
});

test.each([
  [3, null],
  [4, 4],
])(
  'after %i e-mails to an unverified member, reachedMemberLimit is %s',
  async (emailCount, expectedLimit) => {
    const fixture = await createLimitedCommunity();
    await emailNewMember(fixture, { emailCount });

    const { reachedMemberLimit } = await fixture.board.call(endpoints.getHeldEmails);

    expect(reachedMemberLimit).toBe(expectedLimit);
  },
);

test('names the limit for unverified members once it is reached', () => {
  expect(describeEmailLimit({ dailyLimit: 25, reachedMemberLimit: 500 })).toContain(
    "Members who haven't verified their address count too, after the first 500 e-mails to them.",
  );
});

test('limits the notifications of repeated holds to an unverified board member', async () => {
  const { server, board } = await createExhaustedCommunity();

  for (const number of range(6)) {
    const { id: announcementId } = await board.call(endpoints.createAnnouncement, {
      ...ANNOUNCEMENT,
      title: `Announcement ${number}`,
    });
    await drainQueues(server.context);
    await board.call(endpoints.deleteAnnouncement, { announcementId });
  }

  expect(await countEmails(server, board.user.email)).toBe(4);
});
