import { endpoints, formatUnitName, type RequestCategory } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointPages } from '../../../api/hooks';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { RowGroup, Section, SelectionRow } from '../../../ui';

const SUGGESTION_COUNT = 5;

interface DuplicateSuggestionsProps {
  form: SubmitForm<{ reason: string }, { reason: string }>;
  requestId: string;
  category: RequestCategory;
}

function buildReason(originalTitle: string): string {
  return `Already reported as “${originalTitle}”.`;
}

/** Lists the newest other open requests in `category`. Choosing one writes the reason. */
export function DuplicateSuggestions({ form, requestId, category }: DuplicateSuggestionsProps): ReactNode {
  const openRequests = useEndpointPages(endpoints.listRequests, { filter: 'open' }).data?.[0].items ?? [];
  const reason = useWatch({ control: form.control, name: 'reason' });
  const suggestions = openRequests.filter(
    (request) => request.id !== requestId && request.category === category,
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Section title="Is it one of these?">
      <RowGroup>
        {suggestions.slice(0, SUGGESTION_COUNT).map(({ id, title, unitLabel }) => (
          <SelectionRow
            key={id}
            role="radio"
            title={title}
            subtitle={unitLabel !== null && formatUnitName(unitLabel)}
            isSelected={reason === buildReason(title)}
            onPress={() =>
              form.setValue('reason', buildReason(title), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
