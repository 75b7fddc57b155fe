import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createLetter } from '../../../dev/letter-factories';
import { createNotice } from '../../../dev/violation-factories';
import { createLinkUrl } from '../../../src/modules/platform/links';
import { getSentEmails, sellUnit } from '../../support';
import { postForm } from '../../support/pages';
import { extractPdfText } from '../../support/pdf';
import { createCommunityWithOwner, getLetter, setDate } from './support';

const EMAIL = 'doris@example.com';

async function getLatestLinkPath(server) {
  const { text } = (await getSentEmails(server)).findLast(({ to }) => to === EMAIL);
  return /\/letters\/\S+/.exec(text)[0];
}

async function createEmailedNotice(violationFields) {
  const fixture = await createCommunityWithOwner({ email: EMAIL });
  const { server, board, unit } = fixture;
  const notice = await createNotice(unit, { cureBy: '2027-03-31', ...violationFields });
  const path = await getLatestLinkPath(server);
  return {
    ...fixture,
    notice,
    path,
    openPage: (subpath = '') => server.app.inject(path + subpath),
    submitForm: (action, fields) => postForm(server, `${path}/${action}`, fields),
    getNotice: () => getLetter(board, notice),
  };
}

test('the e-mailed link shows the letter, with its text as text', async () => {
  const { openPage } = await createEmailedNotice({ description: 'Bins <b>everywhere</b>' });

  const { body } = await openPage();

  expect(body).toContain('Bins &lt;b&gt;everywhere&lt;/b&gt;');
});

test('the page of a letter that requests payment leads to the pay link', async () => {
  const { server, unit } = await createCommunityWithOwner({ email: EMAIL });
  await createLetter(unit, { kind: 'past_due_letter' });
  const { body } = await server.app.inject(await getLatestLinkPath(server));

  const { headers } = await server.app.inject(/href="([^"]+)">See how to pay/.exec(body)[1]);

  expect(new URL(headers.location).pathname).toMatch(/^\/pay\//);
});

test('the page shows the table of a letter of another kind', async () => {
  const { server, unit } = await createCommunityWithOwner({ email: EMAIL });
  const table = { columns: [{ label: 'Amount', align: 'right' }], rows: [['$200.00']] };
  await createLetter(unit, { sections: [{ heading: '', text: '', table }] });

  const { body } = await server.app.inject(await getLatestLinkPath(server));

  expect(body).toContain('<td class="right">$200.00</td>');
});

test.each(['GET', 'HEAD'])('%s does not count as opening the letter', async (method) => {
  const { server, path, getNotice } = await createEmailedNotice();

  const { statusCode } = await server.app.inject({ method, url: path });

  expect(statusCode).toBe(200);
  expect(await getNotice()).toMatchObject({ openedOn: null, history: [] });
});

test('serves the frozen PDF', async () => {
  const { board, notice, openPage } = await createEmailedNotice();

  expect((await openPage('/pdf')).rawPayload).toEqual((await board.download(notice.pdfUrl)).bytes);
});

test('serves its photo', async () => {
  const { openPage, getNotice } = await createEmailedNotice();
  const { photos } = await getNotice();

  expect((await openPage(`/photos/${photos[0].id}`)).headers['content-type']).toBe('image/jpeg');
});

test("serves no photo of the owner's other letter", async () => {
  const { board, unit, openPage } = await createEmailedNotice();
  const { photos } = await getLetter(board, await createNotice(unit));

  expect((await openPage(`/photos/${photos[0].id}`)).statusCode).toBe(404);
});

test('serves an attachment', async () => {
  const { server, unit } = await createCommunityWithOwner({ email: EMAIL });
  const { attachments } = await createLetter(unit, { forms: [{ name: 'Proxy form', blocks: [] }] });

  const { rawPayload } = await server.app.inject(
    `${await getLatestLinkPath(server)}/attachments/${attachments[0].id}`,
  );

  expect(await extractPdfText(rawPayload)).toContain('Proxy form');
});

test('acknowledging twice opens the letter once, and the history says that a link did it', async () => {
  const { submitForm, getNotice } = await createEmailedNotice();

  await submitForm('acknowledgment');
  await submitForm('acknowledgment');

  expect(await getNotice()).toMatchObject({
    openedOn: '2027-03-10',
    acknowledgedAt: '2027-03-10T17:00:00.000Z',
    history: [{ kind: 'acknowledged', authorName: 'Owner (by link)' }],
  });
});

describe('a response', () => {
  test('that is submitted twice reaches the violation once', async () => {
    const { board, notice, submitForm } = await createEmailedNotice();
    const fields = { text: ' It is fixed.\r\nDoris ' };

    await Promise.all([submitForm('response', fields), submitForm('response', fields)]);

    const { responses } = await board.call(endpoints.getViolation, { violationId: notice.violationId });
    expect(responses).toMatchObject([{ text: 'It is fixed.\nDoris', authorName: 'Owner (by link)' }]);
  });

  test('is e-mailed to the board without the link', async () => {
    const { server, submitForm } = await createEmailedNotice();

    await submitForm('response', { text: 'It is fixed.' });

    const { text } = (await getSentEmails(server)).find(({ to }) => to === 'grace@example.com');
    expect(text).toContain('It is fixed.');
    expect(text).not.toContain('/letters/');
  });

  test('that is too long comes back in its field, with the reason', async () => {
    const { submitForm } = await createEmailedNotice();
    const text = 'a'.repeat(10_001);

    const { body } = await submitForm('response', { text });

    expect(body).toContain(`${text}</textarea>`);
    expect(body).toContain('Use at most 10,000 characters.');
  });

  test('is refused after 20 in one day', async () => {
    const { submitForm } = await createEmailedNotice();
    for (const index of range(20)) {
      await submitForm('response', { text: `Response ${index}` });
    }

    expect((await submitForm('response', { text: 'One more' })).statusCode).toBe(429);
  });

  test("gets a reply whose e-mail links to the letter's page", async () => {
    const { server, board, notice, submitForm } = await createEmailedNotice();
    await submitForm('response', { text: 'It is fixed.' });
    await board.call(endpoints.createLetterReply, { letterId: notice.id, text: 'Thank you, Doris.' });

    const { body } = await server.app.inject(await getLatestLinkPath(server));

    expect(body).toContain('Thank you, Doris.');
  });
});

test('asking for a hearing tells the board', async () => {
  const { submitForm, getNotice } = await createEmailedNotice();

  await submitForm('hearing-request');

  expect((await getNotice()).responses).toMatchObject([{ text: 'I request a hearing.' }]);
});

test.each([
  ['hearing-request', 'hearing_requested', 'The board will set a hearing date.'],
  ['fix-report', 'fix_reported', 'The board is checking your fix.'],
])(
  'a repeated %s is recorded once, as by link, and shows on the page',
  async (action, eventKind, expectedText) => {
    const { board, notice, submitForm, openPage } = await createEmailedNotice();

    await submitForm(action);
    await submitForm(action);

    const { history } = await board.call(endpoints.getViolation, { violationId: notice.violationId });
    expect(history.filter(({ kind }) => kind === eventKind)).toMatchObject([
      { authorName: 'Owner (by link)' },
    ]);
    expect((await openPage()).body).toContain(expectedText);
  },
);

test('the page of a replaced letter says so', async () => {
  const { server, board, notice, openPage } = await createEmailedNotice();
  setDate(server, '2027-03-11');
  await board.call(endpoints.issueNotice, { violationId: notice.violationId });

  expect((await openPage()).body).toContain('A newer letter replaces this one.');
});

test("neither the board's view of a letter nor its PDF has the token", async () => {
  const { board, notice, path, getNotice } = await createEmailedNotice();
  const tokenStart = path.split('/').at(-1).slice(0, 16);

  const texts = [
    JSON.stringify(await getNotice()),
    await extractPdfText((await board.download(notice.pdfUrl)).bytes),
  ];

  expect(texts.filter((text) => text.includes(tokenStart))).toEqual([]);
});

/** Each function spoils the link of its fixture, and may return another path to try in its place. */
describe.each([
  ['altered', ({ path }) => ({ otherPath: `${path.slice(0, -8)}AAAAAAAA` })],
  ['expired', ({ server }) => setDate(server, '2027-09-07')],
  ['from before a sale', ({ unit }) => sellUnit(unit, '2027-03-10')],
  [
    'from before a change of address',
    ({ board, owner }) =>
      board.call(endpoints.updateResident, {
        residentId: owner.id,
        name: owner.name,
        email: 'new@example.com',
      }),
  ],
  [
    'meant for paying',
    async ({ server, database, unit, notice }) => {
      const url = await createLinkUrl(database, server.context, {
        purpose: 'pay',
        ownershipId: unit.ownershipId,
        recordId: notice.id,
      });
      return { otherPath: `/letters/${url.split('/').at(-1)}` };
    },
  ],
])('a link that is %s', (_description, invalidateLink) => {
  async function createInvalidLink() {
    const fixture = await createEmailedNotice();
    const result = await invalidateLink(fixture);
    return { ...fixture, path: result?.otherPath ?? fixture.path };
  }

  test.each(['', '/pdf'])('reveals nothing at its path "%s"', async (subpath) => {
    const { server, path } = await createInvalidLink();

    const { statusCode, body } = await server.app.inject(path + subpath);

    expect(statusCode).toBeOneOf([404, 410]);
    expect(body).not.toMatch(/Maple Court|Unit 4B|Trash bins|Doris/);
  });

  test('changes nothing', async () => {
    const { server, path, getNotice } = await createInvalidLink();

    for (const action of ['acknowledgment', 'response', 'hearing-request', 'fix-report']) {
      await postForm(server, `${path}/${action}`, { text: 'Hello.' });
    }

    expect((await getNotice()).history).toEqual([]);
  });
});
