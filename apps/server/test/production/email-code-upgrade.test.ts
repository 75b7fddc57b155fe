import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { createLogger } from '../../src/logger';
import { consumeSignInLink } from '../../src/modules/people/auth/sign-in-links';
import { hashToken } from '../../src/modules/people/auth/tokens';

test('a sign-in link from before an upgrade still works', async () => {
  const databaseUrl = await createTemporaryDatabase();
  const database = await connectDatabase(databaseUrl, createLogger('error'));
  onTestFinished(() => database.destroy().then(() => dropDatabase(databaseUrl)));
  await createMigrator(database).migrateTo('023-search-indexes');
  await database
    .insertInto('signInLinks')
    .values({
      email: 'dana@example.com',
      tokenHash: hashToken('link-token'),
      codeHash: 'code-hash',
      wrongCodeCount: 0,
      expiresAt: '2027-03-10T17:15:00Z',
    })
    .execute();

  await migrateDatabase(database);

  const context = { database, clock: { getNow: () => '2027-03-10T17:05:00Z' } };
  expect(await consumeSignInLink(context, { token: 'link-token' })).toBe('dana@example.com');
});
