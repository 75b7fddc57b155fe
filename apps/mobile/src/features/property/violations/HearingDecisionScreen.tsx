import {
  addCalendarDays,
  createErrorCheck,
  endpoints,
  getEarliestExtendedCureDate,
  getFinePreconditionRefusal,
  getLatestDate,
  getPanelSizeError,
  HEARING_OUTCOME_LABELS,
  HEARING_OUTCOMES,
  PROPOSED_CURE_DAYS,
  type HearingOutcome,
  type LetterPreview,
  type Violation,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { describeLetterDelivery, LetterReviewStep } from '../../../components/letters/LetterReviewStep';
import type { ScreenProps } from '../../../navigation/stack';
import { RadioListField, TextField } from '../../../ui';
import { createFineSchema, FineField } from './FineField';
import { PanelField } from './PanelField';
import { ViolationGate } from './ViolationGate';
import { ViolationTitle } from './ViolationTitle';

const fieldsSchema = endpoints.previewDecision.request;

type Decision = v.InferOutput<typeof fieldsSchema>;

const OUTCOME_SUBTITLES: Record<HearingOutcome, string> = {
  dismissed: 'Closes the violation',
  more_time: 'Sets a new fix-by date',
  fine: "Only if it wasn't fixed before the hearing",
};

const OUTCOME_OPTIONS = HEARING_OUTCOMES.map((value) => ({
  value,
  title: HEARING_OUTCOME_LABELS[value],
  subtitle: OUTCOME_SUBTITLES[value],
}));

/** Adds the rules that the server applies, so that each message appears under its field before the preview. */
function createFormSchema({
  facts,
  limitSettings,
}: Violation): v.GenericSchema<v.InferInput<typeof fieldsSchema>, Decision> {
  const { entries } = fieldsSchema;
  const schema = v.object({
    ...entries,
    outcome: v.pipe(
      entries.outcome,
      createErrorCheck((outcome) =>
        outcome === 'fine' ? (getFinePreconditionRefusal(facts)?.message ?? null) : null,
      ),
    ),
    heardBy: v.pipe(
      entries.heardBy,
      createErrorCheck((names) => getPanelSizeError(limitSettings, names.length)),
    ),
    fineCents: v.nullish(createFineSchema(limitSettings), null),
  });
  return v.pipe(
    schema,
    v.forward(
      v.partialCheck(
        [['outcome'], ['fineCents']],
        ({ outcome, fineCents }) => outcome !== 'fine' || fineCents !== null,
        'Enter the amount of the fine.',
      ),
      ['fineCents'],
    ),
  );
}

interface DecisionReviewProps {
  hearingId: string;
  decision: Decision;
  onEdit: () => void;
}

function DecisionReview({ hearingId, decision, onEdit }: DecisionReviewProps): ReactNode {
  const decideHearing = useEndpointMutation(endpoints.decideHearing);
  const state = useLedgerPreview(endpoints.previewDecision, { ...decision, hearingId });

  async function sendDecision(preview: LetterPreview): Promise<string> {
    await decideHearing({ ...decision, hearingId, previewHash: preview.previewHash });
    return `The decision ${describeLetterDelivery(preview)}.`;
  }

  const sendLabel = decision.outcome === 'fine' ? 'Send and post the fine' : 'Send the decision';
  return <LetterReviewStep state={state} sendLabel={sendLabel} onSend={sendDecision} onEdit={onEdit} />;
}

function DecisionForm({ violation, hearingId }: { violation: Violation; hearingId: string }): ReactNode {
  const { limitSettings, today } = violation;
  const earliestCureDate = getEarliestExtendedCureDate(violation);
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: createFormSchema(violation),
    defaultValues: {
      heardBy: [],
      reason: '',
      cureBy: getLatestDate(earliestCureDate, addCalendarDays(today, PROPOSED_CURE_DAYS)),
      fineCents: null,
    },
  });
  const { control } = form;
  const outcome = useWatch({ control, name: 'outcome' });
  if (reviewedValues !== undefined) {
    return <DecisionReview hearingId={hearingId} decision={reviewedValues} onEdit={resumeEditing} />;
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Preview the letter"
      offlineReason="Connect to the internet to send the decision."
    >
      <ViolationTitle violation={violation} />
      <RadioListField
        control={control}
        name="outcome"
        label="What was decided?"
        options={OUTCOME_OPTIONS}
        // An invalid amount in the hidden field would block the form.
        onSelect={(value) => value !== 'fine' && form.setValue('fineCents', null)}
      />
      {outcome === 'more_time' && (
        <DateField control={control} name="cureBy" label="Fix by" minimumDate={earliestCureDate} />
      )}
      {outcome === 'fine' && <FineField control={control} name="fineCents" limitSettings={limitSettings} />}
      <TextField
        control={control}
        name="reason"
        label="The reason"
        placeholder="What the hearing found"
        hint="The letter gives it in your words."
        multiline
      />
      <PanelField
        control={control}
        name="heardBy"
        label="Who heard it?"
        hint={getPanelSizeError(limitSettings, 0) ?? undefined}
        hearingId={hearingId}
      />
    </FormScreen>
  );
}

export function HearingDecisionScreen({ route }: ScreenProps<'HearingDecision'>): ReactNode {
  const { violationId, hearingId } = route.params;
  return (
    <ViolationGate violationId={violationId}>
      {(violation) => <DecisionForm violation={violation} hearingId={hearingId} />}
    </ViolationGate>
  );
}
