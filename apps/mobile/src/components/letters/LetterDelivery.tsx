import { formatDate, MAILING_METHOD_LABELS, type LetterBody, type MailingSummary } from '@hoa/contract';
import Mailbox from 'lucide-react-native/icons/mailbox';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Avatar, IconTile, Row, RowGroup, Text } from '../../ui';
import { DeliveryBadge } from '../details/DeliveryStatus';

function describeChannels({ isOnApp, hasEmail }: LetterBody['recipients'][number]): string {
  if (isOnApp) {
    return hasEmail ? 'In the app and by e-mail' : 'In the app';
  }
  return hasEmail ? 'By e-mail' : 'No working e-mail, and not on the app';
}

interface LetterDeliveryProps {
  recipients: LetterBody['recipients'];
  mailings?: MailingSummary[];
  onMailingPress?: (mailingId: string) => void;
}

/** Who gets a letter, and how. */
export function LetterDelivery({
  recipients,
  mailings = [],
  onMailingPress,
}: LetterDeliveryProps): ReactNode {
  return (
    <RowGroup>
      {recipients.length === 0 && <Row title="No owner listed" leading={<IconTile icon={UserRound} />} />}
      {recipients.map((recipient, index) => (
        <Row
          key={index}
          title={recipient.name}
          subtitle={describeChannels(recipient)}
          leading={<Avatar name={recipient.name} />}
          trailing={recipient.hasEmail && <DeliveryBadge status={recipient.emailStatus} />}
        />
      ))}
      {mailings.map(({ id, method, mailedOn, trackingNumber }) => (
        <Row
          key={id}
          title={MAILING_METHOD_LABELS[method]}
          subtitle={`Sent ${formatDate(mailedOn, 'medium')}`}
          leading={<IconTile icon={Mailbox} tone="primary" />}
          onPress={() => onMailingPress?.(id)}
        >
          {trackingNumber !== '' && (
            <Text variant="caption" color="textMuted">
              {trackingNumber}
            </Text>
          )}
        </Row>
      ))}
    </RowGroup>
  );
}
