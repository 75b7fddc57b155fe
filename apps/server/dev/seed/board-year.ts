import {
  addCalendarDays,
  addCalendarMonths,
  endpoints,
  getMonthEnd,
  USUAL_DEADLINE_KINDS,
  type BoardMember,
} from '@hoa/contract';
import type { Demo } from './demo';

const ENTERED_DAYS_AGO = 2;

const OFFICERS = [
  { unitLabel: '1A', office: 'President', termMonthCount: 12 },
  { unitLabel: '2B', office: 'Treasurer', termMonthCount: 24 },
  { unitLabel: '3B', office: 'Secretary', termMonthCount: 0 },
];

interface DemoDeadline {
  title: string;
  daysAhead: number;
  recurrenceMonths: number;
  office: string;
  note?: string;
  vendorName?: string;
  documentTitle?: string;
}

/** Those in the past are completed, which creates their next occurrence. */
const DEADLINES: DemoDeadline[] = [
  { title: 'Test the backflow valves', daysAhead: -3, recurrenceMonths: 12, office: 'President' },
  { title: 'Have the gutters cleaned', daysAhead: -2, recurrenceMonths: 6, office: 'Secretary' },
  {
    title: 'Renew the pool permit',
    daysAhead: 21,
    recurrenceMonths: 12,
    office: 'Secretary',
    note: 'The county wants the inspection report with the form. Clearwater needs a week to schedule it.',
    vendorName: 'Clearwater Pools',
    documentTitle: 'Pool and clubhouse rules',
  },
  {
    title: 'Sign the snow removal contract',
    daysAhead: 204,
    recurrenceMonths: 12,
    office: 'President',
    vendorName: 'Northside Plowing',
  },
  {
    title: 'Review the reserve study',
    daysAhead: 150,
    recurrenceMonths: 12,
    office: 'Treasurer',
    documentTitle: 'Reserve study',
  },
];

async function seedOffices(demo: Demo): Promise<BoardMember[]> {
  const { board } = demo.community;
  const { members } = await board.call(endpoints.getBoard);
  for (const { unitLabel, office, termMonthCount } of OFFICERS) {
    const termEndsOn = getMonthEnd(addCalendarMonths(demo.today, termMonthCount));
    for (const { id } of members.filter(({ name }) => name === demo.getOwner(unitLabel).user.name)) {
      await board.call(endpoints.updateBoardMember, { membershipId: id, office, termEndsOn });
    }
  }
  return (await board.call(endpoints.getBoard)).members;
}

export async function seedBoardYear(demo: Demo): Promise<void> {
  const { board } = demo.community;
  demo.setClockDaysAgo(ENTERED_DAYS_AGO);
  const officers = await seedOffices(demo);
  const { items: vendors } = await board.call(endpoints.listVendors);
  const { items: documents } = await board.call(endpoints.listDocuments);
  for (const { daysAhead, office, vendorName, documentTitle, ...fields } of DEADLINES) {
    const { id: deadlineId } = await board.call(endpoints.createDeadline, {
      ...fields,
      dueOn: addCalendarDays(demo.today, daysAhead),
      assigneeMembershipId: officers.find((officer) => officer.office === office)?.id,
      vendorId: vendors.find(({ name }) => name === vendorName)?.id,
      documentId: documents.find(({ title }) => title === documentTitle)?.id,
    });
    if (daysAhead < 0) {
      await board.call(endpoints.completeDeadline, { deadlineId });
    }
  }
  demo.setClockDaysAgo(0);
  await board.call(endpoints.createUsualDeadlines, { kinds: [...USUAL_DEADLINE_KINDS] });
}
