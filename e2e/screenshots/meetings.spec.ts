import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { createCommunity, expect, fillFields, getText, openTab, tapButton } from '../support';
import { openMeeting, openMeetings } from '../support/meetings';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScreen,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  LONG_NAME,
  test,
} from '../support/screenshots';

const OPENING_TEXT = 'Grace called the meeting to order at 7:02 PM.';

async function openAttendance(page) {
  await openMeeting(page);
  await openTab(page, 'Present');
  await tapButton(page, 'Add people');
}

async function openPreview(page) {
  await openMeeting(page);
  await tapButton(page, 'Preview');
}

for (const [routeName, endpoint, navigate, expectedText] of [
  ['Meetings', endpoints.listMeetings, openMeetings, 'February board meeting'],
  ['Meeting', endpoints.getMeeting, openMeeting, 'Open items'],
  ['Attendance', endpoints.listPeople, openAttendance, 'Sam Okafor'],
  ['MinutesPreview', endpoints.getMinutesPreview, openPreview, 'Confidential matters'],
]) {
  test(`${routeName} query states`, ({ openApp, demo }) =>
    captureQueryStates({
      openApp,
      account: demo.board,
      routeName,
      endpoint,
      navigate,
      expectedText,
    }));
}

test('Meeting that is published', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openMeeting(page, 'February');
  await captureWithText(page, 'Open items', 'Meeting', 'published');
  await openTab(page, 'Minutes');
  await captureScreen(page, 'Meeting', 'published-minutes');
  await openTab(page, 'Motions 4');
  await captureWithText(page, 'Tabled', 'Meeting', 'published-motions');
});

test('MinutesPreview with private details and unprintable characters', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openMeeting(page);
  await openTab(page, 'Minutes');
  await fillFields(page, {
    'What was discussed?': `${OPENING_TEXT}\nThe fence at Unit 7A is still down.\nԱնի Petrosyan spoke as a guest.`,
  });
  await tapButton(page, 'Preview');
  await captureWithText(page, 'Check for private details', 'MinutesPreview', 'flagged');
  await captureExtremeContent(page, 'MinutesPreview', 'flagged');
});

test('Meeting from empty to published', async ({ openApp, server }) => {
  const { board } = await createCommunity(server);
  await board.call(endpoints.createMeeting, { date: '2027-03-10' });
  const page = await openApp(board);
  await openMeeting(page);
  await captureWithText(page, 'Nothing on the agenda.', 'Meeting', 'empty');
  await tapButton(page, 'Manage meeting');
  await captureWithText(page, 'Delete meeting', 'Meeting', 'menu');
  await tapButton(page, 'Close');
  await openTab(page, 'Present');
  await captureWithText(page, 'Nobody is marked present.', 'Meeting', 'no-attendees');
  await tapButton(page, 'Add people');
  await page.getByRole('checkbox', { name: /Grace Kim/ }).click();
  await fillFields(page, { 'Search or add a guest': 'Pat Lee' });
  await page.getByRole('checkbox', { name: /Pat Lee/ }).click();
  await captureWithText(page, '2 present', 'Attendance', 'guest');
  await tapButton(page, /^Done/);
  await captureWithText(page, 'Present 2', 'Meeting', 'present');
  await openTab(page, 'Minutes');
  await fillFields(page, { 'What was discussed?': OPENING_TEXT });
  await tapButton(page, 'Publish');
  await tapButton(page, 'Publish to residents');
  await captureWithText(page, 'View published minutes', 'Meeting', 'success');
});

test('Meeting while minutes are typed', async ({ openApp, server }) => {
  const { board } = await createCommunity(server);
  const { id: meetingId } = await board.call(endpoints.createMeeting, { date: '2027-03-10' });
  const page = await openApp(board);
  await openMeeting(page);
  await openTab(page, 'Minutes');
  await fillFields(page, { 'What was discussed?': OPENING_TEXT });
  await captureWithText(page, /· Saved$/, 'Meeting', 'minutes');
  await page.context().setOffline(true);
  await fillFields(page, {
    'What was discussed?': `${OPENING_TEXT} All were present.\nThe pool opens on May 29.`,
  });
  await captureWithText(page, 'Not sent yet', 'Meeting', 'minutes-offline');
  const newerEdit = { baseRevision: 1, draftId: randomUUID(), editNumber: 1 };
  await board.call(endpoints.saveMinutes, {
    meetingId,
    text: OPENING_TEXT.replace('7:02', '7:05'),
    ...newerEdit,
  });
  await page.context().setOffline(false);
  await captureWithText(page, 'Their version', 'Meeting', 'minutes-conflict');
  await captureExtremeContent(page, 'Meeting', 'minutes-conflict');
  await tapButton(page, 'Preview');
  await captureWithText(page, "Your latest change isn't saved yet.", 'MinutesPreview', 'unsaved');
  await board.call(endpoints.publishMeeting, { meetingId });
  await tapButton(page, 'Go back');
  await captureWithText(page, 'published before your text was saved', 'Meeting', 'minutes-unsavable');
});

test('Meetings with the text of a deleted meeting', async ({ openApp, server }) => {
  const { board } = await createCommunity(server);
  await board.call(endpoints.createMeeting, { date: '2027-04-14' });
  const { id: meetingId } = await board.call(endpoints.createMeeting, { date: '2027-03-10' });
  const page = await openApp(board);
  await openMeeting(page);
  await openTab(page, 'Minutes');
  await board.call(endpoints.deleteMeeting, { meetingId });
  await fillFields(page, { 'What was discussed?': OPENING_TEXT });
  await captureWithText(page, "We couldn't find that.", 'Meeting', 'deleted');
  await tapButton(page, 'Review');
  await captureWithText(page, OPENING_TEXT, 'Meetings', 'unsavable');
});

test('Meeting with extreme content', async ({ openApp, server }) => {
  const { board } = (await createExtremeCommunity(server)).community;
  const { id: meetingId } = await board.call(endpoints.createMeeting, {
    date: '2028-09-27',
    location: `The pavilion behind ${LONG_ADDRESS}`,
  });
  const text = 'Resurface North Willow Creek Drive and both lots for $123,456.78';
  await board.call(endpoints.createAgendaItem, { meetingId, summary: text, note: 'Three bids are in.' });
  await board.call(endpoints.createMotion, { meetingId, text, result: 'tabled' });
  await board.call(endpoints.setAttendance, { meetingId, name: LONG_NAME, isPresent: true });
  const page = await openApp(board);
  await openMeetings(page);
  await expect(getText(page, 'September board meeting')).toBeVisible();
  await captureExtremeContent(page, 'Meetings');
  await tapButton(page, /September board meeting/);
  await expect(getText(page, 'Open items')).toBeVisible();
  await captureExtremeContent(page, 'Meeting');
  await openTab(page, 'Minutes');
  await fillFields(page, { 'What was discussed?': `${LONG_NAME} called the meeting to order.` });
  await captureExtremeContent(page, 'Meeting', 'minutes');
  await openTab(page, 'Present 1');
  await captureExtremeContent(page, 'Meeting', 'present');
  await tapButton(page, 'Add people');
  await expect(page.getByRole('checkbox', { name: LONG_NAME })).toBeVisible();
  await captureExtremeContent(page, 'Attendance');
  await tapButton(page, /^Done/);
  await tapButton(page, 'Preview');
  await expect(getText(page, 'This is what residents will read.')).toBeVisible();
  await captureExtremeContent(page, 'MinutesPreview');
  await captureSubmitting(page, 'MinutesPreview', endpoints.publishMeeting, 'Publish to residents');
});
