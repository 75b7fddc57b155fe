import { endpoints, formatDate, STATE_LIMIT_LABELS, type StateLimitKind } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FORCED_GO_BACK } from '../../../components/forms/use-discard-confirmation';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, RowGroup, TextField, TitleBlock } from '../../../ui';

const formSchema = v.pick(endpoints.liftStateLimit.request, ['authority']);

function RestoreRow({ kind }: { kind: StateLimitKind }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const restoreStateLimit = useEndpointMutation(endpoints.restoreStateLimit);

  async function restoreLimit(): Promise<void> {
    await restoreStateLimit({ kind });
    showSuccess('The limit applies again.');
    navigation.dispatch(FORCED_GO_BACK);
  }

  return (
    <RowGroup>
      <ActionRow icon={RotateCcw} tone="primary" title="Apply the limit again" onPress={restoreLimit} />
    </RowGroup>
  );
}

export function LiftLimitScreen({ navigation, route }: ScreenProps<'LiftLimit'>): ReactNode {
  const { stateCode, kind, text, citation, liftedLimit } = route.params;
  const { showSuccess } = useFeedback();
  const liftStateLimit = useEndpointMutation(endpoints.liftStateLimit);
  const form = useSubmitForm({
    schema: formSchema,
    defaultValues: { authority: liftedLimit?.authority ?? '' },
    async onSubmit({ authority }) {
      await liftStateLimit({ kind, stateCode, authority });
      showSuccess(liftedLimit ? 'Changes saved.' : 'The limit is lifted.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel={liftedLimit ? 'Save changes' : 'Lift the limit'}>
      <TitleBlock title={STATE_LIMIT_LABELS[kind]} subtitle={`${text} (${citation}).`} />
      {liftedLimit && (
        <Banner tone="warning" title={`Lifted since ${formatDate(liftedLimit.liftedOn, 'long')}.`} />
      )}
      <TextField
        control={form.control}
        name="authority"
        label="What allows you to lift it?"
        placeholder="Such as a section of your declaration, a newer law or your attorney's advice"
        hint="Activity keeps your answer and your name."
        multiline
      />
      {liftedLimit ? (
        <RestoreRow kind={kind} />
      ) : (
        <Banner tone="warning" title="The app stops applying this limit today." />
      )}
    </FormScreen>
  );
}
