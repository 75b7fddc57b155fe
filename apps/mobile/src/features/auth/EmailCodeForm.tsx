import {
  endpoints,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LINK_LIFETIME_MINUTES,
  signInCodeField,
} from '@hoa/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { callPublicEndpoint } from '../../api/http';
import { CodeField } from '../../components/forms/CodeField';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { StatusHeader } from '../../components/StatusHeader';
import { useAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import { useServices } from '../../services';
import { useSessionManager } from '../../session/contexts';
import { ActionPrompt } from './ActionPrompt';
import { SignInFormScreen } from './SignInFormScreen';
import { useLinkVerification } from './use-link-verification';

const codeFormSchema = v.object({ code: signInCodeField });

interface EmailCodeFormProps {
  /** The address to which a code has been sent. */
  email: string;
  submitLabel: string;
  onVerified?: () => void;
  children?: ReactNode;
}

export function EmailCodeForm({ email, submitLabel, onVerified, children }: EmailCodeFormProps): ReactNode {
  const services = useServices();
  const { startSession } = useSessionManager();
  const { showSuccess } = useFeedback();
  const verifyLink = useLinkVerification();
  const form = useSubmitForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      await startSession(await verifyLink({ email, code }));
      onVerified?.();
    },
  });
  const resendAction = useAction(async () => {
    await callPublicEndpoint(services, endpoints.requestSignInLink, { email });
    form.resetField('code');
    showSuccess('Sent. Use the code in the newest e-mail.');
  });
  return (
    <SignInFormScreen form={form} submitLabel={submitLabel}>
      <StatusHeader
        icon={Mail}
        title="Check your e-mail"
        message={`We sent a code to ${email}. Type it here, or tap the link in the e-mail.`}
      />
      <CodeField
        control={form.control}
        name="code"
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        hint={`It works for ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes. Check your spam folder too.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <ActionPrompt
        question="Nothing yet?"
        label="Send a new code"
        isLoading={resendAction.isRunning}
        onPress={resendAction.run}
      />
      {children}
    </SignInFormScreen>
  );
}
