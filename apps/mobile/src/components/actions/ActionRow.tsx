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
  /** For an action that ends on another screen. */
  hasChevron?: boolean;
  onPress: () => Promise<unknown>;
}

/** A row that runs `onPress` as `useConfirmedAction` does, and shows its progress. */
export function ActionRow({
  icon,
  tone,
  confirmation,
  hasChevron,
  onPress,
  ...textProps
}: ActionRowProps): ReactNode {
  const colors = useColors();
  const action = useConfirmedAction(confirmation, onPress);
  const idleTrailing = hasChevron ? undefined : null;
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      trailing={action.isRunning ? <ActivityIndicator aria-hidden color={colors.textMuted} /> : idleTrailing}
      onPress={action.run}
      {...textProps}
    />
  );
}
