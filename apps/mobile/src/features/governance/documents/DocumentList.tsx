import { canManageCommunity, type DocumentCategory } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { DocumentRow } from '../../../components/rows/DocumentRow';
import { ListScreen } from '../../../components/screens/ListScreen';
import { NoMatches } from '../../../components/screens/NoMatches';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { HeaderRight, IconButton, SearchField, SkeletonRows } from '../../../ui';
import { CategoryGrid, CategoryGridSkeleton } from './CategoryGrid';
import { NoDocuments } from './NoDocuments';
import { UPLOAD_OFFLINE_REASON } from './upload-form';
import { UploadRow } from './UploadRow';
import { useDocumentsWithUploads } from './use-documents-with-uploads';

function UploadButton({ category }: { category?: DocumentCategory }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <IconButton
      icon={Upload}
      label="Upload a document"
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('UploadDocument', { category })}
    />
  );
}

/** Lists the documents of `category` or, without one, the categories above all documents. */
export function DocumentList({ category }: { category?: DocumentCategory }): ReactNode {
  const canManage = canManageCommunity(useMembership());
  const isOnline = useIsOnline();
  const [search, setSearch] = useState('');
  const isSearching = search !== '';
  const isOverview = category === undefined && !isSearching;
  const query = useDocumentsWithUploads(category, search);
  const isEmpty = !isSearching && query.data?.[0].items.length === 0;

  return (
    <>
      {canManage && (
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
        renderItem={(item) => ('url' in item ? <DocumentRow document={item} /> : <UploadRow upload={item} />)}
        emptyState={isSearching ? <NoMatches search={search} /> : <NoDocuments category={category} />}
        skeleton={
          <>
            {isOverview && <CategoryGridSkeleton />}
            <SkeletonRows />
          </>
        }
        footer={canManage && !isOnline && <OfflineNote>{UPLOAD_OFFLINE_REASON}</OfflineNote>}
      />
    </>
  );
}
