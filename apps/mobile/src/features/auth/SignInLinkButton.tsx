import { endpoints, type EndpointRequest } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { callPublicEndpoint } from '../../api/http';
import type { SubmitForm } from '../../components/forms/use-submit-form';
import { useAction } from '../../components/use-action';
import { useServices } from '../../services';
import { Button } from '../../ui';
import { throwSignInError } from './sign-in-error';

type SignInValues = EndpointRequest<typeof endpoints.signIn>;

/** Sends a link to the address in `form`. */
export function SignInLinkButton({ form }: { form: SubmitForm<SignInValues, SignInValues> }): ReactNode {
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
    <Button
      label="E-mail me a sign-in link"
      icon={Mail}
      variant="secondary"
      isLoading={sendLinkAction.isRunning}
      onPress={sendLinkAction.run}
    />
  );
}
