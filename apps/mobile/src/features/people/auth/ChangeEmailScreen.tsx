import { endpoints, type EndpointRequest } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactNode } from 'react';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FORCED_GO_BACK, useDiscardConfirmation } from '../../../components/forms/use-discard-confirmation';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useAndroidBack } from '../../../components/screens/use-android-back';
import { useCurrentUser } from '../../../session/contexts';
import { EmailField, PasswordField } from '../../../ui';
import { ActionPrompt } from './ActionPrompt';
import { EmailCodeForm } from './EmailCodeForm';

interface CodeStepProps {
  email: string;
  onResend: () => Promise<void>;
  onEdit: () => void;
}

function CodeStep({ email, onResend, onEdit }: CodeStepProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const confirmEmailChange = useEndpointMutation(endpoints.confirmEmailChange);
  useDiscardConfirmation(true);
  useAndroidBack(onEdit);

  async function confirmChange(code: string): Promise<void> {
    await confirmEmailChange({ email, code });
    showSuccess('E-mail address changed.');
    navigation.dispatch(FORCED_GO_BACK);
  }

  return (
    <EmailCodeForm
      message={`We sent a code to ${email}. Type it here to change your address.`}
      submitLabel="Change my e-mail"
      onSubmit={confirmChange}
      onResend={onResend}
    >
      <ActionPrompt question="Wrong address?" label="Correct it" onPress={onEdit} />
    </EmailCodeForm>
  );
}

export function ChangeEmailScreen(): ReactNode {
  const { user } = useCurrentUser();
  const requestEmailChange = useEndpointCall(endpoints.requestEmailChange);
  const [sentRequest, setSentRequest] = useState<EndpointRequest<typeof endpoints.requestEmailChange>>();
  const form = useSubmitForm({
    schema: endpoints.requestEmailChange.request,
    defaultValues: { email: '', password: '' },
    async onSubmit(request) {
      await requestEmailChange(request);
      setSentRequest(request);
    },
  });

  function resumeEditing(): void {
    // Clears the submitted state, so that leaving the form asks before discarding again.
    form.reset(undefined, { keepValues: true, keepDirty: true, keepDefaultValues: true });
    setSentRequest(undefined);
  }

  if (sentRequest !== undefined) {
    return (
      <CodeStep
        email={sentRequest.email}
        onResend={() => requestEmailChange(sentRequest)}
        onEdit={resumeEditing}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="E-mail me a code"
      offlineReason="Connect to the internet to get a code."
    >
      <StatusHeader
        icon={AtSign}
        title="Use another address"
        message={`Your current one is ${user.email}.`}
      />
      <EmailField
        control={form.control}
        name="email"
        label="New e-mail"
        hint="Bills and notices that go to your old address will go here instead."
        autoComplete="email"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Your password"
        hint="Forgot it? Choose a new one in Settings first."
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
