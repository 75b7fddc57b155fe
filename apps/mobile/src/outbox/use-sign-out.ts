import { useServices } from '../services';
import { useSessionManager } from '../session/contexts';
import { describeItems } from './items';
import { useOutboxActions, useOutboxItems } from './use-outbox';

/** Returns a function that signs out. When items are unsent, it first asks whether to discard them. */
export function useSignOut(): () => Promise<void> {
  const { dialogs } = useServices();
  const { signOut } = useSessionManager();
  const items = useOutboxItems();
  const { discardAllItems } = useOutboxActions();

  function confirmDiscarding(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: 'Sign out before everything is sent?',
      message: `You would lose ${describeItems(items)} waiting on this phone.`,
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
