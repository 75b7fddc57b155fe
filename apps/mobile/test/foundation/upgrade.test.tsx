import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildDocument } from '../governance/documents/support';
import { buildMeeting, MEETING_ID } from '../governance/meetings/support';
import { buildPhoto, openRequestsTab, REQUEST_ID, serveRequests } from '../property/requests/support';
import {
  buildMembership,
  buildPage,
  COMMUNITY_ID,
  createDevice,
  flushPendingWork,
  launchApp,
  pressButtonAndFlush,
  restartApp,
  selectTab,
  setOnline,
  UNIT_ID,
} from '../support';

// The keys and values that version 1 (commit 33fd423) stored. They are literals, so that a change of format fails here.

const SESSION = {
  accessToken: 'version-1-access-token',
  refreshToken: 'version-1-refresh-token',
  user: {
    id: 'user-1',
    name: 'Grace Kim',
    email: 'grace@example.com',
    isEmailVerified: true,
    hasPassword: true,
  },
};
const ITEM_FIELDS = { communityId: COMMUNITY_ID, queuedAt: '2027-03-09T17:00:00.000Z' };
const REQUEST_ITEM_FIELDS = { ...ITEM_FIELDS, requestId: REQUEST_ID, requestTitle: 'Hallway light' };
const CACHE_KEY = 'store.v1.user-1.cache';

const STORED_VALUES_BY_KEY = {
  'outbox.v1.user-1': [
    {
      ...REQUEST_ITEM_FIELDS,
      id: REQUEST_ID,
      type: 'request',
      unitId: null,
      category: 'common_area',
      location: 'Second floor',
      description: 'It flickers.',
    },
    { ...REQUEST_ITEM_FIELDS, id: 'photo-1', type: 'photo', fileName: 'photo-1.jpg' },
    { ...REQUEST_ITEM_FIELDS, id: 'comment-1', type: 'comment', text: 'By the stairs' },
    {
      ...ITEM_FIELDS,
      id: 'photo-2',
      type: 'violation_photo',
      violationId: 'violation-1',
      violationTitle: 'Trash bins',
      fileName: 'photo-2.jpg',
    },
  ],
  'document-uploads.v1.user-1': [
    {
      id: 'upload-1',
      communityId: COMMUNITY_ID,
      title: 'Budget',
      category: 'financial',
      visibility: 'board',
    },
  ],
  'minutes-drafts.v1.user-1': [
    {
      communityId: COMMUNITY_ID,
      meetingId: MEETING_ID,
      text: 'Called to order.',
      baseRevision: 3,
      draftId: 'draft-1',
      editNumber: 7,
    },
  ],
  'store.v1.user-1.form-draft': {
    formId: `${COMMUNITY_ID}.request`,
    values: {
      unitId: UNIT_ID,
      unitChoice: UNIT_ID,
      title: 'Broken gate',
      location: '',
      description: '',
      photos: [],
    },
  },
  'store.v1.user-1.selection': { communityId: COMMUNITY_ID },
  [CACHE_KEY]: {
    queries: {
      'getResource("/me")': {
        status: 'fulfilled',
        endpointName: 'getResource',
        originalArgs: '/me',
        data: { user: SESSION.user, memberships: [] },
      },
    },
  },
};

/** The user is on the board of two communities, and had selected the second. */
function createUpgradedDevice() {
  const device = { ...createDevice(), requests: [], authorizations: [] };
  const { server, services } = device;
  services.secureStorage.setItem('session.v1', JSON.stringify(SESSION));
  for (const [key, value] of Object.entries(STORED_VALUES_BY_KEY)) {
    services.keyValueStorage.setItem(key, JSON.stringify(value));
  }

  const memberships = [
    buildMembership({
      role: 'board',
      id: 'membership-2',
      communityId: 'community-2',
      communityName: 'Oak Ridge',
    }),
    buildMembership({ role: 'board' }),
  ];
  server.setResponse(endpoints.getMe, (_input, headers) => {
    device.authorizations.push(headers.authorization);
    return { user: SESSION.user, memberships };
  });
  serveRequests(device);
  server.setResponse(endpoints.uploadViolationPhoto, ({ id }) => buildPhoto(id));
  server.setResponse(endpoints.listDocuments, buildPage([], { categories: [] }));
  server.setResponse(endpoints.uploadDocument, ({ id, title }) => buildDocument({ id, title }));
  server.setResponse(endpoints.getMeeting, buildMeeting({ minutesRevision: 3 }));
  server.setResponse(endpoints.saveMinutes, { minutesRevision: 4 });
  return device;
}

async function launchUpgradedApp(routeName) {
  const device = createUpgradedDevice();
  await launchApp(device, routeName);
  await flushPendingWork();
  return device;
}

test('stays signed in', async () => {
  const { authorizations } = await launchUpgradedApp();

  expect(authorizations[0]).toBe('Bearer version-1-access-token');
  expect(screen.getByText('Money')).toBeOnTheScreen();
});

test('opens the community that was selected', async () => {
  const { server } = await launchUpgradedApp();

  await openRequestsTab();

  expect(server.getRequests(endpoints.listRequests)[0].communityId).toBe(COMMUNITY_ID);
});

test('sends the queued request with its photo and comment', async () => {
  const { requests } = await launchUpgradedApp();

  expect(requests).toMatchObject([
    {
      id: REQUEST_ID,
      title: 'Hallway light',
      category: 'common_area',
      location: 'Second floor',
      description: 'It flickers.',
      photos: [{ id: 'photo-1' }],
      comments: [{ id: 'comment-1', text: 'By the stairs' }],
    },
  ]);
});

test("sends the violation's queued photo from its saved file", async () => {
  const { server } = await launchUpgradedApp();

  expect(server.getRequests(endpoints.uploadViolationPhoto)).toMatchObject([
    { id: 'photo-2', violationId: 'violation-1', fileUri: 'file:///documents/outbox/photo-2.jpg' },
  ]);
});

test('saves the minutes draft as version 1 would have', async () => {
  const { server } = await launchUpgradedApp();

  expect(server.getRequests(endpoints.saveMinutes)).toEqual(STORED_VALUES_BY_KEY['minutes-drafts.v1.user-1']);
});

test('shows the minutes draft while the server cannot save it', async () => {
  const device = createUpgradedDevice();
  device.server.setNetworkError(endpoints.saveMinutes);
  await launchApp(device, 'Meeting', { meetingId: MEETING_ID });

  await selectTab('Minutes');

  expect(screen.getByLabelText('What was discussed?')).toHaveDisplayValue('Called to order.');
});

test('Retry sends the unfinished document upload', async () => {
  const { server } = await launchUpgradedApp('Documents');

  await pressButtonAndFlush('Retry');

  expect(server.getRequests(endpoints.uploadDocument)).toMatchObject([
    { id: 'upload-1', title: 'Budget', visibility: 'board', fileUri: 'file:///documents/outbox/upload-1' },
  ]);
});

test('restores the form that was open', async () => {
  await launchUpgradedApp('NewRequest');

  expect(screen.getByLabelText('What needs fixing?')).toHaveDisplayValue('Broken gate');
});

test('sends nothing again at the second launch', async () => {
  const device = await launchUpgradedApp();

  await restartApp(device);

  expect(device.server.getRequests(endpoints.createRequest)).toHaveLength(1);
  expect(device.server.getRequests(endpoints.saveMinutes)).toHaveLength(1);
});

test('keeps unsent work through two launches without a connection', async () => {
  const device = createUpgradedDevice();
  device.services.networkMonitor.setOnline(false);
  await launchApp(device);
  await restartApp(device);

  await setOnline(device, true);

  await flushPendingWork();
  expect(device.requests).toMatchObject([{ title: 'Hallway light' }]);
  expect(device.server.getRequests(endpoints.saveMinutes)).toMatchObject([{ text: 'Called to order.' }]);
});

test('deletes the cached responses', async () => {
  const { services } = await launchUpgradedApp();

  expect(services.keyValueStorage.getItem(CACHE_KEY)).toBeNull();
});
