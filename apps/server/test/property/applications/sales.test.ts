import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { joinAsBuyer } from '../../people/unit-transfers/support';
import { sellUnit } from '../../support';
import {
  createApplication,
  createFixtureWithApplication,
  decideApplication,
  DENIAL,
  listApplications,
  takeApplicationStep,
} from './support';

const CLOSING_DATE = '2027-03-10';

function undoSale(board, { id }) {
  return board.call(endpoints.undoSale, { transferId: id, reason: 'Wrong home' });
}

test('the preview of a sale names the applications that it closes', async () => {
  const { board, unit } = await createFixtureWithApplication();

  const preview = await board.call(endpoints.previewSale, { unitId: unit.id, closingDate: CLOSING_DATE });

  expect(preview.applicationTitles).toEqual(['Cedar fence']);
});

test("a sale closes the seller's open application", async () => {
  const { board, unit } = await createFixtureWithApplication();

  await sellUnit(unit, CLOSING_DATE);

  expect(await listApplications(board)).toMatchObject([{ status: 'closed', nextStep: null }]);
});

test('undoing a sale resumes a reconsideration', async () => {
  const { board, resident, unit, application } = await createFixtureWithApplication();
  await decideApplication(board, application, DENIAL);
  await takeApplicationStep(resident, application, { action: 'request_reconsideration' });

  await undoSale(board, await sellUnit(unit, CLOSING_DATE));

  expect(await listApplications(resident)).toMatchObject([{ status: 'reconsidering' }]);
});

test('undoing a sale gives the seller their whole approval back', async () => {
  const { board, resident, unit, application } = await createFixtureWithApplication({ title: 'Reyes fence' });
  await decideApplication(board, application);

  await undoSale(board, await sellUnit(unit, CLOSING_DATE));

  expect(await listApplications(resident)).toMatchObject([
    { title: 'Reyes fence', isEarlierApproval: false },
  ]);
});

describe('a buyer', () => {
  async function createSaleAfterDecisions() {
    const fixture = await createFixtureWithApplication({ title: "Dana's fence" });
    const { board, resident, unit, application } = fixture;
    await decideApplication(board, application, { text: 'Ms. Reyes keeps it stained.' });
    await decideApplication(board, await createApplication(resident, unit, { title: 'Shed' }), DENIAL);
    await createApplication(resident, unit, { title: 'Deck' });
    return { ...fixture, buyer: await joinAsBuyer(unit, await sellUnit(unit, CLOSING_DATE)) };
  }

  test("sees what was approved, when and on what conditions, without the seller's name", async () => {
    const { buyer, unit, applicationId } = await createSaleAfterDecisions();

    expect(await listApplications(buyer)).toEqual([
      {
        id: applicationId,
        unitId: unit.id,
        unitLabel: '4B',
        title: "[seller]'s fence",
        status: 'approved',
        decidedOn: '2027-03-10',
        conditions: 'Ms. [seller] keeps it stained.',
        decisionDueDate: null,
        nextStep: null,
        isEarlierApproval: true,
      },
    ]);
  });

  test('cannot open the approved application', async () => {
    const { buyer, applicationId } = await createSaleAfterDecisions();

    expect((await buyer.send(endpoints.getApplication, { applicationId })).statusCode).toBe(404);
  });

  test("finds nothing by searching for the seller's name", async () => {
    const { buyer } = await createSaleAfterDecisions();

    expect(await listApplications(buyer, { search: 'Dana' })).toEqual([]);
  });
});
