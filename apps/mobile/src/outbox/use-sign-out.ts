import { useServices } from '../services';
import { useSessionManager } from '../session/contexts';
import { describeItems } from './items';
import { useOutbox, useOutboxActions } from './use-outbox';

/** Returns a function that signs out. When data is unsent, it first asks whether to discard it. */
export function useSignOut(): () => Promise<void> {
  const { dialogs } = useServices();
  const { signOut } = useSessionManager();
  const { store } = useOutbox();
  const { discardAllItems } = useOutboxActions();

  function confirmDiscarding(description: string): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: 'Sign out before everything is sent?',
      message: `You would lose ${description} waiting on this phone.`,
      confirmLabel: 'Discard and sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  return async () => {
    const description = describeItems(store.getItems());
    if (description === '' || (await confirmDiscarding(description))) {
      discardAllItems();
      await signOut();
    }
  };
}
