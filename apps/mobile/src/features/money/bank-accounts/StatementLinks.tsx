import { endpoints, formatNumber, formatRecentDate } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup } from '../../../ui';

/** Leads from an account's register to its bank files and reconciliations. */
export function StatementLinks({ bankAccountId }: { bankAccountId: string }): ReactNode {
  const { navigate } = useNavigation();
  const { today } = useMembership();
  const { data } = useEndpointQuery(endpoints.getReconciliationStatuses, {});
  const {
    importedThrough,
    reconciledThrough,
    unmatchedCount = 0,
  } = data?.statuses.find((status) => status.bankAccountId === bankAccountId) ?? {};
  return (
    <RowGroup>
      <Row
        title="Import the bank's file"
        subtitle={importedThrough && `Last line from ${formatRecentDate(importedThrough, today)}`}
        leading={<IconTile icon={FileDown} tone="primary" />}
        onPress={() => navigate('BankImport', { bankAccountId })}
      />
      {importedThrough && (
        <Row
          title="Lines from the bank"
          subtitle={unmatchedCount > 0 ? `${formatNumber(unmatchedCount)} left to review` : 'All done'}
          leading={<IconTile icon={ListChecks} tone={unmatchedCount > 0 ? 'warning' : 'neutral'} />}
          onPress={() => navigate('BankReview', { bankAccountId })}
        />
      )}
      <Row
        title="Reconciliations"
        subtitle={
          reconciledThrough && `Matches the bank through ${formatRecentDate(reconciledThrough, today)}`
        }
        leading={<IconTile icon={Scale} />}
        onPress={() => navigate('Reconciliations', { bankAccountId })}
      />
    </RowGroup>
  );
}
