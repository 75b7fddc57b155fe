import { useNavigation } from '@react-navigation/native';
import { FORCED_GO_BACK } from '../forms/use-discard-confirmation';
import { useConfirmedAction, type AsyncAction } from './use-action';
import { useFeedback } from './use-feedback';

export interface DeletionOptions {
  title: string;
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  successMessage: string;
  deleteRecord: () => Promise<void>;
}

/** Asks for confirmation with `title` and `message`, deletes the screen's record and closes the screen. */
export function useDeletion({ successMessage, deleteRecord, ...confirmation }: DeletionOptions): AsyncAction {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  return useConfirmedAction({ confirmLabel: 'Delete', isDestructive: true, ...confirmation }, async () => {
    await deleteRecord();
    showSuccess(successMessage);
    if (navigation.isFocused()) {
      navigation.dispatch(FORCED_GO_BACK);
    }
  });
}
