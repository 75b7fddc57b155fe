// Random activity for the journal's properties. An operation that the server refuses must change nothing.

import { addCalendarDays, CHARGE_TYPES, endpoints, getMonthRange } from '@hoa/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { reconcileWithoutRecords } from '../../../dev/closing-factories';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { createCharge, createCommunity, createResident, createUnit } from '../../support';
import { pickItem } from '../ledger/model-operations';
import { listBulkCharges } from '../ledger/support';

export const FOUNDING_DATE = '2027-02-10';
export const START_DATE = '2027-03-01';

const OPERATION_COUNT = 70;
const reason = 'Mistake';

/** Units A and B are sold now and then. The owner of C pays online. */
export async function createAssociation(server) {
  const community = await createCommunity(server);
  const units = [];
  for (const label of ['A', 'B', 'C']) {
    units.push(await createUnit(community, { label }));
  }
  await createCharge(units[2], { type: 'other', amountCents: 150000, dueDate: FOUNDING_DATE });
  const payer = await createResident(units[2]);
  return { community, board: community.board, units, payer, saleIds: [], records: new Map() };
}

/** The order does not depend on ids, so the same `index` picks the same entry in two equal communities. */
async function pickEntry({ community }, index, conditions = {}) {
  const entries = await community.server.context.database
    .selectFrom('ledgerEntries')
    .innerJoin('units', 'units.id', 'ledgerEntries.unitId')
    .select('ledgerEntries.id')
    .where('units.communityId', '=', community.id)
    .where((builder) => builder.and(conditions))
    .where('voidedAt', 'is', null)
    .orderBy('label')
    .orderBy('type')
    .orderBy('postedOn')
    .orderBy('sequenceNumber')
    .execute();
  return pickItem(entries, index)?.id ?? community.id;
}

export const LEDGER_OPERATIONS = {
  postCharge: ({ board, units }, { index, type, amountCents, anyDate }) =>
    board.send(endpoints.createCharge, {
      unitId: pickItem(units, index).id,
      type,
      amountCents,
      dueDate: anyDate,
    }),
  postBulkCharge: ({ board }, { amountCents, anyDate }) =>
    board.send(endpoints.createBulkCharge, {
      selection: { type: 'all' },
      memo: 'Roof',
      amountCents,
      dueDate: anyDate,
    }),
  postCredit: ({ board, units }, { index, amountCents }) =>
    board.send(endpoints.createCredit, { unitId: pickItem(units, index).id, amountCents, reason }),
  recordCheck: ({ board, units }, { index, amountCents, pastDate }) =>
    board.send(endpoints.recordOfflinePayment, {
      unitId: pickItem(units, index).id,
      paymentMethod: 'check',
      amountCents,
      receivedOn: pastDate,
    }),
  async payOnline({ community, payer, units }, { amountCents }) {
    const response = await payer.send(endpoints.createPayment, {
      unitId: units[2].id,
      chargeIds: [],
      amountCents,
    });
    if (response.statusCode === 200) {
      const { paymentRef } = response.body;
      await community.server.context.paymentProcessor.confirmIntent(paymentRef, TEST_NUMBERS.approvedCard);
      await payer.call(endpoints.confirmPayment, { paymentRef });
    }
    return response;
  },
  refundOnline: async (association, { index, isChosen }) =>
    association.board.send(endpoints.refundPayment, {
      entryId: await pickEntry(association, index, { kind: 'payment', paymentMethod: 'card' }),
      amountCents: 100,
      isStillOwed: isChosen,
      reason,
    }),
  reverseCheck: async (association, { index, isChosen, pastDate }) =>
    association.board.send(endpoints.reversePayment, {
      entryId: await pickEntry(association, index, { kind: 'payment', paymentMethod: 'check' }),
      ...(isChosen ? { refund: { paymentMethod: 'check' }, isStillOwed: false } : { bankDate: pastDate }),
      reason,
    }),
  voidEntry: async (association, { index }) =>
    association.board.send(endpoints.voidLedgerEntry, {
      entryId: await pickEntry(association, index),
      reason,
    }),
  voidBulkCharge: async ({ board, community }, { index, isChosen }) =>
    board.send(endpoints.voidBulkCharge, {
      bulkChargeId: pickItem(await listBulkCharges(community), index)?.id ?? community.id,
      shouldForgivePeriod: isChosen,
      reason,
    }),
  movePayment: async (association, { index, amountCents }) =>
    association.board.send(endpoints.movePayment, {
      entryId: await pickEntry(association, index, { kind: 'payment' }),
      unitId: pickItem(association.units, amountCents).id,
      reason,
    }),
  async sellUnit({ board, units, saleIds }, { isChosen, pastDate }) {
    const sale = {
      unitId: units[Number(isChosen)].id,
      closingDate: pastDate,
      buyer: { name: 'Ines Duarte' },
    };
    const response = await board.send(endpoints.transferUnit, sale);
    saleIds.push(response.body.id);
    return response;
  },
  undoSale: ({ board, community, saleIds }) =>
    board.send(endpoints.undoSale, { transferId: saleIds.pop() ?? community.id, reason }),
};

const RECORD_BUILDERS = {
  Expense: ({ accounting }, { amountCents, pastDate, index }, [bankAccountId]) => ({
    bankAccountId,
    paidOn: pastDate,
    payeeName: 'GreenLine Lawn',
    lines: ['Landscaping', 'Insurance', 'Landscaping']
      .slice(index % 3)
      .map((name) => ({ glAccountId: accounting.getCategoryId(name), amountCents })),
  }),
  OtherIncome: ({ accounting }, { amountCents, pastDate, index }, [bankAccountId]) => ({
    bankAccountId,
    receivedOn: pastDate,
    glAccountId: accounting.getCategoryId(pickItem(['Interest', 'Landscaping'], index)),
    amountCents,
  }),
  BankTransfer: (_association, { amountCents, pastDate }, [fromBankAccountId, toBankAccountId]) => ({
    fromBankAccountId,
    toBankAccountId,
    transferredOn: pastDate,
    amountCents,
  }),
  async Deposit({ board }, { today }, [bankAccountId]) {
    const { items } = await board.call(endpoints.listUndepositedPayments, { limit: 2 });
    return { bankAccountId, depositedOn: today, paymentIds: items.map(({ id }) => id) };
  },
};

function buildRecord(association, recordName, operation) {
  const { operatingId, reserveId } = association.accounting;
  const bankAccountIds = operation.isChosen ? [operatingId, reserveId] : [reserveId, operatingId];
  return RECORD_BUILDERS[recordName](association, operation, bankAccountIds);
}

/** Sends `input` to the endpoint `${verb}${recordName}`, and keeps `records` equal to the records that are not void. */
async function writeRecord({ board, records }, verb, { recordName, id, input }) {
  const endpoint = endpoints[verb + recordName];
  const idName = endpoint.url.match(/\w+Id/g).at(-1);
  const response = await board.send(endpoint, id === undefined ? input : { ...input, [idName]: id });
  if (response.statusCode === 200 && verb === 'void') {
    records.delete(id);
  } else if (response.statusCode === 200) {
    records.set(response.body.id, { recordName, id: response.body.id, input });
  }
  return response;
}

function pickRecord({ records, community }, index) {
  return pickItem([...records.values()], index) ?? { recordName: 'Expense', id: community.id };
}

export const BANK_OPERATIONS = {
  async createRecord(association, operation) {
    const { recordName } = operation;
    return writeRecord(association, 'create', {
      recordName,
      input: await buildRecord(association, recordName, operation),
    });
  },
  async updateRecord(association, operation) {
    const record = pickRecord(association, operation.index);
    const input = await buildRecord(association, record.recordName, operation);
    return writeRecord(association, 'update', { ...record, input });
  },
  voidRecord: (association, { index }) =>
    writeRecord(association, 'void', { ...pickRecord(association, index), input: { reason } }),
};

/** Closes last month, unless it is closed or before the start. Returns its last day. */
export async function closeLastMonth({ board, accounting }) {
  if (!(await board.call(endpoints.getOpenMonth)).hasEnded) {
    return undefined;
  }
  const { month } = await board.call(endpoints.closeMonth, {
    month: await reconcileWithoutRecords(accounting),
  });
  return getMonthRange(month).endDate;
}

/** Returns the response, and adds the name of an operation that succeeded to `appliedNames`. */
export async function applyOperation(association, operation, { today, appliedNames }) {
  const { name, dayOffset, dayCount } = operation;
  const dates = {
    today,
    anyDate: addCalendarDays(today, dayOffset),
    pastDate: addCalendarDays(today, -dayCount),
  };
  const response = await { ...LEDGER_OPERATIONS, ...BANK_OPERATIONS }[name](association, {
    ...operation,
    ...dates,
  });
  expect(response.statusCode, name).toBeLessThan(500);
  if (response.statusCode < 300) {
    appliedNames.add(name);
  }
  return response;
}

const FREQUENT_NAMES = [
  'advanceClock',
  'advanceClock',
  'advanceClock',
  'recordCheck',
  'recordCheck',
  'createRecord',
  'createRecord',
];

export const operationsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys({ ...LEDGER_OPERATIONS, ...BANK_OPERATIONS }), ...FREQUENT_NAMES),
    recordName: fc.constantFrom(...Object.keys(RECORD_BUILDERS)),
    index: fc.nat(),
    type: fc.constantFrom(...CHARGE_TYPES),
    amountCents: fc.oneof(fc.constant(20000), fc.integer({ min: 100, max: 30000 })),
    dayOffset: fc.integer({ min: -70, max: 70 }),
    dayCount: fc.oneof(fc.constant(0), fc.nat(27), fc.nat(27)),
    isChosen: fc.boolean(),
  }),
  { minLength: OPERATION_COUNT, maxLength: OPERATION_COUNT },
);
