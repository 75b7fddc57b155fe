import { randomUUID } from 'node:crypto';
import { decideLateFees, type BillingPeriod, type CalendarDate, type LateFeeEntry } from '@hoa/contract';
import { maxBy } from 'es-toolkit';
import type { Database } from '../../../db/connection';
import { listDatedEntries, listFeeConditions } from './late-fee-inputs';
import { selectDuesToReview } from './late-fee-reviews';
import type { NewCharge } from './posting';

type FutureCharge = Pick<NewCharge, 'type' | 'amountCents' | 'dueDate' | 'period' | 'lateFee'>;

interface ForecastLateFee extends BillingPeriod {
  date: CalendarDate;
  /** Negative when the job is going to remove or lower a fee. */
  amountCents: number;
}

function toFutureEntry(
  { type, amountCents, dueDate, period, lateFee }: FutureCharge,
  sequenceNumber: number,
): LateFeeEntry {
  return {
    id: randomUUID(),
    sequenceNumber,
    kind: 'charge',
    type,
    amountCents,
    date: dueDate,
    dueDate,
    periodStart: period?.periodStart ?? null,
    periodEnd: period?.periodEnd ?? null,
    lateFeeDate: lateFee?.date ?? null,
    lateFeeCents: lateFee?.amountCents ?? null,
    decidedSequenceNumber: null,
    duesChargeId: null,
    chargeIds: [],
    reversalType: null,
    reversedPaymentId: null,
    isVoid: false,
    isVoidedAutomatically: false,
  };
}

/**
 * Returns what the late-fee job adds by `endDate` if `futureCharges` are posted in their order and nothing is paid.
 * A processing payment therefore counts as failed. It writes nothing.
 */
export async function forecastLateFees(
  database: Database,
  ownershipId: string,
  futureCharges: FutureCharge[],
  endDate: CalendarDate,
): Promise<ForecastLateFee[]> {
  const postedEntries = await listDatedEntries(database, [ownershipId]);
  const pendingDues = await selectDuesToReview(database, endDate)
    .select('id')
    .where('ownershipId', '=', ownershipId)
    .execute();
  const [conditions] = await listFeeConditions(database, [ownershipId]);
  if (conditions === undefined) {
    throw new Error(`Ownership does not exist: ownershipId=${ownershipId}`);
  }

  const lastSequenceNumber = maxBy(postedEntries, (entry) => entry.sequenceNumber)?.sequenceNumber ?? 0;
  const futureEntries = futureCharges.map((charge, index) =>
    toFutureEntry(charge, lastSequenceNumber + 1 + index),
  );
  const entries = [...postedEntries, ...futureEntries];
  const duesIds = [...pendingDues, ...futureEntries].map(({ id }) => id);
  const decisions = decideLateFees({
    ...conditions,
    isPaymentProcessing: false,
    entries,
    duesIds,
    today: endDate,
  });

  return [...decisions].flatMap(({ duesId, feeCents, postedFee }) => {
    const { lateFeeDate: date, periodStart, periodEnd } = entries.find(({ id }) => id === duesId) ?? {};
    const amountCents = feeCents - (postedFee?.amountCents ?? 0);
    return amountCents !== 0 && date && periodStart && periodEnd
      ? { date, periodStart, periodEnd, amountCents }
      : [];
  });
}
