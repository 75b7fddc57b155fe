import { endpoints, type ViolationFilter } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ViolationRow } from '../../../components/violations/ViolationRow';
import { RejectedItems } from '../../../components/requests/RejectedItems';
import { ListScreen } from '../../../components/screens/ListScreen';
import { NoMatches } from '../../../components/screens/NoMatches';
import { useChangeCount } from '../../../components/screens/use-change-count';
import { useIsNarrowScreen } from '../../../components/screens/use-is-narrow-screen';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import type { TabScreenProps } from '../../../navigation/stack';
import { isUploadTo } from '../../../outbox/items';
import { useOutboxItems } from '../../../outbox/use-outbox';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { Button, FilterChips, IconButton, SearchField, TabHeader } from '../../../ui';
import { NoViolations } from './NoViolations';

function ViolationList({
  initialFilter = 'awaiting_action',
}: {
  initialFilter?: ViolationFilter;
}): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { communityName } = useMembership();
  const isNarrowScreen = useIsNarrowScreen();
  const unsentPhotos = useOutboxItems().filter((item) => isUploadTo(item, 'uploadViolationPhoto'));
  const [filter, setFilter] = useState(initialFilter);
  const [search, setSearch] = useState('');
  const isSearching = search !== '';
  const query = useEndpointPages(endpoints.listViolations, isSearching ? { search } : { filter });
  const counts = useLastDefined(query.data?.[0].counts);

  const rulesButton = (
    <Button
      label={isNarrowScreen ? 'Saved rules' : 'Rules'}
      accessibilityLabel="Saved rules"
      icon={BookOpen}
      shape="pill"
      variant="secondary"
      onPress={() => navigation.navigate('SavedRules')}
    />
  );
  const header = (
    <TabHeader
      caption={communityName}
      title="Violations"
      action={
        <>
          {!isNarrowScreen && rulesButton}
          <IconButton
            icon={Plus}
            label="Log a violation"
            variant="filled"
            onPress={() => navigation.navigate('ViolationEditor')}
          />
        </>
      }
    />
  );
  const toolbar = (
    <>
      {isNarrowScreen && rulesButton}
      {(isSearching || isOnline) && <SearchField label="Unit, name or category" onSearch={setSearch} />}
      {!isSearching && (
        <FilterChips
          options={[
            { value: 'awaiting_action', label: 'Needs you', count: counts?.awaitingAction },
            { value: 'noticed', label: 'Issued', count: counts?.noticed },
            { value: 'draft', label: 'Drafts', count: counts?.draft },
            { value: 'done', label: 'Done' },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
      <RejectedItems items={unsentPhotos} />
    </>
  );
  return (
    <ListScreen
      query={query}
      subject="the violations"
      header={header}
      toolbar={toolbar}
      renderItem={(violation) => <ViolationRow violation={violation} />}
      emptyState={isSearching ? <NoMatches search={search} /> : <NoViolations filter={filter} />}
    />
  );
}

/** Each link to this tab passes new `params`. The `key` then discards the earlier search, filter and scroll offset. */
export function ViolationsScreen({ route: { params } }: TabScreenProps<'ViolationsTab'>): ReactNode {
  const linkCount = useChangeCount(params);
  return <ViolationList key={linkCount} initialFilter={params?.filter} />;
}
