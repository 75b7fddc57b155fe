import type { ReactNode } from 'react';
import { ProgressBar, TitleBlock, VStack } from '../../ui';

const STEP_COUNT = 3;

interface StepHeaderProps {
  stepNumber: number;
  title: string;
  subtitle: string;
}

export function StepHeader({ stepNumber, title, subtitle }: StepHeaderProps): ReactNode {
  return (
    <VStack gap="lg">
      <ProgressBar fraction={stepNumber / STEP_COUNT} label={`Step ${stepNumber} of ${STEP_COUNT}`} />
      <TitleBlock title={title} subtitle={subtitle} />
    </VStack>
  );
}
