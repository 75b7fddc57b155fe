import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  TODAY,
} from '../../support';
import { buildNotice } from './builders';

async function openNotice(fields) {
  const device = createDevice({ role: fields?.isRecipient === false ? 'board' : 'resident' });
  device.server.setResponse(endpoints.getNotice, buildNotice(fields));
  device.server.setResponse(endpoints.markNoticeRead);
  await launchApp(device, 'Notice', { noticeId: 'notice-1' });
  await flushPendingWork();
  return device;
}

test('marks an unread notice in the list as new', async () => {
  const device = createDevice({ role: 'resident' });
  device.server.setResponse(endpoints.listNotices, buildPage([buildNotice({ isUnread: true })]));

  await launchApp(device, 'Notices');

  expect(await screen.findByRole('button', { name: /Trash bins/ })).toHaveTextContent(/Fix by Mar 31New/);
});

test('reports an opened notice as read, once', async () => {
  const { server } = await openNotice({ isUnread: true });

  expect(server.getRequests(endpoints.markNoticeRead)).toHaveLength(1);
});

test.each([
  ['2027-03-11', '1 day left'],
  ['2027-03-10', 'Last day'],
  ['2027-03-08', 'This date has passed'],
])('describes the cure date %s as "%s" on March 10', async (cureBy, expectedText) => {
  await openNotice({ cureBy });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('shows the date of an acknowledgment', async () => {
  const { server } = await openNotice();
  const acknowledgedNotice = buildNotice({ acknowledgedAt: '2027-03-10T15:00:00.000Z' });
  server.setResponse(endpoints.acknowledgeNotice, acknowledgedNotice);
  server.setResponse(endpoints.getNotice, acknowledgedNotice);

  await pressButton('Acknowledge');

  expect(await screen.findByText(/Acknowledged on Mar 10, 2027/)).toBeVisible();
});

test.each([
  ['Open PDF', 'previewFile'],
  ['Share or print', 'shareFile'],
])('"%s" passes the PDF to the system', async (buttonName, methodName) => {
  const { services } = await openNotice();

  await pressButtonAndFlush(buttonName);

  expect(services.fileTransfer[methodName]).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Notice 12.pdf' }),
  );
});

test('keeps a typed response when sending fails', async () => {
  const { server } = await openNotice();
  server.setNetworkError(endpoints.createNoticeResponse);
  await pressButton('Respond');
  await fillField('Your response', 'Those are not mine.');
  await pressButton('I request a hearing.');

  await pressButton('Send response');

  await screen.findByText(/Couldn't connect/);
  expect(screen.getByLabelText('Your response')).toHaveDisplayValue(
    'Those are not mine. I request a hearing.',
  );
});

test('records a mailing', async () => {
  const { server } = await openNotice({ isRecipient: false, needsMailing: true });
  server.setResponse(endpoints.recordNoticeMailing, (mailing) => mailing);
  await pressButton('Record a mailing');
  await fillField('Tracking number', '9407 1000');

  await pressButtonAndFlush('Save mailing');

  expect(server.getRequests(endpoints.recordNoticeMailing)).toMatchObject([
    { method: 'first_class', mailedOn: TODAY, trackingNumber: '9407 1000' },
  ]);
});
