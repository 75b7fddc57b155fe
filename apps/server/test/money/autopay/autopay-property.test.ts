import { addCalendarDays, countDaysBetween, endpoints, setDayOfMonth, toCalendarDate } from '@hoa/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recordCheck, setClock } from '../../support';
import { buildBillingSettings, getNoonInstant } from '../ledger/support';
import { createAutopayUnit, getAutopay, listEmails, runMoneyJobs } from '../payments/support';

const START_DATE = '2027-03-10';
const OPERATION_COUNT = 8;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 3);
const TIMEOUT_MS = RUN_COUNT * 60_000;
const CONSENT = { duesCents: 20000, dueDay: 15, firstMonth: '2027-03-01', noticeEndsOn: START_DATE };
const CHANGE_EMAIL_PATTERN = /\$([\d,.]+) (?:a|every).*The (\d+)\w\w.*Starting:? (\w+ \d{4})/s;

/** Reads the terms from the text that the payer got, not from what the server stored. */
async function readNewAnnouncements({ server, announcements, today }) {
  const emails = await listEmails(server, 'dues are changing');
  for (const { text } of emails.slice(announcements.length - 1)) {
    const [, dollars, dueDay, month] = CHANGE_EMAIL_PATTERN.exec(text);
    announcements.push({
      duesCents: Number(dollars.replace(/\D/g, '')),
      dueDay: Number(dueDay),
      firstMonth: toCalendarDate(new Date(`1 ${month}`)),
      noticeEndsOn: addCalendarDays(today, 10),
    });
  }
}

function expectDebitAsAnnounced({ announcements, today }, { amountCents, autopayPeriodStart }) {
  const applicableAnnouncements = announcements.filter(({ firstMonth }) => firstMonth <= autopayPeriodStart);
  const latestAnnouncement = applicableAnnouncements.at(-1);
  const latestWithNotice = applicableAnnouncements.findLast(({ noticeEndsOn }) => noticeEndsOn <= today);
  for (const { duesCents, dueDay } of [latestAnnouncement, latestWithNotice]) {
    expect(amountCents).toBeLessThanOrEqual(duesCents);
    expect(countDaysBetween(setDayOfMonth(autopayPeriodStart, dueDay), today)).toBeGreaterThanOrEqual(0);
  }
}

async function runJobsAndCheckDebits(state, date) {
  const { server, unit, debitDates } = state;
  const { paymentProcessor } = server.context;
  state.today = date;
  setClock(server, getNoonInstant(state.today));
  const { nextDebit } = await getAutopay(unit);

  await runMoneyJobs(server, state.today);

  const filter = { accountRef: paymentProcessor.defaultAccountRef, since: server.context.clock.getNow() };
  const payments = await paymentProcessor.listConfirmedPayments(filter);
  const debits = payments.filter(({ ownershipId }) => ownershipId === unit.ownershipId);
  expect(debits).toMatchObject(
    nextDebit?.date === state.today ? [{ amountCents: nextDebit.amountCents }] : [],
  );
  for (const debit of debits) {
    expectDebitAsAnnounced(state, debit);
    expect(debitDates.filter((date) => countDaysBetween(date, state.today) < 20)).toEqual([]);
    debitDates.push(state.today);
  }
}

/** Does nothing when the date `dayOffset` days from the next debit has already come. */
async function advanceToNextDebit(state, dayOffset) {
  const { nextDebit } = await getAutopay(state.unit);
  const date = addCalendarDays(nextDebit.date, dayOffset);
  if (date > state.today) {
    await runJobsAndCheckDebits(state, date);
  }
}

async function changeDues(state, { amountCents }) {
  await state.board.call(endpoints.updateUnit, { unitId: state.unit.id, duesCents: amountCents });
  await readNewAnnouncements(state);
}

async function changeSchedule(state, { dueDay, billingPeriodMonths }) {
  await state.board.call(
    endpoints.updateBillingSettings,
    buildBillingSettings({ dueDay, billingPeriodMonths }),
  );
  await readNewAnnouncements(state);
}

/** The server refuses dues for a period that has some. */
function postDuesByHand({ board, unit, today }, { amountCents, dayCount }) {
  const dueDate = addCalendarDays(today, dayCount);
  return board.send(endpoints.createCharge, { unitId: unit.id, type: 'dues', amountCents, dueDate });
}

function payByCheck({ unit, today }, { amountCents }) {
  return recordCheck(unit, { amountCents: Math.ceil(amountCents / 3), receivedOn: today });
}

const operationArbitrary = fc.record({
  applyOperation: fc.constantFrom(changeDues, changeDues, changeSchedule, postDuesByHand, payByCheck),
  // Each operation comes shortly before a debit, where the notice period decides the outcome.
  daysBeforeDebit: fc.integer({ min: 1, max: 12 }),
  downtimeDays: fc.constantFrom(0, 0, 0, 0, 5, 40),
  amountCents: fc.integer({ min: 5000, max: 60000 }),
  dayCount: fc.integer({ min: 1, max: 25 }),
  dueDay: fc.integer({ min: 1, max: 28 }),
  billingPeriodMonths: fc.constantFrom(1, 1, 1, 3),
});

test('autopay never takes more than was announced, or earlier', { timeout: TIMEOUT_MS }, async () => {
  const operationsArbitrary = fc.array(operationArbitrary, {
    minLength: OPERATION_COUNT,
    maxLength: OPERATION_COUNT,
  });
  let debitCount = 0;
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const fixture = await createAutopayUnit({ today: START_DATE, dueDay: CONSENT.dueDay });
    const state = { ...fixture, today: START_DATE, announcements: [CONSENT], debitDates: [] };
    for (const { applyOperation, daysBeforeDebit, downtimeDays, ...values } of operations) {
      await advanceToNextDebit(state, -daysBeforeDebit);
      await applyOperation(state, values);
      await advanceToNextDebit(state, downtimeDays);
    }
    debitCount += state.debitDates.length;
  });

  // Shrinking would replay hundreds of sequences against the database.
  await fc.assert(property, { seed: 20270310, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });

  expect(debitCount).toBeGreaterThan(2 * RUN_COUNT);
});
