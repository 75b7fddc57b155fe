import { endpoints, type Announcement } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useDeletion } from '../../../components/actions/DeleteButton';
import { ActionMenu } from '../../../ui';

export function AnnouncementMenu({ announcement }: { announcement: Announcement }): ReactNode {
  const { id: announcementId, title, pinnedUntil } = announcement;
  const navigation = useNavigation();
  const deleteAnnouncement = useEndpointMutation(endpoints.deleteAnnouncement);
  const deleteAction = useDeletion({
    title: `Delete “${title}”?`,
    message: "It leaves the app for everyone. E-mails that were sent can't be taken back.",
    successMessage: 'Announcement deleted.',
    deleteRecord: () => deleteAnnouncement({ announcementId }),
  });
  return (
    <ActionMenu
      icon={Ellipsis}
      label="Manage announcement"
      actions={[
        {
          label: pinnedUntil === null ? 'Edit or pin' : 'Edit or unpin',
          icon: Pencil,
          onPress: () => navigation.navigate('EditAnnouncement', { announcementId }),
        },
        { label: 'Delete announcement', icon: Trash, isDestructive: true, onPress: deleteAction.run },
      ]}
    />
  );
}
