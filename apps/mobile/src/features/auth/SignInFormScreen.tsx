import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SubmitButton } from '../../components/forms/FormScreen';
import { ScrollScreen, useIsLargeText } from '../../ui';
import { SignInFormError, type SignInFormErrorProps } from './SignInFormError';

/** The layout of `FormScreen`, for a form whose response is a session. */
export function SignInFormScreen<Input extends FieldValues, Output>({
  form,
  unreachableHint,
  submitLabel,
  children,
}: SignInFormErrorProps<Input, Output> & { submitLabel: string; children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  const footer = (
    <>
      <SignInFormError form={form} unreachableHint={unreachableHint} />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
  return (
    <ScrollScreen gap="lg" footer={!isLargeText && footer}>
      {children}
      {isLargeText && footer}
    </ScrollScreen>
  );
}
