import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  createDeferred,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  selectTab,
  setOnline,
} from '../../support';
import { buildNotice, buildViolation, PHOTO } from './builders';

async function openViolation(fields) {
  const device = createDevice({ role: 'board' });
  const violation = buildViolation(fields);
  device.server.setResponse(endpoints.getViolation, violation);
  device.server.setResponse(endpoints.setViolationStatus, violation);
  device.server.setResponse(
    endpoints.getNoticePreview,
    buildNotice({ previewHash: 'hash-1', unprintableCharacters: [] }),
  );
  device.server.setResponse(endpoints.issueNotice, ({ id }) => buildNotice({ id }));
  await launchApp(device, 'Violation', { violationId: violation.id });
  await flushPendingWork();
  return device;
}

async function openViolationsTab() {
  const device = createDevice({ role: 'board' });
  const counts = { awaitingAction: 0, noticed: 0, draft: 0 };
  device.server.setResponse(endpoints.listViolations, ({ filter }) =>
    buildPage(filter === 'done' ? [buildViolation({ status: 'cured' })] : [], { counts }),
  );
  await launchApp(device, 'Tabs', { screen: 'ViolationsTab' });
}

test('lists the violations of the chosen filter', async () => {
  await openViolationsTab();

  await selectTab('Done');

  expect(await screen.findByRole('button', { name: /Trash bins/ })).toHaveTextContent(/Fixed/);
});

test('lists what an incomplete draft lacks, the photo first', async () => {
  await openViolation({ photos: [], bylawRef: '' });

  await pressButton('Issue notice');

  const [firstAlert, secondAlert] = screen.getAllByRole('alert');
  expect(firstAlert).toHaveTextContent('Add at least one photo.');
  expect(secondAlert).toHaveTextContent('Add the bylaw reference.');
});

test('issues the notice from its preview', async () => {
  await openViolation();
  await pressButton('Issue notice');

  await pressButton('Issue this notice');

  expect(await screen.findByText('Notice 12 is on its way.')).toBeOnTheScreen();
});

test("says so when the daily limit holds the notice's e-mail", async () => {
  const { server } = await openViolation();
  server.setResponse(endpoints.issueNotice, ({ id }) => buildNotice({ id, needsMailing: true }));
  await pressButton('Issue notice');

  await pressButton('Issue this notice');

  expect(await screen.findByText('Notice 12 is issued, but its e-mail is on hold.')).toBeOnTheScreen();
});

test.each([
  ['Issue notice', 'Connect to the internet to issue a notice.'],
  ['Take photo', 'Connect to the internet to add photos.'],
])('disables "%s" offline and says why', async (name, reason) => {
  const device = await openViolation();

  await setOnline(device, false);

  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText(reason)).toBeVisible();
});

test('blocks the notice while a photo has failed to upload', async () => {
  const { server } = await openViolation();
  server.setNetworkError(endpoints.uploadViolationPhoto);
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Retry photo 2' });

  await pressButtonAndFlush('Issue notice');

  expect(server.getRequests(endpoints.getNoticePreview)).toEqual([]);
});

test('keeps an uploaded photo on screen when the refetch fails', async () => {
  const { server } = await openViolation();
  server.setResponse(endpoints.uploadViolationPhoto, ({ id }) => ({ ...PHOTO, id }));
  server.setNetworkError(endpoints.getViolation);

  await pressButtonAndFlush('Take photo');

  expect(screen.getByRole('button', { name: 'Open photo 2' })).toBeVisible();
});

test('shows why the server rejected a photo', async () => {
  const { server } = await openViolation();
  server.setError(endpoints.uploadViolationPhoto, 409, {
    message: 'A violation can have at most 10 photos.',
  });

  await pressButtonAndFlush('Take photo');

  expect(screen.getByText('A violation can have at most 10 photos.')).toBeVisible();
});

test('offers no further notice while a new photo is uploading', async () => {
  const { server } = await openViolation({ status: 'noticed', notices: [buildNotice()] });
  server.setResponse(endpoints.updateViolation, buildViolation());
  server.setNoResponse(endpoints.uploadViolationPhoto);
  await pressButton('Edit');
  await pressButtonAndFlush('Take photo');

  await pressButtonAndFlush('Save changes');

  expect(screen.getByText("A photo hasn't finished uploading.")).toBeVisible();
  expect(screen.queryByRole('button', { name: /Issue another notice/ })).toBeNull();
});

test.each([
  [/^Escalate/, 'Mail it or hand it over before you fine.'],
  [/Close violation/, "Once this is closed, you won't be reminded to mail it."],
])('warns on %s when the notice has reached nobody', async (buttonName, expectedWarning) => {
  await openViolation({
    status: 'noticed',
    cureBy: '2027-03-09',
    needsMailing: true,
    notices: [buildNotice({ openedOn: null, needsMailing: true })],
  });

  await pressButton(buttonName);

  expect(await screen.findByText(expectedWarning)).toBeVisible();
});

test('on the cure date, says from when escalation is allowed', async () => {
  await openViolation({ status: 'noticed', cureBy: '2027-03-10', notices: [buildNotice()] });

  expect(screen.getByText('You can escalate from Mar 11, after the fix-by date.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Escalate/ })).toBeNull();
});

test('offers no escalation while the notice waits to be mailed', async () => {
  const notices = [buildNotice({ needsMailing: true, deliveredOn: null, openedOn: null })];
  await openViolation({ status: 'noticed', cureBy: '2027-03-09', notices });

  expect(screen.getByRole('button', { name: 'Mail notice' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Escalate' })).toBeNull();
});

test('escalates after the cure date', async () => {
  const { server } = await openViolation({
    status: 'noticed',
    cureBy: '2027-03-09',
    notices: [buildNotice()],
  });
  await pressButton('Escalate');
  await fillField('Note', 'Still out.');

  await pressButtonAndFlush('Escalate');

  expect(server.getRequests(endpoints.setViolationStatus)).toMatchObject([
    { status: 'escalated', note: 'Still out.' },
  ]);
});

test('the notice preview names a character that the PDF cannot print', async () => {
  const { server } = await openViolation();
  server.setResponse(endpoints.getNoticePreview, buildNotice({ unprintableCharacters: ['ሰ'] }));

  await pressButton('Issue notice');

  expect(await screen.findByText("The PDF can't print “ሰ”.")).toBeVisible();
});

test('a preview that a refresh replaced is issued only after one refusal', async () => {
  const device = await openViolation();
  const { server } = device;
  const firstResponse = createDeferred();
  server.setResponse(endpoints.getNoticePreview, () => firstResponse.promise);
  server.setError(endpoints.issueNotice, 409, { code: 'preview_outdated' });
  await pressButtonAndFlush('Issue notice');
  firstResponse.resolve(buildNotice({ unprintableCharacters: [], previewHash: 'first' }));
  await flushPendingWork();
  server.setResponse(
    endpoints.getNoticePreview,
    buildNotice({ unprintableCharacters: [], previewHash: 'second' }),
  );
  await setOnline(device, false);
  await setOnline(device, true);
  await flushPendingWork();

  await pressButtonAndFlush('Issue this notice');
  await pressButtonAndFlush('Issue this notice');

  expect(server.getRequests(endpoints.issueNotice)).toMatchObject([
    { previewHash: 'first' },
    { previewHash: 'second' },
  ]);
});

test.each([
  ['draft', 'Mar 5, 2027'],
  ['noticed', 'Mar 5, 2027 · 5 days late'],
])('with the status %s, a passed cure date reads "%s"', async (status, expectedText) => {
  await openViolation({ status, cureBy: '2027-03-05' });

  expect(screen.getByText(expectedText)).toBeVisible();
});
