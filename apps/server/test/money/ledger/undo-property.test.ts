import { addCalendarDays } from '@hoa/contract';
import { sortBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { listUnits } from '../../people/roster-import/support';
import { createCommunity, createTestServer, createUnit, getLedger, recordCheck } from '../../support';
import { getNoonInstant, runBillingJobs, setDate } from './support';
import { DUES_CENTS, START_DATE, UNDOABLE_ACTIONS } from './undoable-actions';

// Two communities get the same checks and job runs. One also makes a mistake, and later undoes it.

const SEED = Number(process.env.LEDGER_SEED ?? 20270310);
const RUN_COUNT = Number(process.env.LEDGER_MULTIPLIER ?? 1);
const BILLING_DATES = ['2027-04-01', '2027-04-17', '2027-05-01', '2027-05-17', '2027-06-01', '2027-06-17'];
/** The last unit gets no checks, so that an action can archive it. */
const UNIT_LABELS = ['1', '2', '3', '4'];
/** Things happen on every tenth day, so that the jobs need not run on each. */
const DAYS_PER_STEP = 10;

vi.setConfig({ testTimeout: 30_000 * RUN_COUNT });

function generateDate(minStep, maxStep) {
  return fc
    .integer({ min: minStep, max: maxStep })
    .map((step) => addCalendarDays(START_DATE, step * DAYS_PER_STEP));
}

const checkArbitrary = fc.record({
  unitIndex: fc.nat(UNIT_LABELS.length - 2),
  amountCents: fc.constantFrom(3500, 17500, 20000, 20000, 40000),
  receivedOn: generateDate(0, 9),
});

const scenarioArbitrary = fc.record({
  checks: fc.array(checkArbitrary, { minLength: 6, maxLength: 6 }),
  // From March 10 to April 9, and from then to May 29.
  actionDate: generateDate(0, 3),
  undoDate: generateDate(3, 8),
  amountCents: fc.constantFrom(3500, 20000, 50000),
  dayOffset: fc.integer({ min: -20, max: 20 }),
});

/** `perform` defaults to doing nothing. */
async function createSubject(server, perform) {
  const community = await createCommunity(server);
  const units = await Promise.all(
    UNIT_LABELS.map((label) => createUnit(community, { label, duesCents: DUES_CENTS })),
  );
  return { community, units, perform };
}

/** A late fee is due on the day it posts, which for a fee that comes back is the day of the undo. */
function describeCharge({ type, title, memo, amountCents, dueDate }) {
  return { title, memo, amountCents, dueDate: type === 'late_fee' ? null : dueDate };
}

async function describeLedger(unit) {
  const { items, balanceCents } = await getLedger(unit);
  const charges = items
    .filter(({ kind, status }) => kind === 'charge' && status !== 'void')
    .map(describeCharge);
  return { label: unit.label, balanceCents, charges: sortBy(charges, ['title', 'memo']) };
}

async function describeLedgers({ community }) {
  const units = await listUnits(community);
  return Promise.all(units.map((unit) => describeLedger({ ...unit, community })));
}

async function runDay(server, subjects, scenario, today) {
  setDate(server, today);
  if (today === scenario.actionDate) {
    for (const subject of subjects) {
      subject.undo = await subject.perform?.({ ...scenario, ...subject, today });
    }
  }
  await runBillingJobs(server, today);
  for (const { units, undo } of subjects) {
    for (const { unitIndex, ...check } of scenario.checks.filter(({ receivedOn }) => receivedOn === today)) {
      await recordCheck(units[unitIndex], check);
    }
    if (today === scenario.undoDate) {
      await undo?.();
    }
  }
}

async function expectUndoToMatchControl(action, scenario) {
  const { actionDate, undoDate, checks } = scenario;
  const server = await createTestServer({ now: getNoonInstant(START_DATE) });
  const subject = await createSubject(server, action.perform);
  const control = await createSubject(server, action.performInControl);
  const dates = uniq([
    actionDate,
    undoDate,
    ...BILLING_DATES,
    ...checks.map((check) => check.receivedOn),
  ]).sort();

  for (const today of dates) {
    await runDay(server, [subject, control], scenario, today);
    if (today === undoDate || today === dates.at(-1)) {
      expect(await describeLedgers(subject), today).toEqual(await describeLedgers(control));
    }
  }
}

test.each(UNDOABLE_ACTIONS)(
  '$name followed by its undo leaves the balance, and every later bill, as if it had not happened',
  async (action) => {
    const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
      expectUndoToMatchControl(action, { ...scenario, ...action.dates }),
    );
    const seed = SEED + UNDOABLE_ACTIONS.indexOf(action);

    // Shrinking would replay hundreds of scenarios against the database.
    await fc.assert(property, { seed, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });
  },
);
