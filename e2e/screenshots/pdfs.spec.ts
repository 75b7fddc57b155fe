import { endpoints } from '@hoa/contract';
import { createApiClient } from '../../apps/server/dev/api-client';
import { captureDownload, test as baseTest } from '../support/screenshots';

// The PDFs that need the demo's history. The tests in `messages` capture the others.

const test = baseTest.extend({
  async board({ server: { transport }, demo }, provide) {
    const { memberships } = await createApiClient(transport, demo.board).call(endpoints.getMe);
    await provide(createApiClient(transport, { ...demo.board, communityId: memberships[0].communityId }));
  },
});

async function listItems(board, endpoint, input) {
  return (await board.call(endpoint, input)).items;
}

test('financial reports', async ({ board }) => {
  await captureDownload(board, 'downloadBalanceSheetPdf');
  await captureDownload(board, 'downloadIncomeStatementPdf');
  await captureDownload(board, 'downloadGeneralLedgerPdf', { startDate: '2027-03-05' });
  await captureDownload(board, 'downloadYearEndReport', { fiscalYear: '2026' });
});

test('the budget', async ({ board }) => {
  await captureDownload(board, 'downloadBudget', { fiscalYear: '2027' });
  await captureDownload(board, 'downloadBudgetReportPdf');
});

test("the treasurer's report", async ({ board }) => {
  const [{ id: closedMonthId }] = await listItems(board, endpoints.listClosedMonths);
  await captureDownload(board, 'downloadTreasurerReport', { closedMonthId });
  await captureDownload(board, 'downloadOwnerReport', { closedMonthId });
});

test("owners' statements", async ({ board }) => {
  const [{ id: unitId }] = await listItems(board, endpoints.listUnits, { search: '4B' });
  await captureDownload(board, 'downloadStatement', { unitId });
  await captureDownload(board, 'downloadOwingStatements', { isOneSided: true });
});

test('the ballot and the proof of notice', async ({ board }) => {
  const [{ id: electionId }] = await listItems(board, endpoints.listElections);
  const { id: meetingId } = (await listItems(board, endpoints.listMeetings)).find(
    ({ type }) => type === 'annual',
  );
  await captureDownload(board, 'downloadBallotForm', { electionId });
  await captureDownload(board, 'downloadProofOfNotice', { meetingId });
});

test('minutes', async ({ board }) => {
  const { id: meetingId } = (await listItems(board, endpoints.listMeetings)).find(
    ({ type }) => type === 'annual',
  );
  const [{ id: documentId }] = await listItems(board, endpoints.listDocuments, { search: 'corrected' });
  await captureDownload(board, 'downloadMinutesPreview', { meetingId });
  await captureDownload(board, 'downloadDocument', { documentId }, 'minutes');
});
