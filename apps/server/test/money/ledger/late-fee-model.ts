import { addCalendarDays } from '@hoa/contract';
import { sortBy, sumBy } from 'es-toolkit';

export const LATE_FEE_CENTS = 2500;

const DUES_PRIORITY_DAYS = 10;

export function getPriorityDate({ type, dueDate }) {
  return type === 'dues' ? addCalendarDays(dueDate, -DUES_PRIORITY_DAYS) : dueDate;
}

function getMaxDate(dates) {
  return dates.toSorted().at(-1);
}

/** Each earned fee stands on the day after its grace period, in place of the entry that posted it. */
function listDatedCharges(entries, endDate) {
  const fees = entries
    .filter((entry) => entry.isFeeEarned && !entry.isVoid)
    .map(({ index, lateFeeDate, fee }) => ({
      type: 'late_fee',
      amountCents: LATE_FEE_CENTS,
      postedOn: lateFeeDate,
      dueDate: lateFeeDate,
      index,
      postedFee: fee,
    }));
  const charges = entries.filter((entry) => entry.kind === 'charge' && !entry.isAutomaticFee);
  return sortBy([...charges, ...fees], ['dueDate', 'index']).filter((charge) => charge.postedOn < endDate);
}

function listDebts(entries, endDate) {
  const charges = listDatedCharges(entries, endDate);
  const debts = charges
    .filter((charge) => !charge.isVoid)
    .map((charge) => {
      const { type, dueDate, amountCents } = charge;
      const { index } = charges.find(
        (other) =>
          other === charge ||
          (other.isVoid &&
            other.type === type &&
            other.dueDate === dueDate &&
            other.amountCents >= amountCents),
      );
      const decidedDues = entries.filter(
        (entry) => entry.decidedIndex < index && entry.lateFeeDate <= endDate,
      );
      const refunds = entries.filter(
        (entry) => entry.isRefund && entry.index < index && entry.postedOn < endDate,
      );
      const dates = [
        ...decidedDues.map((dues) => dues.lateFeeDate),
        ...refunds.map((refund) => refund.postedOn),
      ];
      return {
        charges: [charge.postedFee ?? charge],
        isDues: type === 'dues',
        priorityDate: getPriorityDate(charge),
        date: getMaxDate([dueDate, ...dates]),
        index,
        unpaidCents: amountCents,
      };
    });
  return sortBy(debts, [(debt) => !debt.isDues]);
}

/** Whether the money dated within the grace period of `dues` leaves more of them unpaid than is tolerated. */
export function isLateFeeEarned(entries, dues) {
  const debts = listDebts(entries, dues.lateFeeDate);
  const findDebts = (charges) =>
    debts.filter((debt) => debt.charges.some((charge) => charges.includes(charge)));
  let creditCents = 0;

  function payDebts(payableDebts, maxCents = creditCents) {
    const keptCents = creditCents - Math.max(0, maxCents);
    for (const debt of payableDebts) {
      const paidCents = Math.min(creditCents - keptCents, debt.unpaidCents);
      debt.unpaidCents -= paidCents;
      creditCents -= paidCents;
    }
  }

  function applyRefund({ reopenedCharges, amountCents, postedOn, index }) {
    const reopenedDebts = findDebts(reopenedCharges);
    const date = getMaxDate([
      postedOn,
      ...reopenedDebts.filter((debt) => !debt.isDues).map((debt) => debt.date),
    ]);
    debts.push({ charges: reopenedCharges, isDues: false, date, index, unpaidCents: amountCents });
    payDebts(reopenedDebts.filter((debt) => debt.isDues));
    payDebts(date === postedOn ? debts.slice(-1) : []);
  }

  const moneySteps = entries
    .filter((entry) => entry.kind !== 'charge' && !entry.isVoid && entry.postedOn < dues.lateFeeDate)
    .map((entry) => ({ ...entry, date: entry.postedOn }));
  for (const step of sortBy([...debts, ...moneySteps], ['date', 'index'])) {
    if (step.isRefund) {
      applyRefund(step);
    } else if (['payment', 'credit'].includes(step.kind)) {
      creditCents += step.amountCents - step.returnedCents;
      payDebts(findDebts(step.selectedCharges), step.amountCents - step.returnedCents);
    }
    const dueDebts = debts.filter(
      ({ date, index }) => date < step.date || (date === step.date && index <= step.index),
    );
    payDebts(dueDebts.filter((debt) => debt.isDues));
    const comingDues = debts.filter((debt) => debt.isDues && debt.priorityDate <= step.date);
    payDebts(dueDebts, creditCents - sumBy(comingDues, (debt) => debt.unpaidCents));
  }
  const unpaidCents = findDebts([dues])[0].unpaidCents;
  return unpaidCents > LATE_FEE_CENTS || unpaidCents === dues.amountCents;
}
