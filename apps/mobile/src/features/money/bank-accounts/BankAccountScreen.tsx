import {
  endpoints,
  formatCents,
  formatDate,
  formatPaymentMethod,
  formatSignedCents,
  FUND_LABELS,
  joinDetails,
  type BankAccount,
  type RegisterItem,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { describeBankAccount } from '../../../components/accounting/bank-account-options';
import { JOURNAL_RECORD_ICONS, useOpenJournalRecord } from '../../../components/accounting/journal-records';
import { AmountHeading, AmountScreenSkeleton } from '../../../components/details/AmountHeading';
import { ListScreen } from '../../../components/screens/ListScreen';
import { useIsNarrowScreen } from '../../../components/screens/use-is-narrow-screen';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, HeaderButton, HeaderRight, IconTile, Row, RowValue, Text } from '../../../ui';
import { StatementLinks } from './StatementLinks';

function RegisterAmount({
  item: { amountCents, runningBalanceCents, isVoid },
}: {
  item: RegisterItem;
}): ReactNode {
  const value = formatSignedCents(amountCents);
  if (isVoid) {
    return <RowValue value={value} color="textMuted" isStruckThrough />;
  }
  return (
    <RowValue
      value={value}
      color={amountCents > 0 ? 'primary' : 'text'}
      caption={formatCents(runningBalanceCents)}
    />
  );
}

function RegisterRow({ item }: { item: RegisterItem }): ReactNode {
  const openRecord = useOpenJournalRecord();
  const isNarrowScreen = useIsNarrowScreen();
  const { title, checkNumber, isVoid } = item;
  const isMoneyIn = item.amountCents > 0 && !isVoid;
  return (
    <Row
      title={item.isReversal ? `Taken back: ${title}` : title}
      subtitle={joinDetails([
        isVoid && 'Void',
        formatDate(item.postedOn, 'short'),
        checkNumber === null ? item.detail : formatPaymentMethod('check', checkNumber),
      ])}
      leading={
        !isNarrowScreen && (
          <IconTile icon={JOURNAL_RECORD_ICONS[item.recordType]} tone={isMoneyIn ? 'primary' : 'neutral'} />
        )
      }
      trailing={<RegisterAmount item={item} />}
      onPress={() => openRecord(item)}
    >
      {item.isOutstanding && (
        <Text variant="caption" weight="semibold" color="warning">
          Not at the bank yet
        </Text>
      )}
    </Row>
  );
}

function BankAccountSummary({ bankAccount }: { bankAccount: BankAccount }): ReactNode {
  const navigation = useNavigation();
  const { name, fund, balanceCents, closedOn } = bankAccount;
  return (
    <>
      <HeaderRight>
        <HeaderButton
          label="Edit"
          onPress={() => navigation.navigate('BankAccountEditor', { bankAccount })}
        />
      </HeaderRight>
      <AmountHeading
        title={name}
        amountCents={balanceCents}
        subtitle={joinDetails([describeBankAccount(bankAccount), `${FUND_LABELS[fund]} fund`])}
        badge={closedOn === null ? undefined : { label: `Closed ${formatDate(closedOn, 'medium')}` }}
      />
      <StatementLinks bankAccountId={bankAccount.id} />
    </>
  );
}

export function BankAccountScreen({ navigation, route }: ScreenProps<'BankAccount'>): ReactNode {
  const { bankAccountId } = route.params;
  const query = useEndpointPages(endpoints.getRegister, { bankAccountId });
  return (
    <ListScreen
      query={query}
      subject="this account"
      skeleton={<AmountScreenSkeleton />}
      renderSummary={({ bankAccount }) => <BankAccountSummary bankAccount={bankAccount} />}
      getSectionTitle={(item) => formatDate(item.postedOn, 'monthYear')}
      renderItem={(item) => <RegisterRow item={item} />}
      emptyState={
        <EmptyState
          icon={ArrowRightLeft}
          title="No money has moved yet."
          message="Everything that goes in or out of this account will be listed here."
          action={{
            label: 'Record a transfer',
            onPress: () =>
              navigation.navigate('BankTransferEditor', { template: { toBankAccountId: bankAccountId } }),
          }}
        />
      }
    />
  );
}
