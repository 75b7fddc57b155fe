import { addCalendarDays, endpoints } from '@hoa/contract';
import { expect } from 'vitest';
import { importLines } from '../../people/roster-import/support';
import { removeUnit, restoreUnit } from '../../people/unit-removal/support';
import {
  archiveUnit,
  createBulkCharge,
  createCharge,
  createUnit,
  recordCheck,
  sellUnit,
} from '../../support';
import {
  listBulkCharges,
  listCharges,
  setAllDues,
  updateBillingSettings,
  voidEntry,
  voidLatestBulkCharge,
} from './support';

export const START_DATE = '2027-03-10';
export const DUES_CENTS = 20000;

/** Dues that are billed again get a new grace period, which equals the first only on their due date. */
const DUES_RUN_DATES = { actionDate: '2027-04-30', undoDate: '2027-05-01' };

/** Calls `createEntry` for each of `units`, and returns a function that voids the entries one by one. */
async function postToEachUnit(units, createEntry) {
  const entries = await Promise.all(units.map(createEntry));
  return () => Promise.all(entries.map((entry) => voidEntry(units[0], entry)));
}

function voidBulkCharge({ board }, { id }) {
  return board.call(endpoints.voidBulkCharge, { bulkChargeId: id, reason: 'Mistake' });
}

function recordCheckOfLastUnit({ units, today, amountCents }) {
  return recordCheck(units.at(-1), { amountCents, receivedOn: today });
}

/**
 * `perform({ community, units, today, amountCents, dayOffset })` makes the mistake before the day's jobs run, and
 * returns the function that undoes it. Optional: `dates` replaces the random `actionDate` and `undoDate`, and
 * `performInControl` is the counterpart of `perform` for the community that makes no mistake.
 */
export const UNDOABLE_ACTIONS = [
  {
    name: 'a charge',
    perform: ({ units, today, amountCents, dayOffset }) =>
      postToEachUnit(units, (unit) =>
        createCharge(unit, { type: 'other', amountCents, dueDate: addCalendarDays(today, dayOffset) }),
      ),
  },
  {
    name: 'dues posted ahead by hand',
    perform: ({ units, amountCents }) =>
      postToEachUnit(units, (unit) =>
        createCharge(unit, { type: 'dues', amountCents, dueDate: '2027-06-01' }),
      ),
  },
  {
    name: 'a payment',
    perform: ({ units, today, amountCents }) =>
      postToEachUnit(units, (unit) => recordCheck(unit, { amountCents, receivedOn: today })),
  },
  {
    name: 'a credit',
    perform: ({ community, units, amountCents }) =>
      postToEachUnit(units, (unit) =>
        community.board.call(endpoints.createCredit, { unitId: unit.id, amountCents, reason: 'Goodwill' }),
      ),
  },
  {
    name: 'a charge to many units',
    async perform({ community, today, amountCents, dayOffset }) {
      const dueDate = addCalendarDays(today, dayOffset);
      const bulkCharge = await createBulkCharge(community, {
        type: 'special_assessment',
        amountCents,
        dueDate,
      });
      return () => voidBulkCharge(community, bulkCharge);
    },
  },
  {
    name: 'a dues run with wrong amounts',
    dates: DUES_RUN_DATES,
    async perform({ community, amountCents }) {
      await setAllDues(community, DUES_CENTS + amountCents);
      return async () => {
        await setAllDues(community, DUES_CENTS);
        await voidLatestBulkCharge(community, { shouldForgivePeriod: false });
      };
    },
  },
  {
    name: 'a dues run with a wrong period',
    dates: DUES_RUN_DATES,
    async perform({ community }) {
      await updateBillingSettings(community.board, { billingPeriodMonths: 12 });
      return async () => {
        await updateBillingSettings(community.board, { billingPeriodMonths: 1 });
        await voidLatestBulkCharge(community, { shouldForgivePeriod: false });
      };
    },
  },
  {
    name: 'a dues run for a month without dues',
    dates: { actionDate: '2027-04-30', undoDate: '2027-05-20' },
    perform:
      ({ community }) =>
      () =>
        voidLatestBulkCharge(community, { shouldForgivePeriod: true }),
    async performInControl({ community }) {
      await setAllDues(community, 0);
      return () => setAllDues(community, DUES_CENTS);
    },
  },
  {
    name: 'an import of opening balances',
    async perform({ community, units, amountCents }) {
      const lines = units.map(
        ({ label }, index) => `${label},,,,${(index % 2 === 0 ? amountCents : -amountCents) / 100}`,
      );
      const { body } = await importLines(community, lines, { asOfDate: '2027-03-01' });
      expect(body.owedCents + body.creditCents).toBe(amountCents * units.length);
      const [bulkCharge] = await listBulkCharges(community);
      return () => voidBulkCharge(community, bulkCharge);
    },
  },
  {
    name: 'moving a payment',
    async perform(scenario) {
      const { community, units } = scenario;
      const { id: entryId } = await recordCheckOfLastUnit(scenario);
      const moveTo = (unit) =>
        community.board.call(endpoints.movePayment, { entryId, unitId: unit.id, reason: 'Mistake' });
      await moveTo(units[0]);
      return () => moveTo(units.at(-1));
    },
    async performInControl(scenario) {
      await recordCheckOfLastUnit(scenario);
    },
  },
  {
    name: 'a sale',
    // It moves April's dues, which have a late fee, and is undone before the buyer is billed for May.
    dates: { actionDate: '2027-04-19', undoDate: '2027-04-29' },
    async perform(scenario) {
      const { community, units } = scenario;
      const check = await recordCheckOfLastUnit(scenario);
      const sale = await sellUnit(units.at(-1), '2027-03-20', { paymentIds: [check.id] });
      return () => community.board.call(endpoints.undoSale, { transferId: sale.id, reason: 'Mistake' });
    },
    async performInControl(scenario) {
      await recordCheckOfLastUnit(scenario);
    },
  },
  {
    name: 'adding a unit',
    async perform({ community }) {
      const unit = await createUnit(community, { label: 'Total' });
      return async () => {
        for (const dues of await listCharges(unit, 'dues')) {
          await voidEntry(unit, dues, { shouldVoidLateFee: true });
        }
        await removeUnit(unit);
      };
    },
  },
  {
    name: 'archiving a unit',
    dates: { actionDate: START_DATE, undoDate: '2027-04-01' },
    async perform({ units }) {
      const unit = units.at(-1);
      await archiveUnit(unit);
      return () => restoreUnit(unit, { shouldBillMissedDues: true });
    },
  },
];
