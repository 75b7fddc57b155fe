import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServices } from '../services';
import { darkColors, textVariants, useColors } from '../ui';
import { navigationRef, Stack } from './stack';
import { ignoreClosedScreens } from './stack-router';

const { fontFamily, fontSize } = textVariants.heading;

/** The themed native stack. Its `children` are screens and groups. */
export function StackNavigator({ children }: { children: ReactNode }): ReactNode {
  const { hideSplashScreen } = useServices();
  const colors = useColors();
  const { primary, background, text, border, danger } = colors;
  const theme: Theme = {
    ...DefaultTheme,
    dark: colors === darkColors,
    colors: { primary, background, text, border, card: background, notification: danger },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={hideSplashScreen}>
      <Stack.Navigator
        UNSTABLE_router={ignoreClosedScreens}
        screenOptions={{
          headerShadowVisible: false,
          headerTitleAlign: 'center',
          headerBackButtonDisplayMode: 'minimal',
          headerTintColor: primary,
          headerTitleStyle: { fontFamily, fontSize, fontWeight: 'normal', color: text },
        }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
