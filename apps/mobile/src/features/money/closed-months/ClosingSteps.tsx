import { formatCount, formatDate, type ClosingStep } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { Button, IconTile, MotionView, Row, RowGroup, Text, TextButton } from '../../../ui';

const STEP_ACTIONS = {
  import: { route: 'BankImport', label: "Import the bank's file" },
  review: { route: 'BankReview', label: 'Review the lines' },
  reconcile: { route: 'Reconcile', label: 'Check the balance' },
  done: { route: 'Reconciliations', label: 'See its statements' },
} as const;

function describeStep({ step, unmatchedCount, reconciledThrough }: ClosingStep): string {
  const descriptions: Record<ClosingStep['step'], string> = {
    import: "Needs the bank's file",
    review: `${formatCount(unmatchedCount, 'line')} left to review`,
    reconcile: 'Confirm the ending balance',
    done: `Matches the bank${reconciledThrough === null ? '' : ` on ${formatDate(reconciledThrough, 'short')}`}`,
  };
  return descriptions[step];
}

function useStepOpener(): (step: ClosingStep) => void {
  const { navigate } = useNavigation();
  return ({ id: bankAccountId, step }) => navigate(STEP_ACTIONS[step].route, { bankAccountId });
}

export function ClosingSteps({ steps }: { steps: ClosingStep[] }): ReactNode {
  const openStep = useStepOpener();
  return (
    <RowGroup>
      {steps.map((step) => (
        <Row
          key={step.id}
          title={step.name}
          subtitle={describeStep(step)}
          leading={
            step.step === 'done' ? (
              <MotionView effect="completion">
                <IconTile icon={Check} tone="primary" />
              </MotionView>
            ) : (
              <IconTile icon={Landmark} tone="warning" />
            )
          }
          onPress={() => openStep(step)}
        />
      ))}
    </RowGroup>
  );
}

export function NextStepButtons({ step }: { step: ClosingStep }): ReactNode {
  const openStep = useStepOpener();
  const needsFile = step.step === 'import';
  return (
    <>
      <Text variant="caption" weight="semibold" align="center" numberOfLines={1}>
        {`Next: ${step.name}`}
      </Text>
      <Button label={STEP_ACTIONS[step.step].label} onPress={() => openStep(step)} />
      {needsFile ? (
        <TextButton
          label={step.type === 'checking' ? 'No file? Use the statement' : 'No file, or nothing changed?'}
          onPress={() => openStep({ ...step, step: 'reconcile' })}
        />
      ) : (
        <TextButton label="Import another file" onPress={() => openStep({ ...step, step: 'import' })} />
      )}
    </>
  );
}
