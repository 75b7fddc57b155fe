import { endpoints, getPendingHearing, type Violation, type ViolationOutcome } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Mailbox from 'lucide-react-native/icons/mailbox';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, TextField } from '../../../ui';
import { ViolationGate } from './ViolationGate';
import { ViolationTitle } from './ViolationTitle';

export const OUTCOME_WORDINGS: Record<
  ViolationOutcome,
  Record<'action' | 'title' | 'message' | 'unmailedWarning' | 'result', string>
> = {
  cured: {
    action: 'Mark as fixed',
    title: 'This ends the violation.',
    message: 'The owner is told, and no new fine can follow.',
    unmailedWarning: 'It will need mailing until you record a mailing or close the violation.',
    result: 'Marked as fixed.',
  },
  escalated: {
    action: 'Escalate',
    title: 'This is the step before a fine.',
    message: 'The owner is told that it still needs fixing. No fine is added yet.',
    unmailedWarning: 'Mail it or hand it over before you fine.',
    result: 'Violation escalated.',
  },
  closed: {
    action: 'Close violation',
    title: "A closed violation can't be reopened.",
    message: 'An owner who got a notice is told. Its history, letters and any fine stay on record.',
    unmailedWarning: "Once this is closed, you won't be reminded to mail it.",
    result: 'Violation closed.',
  },
};

function OutcomeForm({ violation, outcome }: { violation: Violation; outcome: ViolationOutcome }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const setStatus = useEndpointMutation(endpoints.setViolationStatus);
  const { action, title, message, unmailedWarning, result } = OUTCOME_WORDINGS[outcome];
  const { notice } = violation.facts;
  // A fix takes a notice that was delivered electronically, and never opened, out of To mail.
  const isUndelivered = notice?.needsMailing === true && (outcome !== 'cured' || notice.deliveredOn === null);
  const form = useSubmitForm({
    schema: endpoints.setViolationStatus.request,
    defaultValues: { status: outcome, note: '' },
    async onSubmit(values) {
      await setStatus({ ...values, violationId: violation.id });
      showSuccess(result);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel={action}>
      <ViolationTitle violation={violation} />
      {isUndelivered && (
        <Banner
          tone="warning"
          icon={Mailbox}
          title="The notice hasn't reached anyone."
          message={unmailedWarning}
        />
      )}
      <Banner tone="neutral" icon={Info} title={title} message={message} />
      {outcome !== 'escalated' && getPendingHearing(violation.facts) && (
        <Banner tone="warning" title="This cancels the hearing." />
      )}
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Anything to keep on record"
        hint="Only the board sees this."
        multiline
        isOptional
      />
    </FormScreen>
  );
}

export function ViolationOutcomeScreen({ route }: ScreenProps<'ViolationOutcome'>): ReactNode {
  const { violationId, outcome } = route.params;
  return (
    <ViolationGate violationId={violationId}>
      {(violation) => <OutcomeForm violation={violation} outcome={outcome} />}
    </ViolationGate>
  );
}
