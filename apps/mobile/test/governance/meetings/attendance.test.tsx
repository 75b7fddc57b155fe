import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildPerson,
  createDeferred,
  fillField,
  flushPendingWork,
  pressButtonAndFlush,
  selectTab,
  toggleCheckbox,
} from '../../support';
import { launchWithMeeting } from './support';

const PEOPLE = ['Sam Okafor', 'Imani Brooks'].map((name) => buildPerson({ id: name, name }));

async function openAttendance() {
  const { server } = await launchWithMeeting('Meeting');
  server.setResponse(endpoints.listPeople, ({ search }) => buildPage(search === '' ? PEOPLE : []));
  server.setNoResponse(endpoints.setAttendance);
  await selectTab('Present');
  await pressButtonAndFlush('Add people');
  return server;
}

test('marks a member present before the server responds', async () => {
  await openAttendance();

  await toggleCheckbox(/Sam Okafor/);

  expect(await screen.findByRole('checkbox', { name: /Sam Okafor/, checked: true })).toBeOnTheScreen();
});

test('unmarks both members when two overlapping requests fail', async () => {
  const server = await openAttendance();
  const timeout = createDeferred();
  server.setResponse(endpoints.setAttendance, () =>
    timeout.promise.then(() => Promise.reject(new TypeError('Network request failed'))),
  );
  server.setNetworkError(endpoints.getMeeting);
  await toggleCheckbox(/Sam Okafor/);
  await toggleCheckbox(/Imani Brooks/);

  timeout.resolve();

  await flushPendingWork();
  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});

test('marks a typed name present', async () => {
  const server = await openAttendance();
  await fillField('Search or add a guest', 'Pat Lee');

  await toggleCheckbox(/Pat Lee/);

  expect(server.getRequests(endpoints.setAttendance)).toMatchObject([{ name: 'Pat Lee', isPresent: true }]);
});
