import { endpoints, getFineRefusal, type Violation, type ViolationOutcome } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Mailbox from 'lucide-react-native/icons/mailbox';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, TextField } from '../../../ui';
import { FineField } from './AddFineScreen';
import { ViolationTitle } from './ViolationTitle';

export const OUTCOME_TEXTS: Record<
  ViolationOutcome,
  Record<'action' | 'title' | 'message' | 'unmailedWarning' | 'result', string>
> = {
  cured: {
    action: 'Mark as fixed',
    title: 'This ends the violation.',
    message: 'The owner will see their notice marked as fixed.',
    unmailedWarning: 'It will need mailing until you record a mailing or close the violation.',
    result: 'Marked as fixed.',
  },
  escalated: {
    action: 'Escalate',
    title: 'Check your bylaws before you fine.',
    message: 'They may call for a hearing first. You can add the fine later.',
    unmailedWarning: 'Mail it or hand it over before you fine.',
    result: 'Violation escalated.',
  },
  closed: {
    action: 'Close violation',
    title: "A closed violation can't be reopened.",
    message: 'Its history, notices and any fine stay on record.',
    unmailedWarning: "Once this is closed, you won't be reminded to mail it.",
    result: 'Violation closed.',
  },
};

function OutcomeForm({ violation, outcome }: { violation: Violation; outcome: ViolationOutcome }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const setStatus = useEndpointMutation(endpoints.setViolationStatus);
  const { action, title, message, unmailedWarning, result } = OUTCOME_TEXTS[outcome];
  const canFine = outcome === 'escalated' && getFineRefusal(violation) === null;
  const isUndelivered = outcome === 'escalated' ? !canFine : violation.needsMailing;
  const form = useSubmitForm({
    schema: endpoints.setViolationStatus.request,
    defaultValues: { status: outcome, note: '', fineCents: null },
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
      {canFine && <FineField control={form.control} name="fineCents" isOptional />}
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
  const query = useEndpointQuery(endpoints.getViolation, { violationId });
  return (
    <QueryGate query={query} subject="this violation">
      {(violation) => <OutcomeForm violation={violation} outcome={outcome} />}
    </QueryGate>
  );
}
