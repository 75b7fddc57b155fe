import { endpoints, type ViolationFilter } from '@hoa/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../api/hooks';
import { ListScreen } from '../../components/screens/ListScreen';
import { NoMatches } from '../../components/screens/NoMatches';
import { useLastDefined } from '../../components/use-last-defined';
import { ViolationRow } from '../../components/ViolationRow';
import type { TabScreenProps } from '../../navigation/stack';
import { useMembership } from '../../session/contexts';
import { EmptyState, FilterChips, IconButton, SearchField, TabHeader } from '../../ui';

const EMPTY_TEXTS: Record<ViolationFilter, { title: string; message: string }> = {
  awaiting_action: {
    title: 'No violation needs action.',
    message: 'Drafts, missed deadlines and letters to mail will show up here.',
  },
  noticed: {
    title: 'No notices are out.',
    message: 'A violation waits here from its notice until it is fixed.',
  },
  draft: { title: 'No drafts.', message: 'Log what you see now and issue the notice later.' },
  done: { title: 'Nothing is finished yet.', message: 'Fixed and closed violations stay on record here.' },
};

export function ViolationsScreen({ navigation, route }: TabScreenProps<'ViolationsTab'>): ReactNode {
  const { communityName } = useMembership();
  const filter = route.params?.filter ?? 'awaiting_action';
  const [search, setSearch] = useState('');
  const query = useEndpointPages(endpoints.listViolations, search === '' ? { filter } : { search });
  const counts = useLastDefined(query.data?.[0].counts);
  const logAction = {
    label: 'Log a violation',
    icon: Plus,
    onPress: () => navigation.navigate('ViolationEditor'),
  };

  return (
    <ListScreen
      query={query}
      subject="violations"
      header={
        <TabHeader
          caption={communityName}
          title="Violations"
          action={
            <>
              <IconButton
                icon={BookOpen}
                label="Saved rules"
                onPress={() => navigation.navigate('SavedRules')}
              />
              <IconButton {...logAction} variant="filled" />
            </>
          }
        />
      }
      toolbar={
        <>
          <SearchField label="Unit, name or category" onSearch={setSearch} />
          {search === '' && (
            <FilterChips
              options={[
                { value: 'awaiting_action', label: 'Needs action', count: counts?.awaitingAction },
                { value: 'noticed', label: 'Notice sent', count: counts?.noticed },
                { value: 'draft', label: 'Drafts', count: counts?.draft },
                { value: 'done', label: 'Done' },
              ]}
              value={filter}
              onChange={(value) => navigation.setParams({ filter: value })}
            />
          )}
        </>
      }
      renderItem={(violation) => <ViolationRow violation={violation} />}
      emptyState={
        search === '' ? (
          <EmptyState icon={CircleCheck} {...EMPTY_TEXTS[filter]} action={logAction} />
        ) : (
          <NoMatches search={search} />
        )
      }
    />
  );
}
