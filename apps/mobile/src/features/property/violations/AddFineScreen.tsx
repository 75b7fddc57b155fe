import { endpoints, formatCents, type LetterPreview, type Violation } from '@hoa/contract';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { describeLetterDelivery, LetterReviewStep } from '../../../components/letters/LetterReviewStep';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner } from '../../../ui';
import { createFineSchema, FineField } from './FineField';
import { ViolationDetails } from './ViolationDetails';
import { ViolationGate } from './ViolationGate';
import { ViolationTitle } from './ViolationTitle';

interface FineReviewProps {
  violationId: string;
  amountCents: number;
  onEdit: () => void;
}

function FineReview({ onEdit, ...fine }: FineReviewProps): ReactNode {
  const addFine = useEndpointMutation(endpoints.addViolationFine);
  const state = useLedgerPreview(endpoints.previewFine, fine);

  async function postFine(preview: LetterPreview): Promise<string> {
    await addFine({ ...fine, previewHash: preview.previewHash });
    return `Fine added: ${formatCents(fine.amountCents)}. Its letter ${describeLetterDelivery(preview)}.`;
  }

  return (
    <LetterReviewStep state={state} sendLabel="Send and post the fine" onSend={postFine} onEdit={onEdit} />
  );
}

/** An owner can ask for a hearing in their own words, which only the board can recognize. */
function hasUnrecordedHearingMention({ facts, responses }: Violation): boolean {
  return (
    facts.hearing === null &&
    responses.some(({ isFromBoard, text }) => !isFromBoard && /\bhearing/i.test(text))
  );
}

function AddFineForm({ violation }: { violation: Violation }): ReactNode {
  const { limitSettings } = violation;
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: v.object({ amountCents: createFineSchema(limitSettings) }),
  });
  if (reviewedValues !== undefined) {
    return (
      <FineReview
        violationId={violation.id}
        amountCents={reviewedValues.amountCents}
        onEdit={resumeEditing}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Preview the letter"
      offlineReason="Connect to the internet to post a fine."
    >
      <ViolationTitle violation={violation} />
      {hasUnrecordedHearingMention(violation) && (
        <Banner
          tone="warning"
          title="A response from the owner mentions a hearing."
          message="If they want one, record their request instead of a fine."
        />
      )}
      <FineField control={form.control} name="amountCents" limitSettings={limitSettings} />
      <ViolationDetails violation={violation} />
    </FormScreen>
  );
}

export function AddFineScreen({ route }: ScreenProps<'AddFine'>): ReactNode {
  return (
    <ViolationGate violationId={route.params.violationId}>
      {(violation) => <AddFineForm violation={violation} />}
    </ViolationGate>
  );
}
