import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useAction } from '../../../components/actions/use-action';
import { useServices } from '../../../services';
import { Banner } from '../../../ui';
import { usePushPermission, useRequestPushPermission } from './use-push-permission';

/** Renders nothing while the phone allows notifications. */
export function PushPermissionBanner(): ReactNode {
  const { links } = useServices();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const isBlocked = permission === 'blocked';
  const enableAction = useAction(isBlocked ? links.openSettings : requestPermission);
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off on this phone."
      action={{ label: isBlocked ? 'Open Settings' : 'Turn on', onPress: enableAction.run }}
    />
  );
}
