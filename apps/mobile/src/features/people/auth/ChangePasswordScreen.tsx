import { endpoints } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { invalidateQueries } from '../../../api/invalidation';
import { useAppDispatch } from '../../../api/store';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCurrentUser } from '../../../session/contexts';
import { PasswordField } from '../../../ui';
import { ActionPrompt } from './ActionPrompt';
import { SignInCodeForm } from './EmailCodeForm';
import { NewPasswordField } from './NewPasswordField';

function PasswordForm({ onCodeSent }: { onCodeSent: () => void }): ReactNode {
  const navigation = useNavigation();
  const { user, canResetPassword } = useCurrentUser();
  const { showSuccess } = useFeedback();
  const setPassword = useEndpointMutation(endpoints.setPassword);
  const requestSignInLink = useEndpointCall(endpoints.requestSignInLink);
  const sendCodeAction = useAction(() => requestSignInLink({ email: user.email }).then(onCodeSent));
  const form = useSubmitForm({
    schema: endpoints.setPassword.request,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(values) {
      await setPassword(values);
      showSuccess('Password changed.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save password">
      <StatusHeader
        icon={Lock}
        title="Choose a new password"
        message="This signs you out on your other devices."
      />
      {!canResetPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          onNext={() => form.setFocus('password')}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={form.submit}
      />
      {!canResetPassword && (
        <ActionPrompt
          question="Forgot your password?"
          label="E-mail me a code"
          isLoading={sendCodeAction.isRunning}
          onPress={sendCodeAction.run}
        />
      )}
    </FormScreen>
  );
}

export function ChangePasswordScreen(): ReactNode {
  const { user, canResetPassword } = useCurrentUser();
  const dispatch = useAppDispatch();
  const [isCodeSent, setIsCodeSent] = useState(false);
  if (isCodeSent && !canResetPassword) {
    return (
      <SignInCodeForm
        email={user.email}
        submitLabel="Continue"
        onVerified={() => dispatch(invalidateQueries())}
      />
    );
  }
  return <PasswordForm onCodeSent={() => setIsCodeSent(true)} />;
}
