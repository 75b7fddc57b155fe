import { endpoints, STRIPE_DASHBOARD_URL, type PaymentOnboardingStatus } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Receipt from 'lucide-react-native/icons/receipt';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentProps, ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { IconRows } from '../../../components/rows/IconRows';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { StatusSkeleton } from '../../../components/screens/StatusSkeleton';
import { useServices } from '../../../services';
import { Banner, Footnote, Section } from '../../../ui';
import { PaymentMethodChoice } from './PaymentMethodChoice';

const OFFLINE_REASON = 'Connect to the internet to open Stripe.';

const HEADERS: Record<PaymentOnboardingStatus, ComponentProps<typeof StatusHeader>> = {
  not_started: {
    icon: Landmark,
    title: 'Accept online payments',
    message:
      "Connect the association's bank account through Stripe. Until then, owners are asked to pay by check.",
  },
  incomplete: {
    icon: Landmark,
    tone: 'warning',
    title: 'Stripe needs more details',
    message: 'Pick up where you left off. Until then, owners are asked to pay by check.',
  },
  in_review: {
    icon: Clock,
    tone: 'info',
    title: 'Stripe is checking your details',
    message: 'Online payments turn on by themselves once that is done.',
  },
  active: {
    icon: Check,
    title: 'Online payments are on',
    message: 'Owners can pay from their bill or in the app, or set up autopay.',
  },
};

const REQUIREMENTS = [
  { icon: FileText, title: 'Tax ID (EIN)', subtitle: "And the association's legal name" },
  { icon: Landmark, title: 'Bank account', subtitle: 'Where dues should be deposited' },
  { icon: UserRound, title: 'Your own ID', subtitle: 'Stripe verifies one board member' },
];

const FEATURES = [
  { icon: Landmark, title: 'Straight to the association', subtitle: 'Stripe deposits payments in your bank' },
  { icon: Receipt, title: 'Recorded for you', subtitle: 'And the owner gets a receipt' },
];

export function OnlinePaymentsScreen(): ReactNode {
  const { links } = useServices();
  const query = useEndpointQuery(endpoints.getPaymentAccount, {});
  const createOnboardingLink = useEndpointMutation(endpoints.createOnboardingLink);
  const onboardingAction = useAction(async () =>
    links.openUrl((await createOnboardingLink({})).onboardingUrl),
  );
  const dashboardAction = useAction(() => links.openUrl(STRIPE_DASHBOARD_URL));
  const needsDetails = query.data?.status === 'not_started' || query.data?.status === 'incomplete';

  function renderFooter({ status }: { status: PaymentOnboardingStatus }): ReactNode {
    return needsDetails ? (
      <OnlineButton
        label={status === 'not_started' ? 'Connect bank account' : 'Finish setting up'}
        offlineReason={OFFLINE_REASON}
        isLoading={onboardingAction.isRunning}
        onPress={onboardingAction.run}
      />
    ) : (
      <OnlineButton
        label="Open Stripe dashboard"
        icon={ExternalLink}
        variant="secondary"
        offlineReason={OFFLINE_REASON}
        onPress={dashboardAction.run}
      />
    );
  }

  return (
    <QueryScreen
      query={query}
      subject="online payments"
      skeleton={<StatusSkeleton />}
      renderFooter={renderFooter}
    >
      {({ status, acceptsBankPayments, paymentMethods }) => (
        <>
          <StatusHeader {...HEADERS[status]} />
          {status === 'active' && !acceptsBankPayments && (
            <Banner
              tone="warning"
              title={
                paymentMethods.includes('card')
                  ? 'Owners can only pay by card for now'
                  : "Owners can't pay online until you take cards"
              }
              message="Stripe hasn't approved bank payments. Its dashboard shows what it still needs."
            />
          )}
          {status === 'active' && <PaymentMethodChoice savedMethods={paymentMethods} />}
          <Section title={needsDetails ? 'Have these ready' : 'How it works'}>
            <IconRows rows={needsDetails ? REQUIREMENTS : FEATURES} />
            <Footnote>Stripe takes its fee out of each payment. Owners pay nothing extra.</Footnote>
          </Section>
        </>
      )}
    </QueryScreen>
  );
}
