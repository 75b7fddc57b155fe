import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { createCommunity, expect, fillFields, getText, openTab, tapButton, test } from '../support';
import { openMeeting, openMeetings } from '../support/meetings';

test('check 11: the agenda has both open requests, and publishing creates a Minutes document', async ({
  server,
  openApp,
}) => {
  const { board } = await createCommunity(server);
  for (const title of ['Pool gate will not latch', 'Sprinkler leak']) {
    await board.call(endpoints.createRequest, {
      title,
      category: 'common_area',
      location: '',
      description: '',
    });
  }
  const page = await openApp(board);
  await openMeetings(page);

  await tapButton(page, 'Plan a meeting');
  await tapButton(page, 'Create meeting');

  await expect(getText(page, 'Pool gate will not latch')).toBeVisible();
  await expect(getText(page, 'Sprinkler leak')).toBeVisible();

  await tapButton(page, 'Publish');
  await tapButton(page, 'Publish to residents');
  await tapButton(page, 'View published minutes');

  await expect(getText(page, 'Minutes of March 10, 2027')).toBeVisible();
  expect((await board.call(endpoints.listDocuments)).items).toMatchObject([{ category: 'minutes' }]);
});

test('text typed after a lost response is saved after a restart', async ({ server, openApp }) => {
  const { board } = await createCommunity(server);
  const { id: meetingId } = await board.call(endpoints.createMeeting, { date: '2027-03-10' });
  const page = await openApp(board);
  await openMeeting(page);
  await openTab(page, 'Minutes');
  await page.route('**/minutes', (route) => route.fetch().then(() => route.abort()));
  await fillFields(page, { 'What was discussed?': 'Called' });
  await expect(getText(page, 'Not sent yet')).toBeVisible();
  await page.route('**/minutes', (route) => route.abort());
  await fillFields(page, { 'What was discussed?': 'Called to order' });

  await page.reload();
  await page.unrouteAll();

  await expect
    .poll(async () => (await board.call(endpoints.getMeeting, { meetingId })).minutesText)
    .toBe('Called to order');
});

test('two people who edit different lines get one text', async ({ server, openApp }) => {
  const { board } = await createCommunity(server);
  const { id: meetingId } = await board.call(endpoints.createMeeting, { date: '2027-03-10' });
  const saveText = (text, baseRevision) =>
    board.call(endpoints.saveMinutes, {
      meetingId,
      text,
      baseRevision,
      draftId: randomUUID(),
      editNumber: 1,
    });
  await saveText('Opened.\nClosed.', 0);
  const page = await openApp(board);
  await openMeeting(page);
  await openTab(page, 'Minutes');
  await expect(page.getByRole('textbox', { name: 'What was discussed?' })).toHaveValue('Opened.\nClosed.');
  await saveText('Opened at 7.\nClosed.', 1);

  await fillFields(page, { 'What was discussed?': 'Opened.\nClosed at 8.' });

  await expect
    .poll(async () => (await board.call(endpoints.getMeeting, { meetingId })).minutesText)
    .toBe('Opened at 7.\nClosed at 8.');
});
