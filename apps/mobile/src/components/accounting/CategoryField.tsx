import {
  endpoints,
  isSameText,
  isSearchMatch,
  type AccountingSetup,
  type CalendarDate,
  type CategoryType,
} from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { Banner, RowGroup, SearchField, SelectionRow, TextButton, type ControlledFieldProps } from '../../ui';
import { ActionRow } from '../actions/ActionRow';
import { InlinePickerField, type PickerProps } from '../forms/InlinePickerField';
import { useCreateId } from '../forms/use-upsert';
import { AccountingFields } from './AccountingGate';
import { CATEGORY_TYPE_LABELS, findCategoryName } from './category-text';

export function CategoryList({
  type,
  value,
  onSelect,
}: PickerProps<string> & { type: CategoryType }): ReactNode {
  const glAccounts = useEndpointQuery(endpoints.getAccountingSetup, {}).data?.glAccounts ?? [];
  const createCategory = useEndpointMutation(endpoints.createGlAccount);
  const id = useCreateId();
  const [search, setSearch] = useState('');
  const [isShowingAll, setIsShowingAll] = useState(false);
  const isLimitedToType = search === '' && !isShowingAll;
  const categories = glAccounts
    .filter(
      (category) =>
        category.id === value || (!category.isArchived && (!isLimitedToType || category.type === type)),
    )
    .filter((category) => isSearchMatch(category.name, search));
  const newName = search.charAt(0).toUpperCase() + search.slice(1);
  const isNewName = search !== '' && !glAccounts.some((category) => isSameText(category.name, search));

  return (
    <>
      <SearchField label="Find or add a category" onSearch={setSearch} />
      <RowGroup>
        {categories.map((category) => (
          <SelectionRow
            key={category.id}
            role="radio"
            title={category.name}
            subtitle={category.type === type ? undefined : CATEGORY_TYPE_LABELS[category.type]}
            isSelected={category.id === value}
            onPress={() => onSelect(category.id)}
          />
        ))}
        {isNewName && (
          <ActionRow
            icon={Plus}
            tone="primary"
            title={`Add “${newName}”`}
            onPress={async () => onSelect((await createCategory({ id, name: newName, type })).id)}
          />
        )}
      </RowGroup>
      {isLimitedToType && <TextButton label="Show every category" onPress={() => setIsShowingAll(true)} />}
    </>
  );
}

const PICKERS: Record<CategoryType, (props: PickerProps<string>) => ReactNode> = {
  income: (props) => <CategoryList type="income" {...props} />,
  expense: (props) => <CategoryList type="expense" {...props} />,
};

interface CategoryFieldProps<Values extends FieldValues> extends ControlledFieldProps<Values, string> {
  setup: AccountingSetup;
  /** The type that is offered first, and that a new category gets. */
  type: CategoryType;
  isOptional?: boolean;
}

export function CategoryField<Values extends FieldValues>({
  setup,
  type,
  ...props
}: CategoryFieldProps<Values>): ReactNode {
  return (
    <InlinePickerField<Values, string>
      icon={ChevronDown}
      formatValue={(glAccountId) => findCategoryName(setup, glAccountId)}
      Picker={PICKERS[type]}
      {...props}
    />
  );
}

/** Lets a charge count toward another category than that of its type. It is absent without accounting. */
export function ChargeCategoryField<Values extends FieldValues>(
  props: Pick<ControlledFieldProps<Values, string>, 'control' | 'name'>,
): ReactNode {
  return (
    <AccountingFields>
      {(setup) => (
        <CategoryField
          setup={setup}
          type="income"
          label="Category"
          hint="Without one, your books go by its type."
          isOptional
          {...props}
        />
      )}
    </AccountingFields>
  );
}

interface IncomeCategoryFieldProps<Values extends FieldValues> extends Pick<
  CategoryFieldProps<Values>,
  'control' | 'name' | 'setup'
> {
  receivedOn: CalendarDate;
}

/** Dues are income when they are billed, so only money that imported balances already include is other income. */
export function IncomeCategoryField<Values extends FieldValues>({
  receivedOn,
  ...props
}: IncomeCategoryFieldProps<Values>): ReactNode {
  const { glAccounts, rosterBalanceDate } = props.setup;
  const glAccountId: unknown = useWatch({ control: props.control, name: props.name });
  const isDues = glAccounts.some(({ id, role }) => id === glAccountId && role === 'dues');
  return (
    <>
      <CategoryField
        type="income"
        label="Category"
        hint="A refund takes the category of its expense."
        {...props}
      />
      {isDues && (rosterBalanceDate === null || receivedOn > rosterBalanceDate) && (
        <Banner
          tone="warning"
          title="Is this an owner's payment?"
          message="Record it as their payment instead. Here it would count twice, and they would still owe it."
        />
      )}
    </>
  );
}
