import { formatInstant, type RequestDetail } from '@hoa/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { Banner, Button, ButtonRow, Card, Text } from '../../../ui';
import { STATUS_OFFLINE_REASON, useReasonForm, useStatusChange } from './use-status-change';

interface ResolutionPromptProps {
  request: RequestDetail;
  closesAt: string;
}

/** Asks the requester of a resolved request to confirm or reopen it, and tells others when it closes. */
export function ResolutionPrompt({ request, closesAt }: ResolutionPromptProps): ReactNode {
  const isOnline = useIsOnline();
  const closingDate = formatInstant(closesAt, useMembership().timeZone, 'short');
  const confirmProps = useStatusChange(request, 'confirm');
  const reopenProps = useStatusChange(request, 'reopen');
  const openUndoForm = useReasonForm(request, 'undo_resolve');
  if (confirmProps === undefined || reopenProps === undefined) {
    return (
      <Banner
        tone="primary"
        icon={CircleCheck}
        title={`Resolved. It closes on ${closingDate}.`}
        message="Until then, whoever reported it can reopen it."
        action={openUndoForm && { label: 'Undo', onPress: openUndoForm }}
      />
    );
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
      <OfflineNote>{STATUS_OFFLINE_REASON}</OfflineNote>
    </Card>
  );
}
