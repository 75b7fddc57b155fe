import { parseArgs } from 'node:util';
import { normalizeInviteCode } from '@hoa/contract';
import { sql } from 'kysely';
import * as v from 'valibot';
import { parseConfiguration, textSetting } from './configuration';
import type { Database } from './db/connection';
import { ConfigurationError } from './errors';
import { createLogger } from './logger';
import { liftEmailLimit, restoreEmailLimit } from './modules/platform/notifications';
import { exitWithError } from './run-process';
import { openStorage } from './storage';

// The entry point of `npm run lift-email-limit`. A running server sends the e-mails that it releases.

const USAGE = 'Usage: npm run lift-email-limit -- [--undo] <invite code or community id>';

function getCommunityByKey(database: Database, key: string): Promise<{ id: string; name: string }> {
  return database
    .selectFrom('communities')
    .select(['id', 'name'])
    .where((builder) => builder('inviteCode', '=', normalizeInviteCode(key)).or(sql`id::text`, '=', key))
    .executeTakeFirstOrThrow(() => new ConfigurationError(`No community has the invite code or id ${key}`));
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { undo: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) {
    throw new ConfigurationError(USAGE);
  }
  const { DATABASE_URL } = parseConfiguration(v.object({ DATABASE_URL: textSetting }), process.env);
  const storage = await openStorage(DATABASE_URL, createLogger('error'));
  // The app shows an invite code with a space, which the shell splits into two arguments.
  const community = await getCommunityByKey(storage.database, positionals.join(' '));
  if (values.undo) {
    await restoreEmailLimit(storage.database, community.id);
    console.log(`The daily e-mail limit applies to ${JSON.stringify(community.name)} again.`);
  } else {
    await liftEmailLimit(storage.database, storage.jobQueue, community.id);
    console.log(`Lifted the daily e-mail limit of ${JSON.stringify(community.name)}.`);
  }
  await storage.close();
}

await runCommand().catch(exitWithError);
