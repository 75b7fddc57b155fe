import { formatCents } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { IconTile, Row, RowGroup } from '../../../ui';

/** Accounts for the part of the overdue total that no unit's row shows. */
export function FormerOwnersRow({ overdueCents }: { overdueCents: number }): ReactNode {
  const navigation = useNavigation();
  if (overdueCents === 0) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        title="Former owners"
        subtitle={`${formatCents(overdueCents)} overdue`}
        leading={<IconTile icon={Wallet} tone="warning" />}
        onPress={() => navigation.navigate('Reports')}
      />
    </RowGroup>
  );
}
