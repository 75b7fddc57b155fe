import { describe, expect, test } from 'vitest';
import { listLabels, matchRowMessage, parseLines } from './support';

function parseOwners(lines) {
  return parseLines(lines).units[0].residents.map(({ name, email }) => [name, email]);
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
    ['one cell with one surname', ['Unit,Owners,Emails', '1,Ana & Bo Silva,ana@x.org bo@x.org']],
  ])('reads two owners in %s', (_layout, lines) => {
    expect(parseOwners(lines)).toEqual([
      ['Ana Silva', 'ana@x.org'],
      ['Bo Silva', 'bo@x.org'],
    ]);
  });

  test.each(['Silva, Ana', 'Ana & Bo Silva', 'Ana M. & Bo T. Silva', 'Ana Silva and Bo Lund Trust'])(
    'keeps %j as one name',
    (name) => {
      expect(parseOwners(['Unit,Owner', `1,"${name}"`])).toEqual([[name, null]]);
    },
  );

  test.each([
    ['Silva, Ana & Bo', ['Silva, Ana', 'Silva, Bo']],
    ['Ana & Bo Silva Jr.', ['Ana Silva', 'Bo Silva Jr.']],
  ])('gives both people in %j the surname', (names, expectedNames) => {
    const owners = parseOwners(['Unit,Owners,Emails', `1,"${names}",ana@x.org bo@x.org`]);

    expect(owners.map(([name]) => name)).toEqual(expectedNames);
  });

  test('warns about a unit that repeats after another unit', () => {
    const roster = parseLines(['Unit,Owner', '1,Ana Silva', '2,Bo Lund', '1,Cy Park']);

    expect(roster.warnings).toEqual([matchRowMessage(4, 'Row 2 has the same unit')]);
  });

  test('warns about a note of a sale', () => {
    const roster = parseLines(['Unit,Owner,Notes', '1,Ana Silva,Sold 6/2025']);

    expect(roster.warnings).toEqual([matchRowMessage(2, '“Sold 6/2025”')]);
  });

  test('keeps both owners who share an e-mail address', () => {
    const owners = parseOwners(['Unit,Owner,Email', '1,Ana,home@x.org', '1,Bo,home@x.org']);

    expect(owners).toEqual([
      ['Ana', 'home@x.org'],
      ['Bo', 'home@x.org'],
    ]);
  });

  test.each([
    ['after an empty row', ['Unit,Owner,Dues', '1,Ana,200', '', ',Bo,']],
    ['under a past owner', ['Unit,Owner,Dues,Status', '1,Ana,200,', '1,Cy,200,Past', ',Bo,,']],
    ['in a file without dues', ['Unit,Owner', '1,Ana', '2,Cy', ',Bo']],
  ])('reports an owner without a unit %s', (_position, lines) => {
    expect(parseLines(lines).errors).toEqual([matchRowMessage(4, 'has no unit')]);
  });

  test.each([
    ['Owner/Tenant', 'Owner', 'Tenant'],
    ['Own/Rent', 'Own', 'Rent'],
    ['O/T', 'O', 'T'],
    ['Relationship', 'Owner', 'Lessee'],
    ['Current Owner?', 'Yes', 'No'],
    ['Active', 'Y', 'N'],
    ['Move Out Date', '', '12/31/2019'],
    ['Status', 'Tenant occupied', 'Tenant - Primary'],
    ['Status', 'Current', 'Sold 2024'],
  ])('under %j, imports %j and skips %j', (header, ownerValue, otherValue) => {
    expect(parseOwners([`Unit,Name,${header}`, `1,Ana,${ownerValue}`, `1,Bo,${otherValue}`])).toEqual([
      ['Ana', null],
    ]);
  });

  test('lists a repeated owner once', () => {
    expect(parseOwners(['Unit,Owner', '1,Ana Silva', '1,ANA SILVA'])).toEqual([['Ana Silva', null]]);
  });

  test('reads placeholders as no owner', () => {
    expect(parseOwners(['Unit,Owner,Email', '1,Vacant,N/A'])).toEqual([]);
  });

  test("warns that an owner's second e-mail address is left out", () => {
    const roster = parseLines(['Unit,Owner,Email,Email 2', '1,Ana Silva,ana@x.org,work@x.org']);

    expect(roster.warnings).toEqual([matchRowMessage(2, '“work@x.org” is left out')]);
  });

  test('drops the caption of a phone number', () => {
    const roster = parseLines(['Unit,Owner,Phone', '1,Ana Silva,Cell: 555-0101']);

    expect(roster.units[0].residents[0].phone).toBe('555-0101');
  });
});

describe('addresses', () => {
  test('assigns each city, state and ZIP code to the address on its left', () => {
    const roster = parseLines([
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

  test('puts the parts of an address in postal order', () => {
    const roster = parseLines(['Zip,State,City,Street,House #', '03820,NH,Dover,Elm St,5']);

    expect(roster.units).toMatchObject([{ label: '5 Elm St', streetAddress: '5 Elm St, Dover, NH 03820' }]);
  });

  test('restores a nine-digit ZIP code that was saved as a number', () => {
    expect(parseLines(['Address,Zip', '5 Elm St,38201234']).units[0].streetAddress).toBe(
      '5 Elm St 03820-1234',
    );
  });

  test('reads "same" as no mailing address', () => {
    const roster = parseLines(['Unit,Owner,Mailing Address', '1,Ana Silva,Same']);

    expect(roster.units[0].residents[0].mailingAddress).toBeNull();
  });
});

describe('balances', () => {
  test("counts a balance once when a co-owner's row repeats it", () => {
    expect(parseLines(['Unit,Owner,Balance', '1,Ana,50', '1,Bo,50']).units[0].balanceCents).toBe(5000);
  });

  test.each([
    ['Balance,Dr/Cr', '50,CR', -5000],
    ['Balance,Balance Type', '50,Debit', 5000],
    ['Debit,Credit,Balance', '200,200,0', 0],
    ['Previous Balance,Current Balance', '10,50', 5000],
    ['Current,1-30,31-60,61-90,Total', '20,30,,,50', 5000],
  ])('reads the columns %j with %j as %i cents', (headers, values, expectedCents) => {
    expect(parseLines([`Unit,${headers}`, `1,${values}`])).toMatchObject({
      units: [{ balanceCents: expectedCents }],
      errors: [],
    });
  });

  test('reads a credit column as a negative balance', () => {
    expect(parseLines(['Unit,Owed,Prepaid', '1,0,75.50']).units[0].balanceCents).toBe(-7550);
  });
});

test('warns about blank dues when other units have dues', () => {
  const roster = parseLines(['Unit,Owner,Dues', '1,Ana,200', '2,Bo,n/a']);

  expect(roster.warnings).toEqual([matchRowMessage(3, 'has no dues')]);
});

describe('skipped rows', () => {
  test.each([
    ['Grand Total:,,200,', 'A total'],
    ['12 homes,,200,', 'A total'],
    [',,200,', 'A total'],
    [',Total dues,200,', 'A total'],
    ['Unit,Owner,Dues,Status', 'Repeats the column names'],
    ['2,Bo Lund,200,Former', 'A past owner'],
    ['1,Bo Lund,200,Tenant', 'A renter'],
    ['Updated 1/2/2027 by Ana,,,', 'A heading or note'],
    ['---,---,---,---', 'Nothing to import'],
  ])('skips %j', (line, expectedText) => {
    const roster = parseLines(['Unit,Owner,Dues,Status', '1,Ana Silva,200,Current', line]);

    expect(roster).toMatchObject({
      units: [{ label: '1' }],
      skippedRows: [matchRowMessage(3, expectedText)],
    });
  });

  test('skips a figure below the total', () => {
    expect(listLabels(parseLines(['Unit,Balance', '1,50', 'Total,50', 'Reserve fund,9000']))).toEqual(['1']);
  });

  test.each(['2,Bo Lund,200,Past due', '2,Total Homes LLC,200,', '2,,,'])('keeps %j', (line) => {
    expect(listLabels(parseLines(['Unit,Owner,Dues,Status', '1,Ana Silva,200,', line]))).toEqual(['1', '2']);
  });
});

describe('errors', () => {
  test.each([
    [',Bo Lund,,200,0', 'has no unit'],
    ['?,Bo Lund,,200,0', 'has no unit'],
    ['1,Bo Lund (tenant),,200,0', 'mentions a renter or past owner'],
    ['2,Bo Lund,bo lund@x.org,200,0', 'name@example.com'],
    ['2,Bo Lund,,-200,0', "can't be negative"],
    ['2,Bo Lund,,200,1.250', "isn't a clear amount"],
    ['2,Bo Lund,,200,1000000', '$999,999.99'],
    ['1,Bo Lund,,210,0', 'different dues in row 2'],
    [`2,${'x'.repeat(201)},,200,0`, '200 characters'],
  ])('reports %j', (line, expectedText) => {
    const roster = parseLines(['Unit,Owner,Email,Dues,Balance', '1,Ana Silva,,200,0', line]);

    expect(roster.errors).toEqual([matchRowMessage(3, expectedText)]);
  });

  test('reports a unit number that repeats under another heading', () => {
    const roster = parseLines([
      'Unit,Owner',
      'North building,',
      '1,Ana Silva',
      'South building,',
      '1,Bo Lund',
    ]);

    expect(roster.errors).toEqual([matchRowMessage(5, 'under another heading')]);
  });
});
