import {
  endpoints,
  formatCents,
  formatCount,
  formatShare,
  joinDetails,
  sumCents,
  type PlannedAssessmentPart,
  type SpecialAssessmentPreview,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { toUnitSelection, type UnitChoice } from '../../../components/billing/unit-choice';
import { ReviewStep } from '../../../components/forms/ReviewStep';
import { PreviewGate } from '../../../components/ledger-preview/PreviewGate';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { BatchLetterSection } from '../../../components/letters/BatchLetterSection';
import { ShareWarning } from '../../../components/units/shares';
import { UnitRow } from '../../../components/units/UnitRow';
import {
  Banner,
  Footnote,
  RowGroup,
  RowValue,
  Section,
  SkeletonRows,
  TextButton,
  TitleBlock,
} from '../../../ui';
import { listDueDates, type AssessmentValues } from './assessment-form';
import { describeInstallments, SPLIT_LABELS } from './assessment-text';
import { InstallmentRows } from './InstallmentRows';

const PAGE_SIZE = 25;

function PartRows({ parts }: { parts: PlannedAssessmentPart[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section title="What each unit pays">
      <RowGroup>
        {parts.slice(0, visibleCount).map(({ id, label, ownerNames, assessmentShare, installmentsCents }) => (
          <UnitRow
            key={id}
            label={label}
            ownerNames={ownerNames}
            detail={installmentsCents.length > 1 ? describeInstallments(installmentsCents) : undefined}
            trailing={
              <RowValue
                value={formatCents(sumCents(installmentsCents))}
                caption={assessmentShare === null ? undefined : formatShare(assessmentShare)}
              />
            }
          />
        ))}
      </RowGroup>
      {parts.length > visibleCount && (
        <TextButton label="Show more units" onPress={() => setVisibleCount(2 * visibleCount)} />
      )}
    </Section>
  );
}

function AssessmentPlan({
  preview,
  totalCents,
}: {
  preview: SpecialAssessmentPreview;
  totalCents: number;
}): ReactNode {
  const { duplicateMemo, shares, installments } = preview;
  return (
    <>
      {duplicateMemo !== null && (
        <Banner
          tone="warning"
          title="You may have this one already."
          message={`“${duplicateMemo}” has the same total and first due date.`}
        />
      )}
      {shares && <ShareWarning shares={shares} />}
      <InstallmentRows
        installments={installments.map((installment) => ({ ...installment, status: 'scheduled' }))}
        totalCents={installments.length > 1 ? totalCents : undefined}
      />
      <BatchLetterSection letter={preview.letter} />
      <PartRows parts={preview.parts} />
      <Footnote>If it turns out wrong, you can cancel it for all of them at once.</Footnote>
    </>
  );
}

interface AssessmentReviewProps {
  id: string;
  values: AssessmentValues;
  choice: UnitChoice;
  onEdit: () => void;
}

export function AssessmentReview({ id, values, choice, onEdit }: AssessmentReviewProps): ReactNode {
  const { memo, totalCents, allocationMethod, isForReserves, note } = values;
  const createSpecialAssessment = useEndpointMutation(endpoints.createSpecialAssessment);
  const dueDates = listDueDates(values);
  const input = {
    memo,
    totalCents,
    allocationMethod,
    isForReserves,
    note,
    dueDates,
    selection: toUnitSelection(choice),
  };
  const state = useLedgerPreview(endpoints.previewSpecialAssessment, input);
  const unitCount = state.preview?.letter.batch?.letterCount;

  async function createAssessment(): Promise<string> {
    await createSpecialAssessment({ ...input, id, previewHash: state.preview?.previewHash });
    return 'Assessment saved. Letters are on their way.';
  }

  return (
    <ReviewStep
      confirmLabel={unitCount === undefined ? 'Assess units' : `Assess ${formatCount(unitCount, 'unit')}`}
      isDisabled={state.status !== 'ready'}
      onConfirm={createAssessment}
      onEdit={onEdit}
    >
      <TitleBlock
        title={memo}
        subtitle={joinDetails([SPLIT_LABELS[allocationMethod], isForReserves && 'For reserves'])}
      />
      <PreviewGate state={state} skeleton={<SkeletonRows />}>
        {(preview) => <AssessmentPlan preview={preview} totalCents={totalCents} />}
      </PreviewGate>
    </ReviewStep>
  );
}
