import { endpoints } from '@hoa/contract';
import { describe, expect, test, vi } from 'vitest';
import { createRequest } from '../../property/requests/support';
import { createCharge, createCommunityWithResident, expectErrorLogs } from '../../support';
import { extractPdfPages, extractPdfText } from '../../support/pdf';
import { createEventId } from '../events/support';
import {
  createFixtureWithMeeting,
  createMeeting,
  createNoticedViolation,
  getMeeting,
  publishPdf,
  sendMinutes,
} from './support';

async function readPublishedPdf(fixture) {
  return extractPdfText(await publishPdf(fixture));
}

async function readPreview({ board, meetingId }) {
  const preview = await board.call(endpoints.getMinutesPreview, { meetingId });
  return JSON.stringify(preview);
}

async function readPreviewPdf({ board, meetingId }) {
  const { pdfUrl } = await board.call(endpoints.getMinutesPreview, { meetingId });
  return extractPdfText((await board.download(pdfUrl)).bytes);
}

/** Every confidential title, note and motion contains "Secret". They concern Dana Reyes of unit 4B. */
async function createConfidentialMeeting() {
  const fixture = await createCommunityWithResident();
  const { board, resident, unit } = fixture;
  await createRequest(resident, { title: 'Secret leak', category: 'plumbing' });
  await createRequest(resident, { title: 'Secret hedge', category: 'landscaping' });
  await createEventId(board, { title: 'Secret party', published: false });
  await createNoticedViolation(unit, { category: 'Secret fence', cureBy: '2027-03-01' });
  await createCharge(unit, { amountCents: 67512, dueDate: '2026-12-01' });
  const { id: meetingId, agendaItems } = await createMeeting(board);
  const fields = { meetingId, note: 'Secret note', isConfidential: true };
  for (const { id: agendaItemId } of agendaItems) {
    await board.call(endpoints.updateAgendaItem, { ...fields, agendaItemId });
  }
  await board.call(endpoints.createAgendaItem, { ...fields, summary: 'Secret lawsuit' });
  await board.call(endpoints.createMotion, { ...fields, text: 'Secret lien', result: 'passed' });
  return { ...fixture, meetingId };
}

describe.each([
  ['published PDF', readPublishedPdf],
  ['preview', readPreview],
  ['preview PDF', readPreviewPdf],
])('the %s', (_description, readText) => {
  test('has no confidential title, note, motion, unit, name or amount', async () => {
    const text = await readText(await createConfidentialMeeting());

    expect(text).not.toMatch(/Secret|4B|Dana|Reyes|675\.12|[Pp]assed/);
  });

  test('counts the confidential items', async () => {
    const text = await readText(await createConfidentialMeeting());

    expect(text).toContain(
      '2 maintenance requests, 1 planned event, 1 violation, 1 overdue account, 1 board item and 1 motion',
    );
  });
});

test('the board keeps the full record after publishing', async () => {
  const { board, meetingId } = await createConfidentialMeeting();
  const draft = await getMeeting(board, meetingId);

  const { documentId } = await board.call(endpoints.publishMeeting, { meetingId });

  expect(await getMeeting(board, meetingId)).toEqual({ ...draft, status: 'published', documentId });
});

test("leaves out a draft event and a resident's request that the board has not marked public", async () => {
  const { board, resident } = await createCommunityWithResident();
  await createRequest(resident, { title: "Walter Boyd's dog dug up the lawn", category: 'common_area' });
  await createEventId(board, { title: 'Hearing for Walter Boyd', published: false });
  const { id: meetingId } = await createMeeting(board);

  expect(await readPublishedPdf({ board, resident, meetingId })).not.toContain('Walter');
});

test('prints pasted bullets and symbols', async () => {
  const fixture = await createFixtureWithMeeting();
  await sendMinutes(fixture.board, { meetingId: fixture.meetingId, text: '\uF0B7 Roof ✅\n➢ Gate ❌' });

  expect(await readPublishedPdf(fixture)).toContain('• Roof ✅ ➢ Gate ❌');
});

test('the preview names the characters that the PDF cannot print', async () => {
  const { board, meetingId } = await createFixtureWithMeeting();
  await board.call(endpoints.setAttendance, { meetingId, name: 'ሰላም محمد', isPresent: true });

  const preview = await board.call(endpoints.getMinutesPreview, { meetingId });

  expect(preview.unprintableCharacters).toEqual(['ሰ', 'ላ', 'ም']);
});

test('prints a request that is marked public by title only', async () => {
  const { board, resident } = await createCommunityWithResident();
  await createRequest(resident, { title: 'Sprinkler leak', category: 'landscaping' });
  const { id: meetingId, agendaItems } = await createMeeting(board);
  await board.call(endpoints.updateAgendaItem, {
    meetingId,
    agendaItemId: agendaItems[0].id,
    note: 'Bill 4B',
    isConfidential: false,
  });

  const text = await readPublishedPdf({ board, resident, meetingId });

  expect(text).toContain('Agenda • Sprinkler leak Published on');
});

test.each([
  ['createAgendaItem', { summary: 'Roof bids', note: 'Two are in.' }, 'Roof bids Two are in.'],
  ['createMotion', { text: 'Renew the contract', result: 'tabled' }, 'Renew the contract Tabled'],
  ['setAttendance', { name: 'Trần Thị Hường', isPresent: true }, 'Present Trần Thị Hường'],
  [
    'updateMeeting',
    { date: '2027-04-01T01:00:00Z', location: 'Library' },
    'March 31, 2027 · 9:00 PM · Library',
  ],
])('prints what %s recorded', async (endpointName, fields, expectedText) => {
  const fixture = await createFixtureWithMeeting();
  await fixture.board.call(endpoints[endpointName], { meetingId: fixture.meetingId, ...fields });

  expect(await readPublishedPdf(fixture)).toContain(expectedText);
});

test('prints minutes of the maximum length to their last word', async () => {
  const fixture = await createFixtureWithMeeting();
  const text = ' Adjourned.'.padStart(100_000, 'The board discussed the roof. ');
  await sendMinutes(fixture.board, { meetingId: fixture.meetingId, text });

  const pages = await extractPdfPages(await publishPdf(fixture));

  expect(pages.slice(-2).join(' ')).toContain('Adjourned.');
});

test('publishes a meeting with nothing recorded', async () => {
  const text = await readPublishedPdf(await createFixtureWithMeeting());

  expect(text).toContain('No business was recorded.');
});

test('publishes on a request without a body', async () => {
  const { board, meetingId } = await createFixtureWithMeeting();

  const response = await board.send({ ...endpoints.publishMeeting, request: undefined }, { meetingId });

  expect(response.body).toEqual({ documentId: expect.any(String) });
});

test('concurrent calls file one document in Minutes', async () => {
  const { board, resident, meetingId } = await createFixtureWithMeeting();

  const results = await Promise.all(
    Array.from({ length: 4 }, () => board.call(endpoints.publishMeeting, { meetingId })),
  );

  const { items } = await resident.call(endpoints.listDocuments);
  expect(items).toMatchObject([{ title: 'Minutes of March 18, 2027', category: 'minutes' }]);
  expect(results).toEqual(Array(4).fill({ documentId: items[0].id }));
});

test('publishes minutes that match their preview', async () => {
  const { board, meetingId } = await createConfidentialMeeting();
  const { previewHash } = await board.call(endpoints.getMinutesPreview, { meetingId });

  expect((await board.send(endpoints.publishMeeting, { meetingId, previewHash })).statusCode).toBe(200);
});

test('refuses minutes that changed after their preview', async () => {
  const { board, meetingId } = await createFixtureWithMeeting();
  const { previewHash } = await board.call(endpoints.getMinutesPreview, { meetingId });
  await sendMinutes(board, { meetingId, text: 'Added later' });

  const response = await board.send(endpoints.publishMeeting, { meetingId, previewHash });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'preview_outdated' } });
});

test('stays a draft when the PDF cannot be stored', async () => {
  const { server, board, meetingId } = await createFixtureWithMeeting();
  vi.spyOn(server.context.fileStore, 'writeFile').mockRejectedValue({ code: 'ENOSPC' });

  const response = await board.send(endpoints.publishMeeting, { meetingId });

  expect(response.statusCode).toBe(507);
  expectErrorLogs(['storage_full']);
  expect((await getMeeting(board, meetingId)).status).toBe('draft');
});
