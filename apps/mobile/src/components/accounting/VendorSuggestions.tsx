import {
  endpoints,
  formatCents,
  isSearchMatch,
  joinDetails,
  MAX_PAGE_SIZE,
  type AccountingSetup,
  type Vendor,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../api/hooks';
import { Avatar, Row, RowGroup } from '../../ui';
import { useAllItems } from '../screens/use-all-items';
import { findCategoryName } from './CategoryField';

const SUGGESTION_COUNT = 4;

function useVendorSuggestions(search: string): Vendor[] {
  const vendors = useAllItems(useEndpointPages(endpoints.listVendors, { limit: MAX_PAGE_SIZE }));
  const getLastDate = (vendor: Vendor): string => vendor.lastExpense?.paidOn ?? '';
  return vendors
    .filter(({ name, isArchived }) => !isArchived && isSearchMatch(name, search))
    .sort((first, second) => getLastDate(second).localeCompare(getLastDate(first)))
    .slice(0, SUGGESTION_COUNT);
}

interface VendorSuggestionsProps {
  setup: AccountingSetup;
  search: string;
  onSelect: (vendor: Vendor) => void;
}

/** Lists the vendors that match `search` and were paid last. It renders nothing without any. */
export function VendorSuggestions({ setup, search, onSelect }: VendorSuggestionsProps): ReactNode {
  const suggestions = useVendorSuggestions(search);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {suggestions.map((vendor) => (
        <Row
          key={vendor.id}
          title={vendor.name}
          subtitle={
            vendor.lastExpense &&
            joinDetails([
              findCategoryName(setup, vendor.lastExpense.glAccountId),
              `last ${formatCents(vendor.lastExpense.amountCents)}`,
            ])
          }
          leading={<Avatar name={vendor.name} />}
          trailing={null}
          onPress={() => onSelect(vendor)}
        />
      ))}
    </RowGroup>
  );
}
