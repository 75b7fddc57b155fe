import { addCalendarDays } from '@hoa/contract';
import { sortBy, sumBy } from 'es-toolkit';

const LATE_FEE_CENTS = 2500;
const LATE_FEE_DAY_OFFSET = 16;
const TYPE_ORDER = ['dues', 'special_assessment', 'late_fee', 'other', 'fine'];

/** One unit's ledger in memory, with monthly dues. It derives every amount from allocations and shares no money logic with the server. */
export class AccountModel {
  entries = [];
  allocations = [];

  getOutstandingCents(entry) {
    if (entry.isVoid || entry.kind === 'reversal') {
      return 0;
    }
    const allocations = this.allocations.filter(({ source, charge }) => source === entry || charge === entry);
    return (
      entry.amountCents - entry.reversedCents - sumBy(allocations, (allocation) => allocation.amountCents)
    );
  }

  getBalanceCents() {
    const entries = this.entries.filter((entry) => !entry.isVoid);
    return sumBy(entries, ({ kind, amountCents }) =>
      ['charge', 'reversal'].includes(kind) ? amountCents : -amountCents,
    );
  }

  listOpenCharges() {
    return this.entries.filter((entry) => entry.kind === 'charge' && this.getOutstandingCents(entry) > 0);
  }

  getOverdueCents(today) {
    const overdueCharges = this.listOpenCharges().filter((charge) => charge.dueDate < today);
    return sumBy(overdueCharges, (charge) => this.getOutstandingCents(charge));
  }

  listEntriesNewestFirst() {
    return sortBy(this.entries, ['postedOn']).reverse();
  }

  listDuesInMonth(date) {
    return this.entries.filter(
      ({ type, dueDate }) => type === 'dues' && dueDate.startsWith(date.slice(0, 'YYYY-MM'.length)),
    );
  }

  allocateCredit(today) {
    const getRank = (charge) =>
      charge.dueDate <= today ? TYPE_ORDER.indexOf(charge.type) : TYPE_ORDER.length;
    for (const source of this.entries.filter((entry) => entry.kind !== 'charge')) {
      for (const charge of sortBy(this.listOpenCharges(), [getRank, 'dueDate'])) {
        const amountCents = Math.min(this.getOutstandingCents(source), this.getOutstandingCents(charge));
        if (amountCents > 0) {
          this.allocations.push({ source, charge, amountCents });
        }
      }
    }
  }

  addEntry(fields, today) {
    const entry = { type: 'other', postedOn: today, reversedCents: 0, isVoid: false, ...fields };
    this.entries.push(entry);
    this.allocateCredit(today);
    return entry;
  }

  addCharge(fields, today) {
    return this.addEntry(
      { ...fields, kind: 'charge', postedOn: fields.dueDate < today ? fields.dueDate : today },
      today,
    );
  }

  addPayment({ amountCents, receivedOn }, today) {
    const payment = this.addEntry({ kind: 'payment', amountCents, postedOn: receivedOn }, today);
    const paidCharges = this.allocations
      .filter(({ source }) => source === payment)
      .map(({ charge }) => charge);
    for (const dues of paidCharges.filter((charge) => charge.fee?.isVoid === false)) {
      const sources = this.allocations.filter(({ charge }) => charge === dues).map(({ source }) => source);
      const isTimely = sources.every(
        ({ postedOn }) => postedOn < addCalendarDays(dues.dueDate, LATE_FEE_DAY_OFFSET),
      );
      if (isTimely && this.getOutstandingCents(dues) === 0) {
        this.voidEntry(dues.fee, today);
      }
    }
  }

  voidEntry(entry, today) {
    entry.isVoid = true;
    this.allocations = this.allocations.filter(({ source, charge }) => source !== entry && charge !== entry);
    this.allocateCredit(today);
  }

  reversePayment(payment, amountCents, today) {
    payment.reversedCents += amountCents;
    for (const allocation of this.allocations.filter(({ source }) => source === payment).reverse()) {
      const shortfallCents = Math.max(0, -this.getOutstandingCents(payment));
      allocation.amountCents -= Math.min(shortfallCents, allocation.amountCents);
    }
    this.allocations = this.allocations.filter((allocation) => allocation.amountCents > 0);
    this.addEntry({ kind: 'reversal', amountCents }, today);
  }

  addLateFees(today) {
    const openDues = this.listOpenCharges().filter((charge) => charge.type === 'dues' && !charge.fee);
    for (const dues of sortBy(openDues, ['dueDate'])) {
      const outstandingCents = this.getOutstandingCents(dues);
      const isSmallRemainder = outstandingCents < dues.amountCents && outstandingCents <= LATE_FEE_CENTS;
      if (addCalendarDays(dues.dueDate, LATE_FEE_DAY_OFFSET) <= today && !isSmallRemainder) {
        dues.fee = this.addCharge({ type: 'late_fee', amountCents: LATE_FEE_CENTS, dueDate: today }, today);
      }
    }
  }
}
