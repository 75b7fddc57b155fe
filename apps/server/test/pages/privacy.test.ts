import { endpoints } from '@hoa/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createPopulatedCommunity } from '../access/support/community';
import { createTestServer, runJob } from '../support';
import { listLinkUrls } from '../support/pages';

async function requestPrivacyPage(settings) {
  const { app } = await createTestServer({ settings });
  return app.inject('/privacy');
}

async function listTablesContaining(database, text) {
  const tables = (await database.introspection.getTables()).filter(({ schema }) => schema === 'public');
  const tableNames = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select from ${sql.table(name)} as records where strpos(records::text, ${text}) > 0
    `.execute(database);
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames.sort();
}

test('names the operator as text', async () => {
  const { body } = await requestPrivacyPage({ operatorName: 'Hale & <Sons>' });

  expect(body).toContain('run by Hale &amp; &lt;Sons&gt;');
});

test("links to the operator's address and to account deletion", async () => {
  const response = await requestPrivacyPage({ operatorEmail: 'help@example.org' });

  expect(listLinkUrls(response)).toEqual(['mailto:help@example.org', '/delete-account']);
});

test("names the server's host when no operator is configured", async () => {
  const { body } = await requestPrivacyPage({
    publicUrl: 'https://hoa.example.org',
    operatorName: undefined,
    operatorEmail: undefined,
  });

  expect(body).toContain('run by the owner of hoa.example.org');
  expect(body).not.toContain('undefined');
});

test("a deleted user's address stays only where privacy.eta says", async () => {
  const server = await createTestServer();
  const { callers } = await createPopulatedCommunity(server);

  await callers.buyer.call(endpoints.deleteAccount);

  await runJob(server, 'expired-tokens', '2027-12-01T00:00:00Z');
  const tableNames = await listTablesContaining(server.context.database, callers.buyer.user.email);
  expect(tableNames).toEqual(['letters', 'notification_deliveries', 'residents', 'voters']);
});
