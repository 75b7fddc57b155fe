import { endpoints, type Announcement } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { useAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import { useServices } from '../../services';
import { ActionMenu, HeaderRight } from '../../ui';

export function AnnouncementMenu({ announcement }: { announcement: Announcement }): ReactNode {
  const { id: announcementId, title, pinnedUntil } = announcement;
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { showSuccess } = useFeedback();
  const deleteAnnouncement = useEndpointMutation(endpoints.deleteAnnouncement);
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${title}”?`,
      message: "It leaves the app for everyone. E-mails that were sent can't be taken back.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAnnouncement({ announcementId });
      showSuccess('Announcement deleted');
      navigation.goBack();
    }
  });
  return (
    <HeaderRight>
      <ActionMenu
        icon={Ellipsis}
        label="Manage announcement"
        actions={[
          {
            label: pinnedUntil === null ? 'Edit or pin' : 'Edit or unpin',
            icon: Pencil,
            onPress: () => navigation.navigate('EditAnnouncement', { announcementId }),
          },
          { label: 'Delete', icon: Trash, isDestructive: true, onPress: confirmDeletion.run },
        ]}
      />
    </HeaderRight>
  );
}
