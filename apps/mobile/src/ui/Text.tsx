import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';
import { fontFamilies, MAX_FONT_SIZE, textVariants, type ColorName } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  align?: 'center' | 'right';
  /** Uses tabular figures, for amounts in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_FONT_SIZE / textVariants[variant].fontSize)}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
