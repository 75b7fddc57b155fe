import { addCalendarDays, endpoints, formatDate } from '@hoa/contract';
import { drainQueues } from '../context';
import type { Demo } from './demo';
import { renderDemoPhoto } from './photos';
import { DEMO_HOUSEHOLDS } from './roster';

const EARLIER_ANNOUNCEMENTS = [
  {
    ageDays: 58,
    title: "This year's budget is approved",
    text: 'Dues stay the same for another year. We are putting more into the reserve fund, so that the roofs can be replaced without a special assessment.\n\nThank you to everyone who came and asked questions.',
  },
  {
    ageDays: 24,
    title: 'Recycling pickup moves to Thursdays',
    text: 'The city has changed our route. Please put blue bins out on Wednesday evening and bring them in by Thursday night. Trash day is the same.\n\nThe full schedule is at www.example.org/recycling.',
  },
  {
    ageDays: 5,
    title: 'Keys found by the mailboxes',
    text: 'Three keys on a red lanyard. If they are yours, knock on 1A any evening after 6.',
  },
];
const REPAVING_NOTICE_AGE_DAYS = 2;
const DAYS_UNTIL_REPAVING = 6;
const REMINDER_AGE_DAYS = 5;
const REMINDED_UNIT_LABELS = ['12C', '7A'];

async function registerDeviceTokens(demo: Demo): Promise<void> {
  for (const { label } of DEMO_HOUSEHOLDS.filter((household) => household.isOnApp)) {
    await demo
      .getOwner(label)
      .call(endpoints.registerDeviceToken, { token: `ExponentPushToken[demo-${label}]` });
  }
}

export async function seedAnnouncements(demo: Demo): Promise<void> {
  const { board } = demo.community;
  await registerDeviceTokens(demo);
  for (const { ageDays, ...wording } of EARLIER_ANNOUNCEMENTS) {
    demo.setClockDaysAgo(ageDays, '17:20');
    await board.call(endpoints.createAnnouncement, wording);
  }

  const repavingDate = addCalendarDays(demo.today, DAYS_UNTIL_REPAVING);
  demo.setClockDaysAgo(REPAVING_NOTICE_AGE_DAYS, '09:15');
  const photo = await board.call(endpoints.createAttachment, {
    file: await renderDemoPhoto('puddle'),
    fileName: 'North lot.jpg',
  });
  await board.call(endpoints.createAnnouncement, {
    title: `North lot repaving on ${formatDate(repavingDate, 'short')}`,
    text: 'Please move your car out of the north lot by 7 AM that day. The lot reopens the next morning.\n\nYou can park along Maple Court or behind the clubhouse. If you will be away, leave a key with a neighbor.',
    pinnedUntil: repavingDate,
    attachmentIds: [photo.id],
    isOnPaper: true,
  });
  await drainQueues(demo.server.context);

  demo.setClockDaysAgo(REMINDER_AGE_DAYS);
  for (const label of REMINDED_UNIT_LABELS) {
    await board.call(endpoints.remindUnit, { unitId: demo.getUnit(label).id });
  }
}
