import {
  addCalendarDays,
  endpoints,
  getZonedInstant,
  type CalendarDate,
  type CollectionLetterKind,
  type EndpointInput,
  type EndpointResponse,
  type LetterSummary,
  type PaymentPlan,
} from '@hoa/contract';
import { createCharge, type UnitHandle } from './factories';
import { buildBoardActor } from './letter-factories';

function getToday({ community }: UnitHandle): CalendarDate {
  return buildBoardActor(community).today;
}

/** Runs `action` with the clock set back by `dayCount` days, and then freezes the clock at the present. */
export async function runDaysAgo<Result>(
  unit: UnitHandle,
  dayCount: number,
  action: () => Promise<Result>,
): Promise<Result> {
  const { clock } = unit.community.server.context;
  const now = clock.getNow();
  clock.freezeAt(getZonedInstant(addCalendarDays(getToday(unit), -dayCount), '12:00', 'America/New_York'));
  const result = await action();
  clock.freezeAt(now);
  return result;
}

/** Adds a $900.00 repair that is `daysOverdue` days overdue. */
export async function createOverdueRepair(unit: UnitHandle, daysOverdue: number): Promise<void> {
  const dueDate = addCalendarDays(getToday(unit), -daysOverdue);
  await createCharge(unit, { type: 'other', memo: 'Water damage repair', amountCents: 90000, dueDate });
}

export function issueCollectionLetter(unit: UnitHandle, kind: CollectionLetterKind): Promise<LetterSummary> {
  return unit.community.board.call(endpoints.issueCollectionLetter, { unitId: unit.id, kind });
}

/** Issues the letter and records its certified mailing, both today. */
export async function mailCollectionLetter(
  unit: UnitHandle,
  kind: CollectionLetterKind,
): Promise<LetterSummary> {
  const letter = await issueCollectionLetter(unit, kind);
  await unit.community.board.call(endpoints.createMailing, {
    letterIds: [letter.id],
    mailedOn: letter.issuedOn,
    method: 'certified',
    trackingNumber: '9407 1000 0000 0000 0042 17',
  });
  return letter;
}

/** Mails both letters so long ago that a referral is allowed. `unit` must be at least 110 days overdue. */
export async function createExpiredFinalNotice(unit: UnitHandle): Promise<LetterSummary> {
  await runDaysAgo(unit, 80, () => mailCollectionLetter(unit, 'past_due_letter'));
  return runDaysAgo(unit, 47, () => mailCollectionLetter(unit, 'final_notice'));
}

export function createReferral(unit: UnitHandle): Promise<EndpointResponse<typeof endpoints.createReferral>> {
  return unit.community.board.call(endpoints.createReferral, {
    unitId: unit.id,
    voteDate: getToday(unit),
    attorneyName: 'Alder & Finch LLP',
  });
}

/** By default the plan has six installments, from today. */
export function startPaymentPlan(
  unit: UnitHandle,
  fields: Partial<EndpointInput<typeof endpoints.createPaymentPlan>> = {},
): Promise<PaymentPlan> {
  return unit.community.board.call(endpoints.createPaymentPlan, {
    unitId: unit.id,
    installmentCount: 6,
    firstDueDate: getToday(unit),
    ...fields,
  });
}

export function placeHold(
  unit: UnitHandle,
  fields: Partial<EndpointInput<typeof endpoints.setCollectionHold>> = {},
): Promise<EndpointResponse<typeof endpoints.setCollectionHold>> {
  return unit.community.board.call(endpoints.setCollectionHold, {
    unitId: unit.id,
    reason: 'attorney',
    startDate: getToday(unit),
    ...fields,
  });
}
