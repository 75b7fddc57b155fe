import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Confirmation } from '../../interfaces/dialogs';
import { IconTile, Row, useColors, type IconGlyph, type Tone } from '../../ui';
import { useConfirmedAction } from './use-action';

interface ActionRowProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  subtitle?: string;
  confirmation?: Confirmation;
  onPress: () => Promise<unknown>;
}

/** A row that runs `onPress` as `useConfirmedAction` does, and shows its progress. */
export function ActionRow({ icon, tone, confirmation, onPress, ...textProps }: ActionRowProps): ReactNode {
  const colors = useColors();
  const action = useConfirmedAction(confirmation, onPress);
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
