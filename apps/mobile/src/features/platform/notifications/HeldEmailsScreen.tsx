import {
  describeEmailLimit,
  endpoints,
  formatInstant,
  formatNumber,
  NOTIFICATION_KIND_LABELS,
  type HeldEmails,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { ActionRow } from '../../../components/actions/ActionRow';
import { DeliveryPoller, formatHeldCount } from '../../../components/details/DeliveryStatus';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { getEmailUrl } from '../../../components/people/contact-urls';
import { useEmailVerification } from '../../../components/people/use-email-verification';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { StatusSkeleton } from '../../../components/screens/StatusSkeleton';
import { useServices } from '../../../services';
import { useCurrentUser, useMembership } from '../../../session/contexts';
import { DetailRow, EmptyState, Footnote, IconTile, Row, RowGroup, Section } from '../../../ui';

function OperatorRow({
  operatorName,
  operatorEmail,
}: Pick<HeldEmails, 'operatorName' | 'operatorEmail'>): ReactNode {
  const { links } = useServices();
  const { communityId, communityName } = useMembership();
  const title = `Ask ${operatorName ?? 'whoever runs HOA Board for you'}`;
  if (operatorEmail === null) {
    return (
      <Row
        leading={<IconTile icon={LifeBuoy} tone="primary" />}
        title={title}
        subtitle="With your invite code, they can end the limit"
      />
    );
  }
  const subject = encodeURIComponent(`Please lift the e-mail limit of ${communityName}`);
  const body = encodeURIComponent(`Community id: ${communityId}`);
  return (
    <ActionRow
      icon={LifeBuoy}
      tone="primary"
      title={title}
      subtitle={`Write to ${operatorEmail} to end the limit`}
      hasChevron
      onPress={() => links.openUrl(`${getEmailUrl(operatorEmail)}?subject=${subject}&body=${body}`)}
    />
  );
}

function ReleaseOptions({ heldEmails }: { heldEmails: HeldEmails }): ReactNode {
  const { verifiedDailyLimit } = heldEmails;
  const navigation = useNavigation();
  const { supportsOnlinePayments } = useCurrentUser();
  const startVerification = useEmailVerification();
  return (
    <Section title="Send them sooner">
      <RowGroup>
        {verifiedDailyLimit !== null && (
          <ActionRow
            icon={MailCheck}
            tone="primary"
            title="Verify your e-mail address"
            subtitle={`Raises the limit to ${formatNumber(verifiedDailyLimit)} a day`}
            hasChevron
            onPress={startVerification}
          />
        )}
        {supportsOnlinePayments && (
          <Row
            leading={<IconTile icon={Landmark} tone="primary" />}
            title="Set up online payments"
            subtitle="Ends the limit once Stripe approves"
            onPress={() => navigation.navigate('OnlinePayments')}
          />
        )}
        <OperatorRow {...heldEmails} />
      </RowGroup>
    </Section>
  );
}

function HeldEmailDetails({
  heldEmails,
  onPoll,
}: {
  heldEmails: HeldEmails;
  onPoll: () => Promise<void>;
}): ReactNode {
  const { heldCount, dailyLimit, exhaustedUntil, kinds } = heldEmails;
  const { timeZone } = useMembership();
  const releaseText =
    exhaustedUntil === null
      ? 'More are about to go out.'
      : `Nothing is lost: more go out ${formatInstant(exhaustedUntil, timeZone, 'weekdayTime')}.`;
  return (
    <>
      <StatusHeader
        icon={MailWarning}
        tone="warning"
        title={formatHeldCount(heldCount)}
        message={`${describeEmailLimit(heldEmails)} ${releaseText}`}
      />
      {exhaustedUntil === null && <DeliveryPoller onPoll={onPoll} />}
      {dailyLimit !== null && <ReleaseOptions heldEmails={heldEmails} />}
      <Section title="On hold">
        <RowGroup>
          {kinds.map(({ kind, heldCount: kindCount }) => (
            <DetailRow key={kind} label={NOTIFICATION_KIND_LABELS[kind]} value={formatNumber(kindCount)} />
          ))}
        </RowGroup>
        <Footnote>
          Receipts and notices go out first. Communities started by the same person share one limit.
        </Footnote>
      </Section>
    </>
  );
}

export function HeldEmailsScreen(): ReactNode {
  const query = useEndpointQuery(endpoints.getHeldEmails, {});
  return (
    <QueryScreen query={query} subject="e-mails on hold" skeleton={<StatusSkeleton />}>
      {(heldEmails) =>
        heldEmails.heldCount === 0 ? (
          <EmptyState
            icon={MailCheck}
            title="No e-mails are on hold."
            message={describeEmailLimit(heldEmails)}
          />
        ) : (
          <HeldEmailDetails heldEmails={heldEmails} onPoll={query.refresh} />
        )
      }
    </QueryScreen>
  );
}
