import type { Ledger } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileDown from 'lucide-react-native/icons/file-down';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../session/contexts';
import { Button, HStack, useIsLargeText, type ButtonProps } from '../../ui';

interface LedgerLinksProps {
  unitId: string;
  ownershipId?: string;
  ledger: Ledger;
}

/** Takes half of a line, or a whole line with large text. */
function LinkButton(props: ButtonProps): ReactNode {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <View style={{ flexGrow: 1, flexBasis }}>
      <Button variant="surface" shape="pill" {...props} />
    </View>
  );
}

export function LedgerLinks({ unitId, ownershipId, ledger }: LedgerLinksProps): ReactNode {
  const { navigate } = useNavigation();
  const isBoard = useMembership().role === 'board';
  const isRemindable = isBoard && ledger.balanceCents > 0 && ledger.closedOn === null;
  return (
    <HStack gap="sm" canWrap>
      {isBoard && (
        <LinkButton label="Unit details" icon={House} onPress={() => navigate('Unit', { unitId })} />
      )}
      <LinkButton
        label="Statement"
        icon={FileDown}
        onPress={() => navigate('Statement', { unitId, ownershipId })}
      />
      {isBoard && (
        <LinkButton
          label="Add credit"
          icon={HandCoins}
          onPress={() => navigate('AddCredit', { unitId, ownershipId })}
        />
      )}
      {isRemindable && <LinkButton label="Reminders" icon={BellRing} onPress={() => navigate('Reminders')} />}
    </HStack>
  );
}
