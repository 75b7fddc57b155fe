import { endpoints } from '@hoa/contract';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { NameField } from '../../../components/forms/NameField';
import { useDiscardConfirmation } from '../../../components/forms/use-discard-confirmation';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { PrivacyPolicyButton } from '../../../components/people/PrivacyPolicyLinks';
import { useHasPendingLink } from '../../../navigation/AppLinkProvider';
import type { ScreenProps } from '../../../navigation/stack';
import { EmailField } from '../../../ui';
import { NewPasswordField } from './NewPasswordField';
import { SignInFormScreen } from './SignInFormScreen';
import { useSignIn } from './use-sign-in';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactNode {
  const isInvited = useHasPendingLink('join');
  const form = useSubmitForm({
    schema: endpoints.signUp.request,
    defaultValues: { name: '', email: route.params.email, password: '' },
    onSubmit: useSignIn(endpoints.signUp),
  });
  useDiscardConfirmation(form.formState.isDirty);
  return (
    <SignInFormScreen
      form={form}
      unreachableHint="We couldn't connect to create your account."
      submitLabel="Create account"
    >
      <StatusHeader
        icon={UserRound}
        title="First, about you"
        message={isInvited ? "Next, you'll pick your home." : 'Next, join your community or set one up.'}
      />
      <NameField control={form.control} name="name" label="Your name" onNext={() => form.setFocus('email')} />
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        hint="Use the address that your board has for you."
        autoComplete="email"
        // iOS saves the new password under the field with this content type.
        textContentType="username"
        onNext={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={form.submit}
      />
      <PrivacyPolicyButton />
    </SignInFormScreen>
  );
}
