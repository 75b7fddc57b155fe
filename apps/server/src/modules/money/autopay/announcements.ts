import {
  addCalendarDays,
  DEBIT_NOTICE_DAYS,
  getBillingPeriod,
  getLatestDate,
  getMonthStart,
  getPeriodDuesCents,
  getUpcomingDueDate,
  type CalendarDate,
  type DueSchedule,
  type UnitDuesAmounts,
} from '@hoa/contract';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { insertRows } from '../../../db/insert-rows';

export interface DuesTerms {
  duesCents: number;
  billingPeriodMonths: number;
  dueDay: number;
}

/** What a payer was told, in the consent or in a change e-mail. */
export interface Announcement extends DuesTerms {
  /** The terms apply to dues that fall due in this month or later, until a newer announcement replaces them. */
  firstMonth: CalendarDate;
  earliestDebitDate: CalendarDate;
}

function buildAnnouncement(
  terms: DuesTerms,
  firstDueDate: CalendarDate,
  notBefore: CalendarDate,
): Announcement {
  return {
    duesCents: terms.duesCents,
    billingPeriodMonths: terms.billingPeriodMonths,
    dueDay: terms.dueDay,
    firstMonth: getMonthStart(firstDueDate),
    earliestDebitDate: getLatestDate(firstDueDate, notBefore),
  };
}

/** Returns the terms of the billing period that contains `date`, after any change that is scheduled by then. */
export function getDuesTerms(schedule: DueSchedule & UnitDuesAmounts, date: CalendarDate): DuesTerms {
  return {
    ...schedule,
    duesCents: getPeriodDuesCents(schedule, getBillingPeriod(schedule, date).periodStart),
  };
}

/** A consent needs no notice period, and starts with the first due date after `today`. */
export function buildConsentAnnouncement(
  schedule: DueSchedule & UnitDuesAmounts,
  today: CalendarDate,
): Announcement {
  const dueDate = getUpcomingDueDate(schedule, today);
  return buildAnnouncement(getDuesTerms(schedule, dueDate), dueDate, today);
}

/** Returns null when `previous` already covers `terms` from `firstDueDate` on. */
export function buildChangeAnnouncement(
  previous: Announcement,
  terms: DuesTerms & { firstDueDate: CalendarDate },
  today: CalendarDate,
): Announcement | null {
  const { duesCents, billingPeriodMonths, dueDay, firstDueDate } = terms;
  const needsNotice =
    duesCents > previous.duesCents || dueDay < previous.dueDay || firstDueDate < previous.firstMonth;
  if (needsNotice) {
    return buildAnnouncement(terms, firstDueDate, addCalendarDays(today, DEBIT_NOTICE_DAYS));
  }
  const isUnchanged =
    duesCents === previous.duesCents &&
    dueDay === previous.dueDay &&
    billingPeriodMonths === previous.billingPeriodMonths;
  return isUnchanged ? null : buildAnnouncement(terms, firstDueDate, previous.earliestDebitDate);
}

export function insertAnnouncements(
  database: Database,
  { communityId, today }: Actor,
  announcements: (Announcement & { setupRef: string })[],
): Promise<void> {
  const rows = announcements.map((announcement) => ({ ...announcement, communityId, announcedOn: today }));
  return insertRows(database, 'autopayAnnouncements', rows);
}

/** A payer who changes the payment method keeps what they were told. */
export async function moveAnnouncements(
  transaction: Transaction,
  fromSetupRef: string,
  toSetupRef: string,
): Promise<void> {
  await transaction
    .updateTable('autopayAnnouncements')
    .set({ setupRef: toSetupRef })
    .where('setupRef', '=', fromSetupRef)
    .execute();
}
