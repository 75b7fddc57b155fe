import { Linking } from 'react-native';
import type { Links } from '../interfaces/links';

export const links: Links = {
  subscribe(onOpen) {
    void Linking.getInitialURL().then((url) => url && onOpen(url));
    const subscription = Linking.addEventListener('url', ({ url }) => onOpen(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
