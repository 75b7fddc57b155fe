import { endpoints, type CommunityDocument, type DocumentCategory, type DocumentPage } from '@hoa/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useEndpointPages, type PagedQuery } from '../../api/hooks';
import { prependItems } from '../../api/prepend-items';
import { DocumentRow } from '../../components/DocumentRow';
import { ListScreen } from '../../components/screens/ListScreen';
import { NoMatches } from '../../components/screens/NoMatches';
import { useIsOnline } from '../../services';
import { useMembership } from '../../session/contexts';
import { Footnote, HeaderRight, SearchField, SkeletonRows } from '../../ui';
import { CategoryGrid, CategoryGridSkeleton } from './CategoryGrid';
import { NoDocuments } from './NoDocuments';
import { UploadButton } from './UploadButton';
import { UploadRow } from './UploadRow';
import { UPLOAD_OFFLINE_REASON, useUploads, type DocumentUpload } from './uploads';

type PageWithUploads = Omit<DocumentPage, 'items'> & { items: (CommunityDocument | DocumentUpload)[] };

/** Leaves out an upload whose document is already listed, as happens when only its response was lost. */
function prependUploads(
  query: PagedQuery<DocumentPage>,
  uploads: DocumentUpload[],
): PagedQuery<PageWithUploads> {
  const listedIds = query.data?.[0].items.map(({ id }) => id) ?? [];
  const unlistedUploads = uploads.filter(({ id }) => !listedIds.includes(id));
  return prependItems<PageWithUploads>(query, unlistedUploads);
}

/** Lists the documents of `category` or, without one, the categories above all documents. */
export function DocumentList({ category }: { category?: DocumentCategory }): ReactNode {
  const isBoard = useMembership().role === 'board';
  const isOnline = useIsOnline();
  const [search, setSearch] = useState('');
  const isSearching = search !== '';
  const isOverview = category === undefined && !isSearching;
  const uploads = useUploads().filter(
    (upload) => isOverview || (!isSearching && upload.category === category),
  );
  const query = prependUploads(useEndpointPages(endpoints.listDocuments, { category, search }), uploads);
  const isEmpty = !isSearching && query.data?.[0].items.length === 0;

  return (
    <>
      {isBoard && (
        <HeaderRight>
          <UploadButton category={category} />
        </HeaderRight>
      )}
      <ListScreen
        query={query}
        subject="documents"
        toolbar={
          !isEmpty && (
            <SearchField label={category ? 'Search this folder' : 'Search documents'} onSearch={setSearch} />
          )
        }
        renderSummary={({ categories }) => categories && !isEmpty && <CategoryGrid categories={categories} />}
        getSectionTitle={isOverview ? () => 'Recent' : undefined}
        renderItem={(item) =>
          'state' in item ? <UploadRow upload={item} /> : <DocumentRow document={item} />
        }
        emptyState={isSearching ? <NoMatches search={search} /> : <NoDocuments category={category} />}
        skeleton={
          <>
            {isOverview && <CategoryGridSkeleton />}
            <SkeletonRows />
          </>
        }
        footer={
          isBoard &&
          !isOnline && (
            <Footnote icon={CloudOff} align="center">
              {UPLOAD_OFFLINE_REASON}
            </Footnote>
          )
        }
      />
    </>
  );
}
