import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { formatRelativeTime } from '../../../src/components/rows/relative-time';
import {
  buildUnit,
  buildUnitPage,
  chooseOption,
  createDeferred,
  fillField,
  flushPendingWork,
  launchApp,
  listImageUris,
  openScreen,
  pressButton,
  pressButtonAndFlush,
  selectTab,
  UNIT_ID,
} from '../../support';
import {
  buildPhoto,
  buildRequest,
  buildRequestPage,
  createRequestDevice,
  fillRequestForm,
  openRequestsTab,
  submitRequest,
} from './support';

const OTHER_UNIT_ID = '00000000-0000-4000-8000-0000000000a2';

async function launchWithRequests(options) {
  const device = createRequestDevice(options);
  await launchApp(device);
  return device;
}

describe('the list', () => {
  test('shows the board the unit, age and status of a request', async () => {
    await launchWithRequests({ role: 'board', requests: [buildRequest({ status: 'in_progress' })] });

    await openRequestsTab();

    expect(screen.getByRole('button', { name: /Sprinkler leak/ })).toHaveTextContent(
      /Unit 4B · 2 hours ago.*In progress/,
    );
  });

  test("shows the thumbnail of a request's first photo", async () => {
    await launchWithRequests({
      requests: [buildRequest({ photos: [buildPhoto('first'), buildPhoto('second')] })],
    });

    await openRequestsTab();

    expect(await listImageUris(/Sprinkler leak/)).toEqual([
      expect.stringContaining('/photos/first?size=thumbnail'),
    ]);
  });

  test('requests the chosen filter', async () => {
    const { server } = await launchWithRequests({ requests: [buildRequest()] });
    await openRequestsTab();

    await selectTab('Closed 0');

    expect(server.getRequests(endpoints.listRequests).at(-1).filter).toBe('closed');
  });

  test('says when a search matches nothing', async () => {
    const { server } = await launchWithRequests({ requests: [buildRequest()] });
    await openRequestsTab();
    server.setResponse(endpoints.listRequests, { ...buildRequestPage([buildRequest()]), items: [] });

    await fillField('Search requests', 'elevator');

    expect(await screen.findByText('Nothing matches “elevator”.')).toBeVisible();
  });

  test('clears an earlier search when it is opened with the same filter again', async () => {
    await launchWithRequests({ requests: [buildRequest()] });
    await openScreen('Tabs', { screen: 'RequestsTab', params: { filter: 'open' } });
    await fillField('Search requests', 'elevator');
    await flushPendingWork();

    await openScreen('Tabs', { screen: 'RequestsTab', params: { filter: 'open' } });

    expect(await screen.findByRole('tab', { name: 'Open 1' })).toBeSelected();
    expect(screen.getByLabelText('Search requests')).toHaveDisplayValue('');
  });

  test.each([
    ['2027-03-10T17:00:30Z', 'just now'],
    ['2027-03-10T16:59:00Z', '1 minute ago'],
    ['2027-03-09T17:00:01Z', '23 hours ago'],
    ['2027-03-09T05:00:00Z', 'yesterday'],
    ['2027-03-09T04:59:00Z', '2 days ago'],
    ['2027-03-03T17:00:00Z', 'Mar 3'],
  ])('formats %s as "%s" at noon on March 10 in New York', (instant, expectedText) => {
    expect(formatRelativeTime(instant, '2027-03-10T17:00:00Z', 'America/New_York')).toBe(expectedText);
  });
});

describe('the form', () => {
  test('names what is missing', async () => {
    await launchApp(createRequestDevice(), 'NewRequest');

    await pressButtonAndFlush('Send request');

    expect(screen.getByText('Say what needs fixing.')).toBeVisible();
    expect(screen.getByText('Choose a category.')).toBeVisible();
  });

  test.each([
    ['resident', UNIT_ID],
    ['board', null],
  ])('sends the default unit of the %s role', async (role, unitId) => {
    const { requests } = await launchWithRequests({ role });

    await submitRequest({ title: 'Hallway light' });

    expect(await screen.findByText('Your request was sent.')).toBeVisible();
    expect(requests).toMatchObject([{ title: 'Hallway light', category: 'common_area', unitId }]);
  });

  test('lets the board choose any unit', async () => {
    const { server, requests } = await launchWithRequests({ role: 'board' });
    server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit({ id: OTHER_UNIT_ID, label: '7A' })]));
    await fillRequestForm();
    await chooseOption('Another');
    await pressButton(/7A/);

    await pressButtonAndFlush('Send request');

    expect(requests).toMatchObject([{ unitId: OTHER_UNIT_ID }]);
  });

  describe('with the camera denied', () => {
    async function denyCamera() {
      const device = await launchWithRequests();
      device.services.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });
      await fillRequestForm();
      await pressButton('Take photo');
      return device;
    }

    test('links to Settings', async () => {
      const { services } = await denyCamera();

      await pressButton('Open Settings');

      expect(services.links.openSettings).toHaveBeenCalled();
    });

    test('still sends the request', async () => {
      const { requests } = await denyCamera();

      await pressButtonAndFlush('Send request');

      expect(requests).toHaveLength(1);
    });
  });

  test('cannot be sent while a picked photo is being compressed', async () => {
    const { services } = await launchWithRequests();
    services.photoPicker.pickPhotos.mockReturnValue(createDeferred().promise);
    await fillRequestForm();

    await pressButton('Choose from library');

    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  test('offers no sixth photo', async () => {
    await launchWithRequests();

    await fillRequestForm({ photoCount: 5 });

    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  test('does not send a removed photo', async () => {
    const { requests } = await launchWithRequests();
    await fillRequestForm({ photoCount: 2 });
    await pressButton('Remove photo 1');

    await pressButtonAndFlush('Send request');

    expect(requests[0].photos).toHaveLength(1);
  });

  test('stays open and queues nothing when a photo cannot be saved', async () => {
    const { services, requests } = await launchWithRequests();
    services.outboxFiles.saveFile.mockRejectedValue(new Error('No space left on device'));
    await fillRequestForm({ title: 'Hallway light', photoCount: 1 });

    await pressButtonAndFlush('Send request');

    expect(screen.getByLabelText('What needs fixing?')).toHaveDisplayValue('Hallway light');
    expect(requests).toEqual([]);
  });
});
