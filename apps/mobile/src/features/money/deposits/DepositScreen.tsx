import { endpoints, formatCount, type DepositPayment } from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { getPaymentRowProps } from '../../../components/accounting/bank-rows';
import { BankRecordScreen } from '../../../components/accounting/BankRecordScreen';
import { SteppedRows } from '../../../components/rows/SteppedRows';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Row, Section } from '../../../ui';

function DepositPayments({ payments }: { payments: DepositPayment[] }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  return (
    <Section title={formatCount(payments.length, 'payment')}>
      <SteppedRows
        items={payments}
        renderRow={(payment) => (
          <Row
            key={payment.id}
            onPress={() => navigation.dispatch(StackActions.push('LedgerEntry', { entryId: payment.id }))}
            {...getPaymentRowProps(payment, today)}
          />
        )}
      />
    </Section>
  );
}

export function DepositScreen({ navigation, route }: ScreenProps<'Deposit'>): ReactNode {
  const query = useEndpointQuery(endpoints.getDeposit, route.params);
  return (
    <BankRecordScreen
      query={query}
      recordType="deposit"
      getSummary={(deposit) => ({
        title: 'Owners’ payments',
        subtitle: `Into ${deposit.bankAccountName}`,
        date: deposit.depositedOn,
      })}
      onEdit={(record) => navigation.navigate('DepositEditor', { record })}
      onCopy={(template) => navigation.navigate('DepositEditor', { template })}
      renderSections={({ payments }) => <DepositPayments payments={payments} />}
    />
  );
}
