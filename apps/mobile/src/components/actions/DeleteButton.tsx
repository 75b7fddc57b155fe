import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { Button } from '../../ui';
import { FORCED_GO_BACK } from '../forms/use-discard-confirmation';
import { useConfirmedAction, type AsyncAction } from './use-action';
import { useFeedback } from './use-feedback';

interface DeletionOptions {
  title: string;
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  successMessage: string;
  deleteRecord: () => Promise<void> | void;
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

interface DeleteButtonProps extends DeletionOptions {
  label: string;
  /** True when `deleteRecord` uses the outbox, and so needs no connection. */
  isQueued?: boolean;
}

/** Deletes the record of the open form, and closes the form. */
export function DeleteButton({ label, isQueued = false, ...options }: DeleteButtonProps): ReactNode {
  const isDisabled = !useIsOnline() && !isQueued;
  const { run, isRunning } = useDeletion(options);
  return (
    <Button label={label} variant="danger" isDisabled={isDisabled} isLoading={isRunning} onPress={run} />
  );
}
