import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { OnlineButton } from '../../components/OnlineButton';
import type { ButtonProps } from '../../ui';

export function IssueNoticeButton(props: Omit<ButtonProps, 'label'> & { label?: string }): ReactNode {
  return (
    <OnlineButton
      label="Issue notice"
      icon={Send}
      offlineReason="Connect to the internet to issue a notice."
      {...props}
    />
  );
}
