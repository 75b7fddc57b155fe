import { endpoints, isSearchMatch } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointQuery } from '../../../api/hooks';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { RowGroup, Section, SelectionRow } from '../../../ui';

const SUGGESTION_COUNT = 6;

type Assignment = { assignee: string | null };

/** Lists earlier contractors, narrowed to the typed text unless it is the name of one. */
export function AssigneeSuggestions({ form }: { form: SubmitForm<Assignment, Assignment> }): ReactNode {
  const names = useEndpointQuery(endpoints.listRequestAssignees, {}).data?.names ?? [];
  const typedName = useWatch({ control: form.control, name: 'assignee' }) ?? '';
  const search = names.includes(typedName) ? '' : typedName;
  const suggestions = names.filter((name) => isSearchMatch(name, search));
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Section title="Used before">
      <RowGroup>
        {suggestions.slice(0, SUGGESTION_COUNT).map((name) => (
          <SelectionRow
            key={name}
            role="radio"
            title={name}
            isSelected={name === typedName}
            onPress={() => form.setValue('assignee', name, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
