import { addCalendarDays, getLatestDate } from '@hoa/contract';
import { sortBy, sumBy, uniq } from 'es-toolkit';
import { getPriorityDate, isLateFeeEarned, LATE_FEE_CENTS } from './late-fee-model';

const LATE_FEE_DAY_OFFSET = 16;
const TYPE_ORDER = ['dues', 'special_assessment', 'late_fee', 'other', 'fine'];

/** The order of recording is shared by all ledgers, since a payment keeps its index when it moves. */
let entryCount = 0;

/** One ownership's ledger in memory, with monthly dues. It derives every amount from allocations and shares no money logic with the server. */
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

  sumOpenCents(isIncluded) {
    return sumBy(this.listOpenCharges().filter(isIncluded), (charge) => this.getOutstandingCents(charge));
  }

  getOverdueCents(today) {
    return this.sumOpenCents(({ type, dueDate, lateFeeDate }) =>
      type === 'dues' ? lateFeeDate <= today : dueDate < today,
    );
  }

  listEntriesNewestFirst() {
    return sortBy(this.entries, ['postedOn']).reverse();
  }

  listDuesInMonth(date) {
    return this.entries.filter(
      ({ type, dueDate }) => type === 'dues' && dueDate.startsWith(date.slice(0, 'YYYY-MM'.length)),
    );
  }

  listChargesToPay({ selectedCharges, postedOn }, today) {
    const isDue = (charge) => charge.dueDate <= today;
    const charges = this.listOpenCharges().filter(
      (charge) => isDue(charge) || charge.type === 'dues' || selectedCharges.includes(charge),
    );
    return sortBy(charges, [
      (charge) => !selectedCharges.includes(charge),
      (charge) => !isDue(charge) || getPriorityDate(charge) > postedOn,
      (charge) => (isDue(charge) ? TYPE_ORDER.indexOf(charge.type) : TYPE_ORDER.length),
      'dueDate',
    ]);
  }

  allocateCredit(today) {
    const sources = this.entries.filter((entry) => entry.kind !== 'charge');
    for (const source of sortBy(sources, [(entry) => entry.selectedCharges.length === 0])) {
      for (const charge of this.listChargesToPay(source, today)) {
        const amountCents = Math.min(this.getOutstandingCents(source), this.getOutstandingCents(charge));
        if (amountCents > 0) {
          this.allocations.push({ source, charge, amountCents });
        }
      }
    }
  }

  addEntry(fields, today) {
    const defaults = {
      type: 'other',
      postedOn: today,
      recordedOn: today,
      reversedCents: 0,
      returnedCents: 0,
      isVoid: false,
      selectedCharges: [],
    };
    entryCount += 1;
    const entry = { ...defaults, index: entryCount, ...fields };
    this.entries.push(entry);
    this.allocateCredit(today);
    return entry;
  }

  addCharge(fields, today, graceStartDate = fields.dueDate) {
    const postedOn = fields.dueDate < today ? fields.dueDate : today;
    const lateFeeDate =
      fields.type === 'dues' ? addCalendarDays(graceStartDate, LATE_FEE_DAY_OFFSET) : undefined;
    return this.addEntry({ ...fields, kind: 'charge', postedOn, lateFeeDate }, today);
  }

  addScheduledDues({ amountCents, dueDate }, today) {
    if (this.listDuesInMonth(dueDate).every((dues) => dues.isPeriodBillable)) {
      this.addCharge({ type: 'dues', amountCents, dueDate }, today, today);
    }
  }

  voidEntry(entry, today) {
    entry.isVoid = true;
    this.allocations = this.allocations.filter(({ source, charge }) => source !== entry && charge !== entry);
    this.allocateCredit(today);
  }

  movePayment(payment, targetModel, today) {
    this.entries = this.entries.filter((entry) => entry !== payment);
    this.allocations = this.allocations.filter(({ source }) => source !== payment);
    this.allocateCredit(today);
    targetModel.entries = sortBy([...targetModel.entries, payment], ['index']);
    targetModel.allocateCredit(today);
  }

  /** Records the open entries again, each on its own day, from the oldest of `changedEntries` or the last reversal. */
  reallocateMoney(changedEntries, today) {
    const { entries } = this;
    const startIndex = Math.max(
      Math.min(...changedEntries.map(({ index }) => index)),
      entries.findLast(({ kind }) => kind === 'reversal')?.index ?? 0,
    );
    this.allocations = this.allocations.filter(
      ({ source, charge }) => Math.max(source.index, charge.index) < startIndex,
    );
    const replay = new AccountModel();
    const copies = entries
      .filter((entry) => this.getOutstandingCents(entry) > 0)
      .map((entry) => ({
        ...entry,
        original: entry,
        amountCents: this.getOutstandingCents(entry),
        reversedCents: 0,
        dueDate: entry.isAutomaticFee ? entry.recordedOn : entry.dueDate,
      }));
    const dates = uniq(copies.flatMap(({ recordedOn, dueDate }) => [recordedOn, dueDate]));
    for (const date of dates.filter((candidate) => candidate <= today).sort()) {
      for (const copy of copies.filter(({ recordedOn }) => recordedOn === date)) {
        copy.selectedCharges = copies.filter(({ original }) => copy.selectedCharges.includes(original));
        replay.entries = uniq([...replay.entries, copy, ...copy.selectedCharges]);
        replay.allocateCredit(date);
      }
      replay.allocateCredit(date);
    }
    for (const { source, charge, amountCents } of replay.allocations) {
      this.allocations.push({ source: source.original, charge: charge.original, amountCents });
    }
  }

  reversePayment(payment, { amountCents, isRefund, isStillOwed }, today) {
    const paidCents = Math.max(0, amountCents - this.getOutstandingCents(payment));
    const reopenedCharges = [];
    payment.reversedCents += amountCents;
    payment.returnedCents += isRefund ? 0 : amountCents;
    for (const allocation of this.allocations.filter(({ source }) => source === payment).reverse()) {
      const shortfallCents = -this.getOutstandingCents(payment);
      if (shortfallCents > 0) {
        allocation.amountCents -= Math.min(shortfallCents, allocation.amountCents);
        reopenedCharges.push(allocation.charge);
      }
    }
    this.allocations = this.allocations.filter((allocation) => allocation.amountCents > 0);
    this.addEntry({ kind: 'reversal', amountCents, isRefund, reopenedCharges }, today);
    if (!isStillOwed && paidCents > 0) {
      this.addEntry({ kind: 'credit', amountCents: paidCents, selectedCharges: reopenedCharges }, today);
    }
  }

  /** Decides every fee again, where the server reconsiders only those that a change can affect. */
  applyLateFees(today, { isJob = false } = {}) {
    const isExpired = (dues) => dues.lateFeeDate <= today;
    const allDues = sortBy(
      this.entries.filter(
        (dues) => !dues.isVoid && (dues.decidedIndex !== undefined || (isJob && isExpired(dues))),
      ),
      ['dueDate'],
    );
    for (const dues of sortBy(allDues, ['lateFeeDate'])) {
      dues.isFeeEarned = isExpired(dues) && !dues.fee?.isVoid && isLateFeeEarned(this.entries, dues);
    }
    for (const dues of allDues.filter(({ isFeeEarned, fee }) => !isFeeEarned && fee?.isVoid === false)) {
      this.voidEntry(dues.fee, today);
      dues.fee = undefined;
    }
    for (const dues of allDues.filter(({ isFeeEarned, fee }) => isFeeEarned && !fee)) {
      const recordedOn = getLatestDate(dues.lateFeeDate, dues.recordedOn);
      dues.fee = this.addCharge(
        { type: 'late_fee', amountCents: LATE_FEE_CENTS, dueDate: today, recordedOn, isAutomaticFee: true },
        today,
      );
    }
    for (const dues of allDues) {
      dues.decidedIndex ??= this.entries.at(-1).index;
    }
  }
}
