import { formatCount, formatDate, type ClosingStep } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { Button, IconTile, Row, RowGroup, TextButton } from '../../../ui';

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
  return ({ id: bankAccountId }) => navigate('BankAccount', { bankAccountId });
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
              <IconTile icon={Check} tone="primary" />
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
      <Button
        label={`${needsFile ? 'Check' : 'Continue with'} ${step.name}`}
        onPress={() => openStep(step)}
      />
      {needsFile && (
        <TextButton
          label={step.type === 'checking' ? 'No file? Use the statement' : 'No file, or nothing changed?'}
          onPress={() => openStep({ ...step, step: 'reconcile' })}
        />
      )}
    </>
  );
}
