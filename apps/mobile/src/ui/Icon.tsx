import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import { sizes, type ColorName } from './tokens';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ glyph: Glyph, color = 'textMuted', size = sizes.icon }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
