import { useServices } from '../services';
import { useSessionManager } from '../session/contexts';
import { describeItems } from './items';
import { useMinutesDraftStore } from './minutes/use-drafts';
import { useOutboxActions, useOutboxItems } from './use-outbox';

/** Returns a function that signs out. When items or minutes are unsent, it first asks whether to discard them. */
export function useSignOut(): () => Promise<void> {
  const { dialogs } = useServices();
  const { signOut } = useSessionManager();
  const items = useOutboxItems();
  const { discardAllItems } = useOutboxActions();
  const { getDrafts, removeAllDrafts } = useMinutesDraftStore();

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
    const description = [getDrafts().length > 0 && 'meeting minutes', describeItems(items)]
      .filter(Boolean)
      .join(' and ');
    if (description === '' || (await confirmDiscarding(description))) {
      discardAllItems();
      removeAllDrafts();
      await signOut();
    }
  };
}
