import { endpoints } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import { handleBackgroundPush } from '../../../src/api/access-loss';
import { buildDocument, DOCUMENT_ID } from '../../governance/documents/support';
import {
  buildRequest,
  createRequestDevice,
  listOutboxKeys,
  REQUEST_ID,
  submitRequest,
} from '../../property/requests/support';
import {
  buildMembership,
  COMMUNITY_ID,
  createDeferred,
  flushPendingWork,
  launchApp,
  openScreen,
  pressButtonAndFlush,
  restartApp,
  setOnline,
  UNIT_ID,
} from '../../support';
import { setAccount } from '../auth/support';

const REQUEST_TITLE = 'Leak in the neighbor’s bedroom';
const REVOCATION = { kind: 'access_revoked', refId: COMMUNITY_ID, communityId: COMMUNITY_ID };
const OWNED_UNIT = { id: UNIT_ID, label: '4B', residentType: 'owner' };
const SECOND_UNIT = { id: 'unit-2', label: '7A', residentType: 'owner' };
const OTHER_MEMBERSHIP = buildMembership({ id: 'membership-2', communityId: 'community-2' });

/** Leaves a request in the cache and a PDF among the downloads. */
async function createDeviceWithRecords(memberships = [buildMembership({ role: 'board' })]) {
  const device = createRequestDevice({ requests: [buildRequest({ title: REQUEST_TITLE })] });
  setAccount(device, { memberships });
  device.server.setResponse(
    endpoints.getDocument,
    buildDocument({ title: 'Roof bids', visibility: 'board' }),
  );
  await launchApp(device, 'Document', { documentId: DOCUMENT_ID });
  await pressButtonAndFlush('Open');
  await openScreen('Request', { requestId: REQUEST_ID });
  await restartApp(device);
  return device;
}

async function receivePush({ services }, data) {
  await act(() => services.pushNotifications.receivePush(data));
  await flushPendingWork();
}

async function refreshAccount(device, memberships) {
  setAccount(device, { memberships });
  await receivePush(device, { ...REVOCATION, kind: 'announcement' });
}

function getStoredData({ services }) {
  return {
    hasRequest: [...services.keyValueStorage.entries.values()].join().includes(REQUEST_TITLE),
    downloadNames: services.fileTransfer.listDownloadNames(),
  };
}

const NO_DATA = { hasRequest: false, downloadNames: [] };
const ALL_DATA = { hasRequest: true, downloadNames: ['Roof bids.pdf'] };

test.each([
  ['a demotion', { role: 'board' }, { role: 'resident' }],
  ['an unlinked unit', { units: [OWNED_UNIT, SECOND_UNIT] }, { units: [SECOND_UNIT] }],
  [
    'a change to tenant',
    { units: [OWNED_UNIT, SECOND_UNIT] },
    { units: [OWNED_UNIT, { ...SECOND_UNIT, residentType: 'tenant' }] },
  ],
  ['a return to waiting', {}, { status: 'pending', units: [] }],
])("%s deletes the community's responses and downloads", async (_description, fields, newFields) => {
  const device = await createDeviceWithRecords([buildMembership(fields)]);

  await refreshAccount(device, [buildMembership(newFields)]);

  expect(getStoredData(device)).toEqual(NO_DATA);
});

test('a removal deletes the responses and the export', async () => {
  const device = await createDeviceWithRecords();
  await openScreen('Export');
  await pressButtonAndFlush('Download everything');

  await refreshAccount(device, []);

  expect(getStoredData(device)).toEqual(NO_DATA);
});

test.each([
  ['a promotion', [buildMembership({ role: 'board' }), OTHER_MEMBERSHIP]],
  ['a removal from another community', [buildMembership()]],
])('%s deletes nothing', async (_description, newMemberships) => {
  const device = await createDeviceWithRecords([buildMembership(), OTHER_MEMBERSHIP]);

  await refreshAccount(device, newMemberships);

  expect(getStoredData(device)).toEqual(ALL_DATA);
});

test("a demoted board member cannot open a neighbor's request offline", async () => {
  const device = await createDeviceWithRecords();
  await refreshAccount(device, [buildMembership({ role: 'resident' })]);
  await setOnline(device, false);

  await openScreen('Request', { requestId: REQUEST_ID });

  expect(await screen.findByText(/^Connect to the internet to see/)).toBeVisible();
});

describe('a revocation push', () => {
  test('deletes the data although the server cannot be reached', async () => {
    const device = await createDeviceWithRecords();
    await setOnline(device, false);

    await receivePush(device, REVOCATION);

    expect(getStoredData(device)).toEqual(NO_DATA);
  });

  test('deletes the data while the app is closed', async () => {
    const device = await createDeviceWithRecords();
    await screen.unmount();

    await handleBackgroundPush(device.services, REVOCATION);

    expect(getStoredData(device)).toEqual(NO_DATA);
  });

  test('discards a response that was already in flight', async () => {
    const device = await createDeviceWithRecords();
    const response = createDeferred();
    device.server.setResponse(endpoints.getRequest, () => response.promise);
    await openScreen('Request', { requestId: REQUEST_ID });
    await flushPendingWork();
    device.server.setNoResponse(endpoints.getRequest);

    await receivePush(device, REVOCATION);
    response.resolve(buildRequest({ title: REQUEST_TITLE }));
    await flushPendingWork();

    expect(getStoredData(device)).toEqual(NO_DATA);
  });

  test('reloads an open screen that the user may still see', async () => {
    const device = await createDeviceWithRecords();
    await openScreen('Tabs', { screen: 'RequestsTab' });
    await flushPendingWork();

    await receivePush(device, REVOCATION);

    expect(screen.getByText(REQUEST_TITLE)).toBeVisible();
  });

  test('keeps unsent work', async () => {
    const device = await createDeviceWithRecords([buildMembership()]);
    await setOnline(device, false);
    await submitRequest({ title: 'Hallway light' });

    await receivePush(device, REVOCATION);

    expect(device.services.keyValueStorage.getItem(listOutboxKeys(device)[0])).toContain('Hallway light');
  });
});

describe('the first launch with a new cache format', () => {
  async function launchUpgradedApp() {
    const device = createRequestDevice({ units: [OWNED_UNIT, SECOND_UNIT] });
    const { keyValueStorage, fileTransfer } = device.services;
    const storedValues = {
      cache: { queries: { request: { data: REQUEST_TITLE } } },
      selection: { communityId: COMMUNITY_ID, unitId: SECOND_UNIT.id },
      'form-draft': { formId: `${COMMUNITY_ID}.request`, values: { title: 'Hallway light' } },
    };
    for (const [name, value] of Object.entries(storedValues)) {
      keyValueStorage.setItem(`store.v1.user-1.${name}`, JSON.stringify(value));
    }
    await fileTransfer.downloadFile({ url: '/export', fileName: 'Export.zip' });
    await launchApp(device);
    return device;
  }

  test("deletes the old format's cache and downloads", async () => {
    expect(getStoredData(await launchUpgradedApp())).toEqual(NO_DATA);
  });

  test('keeps the selected unit', async () => {
    await launchUpgradedApp();

    expect(screen.getByText('Maple Court · Unit 7A')).toBeVisible();
  });

  test('keeps the form draft', async () => {
    await launchUpgradedApp();

    await openScreen('NewRequest');

    expect(await screen.findByDisplayValue('Hallway light')).toBeVisible();
  });
});
