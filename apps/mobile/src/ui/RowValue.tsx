import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { VStack } from './Stack';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import type { ColorName } from './tokens';

interface RowValueProps {
  value: string;
  caption?: string;
  color?: ColorName;
  isStruckThrough?: boolean;
}

/** The figure at the right of a row, or under its text when the text is large. */
export function RowValue({ value, caption, color, isStruckThrough }: RowValueProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <VStack style={[styles.value, !isLargeText && styles.rightAligned]}>
      <Text
        weight="semibold"
        color={color}
        isTabular
        style={isStruckThrough && { textDecorationLine: 'line-through' }}
      >
        {value}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textMuted" isTabular>
          {caption}
        </Text>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '100%' },
  rightAligned: { marginLeft: 'auto', alignItems: 'flex-end' },
});
