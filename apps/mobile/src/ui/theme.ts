import {
  useColorScheme,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens';

const LARGE_TEXT_SCALE = 1.4;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds the styles of both color schemes once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightColors);
  const darkStyles = buildStyles(darkColors);
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}

/** True when the system's text size is so large that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}
