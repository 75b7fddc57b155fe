import type { RequestDetail } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { STATUS_OFFLINE_REASON, useStatusChange } from './use-status-change';

/** The board's next step on an open request. It renders nothing for anyone else. */
export function StatusButton({ request }: { request: RequestDetail }): ReactNode {
  const startProps = useStatusChange(request, 'start');
  const resolveProps = useStatusChange(request, 'resolve');
  if (startProps) {
    return (
      <OnlineButton label="Start work" icon={Wrench} offlineReason={STATUS_OFFLINE_REASON} {...startProps} />
    );
  }
  return (
    resolveProps && (
      <OnlineButton
        label="Mark resolved"
        icon={Check}
        offlineReason={STATUS_OFFLINE_REASON}
        {...resolveProps}
      />
    )
  );
}
