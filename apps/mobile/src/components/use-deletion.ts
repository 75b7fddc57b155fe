import { useNavigation } from '@react-navigation/native';
import { useServices } from '../services';
import { useAction } from './use-action';
import { useFeedback } from './use-feedback';

interface DeletionOptions {
  title: string;
  message: string;
  successMessage: string;
  deleteRecord: () => Promise<void>;
}

/** Asks for confirmation with `title` and `message`, deletes the screen's record and closes the screen. */
export function useDeletion({
  successMessage,
  deleteRecord,
  ...confirmation
}: DeletionOptions): ReturnType<typeof useAction<[]>> {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { showSuccess } = useFeedback();
  return useAction(async () => {
    if (await dialogs.requestConfirmation({ ...confirmation, confirmLabel: 'Delete', isDestructive: true })) {
      await deleteRecord();
      showSuccess(successMessage);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  });
}
