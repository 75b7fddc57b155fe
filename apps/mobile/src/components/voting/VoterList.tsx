import { endpoints, formatUnitName, type EndpointResponse, type Voter } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEndpointPages, type PagedQuery } from '../../api/hooks';
import {
  Banner,
  CheckMark,
  EmptyState,
  HStack,
  SearchField,
  spacing,
  Touchable,
  VStack,
  type Tone,
} from '../../ui';
import { ListScreen } from '../screens/ListScreen';
import { NoMatches } from '../screens/NoMatches';
import { UnitRow } from '../units/UnitRow';

interface VoterMark {
  /** Completes the unit's name for screen readers, such as "is here". */
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

interface VoterRowProps {
  rollId: string;
  voter: Voter;
  detail: string;
  tone: Tone;
  /** The circle at the right, which changes the row in one tap. */
  mark: VoterMark | undefined;
}

export function VoterRow({ rollId, voter, detail, tone, mark }: VoterRowProps): ReactNode {
  const navigation = useNavigation();
  const needsCorrection = voter.isOutdated && voter.votes.length === 0;
  return (
    <HStack align="stretch">
      <VStack flex={1}>
        <UnitRow
          label={voter.unitLabel}
          ownerNames={voter.ownerNames}
          detail={needsCorrection ? `${detail}\nChanged on the roster` : detail}
          tone={tone}
          trailing={mark && null}
          onPress={() => navigation.navigate('Voter', { rollId, unitId: voter.unitId })}
        />
      </VStack>
      {mark && (
        <Touchable
          role="checkbox"
          aria-label={`${formatUnitName(voter.unitLabel)} ${mark.label}`}
          aria-checked={mark.isChecked}
          onPress={mark.onPress}
          style={styles.mark}
        >
          <CheckMark isChecked={mark.isChecked} />
        </Touchable>
      )}
    </HStack>
  );
}

export interface VoterSearch {
  input: { rollId: string; search: string };
  query: PagedQuery<EndpointResponse<typeof endpoints.listVoters>>;
  setSearch: (search: string) => void;
}

export function useVoterSearch(rollId: string): VoterSearch {
  const [search, setSearch] = useState('');
  const input = { rollId, search };
  return { input, query: useEndpointPages(endpoints.listVoters, input), setSearch };
}

interface VoterListProps {
  voterSearch: VoterSearch;
  header: ReactNode;
  footer?: ReactNode;
  renderVoter: (voter: Voter) => ReactNode;
}

/** The searchable rows of a roll, under an offer to add each home that it lacks. */
export function VoterList({ voterSearch, renderVoter, ...layout }: VoterListProps): ReactNode {
  const navigation = useNavigation();
  const { input, query, setSearch } = voterSearch;
  const { rollId, search } = input;
  return (
    <ListScreen
      query={query}
      subject="the voter list"
      toolbar={<SearchField label="Unit or name" onSearch={setSearch} />}
      renderSummary={({ missingUnits }) =>
        missingUnits.map(({ id: unitId, label }) => (
          <Banner
            key={unitId}
            tone="warning"
            title={`${formatUnitName(label)} isn't on the voter list.`}
            action={{
              label: 'Add it',
              onPress: () => navigation.navigate('VoterCorrection', { rollId, unitId }),
            }}
          />
        ))
      }
      renderItem={renderVoter}
      emptyState={
        search === '' ? (
          <EmptyState icon={House} title="No home is on this list." />
        ) : (
          <NoMatches search={search} />
        )
      }
      {...layout}
    />
  );
}

const styles = StyleSheet.create({ mark: { paddingLeft: spacing.sm, paddingRight: spacing.lg } });
