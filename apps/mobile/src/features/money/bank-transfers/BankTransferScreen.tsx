import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { BankRecordScreen } from '../../../components/accounting/BankRecordScreen';
import type { ScreenProps } from '../../../navigation/stack';

export function BankTransferScreen({ navigation, route }: ScreenProps<'BankTransfer'>): ReactNode {
  const query = useEndpointQuery(endpoints.getBankTransfer, route.params);
  return (
    <BankRecordScreen
      query={query}
      recordType="bank_transfer"
      getSummary={(transfer) => ({
        title: `Moved to ${transfer.toBankAccountName}`,
        subtitle: `From ${transfer.fromBankAccountName}`,
        date: transfer.transferredOn,
      })}
      onEdit={(record) => navigation.navigate('BankTransferEditor', { record })}
      onCopy={(template) => navigation.navigate('BankTransferEditor', { template })}
    />
  );
}
