import { getPendingHearing, listViolationMilestones, type ViolationFacts } from '@hoa/contract';
import Clock from 'lucide-react-native/icons/clock';
import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactNode } from 'react';
import { ProcessTimeline } from '../details/ProcessStatus';

/** It renders nothing for a violation without a notice. */
export function ViolationTimeline({ facts }: { facts: ViolationFacts }): ReactNode {
  const icon = getPendingHearing(facts) === null ? Clock : Gavel;
  return facts.notice && <ProcessTimeline milestones={listViolationMilestones(facts)} icon={icon} />;
}
