import { endpoints, isSearchMatch, type PanelCandidate } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useEndpointQuery } from '../../../api/hooks';
import { hasData } from '../../../api/query-state';
import { QueryFallback } from '../../../components/screens/QueryFallback';
import {
  Field,
  Footnote,
  RowGroup,
  SearchField,
  SelectionRow,
  SkeletonRows,
  type ControlledFieldProps,
} from '../../../ui';

const SUGGESTION_COUNT = 5;

/** Without a search: the board, or the first few owners where the board may not hear a case. */
function listSuggestions(candidates: PanelCandidate[], search: string): PanelCandidate[] {
  const boardMembers = candidates.filter(({ isOnBoard }) => isOnBoard);
  return search === '' && boardMembers.length > 0
    ? boardMembers
    : candidates.filter(({ name }) => isSearchMatch(name, search)).slice(0, SUGGESTION_COUNT);
}

/** Edits the names of the people who heard the hearing `hearingId`. */
export function PanelField<Values extends FieldValues>({
  control,
  name: fieldName,
  label,
  hint,
  hearingId,
}: ControlledFieldProps<Values, string[]> & { hearingId: string }): ReactNode {
  const { field, fieldState } = useController({ control, name: fieldName });
  const { ref, onChange } = field;
  const selectedNames: string[] = field.value;
  const [search, setSearch] = useState('');
  const query = useEndpointQuery(endpoints.listPanelCandidates, { hearingId });
  const candidates = query.data?.candidates ?? [];
  const suggestions = listSuggestions(candidates, search);
  const rows = candidates.filter(
    (candidate) => suggestions.includes(candidate) || selectedNames.includes(candidate.name),
  );

  function toggleName(name: string): void {
    onChange(
      selectedNames.includes(name)
        ? selectedNames.filter((other) => other !== name)
        : [...selectedNames, name],
    );
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message} focusRef={ref}>
      {hasData(query) ? (
        <RowGroup>
          {rows.map(({ name, isOnBoard }) => (
            <SelectionRow
              key={name}
              role="checkbox"
              title={name}
              subtitle={isOnBoard ? 'Board' : 'Owner'}
              isSelected={selectedNames.includes(name)}
              onPress={() => toggleName(name)}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback query={query} subject="the names" skeleton={<SkeletonRows rowCount={2} />} />
      )}
      {hasData(query) && suggestions.length === 0 && (
        <Footnote>
          {search === '' ? 'Add the other owners to the roster first.' : `Nothing matches “${search}”.`}
        </Footnote>
      )}
      {(search !== '' || rows.length < candidates.length) && (
        <SearchField label="Find another owner" onSearch={setSearch} />
      )}
    </Field>
  );
}
