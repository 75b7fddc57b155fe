import { openTab, tapButton } from './actions';

export async function openMeetings(page) {
  await openTab(page, 'More');
  await tapButton(page, /^Meetings/);
}

export async function openMeeting(page, month = 'March') {
  await openMeetings(page);
  await tapButton(page, new RegExp(`${month} board meeting`));
}
