import { endpoints, formatUnitName } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import type { ScreenProps } from '../../../navigation/stack';
import { TextField, TitleBlock } from '../../../ui';

const ADDRESS_LINE_COUNT = 3;

export function MailingAddressScreen({ navigation, route }: ScreenProps<'MailingAddress'>): ReactNode {
  const { unitId, unitLabel, ownershipId } = route.params;
  const { showSuccess } = useFeedback();
  const addMailingAddress = useEndpointMutation(endpoints.addMailingAddress);
  const form = useSubmitForm({
    schema: endpoints.addMailingAddress.request,
    defaultValues: { mailingAddress: '' },
    async onSubmit({ mailingAddress }) {
      await addMailingAddress({ unitId, ownershipId, mailingAddress });
      showSuccess('Address added.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save address">
      <TitleBlock title={formatUnitName(unitLabel)} subtitle="Where does the owner's mail go?" />
      <TextField
        control={form.control}
        name="mailingAddress"
        label="Mailing address"
        placeholder={'Street\nCity, state and ZIP'}
        hint="It's kept for later letters too."
        autoComplete="off"
        autoCapitalize="words"
        multiline
        minLineCount={ADDRESS_LINE_COUNT}
      />
    </FormScreen>
  );
}
