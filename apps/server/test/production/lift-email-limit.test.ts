import { endpoints, formatInviteCode } from '@hoa/contract';
import { expect, test } from 'vitest';
import { drainQueues } from '../../dev/context';
import { liftEmailLimit } from '../../src/modules/platform/notifications';
import {
  buildAddresses,
  enqueueMailing,
  listEmailedNonMembers,
  LOW_EMAIL_LIMITS,
} from '../platform/notifications/support';
import { createCommunityWithUnit } from '../support';
import { spawnServer } from '../support/server-process';

function runCommand(server, commandArguments) {
  const command = ['npm', 'run', '--silent', 'lift-email-limit', '--', ...commandArguments];
  return spawnServer(command, { DATABASE_URL: server.databaseUrl }).waitForExit();
}

test('releases the held e-mails of the community whose invite code is typed with its space', async () => {
  const { server, community } = await createCommunityWithUnit({ settings: LOW_EMAIL_LIMITS });
  await enqueueMailing(community, 6);
  await drainQueues(server.context);

  await runCommand(server, formatInviteCode(community.inviteCode).split(' '));

  expect(await listEmailedNonMembers(server)).toEqual(buildAddresses(6));
});

test('restores the limit of a community by its id', async () => {
  const { server, database, community, board } = await createCommunityWithUnit({
    settings: LOW_EMAIL_LIMITS,
  });
  await liftEmailLimit(database, server.context.jobQueue, community.id);

  await runCommand(server, ['--undo', community.id]);

  expect((await board.call(endpoints.getHeldEmails)).dailyLimit).toBe(4);
});

test('reports an unknown community in one line', async () => {
  const { server } = await createCommunityWithUnit();

  const result = await runCommand(server, ['Maple']);

  expect(result).toEqual({ exitCode: 1, errorLines: ['No community has the invite code or id Maple'] });
});
