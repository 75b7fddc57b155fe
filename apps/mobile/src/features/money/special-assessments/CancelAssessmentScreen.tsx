import {
  endpoints,
  formatCents,
  formatCount,
  type AssessmentCancellationPreview,
  type SpecialAssessment,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { PreviewGate } from '../../../components/ledger-preview/PreviewGate';
import {
  useLedgerPreview,
  type LedgerPreviewState,
} from '../../../components/ledger-preview/use-ledger-preview';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import {
  ChoiceField,
  DetailRow,
  RowGroup,
  Section,
  SkeletonDetail,
  SkeletonRows,
  TextField,
  TitleBlock,
  type ChoiceOption,
} from '../../../ui';

const SCOPE_OPTIONS: ChoiceOption<boolean>[] = [
  { value: false, label: 'Only what is not billed yet' },
  { value: true, label: 'All of it' },
];

function listConsequences({
  letterCount,
  paidCents,
  paidUnitCount,
}: AssessmentCancellationPreview): IconRow[] {
  const letterRow = {
    icon: Mail,
    title: `${formatCount(letterCount, 'owner gets', 'owners get')} a letter`,
    subtitle: 'With your reason',
  };
  const paymentRow = {
    icon: HandCoins,
    title: `${formatCount(paidUnitCount, 'unit')} already paid ${formatCents(paidCents)}`,
    subtitle: 'It goes toward what they owe next',
  };
  return paidCents > 0 ? [paymentRow, letterRow] : [letterRow];
}

function CancellationSummary({ preview }: { preview: AssessmentCancellationPreview }): ReactNode {
  const amounts = [
    { label: 'No longer to be billed', amountCents: preview.scheduledCents },
    { label: 'Comes off their accounts', amountCents: preview.voidedCents },
    { label: 'Stays billed', amountCents: preview.remainingCents },
  ];
  return (
    <Section title="What happens">
      <RowGroup>
        {amounts.map(
          ({ label, amountCents }) =>
            amountCents > 0 && <DetailRow key={label} label={label} value={formatCents(amountCents)} />,
        )}
      </RowGroup>
      <IconRows rows={listConsequences(preview)} />
    </Section>
  );
}

function getDisabledReason(isUnanswered: boolean, state: LedgerPreviewState<unknown>): string | undefined {
  if (isUnanswered) {
    return 'Say how much of it to cancel.';
  }
  if (state.status === 'failed') {
    return state.message;
  }
  return state.status === 'loading' ? 'Working out the totals…' : undefined;
}

function CancelAssessmentForm({ assessment }: { assessment: SpecialAssessment }): ReactNode {
  const { id: specialAssessmentId, billedCents, scheduledCents } = assessment;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const cancelSpecialAssessment = useEndpointMutation(endpoints.cancelSpecialAssessment);
  // The default of the form depends on this, so it must not follow a refresh.
  const [hasChoice] = useState(billedCents > 0 && scheduledCents > 0);
  const form = useSubmitForm({
    schema: endpoints.cancelSpecialAssessment.request,
    defaultValues: { reason: '', shouldVoidPosted: hasChoice ? undefined : true },
    async onSubmit(values) {
      await cancelSpecialAssessment({
        ...values,
        specialAssessmentId,
        previewHash: previewState.preview?.previewHash,
      });
      showSuccess(values.shouldVoidPosted ? 'Assessment canceled.' : 'Later payments canceled.');
      navigation.goBack();
    },
  });
  const { control } = form;
  const shouldVoidPosted = useWatch({ control, name: 'shouldVoidPosted' });
  const previewState = useLedgerPreview(endpoints.previewAssessmentCancellation, {
    specialAssessmentId,
    shouldVoidPosted,
  });
  const isUnanswered = shouldVoidPosted === undefined;
  return (
    <FormScreen
      form={form}
      submitLabel={shouldVoidPosted === false ? 'Cancel the later payments' : 'Cancel the assessment'}
      submitVariant="destructive"
      disabledReason={getDisabledReason(isUnanswered, previewState)}
    >
      <TitleBlock
        title={`Cancel “${assessment.memo}”?`}
        subtitle="This can't be undone, but you can make a new one."
      />
      {hasChoice && (
        <ChoiceField
          control={control}
          name="shouldVoidPosted"
          label="How much of it?"
          options={SCOPE_OPTIONS}
          columnCount={1}
        />
      )}
      <TextField control={control} name="reason" label="Reason" hint="Owners see this in their letter." />
      {!isUnanswered && (
        <PreviewGate state={previewState} skeleton={<SkeletonRows rowCount={3} />}>
          {(preview) => <CancellationSummary preview={preview} />}
        </PreviewGate>
      )}
    </FormScreen>
  );
}

export function CancelAssessmentScreen({ route }: ScreenProps<'CancelAssessment'>): ReactNode {
  const query = useEndpointQuery(endpoints.getSpecialAssessment, route.params);
  return (
    <QueryGate query={query} subject="this assessment" skeleton={<SkeletonDetail />}>
      {(assessment) => <CancelAssessmentForm assessment={assessment} />}
    </QueryGate>
  );
}
