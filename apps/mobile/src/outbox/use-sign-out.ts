import { formatCount, formatNames } from '@hoa/contract';
import { useServices } from '../services';
import { useSessionManager } from '../session/contexts';
import type { OutboxItem } from './items';
import { useOutboxActions, useOutboxItems } from './use-outbox';

/** Formats "1 request and 2 photos". */
function describeItems(items: OutboxItem[]): string {
  const types = [...new Set(items.map((item) => item.type))];
  return formatNames(types.map((type) => formatCount(items.filter((item) => item.type === type).length, type)));
}

/** Returns a function that signs out. When items are unsent, it first asks whether to discard them. */
export function useSignOut(): () => Promise<void> {
  const { dialogs } = useServices();
  const { signOut } = useSessionManager();
  const items = useOutboxItems();
  const { discardAllItems } = useOutboxActions();

  function confirmDiscarding(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: 'Sign out before everything is sent?',
      message: `You would lose ${describeItems(items)} that the board hasn't received yet.`,
      confirmLabel: 'Discard and sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  return async () => {
    if (items.length === 0 || (await confirmDiscarding())) {
      discardAllItems();
      await signOut();
    }
  };
}
