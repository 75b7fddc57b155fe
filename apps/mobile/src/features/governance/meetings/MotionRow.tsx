import {
  formatMotionCounts,
  formatMotionNames,
  joinDetails,
  MOTION_RESULT_LABELS,
  type Motion,
  type MotionResult,
} from '@hoa/contract';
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

interface MotionRowProps {
  motion: Omit<Motion, 'revision'>;
  onPress?: () => void;
  /** Shown under the text. */
  children?: ReactNode;
}

export function MotionRow({ motion, onPress, children }: MotionRowProps): ReactNode {
  const details = [
    MOTION_RESULT_LABELS[motion.result],
    formatMotionCounts(motion),
    motion.isConfidential && 'Confidential',
  ];
  return (
    <Row
      title={motion.text}
      subtitle={`${joinDetails(details)}\n${formatMotionNames(motion)}`.trim()}
      leading={<IconTile {...TILES[motion.result]} />}
      onPress={onPress}
    >
      {children}
    </Row>
  );
}
