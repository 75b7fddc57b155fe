import {
  ACKNOWLEDGMENT_EXPLANATION,
  canAcknowledgeLetter,
  endpoints,
  formatInstant,
  type LetterDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { Button, ButtonRow, Footnote } from '../../../ui';

function RecipientActions({ letter }: { letter: LetterDetail }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { timeZone } = useMembership();
  const { showSuccess } = useFeedback();
  const { id: letterId, acknowledgedAt } = letter;
  const isAcknowledgeable = canAcknowledgeLetter(letter);
  const acknowledgeLetter = useEndpointMutation(endpoints.acknowledgeLetter);
  const acknowledgeAction = useAction(async () => {
    await acknowledgeLetter({ letterId });
    showSuccess('The board can see that you received this.');
  });
  return (
    <>
      <OfflineNote>Connect to the internet to answer the board.</OfflineNote>
      {isOnline && isAcknowledgeable && <Footnote align="center">{ACKNOWLEDGMENT_EXPLANATION}</Footnote>}
      {isOnline && acknowledgedAt !== null && (
        <Footnote align="center">{`Acknowledged on ${formatInstant(acknowledgedAt, timeZone, 'medium')}.`}</Footnote>
      )}
      <ButtonRow>
        <Button
          label="Respond"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('LetterResponse', { letterId })}
        />
        {isAcknowledgeable && (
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

export function LetterFooter({ letter }: { letter: LetterDetail }): ReactNode {
  const navigation = useNavigation();
  if (letter.isRecipient) {
    return <RecipientActions letter={letter} />;
  }
  return (
    <Button
      label="Record a mailing"
      variant={letter.needsMailing ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('RecordMailing', { letters: [letter] })}
    />
  );
}
