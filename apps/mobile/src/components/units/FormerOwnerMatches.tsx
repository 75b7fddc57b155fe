import { formatDate, type FormerOwnership } from '@hoa/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup, Section, SectionHeader, spacing } from '../../ui';
import { UnitBalance } from './UnitBalance';
import { UnitRow } from './UnitRow';

interface FormerOwnerMatchesProps {
  ownerships: FormerOwnership[];
  /** True when units follow, which then need their own heading. */
  hasUnits: boolean;
  onSelect: (ownership: FormerOwnership) => void;
}

/** The former owners that a search for units found. It stands above those units. */
export function FormerOwnerMatches({ ownerships, hasUnits, onSelect }: FormerOwnerMatchesProps): ReactNode {
  if (ownerships.length === 0) {
    return null;
  }
  return (
    <>
      <Section title="Former owners">
        <RowGroup>
          {ownerships.map((ownership) => (
            <UnitRow
              key={ownership.id}
              label={ownership.unitLabel}
              ownerNames={ownership.ownerNames}
              detail={`Sold ${formatDate(ownership.closedOn, 'medium')}`}
              trailing={<UnitBalance status={ownership} />}
              onPress={() => onSelect(ownership)}
            />
          ))}
        </RowGroup>
      </Section>
      {hasUnits && (
        <View style={styles.listHeading}>
          <SectionHeader title="Current owners" />
        </View>
      )}
    </>
  );
}

// The margin cancels the gap that a list leaves under its header.
const styles = StyleSheet.create({ listHeading: { marginBottom: -spacing.md } });
