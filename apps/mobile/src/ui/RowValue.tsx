import type { ReactNode } from 'react';
import { VStack } from './Stack';
import { Text } from './Text';
import type { ColorName } from './tokens';

interface RowValueProps {
  value: string;
  caption?: string;
  color?: ColorName;
  isStruckThrough?: boolean;
}

/** The right-aligned figure of a row. */
export function RowValue({ value, caption, color, isStruckThrough }: RowValueProps): ReactNode {
  return (
    <VStack align="flex-end">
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
