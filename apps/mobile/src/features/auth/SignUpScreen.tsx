import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { NameField } from '../../components/forms/NameField';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { EmailField, TitleBlock } from '../../ui';
import { NewPasswordField } from './NewPasswordField';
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
      <NameField
        control={form.control}
        name="name"
        label="Your name"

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
      <NewPasswordField
        control={form.control}
        name="password"
        label="Password"

        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
