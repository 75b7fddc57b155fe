import { endpoints } from '@hoa/contract';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  getBalanceCents,
  getButton,
  getText,
  tapButton,
  test,
} from '../support';
import { openCollections, runBillingJobs } from '../support/debt-collections';

/** On March 10, Unit 4B owes $400.00: the dues of January and February. */
async function createOverdueUnit(server) {
  const unit = await createUnit(await createCommunity(server), { streetAddress: '40 Maple Court' });
  await createCharge(unit, { dueDate: '2027-01-01' });
  await createCharge(unit, { dueDate: '2027-02-01' });
  return unit;
}

async function tapButtons(page, ...names) {
  for (const name of names) {
    await tapButton(page, name);
  }
}

async function startTwoMonthPlan(page) {
  await tapButton(page, /^Start a payment plan/);
  await fillFields(page, { 'Number of payments': '2' });
  await tapButtons(page, 'Review the agreement', 'Start the plan');
  await expect(getText(page, 'The plan is on track.')).toBeVisible();
}

test('a debt goes from a past-due letter through a plan to zero', async ({ server, openApp }) => {
  const unit = await createOverdueUnit(server);
  const owner = await createResident(unit);
  const boardPage = await openApp(unit.community.board);
  await openCollections(boardPage, /^4B/, 'Review the past-due letter', 'Issue the past-due letter');
  await expect(getText(boardPage, 'Mail the past-due letter.')).toBeVisible();
  await startTwoMonthPlan(boardPage);

  await runBillingJobs(server, '2027-03-22');
  const marchPage = await openApp(owner);
  await tapButton(marchPage, 'Pay $400.00');
  await expect(getText(marchPage, 'Dues and plan payments')).toBeVisible();
  await tapButtons(marchPage, 'Pay $400.00', 'Confirm $400.00', 'Done');
  await expect(getButton(marchPage, /^Payment plan.*\$200\.00 left.*On track/)).toBeVisible();

  await runBillingJobs(server, '2027-05-01');
  const mayPage = await openApp(owner);
  await tapButton(mayPage, /^Payment plan/);
  await expect(getText(mayPage, '1 of 2 payments made')).toBeVisible();
  await tapButton(mayPage, 'Pay $400.00');
  await expect(getText(mayPage, 'Dues and plan payments')).toBeVisible();
  await tapButtons(mayPage, 'Pay $400.00', 'Confirm $400.00', 'Done');

  await expect(getText(mayPage, 'Paid off')).toBeVisible();
  expect(await getBalanceCents(unit)).toBe(0);
});

test('an owner who has only paper gets the agreement by mail, and pays the plan off by check', async ({
  server,
  openApp,
}) => {
  const unit = await createOverdueUnit(server);
  const { board } = unit.community;
  await board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Walter Boyd',
    mailingAddress: '40 Maple Court',
  });
  const page = await openApp(board);
  await openCollections(page, /^4B/);
  await startTwoMonthPlan(page);
  await tapButtons(page, 'View the plan', /^The agreement/);
  await expect(getText(page, 'Needs mailing')).toBeVisible();
  await tapButtons(page, 'Record a mailing', 'Save mailing');
  await expect(getText(page, 'Mailing recorded.')).toBeVisible();

  // The first check comes after the grace period, and the plan prevents its fee.
  for (const date of ['2027-04-18', '2027-05-01']) {
    await runBillingJobs(server, date);
    const laterPage = await openApp(board);
    await tapButtons(laterPage, 'Add something', 'Record a payment', /^4B/, 'Save payment');
    await expect(getText(laterPage, 'Recorded $400.00')).toBeVisible();
  }

  expect(await getBalanceCents(unit)).toBe(0);
});
