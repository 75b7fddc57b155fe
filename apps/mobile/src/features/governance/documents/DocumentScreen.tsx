import {
  canManageCommunity,
  describeMinutesApproval,
  DOCUMENT_CATEGORY_LABELS,
  endpoints,
  formatInstant,
  isHiddenFromTenants,
  type CommunityDocument,
} from '@hoa/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { useOpenFile } from '../../../components/files/use-remote-file';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Banner, DetailRow, Footnote, getOptionLabel, HeaderRight, RowGroup } from '../../../ui';
import { DocumentButtons, toRemoteFile } from './DocumentButtons';
import { DocumentCover } from './DocumentCover';
import { DocumentMenu } from './DocumentMenu';
import { DocumentSkeleton } from './DocumentSkeleton';
import { listVisibilityOptions } from './options';

function describeAudience(document: CommunityDocument): string {
  return getOptionLabel(listVisibilityOptions(isHiddenFromTenants(document)), document.visibility);
}

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactNode {
  const membership = useMembership();
  const { timeZone } = membership;
  const canManage = canManageCommunity(membership);
  const query = useEndpointQuery(endpoints.getDocument, { documentId: route.params.documentId });
  const openAction = useOpenFile();
  return (
    <QueryScreen
      query={query}
      subject="this document"
      skeleton={<DocumentSkeleton />}
      renderFooter={(document) => <DocumentButtons document={document} openAction={openAction} />}
    >
      {(document) => (
        <>
          {canManage && !document.isReadOnly && (
            <HeaderRight>
              <DocumentMenu document={document} />
            </HeaderRight>
          )}
          <DocumentCover document={document} onPress={() => openAction.run(toRemoteFile(document))} />
          {document.approval && (
            <Banner tone="primary" icon={BadgeCheck} title={describeMinutesApproval(document.approval)} />
          )}
          <RowGroup>
            <DetailRow label="Folder" value={DOCUMENT_CATEGORY_LABELS[document.category]} />
            <DetailRow label="Who can see it" value={describeAudience(document)} />
            <DetailRow label="Added" value={formatInstant(document.createdAt, timeZone, 'medium')} />
            <DetailRow label="Added by" value={document.authorName} />
          </RowGroup>
          {canManage && document.isReadOnly && (
            <Footnote icon={Lock}>
              {document.visibility === 'board'
                ? 'These minutes were withdrawn. The board keeps them as a record.'
                : 'Published minutes are read-only. To correct them, open their meeting.'}
            </Footnote>
          )}
        </>
      )}
    </QueryScreen>
  );
}
