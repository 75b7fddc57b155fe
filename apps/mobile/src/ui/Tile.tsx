import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useColors, useIsLargeText } from './theme';
import { radii, sizes, tones, type Tone } from './tokens';

const MAX_TEXT_TILE_FONT_SCALE = 1.4;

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

/** Renders nothing when the text beside it is large and needs the width. */
function DecorativeTile(props: TileProps): ReactNode {
  return useIsLargeText() ? null : <Tile {...props} />;
}

export function IconTile({ icon, tone = 'neutral' }: { icon: IconGlyph; tone?: Tone }): ReactNode {
  return (
    <DecorativeTile tone={tone}>
      <Icon glyph={icon} color={tones[tone].foreground} />
    </DecorativeTile>
  );
}

/** `text` has at most four characters. */
export function TextTile({ text, tone = 'neutral' }: { text: string; tone?: Tone }): ReactNode {
  return (
    <Tile tone={tone}>
      <Text
        variant="badge"
        weight="bold"
        color={tones[tone].foreground}
        maxFontSizeMultiplier={MAX_TEXT_TILE_FONT_SCALE}
      >
        {text}
      </Text>
    </Tile>
  );
}

/** Leaves out a note in parentheses, as in "Owner (by link)". */
export function getInitials(name: string): string {
  const initials = name
    .replace(/ \(.*\)$/, '')
    .split(/\s+/)
    .map(([firstCharacter = '']) => firstCharacter);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

export function Avatar({ name, tone = 'primary' }: { name: string; tone?: Tone }): ReactNode {
  return (
    <DecorativeTile tone={tone} radius={radii.full}>
      <Text
        aria-hidden
        variant="caption"
        weight="bold"
        color={tones[tone].foreground}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </DecorativeTile>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: sizes.tile, minHeight: sizes.tile, alignItems: 'center', justifyContent: 'center' },
});
