import { endpoints } from '@hoa/contract';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NameField } from '../../../components/forms/NameField';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import type { ScreenProps } from '../../../navigation/stack';
import { useCurrentUser } from '../../../session/contexts';

export function EditNameScreen({ navigation }: ScreenProps<'EditName'>): ReactNode {
  const { user } = useCurrentUser();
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
      <StatusHeader
        icon={UserRound}
        title="What should we call you?"
        message="Your name appears beside your requests and comments."
      />
      <NameField
        control={form.control}
        name="name"
        label="Your name"
        hint="Letters and statements use the name on the board's owner list."
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
