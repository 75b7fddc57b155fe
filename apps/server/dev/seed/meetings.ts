import { randomUUID } from 'node:crypto';
import { addCalendarDays, endpoints } from '@hoa/contract';
import type { Demo } from './demo';

const FIRST_MEETING_DAYS_AGO = 48;
const PAST_MEETING_DAYS_AGO = 20;
const NEXT_MEETING_DAYS_AHEAD = 8;
const ATTENDEE_UNIT_LABELS = ['1A', '2B', '3B', '4B'];

const PAST_ITEMS = [
  { summary: 'Budget and reserves', note: 'Spending is on budget, and the reserve fund is on schedule.' },
  { summary: 'Roof bids for Building 2', note: 'Two of the three bids are in. The last is due this month.' },
  { summary: 'Landscaping contract' },
  { summary: 'Guest parking' },
  { summary: 'Payment plan for Unit 12C', note: 'The owner asked for six months.', isConfidential: true },
];

const UNANIMOUS_VOTE = {
  result: 'passed',
  moverName: 'Sam Okafor',
  seconderName: 'Grace Kim',
  yesCount: 3,
  noCount: 0,
} as const;

const PAST_MOTIONS = [
  { text: 'Renew the landscaping contract for one year', ...UNANIMOUS_VOTE },
  { text: 'Limit guest parking to three nights', result: 'tabled', moverName: 'Grace Kim' },
  {
    text: 'Waive the late fees of Unit 12C',
    result: 'failed',
    yesCount: 1,
    noCount: 2,
    isConfidential: true,
  },
] as const;

const PAST_MINUTES_TEXT = [
  'Grace Kim called the meeting to order at 7:02 PM. All three board members were present, which is a quorum.',
  'The board went over the two roof bids and agreed to wait for the third before choosing. The landscaper offered to hold this year’s price for another season.',
  'During the open forum, Dana Reyes asked about cars left in the guest spaces. The board will count them for a month before deciding on a limit.',
  'The meeting adjourned at 8:10 PM.',
].join('\n\n');

/** The residents' requests that the board has marked public, with their notes. */
const PUBLIC_ITEM_NOTES: Record<string, string> = {
  'Pool gate will not latch': 'A self-closing latch costs $340 installed.',
  'Sprinkler leak': '',
};

async function seedCorrection(demo: Demo, meetingId: string): Promise<void> {
  const { board } = demo.community;
  demo.setClockDaysAgo(PAST_MEETING_DAYS_AGO - 2);
  await board.call(endpoints.withdrawMinutes, { meetingId, reason: 'Three motions were missing' });
  for (const motion of PAST_MOTIONS) {
    await board.call(endpoints.createMotion, { meetingId, ...motion });
  }
  await board.call(endpoints.publishMeeting, { meetingId });
}

/** Returns the meeting's id. */
async function seedFirstMeeting(demo: Demo): Promise<string> {
  const { board } = demo.community;
  demo.setClockDaysAgo(FIRST_MEETING_DAYS_AGO, '20:00');
  const { id: meetingId } = await board.call(endpoints.createMeeting, {
    date: addCalendarDays(demo.today, -FIRST_MEETING_DAYS_AGO),
    location: 'Clubhouse',
  });
  // The generated items are about records that are dated after this meeting.
  await demo.server.context.database.deleteFrom('agendaItems').where('meetingId', '=', meetingId).execute();
  await board.call(endpoints.createMotion, {
    meetingId,
    text: 'Ask for three bids on the roof of Building 2',
    ...UNANIMOUS_VOTE,
  });
  await board.call(endpoints.publishMeeting, { meetingId });
  return meetingId;
}

async function seedPublishedMeeting(demo: Demo, firstMeetingId: string): Promise<void> {
  const { board } = demo.community;
  demo.setClockDaysAgo(PAST_MEETING_DAYS_AGO, '18:30');
  const { id: meetingId } = await board.call(endpoints.createMeeting, {
    date: addCalendarDays(demo.today, -PAST_MEETING_DAYS_AGO),
    location: 'Clubhouse',
  });
  // The demo's open requests and draft events already exist, but are dated after this meeting.
  await demo.server.context.database
    .deleteFrom('agendaItems')
    .where('meetingId', '=', meetingId)
    .where('kind', 'in', ['request', 'event'])
    .execute();
  for (const item of PAST_ITEMS) {
    await board.call(endpoints.createAgendaItem, { meetingId, ...item });
  }
  for (const label of ATTENDEE_UNIT_LABELS) {
    const { name } = demo.getOwner(label).user;
    await board.call(endpoints.setAttendance, { meetingId, name, isPresent: true });
  }
  await board.call(endpoints.createMotion, {
    meetingId,
    text: 'Approve the minutes of the last meeting',
    minutesMeetingId: firstMeetingId,
    ...UNANIMOUS_VOTE,
  });
  const firstEdit = { baseRevision: 0, draftId: randomUUID(), editNumber: 1 };
  await board.call(endpoints.saveMinutes, { meetingId, text: PAST_MINUTES_TEXT, ...firstEdit });
  demo.setClockDaysAgo(PAST_MEETING_DAYS_AGO - 1);
  await board.call(endpoints.publishMeeting, { meetingId });
  await seedCorrection(demo, meetingId);
}

async function seedUpcomingMeeting(demo: Demo): Promise<void> {
  const { board } = demo.community;
  demo.server.context.clock.freezeAt(demo.now);
  const { id: meetingId, agendaItems } = await board.call(endpoints.createMeeting, {
    date: addCalendarDays(demo.today, NEXT_MEETING_DAYS_AHEAD),
    location: 'Clubhouse',
  });
  await board.call(endpoints.createAgendaItem, { meetingId, summary: 'Choose a roofer for Building 2' });
  for (const { id: agendaItemId, summary } of agendaItems.filter(
    (item) => item.summary in PUBLIC_ITEM_NOTES,
  )) {
    const note = PUBLIC_ITEM_NOTES[summary];
    await board.call(endpoints.updateAgendaItem, { meetingId, agendaItemId, note, isConfidential: false });
  }
}

export async function seedMeetings(demo: Demo): Promise<void> {
  await seedPublishedMeeting(demo, await seedFirstMeeting(demo));
  await seedUpcomingMeeting(demo);
}
