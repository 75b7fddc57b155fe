import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useServices } from '../../services';

/** A navigation action that closes a screen without asking. */
export const FORCED_GO_BACK = { type: 'GO_BACK', payload: { isForced: true } };

/** Asks before Cancel, a swipe or Android's back button leaves a screen that `hasChanges`. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data }) => {
    if (data.action.payload === FORCED_GO_BACK.payload) {
      navigation.dispatch(data.action);
      return;
    }
    void dialogs
      .requestConfirmation({
        title: 'Discard your changes?',
        message: "What you entered won't be saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
