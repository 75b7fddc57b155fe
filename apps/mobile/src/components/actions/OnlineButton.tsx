import type { ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { Button, VStack, type ButtonProps } from '../../ui';
import { OfflineNote } from './OfflineNote';

/** A button that is disabled offline, with `offlineReason` above it. */
export function OnlineButton({
  offlineReason,
  isDisabled,
  ...buttonProps
}: ButtonProps & { offlineReason: string }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <VStack gap="sm">
      <OfflineNote>{offlineReason}</OfflineNote>
      <Button {...buttonProps} isDisabled={isDisabled === true || !isOnline} />
    </VStack>
  );
}
