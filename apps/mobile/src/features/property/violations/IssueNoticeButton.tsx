import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import type { ButtonProps } from '../../../ui';

export function IssueNoticeButton(props: ButtonProps): ReactNode {
  return <OnlineButton icon={Send} offlineReason="Connect to the internet to issue a notice." {...props} />;
}
