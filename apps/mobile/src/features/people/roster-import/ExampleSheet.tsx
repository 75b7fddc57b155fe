import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard, HStack, Text, VStack } from '../../../ui';

const EXAMPLE_COLUMNS = [
  { header: 'Unit', values: ['1A', '1B', '2A'], align: 'flex-start' },
  { header: 'Owner', values: ['A. Silva', 'B. Lund', 'C. Osei'], align: 'flex-start' },
  { header: 'Dues', values: ['$200', '$215', '$180'], align: 'flex-end' },
  { header: 'Balance', values: ['$0', '$430', '($75)'], align: 'flex-end' },
] as const;

/** An illustration, so its text keeps its size. */
export function ExampleSheet(): ReactNode {
  return (
    <HeroCard hasMotif={false}>
      <HStack
        accessible
        role="img"
        aria-label="A spreadsheet with the columns Unit, Owner, Dues and Balance"
        justify="space-between"
      >
        {EXAMPLE_COLUMNS.map(({ header, values, align }) => (
          <VStack key={header} gap="sm" align={align} style={styles.column}>
            <Text weight="semibold" color="accent" maxFontSizeMultiplier={1}>
              {header}
            </Text>
            {values.map((value) => (
              <Text key={value} color="onHeroMuted" isTabular maxFontSizeMultiplier={1}>
                {value}
              </Text>
            ))}
          </VStack>
        ))}
      </HStack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1 } });
