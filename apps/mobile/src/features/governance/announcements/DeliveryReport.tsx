import { formatCount, formatNumber, type AnnouncementDelivery } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { DeliveryPoller, formatHeldCount, HeldEmailsRow } from '../../../components/details/DeliveryStatus';
import { Banner, DetailRow, Footnote, RowGroup, Section } from '../../../ui';
import { UnreachedUnitRow } from './UnreachedUnitsScreen';

interface DeliveryReportProps {
  announcementId: string;
  /** Null until the server has resolved the recipients. */
  delivery: AnnouncementDelivery | null;
  onPoll: () => Promise<void>;
}

function SendingBanner({ onPoll }: Pick<DeliveryReportProps, 'onPoll'>): ReactNode {
  return (
    <>
      <DeliveryPoller onPoll={onPoll} />
      <Banner
        tone="info"
        icon={Send}
        title="Sending now"
        message="You can leave this screen while it goes out."
      />
    </>
  );
}

/** Formats `13 addresses`, or `4 of 13 addresses` while the rest are on their way. */
function formatProgress(sentCount: number, sendingCount: number, singular: string, plural?: string): string {
  const total = formatCount(sentCount + sendingCount, singular, plural);
  return sendingCount > 0 ? `${formatNumber(sentCount)} of ${total}` : total;
}

function DeliveryCounts({ delivery }: { delivery: AnnouncementDelivery }): ReactNode {
  const { emailCount, sendingEmailCount, heldEmailCount, failedEmailCount, deviceCount, sendingDeviceCount } =
    delivery;
  return (
    <RowGroup>
      <DetailRow
        label="By e-mail"
        value={formatProgress(emailCount, sendingEmailCount + heldEmailCount, 'address', 'addresses')}
      />
      {deviceCount + sendingDeviceCount > 0 && (
        <DetailRow label="By notification" value={formatProgress(deviceCount, sendingDeviceCount, 'phone')} />
      )}
      {delivery.mailedCount + delivery.toMailCount > 0 && (
        <DetailRow
          label="On paper"
          value={formatProgress(delivery.mailedCount, delivery.toMailCount, 'home')}
        />
      )}
      {failedEmailCount > 0 && (
        <DetailRow
          label="Couldn't be e-mailed"
          value={formatCount(failedEmailCount, 'address', 'addresses')}
        />
      )}
    </RowGroup>
  );
}

export function DeliveryReport({ announcementId, delivery, onPoll }: DeliveryReportProps): ReactNode {
  const navigation = useNavigation();
  if (delivery === null) {
    return <SendingBanner onPoll={onPoll} />;
  }
  const { heldEmailCount, unreachedUnitCount, unreachedUnits } = delivery;
  const isSending = delivery.sendingEmailCount + delivery.sendingDeviceCount > 0;
  const isComplete = !isSending && heldEmailCount === 0;
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('UnreachedUnits', { announcementId }),
  };
  return (
    <>
      {isSending && <SendingBanner onPoll={onPoll} />}
      {delivery.toMailCount > 0 && (
        <Banner
          tone="warning"
          icon={Mailbox}
          title={`${formatCount(delivery.toMailCount, 'paper copy is', 'paper copies are')} waiting.`}
          action={{ label: 'To mail', onPress: () => navigation.navigate('ToMail') }}
        />
      )}
      {heldEmailCount > 0 && <HeldEmailsRow title={formatHeldCount(heldEmailCount)} />}
      <Section title={isComplete ? 'Sent to' : 'So far'}>
        <DeliveryCounts delivery={delivery} />
        {isComplete && unreachedUnitCount === 0 && (
          <Footnote icon={CircleCheck}>It went to every unit.</Footnote>
        )}
      </Section>
      {unreachedUnitCount > 0 && (
        <Section
          title={`${formatCount(unreachedUnitCount, 'unit')} not reached`}
          action={unreachedUnitCount > unreachedUnits.length ? seeAllAction : undefined}
        >
          <RowGroup>
            {unreachedUnits.map((unit) => (
              <UnreachedUnitRow key={unit.id} unit={unit} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
