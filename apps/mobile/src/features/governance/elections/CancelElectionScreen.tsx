import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { formatTurnout } from '../../../components/voting/ElectionRow';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, TextField, TitleBlock } from '../../../ui';

export function CancelElectionScreen({ navigation, route }: ScreenProps<'CancelElection'>): ReactNode {
  const { election } = route.params;
  const { showSuccess } = useFeedback();
  const cancelElection = useEndpointMutation(endpoints.cancelElection);
  const form = useSubmitForm({
    schema: endpoints.cancelElection.request,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await cancelElection({ electionId: election.id, reason });
      showSuccess('Vote canceled.');
      navigation.goBack();
    },
  });
  const quorumNote = election.meeting === null ? '' : "They stop counting toward the meeting's quorum. ";
  return (
    <FormScreen form={form} submitLabel="Cancel this vote" submitVariant="destructive">
      <TitleBlock title={election.title} subtitle={formatTurnout(election)} />
      <Banner
        tone="warning"
        title="Its ballots are destroyed uncounted."
        message={`${quorumNote}This can't be undone.`}
      />
      <TextField
        control={form.control}
        name="reason"
        label="Why?"
        placeholder="Such as a missing candidate"
        hint="Every owner is told the reason."
        multiline
      />
    </FormScreen>
  );
}
