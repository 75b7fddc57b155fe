import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  chooseOption,
  createDevice,
  fillField,
  flushPendingWork,
  openScreen,
  pressButton,
  UNIT_ID,
} from '../../support';

export const REQUEST_ID = '00000000-0000-4000-8000-0000000000d1';

const CREATED_AT = '2027-03-10T15:00:00.000Z';

export function buildStatusChange(fields = {}) {
  return {
    event: 'submit',
    status: 'submitted',
    reason: '',
    assignee: null,
    authorName: 'Dana Reyes',
    isMine: true,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildRequest(fields = {}) {
  return {
    id: REQUEST_ID,
    revision: 0,
    title: 'Sprinkler leak',
    category: 'landscaping',
    status: 'submitted',
    unitId: UNIT_ID,
    unitLabel: '4B',
    assignee: null,
    location: 'By the mailboxes',
    description: '',
    isMine: true,
    isRequester: fields.isMine ?? true,
    isFromTenant: false,
    isDeclined: false,
    closesAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    photos: [],
    timeline: [buildStatusChange()],
    comments: [],
    ...fields,
  };
}

export function buildPhoto(id) {
  return { id, url: `/photos/${id}`, thumbnailUrl: `/photos/${id}?size=thumbnail` };
}

export function buildRequestPage(requests) {
  return buildPage(requests, { counts: { open: requests.length, resolved: 0, closed: 0 } });
}

/** Answers the request endpoints from `requests`. Like the real server, it stores each id once. */
export function serveRequests({ server, requests }) {
  const findRequest = ({ requestId }) => requests.find(({ id }) => id === requestId);
  function addOnce(records, record) {
    if (!records.some(({ id }) => id === record.id)) {
      records.push(record);
    }
    return record;
  }
  const authorship = { authorName: 'Dana Reyes', isMine: true, isFromBoard: false, createdAt: CREATED_AT };
  server.setResponse(endpoints.listRequests, () => buildRequestPage(requests));
  server.setResponse(endpoints.getRequest, findRequest);
  server.setResponse(endpoints.createRequest, (input) => addOnce(requests, buildRequest(input)));
  server.setResponse(endpoints.uploadRequestPhoto, (input) =>
    addOnce(findRequest(input).photos, buildPhoto(input.id)),
  );
  server.setResponse(endpoints.createRequestComment, (input) =>
    addOnce(findRequest(input).comments, { ...input, ...authorship }),
  );
  server.setResponse(endpoints.changeRequestStatus, (input) => Object.assign(findRequest(input), input));
  server.setResponse(endpoints.assignRequest, (input) => Object.assign(findRequest(input), input));
}

export function createRequestDevice({ requests = [], role = 'resident', ...membershipFields } = {}) {
  const device = { ...createDevice({ role, ...membershipFields }), requests };
  serveRequests(device);
  return device;
}

export function listOutboxKeys({ services }) {
  return [...services.keyValueStorage.entries.keys()].filter((key) => key.startsWith('outbox.'));
}

export async function openRequestsTab() {
  await openScreen('Tabs', { screen: 'RequestsTab' });
  await flushPendingWork();
}

export async function fillRequestForm({ title = 'Hallway light', photoCount = 0 } = {}) {
  await openScreen('NewRequest');
  await fillField('What needs fixing?', title);
  await chooseOption('Common area');
  for (let index = 1; index <= photoCount; index += 1) {
    await pressButton('Take photo');
    await screen.findByRole('button', { name: `Open photo ${index}` });
  }
}

export async function submitRequest(fields) {
  await fillRequestForm(fields);
  await pressButton('Send request');
  await screen.findByLabelText('Add a comment');
}

export async function submitComment(text) {
  await fillField('Add a comment', text);
  await pressButton('Send comment');
}
