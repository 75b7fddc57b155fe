import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { createNetworkError } from '../../../src/api/errors';
import {
  buildPage,
  COMMUNITY_ID,
  createDevice,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  selectTab,
} from '../../support';

describe('Activity', () => {
  function buildAuditEvent(fields = {}) {
    return {
      id: '1',
      category: 'money',
      summary: 'Recorded a $200.00 payment for Unit 4B',
      authorName: 'Grace Kim',
      createdAt: '2027-03-10T14:05:00Z',
      record: null,
      ...fields,
    };
  }

  async function openActivity(events) {
    const device = createDevice({ role: 'board', today: '2027-03-10', timeZone: 'America/New_York' });
    device.server.setResponse(endpoints.listAuditEvents, ({ category, search }) =>
      buildPage(category || search ? [] : events),
    );
    await launchApp(device, 'Activity');
    await flushPendingWork();
  }

  test.each([
    ['Grace Kim', 'Grace Kim · 9:05 AM'],
    [null, 'Automatic · 9:05 AM'],
  ])('shows the author %j with the local time', async (authorName, expectedText) => {
    await openActivity([buildAuditEvent({ authorName, createdAt: '2027-03-10T14:05:00Z' })]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['2027-03-10T05:00:00Z', 'Today'],
    ['2027-03-10T04:59:00Z', 'Yesterday'],
    ['2027-03-08T15:00:00Z', 'Mon, Mar 8'],
    ['2026-12-31T15:00:00Z', 'Dec 31, 2026'],
  ])('lists an event of %s under "%s"', async (createdAt, expectedTitle) => {
    await openActivity([buildAuditEvent({ createdAt })]);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test.each([
    ['ledger_entry', 'entry-1', { name: 'LedgerEntry', params: { entryId: 'entry-1' } }],
    ['ledger', 'ownership-1', { name: 'Ledger', params: { unitId: 'unit-1', ownershipId: 'ownership-1' } }],
    ['budget', '2027', { name: 'Budget', params: { fiscalYear: 2027 } }],
  ])('opens the %s of an event', async (type, id, expectedRoute) => {
    await openActivity([buildAuditEvent({ record: { type, id, unit: { id: 'unit-1', label: '4B' } } })]);

    await pressButton(/Recorded a/);

    expect(getCurrentRoute()).toEqual(expectedRoute);
  });

  test('shows an event whose record is gone as text, not as a button', async () => {
    await openActivity([buildAuditEvent({ summary: 'Posted the announcement “Pool”', record: null })]);

    expect(await screen.findByText('Posted the announcement “Pool”')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Pool/ })).toBeNull();
  });

  test.each([
    ['Acknowledged notice 3', 'Unit 4B · Grace Kim · 9:05 AM'],
    ['Issued notice 3 to Unit 4B', 'Grace Kim · 9:05 AM'],
  ])('names the unit of "%s" once', async (summary, expectedText) => {
    const record = { type: 'letter', id: 'letter-1', unit: { id: 'unit-1', label: '4B' } };

    await openActivity([buildAuditEvent({ summary, record })]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says when the chosen category has no events', async () => {
    await openActivity([buildAuditEvent()]);

    await selectTab('Documents');

    expect(await screen.findByText('No changes to documents yet.')).toBeOnTheScreen();
  });
});

describe('Export', () => {
  async function openExport() {
    const device = createDevice({ role: 'board' });
    await launchApp(device, 'Export');
    return device;
  }

  test('downloads the ZIP and opens the share sheet', async () => {
    const { services } = await openExport();

    await pressButtonAndFlush('Download everything');

    expect(services.fileTransfer.shareFile).toHaveBeenCalledWith({
      uri: `${services.apiUrl}/communities/${COMMUNITY_ID}/export`,
      name: '2027-03-10 Maple Court records.zip',
    });
  });

  test('shows an error instead of the share sheet when the download fails', async () => {
    const { services } = await openExport();
    services.fileTransfer.downloadFile.mockRejectedValue(createNetworkError());

    await pressButton('Download everything');

    expect(await screen.findByText(/^Couldn't connect/)).toBeOnTheScreen();
    expect(services.fileTransfer.shareFile).not.toHaveBeenCalled();
  });

  test('dismisses the error when the button is pressed again', async () => {
    const { services } = await openExport();
    services.fileTransfer.downloadFile.mockRejectedValueOnce(createNetworkError());
    await pressButton('Download everything');
    await screen.findByText(/^Couldn't connect/);

    await pressButtonAndFlush('Download everything');

    expect(screen.queryByText(/^Couldn't connect/)).toBeNull();
  });
});
