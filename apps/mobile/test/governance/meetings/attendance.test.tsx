import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildPerson,
  fillField,
  flushPendingWork,
  pressButtonAndFlush,
  selectTab,
  setOnline,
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

test('keeps both members marked when their requests fail', async () => {
  const server = await openAttendance();
  server.setNetworkError(endpoints.setAttendance);

  await toggleCheckbox(/Sam Okafor/);
  await toggleCheckbox(/Imani Brooks/);

  await flushPendingWork();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('searches offline the roster that was cached when the meeting opened', async () => {
  const device = await launchWithMeeting('Meetings');
  device.server.setResponse(endpoints.listPeople, buildPage(PEOPLE));
  await pressButtonAndFlush(/March board meeting/);
  await setOnline(device, false);
  await selectTab('Present');
  await pressButtonAndFlush('Add people');

  await fillField('Search or add a guest', 'imani');

  await flushPendingWork();
  expect(screen.getByRole('checkbox', { name: /Imani Brooks/ })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /Sam Okafor/ })).toBeNull();
});

test('marks a typed name present offline without a cached roster', async () => {
  const device = await launchWithMeeting('Attendance');
  await setOnline(device, false);
  await fillField('Search or add a guest', 'Pat Lee');

  await toggleCheckbox(/Pat Lee/);

  expect(await screen.findByRole('button', { name: 'Done · 1 present' })).toBeOnTheScreen();
});

test('marks a typed name present', async () => {
  const server = await openAttendance();
  await fillField('Search or add a guest', 'Pat Lee');

  await toggleCheckbox(/Pat Lee/);

  expect(server.getRequests(endpoints.setAttendance)).toMatchObject([{ name: 'Pat Lee', isPresent: true }]);
});
