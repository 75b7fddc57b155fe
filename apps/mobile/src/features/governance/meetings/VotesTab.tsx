import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ElectionRow } from '../../../components/voting/ElectionRow';
import { Button, Footnote, RowGroup, Section, SectionHeader, spacing } from '../../../ui';
import { MotionsTab } from './MotionsTab';
import type { TabProps } from './tabs';

/** The votes of all the owners, above the motions that are decided in the room. */
export function VotesTab({ meeting, layout }: TabProps): ReactNode {
  const navigation = useNavigation();
  const isDraft = meeting.status === 'draft';
  const header = (
    <>
      {layout.header}
      <Section title="By ballot">
        {meeting.elections.length === 0 ? (
          <Footnote>Such as electing the board, or changing the bylaws. Every home gets a ballot.</Footnote>
        ) : (
          <RowGroup>
            {meeting.elections.map((election) => (
              <ElectionRow key={election.id} election={election} />
            ))}
          </RowGroup>
        )}
        {isDraft && (
          <Button
            label="Add a vote"
            icon={Plus}
            variant="surface"
            onPress={() => navigation.navigate('ElectionEditor', { meeting })}
          />
        )}
      </Section>
      <View style={styles.motionsHeader}>
        <SectionHeader title="By motion" />
      </View>
    </>
  );
  const emptyState = isDraft ? (
    <Button
      label="Add a motion"
      icon={Plus}
      variant="surface"
      onPress={() => navigation.navigate('MotionEditor', { meetingId: meeting.id })}
    />
  ) : (
    <Footnote>No motions recorded.</Footnote>
  );
  return <MotionsTab meeting={meeting} layout={{ ...layout, header }} emptyState={emptyState} />;
}

// Cancels the gap that the list puts after each part of its header.
const styles = StyleSheet.create({ motionsHeader: { marginBottom: -spacing.md } });
