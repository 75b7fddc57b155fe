import {
  addCalendarDays,
  addCalendarMonths,
  countMonthsBetween,
  getMonthEnd,
  getYearStart,
  MONTHS_PER_YEAR,
  setDayOfMonth,
  type CalendarDate,
} from '../calendar-dates';

export const USUAL_DEADLINE_KINDS = [
  'insurance',
  'forms_1099',
  'tax_return',
  'annual_report',
  'budget',
  'meeting_notice',
] as const;
export type UsualDeadlineKind = (typeof USUAL_DEADLINE_KINDS)[number];

export const BUDGET_DEADLINE_TITLE = "Adopt next year's budget";

const MID_MONTH_DAY = 15;
const TAX_RETURN_MONTH_OFFSET = 3;
const BUDGET_MONTH_OFFSET = -2;
const ANNUAL_REPORT_DAY_OFFSET = 30;
const MEETING_NOTICE_DAY_OFFSET = -14;

interface CommunityCalendar {
  today: CalendarDate;
  fiscalYearStartMonth: number;
  /** The day of the latest annual meeting, held or planned. */
  annualMeetingDate: CalendarDate | undefined;
}

/** Each repeats every year. */
export interface UsualDeadline {
  kind: UsualDeadlineKind;
  title: string;
  note: string;
  dueOn: CalendarDate;
  leadDays: number;
  /** True when `dueOn` depends on something that the app does not know, such as an insurance policy. */
  isEstimate: boolean;
}

/** Returns the first day from `today` on that has the month and day of `date`. */
function getNextAnniversary(date: CalendarDate, today: CalendarDate): CalendarDate {
  const monthCount = countMonthsBetween(getYearStart(date), getYearStart(today));
  const dateThisYear = addCalendarMonths(date, monthCount);
  return dateThisYear < today ? addCalendarMonths(date, monthCount + MONTHS_PER_YEAR) : dateThisYear;
}

/** Returns the next occurrence of each, soonest first. Without an annual meeting, one is assumed at the end of the fiscal year's first month. */
export function buildUsualDeadlines({
  today,
  fiscalYearStartMonth,
  annualMeetingDate,
}: CommunityCalendar): UsualDeadline[] {
  const fiscalYearStart = getYearStart(today, fiscalYearStartMonth);
  const meetingDate = annualMeetingDate ?? getMonthEnd(fiscalYearStart);
  const getMidMonthDate = (monthOffset: number): CalendarDate =>
    setDayOfMonth(addCalendarMonths(fiscalYearStart, monthOffset), MID_MONTH_DAY);
  const deadlines: UsualDeadline[] = [
    {
      kind: 'insurance',
      title: 'Renew the insurance',
      note: 'Your policy says when it ends. Ask for quotes well before then.',
      dueOn: fiscalYearStart,
      leadDays: 60,
      isEstimate: true,
    },
    {
      kind: 'forms_1099',
      title: 'Send the 1099s',
      note: 'Each goes to the vendor and to the IRS, for what you paid in the last calendar year.',
      dueOn: getMonthEnd(getYearStart(today)),
      leadDays: 30,
      isEstimate: false,
    },
    {
      kind: 'tax_return',
      title: 'File the tax return',
      note: 'Most associations file Form 1120-H. Your state may want a return too.',
      dueOn: getMidMonthDate(TAX_RETURN_MONTH_OFFSET),
      leadDays: 45,
      isEstimate: false,
    },
    {
      kind: 'annual_report',
      title: "File the state's annual report",
      note: 'It keeps the association in good standing. Your secretary of state sets the date.',
      dueOn: addCalendarDays(meetingDate, ANNUAL_REPORT_DAY_OFFSET),
      leadDays: 30,
      isEstimate: true,
    },
    {
      kind: 'budget',
      title: BUDGET_DEADLINE_TITLE,
      note: 'Leave time to tell owners about new dues. Your bylaws may ask for an earlier date.',
      dueOn: getMidMonthDate(BUDGET_MONTH_OFFSET),
      leadDays: 60,
      isEstimate: false,
    },
    {
      kind: 'meeting_notice',
      title: "Send the annual meeting's notice",
      note: 'It usually goes out 14 to 50 days before the meeting. Check your bylaws.',
      dueOn: addCalendarDays(meetingDate, MEETING_NOTICE_DAY_OFFSET),
      leadDays: 30,
      isEstimate: annualMeetingDate === undefined,
    },
  ];
  return deadlines
    .map((deadline) => ({ ...deadline, dueOn: getNextAnniversary(deadline.dueOn, today) }))
    .sort((first, second) => first.dueOn.localeCompare(second.dueOn));
}
