import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { spacing } from './tokens';

interface TabHeaderProps {
  caption: string;
  title: string;
  action?: ReactNode;
}

/** The large title of a tab screen. */
export function TabHeader({ caption, title, action }: TabHeaderProps): ReactNode {
  const isLargeText = useIsLargeText();
  const heading = (
    <Text role="heading" variant="largeTitle">
      {title}
    </Text>
  );
  return (
    <VStack style={styles.header}>
      <HStack gap="md">
        <VStack flex={1}>
          <Text variant="caption" weight="medium" color="textMuted">
            {caption}
          </Text>
          {!isLargeText && heading}
        </VStack>
        {action}
      </HStack>
      {isLargeText && heading}
    </VStack>
  );
}

const styles = StyleSheet.create({ header: { paddingLeft: spacing.xs, paddingTop: spacing.xs } });
