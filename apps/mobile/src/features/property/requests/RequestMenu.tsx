import type { RequestDetail } from '@hoa/contract';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ActionMenu, HeaderRight, type MenuAction } from '../../../ui';
import { usePhotoActions } from './use-photo-actions';
import { useReasonForm, useStatusChange } from './use-status-change';

export function RequestMenu({ request }: { request: RequestDetail }): ReactNode {
  const undoResolve = useReasonForm(request, 'undo_resolve');
  const undoClose = useReasonForm(request, 'undo_close');
  const closeDuplicate = useReasonForm(request, 'close_duplicate');
  const declineRequest = useReasonForm(request, 'decline');
  const withdrawRequest = useStatusChange(request, 'withdraw')?.onPress;
  const statusActions = [
    { label: 'Mark as not resolved', icon: RotateCcw, onPress: undoResolve },
    { label: 'Reopen request', icon: RotateCcw, onPress: undoClose },
    { label: 'Close as a duplicate', icon: Copy, isDestructive: true, onPress: closeDuplicate },
    { label: 'Decline request', icon: Ban, isDestructive: true, onPress: declineRequest },
    { label: 'Withdraw request', icon: Undo2, isDestructive: true, onPress: withdrawRequest },
  ];
  const actions: MenuAction[] = [
    ...usePhotoActions(request),
    ...statusActions.flatMap(({ onPress, ...action }) => (onPress ? { ...action, onPress } : [])),
  ];
  if (actions.length === 0) {
    return null;
  }
  return (
    <HeaderRight>
      <ActionMenu icon={Ellipsis} label="Request options" actions={actions} />
    </HeaderRight>
  );
}
