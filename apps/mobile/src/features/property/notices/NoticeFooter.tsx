import { endpoints, formatInstant, type Notice } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { Button, ButtonRow, Footnote } from '../../../ui';

function RecipientActions({ notice }: { notice: Notice }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { timeZone } = useMembership();
  const { showSuccess } = useFeedback();
  const { id: noticeId, acknowledgedAt } = notice;
  const acknowledgeNotice = useEndpointMutation(endpoints.acknowledgeNotice);
  const acknowledgeAction = useAction(async () => {
    await acknowledgeNotice({ noticeId });
    showSuccess('The board can see that you received this.');
  });
  return (
    <>
      <OfflineNote>Connect to the internet to answer the board.</OfflineNote>
      {isOnline && (
        <Footnote align="center">
          {acknowledgedAt === null
            ? 'Acknowledging means you got it, not that you agree.'
            : `Acknowledged on ${formatInstant(acknowledgedAt, timeZone, 'medium')}.`}
        </Footnote>
      )}
      <ButtonRow>
        <Button
          label="Respond"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('NoticeResponse', { noticeId })}
        />
        {acknowledgedAt === null && (
          <Button
            label="Acknowledge"
            isDisabled={!isOnline}
            isLoading={acknowledgeAction.isRunning}
            onPress={acknowledgeAction.run}
          />
        )}
      </ButtonRow>
    </>
  );
}

export function NoticeFooter({ notice }: { notice: Notice }): ReactNode {
  const navigation = useNavigation();
  if (notice.isRecipient) {
    return <RecipientActions notice={notice} />;
  }
  return (
    <Button
      label="Record a mailing"
      variant={notice.needsMailing ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('RecordMailing', { noticeId: notice.id })}
    />
  );
}
