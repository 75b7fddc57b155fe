import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { BankRecordScreen } from '../../../components/accounting/BankRecordScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { DetailRow } from '../../../ui';

export function OtherIncomeScreen({ navigation, route }: ScreenProps<'OtherIncome'>): ReactNode {
  const query = useEndpointQuery(endpoints.getOtherIncome, route.params);
  return (
    <BankRecordScreen
      query={query}
      recordType="other_income"
      getSummary={(income) => ({
        title: income.glAccountName,
        subtitle: `Into ${income.bankAccountName}`,
        date: income.receivedOn,
      })}
      onEdit={(record) => navigation.navigate('OtherIncomeEditor', { record })}
      onCopy={(template) => navigation.navigate('OtherIncomeEditor', { template })}
      renderDetails={({ payerName }) => [
        payerName !== '' && <DetailRow key="payer" label="From" value={payerName} />,
      ]}
    />
  );
}
