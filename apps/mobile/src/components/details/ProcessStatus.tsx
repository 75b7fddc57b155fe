import type { Milestone, NextStep } from '@hoa/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Banner, IconTile, Row, type Action, type IconGlyph, type Tone } from '../../ui';
import { Timeline } from './Timeline';

export const NEXT_STEP_TONES: Record<NextStep['status'], Tone> = {
  waiting: 'info',
  due: 'warning',
  late: 'danger',
};

interface NextStepBannerProps {
  /** Null once the process has ended. */
  step: NextStep | null;
  icon?: IconGlyph;
  action?: Action;
}

export function NextStepBanner({ step, ...bannerProps }: NextStepBannerProps): ReactNode {
  return (
    step && (
      <Banner
        tone={NEXT_STEP_TONES[step.status]}
        title={step.title}
        message={step.message}
        {...bannerProps}
      />
    )
  );
}

/** An action that is not allowed today. `reason` says why, and from when it is. */
export function RefusedActionRow({ title, reason }: { title: string; reason: string }): ReactNode {
  return <Row title={title} titleColor="textMuted" subtitle={reason} leading={<IconTile icon={Lock} />} />;
}

interface ProcessTimelineProps {
  milestones: Milestone[];
  /** Marks the current milestone. */
  icon: IconGlyph;
}

export function ProcessTimeline({ milestones, icon }: ProcessTimelineProps): ReactNode {
  const steps = milestones.map(({ title, detail, status }, index) => ({
    key: String(index),
    title,
    detail,
    isUpcoming: status === 'upcoming',
    ...(status === 'current' && { icon, tone: 'info' as const }),
  }));
  return <Timeline steps={steps} />;
}
