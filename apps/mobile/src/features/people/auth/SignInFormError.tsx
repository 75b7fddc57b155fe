import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { FormError } from '../../../components/forms/FormScreen';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { Banner } from '../../../ui';
import { SERVER_UNREACHABLE_MESSAGE } from './sign-in-error';

export interface SignInFormErrorProps<Input extends FieldValues, Output> {
  form: SubmitForm<Input, Output>;
  unreachableHint?: string;
}

/** Like `FormError`, and shows `unreachableHint` under `SERVER_UNREACHABLE_MESSAGE`. */
export function SignInFormError<Input extends FieldValues, Output>({
  form,
  unreachableHint = 'Check your connection, or wait a moment.',
}: SignInFormErrorProps<Input, Output>): ReactNode {
  const message = useFormState({ control: form.control }).errors.root?.message;
  if (message !== SERVER_UNREACHABLE_MESSAGE) {
    return <FormError form={form} />;
  }
  return <Banner tone="danger" title={message} message={unreachableHint} />;
}
