import { formatInstant, type RequestDetail } from '@hoa/contract';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { OnlineButton } from '../../components/OnlineButton';
import { useIsOnline } from '../../services';
import { useMembership } from '../../session/contexts';
import { Button, ButtonRow, Card, Footnote, Text } from '../../ui';
import { useStatusChange } from './use-status-change';

const OFFLINE_REASON = 'Connect to change the status.';

function ResolvedActions({ request, closesAt }: { request: RequestDetail; closesAt: string }): ReactNode {
  const isOnline = useIsOnline();
  const closingDate = formatInstant(closesAt, useMembership().timeZone, 'short');
  const confirmProps = useStatusChange(request, 'confirm');
  const reopenProps = useStatusChange(request, 'reopen');
  if (confirmProps === undefined || reopenProps === undefined) {
    return <Footnote>This closes on {closingDate}, unless whoever reported it reopens it.</Footnote>;
  }
  return (
    <Card>
      <Text role="heading" variant="heading">
        Is it fixed?
      </Text>
      <Text variant="caption" color="textMuted">
        If you do nothing, this request closes on {closingDate}.
      </Text>
      <ButtonRow>
        <Button
          label="No, reopen"
          variant="secondary"
          isDisabled={!isOnline || confirmProps.isLoading}
          {...reopenProps}
        />
        <Button label="Yes, close it" isDisabled={!isOnline || reopenProps.isLoading} {...confirmProps} />
      </ButtonRow>
      {!isOnline && <Footnote icon={CloudOff}>{OFFLINE_REASON}</Footnote>}
    </Card>
  );
}

/** The next step that the user can take: the board advances a request, and its creator confirms or reopens it. */
export function StatusActions({ request }: { request: RequestDetail }): ReactNode {
  const startProps = useStatusChange(request, 'start');
  const resolveProps = useStatusChange(request, 'resolve');
  return (
    <>
      {startProps && (
        <OnlineButton label="Start work" icon={Wrench} offlineReason={OFFLINE_REASON} {...startProps} />
      )}
      {resolveProps && (
        <OnlineButton label="Mark resolved" icon={Check} offlineReason={OFFLINE_REASON} {...resolveProps} />
      )}
      {request.closesAt !== null && <ResolvedActions request={request} closesAt={request.closesAt} />}
    </>
  );
}
