import { useServices } from '../../services';
import { useSetToast } from '../../ui';

/** Returns a function that shows `message` about a denied permission, with a link to the system settings. */
export function useDenialToast(): (message: string) => void {
  const { links } = useServices();
  const setToast = useSetToast();
  const action = { label: 'Open Settings', onPress: () => void links.openSettings() };
  return (message) => setToast({ message, action });
}
