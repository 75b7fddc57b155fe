import { endpoints, parseCalendarDate } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  chooseMenuAction,
  chooseOption,
  createDevice,
  fillField,
  launchApp,
  pickDate,
  pressButton,
  pressButtonAndFlush,
  toggleCheckbox,
} from '../../support';

const SAM = { id: 'membership-2', name: 'Sam Okafor', office: 'Treasurer', termEndsOn: null, revision: 0 };

function buildDeadline(fields = {}) {
  return {
    id: 'deadline-1',
    title: 'Pool permit',
    note: '',
    dueOn: '2027-03-31',
    recurrenceMonths: 12,
    leadDays: 30,
    assignee: SAM,
    vendor: null,
    document: null,
    completedOn: null,
    completedByName: null,
    nextOccurrence: null,
    revision: 0,
    ...fields,
  };
}

async function launchWithDeadline(fields) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getDeadline, buildDeadline(fields));
  device.server.setResponse(endpoints.getBoard, { members: [SAM], contactEmail: null, mailingAddress: '' });
  await launchApp(device, 'Deadline', { deadlineId: 'deadline-1' });
  return device;
}

async function launchWithoutDeadlines() {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.listDeadlines, buildPage([], { hasDeadlines: false }));
  device.server.setResponse(endpoints.listUsualDeadlines, {
    items: [
      { kind: 'tax_return', title: 'File the tax return', dueOn: '2027-04-15', isEstimate: false },
      { kind: 'insurance', title: 'Renew the insurance', dueOn: '2028-01-01', isEstimate: true },
    ],
  });
  device.server.setResponse(endpoints.getBoard, { members: [SAM], contactEmail: null, mailingAddress: '' });
  await launchApp(device, 'Deadlines');
  return device;
}

test('the empty screen adds the usual deadlines that stay checked', async () => {
  const { server } = await launchWithoutDeadlines();
  server.setResponse(endpoints.createUsualDeadlines);
  await toggleCheckbox(/Renew the insurance/);

  await pressButtonAndFlush('Add 1 deadline');

  expect(server.getRequests(endpoints.createUsualDeadlines)).toMatchObject([{ kinds: ['tax_return'] }]);
});

test('creates a recurring deadline with an assignee', async () => {
  const { server } = await launchWithoutDeadlines();
  server.setResponse(endpoints.createDeadline, buildDeadline());
  await pressButton('New deadline');
  await fillField('What has to be done?', 'Pool permit');
  await pickDate('Due', parseCalendarDate('2027-03-31'));
  await pressButton(/^Repeats,/);
  await chooseOption('Every year');
  await pressButton(/^Assigned to,/);
  await chooseOption(/Sam Okafor/);

  await pressButtonAndFlush('Save deadline');

  expect(server.getRequests(endpoints.createDeadline)).toMatchObject([
    {
      title: 'Pool permit',
      dueOn: '2027-03-31',
      recurrenceMonths: 12,
      leadDays: 30,
      assigneeMembershipId: SAM.id,
    },
  ]);
});

test('removes the assignee', async () => {
  const { server } = await launchWithDeadline({ revision: 2 });
  server.setResponse(endpoints.updateDeadline, buildDeadline());
  await chooseMenuAction('Manage deadline', 'Edit deadline');
  await pressButton('Assigned to, Sam Okafor');
  await chooseOption('Nobody');

  await pressButtonAndFlush('Save deadline');

  expect(server.getRequests(endpoints.updateDeadline)).toMatchObject([
    { assigneeMembershipId: null, baseRevision: 2 },
  ]);
});

test('says when the next occurrence is due', async () => {
  const { server } = await launchWithDeadline();
  server.setResponse(
    endpoints.completeDeadline,
    buildDeadline({ nextOccurrence: { id: 'deadline-2', dueOn: '2028-03-31' } }),
  );

  await pressButton('Mark as done');

  expect(await screen.findByText('Done. The next one is due Mar 31, 2028.')).toBeOnTheScreen();
});

test('reopens a completed deadline', async () => {
  const { server } = await launchWithDeadline({ completedOn: '2027-03-09', completedByName: 'Sam Okafor' });
  server.setResponse(endpoints.reopenDeadline, buildDeadline());

  await pressButtonAndFlush('Mark as not done');

  expect(server.getRequests(endpoints.reopenDeadline)).toMatchObject([{ deadlineId: 'deadline-1' }]);
});
