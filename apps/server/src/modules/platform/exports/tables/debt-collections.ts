import { COLLECTION_STEP_NAMES, HOLD_REASON_LABELS } from '@hoa/contract';
import { upperFirst } from 'es-toolkit';
import { formatBoolean, toDollars } from '../../../../csv';
import { defineCsvExport } from '../csv-export';
import { formatEnumValue, selectAuthorship, selectUnitLabel } from './cells';

const collectionStepExport = defineCsvExport({
  entryPath: 'Money/Collection steps.csv',
  table: 'collectionSteps',
  selectRows: (database) =>
    database
      .selectFrom('collectionSteps')
      .selectAll()
      .select([selectUnitLabel('collectionSteps.ownershipId'), ...selectAuthorship('collectionSteps')])
      .orderBy('sequenceNumber'),
  columns: {
    Unit: (row) => row.unitLabel,
    Step: (row) => upperFirst(COLLECTION_STEP_NAMES[row.kind]),
    Date: (row) => row.takenOn,
    'Past due': (row) => toDollars(row.amountCents),
    "Board's vote": (row) => row.voteDate,
    Attorney: (row) => row.attorneyName,
    'Taken by': (row) => row.authorName,
    Withdrawn: (row) => row.withdrawnOn,
    'Withdrawal reason': (row) => row.withdrawalReason,
    'Account ID': (row) => row.ownershipId,
  },
});

const paymentPlanExport = defineCsvExport({
  entryPath: 'Money/Payment plans.csv',
  table: 'paymentPlans',
  selectRows: (database) =>
    database
      .selectFrom('paymentPlans')
      .selectAll()
      .select([selectUnitLabel('paymentPlans.ownershipId'), ...selectAuthorship('paymentPlans')])
      .orderBy('sequenceNumber'),
  columns: {
    Unit: (row) => row.unitLabel,
    Started: (row) => row.startDate,
    'Started by': (row) => row.authorName,
    Total: (row) => toDollars(row.totalCents),
    'Monthly payments': (row) => row.installmentCount,
    'First payment': (row) => row.firstDueDate,
    Status: (row) => formatEnumValue(row.status),
    Ended: (row) => row.endedOn,
    'Account ID': (row) => row.ownershipId,
  },
});

const collectionHoldExport = defineCsvExport({
  entryPath: 'Money/Holds.csv',
  table: 'collectionHolds',
  selectRows: (database) =>
    database
      .selectFrom('collectionHolds')
      .selectAll()
      .select([selectUnitLabel('collectionHolds.ownershipId'), ...selectAuthorship('collectionHolds')])
      .orderBy('createdAt'),
  columns: {
    Unit: (row) => row.unitLabel,
    Reason: (row) => HOLD_REASON_LABELS[row.reason],
    From: (row) => row.startDate,
    Placed: (row) => row.placedOn,
    'Placed by': (row) => row.authorName,
    Lifted: (row) => row.liftedOn,
    'Placed by mistake': (row) => formatBoolean(row.isMistake),
    'Account ID': (row) => row.ownershipId,
  },
});

export const DEBT_COLLECTION_EXPORTS = [collectionStepExport, paymentPlanExport, collectionHoldExport];
