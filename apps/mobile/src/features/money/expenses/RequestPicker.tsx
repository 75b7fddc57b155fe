import { endpoints, formatUnitName, joinDetails, type Expense } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { hasData } from '../../../api/query-state';
import type { PickerProps } from '../../../components/forms/InlinePickerField';
import { QueryFallback } from '../../../components/screens/QueryFallback';
import { Footnote, RowGroup, SearchField, SelectionRow, SkeletonRows } from '../../../ui';

const SUGGESTION_COUNT = 5;

export function RequestPicker({ value, onSelect }: PickerProps<Expense['request']>): ReactNode {
  const [search, setSearch] = useState('');
  const query = useEndpointPages(endpoints.listRequests, { search, limit: SUGGESTION_COUNT });
  const requests = query.data?.[0].items ?? [];
  return (
    <>
      <SearchField label="Search requests" onSearch={setSearch} />
      <RowGroup>
        <SelectionRow role="radio" title="None" isSelected={value === null} onPress={() => onSelect(null)} />
        {requests.map(({ id, title, unitLabel, assignee }) => (
          <SelectionRow
            key={id}
            role="radio"
            title={title}
            subtitle={joinDetails([unitLabel === null ? 'Common area' : formatUnitName(unitLabel), assignee])}
            isSelected={id === value?.id}
            onPress={() => onSelect({ id, title })}
          />
        ))}
      </RowGroup>
      {!hasData(query) && (
        <QueryFallback query={query} subject="the requests" skeleton={<SkeletonRows rowCount={2} />} />
      )}
      {hasData(query) && search !== '' && requests.length === 0 && (
        <Footnote>{`Nothing matches “${search}”.`}</Footnote>
      )}
    </>
  );
}
