import { EDITED_RETRY_HEADER, endpoints } from '@hoa/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildPage,
  chooseMenuAction,
  createDevice,
  fillField,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  setSwitch,
} from '../../support';
import { buildAnnouncement, buildDelivery, buildUnreachedUnit } from './builders';

const ROUTE_PARAMS = { announcementId: 'announcement-1' };

function createAnnouncementDevice(role, fields) {
  const device = createDevice({ role });
  const announcement = buildAnnouncement(fields);
  device.server.setResponse(endpoints.listAnnouncements, buildPage([announcement]));
  device.server.setResponse(endpoints.getAnnouncement, announcement);
  device.server.setResponse(endpoints.createAnnouncement, announcement);
  device.server.setResponse(endpoints.updateAnnouncement, announcement);
  device.server.setResponse(endpoints.deleteAnnouncement);
  return device;
}

async function openFilledForm() {
  const device = createAnnouncementDevice('board');
  await launchApp(device, 'NewAnnouncement');
  await fillField('Title', 'Pool opens');
  await fillField('Message', 'Bring a towel.');
  return device;
}

test('opens an announcement from the list', async () => {
  await launchApp(createAnnouncementDevice('resident', { pinnedUntil: '2027-03-20' }), 'Announcements');

  await pressButton(/Pool opens Saturday/);

  expect(await screen.findByText('Pinned until Mar 20')).toBeVisible();
});

test.each([
  ['Announcements', 'New announcement'],
  ['Announcement', 'Manage announcement'],
])('%s has no "%s" button for a resident', async (routeName, name) => {
  await launchApp(createAnnouncementDevice('resident'), routeName, ROUTE_PARAMS);

  await screen.findByText('Pool opens Saturday');

  expect(screen.queryByRole('button', { name })).toBeNull();
});

test('posts an announcement with a file, also on paper', async () => {
  const { server, services } = await openFilledForm();
  server.setResponse(endpoints.createAttachment, ({ id }) => ({ id }));
  services.documentPicker.pickDocument.mockResolvedValue({
    uri: 'file:///map',
    name: 'Map.pdf',
    sizeBytes: 1000,
  });
  await pressButtonAndFlush('Choose a file');
  await setSwitch('Also on paper', true);

  await pressButtonAndFlush('Send to everyone');

  const [{ id: attachmentId }] = server.getRequests(endpoints.createAttachment);
  expect(server.getRequests(endpoints.createAnnouncement)).toMatchObject([
    { attachmentIds: [attachmentId], isOnPaper: true },
  ]);
});

test('posts an announcement pinned for a week', async () => {
  const { server } = await openFilledForm();
  await setSwitch('Pin to the top', true);

  await pressButtonAndFlush('Send to everyone');

  expect(server.getRequests(endpoints.createAnnouncement)).toMatchObject([
    { title: 'Pool opens', text: 'Bring a towel.', pinnedUntil: '2027-03-17' },
  ]);
});

test('sends nothing when the confirmation is declined', async () => {
  const { server, services } = await openFilledForm();
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButtonAndFlush('Send to everyone');

  expect(server.getRequests(endpoints.createAnnouncement)).toEqual([]);
});

test('shows how many it went to once the worker has sent it', async () => {
  const { server } = await openFilledForm();
  await pressButton('Send to everyone');
  await screen.findByText('Sending now');
  server.setResponse(
    endpoints.getAnnouncement,
    buildAnnouncement({ delivery: buildDelivery({ emailCount: 57 }) }),
  );

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(await screen.findByText('57 addresses')).toBeVisible();
});

test('says "Sending" until the mail server has accepted every e-mail', async () => {
  const delivery = buildDelivery({ emailCount: 0, sendingEmailCount: 13 });

  await launchApp(createAnnouncementDevice('board', { delivery }), 'Announcement', ROUTE_PARAMS);

  expect(await screen.findByText('Sending now')).toBeVisible();
  expect(screen.getByText('0 of 13 addresses')).toBeVisible();
  expect(screen.queryByText('Sent to')).toBeNull();
});

test.each([
  ['Sign up at https://example.com/pool?lane=2.', 'https://example.com/pool?lane=2'],
  ['The rules (www.example.org) apply.', 'http://www.example.org'],
  ['Write to board@example.com, please.', 'mailto:board@example.com'],
])('in "%s", a tap opens %s', async (text, expectedUrl) => {
  const device = createAnnouncementDevice('resident', { text });
  await launchApp(device, 'Announcement', ROUTE_PARAMS);

  await fireEvent.press(await screen.findByRole('link'));

  expect(device.services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  expect(screen.getByText(text)).toBeVisible();
});

test.each(['Bring a towel.It opens at 9.', 'Try javascript:alert(1) or hoaboard://join.'])(
  'finds no link in "%s"',
  async (text) => {
    await launchApp(createAnnouncementDevice('resident', { text }), 'Announcement', ROUTE_PARAMS);

    await screen.findByText(text);

    expect(screen.queryByRole('link')).toBeNull();
  },
);

test('after a 400, a correction and a lost response, an unchanged retry is not marked as edited', async () => {
  const { server } = await openFilledForm();
  server.setError(endpoints.createAnnouncement, 400, { fieldErrors: { title: 'Use another title.' } });
  await pressButtonAndFlush('Send to everyone');
  await fillField('Title', 'Pool opens Saturday');
  server.setNetworkError(endpoints.createAnnouncement);
  await pressButtonAndFlush('Send to everyone');
  const handleRetry = jest.fn(() => buildAnnouncement());
  server.setResponse(endpoints.createAnnouncement, handleRetry);

  await pressButtonAndFlush('Send to everyone');

  const [[, headers]] = handleRetry.mock.calls;
  expect(headers[EDITED_RETRY_HEADER]).toBeUndefined();
});

test('lists all units that were not reached', async () => {
  const delivery = buildDelivery({ unreachedUnitCount: 4, unreachedUnits: [buildUnreachedUnit()] });
  const device = createAnnouncementDevice('board', { delivery });
  device.server.setResponse(
    endpoints.listUnreachedUnits,
    buildPage([buildUnreachedUnit({ ownerNames: ['Ruth Adler'] })]),
  );
  await launchApp(device, 'Announcement', ROUTE_PARAMS);

  await pressButton('See all');

  expect(await screen.findByRole('button', { name: /Ruth Adler.*No e-mail address/ })).toBeOnTheScreen();
});

test('unpins an announcement', async () => {
  const device = createAnnouncementDevice('board', { pinnedUntil: '2027-03-20' });
  await launchApp(device, 'EditAnnouncement', ROUTE_PARAMS);
  await setSwitch('Pin to the top', false);

  await pressButtonAndFlush('Save changes');

  expect(device.server.getRequests(endpoints.updateAnnouncement)).toMatchObject([
    { ...ROUTE_PARAMS, pinnedUntil: null },
  ]);
});

test('deletes an announcement', async () => {
  const device = createAnnouncementDevice('board', { delivery: buildDelivery() });
  await launchApp(device, 'Announcement', ROUTE_PARAMS);

  await chooseMenuAction('Manage announcement', 'Delete announcement');

  expect(device.server.getRequests(endpoints.deleteAnnouncement)).toMatchObject([ROUTE_PARAMS]);
});
