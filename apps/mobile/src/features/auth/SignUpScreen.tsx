import { endpoints, NEW_PASSWORD_HINT } from '@hoa/contract';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { EmailField, PasswordField, TextField, TitleBlock } from '../../ui';
import { useSignIn } from './use-sign-in';

export function SignUpScreen(): ReactNode {
  const form = useSubmitForm({
    schema: endpoints.signUp.request,
    defaultValues: { name: '', email: '', password: '' },
    onSubmit: useSignIn(endpoints.signUp),
  });
  return (
    <FormScreen form={form} submitLabel="Create account">
      <TitleBlock title="First, about you" subtitle="Next you can join your community or set up a new one." />
      <TextField
        control={form.control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onNext={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        hint="Use the address that your board has for you."
        autoComplete="email"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
