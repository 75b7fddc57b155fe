import {
  canManageCommunity,
  formatInstant,
  joinDetails,
  type FixReport,
  type LetterResponse,
  type StoredPhoto,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMembership } from '../../session/contexts';
import { Avatar, Card, HStack, Section, spacing, Text } from '../../ui';
import { PhotoGrid } from '../photos/PhotoGrid';

function ResponseBubble({
  response,
  photos = [],
}: {
  response: LetterResponse;
  photos?: StoredPhoto[];
}): ReactNode {
  const { timeZone } = useMembership();
  const { authorName, isFromBoard, createdAt, text } = response;
  return (
    <HStack gap="sm" align="flex-start">
      <Avatar name={authorName} tone={isFromBoard ? 'info' : 'primary'} />
      <Card style={styles.bubble}>
        <Text variant="caption" color="textMuted">
          <Text variant="caption" weight="semibold">
            {authorName}
          </Text>
          {` · ${joinDetails([isFromBoard && 'Board', formatInstant(createdAt, timeZone, 'dateTime')])}`}
        </Text>
        <Text selectable>{text}</Text>
        <PhotoGrid photos={photos} />
      </Card>
    </HStack>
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

const styles = StyleSheet.create({ bubble: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md } });
