import type { RequestDetail } from '@hoa/contract';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUnsentItems } from '../../components/queued-requests';
import { mergeById } from '../../outbox/merge-by-id';
import { useAccount, useMembership } from '../../session/contexts';
import { Footnote, Section, useScrollIntoView } from '../../ui';
import { CommentBubble } from './CommentBubble';

/** Scrolls itself into view whenever `count` grows. */
function ScrollAnchor({ count }: { count: number }): ReactNode {
  const scrollIntoView = useScrollIntoView();
  const anchor = useRef<ComponentRef<typeof View>>(null);
  const previousCount = useRef(count);
  useEffect(() => {
    if (count > previousCount.current && anchor.current) {
      scrollIntoView?.(anchor.current);
    }
    previousCount.current = count;
  }, [count, scrollIntoView]);
  return <View ref={anchor} collapsable={false} />;
}

export function RequestComments({ request }: { request: RequestDetail }): ReactNode {
  const { user } = useAccount();
  const isFromBoard = useMembership().role === 'board';
  const unsentItems = useUnsentItems(request.id).filter((item) => item.type === 'comment');
  const unsentComments = unsentItems.map(({ id, text, queuedAt }) => ({
    id,
    text,
    isFromBoard,
    isMine: true,
    authorName: user.name,
    createdAt: queuedAt,
  }));
  const comments = mergeById(request.comments, unsentComments);
  return (
    <Section title="Comments">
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
