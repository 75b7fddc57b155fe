import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { ApiError } from '../../../api/errors';
import { FormError } from '../../../components/forms/FormScreen';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { Banner } from '../../../ui';

const SERVER_UNREACHABLE_MESSAGE = "Can't sign in, retry";

/** A proxy answers with a 5xx status while the server is down. A failed e-mail has its own message. */
function isServerUnreachable({ status, code }: ApiError): boolean {
  return status === null || (status >= 500 && code !== 'email_unavailable');
}

/** Rethrows `error`, with `SERVER_UNREACHABLE_MESSAGE` when that applies. */
export function throwSignInError(error: unknown): never {
  throw error instanceof ApiError && isServerUnreachable(error)
    ? new ApiError(null, { code: 'unavailable', message: SERVER_UNREACHABLE_MESSAGE })
    : error;
}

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
