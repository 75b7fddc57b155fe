import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { spacing } from './tokens';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
}

/** The heading of a detail screen, under the native header. */
export function TitleBlock({ title, subtitle, badge }: TitleBlockProps): ReactNode {
  return (
    <VStack gap="xs" style={styles.block}>
      <HStack gap="sm" justify="space-between" canWrap>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {badge}
      </HStack>
      {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
    </VStack>
  );
}

const styles = StyleSheet.create({ block: { paddingHorizontal: spacing.xs } });
