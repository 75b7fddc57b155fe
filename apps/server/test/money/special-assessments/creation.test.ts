import { randomUUID } from 'node:crypto';
import { addCalendarMonths, endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createSpecialAssessment, createUnit, getSentEmails, recordCheck } from '../../support';
import { listCharges } from '../ledger/support';
import { createAssessedCondominium, createCondominium, getAssessment, listPostedCents } from './support';

const ASSESSMENT = {
  memo: 'New roof',
  totalCents: 100001,
  allocationMethod: 'share',
  dueDates: ['2027-04-01', '2027-06-01', '2027-08-01'],
};

test.each([
  [
    'share',
    [
      [20001, 20000, 20000],
      [13334, 13333, 13333],
    ],
  ],
  [
    'equal',
    [
      [16667, 16667, 16667],
      [16667, 16667, 16666],
    ],
  ],
])("previews every unit's installments for the split %s", async (allocationMethod, expectedCents) => {
  const { board } = await createCondominium();

  const { parts } = await board.call(endpoints.previewSpecialAssessment, { ...ASSESSMENT, allocationMethod });

  expect(parts.map((part) => part.installmentsCents)).toEqual(expectedCents);
});

test('posts at once the installments that are due within 30 days, in the order of their dates', async () => {
  const { unit } = await createAssessedCondominium({ dueDates: ['2027-04-10', '2027-04-09', '2027-03-10'] });

  expect(await listCharges(unit, 'special_assessment')).toMatchObject([
    { title: 'New roof (1 of 3)', dueDate: '2027-03-10', amountCents: 50000 },
    { title: 'New roof (2 of 3)', dueDate: '2027-04-09', amountCents: 50000 },
  ]);
});

test('splits the whole total among the selected units', async () => {
  const { community, unit, otherUnit } = await createCondominium();

  await createSpecialAssessment(community, {
    allocationMethod: 'share',
    selection: { type: 'units', unitIds: [unit.id] },
  });

  expect([await listPostedCents(unit), await listPostedCents(otherUnit)]).toEqual([[100000], []]);
});

test('charges nothing to a unit with a share of 0', async () => {
  const { community } = await createCondominium();
  const garage = await createUnit(community, { label: 'G1', assessmentShare: '0' });

  await createSpecialAssessment(community, ASSESSMENT);

  expect(await listPostedCents(garage)).toEqual([]);
});

test('refuses a split by share while a unit has none', async () => {
  const { community, board } = await createCondominium();
  await createUnit(community, { label: '9C' });

  const { body } = await board.send(endpoints.createSpecialAssessment, ASSESSMENT);

  expect(body.fieldErrors.allocationMethod).toContain('Unit 9C has no share.');
});

test.each([
  ['no due date', { dueDates: [] }],
  ['a repeated due date', { dueDates: ['2027-04-01', '2027-04-01'] }],
  ['37 due dates', { dueDates: range(37).map((index) => addCalendarMonths('2027-04-01', index)) }],
  ['an installment over the amount limit', { totalCents: 900_000_000 }],
])('refuses %s', async (_description, fields) => {
  const { board } = await createCondominium();

  const { statusCode } = await board.send(endpoints.createSpecialAssessment, { ...ASSESSMENT, ...fields });

  expect(statusCode).toBe(400);
});

test('assesses once when the request is sent twice at once', async () => {
  const { community, unit } = await createCondominium();
  const id = randomUUID();

  await Promise.all([createSpecialAssessment(community, { id }), createSpecialAssessment(community, { id })]);

  expect(await listPostedCents(unit)).toEqual([50000]);
});

test('assesses once when two board members confirm the same preview', async () => {
  const { board } = await createCondominium();
  const { previewHash } = await board.call(endpoints.previewSpecialAssessment, ASSESSMENT);
  const sendAssessment = () => board.send(endpoints.createSpecialAssessment, { ...ASSESSMENT, previewHash });

  const responses = await Promise.all([sendAssessment(), sendAssessment()]);

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
});

test('refuses a preview from before a share changed', async () => {
  const { board, unit } = await createCondominium();
  const { previewHash } = await board.call(endpoints.previewSpecialAssessment, ASSESSMENT);
  await board.call(endpoints.updateUnit, { unitId: unit.id, assessmentShare: '55' });

  const { body } = await board.send(endpoints.createSpecialAssessment, { ...ASSESSMENT, previewHash });

  expect(body.code).toBe('preview_outdated');
});

test('sends the owner one letter, with their share and payments', async () => {
  const { server } = await createAssessedCondominium(ASSESSMENT);

  expect(await getSentEmails(server)).toMatchObject([
    {
      subject: 'Special assessment for Unit 4B: New roof',
      text: expect.stringMatching(/Yours is 60%\..*Due April 1, 2027: \$200\.01/s),
    },
  ]);
});

test('shows the owner the installments that are not posted yet', async () => {
  const { resident, unit } = await createAssessedCondominium();

  const { upcomingInstallments } = await resident.call(endpoints.getLedger, { unitId: unit.id });

  expect(upcomingInstallments).toEqual([
    { title: 'New roof (2 of 3)', dueDate: '2027-06-01', amountCents: 50000 },
    { title: 'New roof (3 of 3)', dueDate: '2027-08-01', amountCents: 50000 },
  ]);
});

test('shows the board what is billed and paid, in all and by unit', async () => {
  const fixture = await createAssessedCondominium({ dueDates: ['2027-03-10', '2027-06-01'] });

  await recordCheck(fixture.unit, { amountCents: 30000, receivedOn: '2027-03-10' });

  expect(await getAssessment(fixture)).toMatchObject({
    billedCents: 150000,
    paidCents: 30000,
    scheduledCents: 150000,
    items: [
      { label: '4B', billedCents: 75000, paidCents: 30000 },
      { label: '7A', billedCents: 75000, paidCents: 0 },
    ],
  });
});

test.each([
  ['all', ['Boiler', 'New roof']],
  ['upcoming', ['New roof']],
  ['reserves', ['Boiler']],
])('lists with the filter %s', async (filter, expectedMemos) => {
  const { community, board } = await createAssessedCondominium();
  await createSpecialAssessment(community, { memo: 'Boiler', dueDates: ['2027-03-01'], isForReserves: true });

  const { items } = await board.call(endpoints.listSpecialAssessments, { filter });

  expect(items.map((item) => item.memo)).toEqual(expectedMemos);
});
