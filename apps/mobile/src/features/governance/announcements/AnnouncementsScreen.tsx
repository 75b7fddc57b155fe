import { canManageCommunity, endpoints, formatInstant } from '@hoa/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { AnnouncementRow } from '../../../components/rows/AnnouncementRow';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { EmptyState, HeaderRight, IconButton } from '../../../ui';

export function AnnouncementsScreen({ navigation }: ScreenProps<'Announcements'>): ReactNode {
  const membership = useMembership();
  const { timeZone } = membership;
  const canManage = canManageCommunity(membership);
  const query = useEndpointPages(endpoints.listAnnouncements, {});
  const openForm = (): void => navigation.navigate('NewAnnouncement');
  return (
    <>
      {canManage && (
        <HeaderRight>
          <IconButton icon={Plus} label="New announcement" onPress={openForm} />
        </HeaderRight>
      )}
      <ListScreen
        query={query}
        subject="announcements"
        renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
        getSectionTitle={({ pinnedUntil, createdAt }) =>
          pinnedUntil === null ? formatInstant(createdAt, timeZone, 'monthYear') : 'Pinned'
        }
        emptyState={
          <EmptyState
            icon={Megaphone}
            title="No announcements yet."
            message={
              canManage
                ? 'Reach every owner at once, on their phone and by e-mail.'
                : 'News from your board will show up here.'
            }
            action={canManage ? { label: 'Write one', icon: Plus, onPress: openForm } : undefined}
          />
        }
      />
    </>
  );
}
