import { Alert, Share } from 'react-native';
import type { Dialogs } from '../interfaces/dialogs';

export const dialogs: Dialogs = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
