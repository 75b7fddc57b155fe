import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { chooseOption, createCommunity, fillFields, openFromTab, openTab, tapButton } from '../support';
import { openMeeting, openMeetings } from '../support/meetings';
import {
  captureQueryStates,
  captureScreen,
  captureSubmitStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  LONG_NAME,
  NARROW_PHONE,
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

test('AgendaItemEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openMeeting(page);
  await tapButton(page, /^Note on Unit 7A/);
  await captureWithText(page, 'Always confidential', 'AgendaItemEditor', 'note');
  await tapButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Add an item' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'Meeting', 'confidential');
  await tapButton(page, 'Add an item');
  await captureScreen(page, 'AgendaItemEditor');
  await tapButton(page, 'Add to the agenda');
  await captureWithText(page, 'Say what the item is about.', 'AgendaItemEditor', 'invalid');
  await fillFields(page, { 'What is it about?': 'Pool opening date' });
  await captureSubmitStates(page, 'AgendaItemEditor', endpoints.createAgendaItem, 'Add to the agenda');
});

test('MotionEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openMeeting(page);
  await openTab(page, 'Motions');
  await captureWithText(page, 'No motions recorded.', 'Meeting', 'no-motions');
  await tapButton(page, 'Add a motion');
  await captureScreen(page, 'MotionEditor');
  await tapButton(page, 'Save motion');
  await captureWithText(page, 'Write down what was moved.', 'MotionEditor', 'invalid');
  await fillFields(page, { 'What was moved?': 'Replace the pool gate latch for $340' });
  await chooseOption(page, 'Passed');
  await captureSubmitStates(page, 'MotionEditor', endpoints.createMotion, 'Save motion');
});

test('MeetingEditor', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openMeetings(page);
  await captureWithText(page, 'No meetings yet.', 'Meetings', 'empty');
  await tapButton(page, 'Plan a meeting');
  await captureScreen(page, 'MeetingEditor');
  await fillFields(page, { 'Where is it?': 'Clubhouse '.repeat(25) });
  await tapButton(page, 'Create meeting');
  await captureWithText(page, 'Use at most 200 characters.', 'MeetingEditor', 'invalid');
  await fillFields(page, { 'Where is it?': 'Clubhouse' });
  await captureSubmitStates(page, 'MeetingEditor', endpoints.createMeeting, 'Create meeting');
});

test('Meeting from empty to published', async ({ openApp, server }) => {
  const { board } = await createCommunity(server);
  await board.call(endpoints.createMeeting, { date: '2027-03-10' });
  const page = await openApp(board);
  await openMeeting(page);
  await captureWithText(page, 'Nothing on the agenda.', 'Meeting', 'empty');
  await openTab(page, 'Present');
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
  await captureWithText(page, 'Published minutes', 'Meeting', 'success');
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
  await fillFields(page, { 'What was discussed?': `${OPENING_TEXT}\nThe pool opens on May 29.` });
  await captureWithText(page, 'Not sent yet', 'Meeting', 'minutes-offline');
  const newerEdit = { baseRevision: 1, draftId: randomUUID(), editNumber: 1 };
  await board.call(endpoints.saveMinutes, {
    meetingId,
    text: `${OPENING_TEXT}\nRoof bids are in.`,
    ...newerEdit,
  });
  await page.context().setOffline(false);
  await captureWithText(page, 'Their version', 'Meeting', 'minutes-conflict');
  await tapButton(page, 'Preview');
  await captureWithText(page, "Your latest text isn't saved yet.", 'MinutesPreview', 'unsaved');
  await board.call(endpoints.publishMeeting, { meetingId });
  await tapButton(page, 'Go back');
  await captureWithText(page, 'published before your text was saved', 'Meeting', 'minutes-unsavable');
});

test('Meeting with extreme content', async ({ openApp, server }) => {
  const { board } = (await createExtremeCommunity(server)).community;
  const { id: meetingId } = await board.call(endpoints.createMeeting, {
    date: '2028-09-27',
    location: 'The pavilion behind 1428 North Willow Creek Drive',
  });
  const text = 'Resurface North Willow Creek Drive and both lots for $123,456.78';
  await board.call(endpoints.createAgendaItem, { meetingId, summary: text });
  await board.call(endpoints.setAttendance, { meetingId, name: LONG_NAME, isPresent: true });
  const page = await openApp(board, NARROW_PHONE);
  await openMeetings(page);
  await captureWithText(page, 'September board meeting', 'Meetings', 'extreme');
  await tapButton(page, /September board meeting/);
  await captureWithText(page, 'Open items', 'Meeting', 'extreme');
  await openFromTab(page, 'Motions', 'Add a motion');
  await fillFields(page, { 'What was moved?': text });
  await chooseOption(page, 'Tabled');
  await captureScreen(page, 'MotionEditor', 'extreme');
  await tapButton(page, 'Save motion');
  await captureWithText(page, 'Motions 1', 'MotionEditor', 'success');
  await openTab(page, 'Present 1');
  await tapButton(page, 'Add people');
  await captureWithText(page, LONG_NAME, 'Attendance', 'extreme');
  await tapButton(page, /^Done/);
  await tapButton(page, 'Preview');
  await captureWithText(page, 'This is what residents will read.', 'MinutesPreview', 'extreme');
  await captureSubmitting(page, 'MinutesPreview', endpoints.publishMeeting, 'Publish to residents');
});
