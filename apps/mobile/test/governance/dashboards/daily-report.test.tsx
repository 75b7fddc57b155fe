import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildPage, createDevice, getCurrentRoute, launchApp, pressButton } from '../../support';
import { buildReport, buildReportItem } from './support';

async function launchWithReport(items) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getDailyReport, buildReport(items));
  await launchApp(device, 'DailyReport', { reportId: 'report-1' });
  await screen.findByText('Wednesday, March 10, 2027');
  return device;
}

test('a report without items says "All clear."', async () => {
  await launchWithReport([]);

  expect(screen.getByText('All clear.')).toBeVisible();
});

test('groups the items by kind', async () => {
  await launchWithReport([buildReportItem(), buildReportItem({ id: 'record-2', kind: 'event' })]);

  expect(await screen.findByRole('heading', { name: 'Requests open over a week' })).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Events in the next week' })).toBeOnTheScreen();
});

test('marks an item that has been dealt with', async () => {
  await launchWithReport([buildReportItem({ isDone: true })]);

  expect(await screen.findByRole('button', { name: /Pool gate/ })).toHaveTextContent(/Done/);
  expect(screen.getByText('All done.')).toBeVisible();
});

test.each([
  [{ kind: 'cure_passed' }, 'Violation', { violationId: 'record-1' }],
  [{ kind: 'overdue_account' }, 'DebtCollection', { unitId: 'record-1' }],
  [
    { kind: 'overdue_account', formerOwnershipId: 'sold' },
    'DebtCollection',
    { unitId: 'record-1', ownershipId: 'sold' },
  ],
  [{ kind: 'new_request' }, 'Request', { requestId: 'record-1' }],
  [{ kind: 'notice_to_mail' }, 'Letter', { letterId: 'record-1' }],
  [{ kind: 'join_request' }, 'JoinRequests', undefined],
  [{ kind: 'event' }, 'Event', { eventId: 'record-1' }],
])('the item %j opens %s', async (itemFields, name, params) => {
  await launchWithReport([buildReportItem(itemFields)]);

  await pressButton(/Pool gate/);

  expect(getCurrentRoute()).toEqual({ name, params });
});

test("Refresh rebuilds today's report", async () => {
  const { server } = await launchWithReport([]);
  const rebuiltReport = buildReport([buildReportItem()]);
  server.setResponse(endpoints.rebuildDailyReport, () => {
    server.setResponse(endpoints.getDailyReport, rebuiltReport);
    return rebuiltReport;
  });

  await pressButton('Refresh');

  expect(await screen.findByText('1 thing needs you')).toBeVisible();
});

test("opens an earlier day's report", async () => {
  const { server } = await launchWithReport([]);
  server.setResponse(
    endpoints.listDailyReports,
    buildPage([buildReport([], { id: 'earlier', date: '2027-03-09' })]),
  );
  await pressButton('Earlier');

  await pressButton(/Tue, Mar 9/);

  expect(getCurrentRoute()).toEqual({ name: 'DailyReport', params: { reportId: 'earlier' } });
});
