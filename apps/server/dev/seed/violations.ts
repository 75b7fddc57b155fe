import { addCalendarDays, endpoints, type NoticeSummary } from '@hoa/contract';
import { createMailedHearing, createNotice, createViolation } from '../violation-factories';
import type { Demo } from './demo';
import { renderDemoPhoto } from './photos';
import { DEMO_RULES } from './violation-rules';

const CURE_DAYS = 14;

interface DemoNotice {
  unitLabel: string;
  /** Also names the photo. */
  ruleName: keyof typeof DEMO_RULES;
  daysAgo: number;
  description: string;
}

async function issueDemoNotice(
  demo: Demo,
  { unitLabel, ruleName, daysAgo, description }: DemoNotice,
): Promise<NoticeSummary> {
  demo.setClockDaysAgo(daysAgo, '09:20');
  return createNotice(demo.getUnit(unitLabel), {
    ...DEMO_RULES[ruleName],
    description,
    cureBy: addCalendarDays(demo.today, CURE_DAYS - daysAgo),
    photos: [await renderDemoPhoto(ruleName)],
    shouldSaveRule: true,
  });
}

async function seedCuredViolation(demo: Demo): Promise<void> {
  const { id: noticeId, violationId } = await issueDemoNotice(demo, {
    unitLabel: '7A',
    ruleName: 'lawn',
    daysAgo: 150,
    description: 'The front lawn was about a foot high.',
  });
  demo.setClockDaysAgo(149, '18:05');
  await demo.getOwner('7A').call(endpoints.acknowledgeNotice, { noticeId });
  demo.setClockDaysAgo(144, '17:20');
  await demo
    .getOwner('7A')
    .call(endpoints.reportFix, { letterId: noticeId, text: 'Our mower is back from the shop.' });
  demo.setClockDaysAgo(143);
  await demo.community.board.call(endpoints.setViolationStatus, { violationId, status: 'cured' });
}

async function seedFinedViolation(demo: Demo): Promise<void> {
  const { board } = demo.community;
  const {
    id: noticeId,
    violationId,
    issuedOn,
  } = await issueDemoNotice(demo, {
    unitLabel: '7C',
    ruleName: 'trailer',
    daysAgo: 80,
    description: 'A boat on a trailer had been in the driveway for two weeks.',
  });
  await board.call(endpoints.createMailing, {
    letterIds: [noticeId],
    mailedOn: issuedOn,
    method: 'certified',
    trackingNumber: '9407 1000 0000 0000 0000 00',
  });
  demo.setClockDaysAgo(78, '07:45');
  await demo.getOwner('7C').call(endpoints.markNoticeRead, { noticeId });
  demo.setClockDaysAgo(48, '20:10');
  const { fine, today } = await board.call(endpoints.setViolationStatus, {
    violationId,
    status: 'escalated',
    note: 'No hearing was requested. The board voted for the standard fine.',
    fineCents: 5000,
  });
  await board.call(endpoints.recordOfflinePayment, {
    unitId: demo.getUnit('7C').id,
    amountCents: 5000,
    receivedOn: today,
    paymentMethod: 'check',
    chargeIds: fine ? [fine.entryId] : [],
  });
  demo.setClockDaysAgo(41);
  const note = 'The boat is gone and the fine is paid.';
  await board.call(endpoints.setViolationStatus, { violationId, status: 'closed', note });
}

async function seedOverdueViolation(demo: Demo): Promise<void> {
  const { id: noticeId } = await issueDemoNotice(demo, {
    unitLabel: '7A',
    ruleName: 'fence',
    daysAgo: CURE_DAYS + 2,
    description: 'Several boards of the fence along the walkway are broken or missing.',
  });
  await demo.community.board.call(endpoints.sendLetterCopy, {
    letterId: noticeId,
    residentId: demo.tenant.residentId,
  });
  demo.setClockDaysAgo(CURE_DAYS, '19:30');
  await demo.getOwner('7A').call(endpoints.acknowledgeNotice, { noticeId });
  await demo.getOwner('7A').call(endpoints.createNoticeResponse, {
    noticeId,
    text: 'The storm did that. We are waiting for a quote and hope to have it done next week.',
  });
  demo.setClockDaysAgo(CURE_DAYS - 1, '08:40');
  await demo.community.board.call(endpoints.createLetterReply, {
    letterId: noticeId,
    text: 'Thanks for letting us know. Tell us when the work is booked.',
  });
  await demo.getOwner('7A').call(endpoints.markLetterRead, { letterId: noticeId });
}

async function seedScheduledHearing(demo: Demo): Promise<void> {
  const owner = demo.getOwner('3A');
  const { id: noticeId, violationId } = await issueDemoNotice(demo, {
    unitLabel: '3A',
    ruleName: 'trailer',
    daysAgo: 30,
    description: 'A utility trailer has been parked beside the garage for three weeks.',
  });
  demo.setClockDaysAgo(29, '18:15');
  await owner.call(endpoints.acknowledgeNotice, { noticeId });
  demo.setClockDaysAgo(8, '20:05');
  await owner.call(endpoints.requestHearing, {
    noticeId,
    text: 'The last board told us that it could stay behind the hedge. We would like to explain.',
  });
  demo.setClockDaysAgo(5);
  await createMailedHearing(demo.community.board, { violationId, date: addCalendarDays(demo.today, 15) });
}

export async function seedViolations(demo: Demo): Promise<void> {
  await seedCuredViolation(demo);
  await seedFinedViolation(demo);
  await seedScheduledHearing(demo);
  await seedOverdueViolation(demo);
  await issueDemoNotice(demo, {
    unitLabel: '4B',
    ruleName: 'bins',
    daysAgo: 2,
    description: 'Two bins were still at the curb three days after pickup.',
  });
  await issueDemoNotice(demo, {
    unitLabel: '8A',
    ruleName: 'lawn',
    daysAgo: 1,
    description: 'Grass and weeds have grown over the edge of the front walk.',
  });
  demo.setClockDaysAgo(1, '16:40');
  await createViolation(demo.getUnit('5B'), {
    ...DEMO_RULES.trailer,
    description: 'A camper has been parked in the driveway since last weekend.',
    photos: [],
  });
}
