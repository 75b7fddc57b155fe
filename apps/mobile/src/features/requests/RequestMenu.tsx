import { LIMITS, type RequestDetail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useUnsentItems } from '../../components/queued-requests';
import { ActionMenu, HeaderRight, type MenuAction } from '../../ui';
import { usePermittedTransition, useStatusChange } from './use-status-change';

interface RequestMenuProps {
  request: RequestDetail;
  onAddPhotos: () => void;
}

export function RequestMenu({ request, onAddPhotos }: RequestMenuProps): ReactNode {
  const navigation = useNavigation();
  const withdrawProps = useStatusChange(request, 'withdraw');
  const canCloseDuplicate = usePermittedTransition(request, 'close_duplicate') !== undefined;
  const unsentPhotos = useUnsentItems(request.id).filter((item) => item.type === 'photo');

  const actions: MenuAction[] = [];
  if (request.status !== 'closed' && request.photos.length + unsentPhotos.length < LIMITS.requestPhotoCount) {
    actions.push({ label: 'Add photos', icon: Camera, onPress: onAddPhotos });
  }
  if (canCloseDuplicate) {
    actions.push({
      label: 'Close as a duplicate',
      icon: Copy,
      isDestructive: true,
      onPress: () => navigation.navigate('CloseDuplicate', { requestId: request.id, title: request.title }),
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
