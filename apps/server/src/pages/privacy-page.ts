import { ACCOUNT_DELETION_PATH, PRIVACY_POLICY_PATH } from '@hoa/contract';
import { definePage } from './page';
import { compileTemplate } from './templates';

interface PrivacyPage {
  title: string;
  operatorName: string;
  operatorEmail: string | undefined;
  accountDeletionPath: string;
  supportsOnlinePayments: boolean;
}

const renderPrivacyPage = compileTemplate<PrivacyPage>(new URL('privacy.eta', import.meta.url));

/** Update `privacy.eta` with every change to what is stored, who receives it or what outlasts an account. */
export const privacyPage = definePage(
  { method: 'GET', url: PRIVACY_POLICY_PATH },
  ({ settings, paymentProcessor }) =>
    renderPrivacyPage({
      title: 'Privacy policy',
      operatorName: settings.operatorName ?? `the owner of ${new URL(settings.publicUrl).hostname}`,
      operatorEmail: settings.operatorEmail,
      accountDeletionPath: ACCOUNT_DELETION_PATH,
      supportsOnlinePayments: paymentProcessor !== null,
    }),
);
