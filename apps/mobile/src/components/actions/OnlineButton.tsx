import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { Button, Footnote, VStack, type ButtonProps } from '../../ui';

/** Says what needs a connection. It renders nothing while online. */
export function OfflineNote({ children }: { children: string }): ReactNode {
  if (useIsOnline()) {
    return null;
  }
  return (
    <Footnote icon={CloudOff} align="center">
      {children}
    </Footnote>
  );
}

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
