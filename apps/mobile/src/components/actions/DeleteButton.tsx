import type { ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { Button } from '../../ui';
import { useDeletion, type DeletionOptions } from './use-deletion';

/** Deletes the record of the open form, and closes the form. */
export function DeleteButton({ label, ...options }: DeletionOptions & { label: string }): ReactNode {
  const isOnline = useIsOnline();
  const { run, isRunning } = useDeletion(options);
  return <Button label={label} variant="danger" isDisabled={!isOnline} isLoading={isRunning} onPress={run} />;
}
