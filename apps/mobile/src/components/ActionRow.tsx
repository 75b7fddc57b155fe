import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile, Row, useColors, type IconGlyph, type Tone } from '../ui';
import { useAction } from './use-action';

interface ActionRowProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  subtitle?: string;
  onPress: () => Promise<unknown>;
}

/** A row that runs `onPress` as `useAction` does, and shows its progress. */
export function ActionRow({ icon, tone, onPress, ...textProps }: ActionRowProps): ReactNode {
  const colors = useColors();
  const action = useAction(onPress);
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      trailing={action.isRunning && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      onPress={action.run}
      {...textProps}
    />
  );
}
