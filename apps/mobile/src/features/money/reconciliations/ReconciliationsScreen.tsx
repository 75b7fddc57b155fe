import { endpoints, formatCents, formatDate, joinDetails } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { hasData } from '../../../api/query-state';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, EmptyState, IconTile, Row, RowValue } from '../../../ui';

export function ReconciliationsScreen({ navigation, route }: ScreenProps<'Reconciliations'>): ReactNode {
  const { bankAccountId } = route.params;
  const query = useEndpointPages(endpoints.listReconciliations, { bankAccountId });
  return (
    <ListScreen
      query={query}
      subject="the reconciliations"
      getSectionTitle={({ statementDate }) => formatDate(statementDate, 'year')}
      renderItem={({ id, statementDate, statementBalanceCents, isConfirmedUnchanged, authorName }) => (
        <Row
          title={formatDate(statementDate, 'short')}
          subtitle={
            isConfirmedUnchanged ? joinDetails(['Unchanged', authorName]) : `Checked by ${authorName}`
          }
          leading={<IconTile icon={Check} tone="primary" />}
          trailing={<RowValue value={formatCents(statementBalanceCents)} />}
          onPress={() => navigation.navigate('Reconciliation', { reconciliationId: id })}
        />
      )}
      emptyState={
        <EmptyState
          icon={Scale}
          title="Not reconciled yet."
          message="Each month, check your records against the bank's statement."
        />
      }
      footer={
        hasData(query) && (
          <Button
            label="Check the balance"
            onPress={() => navigation.navigate('Reconcile', { bankAccountId })}
          />
        )
      }
    />
  );
}
