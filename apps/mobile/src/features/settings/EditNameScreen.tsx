import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { FormScreen } from '../../components/forms/FormScreen';
import { NameField } from '../../components/forms/NameField';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { useAccount } from '../../session/contexts';
import { TitleBlock } from '../../ui';

export function EditNameScreen({ navigation }: ScreenProps<'EditName'>): ReactNode {
  const { user } = useAccount();
  const { showSuccess } = useFeedback();
  const updateMe = useEndpointMutation(endpoints.updateMe);
  const form = useSubmitForm({
    schema: endpoints.updateMe.request,
    values: { name: user.name },
    async onSubmit(values) {
      await updateMe(values);
      showSuccess('Name saved.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save name">
      <TitleBlock title="What should we call you?" subtitle="It appears beside your requests and comments." />
      <NameField
        control={form.control}
        name="name"
        label="Your name"
        hint="To change the name on letters and statements, ask your board."

        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
