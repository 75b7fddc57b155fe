import {
  describePaymentMethods,
  endpoints,
  formatCents,
  formatCount,
  formatDate,
  formatDueDay,
  getGracePeriodDays,
  getStateLimits,
  listOfferedMethods,
  ONLINE_PAYMENT_METHODS,
  type Community,
  type EndpointResponse,
  type PaymentOnboardingStatus,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { useCurrentUser } from '../../../session/contexts';
import { IconTile, Row, RowGroup, Section } from '../../../ui';

const PAYMENT_STATUS_TEXTS: Record<PaymentOnboardingStatus, string> = {
  not_started: "Connect the HOA's bank account",
  incomplete: 'Setup is not finished',
  in_review: 'Being reviewed',
  active: 'On for cards and bank accounts',
};

function describeSchedule({ billingPeriodMonths, dueDay, nextDueDate }: Community): string {
  const frequency = billingPeriodMonths === 1 ? 'Monthly' : `Every ${billingPeriodMonths} months`;
  return `${frequency} on the ${formatDueDay(dueDay)} · Next ${formatDate(nextDueDate, 'short')}`;
}

function describeLateFee(community: Community): string {
  const { lateFeeCents } = community;
  if (lateFeeCents === 0) {
    return 'No late fee';
  }
  const gracePeriodDays = getGracePeriodDays(community);
  const isLimited = lateFeeCents > (getStateLimits(community).late_fee?.flatCents ?? Infinity);
  const lateness = gracePeriodDays === 0 ? 'late' : `over ${formatCount(gracePeriodDays, 'day')} late`;
  return `${isLimited ? 'Up to ' : ''}${formatCents(lateFeeCents)} when ${lateness}`;
}

function describeOnlinePayments({
  status,
  acceptsBankPayments,
  paymentMethods,
}: EndpointResponse<typeof endpoints.getPaymentAccount>): string {
  const offeredMethods = listOfferedMethods({ acceptsBankPayments, paymentMethods });
  if (status !== 'active' || offeredMethods.length === ONLINE_PAYMENT_METHODS.length) {
    return PAYMENT_STATUS_TEXTS[status];
  }
  return offeredMethods.length === 0
    ? 'Waiting for Stripe to approve bank payments'
    : `On for ${describePaymentMethods(offeredMethods)}`;
}

function OnlinePaymentsRow(): ReactNode {
  const navigation = useNavigation();
  const processorAccount = useEndpointQuery(endpoints.getPaymentAccount, {}).data;
  return (
    <Row
      leading={<IconTile icon={Landmark} tone="primary" />}
      title="Online payments"
      subtitle={processorAccount && describeOnlinePayments(processorAccount)}
      onPress={() => navigation.navigate('OnlinePayments')}
    />
  );
}

export function DuesSection({ community }: { community: Community }): ReactNode {
  const navigation = useNavigation();
  const { supportsOnlinePayments } = useCurrentUser();
  return (
    <Section title="Dues">
      <RowGroup>
        <Row
          leading={<IconTile icon={Calendar} tone="primary" />}
          title="Due day"
          subtitle={describeSchedule(community)}
          onPress={() => navigation.navigate('BillingSettings')}
        />
        <Row
          leading={<IconTile icon={AlarmClock} tone="primary" />}
          title="Late fee"
          subtitle={describeLateFee(community)}
          onPress={() => navigation.navigate('BillingSettings')}
        />
        <Row
          leading={<IconTile icon={ChartPie} tone="primary" />}
          title="Shares"
          subtitle="If homes pay by percentage"
          onPress={() => navigation.navigate('Shares')}
        />
        <Row
          leading={<IconTile icon={Banknote} tone="primary" />}
          title="Paying by check"
          subtitle={
            community.checkInstructions === '' ? 'Say where checks go' : 'Your instructions for owners'
          }
          onPress={() => navigation.navigate('CommunityEditor', { focusedField: 'checkInstructions' })}
        />
        {supportsOnlinePayments && <OnlinePaymentsRow />}
      </RowGroup>
    </Section>
  );
}
