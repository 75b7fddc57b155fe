import { endpoints } from '@hoa/contract';
import { buildPage, COMMUNITY_ID, createDevice } from '../../support';

export const DOCUMENT_ID = '00000000-0000-4000-8000-0000000000d1';

export function buildDocument(fields = {}) {
  return {
    id: DOCUMENT_ID,
    revision: 0,
    title: 'Pool rules',
    category: 'bylaws',
    visibility: 'all',
    url: `/communities/${COMMUNITY_ID}/documents/${DOCUMENT_ID}/file`,
    contentType: 'application/pdf',
    sizeBytes: 86_016,
    isOwnersOnly: false,
    isReadOnly: false,
    createdAt: '2027-02-20T03:00:00.000Z',
    authorName: 'Grace Kim',
    ...fields,
  };
}

export function createDeviceWithDocument(role, fields = {}) {
  const device = createDevice({ role });
  const categories = [{ category: 'bylaws', documentCount: 1 }];
  device.server.setResponse(endpoints.listDocuments, ({ category, search }) =>
    buildPage([buildDocument(fields)], category || search ? {} : { categories }),
  );
  device.server.setResponse(endpoints.getDocument, buildDocument(fields));
  return device;
}
