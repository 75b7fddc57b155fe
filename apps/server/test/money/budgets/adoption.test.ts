import { endpoints } from '@hoa/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { archiveUnit, createDuesChange, createUnit, getSentEmails } from '../../support';
import { extractPdfText } from '../../support/pdf';
import { listDuesAmounts } from '../bills/support';
import { runBillingJobs } from '../ledger/support';
import { listEmails } from '../payments/support';
import {
  adoptBudget,
  createBudgetFixture,
  findByName,
  getBudget,
  getReport,
  saveBudget,
  sendUndo,
} from './support';

const FROM_APRIL = { fiscalYear: 2027, effectiveDate: '2027-04-01' };

/** The draft needs $3,600 a year, which is $300 a month from the only unit. */
async function createDraft(fields) {
  const fixture = await createBudgetFixture();
  await saveBudget(fixture.accounting, fields);
  return fixture;
}

async function getDuesProposal(board, fields) {
  return (await board.call(endpoints.previewBudgetAdoption, { ...FROM_APRIL, ...fields })).dues;
}

async function getAprilDuesCents({ server, unit }) {
  await runBillingJobs(server, '2027-04-01');
  return Object.fromEntries(await listDuesAmounts(unit))['April dues'];
}

test('bills the new dues from the effective date', async () => {
  const { server, unit, accounting } = await createDraft();
  await adoptBudget(accounting, { effectiveDate: '2027-05-01' });

  await runBillingJobs(server, '2027-05-01');

  expect(await listDuesAmounts(unit)).toEqual([
    ['April dues', 20000],
    ['May dues', 30000],
  ]);
});

test.each([
  ['the adoption', 'The board adopted the 2027 budget on March 10, 2027.'],
  ['the new dues', '$300.00 a month, starting with the payment due April 1, 2027'],
  ['the budget', 'Reserves $1,200.00 Landscaping $2,400.00 Total $3,600.00'],
])("the owner's letter has %s", async (_description, expectedText) => {
  const { server, accounting, owner } = await createDraft();
  await adoptBudget(accounting, FROM_APRIL);
  await getSentEmails(server);

  const { items } = await owner.call(endpoints.listLetters);

  const { bytes } = await owner.send(endpoints.downloadLetter, { letterId: items[0].id });
  expect(await extractPdfText(bytes)).toContain(expectedText);
});

test('tells an owner whose dues stay the same', async () => {
  const { server, accounting } = await createDraft({ amounts: { Landscaping: 100, Dues: 240000 } });

  await adoptBudget(accounting, FROM_APRIL);

  const [email] = await listEmails(server, '2027 budget and dues');
  expect(email.text.replace(/\s+/g, ' ')).toContain('stay at $200.00 a month');
});

describe('a budget that needs $1,000.00, which is $83.34 a month', () => {
  async function createRoundedAdoption(fields = FROM_APRIL) {
    const fixture = await createDraft({ amounts: { Landscaping: 100000 }, reserveContributionCents: 0 });
    await adoptBudget(fixture.accounting, fields);
    return fixture;
  }

  test.each([
    ['sets the dues', FROM_APRIL, 100008],
    ['is only recorded', {}, 100000],
  ])('and %s with %o plans %i cents of dues', async (_description, fields, expectedCents) => {
    const { board } = await createRoundedAdoption(fields);

    const { rows } = await getReport(board);

    expect(findByName(rows, 'Dues').annualBudgetCents).toBe(expectedCents);
  });

  test("has the rounded dues in the owner's letter", async () => {
    const { server, owner } = await createRoundedAdoption();
    await getSentEmails(server);

    const { items } = await owner.call(endpoints.listLetters);

    const { bytes } = await owner.send(endpoints.downloadLetter, { letterId: items[0].id });
    expect(await extractPdfText(bytes)).toContain('It counts on $1,000.08 of dues');
  });

  test('keeps its adopted dues when a unit is added', async () => {
    const { board, community } = await createRoundedAdoption();

    await createUnit(community, { label: '7A', duesCents: 50000 });

    expect((await getBudget(board)).billedDuesCents).toBe(100008);
  });
});

describe('without an effective date', () => {
  test('the dues stay', async () => {
    const fixture = await createDraft();

    await adoptBudget(fixture.accounting);

    expect(await getAprilDuesCents(fixture)).toBe(20000);
  });

  test('no letter is sent', async () => {
    const { server, accounting } = await createDraft();

    await adoptBudget(accounting);

    expect(await listEmails(server, 'budget')).toEqual([]);
  });
});

describe('the preview', () => {
  test('splits the dues by share', async () => {
    const { board, community, unit } = await createDraft({ allocationMethod: 'share' });
    await board.call(endpoints.updateUnit, { unitId: unit.id, assessmentShare: '60' });
    await createUnit(community, { label: '7A', assessmentShare: '40' });

    expect((await getDuesProposal(board)).groups).toEqual([
      { unitLabels: ['4B'], duesCents: 20000, newDuesCents: 18000 },
      { unitLabels: ['7A'], duesCents: 20000, newDuesCents: 12000 },
    ]);
  });

  test('leaves out an archived unit', async () => {
    const { board, community } = await createDraft();
    await archiveUnit(await createUnit(community, { label: '7A' }));

    expect((await getDuesProposal(board)).groups).toMatchObject([
      { unitLabels: ['4B'], newDuesCents: 30000 },
    ]);
  });

  test('moves a past date to the first dues that can change', async () => {
    const { board } = await createDraft();

    expect(await getDuesProposal(board, { effectiveDate: '2027-01-01' })).toMatchObject({
      effectiveDate: '2027-04-01',
    });
  });

  test.each([
    ['2027-04-01', { replacesScheduledDues: true, hasLaterScheduledDues: false }],
    ['2027-06-01', { replacesScheduledDues: false, hasLaterScheduledDues: true }],
  ])('tells of dues that are already scheduled from %s', async (effectiveDate, expectedFields) => {
    const { board, community } = await createDraft();
    await createDuesChange(community, { effectiveDate });

    expect(await getDuesProposal(board)).toMatchObject(expectedFields);
  });

  test('has the hash that adopts it', async () => {
    const { board } = await createDraft();
    const { previewHash } = await board.call(endpoints.previewBudgetAdoption, FROM_APRIL);

    const { statusCode } = await board.send(endpoints.adoptBudget, { ...FROM_APRIL, previewHash });

    expect(statusCode).toBe(200);
  });

  test.each([
    ['the budget is edited', ({ accounting }) => saveBudget(accounting, { amounts: { Insurance: 240000 } })],
    ['a unit is added', ({ community }) => createUnit(community, { label: '7A' })],
  ])('is outdated once %s', async (_description, applyChange) => {
    const fixture = await createDraft();
    const { previewHash } = await fixture.board.call(endpoints.previewBudgetAdoption, FROM_APRIL);
    await applyChange(fixture);

    const { body } = await fixture.board.send(endpoints.adoptBudget, { ...FROM_APRIL, previewHash });

    expect(body.code).toBe('preview_outdated');
  });
});

test.each([
  ['a unit without a share', { allocationMethod: 'share' }, {}, 'Unit 4B has no share.'],
  ['a budget without spending', { lines: [], reserveContributionCents: 0 }, {}, 'no spending yet'],
  ['dues from after its year', {}, { effectiveDate: '2027-12-02' }, "outside this budget's year"],
  ['dues over the limit', { amounts: { Landscaping: 1_300_000_000 } }, {}, 'would be over the limit'],
  ['a vote in the future', {}, { adoptedOn: '2027-03-11' }, "can't be in the future"],
])('refuses %s', async (_description, budgetFields, fields, expectedText) => {
  const { board } = await createDraft(budgetFields);

  const { body } = await board.send(endpoints.adoptBudget, { ...FROM_APRIL, ...fields });

  expect(body.message).toContain(expectedText);
});

test('of two adoptions at once, one succeeds', async () => {
  const { board } = await createDraft();

  const responses = await Promise.all([1, 2].map(() => board.send(endpoints.adoptBudget, FROM_APRIL)));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
});

describe('undoing an adoption', () => {
  async function createAdoption() {
    const fixture = await createDraft();
    const input = { ...FROM_APRIL, id: randomUUID() };
    return { ...fixture, input, adoption: await adoptBudget(fixture.accounting, input) };
  }

  test('makes the budget a draft', async () => {
    const { board, adoption } = await createAdoption();

    await sendUndo(board, adoption);

    expect(await getBudget(board)).toMatchObject({ status: 'draft', adoption: null });
  });

  test.each([
    [true, 20000],
    [false, 30000],
  ])('with shouldCancelDues=%s leaves dues of %i cents', async (shouldCancelDues, expectedCents) => {
    const fixture = await createAdoption();

    await sendUndo(fixture.board, fixture.adoption, { shouldCancelDues });

    expect(await getAprilDuesCents(fixture)).toBe(expectedCents);
  });

  test('tells the owners of canceled dues', async () => {
    const { server, board, adoption } = await createAdoption();
    await getSentEmails(server);

    await sendUndo(board, adoption, { shouldCancelDues: true });

    expect(await listEmails(server, 'canceled')).toMatchObject([{ to: 'dana@example.com' }]);
  });

  test('succeeds when its dues were already canceled', async () => {
    const { board, adoption } = await createAdoption();
    const { duesChange } = (await getBudget(board)).adoption;
    await board.call(endpoints.cancelDuesChange, { duesChangeId: duesChange.id, reason: 'Mistake' });

    const { statusCode } = await sendUndo(board, adoption, { shouldCancelDues: true });

    expect(statusCode).toBe(204);
  });

  test('refuses to cancel dues that have started', async () => {
    const { server, board, adoption } = await createAdoption();
    await runBillingJobs(server, '2027-04-01');

    const { body } = await sendUndo(board, adoption, { shouldCancelDues: true });

    expect(body.code).toBe('dues_change_started');
  });

  test('is not reversed by a late repeat of the adoption', async () => {
    const { board, accounting, adoption, input } = await createAdoption();
    await sendUndo(board, adoption);

    await adoptBudget(accounting, input);

    expect((await getBudget(board)).status).toBe('draft');
  });

  test('a second time leaves a later adoption alone', async () => {
    const { board, accounting, adoption } = await createAdoption();
    await sendUndo(board, adoption);
    await adoptBudget(accounting);

    await sendUndo(board, adoption);

    expect((await getBudget(board)).status).toBe('adopted');
  });
});
