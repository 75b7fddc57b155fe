import type { RequestComment } from '@hoa/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LinkedText } from '../../../components/details/LinkedText';
import { getQueuedBadge } from '../../../components/requests/queued-requests';
import { useRelativeTime } from '../../../components/rows/relative-time';
import type { OutboxItem } from '../../../outbox/items';
import { Avatar, Card, HStack, spacing, Text } from '../../../ui';

interface CommentBubbleProps {
  comment: RequestComment;
  unsentItem: OutboxItem | undefined;
}

export function CommentBubble({ comment, unsentItem }: CommentBubbleProps): ReactNode {
  const formatTime = useRelativeTime();
  const timeText = unsentItem ? getQueuedBadge(unsentItem).label : formatTime(comment.createdAt);
  return (
    <HStack accessible gap="sm" align="flex-start">
      <Avatar name={comment.authorName} tone={comment.isFromBoard ? 'info' : 'primary'} />
      <Card style={styles.bubble}>
        <Text variant="caption" color="textMuted">
          <Text variant="caption" weight="semibold">
            {comment.isMine ? 'You' : comment.authorName}
          </Text>
          {comment.isFromBoard && ' · Board'} · {timeText}
        </Text>
        <LinkedText text={comment.text} />
      </Card>
    </HStack>
  );
}

const styles = StyleSheet.create({ bubble: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md } });
