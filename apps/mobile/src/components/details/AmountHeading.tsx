import { formatCents, formatInstant, type LedgerEntryDetail } from '@hoa/contract';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMembership } from '../../session/contexts';
import {
  Badge,
  Banner,
  DisplayText,
  sizes,
  SkeletonBlock,
  SkeletonRows,
  spacing,
  Text,
  VStack,
  type BadgeProps,
} from '../../ui';

interface AmountHeadingProps {
  title: string;
  amountCents: number;
  subtitle: string;
  isVoid?: boolean;
  badge: BadgeProps | undefined;
}

/** The top of a screen about one amount of money. */
export function AmountHeading({
  title,
  amountCents,
  subtitle,
  isVoid,
  badge,
}: AmountHeadingProps): ReactNode {
  return (
    <VStack gap="xs" style={styles.heading}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <DisplayText align="center" color={isVoid ? 'textMuted' : 'text'}>
        {formatCents(amountCents)}
      </DisplayText>
      <VStack gap="sm" align="center">
        <Text color="textMuted" align="center">
          {subtitle}
        </Text>
        {badge && <Badge {...badge} />}
      </VStack>
    </VStack>
  );
}

export function AmountScreenSkeleton(): ReactNode {
  return (
    <>
      <VStack gap="md" align="center" style={styles.skeleton}>
        <SkeletonBlock width="30%" height={spacing.lg} />
        <SkeletonBlock width="50%" height={sizes.tile} radius="tile" />
        <SkeletonBlock width="20%" height={spacing.lg} />
      </VStack>
      <SkeletonRows rowCount={4} />
    </>
  );
}

export function VoidBanner({
  voidedAt,
  authorName,
  reason,
}: NonNullable<LedgerEntryDetail['voiding']>): ReactNode {
  const date = formatInstant(voidedAt, useMembership().timeZone, 'medium');
  return <Banner tone="neutral" icon={Ban} title={`Voided by ${authorName} on ${date}`} message={reason} />;
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
  skeleton: { paddingVertical: spacing.md },
});
