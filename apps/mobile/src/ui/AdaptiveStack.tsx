import type { ReactNode } from 'react';
import { HStack, type StackProps } from './Stack';
import { useIsLargeText } from './theme';

/** A row that becomes a column when the text is large. */
export function AdaptiveStack({ style, ...props }: StackProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <HStack
      style={[isLargeText && { flexDirection: 'column', alignItems: 'flex-start' }, style]}
      {...props}
    />
  );
}
