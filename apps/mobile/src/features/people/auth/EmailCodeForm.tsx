import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES, emailCodeField, endpoints } from '@hoa/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { callPublicEndpoint } from '../../../api/http';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { CodeField } from '../../../components/forms/CodeField';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useServices } from '../../../services';
import { useSessionManager } from '../../../session/contexts';
import { VStack } from '../../../ui';
import { ActionPrompt } from './ActionPrompt';
import { SignInFormScreen } from './SignInFormScreen';
import { useLinkVerification } from './use-sign-in-link';

const codeFormSchema = v.object({ code: emailCodeField });

interface EmailCodeFormProps {
  message: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  children?: ReactNode;
}

/** Takes a code that has been e-mailed, and offers to send another. */
export function EmailCodeForm({
  message,
  submitLabel,
  onSubmit,
  onResend,
  children,
}: EmailCodeFormProps): ReactNode {
  const { showSuccess } = useFeedback();
  const form = useSubmitForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });
  const resendAction = useAction(async () => {
    await onResend();
    form.resetField('code');
    showSuccess('Sent. Use the code in the newest e-mail.');
  });
  return (
    <SignInFormScreen form={form} submitLabel={submitLabel}>
      <StatusHeader icon={Mail} title="Check your e-mail" message={message} />
      <CodeField
        control={form.control}
        name="code"
        label={`${EMAIL_CODE_LENGTH}-digit code`}
        hint={`It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Check your spam folder too.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <VStack>
        <ActionPrompt
          question="Nothing yet?"
          label="Send a new code"
          isLoading={resendAction.isRunning}
          onPress={resendAction.run}
        />
        {children}
      </VStack>
    </SignInFormScreen>
  );
}

interface SignInCodeFormProps extends Pick<EmailCodeFormProps, 'submitLabel' | 'children'> {
  /** The address to which a sign-in link has been sent. */
  email: string;
  onVerified?: () => void;
}

/** An `EmailCodeForm` whose code signs in, and so verifies the address. */
export function SignInCodeForm({ email, onVerified, ...formProps }: SignInCodeFormProps): ReactNode {
  const services = useServices();
  const { startSession } = useSessionManager();
  const verifyLink = useLinkVerification();

  async function signIn(code: string): Promise<void> {
    await startSession(await verifyLink({ email, code }));
    onVerified?.();
  }

  return (
    <EmailCodeForm
      message={`We sent a code to ${email}. Type it here, or tap the link in the e-mail.`}
      onSubmit={signIn}
      onResend={() => callPublicEndpoint(services, endpoints.requestSignInLink, { email })}
      {...formProps}
    />
  );
}
