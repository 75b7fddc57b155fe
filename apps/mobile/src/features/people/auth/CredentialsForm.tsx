import { endpoints, type EndpointRequest } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { callPublicEndpoint } from '../../../api/http';
import { useAction } from '../../../components/actions/use-action';
import { SubmitButton } from '../../../components/forms/FormScreen';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { useServices } from '../../../services';
import { Button, EmailField, PasswordField, VStack } from '../../../ui';
import { SignInFormError, throwSignInError } from './SignInFormError';

type SignInValues = EndpointRequest<typeof endpoints.signIn>;

export function CredentialsForm({ form }: { form: SubmitForm<SignInValues, SignInValues> }): ReactNode {
  const navigation = useNavigation();
  const services = useServices();
  const sendLinkAction = useAction(async () => {
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true })) {
      const email = form.getValues('email').trim();
      await callPublicEndpoint(services, endpoints.requestSignInLink, { email }).catch(throwSignInError);
      navigation.navigate('SignInCode', { email });
    }
  });
  return (
    <VStack gap="lg">
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        autoComplete="username"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="Forgot it? Use a sign-in link instead."
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <SignInFormError form={form} />
      <VStack gap="md">
        <SubmitButton form={form} label="Sign in" />
        <Button
          label="E-mail me a sign-in link"
          icon={Mail}
          variant="secondary"
          isLoading={sendLinkAction.isRunning}
          onPress={sendLinkAction.run}
        />
      </VStack>
    </VStack>
  );
}
