import {
  countMonthsBetween,
  endpoints,
  formatDate,
  formatDateRange,
  formatWholeDollars,
  getAnnualDuesCents,
  getBudgetTitle,
  roundToDollars,
  sumCents,
  type Budget,
  type DuesProposal,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ReviewStep } from '../../../components/forms/ReviewStep';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { PreviewGate } from '../../../components/ledger-preview/PreviewGate';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { BatchLetterSection } from '../../../components/letters/BatchLetterSection';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import {
  Banner,
  ChoiceField,
  Footnote,
  RadioListField,
  Section,
  SkeletonRows,
  TextField,
  TitleBlock,
} from '../../../ui';
import { BudgetTotalRows, ProposedDuesList } from './BudgetFigures';

const formSchema = v.object({
  ...endpoints.previewBudgetAdoption.request.entries,
  duesChoice: v.picklist(['set', 'keep']),
});

const DUES_OPTIONS = [
  { value: 'set', title: 'Set the dues by it', subtitle: 'Every owner gets a letter with the budget' },
  { value: 'keep', title: 'Only record it', subtitle: 'Dues stay the same. No letter goes out' },
];

function DuesReview({ budget, dues }: { budget: Budget; dues: DuesProposal }): ReactNode {
  const { billingPeriodMonths } = budget;
  const { effectiveDate, groups } = dues;
  const missedPeriodCount = Math.floor(
    countMonthsBetween(budget.startDate, effectiveDate) / billingPeriodMonths,
  );
  const increaseCents = sumCents(
    groups.map((group) => (group.newDuesCents - group.duesCents) * group.unitLabels.length),
  );
  const shortfallCents = roundToDollars(missedPeriodCount * increaseCents);
  return (
    <>
      {dues.replacesScheduledDues && (
        <Banner
          tone="warning"
          title="Some homes already have new dues from this date."
          message="The budget replaces them."
        />
      )}
      {dues.hasLaterScheduledDues && (
        <Banner
          tone="info"
          title="A later change of dues is already planned."
          message="It keeps its amounts, and takes over then."
        />
      )}
      {shortfallCents > 0 && (
        <Banner
          tone="info"
          title={`Dues will bring in about ${formatWholeDollars(shortfallCents)} less than planned.`}
          message={`Those due before ${formatDate(effectiveDate, 'short')} stay as they were.`}
        />
      )}
      <ProposedDuesList groups={groups} billingPeriodMonths={billingPeriodMonths} />
      {increaseCents > 0 && (
        <Footnote>
          {"Check your bylaws and your state's law: a raise can need notice, or the owners' vote."}
        </Footnote>
      )}
      <BatchLetterSection letter={dues.letter} />
    </>
  );
}

/** For a budget that is only recorded. It renders nothing when the present dues bring in `plannedCents`. */
function KeptDuesWarning({ budget, plannedCents }: { budget: Budget; plannedCents: number }): ReactNode {
  const annualDuesCents = getAnnualDuesCents(budget);
  if (budget.effectiveDates.length === 0 || roundToDollars(plannedCents - annualDuesCents) <= 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={`Today's dues bring in ${formatWholeDollars(annualDuesCents)} a year.`}
      message={`This budget counts on ${formatWholeDollars(plannedCents)}.`}
    />
  );
}

interface AdoptionReviewProps {
  id: string;
  budget: Budget;
  values: v.InferOutput<typeof formSchema>;
  onEdit: () => void;
}

function AdoptionReview({
  id,
  budget,
  values: { duesChoice, ...fields },
  onEdit,
}: AdoptionReviewProps): ReactNode {
  const adoptBudget = useEndpointMutation(endpoints.adoptBudget);
  const isSettingDues = duesChoice === 'set';
  const input = {
    ...fields,
    fiscalYear: String(budget.fiscalYear),
    effectiveDate: isSettingDues ? fields.effectiveDate : undefined,
  };
  const state = useLedgerPreview(endpoints.previewBudgetAdoption, input);
  const effectiveDate = state.preview?.dues?.effectiveDate ?? input.effectiveDate;

  async function confirmAdoption(): Promise<string> {
    await adoptBudget({ ...input, id, previewHash: state.preview?.previewHash });
    return isSettingDues ? 'Budget adopted. Letters are on their way.' : 'Budget adopted.';
  }

  return (
    <ReviewStep
      confirmLabel={isSettingDues ? 'Adopt and tell owners' : 'Adopt the budget'}
      isDisabled={state.status !== 'ready'}
      onConfirm={confirmAdoption}
      onEdit={onEdit}
    >
      <TitleBlock
        title={
          effectiveDate === undefined
            ? 'Dues stay as they are'
            : `Dues from ${formatDate(effectiveDate, 'medium')}`
        }
        subtitle={`Owners will see the ${getBudgetTitle(budget.fiscalYear)} in the app.`}
      />
      <PreviewGate state={state} skeleton={<SkeletonRows rowCount={4} />}>
        {({ dues, totals }) => (
          <>
            {dues ? (
              <DuesReview budget={budget} dues={dues} />
            ) : (
              <KeptDuesWarning budget={budget} plannedCents={totals.duesCents} />
            )}
            <Section title="The year">
              <BudgetTotalRows totals={totals} />
            </Section>
          </>
        )}
      </PreviewGate>
    </ReviewStep>
  );
}

export function AdoptBudgetScreen({ route }: ScreenProps<'AdoptBudget'>): ReactNode {
  const { budget } = route.params;
  const { today } = useMembership();
  const id = useCreateId();
  const [firstDate] = budget.effectiveDates;
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: formSchema,
    defaultValues: {
      adoptedOn: today,
      duesChoice: firstDate === undefined ? 'keep' : 'set',
      effectiveDate: firstDate,
      note: '',
    },
  });
  const { control } = form;
  const duesChoice = useWatch({ control, name: 'duesChoice' });

  if (reviewedValues !== undefined) {
    return <AdoptionReview id={id} budget={budget} values={reviewedValues} onEdit={resumeEditing} />;
  }
  return (
    <FormScreen form={form} submitLabel="Review the adoption" offlineReason={null}>
      <TitleBlock title={getBudgetTitle(budget.fiscalYear)} subtitle={formatDateRange(budget)} />
      <DateField control={control} name="adoptedOn" label="The board voted on" maximumDate={today} />
      {firstDate === undefined ? (
        <Footnote>
          {"This year's dues are all billed, so they stay as they are and no letter goes out."}
        </Footnote>
      ) : (
        <RadioListField control={control} name="duesChoice" label="Dues" options={DUES_OPTIONS} />
      )}
      {duesChoice === 'set' && (
        <>
          <ChoiceField
            control={control}
            name="effectiveDate"
            label="Starting with those due"
            options={budget.effectiveDates.map((value) => ({ value, label: formatDate(value, 'short') }))}
            columnCount={3}
          />
          <TextField
            control={control}
            name="note"
            label="Note for the letter"
            placeholder="Such as why the dues change"
            isOptional
            multiline
            minLineCount={3}
          />
        </>
      )}
    </FormScreen>
  );
}
