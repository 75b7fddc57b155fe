import {
  ACCOUNT_DELETION_PATH,
  ACCOUNT_DELETION_WARNINGS,
  BOARD_MEMBER_DELETION_WARNING,
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  EMAIL_DELETION_WARNING,
  emailCodeField,
  emailField,
} from '@hoa/contract';
import * as v from 'valibot';
import type { Context } from '../../../context';
import { HttpError } from '../../../errors';
import type { Route } from '../../../http/route';
import { parseRequest } from '../../../http/validation';
import { definePage } from '../../../pages/page';
import { compileTemplate, renderMessagePage, type PageView } from '../../../pages/templates';
import { limitAttemptsByAddress } from '../auth';
import { deleteAccountByCode, sendDeletionCode } from './account-deletion';

interface FormState {
  step: 'email' | 'code';
  email: string;
  code?: string;
  error?: HttpError;
}

const FORM_CONTENT = {
  title: 'Delete your account',
  warnings: ACCOUNT_DELETION_WARNINGS,
  emailWarning: EMAIL_DELETION_WARNING,
  boardMemberWarning: BOARD_MEMBER_DELETION_WARNING,
  codeLength: EMAIL_CODE_LENGTH,
  codeLifetimeMinutes: EMAIL_CODE_LIFETIME_MINUTES,
  path: ACCOUNT_DELETION_PATH,
};

/** Each step validates its own fields, so that an error keeps the form. Only the second step posts `code`. */
const submissionSchema = v.object({ email: v.optional(v.string(), ''), code: v.optional(v.string()) });
type Submission = v.InferOutput<typeof submissionSchema>;

const renderTemplate = compileTemplate<FormState & typeof FORM_CONTENT & { supportsOnlinePayments: boolean }>(
  new URL('delete-account.eta', import.meta.url),
);

function renderForm({ paymentProcessor }: Context, state: FormState): PageView {
  const view = renderTemplate({
    ...FORM_CONTENT,
    ...state,
    supportsOnlinePayments: paymentProcessor !== null,
  });
  return { ...view, statusCode: state.error?.statusCode };
}

async function submitEmail(context: Context, submission: Submission, ipAddress: string): Promise<PageView> {
  const { email } = parseRequest(v.object({ email: emailField }), submission);
  await sendDeletionCode(context, email, ipAddress);
  return renderForm(context, { step: 'code', email });
}

async function submitCode(context: Context, submission: Submission, ipAddress: string): Promise<PageView> {
  const { email, code } = parseRequest(v.object({ email: emailField, code: emailCodeField }), submission);
  await limitAttemptsByAddress(context, 'link-verify', ipAddress);
  if (await deleteAccountByCode(context, email, code)) {
    return renderMessagePage({
      title: 'Your account was deleted',
      message: 'You can remove the app from your phone. Ask your board how to pay your dues from now on.',
    });
  }
  return renderMessagePage({
    title: 'Nothing to delete',
    message: `No account has the address ${email}. To be taken off your association's list, ask your board.`,
    action: { label: 'Try another address', url: ACCOUNT_DELETION_PATH },
  });
}

export const deletionPages: Route[] = [
  definePage({ method: 'GET', url: ACCOUNT_DELETION_PATH }, (context) =>
    renderForm(context, { step: 'email', email: '' }),
  ),
  definePage(
    { method: 'POST', url: ACCOUNT_DELETION_PATH, request: submissionSchema },
    (context, { input, ipAddress }) => {
      const step = input.code === undefined ? 'email' : 'code';
      const submitStep = step === 'email' ? submitEmail : submitCode;
      return submitStep(context, input, ipAddress).catch((error: unknown) => {
        if (!(error instanceof HttpError)) {
          throw error;
        }
        return renderForm(context, { ...input, step, error });
      });
    },
  ),
];
