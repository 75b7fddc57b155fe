import { describe, expect, test } from 'vitest';
import { addCalendarDays, addCalendarMonths, decideLateFees, getMonthStart } from '../src';

const EMPTY_FIELDS = {
  type: 'other',
  isVoid: false,
  dueDate: null,
  periodStart: null,
  periodEnd: null,
  lateFeeDate: null,
  lateFeeCents: null,
  decidedSequenceNumber: null,
  duesChargeId: null,
  isVoidedAutomatically: false,
  chargeIds: [],
  reversalType: null,
  reversedPaymentId: null,
};

function buildCharge(id, dueDate, amountCents, fields) {
  return { id, kind: 'charge', date: dueDate, dueDate, amountCents, ...fields };
}

/** $200 of dues with 15 days of grace and a $25 fee. */
function buildDues(id, dueDate, { monthCount = 1, ...fields } = {}) {
  return buildCharge(id, dueDate, 20000, {
    type: 'dues',
    periodStart: getMonthStart(dueDate),
    periodEnd: addCalendarMonths(getMonthStart(dueDate), monthCount),
    lateFeeDate: addCalendarDays(dueDate, 16),
    lateFeeCents: 2500,
    ...fields,
  });
}

function buildPayment(date, amountCents, fields) {
  return { id: 'check', kind: 'payment', date, amountCents, ...fields };
}

function buildReversal(reversalType, date, amountCents, chargeIds = []) {
  return {
    id: reversalType,
    kind: 'reversal',
    reversalType,
    reversedPaymentId: 'check',
    date,
    amountCents,
    chargeIds,
  };
}

const MARCH = buildDues('march', '2027-03-01');
const APRIL = buildDues('april', '2027-04-01');
const MARCH_FEE = buildCharge('fee', '2027-03-17', 2500, { type: 'late_fee', duesChargeId: 'march' });
const FINE = buildCharge('fine', '2027-01-05', 10000, { type: 'fine' });
const ASSESSMENT = buildCharge('roof', '2027-10-01', 150000, { date: '2027-01-20' });

/** Decides all dues among `entries`, which are in the order of recording. */
function decideAllDues(entries, options) {
  const decisions = decideLateFees({
    entries: entries.map((entry, sequenceNumber) => ({ ...EMPTY_FIELDS, sequenceNumber, ...entry })),
    duesIds: entries.map((entry) => entry.id),
    today: '2027-06-01',
    isPaymentProcessing: false,
    feeFreeRanges: [],
    limitSettings: { stateCode: null, associationType: null, liftedLimits: [] },
    ...options,
  });
  return [...decisions];
}

function listLateDuesIds(entries, options) {
  return decideAllDues(entries, options)
    .filter((decision) => decision.feeCents > 0)
    .map((decision) => decision.duesId);
}

test.each([
  ['2027-03-16', { feeCents: 0, isFinal: false }],
  ['2027-03-17', { feeCents: 2500, isFinal: true }],
])('on %s, decides %j for unpaid dues of March 1', (today, expectedDecision) => {
  expect(decideAllDues([MARCH], { today })).toMatchObject([expectedDecision]);
});

test.each([
  ['2027-03-16', 20000, []],
  ['2027-03-17', 20000, ['march']],
  ['2027-03-16', 17500, []],
  ['2027-03-16', 17499, ['march']],
])('a payment dated %s of %i cents leaves %j late', (date, amountCents, expectedIds) => {
  expect(listLateDuesIds([MARCH, buildPayment(date, amountCents)])).toEqual(expectedIds);
});

test('counts a credit like a payment', () => {
  expect(listLateDuesIds([MARCH, buildPayment('2027-03-10', 20000, { kind: 'credit' })])).toEqual([]);
});

test('does not count a void payment', () => {
  expect(listLateDuesIds([MARCH, buildPayment('2027-03-10', 20000, { isVoid: true })])).toEqual(['march']);
});

test('does not count a payment that was returned after the grace period', () => {
  const entries = [MARCH, buildPayment('2027-03-10', 20000), buildReversal('return', '2027-03-25', 20000)];

  expect(listLateDuesIds(entries)).toEqual(['march']);
});

describe('which charge money counts toward', () => {
  test.each([
    ['2027-02-19', 1, []],
    ['2027-02-18', 1, ['march']],
    ['2027-01-30', 3, []],
    ['2027-01-29', 3, ['march']],
  ])(
    'beside an old fine, a check of %s for %i months of dues leaves %j late',
    (date, monthCount, expectedIds) => {
      const entries = [FINE, buildPayment(date, 20000), buildDues('march', '2027-03-01', { monthCount })];

      expect(listLateDuesIds(entries)).toEqual(expectedIds);
    },
  );

  test('older credit is kept for dues from a charge that falls due just before them', () => {
    const entries = [buildPayment('2027-02-01', 20000), buildCharge('key', '2027-02-25', 10000), MARCH];

    expect(listLateDuesIds(entries)).toEqual([]);
  });

  test('a charge that is not due takes no money', () => {
    expect(listLateDuesIds([ASSESSMENT, buildPayment('2027-02-01', 20000), MARCH])).toEqual([]);
  });

  test.each([FINE, ASSESSMENT])('the selected $id comes before dues', (charge) => {
    const entries = [charge, MARCH, buildPayment('2027-03-05', 20000, { chargeIds: [charge.id] })];

    expect(listLateDuesIds(entries)).toEqual(['march']);
  });

  test.each([
    [[], ['march', 'april']],
    [['april'], ['march']],
  ])('with March unpaid, a check in April that selects %j leaves %j late', (chargeIds, expectedIds) => {
    expect(listLateDuesIds([MARCH, APRIL, buildPayment('2027-04-05', 20000, { chargeIds })])).toEqual(
      expectedIds,
    );
  });

  test('a fee takes money from the end of the grace period, although it is not posted yet', () => {
    const entries = [MARCH, buildPayment('2027-03-20', 39000), APRIL];

    expect(listLateDuesIds(entries)).toEqual(['march', 'april']);
  });
});

describe('a charge that is backdated after a decision', () => {
  const PAID_MARCH = [buildPayment('2027-01-02', 20000), { ...MARCH, decidedSequenceNumber: 1 }];

  test('takes no money from the dues that were paid', () => {
    expect(listLateDuesIds([...PAID_MARCH, FINE])).toEqual([]);
  });

  test('takes no money from later dues either', () => {
    expect(listLateDuesIds([...PAID_MARCH, FINE, APRIL, buildPayment('2027-04-02', 20000)])).toEqual([]);
  });

  test('takes the money of the void charge that it replaces', () => {
    expect(
      listLateDuesIds([{ ...FINE, id: 'void', isVoid: true, sequenceNumber: -1 }, ...PAID_MARCH, FINE]),
    ).toEqual(['march']);
  });
});

describe('a refund', () => {
  const REFUNDED_MARCH = [
    MARCH,
    buildPayment('2027-03-01', 20000),
    buildReversal('refund', '2027-03-05', 5000, ['march']),
  ];

  test('causes no fee on the dues that the money had paid', () => {
    expect(listLateDuesIds(REFUNDED_MARCH)).toEqual([]);
  });

  test('causes no fee on the next dues', () => {
    expect(listLateDuesIds([...REFUNDED_MARCH, APRIL, buildPayment('2027-04-01', 20000)])).toEqual([]);
  });

  test('that is paid back does not also count toward the next dues', () => {
    const repayment = buildPayment('2027-03-25', 5000, { chargeIds: ['march'] });

    expect(listLateDuesIds([...REFUNDED_MARCH, repayment, APRIL, buildPayment('2027-04-01', 15000)])).toEqual(
      ['april'],
    );
  });

  test('causes no fee on dues that were paid before their due date', () => {
    const entries = [
      { ...MARCH, date: '2027-02-10' },
      buildPayment('2027-02-12', 20000),
      buildReversal('refund', '2027-02-25', 20000, ['march']),
    ];

    expect(listLateDuesIds(entries)).toEqual([]);
  });

  test.each(['2027-02-12', '2027-02-25', '2027-03-10'])('of credit on %s stops it from counting', (date) => {
    const entries = [buildPayment('2027-02-10', 20000), buildReversal('refund', date, 20000), MARCH];

    expect(listLateDuesIds(entries)).toEqual(['march']);
  });

  test('of a charge that is not due leaves other credit for dues', () => {
    const entries = [
      ASSESSMENT,
      buildPayment('2027-02-01', 170000, { chargeIds: ['roof'] }),
      buildReversal('refund', '2027-02-05', 150000, ['roof']),
      MARCH,
    ];

    expect(listLateDuesIds(entries)).toEqual([]);
  });
});

test.each([
  ['was removed automatically comes back', true, ['march']],
  ['the board waived stays away', false, []],
])('a fee that %s', (_description, isVoidedAutomatically, expectedIds) => {
  expect(listLateDuesIds([MARCH, { ...MARCH_FEE, isVoid: true, isVoidedAutomatically }])).toEqual(
    expectedIds,
  );
});

test('a processing payment defers a new fee', () => {
  expect(decideAllDues([MARCH], { isPaymentProcessing: true })).toMatchObject([
    { feeCents: 0, isFinal: false },
  ]);
});

test('a processing payment does not remove a posted fee', () => {
  expect(listLateDuesIds([MARCH, MARCH_FEE], { isPaymentProcessing: true })).toEqual(['march']);
});

test.each([
  [{ startDate: '2027-03-16', endDate: '2027-03-16' }, ['april']],
  [{ startDate: '2027-03-01', endDate: '2027-03-15' }, ['march', 'april']],
  [{ startDate: '2027-03-17', endDate: null }, ['march']],
])('the fee-free range %j leaves %j late', (range, expectedIds) => {
  expect(listLateDuesIds([MARCH, APRIL], { feeFreeRanges: [range] })).toEqual(expectedIds);
});

test('decides only the dues that it is asked about', () => {
  expect(listLateDuesIds([MARCH, APRIL], { duesIds: ['april'] })).toEqual(['april']);
});

describe('state limits', () => {
  /** The board's fee is $500, so that only the limit decides. */
  function getFeeCents(limitSettings, duesCents, paidCents = 0) {
    const dues = buildDues('march', '2027-03-01', { amountCents: duesCents, lateFeeCents: 50000 });
    const entries = [dues, buildPayment('2027-03-16', paidCents)];
    return decideAllDues(entries, { limitSettings: { liftedLimits: [], ...limitSettings } })[0].feeCents;
  }

  describe.each([
    ['CA', 'hoa', 1000, 10],
    ['CA', 'condominium', 1000, 10],
    ['FL', 'hoa', 2500, 5],
    ['FL', 'condominium', 2500, 5],
    ['AZ', 'hoa', 1500, 10],
    ['NC', 'hoa', 2000, 10],
    ['NC', 'condominium', 2000, 10],
    ['MD', 'hoa', 1500, 10],
    ['UT', 'hoa', 5000, 10],
  ])('%s, %s: the greater of %i cents and %i percent', (stateCode, associationType, flatCents, percent) => {
    const firstHigherDuesCents = ((flatCents + 1) * 100) / percent;

    test.each([
      [flatCents, flatCents],
      [firstHigherDuesCents - 1, flatCents],
      [firstHigherDuesCents, flatCents + 1],
    ])('dues of %i cents earn %i cents', (duesCents, expectedFeeCents) => {
      expect(getFeeCents({ stateCode, associationType }, duesCents)).toBe(expectedFeeCents);
    });
  });

  test.each([
    ['hoa', 19, 0],
    ['hoa', 20019, 1000],
    ['hoa', 20020, 1001],
    ['condominium', 20019, 1000],
    ['condominium', 20020, 1001],
  ])('VA, %s: dues of %i cents earn %i cents', (associationType, duesCents, expectedFeeCents) => {
    expect(getFeeCents({ stateCode: 'VA', associationType }, duesCents)).toBe(expectedFeeCents);
  });

  test.each([
    ['CA', 6000],
    ['AZ', 6000],
    ['NC', 6000],
    ['MD', 6000],
    ['VA', 3000],
    ['FL', 5000],
    ['UT', 10000],
  ])('in %s, $1,000 of dues with $400 paid in time earn %i cents', (stateCode, expectedFeeCents) => {
    expect(getFeeCents({ stateCode, associationType: 'hoa' }, 100000, 40000)).toBe(expectedFeeCents);
  });

  test.each([
    [null, null],
    ['OH', 'hoa'],
    ['CO', 'hoa'],
    ['TX', 'hoa'],
    ['AZ', 'condominium'],
    ['MD', 'condominium'],
    ['UT', 'condominium'],
  ])('stateCode=%s with associationType=%s has no limit', (stateCode, associationType) => {
    expect(getFeeCents({ stateCode, associationType }, 20000)).toBe(50000);
  });

  test('a community without a type gets the limit for HOAs', () => {
    expect(getFeeCents({ stateCode: 'AZ', associationType: null }, 20000)).toBe(2000);
  });

  test("a limit never raises the board's fee", () => {
    const limitSettings = { stateCode: 'UT', associationType: 'hoa', liftedLimits: [] };

    expect(decideAllDues([MARCH], { limitSettings })).toMatchObject([{ feeCents: 2500 }]);
  });

  test.each([
    [18000, 0],
    [17999, 1000],
  ])(
    'a remainder is small up to the limited fee: paying %i cents earns %i',
    (paidCents, expectedFeeCents) => {
      expect(getFeeCents({ stateCode: 'CA', associationType: 'hoa' }, 20000, paidCents)).toBe(
        expectedFeeCents,
      );
    },
  );

  test.each([
    ['2027-03-17', 50000],
    ['2027-03-18', 2000],
  ])('with the limit lifted on %s, the fee of March 17 is %i cents', (liftedOn, expectedFeeCents) => {
    const liftedLimits = [{ kind: 'late_fee', authority: 'Declaration 7.2', liftedOn }];

    expect(getFeeCents({ stateCode: 'CA', associationType: 'hoa', liftedLimits }, 20000)).toBe(
      expectedFeeCents,
    );
  });
});
