import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { addRosterOwner, createResident, getSentEmails, setClock } from '../../support';
import { createNotifiedResident, enqueueTestNotification, getEmailedAddresses } from './support';

/** Sends an announcement to tom@example.com, who is not on the app, and returns its unsubscribe URL. */
async function createUnsubscribeUrl() {
  const { server, community, unit, resident } = await createNotifiedResident();
  await addRosterOwner(unit, { email: 'tom@example.com' });
  await enqueueTestNotification(community, { kind: 'announcement' });
  const emails = (await getSentEmails(server)).splice(0);
  const url = emails.find((email) => email.to === 'tom@example.com').unsubscribeUrl;
  return { server, community, unit, resident, url };
}

function postForm(server, url, payload = '') {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return server.app.inject({ method: 'POST', url, headers, payload });
}

async function listAddressesOfNext(community, kind) {
  await enqueueTestNotification(community, { kind });
  return getEmailedAddresses(community.server);
}

test.each(['GET', 'HEAD'])('a %s of the link changes nothing', async (method) => {
  const { server, community, url } = await createUnsubscribeUrl();

  const response = await server.app.inject({ method, url });

  expect(response.statusCode).toBe(200);
  expect(await listAddressesOfNext(community, 'announcement')).toContain('tom@example.com');
});

test.each([
  ["the page's button", ''],
  ['a one-click request', 'List-Unsubscribe=One-Click'],
])('%s unsubscribes that address only', async (_description, payload) => {
  const { server, community, url } = await createUnsubscribeUrl();

  await postForm(server, url, payload);

  expect(await listAddressesOfNext(community, 'announcement')).toEqual([
    'dana@example.com',
    'grace@example.com',
  ]);
});

test('accepts a one-click request as multipart form data', async () => {
  const { server, community, url } = await createUnsubscribeUrl();
  const payload = new FormData();
  payload.append('List-Unsubscribe', 'One-Click');

  await server.app.inject({ method: 'POST', url, payload });

  expect(await listAddressesOfNext(community, 'announcement')).not.toContain('tom@example.com');
});

test('keeps sending reminders after an unsubscription from announcements', async () => {
  const { server, community, url } = await createUnsubscribeUrl();

  await postForm(server, url);

  expect(await listAddressesOfNext(community, 'reminder')).toContain('tom@example.com');
});

test('accepts the link a year later', async () => {
  const { server, url } = await createUnsubscribeUrl();
  setClock(server, '2028-03-10T17:00:00Z');

  const response = await postForm(server, url);

  expect(response.body).toContain('unsubscribed');
});

test('subscribes again through the link on the result page', async () => {
  const { server, community, url } = await createUnsubscribeUrl();
  const [, resubscribeUrl] = /href="([^"]+)"/.exec((await postForm(server, url)).body);

  await postForm(server, resubscribeUrl);

  expect(await listAddressesOfNext(community, 'announcement')).toContain('tom@example.com');
});

test('shows the unsubscription in the settings of an owner who joins later', async () => {
  const { server, unit, url } = await createUnsubscribeUrl();
  await postForm(server, url);
  const tom = await createResident(unit, { email: 'tom@example.com' });

  const { preferences } = await tom.call(endpoints.getNotificationPreferences);

  expect(preferences).toContainEqual({ kind: 'announcement', channel: 'email', isEnabled: false });
});

test.each(['', '?token=abc', '?token=a&token=b'])(
  'answers the query "%s" with an error page',
  async (query) => {
    const { server } = await createNotifiedResident();

    const response = await postForm(server, `/unsubscribe${query}`);

    expect(response).toMatchObject({ statusCode: 400, body: expect.stringContaining('a newer e-mail') });
  },
);

test('refuses a token that was signed for another purpose', async () => {
  const { server, resident } = await createNotifiedResident();

  const response = await postForm(server, `/unsubscribe?token=${resident.accessToken}`);

  expect(response.statusCode).toBe(400);
});

test.each(['notice', 'receipt'])('puts no unsubscribe link in a %s e-mail', async (kind) => {
  const { server, community } = await createNotifiedResident();

  await enqueueTestNotification(community, { kind });

  const [email] = await getSentEmails(server);
  expect(email.text).not.toMatch(/unsubscribe/i);
});
