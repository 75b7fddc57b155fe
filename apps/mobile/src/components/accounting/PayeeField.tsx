import {
  endpoints,
  formatCents,
  isSearchMatch,
  joinDetails,
  MAX_PAGE_SIZE,
  type AccountingSetup,
  type ExpensePurpose,
  type Vendor,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useEndpointPages } from '../../api/hooks';
import { Avatar, Row, RowGroup, TextField, VStack } from '../../ui';
import { useAllItems } from '../screens/use-all-items';
import { findCategoryName } from './category-text';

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
function VendorSuggestions({ setup, search, onSelect }: VendorSuggestionsProps): ReactNode {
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

type LastExpense = NonNullable<Vendor['lastExpense']>;

interface PayeeValues {
  payeeName: string;
  purpose: ExpensePurpose;
  lines: { glAccountId: string }[];
}

interface PayeeFieldProps {
  setup: AccountingSetup;
  /** True when the initial category is only a suggestion, which another vendor's then replaces. */
  isSuggested?: boolean;
  /** Copies the form's other fields from the chosen vendor's last expense. */
  onPrefill?: (lastExpense: LastExpense) => void;
  /** Called for the Next key, and when a vendor is chosen. */
  onNext?: () => void;
}

/** Edits `payeeName` of a `FormProvider`. Choosing a vendor repeats its last expense, unless a category is chosen. */
export function PayeeField({ setup, isSuggested = false, onPrefill, onNext }: PayeeFieldProps): ReactNode {
  const { control, getValues, setValue } = useFormContext<PayeeValues>();
  const payeeName = useWatch({ control, name: 'payeeName' });
  const hasCategory = (): boolean => getValues('lines.0.glAccountId') !== '';
  const [chosenName, setChosenName] = useState(() => (hasCategory() ? payeeName : undefined));
  const [isPrefilled, setIsPrefilled] = useState(isSuggested);

  function copyLastExpense(lastExpense: LastExpense): void {
    const { glAccountId, purpose } = lastExpense;
    setValue('purpose', purpose);
    if (setup.glAccounts.some(({ id, isArchived }) => id === glAccountId && !isArchived)) {
      setValue('lines.0.glAccountId', glAccountId, { shouldValidate: true });
    }
    onPrefill?.(lastExpense);
    setIsPrefilled(true);
  }

  function selectVendor({ name, lastExpense }: Vendor): void {
    setChosenName(name);
    setValue('payeeName', name, { shouldDirty: true, shouldValidate: true });
    if (lastExpense !== null && (isPrefilled || !hasCategory())) {
      copyLastExpense(lastExpense);
    }
    onNext?.();
  }

  return (
    <VStack gap="sm">
      <TextField
        control={control}
        name="payeeName"
        label="Paid to"
        placeholder="Their name"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={onNext}
      />
      {payeeName !== chosenName && (
        <VendorSuggestions setup={setup} search={payeeName} onSelect={selectVendor} />
      )}
    </VStack>
  );
}
