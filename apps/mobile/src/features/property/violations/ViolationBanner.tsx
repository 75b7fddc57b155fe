import type { Violation } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Mailbox from 'lucide-react-native/icons/mailbox';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui';

export function ViolationBanner({ violation }: { violation: Violation }): ReactNode {
  const navigation = useNavigation();
  const notice = violation.notices.find(({ needsMailing }) => needsMailing);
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
  if (notice === undefined) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Mailbox}
      title="The notice hasn't reached anyone."
      message="Print it and mail it."
      action={{ label: 'Open', onPress: () => navigation.navigate('Notice', { noticeId: notice.id }) }}
    />
  );
}
