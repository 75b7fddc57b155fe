import { endpoints } from '@hoa/contract';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  expect,
  getText,
  openFromTab,
  tapButton,
} from '../support';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScreen,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  test,
} from '../support/screenshots';

async function captureFromHeading(page, name, routeName, state) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.parentElement.scrollIntoView());
  await captureScreen(page, routeName, state);
}

function openMyHome(page) {
  return openFromTab(page, 'More', /My home/);
}

test('HomeTab states', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'HomeTab',
    endpoint: endpoints.getResidentDashboard,
    expectedText: 'Amount due',
  }));

test('HomeTab variants', async ({ openApp, demo, server }) => {
  await captureFromHeading(await openApp(demo.owners['4B']), 'Coming up', 'HomeTab', 'scrolled');
  await captureWithText(await openApp(demo.owners['3C']), 'is processing', 'HomeTab', 'processing');
  await captureWithText(await openApp(demo.owners['2A']), 'Your credit', 'HomeTab', 'credit');
  const resident = await createResident(await createUnit(await createCommunity(server)));
  await captureWithText(await openApp(resident), 'Nothing needs your attention.', 'HomeTab', 'empty');
});

test('TodayTab states', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'TodayTab',
    endpoint: endpoints.getBoardDashboard,
    expectedText: 'Collected for March',
  }));

test('TodayTab variants', async ({ openApp, demo, server }) => {
  const page = await openApp(demo.board);
  await tapButton(page, 'Add something');
  await captureWithText(page, 'Log a violation', 'TodayTab', 'menu');
  await tapButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureFromHeading(page, 'Overdue accounts', 'TodayTab', 'scrolled');

  const firstRunPage = await openApp((await createCommunity(server)).board);
  await captureWithText(firstRunPage, 'Finish setting up', 'TodayTab', 'first-run');
  await captureExtremeContent(firstRunPage, 'TodayTab', 'first-run');
  await captureFromHeading(firstRunPage, 'Overdue accounts', 'TodayTab', 'empty');
});

test('MyHome states', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'MyHome',
    endpoint: endpoints.getResidentDashboard,
    navigate: openMyHome,
    expectedText: 'Dues and payments',
  }));

test('MyHome without a unit', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openMyHome(page);
  await captureWithText(page, 'Which home is yours?', 'MyHome', 'empty');
});

test('a board member who owes on two units', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  await community.board.call(endpoints.dismissSetup);
  for (const label of ['1A', '7A']) {
    const unit = await createUnit(community, { label });
    await community.board.call(endpoints.linkMyUnit, { unitId: unit.id });
    await createCharge(unit);
  }
  const page = await openApp(community.board);
  await captureWithText(page, 'You owe', 'TodayTab', 'own-balance');
  await openMyHome(page);
  await captureWithText(page, 'Amount due', 'MyHome', 'several-units');
});

test('dashboards with extreme content', async ({ openApp, server }) => {
  const { community, unit, resident } = await createExtremeCommunity(server);
  await resident.call(endpoints.createRequest, {
    title: `Sprinklers flood the sidewalk at ${LONG_ADDRESS}`,
    category: 'landscaping',
  });
  await community.board.call(endpoints.linkMyUnit, { unitId: unit.id });
  await community.board.call(endpoints.dismissSetup);
  await community.board.call(endpoints.rebuildDailyReport);
  const residentPage = await openApp(resident);
  await expect(getText(residentPage, 'Amount due')).toBeVisible();
  await captureExtremeContent(residentPage, 'HomeTab');

  const boardPage = await openApp(community.board);
  await tapButton(boardPage, /^Dec:/);
  await captureExtremeContent(boardPage, 'TodayTab');
  await openMyHome(boardPage);
  await expect(getText(boardPage, 'Amount due')).toBeVisible();
  await captureExtremeContent(boardPage, 'MyHome');
});
