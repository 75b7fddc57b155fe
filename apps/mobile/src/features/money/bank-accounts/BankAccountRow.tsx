import { formatCents, type BankAccount, type Fund } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactNode } from 'react';
import { describeBankAccount } from '../../../components/accounting/bank-account-options';
import { Badge, IconTile, Row, RowValue, type IconGlyph, type Tone } from '../../../ui';

const FUND_TILES: Record<Fund, { icon: IconGlyph; tone: Tone }> = {
  operating: { icon: Landmark, tone: 'primary' },
  reserve: { icon: PiggyBank, tone: 'info' },
};

export function BankAccountRow({ bankAccount }: { bankAccount: BankAccount }): ReactNode {
  const navigation = useNavigation();
  const { id: bankAccountId, name, fund, balanceCents } = bankAccount;
  const isClosed = bankAccount.closedOn !== null;
  const { icon, tone } = FUND_TILES[fund];
  return (
    <Row
      title={name}
      subtitle={describeBankAccount(bankAccount)}
      leading={<IconTile icon={icon} tone={isClosed ? 'neutral' : tone} />}
      trailing={
        isClosed ? (
          <Badge label="Closed" />
        ) : (
          <RowValue value={formatCents(balanceCents)} color={balanceCents < 0 ? 'danger' : 'text'} />
        )
      }
      onPress={() => navigation.navigate('BankAccount', { bankAccountId })}
    />
  );
}
