import { Dimensions } from 'react-native';

/** Sets the system's text size on a 390 by 844 point phone. Call it before the app renders. */
export function setFontScale(fontScale) {
  const metrics = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}
