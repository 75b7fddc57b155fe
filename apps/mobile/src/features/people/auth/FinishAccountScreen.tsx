import { endpoints, getDefaultUserName, newPasswordField, personNameField } from '@hoa/contract';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NameField } from '../../../components/forms/NameField';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { PrivacyPolicyButton } from '../../../components/people/PrivacyPolicyLinks';
import { useSignOut } from '../../../outbox/use-sign-out';
import { useCurrentUser } from '../../../session/contexts';
import { VStack } from '../../../ui';
import { ActionPrompt } from './ActionPrompt';
import { NewPasswordField } from './NewPasswordField';

const formSchema = v.object({ name: personNameField, password: newPasswordField });

/** Follows a link sign-in that created the account or revoked its password. In neither case is the name trusted. */
export function FinishAccountScreen(): ReactNode {
  const { user } = useCurrentUser();
  const isNewAccount = user.name === getDefaultUserName(user.email);
  const explanation = isNewAccount
    ? 'Add your name and a password.'
    : 'To keep the account yours alone, its earlier password no longer works.';
  const signOut = useSignOut();
  const { showSuccess } = useFeedback();
  const updateMe = useEndpointCall(endpoints.updateMe);
  const setPassword = useEndpointMutation(endpoints.setPassword);
  const form = useSubmitForm({
    schema: formSchema,
    defaultValues: { name: isNewAccount ? '' : user.name, password: '' },
    async onSubmit({ name, password }) {
      await updateMe({ name });
      await setPassword({ password });
      showSuccess('Password saved.');
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save and continue">
      <StatusHeader
        icon={MailCheck}
        title={isNewAccount ? 'Finish your account' : 'Choose a new password'}
        message={`${user.email} is verified. ${explanation}`}
      />
      <NameField
        control={form.control}
        name="name"
        label="Your name"
        onNext={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={form.submit}
      />
      <VStack>
        <ActionPrompt question="Wrong e-mail?" label="Sign out" onPress={() => void signOut()} />
        <PrivacyPolicyButton />
      </VStack>
    </FormScreen>
  );
}
