import type { RequestDetail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ActionMenu, HeaderRight } from '../../ui';
import { usePhotoActions } from './use-photo-actions';
import { usePermittedTransition, useStatusChange } from './use-status-change';

export function RequestMenu({ request }: { request: RequestDetail }): ReactNode {
  const navigation = useNavigation();
  const withdrawProps = useStatusChange(request, 'withdraw');
  const canCloseDuplicate = usePermittedTransition(request, 'close_duplicate') !== undefined;
  const { id: requestId, title, category } = request;

  const actions = [...usePhotoActions(request)];
  if (canCloseDuplicate) {
    actions.push({
      label: 'Close as a duplicate',
      icon: Copy,
      isDestructive: true,
      onPress: () => navigation.navigate('CloseDuplicate', { requestId, title, category }),
    });
  }
  if (withdrawProps) {
    actions.push({
      label: 'Withdraw request',
      icon: Undo2,
      isDestructive: true,
      onPress: withdrawProps.onPress,
    });
  }
  if (actions.length === 0) {
    return null;
  }
  return (
    <HeaderRight>
      <ActionMenu icon={Ellipsis} label="Request options" actions={actions} />
    </HeaderRight>
  );
}
