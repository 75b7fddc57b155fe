import { isBoardMember, joinDetails, RESIDENT_TYPE_LABELS, type Person } from '@hoa/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../../session/contexts';
import {
  Badge,
  createThemedStyles,
  getInitials,
  radii,
  SkeletonBlock,
  SkeletonRows,
  spacing,
  Text,
  VStack,
} from '../../../ui';
import { describeAppStatus } from './PersonRow';

const AVATAR_SIZE = 80;

export function PersonHeader({ person }: { person: Person }): ReactNode {
  const styles = useStyles();
  const { timeZone } = useMembership();
  const { name, member, residentType } = person;
  return (
    <VStack gap="sm" align="center" style={styles.header}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="largeTitle" color="primary" maxFontSizeMultiplier={1}>
          {getInitials(name)}
        </Text>
      </View>
      <VStack gap="xs" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {name}
        </Text>
        <Text color="textMuted" align="center">
          {joinDetails([
            member?.isFounder && 'Founder',
            residentType && RESIDENT_TYPE_LABELS[residentType],
            describeAppStatus(person, timeZone),
          ])}
        </Text>
      </VStack>
      {isBoardMember(member) && <Badge label="Board" tone="info" />}
    </VStack>
  );
}

export function PersonSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <VStack gap="md" align="center" style={styles.header}>
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius="full" />
        <SkeletonBlock width="50%" height={spacing.xxl} />
        <SkeletonBlock width="30%" height={spacing.lg} />
      </VStack>
      <SkeletonRows rowCount={4} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primarySoft,
  },
  text: { alignSelf: 'stretch' },
}));
