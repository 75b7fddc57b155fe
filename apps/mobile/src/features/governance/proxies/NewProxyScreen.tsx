import { endpoints, formatUnitName } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import type { ScreenProps } from '../../../navigation/stack';
import { TextField, TitleBlock } from '../../../ui';

export function NewProxyScreen({ navigation, route }: ScreenProps<'NewProxy'>): ReactNode {
  const { meetingId, unitId, unitLabel } = route.params;
  const { showSuccess } = useFeedback();
  const createProxy = useEndpointMutation(endpoints.createProxy);
  const form = useSubmitForm({
    schema: endpoints.createProxy.request,
    defaultValues: { unitId, holderName: '' },
    async onSubmit(values) {
      await createProxy({ ...values, meetingId });
      showSuccess(`${values.holderName} is your proxy.`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Name this proxy">
      <TitleBlock title={formatUnitName(unitLabel)} subtitle="You can revoke a proxy until it is used." />
      <TextField
        control={form.control}
        name="holderName"
        label="Who will stand in for you?"
        placeholder="Their full name"
        hint="Ask them first. They give this name at the door."
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
