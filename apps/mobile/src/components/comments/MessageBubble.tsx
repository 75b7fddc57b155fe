import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Card, HStack, spacing, Text } from '../../ui';

interface MessageBubbleProps {
  author: { authorName: string; isFromBoard: boolean; isMine?: boolean };
  timeText: string;
  children: ReactNode;
}

/** A comment, or a response to a letter. */
export function MessageBubble({ author, timeText, children }: MessageBubbleProps): ReactNode {
  const { authorName, isFromBoard, isMine } = author;
  return (
    <HStack gap="sm" align="flex-start">
      <Avatar name={authorName} tone={isFromBoard ? 'info' : 'primary'} />
      <Card style={styles.bubble}>
        <Text variant="caption" color="textMuted">
          <Text variant="caption" weight="semibold">
            {isMine ? 'You' : authorName}
          </Text>
          {isFromBoard && ' · Board'} · {timeText}
        </Text>
        {children}
      </Card>
    </HStack>
  );
}

const styles = StyleSheet.create({ bubble: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md } });
