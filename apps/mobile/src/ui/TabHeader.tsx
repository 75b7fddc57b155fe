import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { spacing } from './tokens';

interface TabHeaderProps {
  caption: string;
  title: string;
  action?: ReactNode;
}

/** The large title of a tab screen. */
export function TabHeader({ caption, title, action }: TabHeaderProps): ReactNode {
  return (
    <HStack gap="md" style={styles.header}>
      <VStack flex={1}>
        <Text variant="caption" weight="medium" color="textMuted">
          {caption}
        </Text>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
      </VStack>
      {action}
    </HStack>
  );
}

const styles = StyleSheet.create({ header: { paddingLeft: spacing.xs, paddingTop: spacing.xs } });
