import {
  canManageCommunity,
  endpoints,
  formatInstant,
  formatRecentDate,
  type Announcement,
} from '@hoa/contract';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { LinkedText } from '../../../components/details/LinkedText';
import { AttachmentGallery } from '../../../components/files/attachments';
import { ArticleSkeleton } from '../../../components/screens/ArticleSkeleton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Avatar, Badge, Card, HeaderRight, HStack, Text, TitleBlock, VStack } from '../../../ui';
import { AnnouncementMenu } from './AnnouncementMenu';
import { DeliveryReport } from './DeliveryReport';

function AnnouncementMessage({ announcement }: { announcement: Announcement }): ReactNode {
  const { timeZone, today } = useMembership();
  const { title, text, authorName, pinnedUntil, createdAt, editedAt } = announcement;
  const pinBadge = pinnedUntil !== null && (
    <Badge icon={Pin} tone="warning" label={`Pinned until ${formatRecentDate(pinnedUntil, today)}`} />
  );
  return (
    <>
      <TitleBlock title={title} badge={pinBadge} />
      <Card>
        <VStack gap="lg">
          <HStack gap="md">
            <Avatar name={authorName} />
            <VStack flex={1}>
              <Text weight="medium">{authorName}</Text>
              <Text variant="caption" color="textMuted">
                {formatInstant(createdAt, timeZone, 'dateTime')}
                {editedAt !== null && ' · Edited'}
              </Text>
            </VStack>
          </HStack>
          <LinkedText text={text} />
        </VStack>
      </Card>
    </>
  );
}

export function AnnouncementScreen({ route }: ScreenProps<'Announcement'>): ReactNode {
  const { announcementId } = route.params;
  const canManage = canManageCommunity(useMembership());
  const query = useEndpointQuery(endpoints.getAnnouncement, { announcementId });
  return (
    <QueryScreen query={query} subject="this announcement" skeleton={<ArticleSkeleton />}>
      {({ delivery, ...announcement }) => (
        <>
          <AnnouncementMessage announcement={announcement} />
          <AttachmentGallery attachments={announcement.attachments} />
          {canManage && (
            <>
              <HeaderRight>
                <AnnouncementMenu announcement={announcement} />
              </HeaderRight>
              <DeliveryReport announcementId={announcementId} delivery={delivery} onPoll={query.refresh} />
            </>
          )}
        </>
      )}
    </QueryScreen>
  );
}
