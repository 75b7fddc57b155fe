import {
  applyDuesChange,
  endpoints,
  formatCount,
  formatDate,
  type CalendarDate,
  type DuesChange,
  type EndpointResponse,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import {
  countUnits,
  formatChosenUnits,
  toUnitSelection,
  type UnitChoice,
} from '../../../components/billing/unit-choice';
import { ReviewStep } from '../../../components/forms/ReviewStep';
import { PreviewGate } from '../../../components/ledger-preview/PreviewGate';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { BatchLetterSection } from '../../../components/letters/BatchLetterSection';
import { useMembership } from '../../../session/contexts';
import { Banner, Footnote, SkeletonRows, TitleBlock } from '../../../ui';
import { DuesComparison } from './DuesComparison';

type DuesPreview = EndpointResponse<typeof endpoints.previewBulkDuesChange>;

function OtherChangeBanners({
  preview,
  isScheduled,
}: {
  preview: DuesPreview;
  isScheduled: boolean;
}): ReactNode {
  const { sameDateUnitCount, laterChangeDate } = preview;
  return (
    <>
      {sameDateUnitCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(sameDateUnitCount, 'unit already has', 'units already have')} new dues from this date.`}
          message={
            isScheduled
              ? 'This change replaces them.'
              : 'Those will be billed instead, unless you cancel them.'
          }
        />
      )}
      {laterChangeDate !== null && (
        <Banner
          tone="info"
          title={`Another change starts ${formatDate(laterChangeDate, 'medium')}.`}
          message="It keeps its amounts, and takes over then."
        />
      )}
    </>
  );
}

interface BulkDuesReviewProps {
  id: string;
  change: DuesChange;
  /** Undefined for a correction. */
  schedule: { effectiveDate: CalendarDate; note: string } | undefined;
  choice: UnitChoice;
  onEdit: () => void;
}

export function BulkDuesReview({ id, change, schedule, choice, onEdit }: BulkDuesReviewProps): ReactNode {
  const createBulkDuesChange = useEndpointMutation(endpoints.createBulkDuesChange);
  const { acceptsOnlinePayments } = useMembership();
  const input = { ...schedule, change, selection: toUnitSelection(choice) };
  const state = useLedgerPreview(endpoints.previewBulkDuesChange, input);
  const { preview } = state;
  const units =
    preview && formatCount(preview.letter?.batch?.letterCount ?? countUnits(preview.duesGroups), 'unit');

  async function changeDues(): Promise<string> {
    await createBulkDuesChange({ ...input, id, previewHash: preview?.previewHash });
    return schedule ? 'New dues scheduled. Letters are on their way.' : `Dues changed for ${units}.`;
  }

  return (
    <ReviewStep
      confirmLabel={units ? `Change dues for ${units}` : 'Change dues'}
      isDisabled={state.status !== 'ready'}
      onConfirm={changeDues}
      onEdit={onEdit}
    >
      <TitleBlock
        title={preview ? `New dues from ${formatDate(preview.nextDueDate, 'medium')}` : 'New dues'}
        subtitle={formatChosenUnits(choice)}
      />
      <PreviewGate state={state} skeleton={<SkeletonRows rowCount={3} />}>
        {(currentPreview) => (
          <>
            <OtherChangeBanners preview={currentPreview} isScheduled={schedule !== undefined} />
            <DuesComparison
              groups={currentPreview.duesGroups}
              getNewDuesCents={(duesCents) => applyDuesChange(duesCents, change)}
              billingPeriodMonths={currentPreview.billingPeriodMonths}
            />
            <Footnote>
              {schedule
                ? 'You can cancel this until it starts.'
                : 'Dues that are already billed stay as they are.'}
              {acceptsOnlinePayments && ' Owners on autopay are told the new amount.'}
            </Footnote>
            {currentPreview.letter && <BatchLetterSection letter={currentPreview.letter} />}
          </>
        )}
      </PreviewGate>
    </ReviewStep>
  );
}
