import {
  endpoints,
  isApplicationOpen,
  type ApplicationDetail,
  type ApplicationOutcome,
  type LetterPreview,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointMutation, type HookInput } from '../../../api/hooks';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { describeLetterDelivery, LetterReviewStep } from '../../../components/letters/LetterReviewStep';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, ChoiceField, TextField, TitleBlock, type ChoiceOption } from '../../../ui';
import { describeApplicant } from './ApplicationDetails';

const { request: decisionSchema } = endpoints.decideApplication;

/** The conditions have a field of their own, so that a change of outcome does not turn a reason into conditions. */
const formSchema = v.pipe(
  v.object({ ...decisionSchema.entries, conditions: decisionSchema.entries.text }),
  v.transform(({ conditions, ...decision }): v.InferInput<typeof decisionSchema> =>
    decision.outcome === 'approved' ? { ...decision, text: conditions } : decision,
  ),
  decisionSchema,
);

const OUTCOME_OPTIONS: ChoiceOption<ApplicationOutcome>[] = [
  { value: 'approved', label: 'Approve' },
  { value: 'denied', label: 'Deny' },
];
const CORRECTION_OPTIONS: ChoiceOption<ApplicationOutcome>[] = [
  ...OUTCOME_OPTIONS,
  { value: 'undecided', label: 'Not decided yet' },
];

interface DecisionReviewProps {
  decision: HookInput<typeof endpoints.decideApplication>;
  onEdit: () => void;
}

function DecisionReview({ decision, onEdit }: DecisionReviewProps): ReactNode {
  const decideApplication = useEndpointMutation(endpoints.decideApplication);
  const state = useLedgerPreview(endpoints.previewApplicationDecision, decision);

  async function sendDecision(preview: LetterPreview): Promise<string> {
    await decideApplication({ ...decision, previewHash: preview.previewHash });
    return `The letter ${describeLetterDelivery(preview)}.`;
  }

  const sendLabel = decision.correction === undefined ? 'Send the decision' : 'Send the correction';
  return <LetterReviewStep state={state} sendLabel={sendLabel} onSend={sendDecision} onEdit={onEdit} />;
}

function getDefaultValues(
  { status, decision }: ApplicationDetail,
  outcome: ApplicationOutcome,
): v.InferInput<typeof formSchema> {
  const values = { outcome, conditions: '', rule: '', text: '' };
  if (decision === null || isApplicationOpen(status)) {
    return values;
  }
  const { letterId, rule, text } = decision;
  const decidedValues = status === 'approved' ? { conditions: text } : { rule, text };
  return { ...values, ...decidedValues, correction: { letterId, reason: '' } };
}

export function ApplicationDecisionScreen({ route }: ScreenProps<'ApplicationDecision'>): ReactNode {
  const { application } = route.params;
  const id = useCreateId();
  const defaultValues = getDefaultValues(application, route.params.outcome);
  const isCorrection = defaultValues.correction !== undefined;
  const { form, reviewedValues, resumeEditing } = useReviewedForm({ schema: formSchema, defaultValues });
  const { control } = form;
  const outcome = useWatch({ control, name: 'outcome' });
  if (reviewedValues !== undefined) {
    return (
      <DecisionReview
        decision={{ ...reviewedValues, id, applicationId: application.id }}
        onEdit={resumeEditing}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Preview the letter"
      offlineReason="Connect to the internet to send a decision."
    >
      <TitleBlock title={application.title} subtitle={describeApplicant(application)} />
      {application.status === 'approved' && (
        <Banner
          tone="warning"
          title="The owner may have started the work."
          message="Talk to them before you add a condition or take the approval back."
        />
      )}
      <ChoiceField
        control={control}
        name="outcome"
        label={isCorrection ? 'The right decision' : "The board's decision"}
        options={isCorrection ? CORRECTION_OPTIONS : OUTCOME_OPTIONS}
      />
      {outcome === 'approved' && (
        <TextField
          control={control}
          name="conditions"
          label="Conditions"
          placeholder="Such as a color, a height or a finish date"
          hint="Later owners of this home see these too."
          multiline
          isOptional
        />
      )}
      {outcome === 'denied' && (
        <>
          <TextField
            control={control}
            name="rule"
            label="The rule that applies"
            placeholder="Such as Declaration 7.2, and what it says"
            multiline
          />
          <TextField
            control={control}
            name="text"
            label="The reason"
            placeholder="How the plan differs, and what would be approved"
            multiline
          />
        </>
      )}
      {isCorrection && (
        <TextField
          control={control}
          name="correction.reason"
          label="What was wrong?"
          hint="The new letter says this, and replaces the earlier one."
          multiline
        />
      )}
    </FormScreen>
  );
}
