import { createOutboxStore } from '../../src/outbox/outbox-store';
import { createDevice } from '../support';

const COMMON = { id: 'item-1', communityId: 'community-1', queuedAt: '2027-03-10T17:00:00.000Z' };
const OF_REQUEST = { ...COMMON, requestId: 'request-1', requestTitle: 'Leak' };
const REQUEST_FIELDS = {
  type: 'request',
  unitId: null,
  category: 'plumbing',
  location: 'Hall',
  description: 'Drips',
};
const DOCUMENT_FIELDS = { title: 'Budget', category: 'financial', visibility: 'board' };
const DRAFT_FIELDS = { communityId: 'community-1', text: 'Called to order', baseRevision: 3, editNumber: 7 };

/** Opens the store twice, so that the result is what the conversion wrote to disk. */
function loadConvertedItems(listName, entry) {
  const { services } = createDevice();
  services.keyValueStorage.setItem(`${listName}.v1.user-1`, JSON.stringify([entry]));
  createOutboxStore(services, 'user-1');
  return createOutboxStore(services, 'user-1').getItems();
}

test.each([
  [
    'request',
    'outbox',
    { ...OF_REQUEST, ...REQUEST_FIELDS },
    { ...COMMON, ...REQUEST_FIELDS, recordTitle: 'Leak' },
  ],
  [
    'rejected comment',
    'outbox',
    { ...OF_REQUEST, type: 'comment', text: 'News?', rejectionMessage: 'Closed.' },
    { recordType: 'request', recordId: 'request-1', text: 'News?', rejection: { message: 'Closed.' } },
  ],
  [
    'request photo',
    'outbox',
    { ...OF_REQUEST, type: 'photo', fileName: 'one.jpg' },
    { endpointName: 'uploadRequestPhoto', fields: { requestId: 'request-1' }, fileName: 'one.jpg' },
  ],
  [
    'violation photo',
    'outbox',
    {
      ...COMMON,
      type: 'violation_photo',
      violationId: 'violation-1',
      violationTitle: 'Bins',
      fileName: 'one.jpg',
    },
    { endpointName: 'uploadViolationPhoto', fields: { violationId: 'violation-1' }, fileName: 'one.jpg' },
  ],
  [
    'document upload',
    'document-uploads',
    { id: 'item-1', communityId: 'community-1', ...DOCUMENT_FIELDS },
    { endpointName: 'uploadDocument', fields: DOCUMENT_FIELDS, fileName: 'item-1' },
  ],
  [
    'minutes draft',
    'minutes-drafts',
    { ...DRAFT_FIELDS, draftId: 'draft-1', meetingId: 'meeting-1' },
    { ...DRAFT_FIELDS, id: 'draft-1', recordId: 'meeting-1' },
  ],
])('keeps a %s from format version 1', (_description, listName, entry, expectedItem) => {
  expect(loadConvertedItems(listName, entry)).toMatchObject([expectedItem]);
});
