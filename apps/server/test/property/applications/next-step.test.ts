import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createFixtureWithApplication, decideApplication, setDate, takeApplicationStep } from './support';

test.each([
  ['2027-03-29', []],
  ['2027-03-30', [{ kind: 'application', title: 'Cedar fence', detail: 'Unit 4B · decide by Apr 9' }]],
  ['2027-04-12', [{ detail: 'Unit 4B · the decision was due Apr 9', ageDays: 3 }]],
])('the daily report of %s lists %j', async (date, expectedItems) => {
  const { server, board } = await createFixtureWithApplication();
  setDate(server, date);

  expect((await board.call(endpoints.rebuildDailyReport)).items).toMatchObject(expectedItems);
});

test('Today shows a decided application as done', async () => {
  const { server, board, application } = await createFixtureWithApplication();
  setDate(server, '2027-04-01');
  await board.call(endpoints.rebuildDailyReport);

  await decideApplication(board, application);

  const { dailyReport } = await board.call(endpoints.getBoardDashboard);
  expect(dailyReport.items).toMatchObject([{ kind: 'application', isDone: true }]);
});

test('Home tells the owner to answer a question', async () => {
  const { board, resident, application } = await createFixtureWithApplication();

  await takeApplicationStep(board, application);

  const { openApplications } = await resident.call(endpoints.getResidentDashboard);
  expect(openApplications).toMatchObject([
    { nextStep: { title: "Answer the board's question.", status: 'due' } },
  ]);
});

test('the agenda has an open application as a confidential item', async () => {
  const { board } = await createFixtureWithApplication();

  const { agendaItems } = await board.call(endpoints.createMeeting, { date: '2027-03-18' });

  expect(agendaItems).toMatchObject([
    { kind: 'application', detail: 'Unit 4B · Decide by Apr 9', isConfidential: true },
  ]);
});
