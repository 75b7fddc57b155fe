import type { ReactNode } from 'react';
import { useDeletion } from '../../components/use-deletion';
import { useIsOnline } from '../../services';
import { Button } from '../../ui';

interface DeleteButtonProps {
  label: string;
  confirmation: { title: string; message: string };
  successMessage: string;
  onDelete: () => Promise<void>;
}

/** Deletes the record of the open form, and closes the form. */
export function DeleteButton({
  label,
  confirmation,
  successMessage,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const isOnline = useIsOnline();
  const { run, isRunning } = useDeletion({ ...confirmation, successMessage, deleteRecord: onDelete });
  return <Button label={label} variant="danger" isDisabled={!isOnline} isLoading={isRunning} onPress={run} />;
}
