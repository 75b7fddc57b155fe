import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

type TextButtonProps = Action & Pick<TextProps, 'color' | 'variant' | 'align'>;

export function TextButton({
  label,
  onPress,
  color = 'primary',
  variant = 'caption',
  align = 'center',
}: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={{ maxWidth: '100%' }}>
      <Text variant={variant} weight="semibold" color={color} align={align}>
        {label}
      </Text>
    </Touchable>
  );
}
