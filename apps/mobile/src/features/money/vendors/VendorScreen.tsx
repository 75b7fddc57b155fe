import { endpoints, formatDate, type Vendor } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useEndpointPages, useEndpointQuery } from '../../../api/hooks';
import { hasData } from '../../../api/query-state';
import { ExpenseRow } from '../../../components/accounting/ExpenseRow';
import { AmountHeading, AmountScreenSkeleton } from '../../../components/details/AmountHeading';
import { ListScreen } from '../../../components/screens/ListScreen';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Button, DetailRow, Footnote, HeaderButton, HeaderRight, RowGroup } from '../../../ui';
import { BUSINESS_TYPE_TEXTS } from './VendorEditorScreen';

function VendorSummary({ vendor }: { vendor: Vendor }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  const { phone, email, mailingAddress, businessType } = vendor;
  return (
    <>
      <HeaderRight>
        <HeaderButton label="Edit" onPress={() => navigation.navigate('VendorEditor', { vendor })} />
      </HeaderRight>
      <AmountHeading
        title={vendor.name}
        amountCents={vendor.paidThisYearCents}
        subtitle={`Paid in ${formatDate(today, 'year')}`}
        badge={vendor.isArchived ? { label: 'Archived' } : undefined}
      />
      <RowGroup>
        {phone !== null && <DetailRow label="Phone" value={phone} />}
        {email !== null && <DetailRow label="E-mail" value={email} />}
        {mailingAddress !== null && <DetailRow label="Address" value={mailingAddress} />}
        <DetailRow label="Business" value={BUSINESS_TYPE_TEXTS[businessType].title} />
        {businessType !== 'corporation' && (
          <DetailRow label="W-9" value={vendor.hasW9 ? 'On file' : 'Not on file'} />
        )}
        {vendor.isBoardRelated && <DetailRow label="Tied to the board" value="Yes" />}
      </RowGroup>
    </>
  );
}

export function VendorScreen({ navigation, route }: ScreenProps<'Vendor'>): ReactNode {
  const vendorQuery = useEndpointQuery(endpoints.getVendor, route.params);
  const expensesQuery = useEndpointPages(endpoints.listExpenses, route.params);

  async function refreshQueries(): Promise<void> {
    await Promise.all([vendorQuery.refresh(), expensesQuery.refresh()]);
  }

  return (
    <QueryGate query={vendorQuery} subject="this vendor" skeleton={<AmountScreenSkeleton />}>
      {(vendor) => (
        <ListScreen
          query={{ ...expensesQuery, refresh: refreshQueries }}
          subject="this vendor"
          skeleton={<AmountScreenSkeleton />}
          renderSummary={() => <VendorSummary vendor={vendor} />}
          getSectionTitle={(expense) => formatDate(expense.paidOn, 'year')}
          renderItem={(expense) => <ExpenseRow expense={expense} isPayeeKnown />}
          emptyState={<Footnote align="center">No expenses yet.</Footnote>}
          footer={
            hasData(expensesQuery) && (
              <Button
                label="Add an expense"
                icon={Plus}
                onPress={() => navigation.navigate('ExpenseEditor', { template: { payeeName: vendor.name } })}
              />
            )
          }
        />
      )}
    </QueryGate>
  );
}
