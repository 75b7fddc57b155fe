import { usePushNotifications } from '../features/notifications/use-push-notifications';
import { useRecordLinks } from '../features/notifications/use-record-links';
import { useAccount } from '../session/contexts';

export function useNotifications(): void {
  usePushNotifications(useAccount());
  useRecordLinks();
}
