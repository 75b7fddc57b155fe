import { endpoints, formatCents, formatRecentDate, type Vendor } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import { NoMatches } from '../../../components/screens/NoMatches';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Avatar, Button, EmptyState, Row, RowValue, SearchField } from '../../../ui';

function VendorRow({ vendor }: { vendor: Vendor }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  const { name, lastExpense, paidThisYearCents } = vendor;
  return (
    <Row
      title={name}
      subtitle={lastExpense ? `Last paid ${formatRecentDate(lastExpense.paidOn, today)}` : 'No expenses yet'}
      leading={<Avatar name={name} tone={vendor.isArchived ? 'neutral' : 'primary'} />}
      trailing={
        paidThisYearCents > 0 ? (
          <RowValue value={formatCents(paidThisYearCents)} caption="this year" />
        ) : undefined
      }
      onPress={() => navigation.navigate('Vendor', { vendorId: vendor.id })}
    />
  );
}

export function VendorsScreen({ navigation }: ScreenProps<'Vendors'>): ReactNode {
  const [search, setSearch] = useState('');
  const query = useEndpointPages(endpoints.listVendors, { search });
  const hasNoVendors = search === '' && query.data?.[0].items.length === 0;
  return (
    <ListScreen
      query={query}
      subject="the vendors"
      toolbar={!hasNoVendors && <SearchField label="Search vendors" onSearch={setSearch} />}
      getSectionTitle={(vendor) => (vendor.isArchived ? 'Archived' : 'Current')}
      renderItem={(vendor) => <VendorRow vendor={vendor} />}
      emptyState={
        hasNoVendors ? (
          <EmptyState
            icon={Store}
            title="No vendors yet."
            message="Whoever you name on an expense is added here."
          />
        ) : (
          <NoMatches search={search} />
        )
      }
      footer={
        query.data && (
          <Button label="Add a vendor" icon={Plus} onPress={() => navigation.navigate('VendorEditor')} />
        )
      }
    />
  );
}
