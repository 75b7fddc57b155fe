import { isBoardMember, type RequestDetail } from '@hoa/contract';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { ScrollAnchor } from '../../../components/screens/ScrollAnchor';
import { mergeById } from '../../../outbox/items';
import { useUnsentItems } from '../../../outbox/use-outbox';
import { useCurrentUser, useMembership } from '../../../session/contexts';
import { Footnote, Section } from '../../../ui';
import { CommentBubble } from './CommentBubble';

export function RequestComments({ request }: { request: RequestDetail }): ReactNode {
  const { user } = useCurrentUser();
  const isFromBoard = isBoardMember(useMembership());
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
      {request.isFromTenant && (
        <Footnote icon={Eye}>
          {request.isMine
            ? "The unit's owners and the board see these."
            : 'A tenant reported this, and sees the comments.'}
        </Footnote>
      )}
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
