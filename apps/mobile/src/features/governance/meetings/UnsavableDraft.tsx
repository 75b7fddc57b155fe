import type { ReactNode } from 'react';
import { useAction, useConfirmedAction } from '../../../components/actions/use-action';
import type { MinutesDraft } from '../../../outbox/items';
import { useOutboxActions } from '../../../outbox/use-outbox';
import { useServices } from '../../../services';
import { Banner, Button, ButtonRow, Card, Text, VStack } from '../../../ui';

/** Shows text that its meeting can no longer accept, until the author discards it. */
export function UnsavableDraft({ draft, reason }: { draft: MinutesDraft; reason: string }): ReactNode {
  const { dialogs } = useServices();
  const { discardItem } = useOutboxActions();
  const shareAction = useAction(() => dialogs.shareText(draft.text));
  const confirmation = {
    title: 'Discard your text?',
    message: 'This phone has the only copy.',
    confirmLabel: 'Discard',
    isDestructive: true,
  };
  const discardAction = useConfirmedAction(confirmation, () => discardItem(draft.id));
  return (
    <>
      <Banner tone="warning" title={reason} message="Share what you typed to keep a copy." />
      <Card>
        <VStack gap="lg">
          <Text selectable>{draft.text}</Text>
          <ButtonRow>
            <Button label="Discard" variant="neutral" onPress={discardAction.run} />
            <Button label="Share" variant="secondary" onPress={shareAction.run} />
          </ButtonRow>
        </VStack>
      </Card>
    </>
  );
}
