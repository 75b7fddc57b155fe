import { endpoints, type CommunityDocument } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useDeletion } from '../../../components/actions/DeleteButton';
import { ActionMenu } from '../../../ui';

export function DocumentMenu({ document }: { document: CommunityDocument }): ReactNode {
  const { id: documentId, title } = document;
  const navigation = useNavigation();
  const deleteDocument = useEndpointMutation(endpoints.deleteDocument);
  const deleteAction = useDeletion({
    title: `Delete “${title}”?`,
    message: "It will be removed for everyone. This can't be undone.",
    successMessage: `“${title}” deleted.`,
    deleteRecord: () => deleteDocument({ documentId }),
  });
  return (
    <ActionMenu
      icon={Ellipsis}
      label="Manage document"
      actions={[
        {
          label: 'Edit title, folder or who sees it',
          icon: Pencil,
          onPress: () => navigation.navigate('EditDocument', { documentId }),
        },
        { label: 'Delete document', icon: Trash, isDestructive: true, onPress: deleteAction.run },
      ]}
    />
  );
}
