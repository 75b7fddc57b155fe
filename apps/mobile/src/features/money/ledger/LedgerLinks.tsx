import { canManageCommunity, type Ledger } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import QrCode from 'lucide-react-native/icons/qr-code';
import Receipt from 'lucide-react-native/icons/receipt';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../../session/contexts';
import { Button, HStack, useIsLargeText, type ButtonProps } from '../../../ui';

/** Takes half of a line, or a whole line with large text. */
function LinkButton(props: ButtonProps): ReactNode {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <View style={{ flexGrow: 1, flexBasis }}>
      <Button variant="surface" shape="pill" {...props} />
    </View>
  );
}

export function LedgerLinks({ unitId, ledger }: { unitId: string; ledger: Ledger }): ReactNode {
  const { navigate } = useNavigation();
  const canManage = canManageCommunity(useMembership());
  const canPost = canManage && ledger.archivedOn === null;
  const ownership = { unitId, ownershipId: ledger.ownershipId };
  const formerOwnershipId = ledger.closedOn === null ? undefined : ledger.ownershipId;
  return (
    <HStack gap="sm" canWrap>
      {canPost && (
        <LinkButton
          label="Add charge"
          icon={Receipt}
          onPress={() => navigate('AddCharge', { unitId, formerOwnershipId })}
        />
      )}
      {canPost && (
        <LinkButton label="Add credit" icon={HandCoins} onPress={() => navigate('AddCredit', ownership)} />
      )}
      <LinkButton label="Statement" icon={FileDown} onPress={() => navigate('Statement', ownership)} />
      {canPost && (
        <LinkButton label="Pay link" icon={QrCode} onPress={() => navigate('PayLink', ownership)} />
      )}
      {canManage && ledger.closedOn !== null && (
        <LinkButton
          label="Contact info"
          icon={UserRound}
          onPress={() => navigate('FormerOwner', ownership)}
        />
      )}
    </HStack>
  );
}
