import { endpoints, formatInstant, joinDetails, type UnitNote } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEndpointPages } from '../../api/hooks';
import { hasData, type Query } from '../../api/query-state';
import { OfflineNote, OnlineButton } from '../actions/OnlineButton';
import { useMembership } from '../../session/contexts';
import { Banner, IconTile, Row, RowGroup, Section, SkeletonRows, spacing, Text, Touchable } from '../../ui';

function NoteRow({ note, onPress }: { note: UnitNote; onPress: () => void }): ReactNode {
  const { timeZone } = useMembership();
  return (
    <Touchable accessibilityHint="Edits the note" onPress={onPress} style={styles.note}>
      <Text>{note.text}</Text>
      <Text variant="caption" color="textMuted">
        {joinDetails([formatInstant(note.createdAt, timeZone, 'medium'), note.authorName])}
      </Text>
    </Touchable>
  );
}

function NotesFallback({ query }: { query: Query<unknown> }): ReactNode {
  if (query.status === 'loading') {
    return <SkeletonRows rowCount={1} />;
  }
  if (query.status === 'offline') {
    return <OfflineNote>Connect to the internet to see the notes.</OfflineNote>;
  }
  return (
    <Banner
      tone="danger"
      title="Couldn't load the notes."
      action={{ label: 'Retry', onPress: () => void query.refresh() }}
    />
  );
}

/** With `ownershipId`, shows the notes on that ownership's debt instead of those on the unit. */
export function UnitNotesSection(scope: { unitId: string; ownershipId?: string }): ReactNode {
  const navigation = useNavigation();
  const query = useEndpointPages(endpoints.listUnitNotes, scope);
  const openEditor = (note?: UnitNote): void => navigation.navigate('UnitNoteEditor', { ...scope, note });

  if (!hasData(query)) {
    return (
      <Section title="Board notes">
        <NotesFallback query={query} />
      </Section>
    );
  }
  const notes = query.data.flatMap((page) => page.items);
  if (notes.length === 0) {
    return (
      <Section title="Board notes">
        <RowGroup>
          <Row
            leading={<IconTile icon={StickyNote} />}
            title="Add a note"
            subtitle="Only the board sees it"
            onPress={openEditor}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title="Board notes" action={{ label: 'Add a note', onPress: openEditor }}>
      <RowGroup>
        {notes.map((note) => (
          <NoteRow key={note.id} note={note} onPress={() => openEditor(note)} />
        ))}
      </RowGroup>
      {query.data.at(-1)?.nextCursor !== null && (
        <OnlineButton
          label="Show older notes"
          variant="surface"
          offlineReason="Connect to the internet to see older notes."
          isLoading={query.isLoadingNextPage}
          onPress={query.loadNextPage}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
