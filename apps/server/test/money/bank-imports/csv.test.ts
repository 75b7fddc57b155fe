import { describe, expect, test } from 'vitest';
import { createWorkbook } from '../../people/roster-import/support';
import { listAmounts, parseBytes, parseRows } from './support';

const HEADER = 'Date,Description,Amount';
const EXPECTED_LINES = [
  {
    postedOn: '2027-03-08',
    amountCents: 140000,
    checkNumber: null,
    description: expect.stringMatching(/deposit/i),
  },
  { postedOn: '2027-03-19', amountCents: -18050, checkNumber: '1041' },
];

const LAYOUTS = {
  'signed amounts, and a slip number beside the deposit': [
    'Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #',
    'CHECK,03/19/2027,"CHECK 1041  ",-180.50,CHECK_PAID,1219.50,1041,',
    'DSLIP,03/08/2027,"REMOTE DEPOSIT",1400.00,DEPOSIT,1400.00,7,',
  ],
  'a summary above the header': [
    'Description,,Summary Amt.',
    'Beginning balance as of 03/01/2027,,"1,000.00"',
    'Total credits,,"1,400.00"',
    'Ending balance as of 03/31/2027,,"2,219.50"',
    '',
    'Date,Description,Amount,Running Bal.',
    '03/01/2027,Beginning balance as of 03/01/2027,,"1,000.00"',
    '03/08/2027,Deposit,"1,400.00","2,400.00"',
    '03/19/2027,Check 1041,-180.50,"2,219.50"',
  ],
  'no header': ['"03/19/2027","-180.50","*","1041","CHECK"', '"03/08/2027","1400.00","*","","DEPOSIT"'],
  'no header, and a balance': ['3/8/2027,Deposit,1400,2400', '3/19/2027,Check 1041,-180.5,2219.5'],
  'no header, and a word for the direction': [
    '2027/03/08,1400.00,Deposit,CREDIT',
    '2027/03/19,180.50,Check 1041,DEBIT',
  ],
  'unsigned amounts with a type': [
    'Transaction Description,Transaction Date,Transaction Type,Transaction Amount',
    'Check #1041 Cashed,03/19/27,Debit,180.50',
    'Check Deposit,03/08/27,Credit,1400.00',
  ],
  'an indicator, and two dates': [
    'Transaction Date,Posting Date,Amount,Credit Debit Indicator,type,Description,Check Serial Number',
    '03/06/2027,03/08/2027,1400.00,Credit,ACH,Deposit,',
    '03/18/2027,03/19/2027,180.50,Debit,Paid,Paid item,0001041',
  ],
  'debit and credit columns with dollar signs': [
    'Post Date,Check,Description,Debit,Credit,Status',
    '3/19/2027,1041,Share Draft,$180.50,,Posted',
    '3/8/2027,,Deposit,,"$1,400.00",Posted',
  ],
  'negative debits, and zeros for blanks': [
    'Date,Description,Memo,Amount Debit,Amount Credit,Check Number',
    '03/08/2027,Deposit,,0,1400.00,',
    '03/19/2027,Draft,,-180.50,0,1041',
  ],
  'withdrawals and deposits': [
    'Date,Type,CheckNumber,Description,Withdrawal (-),Deposit (+),RunningBalance',
    '03/19/2027,CHECK,1041,Check Paid,$180.50,,"$1,219.50"',
    '03/08/2027,DEPOSIT,,Deposit,,"$1,400.00","$1,400.00"',
  ],
  'an amount beside debits and credits': [
    'Date,Description,Amount,Credits,Debits',
    '3/8/27,Deposit,1400.00,1400.00,',
    '3/19/27,Check 1041,180.50,,180.50',
  ],
  'amounts under Debit/Credit': [
    'Date,Payee,Debit/Credit',
    '3/8/27,Deposit,1400',
    '3/19/27,Check 1041,-180.5',
  ],
  parentheses: [
    'Posted Date,Check/Serial #,Full description,Amount',
    '03/08/2027,,Deposit,"$1,400"',
    '03/19/2027,1041,Check,($180.5)',
  ],
  'spaced signs': [HEADER, '2027-03-08,Deposit,"+ $1,400"', '2027-03-19,CHECK 1041 086412,- $180.5'],
  'CR and DR after the amounts': [HEADER, '8-Mar-27,Deposit,1400.00 CR', '19-Mar-27,Chk 1041,180.50 DR'],
  'a trailing minus, and times': [
    HEADER,
    '3/8/2027 12:00:00 AM,Deposit,1400.00',
    '3/19/2027 11:59 PM,Check 1041,180.50-',
  ],
  'month names': [HEADER, '"Mar 8, 2027",Deposit,1400.00000', '"March 19, 2027",Check 1041,-180.50000'],
  'dates without separators': [HEADER, '20270308,Deposit,1400', '20270319,Check 1041,−180.50'],
  'semicolons and decimal commas': [
    'Date;Description;Amount',
    '3/8/2027;Deposit;1.400,00',
    '3/19/2027;Check 1041;-180,50',
  ],
  'tabs, a title, a total and a footnote': [
    'Operating account',
    'Date\tDescription\tAmount',
    '3/8/2027\tDeposit\t1400',
    '\t\t',
    '3/19/2027\tCheck 1041\t-180.5',
    '\tTotal\t1219.5',
    'Member FDIC',
  ],
};

test.each(Object.entries(LAYOUTS))('reads a file with %s', async (_description, rows) => {
  expect((await parseRows(rows)).transactions).toMatchObject(EXPECTED_LINES);
});

test('reads a file that was saved as UTF-16', async () => {
  const bytes = Buffer.from(`\uFEFF${HEADER}\n3/19/2027,Peña,-35`, 'utf16le');

  expect((await parseBytes(bytes)).transactions).toMatchObject([{ description: 'Peña' }]);
});

test('reads a file that was saved as a workbook', async () => {
  const rows = [
    HEADER.split(','),
    [new Date('2027-03-08'), 'Deposit', 1400],
    [new Date('2027-03-19'), 'Check 1041', -180.5],
  ];

  expect((await parseBytes(await createWorkbook({ rows }))).transactions).toMatchObject(EXPECTED_LINES);
});

test.each([
  ['a status', [`${HEADER},Status`, '3/31/2027,Store,-12.40,Pending', '3/19/2027,Lawn,-180.00,Posted']],
  ['a word in its date', [HEADER, 'PENDING - 03/31/2027,Store,-12.40', '3/19/2027,Lawn,-180.00']],
  [
    'a heading',
    [
      HEADER,
      'Pending Transactions',
      '3/31/2027,Store,-12.40',
      'Posted Transactions',
      '3/19/2027,Lawn,-180.00',
    ],
  ],
])('skips and counts a line that is pending by %s', async (_description, rows) => {
  expect(await parseRows(rows)).toMatchObject({ pendingCount: 1, transactions: [{ amountCents: -18000 }] });
});

test('keeps a vendor whose name starts with Total', async () => {
  expect(listAmounts(await parseRows([HEADER, '3/19/2027,Total Lawn Care,-180.00']))).toEqual([-18000]);
});

test.each(['Transfer to CHK 7730', 'RETURNED CHECK 2231', 'CHECKCARD 0304 HARDWARE'])(
  'finds no check number in %s',
  async (text) => {
    const { transactions } = await parseRows([HEADER, `3/19/2027,${text},-180.00`]);

    expect(transactions[0].checkNumber).toBeNull();
  },
);

describe('amounts without a minus sign', () => {
  test.each([
    ['descriptions', [HEADER, '3/15/2027,Transfer from 4821,150.00', '3/31/2027,Interest payment,41.67']],
    [
      'balances',
      [`${HEADER},Balance`, '3/15/2027,Operating,150.00,1150.00', '3/31/2027,APY earned,41.67,1191.67'],
    ],
  ])('are money in when the %s say so', async (_description, rows) => {
    expect(listAmounts(await parseRows(rows))).toEqual([15000, 4167]);
  });

  test('are money in when the user says so', async () => {
    const file = await parseRows([HEADER, '3/15/2027,Operating,150.00'], {
      columnFields: ['date', 'description', 'money_in'],
    });

    expect(listAmounts(file)).toEqual([15000]);
  });
});

test('a signed column that the user marks as money out is reversed', async () => {
  const rows = [HEADER, '3/8/2027,Deposit,-400.00', '3/19/2027,Lawn,180.00'];

  expect(listAmounts(await parseRows(rows, { columnFields: ['date', 'description', 'money_out'] }))).toEqual([
    40000, -18000,
  ]);
});

test.each([
  [
    'no sign at all',
    [HEADER, '3/8/2027,Deposit,400.00', '3/19/2027,Check 1041,180.00'],
    'nothing says which row 3 is',
  ],
  [
    'a type that is neither',
    [`${HEADER},Type`, '3/8/2027,Lawn,180.00,Debit', '3/9/2027,Savings,150.00,Transfer'],
    "“Transfer” doesn't say",
  ],
  [
    'types against the signs',
    [`${HEADER},Type`, '3/8/2027,Lawn,180.00,Debit', '3/9/2027,Dues,-400.00,Credit'],
    'its sign says the opposite',
  ],
  [
    'balances against the signs',
    [`${HEADER},Balance`, '3/8/2027,Dues,-400.00,400.00', '3/9/2027,Lawn,180.00,220.00'],
    'the balance goes up',
  ],
  [
    'mixed signs among debits',
    ['Date,Debit,Credit', '3/8/2027,180.00,', '3/9/2027,-150.00,'],
    'row 3 has a minus sign under Money out',
  ],
  [
    'a debit beside a credit',
    ['Date,Debit,Credit', '3/8/2027,180.00,400.00'],
    'row 2 has an amount under both',
  ],
])('refuses the signs of a file with %s', async (_description, rows, cause) => {
  await expect(parseRows(rows)).rejects.toThrow(
    new RegExp(`^We can't tell money in from money out: .*${cause}`),
  );
});

test.each([
  ['a PDF', '%PDF-1.7\n', 'This is a PDF'],
  ['a photo', [0xff, 0xd8, 0xff, 0xe0, 0], "This isn't a bank file"],
  [
    'a sign-in page',
    '<html><body>Your session has ended</body></html>\n',
    "we can't find its dates and amounts",
  ],
  ['an owner list', 'Unit,Owner,Moved in,Dues\n4B,Dana Reyes,3/1/2020,200.00\n', "we can't find its amounts"],
  ['an empty file', '', 'This file is empty'],
  ['a header alone', `${HEADER}\n`, 'This file has no transactions'],
  ['Windows-1252 text', Buffer.from(`${HEADER}\n3/19/2027,Peña,-35\n`, 'latin1'), 'save it as “CSV UTF-8”'],
  [
    'days before months',
    `${HEADER}\n04/03/2027,Lawn,-1\n19/03/2027,Lawn,-2\n`,
    "Row 3: “19/03/2027” isn't a date with the month first",
  ],
  ['an unclear amount', `${HEADER}\n3/19/2027,Lawn,-1.204\n`, "Row 2: “-1.204” isn't a clear amount"],
  [
    'a comma outside quotes',
    `${HEADER}\n3/19/2027,Lawn,-1,204.16\n`,
    'Row 2 has more values than the file has columns',
  ],
  ['a line without a date', `${HEADER}\n3/19/2027,Lawn,-1\n,Pool,-2\n`, 'Row 3 has an amount but no date'],
])('refuses %s', async (_description, content, message) => {
  await expect(parseBytes(content)).rejects.toThrow(message);
});

test.each([
  ['in a date', `${HEADER}\n3/8/2027,Lawn,-150.00\n3/1`],
  ['in a description', `${HEADER}\n3/8/2027,Lawn,-150.00\n3/19/2027,Che`],
  ['before an amount', `${HEADER}\n3/8/2027,Lawn,-150.00\n3/19/2027,Check,`],
  ['in an amount', `${HEADER}\n3/8/2027,Lawn,-150.00\n3/19/2027,Check,-18`],
  ['in its first row', `${HEADER},Balance\n3/19/2027,Check,-18`],
  ['in a year', 'Amount,Date\n-150.00,3/8/2027\n-180.00,3/19/20'],
  ['inside quotes', `${HEADER}\n3/8/2027,Lawn,"-150.00"\n3/19/2027,Check,"-18`],
  [
    'between rows, under a summary',
    `Beginning balance,500.00\nEnding balance,170.00\n${HEADER}\n3/8/2027,Lawn,-150.00\n`,
  ],
])('refuses a file that is cut short %s', async (_description, text) => {
  await expect(parseBytes(text)).rejects.toThrow('cut short');
});

describe('month-end balances', () => {
  const header = `${HEADER},Balance`;

  test('come from the running balance, for months that have ended', async () => {
    const rows = [
      header,
      '5/2/2027,Lawn,-30.00,40.00',
      '4/9/2027,Lawn,-20.00,70.00',
      '3/8/2027,Lawn,-10.00,90.00',
    ];

    expect((await parseRows(rows)).monthEndBalances).toEqual([
      { date: '2027-03-31', balanceCents: 9000 },
      { date: '2027-04-30', balanceCents: 7000 },
    ]);
  });

  test('do not depend on the order within a day', async () => {
    const rows = [header, '4/9/2027,Pool,-20.00,70.00', '4/9/2027,Lawn,-10.00,90.00'];

    expect((await parseRows(rows)).monthEndBalances).toEqual([{ date: '2027-04-30', balanceCents: 7000 }]);
  });

  test('are unknown when a row was removed', async () => {
    const rows = [header, '3/8/2027,Lawn,-10.00,90.00', '3/29/2027,Lawn,-30.00,40.00'];

    expect((await parseRows(rows)).monthEndBalances).toEqual([]);
  });
});

describe('a file with two accounts', () => {
  const rows = [
    `Account Number,${HEADER}`,
    'XXXX4821,3/15/2027,Transfer,-150.00',
    'XXXX7730,3/15/2027,Transfer,150.00',
  ];

  test("gives the lines of the account's own number", async () => {
    expect(await parseRows(rows, { expectedDigits: '4821' })).toMatchObject({
      lastFourDigits: '4821',
      transactions: [{ amountCents: -15000 }],
    });
  });

  test('is refused for an account without a number', async () => {
    await expect(parseRows(rows)).rejects.toThrow('This file has 2 accounts in it');
  });
});

test('reads the account number above the header', async () => {
  expect(await parseRows(['Account Number : 99004821', HEADER, '3/8/2027,Lawn,-1'])).toMatchObject({
    lastFourDigits: '4821',
  });
});
