import {
  createErrorCheck,
  endpoints,
  FINE_DUE_DAYS,
  formatCents,
  getFineAmountError,
  positiveCentsField,
  type LetterPreview,
  type StateLimitSettings,
  type Violation,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { StateLimitNote } from '../../../components/details/StateLimitNote';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { describeLetterDelivery, LetterReviewStep } from '../../../components/letters/LetterReviewStep';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, type NumberFieldProps } from '../../../ui';
import { ViolationDetails } from './ViolationDetails';
import { ViolationTitle } from './ViolationTitle';

export function createFineSchema(limitSettings: StateLimitSettings): v.GenericSchema<number> {
  return v.pipe(
    positiveCentsField,
    createErrorCheck((amountCents) => getFineAmountError(limitSettings, amountCents)),
  );
}

export function FineField<Values extends FieldValues>({
  limitSettings,
  ...fieldProps
}: Pick<NumberFieldProps<Values>, 'control' | 'name'> & { limitSettings: StateLimitSettings }): ReactNode {
  return (
    <>
      <AmountField
        label="Amount"
        hint={`It goes on the owner's ledger, due ${FINE_DUE_DAYS} days after its letter.`}
        {...fieldProps}
      />
      <StateLimitNote settings={limitSettings} kinds={['fine']} />
    </>
  );
}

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
function mayHaveAskedForHearing({ facts, responses }: Violation): boolean {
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
      {mayHaveAskedForHearing(violation) && (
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
  const query = useEndpointQuery(endpoints.getViolation, route.params);
  return (
    <QueryGate query={query} subject="this violation">
      {(violation) => <AddFineForm violation={violation} />}
    </QueryGate>
  );
}
