import { MOTION_RESULT_LABELS, type Motion, type MotionResult } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CrossIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconTile, Row, type IconGlyph, type Tone } from '../../../ui';

const TILES: Record<MotionResult, { icon: IconGlyph; tone: Tone }> = {
  passed: { icon: Check, tone: 'primary' },
  failed: { icon: CrossIcon, tone: 'danger' },
  tabled: { icon: Clock, tone: 'warning' },
};

export function MotionRow({
  motion,
  onPress,
}: {
  motion: Omit<Motion, 'revision'>;
  onPress?: () => void;
}): ReactNode {
  const resultLabel = MOTION_RESULT_LABELS[motion.result];
  return (
    <Row
      title={motion.text}
      subtitle={motion.isConfidential ? `${resultLabel} · Confidential` : resultLabel}
      leading={<IconTile {...TILES[motion.result]} />}
      onPress={onPress}
    />
  );
}
