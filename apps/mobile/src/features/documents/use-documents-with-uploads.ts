import { endpoints, type CommunityDocument, type DocumentCategory, type DocumentPage } from '@hoa/contract';
import { useEffect } from 'react';
import { useEndpointPages, type PagedQuery } from '../../api/hooks';
import { prependItems } from '../../api/prepend-items';
import type { DocumentUpload } from '../../outbox/documents/upload-store';
import { useUploads, useUploadStore } from '../../outbox/documents/use-uploads';

type PageWithUploads = Omit<DocumentPage, 'items'> & { items: (CommunityDocument | DocumentUpload)[] };

/** Lists the uploads to `category` above its documents. A `search` finds documents only. */
export function useDocumentsWithUploads(
  category: DocumentCategory | undefined,
  search: string,
): PagedQuery<PageWithUploads> {
  const query = useEndpointPages(endpoints.listDocuments, { category, search });
  const uploads = useUploads();
  const { removeUpload } = useUploadStore();
  const listedIds = new Set(query.data?.flatMap((page) => page.items).map(({ id }) => id));

  // An upload's document is listed when only its response was lost, or when iOS finished it after the app closed.
  const completedUploadId = uploads.find(({ id }) => listedIds.has(id))?.id;
  useEffect(() => {
    if (completedUploadId !== undefined) {
      removeUpload(completedUploadId);
    }
  }, [completedUploadId, removeUpload]);

  const shownUploads = uploads
    .filter(({ id }) => !listedIds.has(id))
    .filter((upload) => category === undefined || upload.category === category);
  return prependItems<PageWithUploads>(query, search === '' ? shownUploads : []);
}
