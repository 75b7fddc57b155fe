import { endpoints, formatCents, MIN_ONLINE_PAYMENT_CENTS, type Autopay } from '@hoa/contract';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, Card, EmptyState, Section, Text } from '../../../ui';
import { AutopayDetails } from './AutopayDetails';
import { AutopayTerms } from './AutopayTerms';
import { useAutopayActions } from './use-autopay-actions';

function getUnavailableReason({ acceptsOnlinePayments, canEnroll }: Autopay): string | null {
  if (!canEnroll) {
    return 'Only an owner of this home can turn it on.';
  }
  return acceptsOnlinePayments ? null : 'You can turn it on once your board sets up online payments.';
}

export function AutopayScreen({ navigation, route }: ScreenProps<'Autopay'>): ReactNode {
  const { unitId } = route.params;
  const query = useEndpointQuery(endpoints.getAutopay, { unitId });
  const { saveMethodAction, disableAction, declineMessage } = useAutopayActions(unitId);

  function renderFooter(autopay: Autopay): ReactNode {
    return (
      getUnavailableReason(autopay) === null && (
        <>
          {declineMessage !== null && (
            <Banner tone="danger" title={declineMessage} message="Try another card or bank account." />
          )}
          <OnlineButton
            label={autopay.enrollment === null ? 'Agree and continue' : 'Change payment method'}
            variant={autopay.enrollment === null ? 'primary' : 'secondary'}
            offlineReason="Connect to the internet to change autopay."
            isLoading={saveMethodAction.isRunning}
            onPress={() => saveMethodAction.run(autopay)}
          />
        </>
      )
    );
  }

  function renderContent(autopay: Autopay): ReactNode {
    const { enrollment, excludedCents, canEnroll, unusablePaymentDetail } = autopay;
    const unavailableReason = getUnavailableReason(autopay);
    if (enrollment === null && unavailableReason !== null) {
      return <EmptyState icon={Repeat} tone="neutral" title="Autopay is off" message={unavailableReason} />;
    }
    return (
      <>
        {unusablePaymentDetail !== null && (
          <Banner
            tone="danger"
            title="Autopay has stopped"
            message={`${unusablePaymentDetail} can no longer be charged. Add another card or bank account to turn it back on.`}
          />
        )}
        {enrollment === null ? (
          <AutopayTerms autopay={autopay} />
        ) : (
          <AutopayDetails autopay={autopay} enrollment={enrollment} />
        )}
        {canEnroll && excludedCents >= MIN_ONLINE_PAYMENT_CENTS && (
          <Banner
            tone="warning"
            title={`You still owe ${formatCents(excludedCents)}`}
            message="Autopay won't pay this amount."
            action={{ label: 'Pay now', onPress: () => navigation.navigate('Pay', { unitId }) }}
          />
        )}
        <Section title={enrollment === null ? 'What you agree to' : 'The agreement'}>
          <Card>
            <Text variant="caption">{(enrollment ?? autopay).consentText}</Text>
          </Card>
        </Section>
        {enrollment !== null && (
          <OnlineButton
            label="Turn off autopay"
            variant="danger"
            offlineReason="Connect to the internet to turn it off."
            isLoading={disableAction.isRunning}
            onPress={() => disableAction.run(autopay)}
          />
        )}
      </>
    );
  }

  return (
    <QueryScreen query={query} subject="autopay" renderFooter={renderFooter}>
      {renderContent}
    </QueryScreen>
  );
}
