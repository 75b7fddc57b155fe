import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../services';
import { Button, Footnote, VStack, type ButtonProps } from '../ui';

/** A button that is disabled offline, with `offlineReason` above it. */
export function OnlineButton({
  offlineReason,
  isDisabled,
  ...buttonProps
}: ButtonProps & { offlineReason: string }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <VStack gap="sm">
      {!isOnline && (
        <Footnote icon={CloudOff} align="center">
          {offlineReason}
        </Footnote>
      )}
      <Button {...buttonProps} isDisabled={isDisabled === true || !isOnline} />
    </VStack>
  );
}
