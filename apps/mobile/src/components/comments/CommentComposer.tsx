import { commentRequestSchema } from '@hoa/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import type { CommentItem } from '../../outbox/items';
import { useOutboxQueue, type ParentRecord } from '../../outbox/use-outbox';
import { useServices } from '../../services';
import {
  createThemedStyles,
  HStack,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  TextInput,
  Touchable,
  useIsLargeText,
} from '../../ui';
import { useAnnounceResult, useFeedback } from '../actions/use-feedback';
import { useDiscardConfirmation } from '../forms/use-discard-confirmation';

interface CommentComposerProps {
  recordType: CommentItem['recordType'];
  record: ParentRecord;
}

/** Owns its text, so a keystroke does not render the rest of the screen. */
export function CommentComposer({ recordType, record }: CommentComposerProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { generateId } = useServices();
  const announceResult = useAnnounceResult();
  const { showError } = useFeedback();
  const { buildCommonFields, enqueueItems } = useOutboxQueue();
  const [text, setText] = useState('');
  // Two taps before the next render carry the same id, so they queue one comment.
  const [commentId, setCommentId] = useState(generateId);
  const isBlank = text.trim() === '';
  const validation = v.safeParse(commentRequestSchema.entries.text, text);
  useDiscardConfirmation(!isBlank);

  function sendComment(): void {
    try {
      enqueueItems([
        { ...buildCommonFields(record), type: 'comment', recordType, id: commentId, text: text.trim() },
      ]);
    } catch (error) {
      showError(error);
      return;
    }
    setText('');
    setCommentId(generateId());
    announceResult('success', 'Comment added.');
  }

  return (
    <>
      {!isBlank && !validation.success && (
        <Text role="alert" variant="caption" weight="medium" color="danger">
          {validation.issues[0].message}
        </Text>
      )}
      <HStack gap="sm" align="flex-end">
        <TextInput
          aria-label="Add a comment"
          placeholder={isLargeText ? 'Comment' : 'Add a comment'}
          multiline
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <Touchable
          aria-label="Send comment"
          disabled={!validation.success}
          onPress={sendComment}
          style={[styles.button, validation.success && styles.enabledButton]}
        >
          <Icon glyph={ArrowUp} color={validation.success ? 'onPrimary' : 'textMuted'} />
        </Touchable>
      </HStack>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    maxHeight: 2 * sizes.row,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.hero,
    backgroundColor: colors.surfaceMuted,
  },
  button: { alignItems: 'center', borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  enabledButton: { backgroundColor: colors.primary },
}));
