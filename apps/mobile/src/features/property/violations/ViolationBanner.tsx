import { getFineRefusal, isViolationOpen, type NoticeSummary, type Violation } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Mailbox from 'lucide-react-native/icons/mailbox';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui';

function getDeliveryWarning(
  violation: Violation,
  notice: NoticeSummary,
): { title: string; message: string } | undefined {
  const { status, fine } = violation;
  if (notice.deliveredOn === null && (notice.needsMailing || isViolationOpen(status))) {
    return {
      title: "The notice hasn't reached anyone.",
      message: "The owner's time starts when you mail it.",
    };
  }
  const isFineBlocked = status === 'escalated' && fine === null && getFineRefusal(violation) !== null;
  return notice.needsMailing || isFineBlocked
    ? {
        title: 'Nobody has opened the notice.',
        message: 'Mail it or hand it over. A fine has to wait for that.',
      }
    : undefined;
}

export function ViolationBanner({ violation }: { violation: Violation }): ReactNode {
  const navigation = useNavigation();
  const [notice] = violation.notices;
  if (violation.isFormerOwner) {
    return (
      <Banner
        tone="neutral"
        icon={House}
        title="This home has been sold."
        message="The record stays with the seller, and no more notices can be issued on it."
      />
    );
  }
  const warning = notice && getDeliveryWarning(violation, notice);
  if (notice === undefined || warning === undefined) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Mailbox}
      {...warning}
      action={{ label: 'Open', onPress: () => navigation.navigate('Letter', { letterId: notice.id }) }}
    />
  );
}
