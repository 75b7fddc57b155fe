import { getUnixTime } from 'date-fns/getUnixTime';
import { sumBy } from 'es-toolkit';
import { getProcessingFeeCents } from '../../../dev/fakes/fake-balance';

const FAILED_DEBIT_FEE_CENTS = 400;

/** The balance transactions and payouts of the objects in `state`. */
export function createStripeBalance({ objects, createObject, listObjects }) {
  /** `source` is the object that causes the transaction, or only its `account`. */
  function addBalanceTransaction(source, category, amount, fields = {}) {
    return createObject('txn', {
      object: 'balance_transaction',
      account: source.account,
      source: source.id ?? null,
      type: category,
      reporting_category: category,
      amount,
      fee: 0,
      description: null,
      ...fields,
    });
  }

  const getBalanceCents = (accountRef) =>
    sumBy(listObjects('balance_transaction'), ({ account, amount, fee }) =>
      account === accountRef ? amount - fee : 0,
    );

  return {
    addBalanceTransaction,
    getBalanceCents,

    /** A bank debit is on the balance from its start, and comes off again if it fails. */
    addCharge({ id, account, amount, latest_charge: chargeRef }) {
      const charge = Object.assign(objects.get(chargeRef), { account, payment_intent: id });
      const fee = getProcessingFeeCents(amount, charge.payment_method_details.type !== 'card');
      addBalanceTransaction(charge, 'charge', amount, { fee });
    },
    addChargeFailure({ amount, latest_charge: chargeRef }) {
      addBalanceTransaction(objects.get(chargeRef), 'charge_failure', -amount, {
        fee: FAILED_DEBIT_FEE_CENTS,
      });
    },

    /** Pays out the whole balance, which can be negative. */
    createPayout(account, arrivalDate) {
      const amount = getBalanceCents(account);
      const fields = { account, amount, arrival_date: getUnixTime(`${arrivalDate}T00:00:00Z`) };
      const payout = createObject('po', { object: 'payout', ...fields });
      addBalanceTransaction(payout, 'payout', -amount);
      return payout;
    },
    failPayout(payoutRef) {
      const payout = objects.get(payoutRef);
      addBalanceTransaction(payout, 'payout_reversal', payout.amount, { type: 'payout_failure' });
    },
  };
}
