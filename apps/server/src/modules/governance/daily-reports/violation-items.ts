import {
  countDaysBetween,
  formatUnitName,
  getPendingHearing,
  getStepLabel,
  isPastCureDate,
  joinDetails,
} from '@hoa/contract';
import { lowerFirst } from 'es-toolkit';
import type { ActiveViolation } from '../../property/violations';
import { formatAge, type ReportItem } from './item-builders';

export const CURE_LEAD_DAYS = 3;
const HEARING_LEAD_DAYS = 7;

function buildCureItems({
  id,
  status,
  category,
  unitLabel,
  cureBy,
  facts,
  nextStep,
}: ActiveViolation): ReportItem[] {
  const ageDays = countDaysBetween(cureBy, facts.today);
  const isPassed = isPastCureDate(cureBy, facts.today);
  // The owner's time does not run until the notice is delivered.
  if (facts.notice?.deliveredOn === null || ageDays < -CURE_LEAD_DAYS) {
    return [];
  }
  const detail = joinDetails([
    formatUnitName(unitLabel),
    `${isPassed ? 'fix was due' : 'fix due'} ${formatAge(ageDays)}`,
    isPassed && lowerFirst(getStepLabel(nextStep)),
  ]);
  const kind = isPassed ? 'cure_passed' : 'cure_due';
  return [{ kind, refId: id, recordStatus: status, title: category, detail, ageDays: Math.max(ageDays, 0) }];
}

/** Returns at most one item: for the report of a fix, or else the hearing, or else the cure date. */
export function buildViolationItems(violation: ActiveViolation): ReportItem[] {
  const { facts, nextStep } = violation;
  const { fixReport, today } = facts;
  const hearing = getPendingHearing(facts);
  const item = {
    refId: violation.id,
    title: violation.category,
    detail: joinDetails([formatUnitName(violation.unitLabel), lowerFirst(getStepLabel(nextStep))]),
  };
  if (fixReport !== null) {
    return [{ ...item, kind: 'fix_reported', ageDays: countDaysBetween(fixReport.reportedOn, today) }];
  }
  if (hearing === null) {
    return buildCureItems(violation);
  }
  const ageDays = countDaysBetween(nextStep.date ?? hearing.request?.date ?? today, today);
  const recordStatus = hearing.schedule === null ? 'requested' : 'scheduled';
  return nextStep.status === 'waiting' && ageDays < -HEARING_LEAD_DAYS
    ? []
    : [{ ...item, kind: 'hearing', recordStatus, ageDays: Math.max(ageDays, 0) }];
}
