import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormLayout } from '../../../components/forms/FormLayout';
import { SubmitButton } from '../../../components/forms/FormScreen';
import { SignInFormError, type SignInFormErrorProps } from './SignInFormError';

/** Like `FormScreen`, for a form whose response is a session. */
export function SignInFormScreen<Input extends FieldValues, Output>({
  form,
  unreachableHint,
  submitLabel,
  children,
}: SignInFormErrorProps<Input, Output> & { submitLabel: string; children: ReactNode }): ReactNode {
  const footer = (
    <>
      <SignInFormError form={form} unreachableHint={unreachableHint} />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
  return <FormLayout footer={footer}>{children}</FormLayout>;
}
