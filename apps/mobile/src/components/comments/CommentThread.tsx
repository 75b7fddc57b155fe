import { isBoardMember, type ThreadComment } from '@hoa/contract';
import type { ReactNode } from 'react';
import { mergeById, type OutboxItem } from '../../outbox/items';
import { useUnsentItems } from '../../outbox/use-outbox';
import { useCurrentUser, useMembership } from '../../session/contexts';
import { Footnote, Section, VStack } from '../../ui';
import { LinkedText } from '../details/LinkedText';
import { getQueuedBadge } from '../requests/queued-requests';
import { useRelativeTime } from '../rows/relative-time';
import { ScrollAnchor } from '../screens/ScrollAnchor';
import { MessageBubble } from './MessageBubble';

interface CommentBubbleProps {
  comment: ThreadComment;
  unsentItem: OutboxItem | undefined;
}

function CommentBubble({ comment, unsentItem }: CommentBubbleProps): ReactNode {
  const formatTime = useRelativeTime();
  const timeText = unsentItem ? getQueuedBadge(unsentItem).label : formatTime(comment.createdAt);
  return (
    <VStack accessible>
      <MessageBubble author={comment} timeText={timeText}>
        <LinkedText text={comment.text} />
      </MessageBubble>
    </VStack>
  );
}

interface CommentThreadProps {
  record: { id: string; comments: ThreadComment[] };
  /** Shown above the comments. */
  children?: ReactNode;
}

/** A record's comments, followed by those that are still in the outbox. */
export function CommentThread({ record, children }: CommentThreadProps): ReactNode {
  const { user } = useCurrentUser();
  const isFromBoard = isBoardMember(useMembership());
  const unsentItems = useUnsentItems(record.id).filter((item) => item.type === 'comment');
  const unsentComments = unsentItems.map(({ id, text, queuedAt }) => ({
    id,
    text,
    isFromBoard,
    isMine: true,
    authorName: user.name,
    createdAt: queuedAt,
  }));
  const comments = mergeById(record.comments, unsentComments);
  return (
    <Section title="Comments">
      {children}
      {comments.length === 0 && <Footnote>No comments yet. Ask a question or add a detail.</Footnote>}
      {comments.map((comment) => (
        <CommentBubble
          key={comment.id}
          comment={comment}
          unsentItem={unsentItems.find(({ id }) => id === comment.id)}
        />
      ))}
      <ScrollAnchor count={unsentItems.length} />
    </Section>
  );
}
