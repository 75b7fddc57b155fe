import type { ReactNode } from 'react';
import { useAction, useConfirmedAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import type { MinutesDraft } from '../../../outbox/items';
import { useOutboxActions } from '../../../outbox/use-outbox';
import { useServices } from '../../../services';
import { Banner, Button, ButtonRow, Card, Text, VStack } from '../../../ui';

interface UnsavedTextCardProps {
  text: string;
  /** The title of the confirmation before `onDiscard`. */
  discardQuestion: string;
  onDiscard: () => void;
}

/** Offers to share or discard `text`, which exists only on this phone. */
export function UnsavedTextCard({ text, discardQuestion, onDiscard }: UnsavedTextCardProps): ReactNode {
  const { dialogs } = useServices();
  const { showSuccess } = useFeedback();
  const shareAction = useAction(() => dialogs.shareText(text));
  const confirmation = {
    title: discardQuestion,
    message: 'This phone has the only copy.',
    confirmLabel: 'Discard',
    isDestructive: true,
  };
  const discardAction = useConfirmedAction(confirmation, () => {
    onDiscard();
    showSuccess('Discarded.');
  });
  return (
    <Card>
      <VStack gap="lg">
        <Text selectable>{text}</Text>
        <ButtonRow>
          <Button label="Discard" variant="neutral" onPress={discardAction.run} />
          <Button label="Share" variant="secondary" onPress={shareAction.run} />
        </ButtonRow>
      </VStack>
    </Card>
  );
}

/** Shows text that its meeting can no longer accept, until the author discards it. */
export function UnsavableDraft({ draft, reason }: { draft: MinutesDraft; reason: string }): ReactNode {
  const { discardItem } = useOutboxActions();
  return (
    <>
      <Banner tone="warning" title={reason} message="Share what you typed to keep a copy." />
      <UnsavedTextCard
        text={draft.text}
        discardQuestion="Discard your text?"
        onDiscard={() => discardItem(draft.id)}
      />
    </>
  );
}
