import { describe, expect, test } from 'vitest';
import { listDecisionIds, listLabels, matchRowMessage, parseFirstUnit, parseLines } from './support';

async function parseOwners(lines) {
  return (await parseFirstUnit(lines)).residents.map(({ name, email }) => [name, email]);
}

describe('owners', () => {
  test.each([
    ['numbered columns', ['Unit,Owner 1,Owner 2,Email 2,Email 1', '1,Ana Silva,Bo Silva,bo@x.org,ana@x.org']],
    ['repeated columns', ['Unit,Name,Email,Name,Email', '1,Ana Silva,ANA@x.org,Bo Silva,bo@x.org']],
    ['one row each', ['Unit,First,Last,Email', '1a,Ana,Silva,ana@x.org', '1A,Bo,Silva,bo@x.org']],
    [
      'a row that continues the unit above',
      ['Unit,Owner,Email,Dues', '1,Ana Silva,ana@x.org,200', ',Bo Silva,bo@x.org,'],
    ],
    ['one cell', ['Unit,Owners,Emails', '1,Ana Silva; Bo Silva,Ana <ana@x.org>; mailto:bo@x.org']],
    ['the lines of one cell', ['Unit,Owners,Emails', '1,"Ana Silva\nBo Silva",ana@x.org bo@x.org']],
    ['one cell with one surname', ['Unit,Owners,Emails', '1,Ana & Bo Silva,ana@x.org bo@x.org']],
  ])('reads two owners in %s', async (_layout, lines) => {
    expect(await parseOwners(lines)).toEqual([
      ['Ana Silva', 'ana@x.org'],
      ['Bo Silva', 'bo@x.org'],
    ]);
  });

  test.each([
    'Silva, Ana',
    'Ana & Bo Silva',
    'Ana M. & Bo T. Silva',
    'Ana Silva and Bo Lund Trust',
    'Finch Trust U/A 3/4/2015',
    'Elm LLC c/o Al Roy',
  ])('keeps %j as one name', async (name) => {
    expect(await parseOwners(['Unit,Owner', `1,"${name}"`])).toEqual([[name, null]]);
  });

  test.each([
    ['Silva, Ana & Bo', ['Silva, Ana', 'Silva, Bo']],
    ['Ana & Bo Silva Jr.', ['Ana Silva', 'Bo Silva Jr.']],
  ])('gives both people in %j the surname', async (names, expectedNames) => {
    const owners = await parseOwners(['Unit,Owners,Emails', `1,"${names}",ana@x.org bo@x.org`]);

    expect(owners.map(([name]) => name)).toEqual(expectedNames);
  });

  test.each(['Harold Finch Revocable\nLiving Trust', 'Birch Rentals LLC\nc/o Pat Doe', 'Maria de la\nCruz'])(
    'reads the lines of %j as one name',
    async (name) => {
      expect(await parseOwners(['Unit,Owner,Email', `1,"${name}",a@x.org`])).toEqual([
        [name.replace('\n', ' '), 'a@x.org'],
      ]);
    },
  );

  test('reads two lines as one name when the user says so', async () => {
    const lines = ['Unit,Owner', '1,"First Baptist\nChurch Exeter"'];
    const declinedDecisionIds = listDecisionIds(await parseLines(lines));

    const { units } = await parseLines(lines, { declinedDecisionIds });

    expect(units[0].residents).toMatchObject([{ name: 'First Baptist Church Exeter' }]);
  });

  test('asks about a unit that repeats after another unit', async () => {
    const roster = await parseLines(['Unit,Owner', '1,Ana Silva', '2,Bo Lund', '1,Cy Park']);

    expect(roster.decisions).toMatchObject([
      { ...matchRowMessage(4, 'Row 2 has the same unit'), isAccepted: true },
    ]);
  });

  test('leaves out a row with a note of a sale until it is accepted', async () => {
    const roster = await parseLines(['Unit,Owner,Notes', '1,Ana Silva,Sold 6/2025']);

    expect(roster).toMatchObject({ units: [], decisions: [matchRowMessage(2, '“Sold 6/2025”')] });
  });

  test('leaves out an owner without a unit in a file without dues until accepted', async () => {
    expect(await parseLines(['Unit,Owner', '1,Ana', ',Bo'])).toMatchObject({
      units: [{ residents: [{ name: 'Ana' }] }],
      decisions: [matchRowMessage(3, 'adds this person to Unit 1')],
    });
  });

  test('straightens the apostrophe in an e-mail address', async () => {
    expect(await parseOwners(['Unit,Owner,Email', '1,Pat,O’Day@x.org'])).toEqual([['Pat', "o'day@x.org"]]);
  });

  test('keeps both owners who share an e-mail address', async () => {
    const owners = await parseOwners(['Unit,Owner,Email', '1,Ana,home@x.org', '1,Bo,home@x.org']);

    expect(owners).toEqual([
      ['Ana', 'home@x.org'],
      ['Bo', 'home@x.org'],
    ]);
  });

  test.each([
    ['after an empty row', ['Unit,Owner,Dues', '1,Ana,200', '', ',Bo,']],
    ['under a past owner', ['Unit,Owner,Dues,Status', '1,Ana,200,', '1,Cy,200,Past', ',Bo,,']],
  ])('reports an owner without a unit %s', async (_position, lines) => {
    expect((await parseLines(lines)).errors).toEqual([matchRowMessage(4, 'has no unit')]);
  });

  test.each([
    ['Current Owner?', 'Yes', 'No'],
    ['Active', 'Y', 'N'],
    ['Move Out Date', '', '12/31/2019'],
    ['Status', 'Owner', 'Former tenant'],
    ['Status', 'Current', 'Sold 2024'],
  ])('under %j, imports %j and skips %j', async (header, ownerValue, otherValue) => {
    expect(await parseOwners([`Unit,Name,${header}`, `1,Ana,${ownerValue}`, `1,Bo,${otherValue}`])).toEqual([
      ['Ana', null],
    ]);
  });

  test.each([
    ["Pat O'Day", 'Pat O’Day'],
    ['José Muñoz', 'JOSE MUNOZ'],
  ])('lists %j and %j as one owner', async (name, variant) => {
    expect(await parseOwners(['Unit,Owner', `1,${name}`, `1,${variant}`])).toEqual([[name, null]]);
  });

  test('reads labels that differ in the kind of hyphen as one unit', async () => {
    expect(listLabels(await parseLines(['Unit,Owner', '1-A,Ana', '1–a,Bo']))).toEqual(['1-A']);
  });

  test('reports a 21st person', async () => {
    const names = Array.from({ length: 21 }, (_, index) => `Person ${index}`);

    const { errors } = await parseLines(['Unit,Owner', `1,${names.join(';')}`]);

    expect(errors).toEqual([matchRowMessage(2, 'at most 20 people')]);
  });

  test('reads placeholders as no owner', async () => {
    expect(await parseOwners(['Unit,Owner,Email', '1,Vacant,N/A'])).toEqual([]);
  });

  test("warns that an owner's second e-mail address is left out", async () => {
    const roster = await parseLines(['Unit,Owner,Email,Email 2', '1,Ana Silva,ana@x.org,work@x.org']);

    expect(roster.warnings).toEqual([matchRowMessage(2, '“work@x.org” is left out')]);
  });

  test('drops the caption of a phone number', async () => {
    const roster = await parseLines(['Unit,Owner,Phone', '1,Ana Silva,Cell: 555-0101']);

    expect(roster.units[0].residents[0].phone).toBe('555-0101');
  });
});

describe('addresses', () => {
  test('assigns each city, state and ZIP code to the address on its left', async () => {
    const roster = await parseLines([
      'Address,City,State,Zip,Owner,Mailing Address,City,State,Zip',
      '5 Elm St,Dover,NH,3820,Ana Silva,PO Box 9,Tampa,FL,33601',
    ]);

    expect(roster.units).toMatchObject([
      {
        streetAddress: '5 Elm St, Dover, NH 03820',
        residents: [{ mailingAddress: 'PO Box 9, Tampa, FL 33601' }],
      },
    ]);
  });

  test('puts the parts of an address in postal order', async () => {
    const roster = await parseLines(['Zip,State,City,Street,House #', '03820,NH,Dover,Elm St,5']);

    expect(roster.units).toMatchObject([{ label: '5 Elm St', streetAddress: '5 Elm St, Dover, NH 03820' }]);
  });

  test('restores a nine-digit ZIP code that was saved as a number', async () => {
    expect((await parseFirstUnit(['Address,Zip', '5 Elm St,38201234'])).streetAddress).toBe(
      '5 Elm St 03820-1234',
    );
  });

  test.each([
    ['Sydney,NSW,2000,Australia', 'Sydney, NSW 2000, Australia'],
    ['Sydney,NSW,2000,', 'Sydney, NSW 2000'],
    ['Bern,,3011,Switzerland', 'Bern 3011, Switzerland'],
    ['Toronto,ON,M5H 1A1,Canada', 'Toronto, ON M5H 1A1, Canada'],
    ['Dover,NH,3820,USA', 'Dover, NH 03820'],
  ])('reads the locality %j as %j', async (values, expectedLocality) => {
    const roster = await parseLines([
      'Unit,Owner,Mailing Address,City,State,Postal Code,Country',
      `1,Ivy Tran,8 Oak St,${values}`,
    ]);

    expect(roster.units[0].residents[0].mailingAddress).toBe(`8 Oak St, ${expectedLocality}`);
  });

  test('reads "same" as no mailing address', async () => {
    const roster = await parseLines(['Unit,Owner,Mailing Address', '1,Ana Silva,Same']);

    expect(roster.units[0].residents[0].mailingAddress).toBeNull();
  });
});

describe('balances', () => {
  test("counts a balance once when a co-owner's row repeats it", async () => {
    expect((await parseFirstUnit(['Unit,Owner,Balance', '1,Ana,50', '1,Bo,50'])).balanceCents).toBe(5000);
  });

  test.each([
    ['Balance,Dr/Cr', '50,CR', -5000],
    ['Balance,Balance Type', '50,Debit', 5000],
    ['Debit,Credit,Balance', '200,200,0', 0],
    ['Previous Balance,Current Balance', '10,50', 5000],
    ['Current,1-30,31-60,61-90,Total', '20,30,,,50', 5000],
  ])('reads the columns %j with %j as %i cents', async (headers, values, expectedCents) => {
    expect(await parseLines([`Unit,${headers}`, `1,${values}`])).toMatchObject({
      units: [{ balanceCents: expectedCents }],
      errors: [],
    });
  });

  test('reads a credit column as a negative balance', async () => {
    expect((await parseFirstUnit(['Unit,Owed,Prepaid', '1,0,75.50'])).balanceCents).toBe(-7550);
  });
});

test.each([
  ['two columns', ['Unit,Notes,Comments', "1,Owner's away,OWNER’S AWAY"]],
  ['two rows', ['Unit,Notes', "1,Owner's away", '1,OWNER’S AWAY']],
])('reads a note that %s repeat once', async (_description, lines) => {
  expect((await parseFirstUnit(lines)).notes).toEqual(["Owner's away"]);
});

describe('skipped rows', () => {
  test.each([
    ['Grand Total:,,200,', 'A total'],
    ['12 homes,,200,', 'A total'],
    [',,200,', 'A total'],
    [',Total dues,200,', 'A total'],
    ['Unit,Owner,Dues,Status', 'Repeats the column names'],
    ['2,Bo Lund,200,Former', 'A past owner'],
    ['Updated 1/2/2027 by Ana,,,', 'a heading or note'],
    ['---,---,---,---', 'Nothing to import'],
  ])('skips %j', async (line, expectedText) => {
    const roster = await parseLines(['Unit,Owner,Dues,Status', '1,Ana Silva,200,Current', line]);

    expect(roster).toMatchObject({
      units: [{ label: '1' }],
      skippedRows: [matchRowMessage(3, expectedText)],
    });
  });

  test('imports a row that looks like a note once it is accepted', async () => {
    const lines = ['Unit,Owner', '1,Ana Silva', 'Clubhouse,'];
    const acceptedDecisionIds = listDecisionIds(await parseLines(lines));

    expect(listLabels(await parseLines(lines, { acceptedDecisionIds }))).toEqual(['1', 'Clubhouse']);
  });

  test('skips a figure below the total', async () => {
    expect(listLabels(await parseLines(['Unit,Balance', '1,50', 'Total,50', 'Reserve fund,9000']))).toEqual([
      '1',
    ]);
  });

  test.each(['2,Bo Lund,200,Past due', '2,Total Homes LLC,200,', '2,,,'])('keeps %j', async (line) => {
    expect(listLabels(await parseLines(['Unit,Owner,Dues,Status', '1,Ana Silva,200,', line]))).toEqual([
      '1',
      '2',
    ]);
  });
});

describe('errors', () => {
  test.each([
    [',Bo Lund,,200,0', 'has no unit'],
    ['?,Bo Lund,,200,0', 'has no unit'],
    ['1:00 AM,Bo Lund,,200,0', 'saved as a date'],
    ['2-Jan,Bo Lund,,200,0', 'saved as a date'],
    ['2,Bo Lund,bo lund@x.org,200,0', 'name@example.com'],
    ['2,Bo Lund,,-200,0', "can't be negative"],
    ['2,Bo Lund,,200,1.250', "isn't a clear amount"],
    ['2,Bo Lund,,200,1000000', '$999,999.99'],
    ['1,Bo Lund,,210,0', 'different dues in row 2'],
    [`2,${'x'.repeat(201)},,200,0`, '200 characters'],
  ])('reports %j', async (line, expectedText) => {
    const roster = await parseLines(['Unit,Owner,Email,Dues,Balance', '1,Ana Silva,,200,0', line]);

    expect(roster.errors).toEqual([matchRowMessage(3, expectedText)]);
  });

  test('reports a unit number that repeats under another heading', async () => {
    const roster = await parseLines([
      'Unit,Owner',
      'North building,',
      '1,Ana Silva',
      'South building,',
      '1,Bo Lund',
    ]);

    expect(roster.errors).toEqual([matchRowMessage(5, 'under another heading')]);
  });
});
