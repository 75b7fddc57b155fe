import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { UnitField } from '../../../components/forms/UnitField';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import type { ScreenProps } from '../../../navigation/stack';
import { Footnote, SwitchField, TextField } from '../../../ui';

export function PaperProxyScreen({ navigation, route }: ScreenProps<'PaperProxy'>): ReactNode {
  const { meetingId, unitId = '', canCheckIn } = route.params;
  const { showSuccess } = useFeedback();
  const recordPaperProxy = useEndpointMutation(endpoints.recordPaperProxy);
  const form = useSubmitForm({
    schema: endpoints.recordPaperProxy.request,
    defaultValues: { unitId, holderName: '', isHolderCheckedIn: canCheckIn },
    async onSubmit(values) {
      await recordPaperProxy({ ...values, meetingId });
      showSuccess('Proxy added.');
      navigation.goBack();
    },
  });
  const { control } = form;
  return (
    <FormScreen form={form} submitLabel="Add this proxy">
      <UnitField control={control} name="unitId" label="Whose proxy is it?" />
      <TextField
        control={control}
        name="holderName"
        label="Who holds it?"
        placeholder="The name on the form"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {canCheckIn && (
        <SwitchField
          control={control}
          name="isHolderCheckedIn"
          title="They are here"
          subtitle="It then counts toward the quorum"
        />
      )}
      <Footnote>Keep the signed form. The owners are told, and the result lists who entered it.</Footnote>
    </FormScreen>
  );
}
