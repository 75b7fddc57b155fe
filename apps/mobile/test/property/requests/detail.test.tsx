import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  chooseMenuAction,
  chooseOption,
  fillField,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  setOnline,
} from '../../support';
import {
  buildPhoto,
  buildRequest,
  buildStatusChange,
  createRequestDevice,
  REQUEST_ID,
  serveRequests,
  submitComment,
} from './support';

const RESOLVED_FIELDS = { status: 'resolved', closesAt: '2027-03-24T15:00:00.000Z' };

async function openRequest(role, fields = {}) {
  const device = createRequestDevice({
    role,
    requests: [buildRequest({ isMine: role === 'resident', ...fields })],
  });
  await launchApp(device, 'Request', { requestId: REQUEST_ID });
  await flushPendingWork();
  return device;
}

test('shows each step with its time, author and contractor', async () => {
  const authorship = { authorName: 'Grace Kim', isMine: false };
  const assignment = buildStatusChange({ ...authorship, event: 'assign', assignee: 'Oakline' });
  const start = buildStatusChange({ ...authorship, event: 'start', status: 'in_progress' });

  await openRequest('resident', {
    status: 'in_progress',
    assignee: 'Oakline',
    timeline: [buildStatusChange(), assignment, start],
  });

  expect(screen.getAllByRole('listitem').map((step) => step.props['aria-label'])).toEqual([
    'Submitted, Mar 10, 10:00 AM · by you',
    'Contractor assigned, Mar 10, 10:00 AM · by Grace Kim\nOakline',
    'In progress, Mar 10, 10:00 AM · by Grace Kim',
    'Resolved, not yet',
  ]);
});

test.each([
  ['board', 'Start work', 'in_progress', {}],
  ['board', 'Mark resolved', 'resolved', { status: 'in_progress' }],
  ['resident', 'Yes, close it', 'closed', RESOLVED_FIELDS],
  ['resident', 'No, reopen', 'in_progress', RESOLVED_FIELDS],
])('lets the %s press "%s" to set %s', async (role, buttonName, status, fields) => {
  const { requests } = await openRequest(role, fields);

  await pressButtonAndFlush(buttonName);

  expect(requests).toMatchObject([{ status }]);
});

test('disables a status change offline and says why', async () => {
  await setOnline(await openRequest('board'), false);

  expect(screen.getByRole('button', { name: 'Start work' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to change the status.')).toBeVisible();
});

test.each([
  [true, 'closed'],
  [false, 'submitted'],
])('with the confirmation answered %s, withdrawing leaves the request %s', async (isConfirmed, status) => {
  const { services, requests } = await openRequest('resident');
  services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

  await chooseMenuAction('Request options', 'Withdraw request');

  expect(requests).toMatchObject([{ status }]);
});

test('says what happened when a withdrawal comes too late', async () => {
  const { server } = await openRequest('resident');
  const message = 'Grace Kim already started work on this request.';
  server.setError(endpoints.changeRequestStatus, 409, { message });

  await chooseMenuAction('Request options', 'Withdraw request');

  expect(server.getRequests(endpoints.changeRequestStatus)).toMatchObject([{ action: 'withdraw' }]);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['Close as a duplicate', 'close_duplicate', 'closed', {}],
  ['Decline request', 'decline', 'closed', {}],
  ['Mark as not resolved', 'undo_resolve', 'in_progress', RESOLVED_FIELDS],
  ['Reopen request', 'undo_close', 'submitted', { status: 'closed' }],
])('sends "%s" as %s, with its reason', async (label, action, status, fields) => {
  const { server } = await openRequest('board', fields);
  await chooseMenuAction('Request options', label);
  await fillField('Reason', 'We looked on Monday.');

  await pressButtonAndFlush(label);

  expect(server.getRequests(endpoints.changeRequestStatus)).toMatchObject([
    { action, status, reason: 'We looked on Monday.' },
  ]);
});

test('shows a resident why their request was declined, without Undo', async () => {
  const decline = buildStatusChange({ event: 'decline', status: 'closed', reason: 'It is inside the home.' });

  await openRequest('resident', { status: 'closed', isDeclined: true, timeline: [decline] });

  expect(screen.getByRole('alert', { name: /declined.*It is inside the home\./ })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('asks an owner whether a request that the board filed is fixed', async () => {
  await openRequest('resident', { ...RESOLVED_FIELDS, isMine: false, isRequester: true });

  expect(screen.getByRole('button', { name: 'No, reopen' })).toBeEnabled();
});

test('tells an owner that the tenant sees the comments', async () => {
  await openRequest('resident', { isMine: false, isFromTenant: true });

  expect(screen.getByText('A tenant reported this, and sees the comments.')).toBeVisible();
});

test('writes the reason for a duplicate from the chosen request', async () => {
  const { requests } = await openRequest('board');
  requests.push(buildRequest({ id: 'original', title: 'Wet sidewalk' }));
  await chooseMenuAction('Request options', 'Close as a duplicate');

  await chooseOption(/Wet sidewalk/);

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Already reported as “Wet sidewalk”.');
});

test('assigns a suggested contractor', async () => {
  const { server, requests } = await openRequest('board');
  server.setResponse(endpoints.listRequestAssignees, { names: ['Hartley Plumbing', 'Oakline Fence'] });
  await pressButton(/Assign a contractor/);
  await chooseOption('Oakline Fence');

  await pressButtonAndFlush('Save');

  expect(requests).toMatchObject([{ assignee: 'Oakline Fence' }]);
});

test('shows a comment before the server responds', async () => {
  const { server } = await openRequest('resident');
  server.setNoResponse(endpoints.createRequestComment);

  await submitComment('Any news?');

  expect(screen.getByText('Any news?')).toBeVisible();
});

test('clears the comment field after sending', async () => {
  await openRequest('resident');

  await submitComment('Any news?');

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('names the limit of a comment that is too long', async () => {
  await openRequest('resident');

  await fillField('Add a comment', 'x'.repeat(10_001));

  expect(screen.getByText('Use at most 10,000 characters.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

test('opens the viewer at the tapped photo', async () => {
  await openRequest('resident', { photos: [buildPhoto('first'), buildPhoto('second')] });

  await pressButton('Open photo 2');

  expect(screen.getByText('2 of 2')).toBeVisible();
});

test('shows the progress of a photo upload', async () => {
  const { server } = await openRequest('resident');
  server.setNoResponse(endpoints.uploadRequestPhoto);

  await chooseMenuAction('Request options', 'Take photo');

  expect(await screen.findByRole('progressbar', { name: 'Sending photo 1' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('sends a failed photo again on Retry', async () => {
  const device = await openRequest('resident');
  device.server.setError(endpoints.uploadRequestPhoto, 422);
  await chooseMenuAction('Request options', 'Take photo');
  serveRequests(device);

  await pressButtonAndFlush('Retry photo 1');

  expect(device.requests[0].photos).toHaveLength(1);
});

test('links to Settings when the camera is denied', async () => {
  const { services } = await openRequest('resident');
  services.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });
  await chooseMenuAction('Request options', 'Take photo');

  await pressButton('Open Settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});
