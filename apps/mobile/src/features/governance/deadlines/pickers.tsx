import {
  DOCUMENT_CATEGORY_LABELS,
  endpoints,
  formatRecurrence,
  RECURRENCE_MONTH_COUNTS,
  type DeadlineReference,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { hasData, type Query } from '../../../api/query-state';
import type { PickerProps } from '../../../components/forms/InlinePickerField';
import { QueryFallback } from '../../../components/screens/QueryFallback';
import { RowGroup, SearchField, SelectionRow, SkeletonRows } from '../../../ui';

/** A form's scroll view cannot hold a virtualized list, so a search finds the others. */
const SEARCH_RESULT_COUNT = 6;

export function RecurrencePicker({ value, onSelect }: PickerProps<number>): ReactNode {
  return (
    <RowGroup>
      {RECURRENCE_MONTH_COUNTS.map((monthCount) => (
        <SelectionRow
          key={monthCount}
          role="radio"
          title={formatRecurrence(monthCount)}
          isSelected={monthCount === value}
          onPress={() => onSelect(monthCount)}
        />
      ))}
    </RowGroup>
  );
}

interface ReferenceListProps<Data> extends PickerProps<DeadlineReference> {
  query: Query<Data>;
  /** Completes "Couldn't load …". */
  subject: string;
  listOptions: (data: Data) => { id: string; name: string; subtitle?: string }[];
  /** The title of the option that clears the field. */
  emptyLabel: string;
}

function ReferenceList<Data>({
  query,
  subject,
  listOptions,
  emptyLabel,
  value,
  onSelect,
}: ReferenceListProps<Data>): ReactNode {
  if (!hasData(query)) {
    return <QueryFallback query={query} subject={subject} skeleton={<SkeletonRows rowCount={2} />} />;
  }
  return (
    <RowGroup>
      {listOptions(query.data).map(({ id, name, subtitle }) => (
        <SelectionRow
          key={id}
          role="radio"
          title={name}
          subtitle={subtitle}
          isSelected={id === value?.id}
          onPress={() => onSelect({ id, name })}
        />
      ))}
      <SelectionRow
        role="radio"
        title={emptyLabel}
        isSelected={value === null}
        onPress={() => onSelect(null)}
      />
    </RowGroup>
  );
}

export function AssigneePicker(props: PickerProps<DeadlineReference>): ReactNode {
  const query = useEndpointQuery(endpoints.getBoard, {});
  return (
    <ReferenceList
      query={query}
      subject="the board"
      listOptions={({ members }) => members.map(({ id, name, office }) => ({ id, name, subtitle: office }))}
      emptyLabel="Nobody"
      {...props}
    />
  );
}

export function VendorPicker(props: PickerProps<DeadlineReference>): ReactNode {
  const [search, setSearch] = useState('');
  const query = useEndpointQuery(endpoints.listVendors, { search, limit: SEARCH_RESULT_COUNT });
  return (
    <>
      <SearchField label="Search all vendors" onSearch={setSearch} />
      <ReferenceList
        query={query}
        subject="the vendors"
        listOptions={({ items }) => items.filter(({ isArchived }) => !isArchived)}
        emptyLabel="No vendor"
        {...props}
      />
    </>
  );
}

export function DocumentLinkPicker(props: PickerProps<DeadlineReference>): ReactNode {
  const [search, setSearch] = useState('');
  const query = useEndpointQuery(endpoints.listDocuments, { search, limit: SEARCH_RESULT_COUNT });
  return (
    <>
      <SearchField label="Search all documents" onSearch={setSearch} />
      <ReferenceList
        query={query}
        subject="the documents"
        listOptions={({ items }) =>
          items.map(({ id, title, category }) => ({
            id,
            name: title,
            subtitle: DOCUMENT_CATEGORY_LABELS[category],
          }))
        }
        emptyLabel="No document"
        {...props}
      />
    </>
  );
}
