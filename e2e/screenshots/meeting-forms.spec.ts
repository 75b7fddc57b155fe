import { endpoints } from '@hoa/contract';
import {
  chooseOption,
  createCommunity,
  expect,
  fillFields,
  getText,
  openFromTab,
  openTab,
  tapButton,
} from '../support';
import { openMeeting, openMeetings } from '../support/meetings';
import {
  captureExtremeContent,
  captureScreen,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  test,
} from '../support/screenshots';

const LONG_TEXT = 'Resurface North Willow Creek Drive and both lots for $123,456.78';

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
  await page.context().setOffline(true);
  await tapButton(page, 'Add to the agenda');
  await captureWithText(page, 'Agenda saved on this phone.', 'AgendaItemEditor', 'offline');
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
  await tapButton(page, 'Moved by: Sam Okafor');
  await tapButton(page, 'Seconded by: Grace Kim');
  await fillFields(page, { 'Votes for': '2', Against: '1' });
  await page.context().setOffline(true);
  await tapButton(page, 'Save motion');
  await captureWithText(page, 'Motion saved on this phone.', 'MotionEditor', 'offline');
});

test('UnsavedChanges', async ({ openApp, server }) => {
  const { board } = await createCommunity(server);
  const { id: meetingId } = await board.call(endpoints.createMeeting, { date: '2027-03-10' });
  const { id: agendaItemId } = await board.call(endpoints.createAgendaItem, { meetingId, summary: 'Paving' });
  const page = await openApp(board);
  await openMeeting(page);
  await tapButton(page, 'Note on Paving');
  await fillFields(page, { Note: LONG_TEXT });
  await board.call(endpoints.updateAgendaItem, { meetingId, agendaItemId, note: 'Wait for the third bid.' });
  await tapButton(page, 'Save changes');
  await tapButton(page, 'Review');
  await captureWithText(page, 'Their change', 'UnsavedChanges');
  await captureExtremeContent(page, 'UnsavedChanges');
  await board.call(endpoints.publishMeeting, { meetingId });
  await chooseOption(page, /Your change/);
  await tapButton(page, 'Save my choice');
  await captureWithText(page, 'The minutes were published first.', 'UnsavedChanges', 'refused');
  await tapButton(page, 'Discard');
  await captureWithText(page, 'Nothing left to review.', 'UnsavedChanges', 'success');
});

test('WithdrawMinutes', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openMeeting(page, 'February');
  await tapButton(page, 'Manage meeting');
  await tapButton(page, /^Withdraw or correct/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'WithdrawMinutes');
  await tapButton(page, 'Withdraw minutes');
  await captureWithText(page, 'Give a reason.', 'WithdrawMinutes', 'invalid');
  await fillFields(page, { 'What was wrong?': 'They name a neighbor' });
  await captureSubmitStates(page, 'WithdrawMinutes', endpoints.withdrawMinutes, 'Withdraw minutes');
});

test('WithdrawMinutes with extreme content, then saved', async ({ openApp, server }) => {
  const { board } = (await createExtremeCommunity(server)).community;
  const { id: meetingId } = await board.call(endpoints.createMeeting, { date: '2027-03-03' });
  await board.call(endpoints.publishMeeting, { meetingId });
  const page = await openApp(board);
  await openMeeting(page);
  await tapButton(page, 'Manage meeting');
  await tapButton(page, /^Withdraw or correct/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await fillFields(page, { 'What was wrong?': `This vote is missing: ${LONG_TEXT}` });
  await captureExtremeContent(page, 'WithdrawMinutes');
  await tapButton(page, 'Withdraw minutes');
  await captureWithText(page, 'until you publish again', 'WithdrawMinutes', 'success');
  await openTab(page, 'Minutes');
  await expect(getText(page, 'Minutes withdrawn.')).toBeHidden();
  await captureExtremeContent(page, 'Meeting', 'withdrawn');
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

test('Meeting forms with extreme content, then saved', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeCommunity(server)).community.board);
  await openMeetings(page);
  await tapButton(page, 'Plan a meeting');
  await fillFields(page, { 'Where is it?': LONG_ADDRESS });
  await captureExtremeContent(page, 'MeetingEditor');
  await tapButton(page, 'Create meeting');
  await captureWithText(page, '99 days overdue', 'MeetingEditor', 'success');
  await tapButton(page, 'Add an item');
  await fillFields(page, { 'What is it about?': LONG_TEXT, Note: LONG_TEXT });
  await expect(getText(page, 'Meeting created.')).toBeHidden();
  await captureExtremeContent(page, 'AgendaItemEditor');
  await tapButton(page, 'Add to the agenda');
  await captureWithText(page, 'Open items', 'AgendaItemEditor', 'success');
  await openFromTab(page, 'Motions', 'Add a motion');
  await fillFields(page, { 'What was moved?': LONG_TEXT });
  await chooseOption(page, 'Tabled');
  await expect(getText(page, 'Agenda saved.')).toBeHidden();
  await captureExtremeContent(page, 'MotionEditor');
  await tapButton(page, 'Save motion');
  await captureWithText(page, 'Motions 1', 'MotionEditor', 'success');
  await tapButton(page, /^Resurface/);
  await captureWithText(page, 'Delete motion', 'MotionEditor', 'existing');
});
