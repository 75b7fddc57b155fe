import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from './tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function VStack({ gap, align, justify, flex, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[{ gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex }, style]}
      {...props}
    />
  );
}

export function HStack({
  align = 'center',
  canWrap,
  style,
  ...props
}: StackProps & { canWrap?: boolean }): ReactNode {
  return (
    <VStack
      align={align}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
