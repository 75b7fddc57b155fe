import { formatUnitName } from '@hoa/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowScreen } from '../../../components/screens/use-is-narrow-screen';
import { useCurrentUser } from '../../../session/contexts';
import { HeroCard, Text, VStack } from '../../../ui';

export function HomeCard({ unitLabel }: { unitLabel: string }): ReactNode {
  const { user } = useCurrentUser();
  const hasMotif = !useIsNarrowScreen();
  return (
    <HeroCard hasMotif={hasMotif}>
      <VStack style={hasMotif && styles.besideMotif}>
        <Text color="onHeroMuted">Your home</Text>
        <Text variant="title" color="onHero">
          {formatUnitName(unitLabel)}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {user.name}
        </Text>
      </VStack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ besideMotif: { width: '60%' } });
