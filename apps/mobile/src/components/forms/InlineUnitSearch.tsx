import type { Unit } from '@hoa/contract';
import type { ReactElement, ReactNode } from 'react';
import { hasData } from '../../api/query-state';
import { Footnote, RowGroup, SkeletonRows } from '../../ui';
import { QueryFallback } from '../screens/QueryFallback';
import { useUnitSearch } from '../units/use-unit-search';

interface InlineUnitSearchProps {
  pageSize: number;
  /** The row must have a `key`. */
  renderUnit: (unit: Unit) => ReactElement;
  /** Shown under the rows while more units match. */
  renderOverflow: (loadNextPage: () => void) => ReactNode;
}

/** Board only. A short, searchable list of units inside a form, whose scroll view cannot hold a virtualized list. */
export function InlineUnitSearch({ pageSize, renderUnit, renderOverflow }: InlineUnitSearchProps): ReactNode {
  const { search, searchField, query } = useUnitSearch({ limit: pageSize });
  const units = query.data?.flatMap((page) => page.items);
  return (
    <>
      {searchField}
      {hasData(query) ? (
        <RowGroup>{units?.map(renderUnit)}</RowGroup>
      ) : (
        <QueryFallback query={query} subject="the units" skeleton={<SkeletonRows rowCount={2} />} />
      )}
      {units?.length === 0 && (
        <Footnote>
          {search === '' ? 'Add your units on the Money tab first.' : `Nothing matches “${search}”.`}
        </Footnote>
      )}
      {typeof query.data?.at(-1)?.nextCursor === 'string' && renderOverflow(query.loadNextPage)}
    </>
  );
}
