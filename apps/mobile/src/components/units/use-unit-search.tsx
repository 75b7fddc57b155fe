import { endpoints, type EndpointResponse } from '@hoa/contract';
import { useState, type ReactElement } from 'react';
import { useEndpointPages, type HookInput, type PagedQuery } from '../../api/hooks';
import { SearchField } from '../../ui';

interface UnitSearch {
  search: string;
  searchField: ReactElement;
  query: PagedQuery<EndpointResponse<typeof endpoints.listUnits>>;
}

/** Board only. `query` lists the units that match the text in `searchField`. */
export function useUnitSearch(input: HookInput<typeof endpoints.listUnits>): UnitSearch {
  const [search, setSearch] = useState('');
  const query = useEndpointPages(endpoints.listUnits, { search, ...input });
  return { search, searchField: <SearchField label="Unit or name" onSearch={setSearch} />, query };
}
