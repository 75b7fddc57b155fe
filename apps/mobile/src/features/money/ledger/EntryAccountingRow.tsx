import { formatDate, type LedgerEntryDetail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { IconTile, Row } from '../../../ui';

/** Says where the association's books have `entry`, and opens that. */
export function EntryAccountingRow({ entry }: { entry: LedgerEntryDetail }): ReactNode {
  const { navigate } = useNavigation();
  const { accounting } = entry;
  const openEditor = (): void => navigate('EntryAccountingEditor', { entry });
  switch (accounting?.type) {
    case undefined:
      return null;
    case 'category':
      return (
        <Row
          title={accounting.glAccountName}
          subtitle="Category in your books"
          leading={<IconTile icon={Tags} />}
          onPress={openEditor}
        />
      );
    case 'withdrawal':
      return (
        <Row
          title={`Came out of ${accounting.bankAccountName}`}
          subtitle={formatDate(accounting.bankDate, 'medium')}
          leading={<IconTile icon={Landmark} />}
          onPress={openEditor}
        />
      );
    case 'deposit': {
      const { deposit } = accounting;
      return deposit === null ? (
        <Row
          title="Not deposited yet"
          subtitle="Record a deposit"
          leading={<IconTile icon={Landmark} tone="warning" />}
          onPress={() => navigate('DepositEditor')}
        />
      ) : (
        <Row
          title="Deposited"
          subtitle={formatDate(deposit.depositedOn, 'medium')}
          leading={<IconTile icon={Landmark} />}
          onPress={() => navigate('Deposit', { depositId: deposit.id })}
        />
      );
    }
  }
}
