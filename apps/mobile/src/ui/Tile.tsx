import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, sizes, tones, type Tone } from './tokens';

interface TileProps {
  tone: Tone;
  radius?: number;
  children: ReactNode;
}

function Tile({ tone, radius = radii.tile, children }: TileProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { borderRadius: radius, backgroundColor: colors[tones[tone].background] }]}>
      {children}
    </View>
  );
}

export function IconTile({ icon, tone = 'neutral' }: { icon: IconGlyph; tone?: Tone }): ReactNode {
  return (
    <Tile tone={tone}>
      <Icon glyph={icon} color={tones[tone].foreground} />
    </Tile>
  );
}

/** `text` has at most four characters. */
export function TextTile({ text, tone = 'neutral' }: { text: string; tone?: Tone }): ReactNode {
  return (
    <Tile tone={tone}>
      <Text variant="badge" weight="bold" color={tones[tone].foreground}>
        {text}
      </Text>
    </Tile>
  );
}

export function getInitials(name: string): string {
  const initials = name.split(/\s+/).map(([firstCharacter = '']) => firstCharacter);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

export function Avatar({ name, tone = 'primary' }: { name: string; tone?: Tone }): ReactNode {
  return (
    <Tile tone={tone} radius={radii.full}>
      <Text
        aria-hidden
        variant="caption"
        weight="bold"
        color={tones[tone].foreground}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: sizes.tile, minHeight: sizes.tile, alignItems: 'center', justifyContent: 'center' },
});
