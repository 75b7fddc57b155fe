import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';
import { sizes, spacing } from './tokens';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <HStack canWrap justify="space-between" style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} align="right" />}
    </HStack>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <VStack gap="sm">{children}</VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm },
  header: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
