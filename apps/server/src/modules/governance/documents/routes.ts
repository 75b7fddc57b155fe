import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { openDownload } from '../../platform/files';
import { findDocumentApproval } from '../meetings';
import { getDocument, listDocuments } from './queries';
import { deleteDocument, updateDocument, uploadDocument } from './service';

export const documentRoutes: Route[] = [
  defineRoute(endpoints.listDocuments, ({ database }, { member, input }) =>
    listDocuments(database, member, input),
  ),
  defineRoute(endpoints.uploadDocument, (context, { member, input, file }) =>
    uploadDocument(context, member, input, file),
  ),
  defineRoute(endpoints.getDocument, async ({ database }, { member, params }) => {
    const document = await getDocument(database, member, params.documentId);
    const approval = document.isReadOnly
      ? await findDocumentApproval(database, member, document.id)
      : undefined;
    return { ...document, approval };
  }),
  defineRoute(endpoints.downloadDocument, async ({ database, fileStore }, { member, params }) => {
    const document = await getDocument(database, member, params.documentId);
    return openDownload(fileStore, document, document.title);
  }),
  defineRoute(endpoints.updateDocument, ({ database }, { member, params, input }) =>
    updateDocument(database, member, params.documentId, input),
  ),
  defineRoute(endpoints.deleteDocument, ({ database }, { member, params }) =>
    deleteDocument(database, member, params.documentId),
  ),
];
