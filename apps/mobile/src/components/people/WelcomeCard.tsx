import type { ReactNode } from 'react';
import { Button, HeroCard, HousesMotif, Text, VStack, type ButtonProps } from '../../ui';

const MOTIF_WIDTH = 220;

interface WelcomeCardProps {
  title: string;
  message: string;
  action: ButtonProps;
}

/** Offers the next step to a user who has no community yet. */
export function WelcomeCard({ title, message, action }: WelcomeCardProps): ReactNode {
  return (
    <HeroCard hasMotif={false}>
      <VStack align="center">
        <HousesMotif width={MOTIF_WIDTH} color="accent" />
      </VStack>
      <VStack gap="xs">
        <Text role="heading" variant="title" color="onHero">
          {title}
        </Text>
        <Text color="onHeroMuted">{message}</Text>
      </VStack>
      <Button variant="accent" {...action} />
    </HeroCard>
  );
}
