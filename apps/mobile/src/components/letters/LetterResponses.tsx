import {
  canManageCommunity,
  formatRecentDate,
  getCalendarDate,
  type FixReport,
  type LetterResponse,
  type StoredPhoto,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { Section, Text } from '../../ui';
import { MessageBubble } from '../comments/MessageBubble';
import { PhotoGrid } from '../photos/PhotoGrid';

function ResponseBubble({
  response,
  photos = [],
}: {
  response: LetterResponse;
  photos?: StoredPhoto[];
}): ReactNode {
  const { timeZone, today } = useMembership();
  const dateText = formatRecentDate(getCalendarDate(response.createdAt, timeZone), today);
  return (
    <MessageBubble author={response} timeText={dateText}>
      <Text selectable>{response.text}</Text>
      <PhotoGrid photos={photos} />
    </MessageBubble>
  );
}

interface LetterResponsesProps {
  responses: LetterResponse[];
  /** Each adds its photos to the response with its id. */
  fixReports?: FixReport[];
}

/** The owners' responses and the board's replies. The board can reply to the latest. */
export function LetterResponses({ responses, fixReports = [] }: LetterResponsesProps): ReactNode {
  const navigation = useNavigation();
  const canReply = canManageCommunity(useMembership());
  const [latestResponse] = responses.slice(-1);
  if (latestResponse === undefined) {
    return null;
  }
  const replyAction = {
    label: 'Reply',
    onPress: () =>
      navigation.navigate('LetterResponse', { letterId: latestResponse.letterId, isReply: true }),
  };
  return (
    <Section title="Responses" action={canReply ? replyAction : undefined}>
      {responses.map((response) => (
        <ResponseBubble
          key={response.id}
          response={response}
          photos={fixReports.find(({ id }) => id === response.id)?.photos}
        />
      ))}
    </Section>
  );
}
