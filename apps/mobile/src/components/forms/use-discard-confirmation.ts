import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useServices } from '../../services';

/** Asks before Cancel, a swipe or Android's back button leaves a screen that `hasChanges`. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data }) => {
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
