import { expect, test } from 'vitest';
import { matchRowMessage, parseFirstUnit, parseLines } from './support';

const OWNER = { name: 'Ana Silva', email: null, residentType: 'owner' };
const TENANT = { name: 'Bo Lund', email: 'bo@x.org', residentType: 'tenant' };

test.each([
  'Owner,Tenant,Tenant Email',
  'Owner,Tenant,Email',
  'Owner,Tenant (if rented),Email',
  'Owner,Renter Name,Renter E-mail',
  'Owner,Resident,Resident Email',
  'Name,Resident,Resident Email',
  'Name,Resident,Email',
])('reads an owner and a tenant under %j', async (headers) => {
  const unit = await parseFirstUnit([`Unit,${headers}`, '1,Ana Silva,Bo Lund,bo@x.org']);

  expect(unit.residents).toMatchObject([OWNER, TENANT]);
});

test.each([
  ['directly below it', [',Owner,,Tenant,', 'Unit,Name,Email,Name,Email']],
  ['after an empty row', [',Owner,,Tenant,', '', 'Unit,Name,Email,Name,Email']],
  ['after an empty row, without the unit', ['Unit,Owner,,Tenant,', '', ',Name,Email,Name,Email']],
])('reads the columns of "Tenant" when their names are %s', async (_layout, headerLines) => {
  const unit = await parseFirstUnit([...headerLines, '1,Ana Silva,,Bo Lund,bo@x.org']);

  expect(unit.residents).toMatchObject([OWNER, TENANT]);
});

test("joins a tenant's first and last names", async () => {
  const unit = await parseFirstUnit([
    'Unit,Owner,Tenant Last Name,Tenant First Name,Email',
    '1,Ana Silva,Lund,Bo,bo@x.org',
  ]);

  expect(unit.residents).toMatchObject([OWNER, TENANT]);
});

test.each([
  ['Owner/Tenant', 'Owner', 'Tenant'],
  ['Own/Rent', 'Own', 'Rent'],
  ['O/T', 'O', 'T'],
  ['Relationship', 'Owner', 'Lessee'],
  ['Resident', 'Owner', 'Tenant'],
  ['Resident Type', 'Owner', 'Tenant'],
  ['Status', 'Tenant occupied', 'Tenant - Primary'],
])('under %j, reads %j as an owner and %j as a tenant', async (header, ownerValue, tenantValue) => {
  const unit = await parseFirstUnit([
    `Unit,Name,Email,${header}`,
    `1,Ana Silva,,${ownerValue}`,
    `1,Bo Lund,bo@x.org,${tenantValue}`,
  ]);

  expect(unit.residents).toMatchObject([OWNER, TENANT]);
});

test('reads a name that ends with "(tenant)" as a tenant', async () => {
  const unit = await parseFirstUnit(['Unit,Name,Email', '1,Ana Silva,', '1,Bo Lund (tenant),bo@x.org']);

  expect(unit.residents).toMatchObject([OWNER, TENANT]);
});

test.each([
  'Ana Silva (tenant: Bo Lund)',
  'Bo Lund (tenant); Ana Silva',
  'Ana Silva; Bo Lund (tenant)',
  'Walt Seller (former owner)',
])('leaves out the row of %j until it is accepted', async (name) => {
  expect(await parseLines(['Unit,Owner', `1,${name}`])).toMatchObject({
    units: [],
    decisions: [{ ...matchRowMessage(2, name), isAccepted: false }],
  });
});

test.each(['Ana Silva', 'Same', 'Owner occupied'])(
  'reads no tenant from the resident %j',
  async (resident) => {
    const unit = await parseFirstUnit(['Unit,Owner,Resident', `1,Ana Silva,${resident}`]);

    expect(unit.residents).toMatchObject([OWNER]);
  },
);

test.each(['Previous Owner', 'Former Tenant', 'Emergency Contact', 'Management Company'])(
  'ignores the name under %j and the e-mail column that follows it',
  async (header) => {
    const unit = await parseFirstUnit([`Unit,Owner,${header},Email`, '1,Ana Silva,Bo Lund,bo@x.org']);

    expect(unit.residents).toMatchObject([OWNER]);
  },
);

test.each(['Yes', ''])('gives the owner the e-mail column after a tenant column of %j', async (value) => {
  const unit = await parseFirstUnit(['Unit,Owner,Tenant?,Email', `1,Ana Silva,${value},ana@x.org`]);

  expect(unit.residents).toMatchObject([{ ...OWNER, email: 'ana@x.org' }]);
});

test("takes the amounts from the owner's row when the tenant's has zeros", async () => {
  const roster = await parseLines([
    'Unit,Name,Type,Dues,Balance',
    '1,Bo Lund,Tenant,0,0',
    '1,Ana Silva,Owner,200,50',
  ]);

  expect(roster).toMatchObject({
    units: [{ duesCents: 20000, balanceCents: 5000, openingCharges: [{ amountCents: 5000 }] }],
    errors: [],
  });
});
