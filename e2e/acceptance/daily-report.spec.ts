import { endpoints } from '@hoa/contract';
import { createCommunity, expect, getText, START_TIME, test } from '../support';

test('check 10: the daily report lists a request open for 8 days and an event in 3 days', async ({
  server,
  openApp,
  request,
}) => {
  const { clock, settings } = server.context;
  clock.runFrom('2027-03-02T14:41:00Z');
  const { board } = await createCommunity(server);
  await board.call(endpoints.createRequest, { title: 'Pool gate will not latch', category: 'common_area' });
  await board.call(endpoints.createEvent, {
    title: 'Spring clean-up',
    start: '2027-03-13T14:00:00Z',
    end: '2027-03-13T17:00:00Z',
  });
  clock.runFrom(START_TIME);

  await request.post(`${settings.publicUrl}/dev/jobs/daily-reports`, { failOnStatusCode: true });

  const page = await openApp(board);
  await expect(page.getByRole('button', { name: /Pool gate will not latch.*open 8 days/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Spring clean-up.*Mar 13/ })).toBeVisible();
});

test('Today shows a request that came in after the report was built', async ({ server, openApp }) => {
  const { board } = await createCommunity(server);
  await board.call(endpoints.rebuildDailyReport);
  await board.call(endpoints.createRequest, { title: 'Hallway light is out', category: 'common_area' });

  const page = await openApp(board);

  await expect(getText(page, 'Hallway light is out')).toBeVisible();
});
