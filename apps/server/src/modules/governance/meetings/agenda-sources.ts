import {
  countDaysBetween,
  formatCents,
  formatCount,
  formatHearingSchedule,
  formatRecentDate,
  formatUnitName,
  getCalendarDate,
  getDebtCollectionNextStep,
  getPendingHearing,
  getStepLabel,
  isPastCureDate,
  joinDetails,
  type AgendaItem,
  type Instant,
  type RequestCategory,
} from '@hoa/contract';
import { sortBy } from 'es-toolkit';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listDebtCollections } from '../../money/debt-collections';
import { listOverdueOwnerships } from '../../money/ledger';
import { listOpenApplications } from '../../property/applications';
import { listOpenRequests } from '../../property/requests';
import { listActiveViolations, type ActiveViolation } from '../../property/violations';
import { listDueDeadlines } from '../deadlines';
import { listUpcomingEvents } from '../events';

const MIN_DAYS_OVERDUE = 61;
const PUBLIC_REQUEST_CATEGORIES: RequestCategory[] = ['common_area', 'landscaping'];

/** `isConfidential` is the default, which applies until the board marks the item. */
export type OpenItem = Omit<AgendaItem, 'id' | 'revision' | 'note'>;

/** Only the board can file a request without a unit, so every request that a resident wrote starts confidential. */
async function listRequestItems(database: Database, member: Member): Promise<OpenItem[]> {
  const requests = await listOpenRequests(database, member.communityId);
  return requests.toReversed().map(({ id, title, category, unitLabel, assignee, createdAt }) => {
    const ageDays = countDaysBetween(getCalendarDate(createdAt, member.timeZone), member.today);
    const isAlwaysConfidential = !PUBLIC_REQUEST_CATEGORIES.includes(category);
    const detail = joinDetails([
      unitLabel !== null && formatUnitName(unitLabel),
      ageDays > 0 ? `Open ${formatCount(ageDays, 'day')}` : 'New request',
      assignee,
    ]);
    return {
      kind: 'request',
      refId: id,
      ownershipId: null,
      summary: title,
      detail,
      isConfidential: isAlwaysConfidential || unitLabel !== null,
      isAlwaysConfidential,
    };
  });
}

async function listApplicationItems(database: Database, member: Member): Promise<OpenItem[]> {
  const applications = await listOpenApplications(database, member);
  return applications.map(({ id, title, unitLabel, nextStep }) => ({
    kind: 'application',
    refId: id,
    ownershipId: null,
    summary: title,
    detail: joinDetails([formatUnitName(unitLabel), nextStep && getStepLabel(nextStep)]),
    isConfidential: true,
    isAlwaysConfidential: false,
  }));
}

async function listEventItems(database: Database, member: Member): Promise<OpenItem[]> {
  const events = await listUpcomingEvents(database, member, { status: 'draft' });
  return events.map(({ id, title }) => ({
    kind: 'event',
    refId: id,
    ownershipId: null,
    summary: title,
    detail: 'Not published yet',
    isConfidential: true,
    isAlwaysConfidential: false,
  }));
}

function describeViolationItem({ cureBy, facts, nextStep }: ActiveViolation): string {
  const hearing = getPendingHearing(facts);
  if (hearing?.schedule && nextStep.status === 'waiting') {
    return `Hearing on ${formatHearingSchedule(hearing.schedule)}`;
  }
  const lateness = `${formatCount(countDaysBetween(cureBy, facts.today), 'day')} past the fix-by date`;
  const isDelivered = facts.notice?.deliveredOn !== null;
  return joinDetails([hearing === null && isDelivered && lateness, getStepLabel(nextStep)]);
}

/** Lists the violations that are past their cure date or have a pending hearing. */
async function listViolationItems(database: Database, member: Member): Promise<OpenItem[]> {
  const violations = (await listActiveViolations(database, member)).filter(
    ({ cureBy, facts }) => isPastCureDate(cureBy, member.today) || getPendingHearing(facts) !== null,
  );
  return sortBy(violations, ['cureBy']).map((violation) => ({
    kind: 'violation',
    refId: violation.id,
    ownershipId: null,
    summary: joinDetails([formatUnitName(violation.unitLabel), violation.category]),
    detail: describeViolationItem(violation),
    isConfidential: true,
    isAlwaysConfidential: true,
  }));
}

/** The oldest charge qualifies an account. Its amount is everything overdue, as on the dashboard. */
async function listOverdueItems(database: Database, member: Member): Promise<OpenItem[]> {
  const ownerships = await listOverdueOwnerships(database, member);
  const debtors = ownerships.filter(({ daysOverdue }) => daysOverdue >= MIN_DAYS_OVERDUE);
  return (await listDebtCollections(database, member.today, debtors)).map((collection) => {
    const { unitId, ownershipId, unitLabel, overdueCents, daysOverdue, isFormerOwner } = collection;
    const nextStep = getDebtCollectionNextStep(collection, 'board');
    return {
      kind: 'overdue_account',
      refId: unitId,
      ownershipId,
      summary: joinDetails([formatUnitName(unitLabel), formatCents(overdueCents)]),
      detail: joinDetails([
        `${formatCount(daysOverdue, 'day')} overdue`,
        isFormerOwner && 'Former owner',
        nextStep && getStepLabel(nextStep),
      ]),
      isConfidential: true,
      isAlwaysConfidential: true,
    };
  });
}

/** Returns one item for each record that the board should discuss, with one query per kind. */
export async function listOpenItems(database: Database, member: Member): Promise<OpenItem[]> {
  const itemLists = await Promise.all([
    listRequestItems(database, member),
    listApplicationItems(database, member),
    listEventItems(database, member),
    listViolationItems(database, member),
    listOverdueItems(database, member),
  ]);
  return itemLists.flat();
}

/** A deadline is listed if its lead time begins by the day of the meeting. */
export async function listDeadlineItems(
  database: Database,
  { communityId, timeZone, today }: Member,
  meetingDate: Instant,
): Promise<OpenItem[]> {
  const deadlines = await listDueDeadlines(database, communityId, getCalendarDate(meetingDate, timeZone));
  return deadlines.map(({ id, title, dueOn, assigneeOffice }) => ({
    kind: 'deadline',
    refId: id,
    ownershipId: null,
    summary: title,
    detail: joinDetails([`Due ${formatRecentDate(dueOn, today)}`, assigneeOffice]),
    isConfidential: true,
    isAlwaysConfidential: true,
  }));
}
