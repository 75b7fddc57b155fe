import { endpoints, formatInstant, type Notice } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { useAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import { useMembership } from '../../session/contexts';
import { Button, ButtonRow, Footnote } from '../../ui';

function RecipientActions({ notice }: { notice: Notice }): ReactNode {
  const navigation = useNavigation();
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
      <Footnote align="center">
        {acknowledgedAt === null
          ? 'Acknowledging means you got it, not that you agree.'
          : `Acknowledged on ${formatInstant(acknowledgedAt, timeZone, 'medium')}.`}
      </Footnote>
      <ButtonRow>
        <Button
          label="Respond"
          variant="secondary"
          onPress={() => navigation.navigate('NoticeResponse', { noticeId })}
        />
        {acknowledgedAt === null && (
          <Button
            label="Acknowledge"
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
