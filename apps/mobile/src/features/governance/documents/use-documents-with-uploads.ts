import { endpoints, type CommunityDocument, type DocumentCategory, type DocumentPage } from '@hoa/contract';
import { useEffect } from 'react';
import { prependItems, useEndpointPages, type PagedQuery } from '../../../api/hooks';
import { isUploadTo, type AttachmentItem } from '../../../outbox/items';
import { useOutbox, useOutboxItems } from '../../../outbox/use-outbox';
import { useMembership } from '../../../session/contexts';

type PageWithUploads = Omit<DocumentPage, 'items'> & { items: (CommunityDocument | AttachmentItem)[] };

/** Lists the uploads to `category` above its documents. A `search` finds documents only. */
export function useDocumentsWithUploads(
  category: DocumentCategory | undefined,
  search: string,
): PagedQuery<PageWithUploads> {
  const query = useEndpointPages(endpoints.listDocuments, { category, search });
  const { communityId } = useMembership();
  const uploads = useOutboxItems()
    .filter((item) => isUploadTo(item, 'uploadDocument'))
    .filter((item) => item.communityId === communityId);
  const { store } = useOutbox();
  const listedIds = new Set(query.data?.flatMap((page) => page.items).map(({ id }) => id));

  // An upload's document is listed when only its response was lost, or when iOS finished it after the app closed.
  const completedUploadId = uploads.find(({ id }) => listedIds.has(id))?.id;
  useEffect(() => {
    if (completedUploadId !== undefined) {
      store.removeItems(({ id }) => id === completedUploadId);
    }
  }, [completedUploadId, store]);

  const shownUploads = uploads
    .filter(({ id }) => !listedIds.has(id))
    .filter((upload) => category === undefined || upload.fields.category === category);
  return prependItems<PageWithUploads>(query, search === '' ? shownUploads : []);
}
