import { addCalendarDays, endpoints } from '@hoa/contract';
import {
  chooseOption,
  createCommunity,
  expect,
  fillFields,
  getText,
  openFromTab,
  openTab,
  pickDateTime,
  tapButton,
} from '../support';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureScreen,
  captureSubmitStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  LONG_NAME,
  test,
} from '../support/screenshots';

const LONG_TITLE = `Renew the stormwater permit for ${LONG_ADDRESS}`;

function openDeadlines(page, ...buttonNames) {
  return openFromTab(page, 'More', /^Deadlines/, ...buttonNames);
}

for (const [routeName, endpoint, navigate, expectedText] of [
  ['Deadlines', endpoints.listDeadlines, openDeadlines, 'Renew the pool permit'],
  ['Deadline', endpoints.getDeadline, (page) => openDeadlines(page, /Renew the pool permit/), 'Assigned to'],
]) {
  test(`${routeName} query states`, ({ openApp, demo }) =>
    captureQueryStates({ openApp, account: demo.board, routeName, endpoint, navigate, expectedText }));
}

test('UsualDeadlines query states', async ({ openApp, server }) => {
  const { board } = await createCommunity(server);
  await board.call(endpoints.createUsualDeadlines, { kinds: ['budget'] });
  await captureQueryStates({
    openApp,
    account: board,
    routeName: 'UsualDeadlines',
    endpoint: endpoints.listUsualDeadlines,
    navigate: (page) => openDeadlines(page, 'See the usual deadlines'),
    expectedText: 'Add 5 deadlines',
  });
});

test('Deadlines from empty to the usual ones', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openDeadlines(page);
  await captureWithText(page, 'No deadlines yet.', 'Deadlines', 'empty');
  await captureExtremeContent(page, 'UsualDeadlines');
  await page.getByRole('checkbox', { name: /1099/ }).click();
  await tapButton(page, 'Add 5 deadlines');
  await captureWithText(page, 'Not assigned', 'UsualDeadlines', 'success');
  await tapButton(page, 'See the usual deadlines');
  await captureSubmitting(page, 'UsualDeadlines', endpoints.createUsualDeadlines, 'Add 1 deadline');
});

test('Deadlines with many rows', async ({ openApp, server }) => {
  const { board } = await createCommunity(server);
  for (let index = 1; index <= 55; index += 1) {
    const dueOn = addCalendarDays('2027-03-01', 7 * index);
    await board.call(endpoints.createDeadline, { title: `Inspect building ${index}`, dueOn });
  }
  const page = await openApp(board);
  await openDeadlines(page);
  await captureWithText(page, '2 days late', 'Deadlines', 'late');
  await captureLongList(page, 'Deadlines', 'Inspect building 55');
});

test('DeadlineEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openDeadlines(page);
  await openTab(page, 'Done');
  await captureWithText(page, 'Done in 2027', 'Deadlines', 'completed');
  await tapButton(page, 'New deadline');
  await captureScreen(page, 'DeadlineEditor');
  await tapButton(page, 'Save deadline');
  await captureWithText(page, 'Say what has to be done.', 'DeadlineEditor', 'invalid');
  await fillFields(page, { 'What has to be done?': 'Inspect the fire extinguishers' });
  await pickDateTime(page, 'Due', '2027-06-01');
  await captureSubmitStates(page, 'DeadlineEditor', endpoints.createDeadline, 'Save deadline');
});

test('Deadline with extreme content, then completed', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeCommunity(server)).community.board);
  await openDeadlines(page, 'New deadline');
  await fillFields(page, { 'What has to be done?': LONG_TITLE, Note: 'The bond is $123,456.78.' });
  await pickDateTime(page, 'Due', '2027-03-31');
  await tapButton(page, /^Repeats,/);
  await chooseOption(page, 'Every year');
  await tapButton(page, /^Assigned to,/);
  await chooseOption(page, LONG_NAME);
  await captureExtremeContent(page, 'DeadlineEditor');
  await tapButton(page, 'Save deadline');
  await captureWithText(page, 'Due in 21 days', 'DeadlineEditor', 'success');
  await captureExtremeContent(page, 'Deadlines');
  await tapButton(page, /Renew the stormwater permit/);
  await expect(getText(page, 'On Today from')).toBeVisible();
  await captureExtremeContent(page, 'Deadline');
  await tapButton(page, 'Mark as done');
  await captureWithText(page, 'Done by', 'Deadline', 'success');
  await captureSubmitting(page, 'Deadline', endpoints.reopenDeadline, 'Mark as not done');
});
