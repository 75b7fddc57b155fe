import { endpoints, type CommunityDocument } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { useAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import { useServices } from '../../services';
import { ActionMenu } from '../../ui';
import { useUploadActions } from './uploads';

export function DocumentMenu({ document }: { document: CommunityDocument }): ReactNode {
  const { id: documentId, title } = document;
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { showSuccess } = useFeedback();
  const deleteDocument = useEndpointMutation(endpoints.deleteDocument);
  const { removeUpload } = useUploadActions();
  const deletion = useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${title}”?`,
      message: "It will be removed for everyone. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteDocument({ documentId });
      // An upload whose response was lost is hidden only while its document is listed.
      removeUpload(documentId);
      showSuccess(`“${title}” deleted.`);
      navigation.goBack();
    }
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
        { label: 'Delete document', icon: Trash, isDestructive: true, onPress: deletion.run },
      ]}
    />
  );
}
