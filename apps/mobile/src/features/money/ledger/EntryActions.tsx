import { canManageCommunity, type LedgerEntryDetail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ActionList } from '../../../components/actions/ActionList';
import { useCurrentUser, useMembership } from '../../../session/contexts';
import type { MenuAction } from '../../../ui';
import { getVoidWording } from './entry-appearance';

function useEntryActions(entry: LedgerEntryDetail): MenuAction[] {
  const { navigate } = useNavigation();
  const canManage = canManageCommunity(useMembership());
  const { supportsOnlinePayments } = useCurrentUser();
  const { id: entryId, violationId, bulkChargeId } = entry;
  const isPayment = entry.kind === 'payment' && entry.status !== 'void';
  const isOnlinePayment = entry.paymentRef !== null;
  const isCredit = entry.kind === 'credit' && entry.status !== 'void';
  const isReversible = canManage && (isPayment || isCredit) && entry.reversedCents < entry.amountCents;
  const isVoidable =
    canManage &&
    entry.status !== 'void' &&
    entry.kind !== 'reversal' &&
    !isOnlinePayment &&
    entry.reversedCents === 0;

  const actions: MenuAction[] = [];
  if (isPayment && entry.reinstatedType === null) {
    actions.push({
      label: 'View receipt',
      icon: ReceiptText,
      onPress: () => navigate('Receipt', { entryId }),
    });
  }
  if (canManage && violationId !== null) {
    actions.push({
      label: 'View violation',
      icon: Flag,
      onPress: () => navigate('Violation', { violationId }),
    });
  }
  if (canManage && entry.isMovable) {
    actions.push({
      label: 'Move to another unit or owner',
      icon: ArrowRightLeft,
      onPress: () => navigate('MovePayment', { entryId }),
    });
  }
  if (isReversible && isOnlinePayment && supportsOnlinePayments) {
    actions.push({ label: 'Refund', icon: Undo2, onPress: () => navigate('Refund', { entryId }) });
  }
  if (isReversible && !isOnlinePayment) {
    actions.push({
      label: 'Record a refund',
      icon: HandCoins,
      onPress: () => navigate('RecordRefund', { entryId }),
    });
  }
  if (isReversible && isPayment && !isOnlinePayment) {
    const label = entry.paymentMethod === 'check' ? 'The check was returned' : 'The payment was taken back';
    actions.push({ label, icon: Undo2, onPress: () => navigate('ReversePayment', { entryId }) });
  }
  if (isVoidable) {
    actions.push({
      label: getVoidWording(entry).actionLabel,
      icon: Ban,
      isDestructive: true,
      onPress: () => navigate('VoidEntry', { entryId }),
    });
  }
  if (isVoidable && bulkChargeId !== null) {
    actions.push({
      label: 'Void for every unit',
      icon: Layers,
      isDestructive: true,
      onPress: () => navigate('VoidBulkCharge', { bulkChargeId }),
    });
  }
  return actions;
}

export function EntryActions({ entry }: { entry: LedgerEntryDetail }): ReactNode {
  return <ActionList actions={useEntryActions(entry)} />;
}
