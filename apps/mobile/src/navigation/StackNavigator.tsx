import {
  DefaultTheme,
  NavigationContainer,
  type NavigationAction,
  type NavigationState,
  type Router,
  type Theme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServices } from '../services';
import { darkColors, textVariants, useColors } from '../ui';
import { navigationRef, Stack } from './stack';

const SELF_CLOSING_ACTION_TYPES = ['GO_BACK', 'POP_TO', 'REPLACE'];

/**
 * A form that the user closed during its request still calls `goBack`, `popTo` or `replace` when the response arrives.
 * The stack router would apply that action to whichever screen is on top by then.
 */
function ignoreClosedScreens<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const { type, source } = action;
      const isSourceClosed = source !== undefined && state.routes.every(({ key }) => key !== source);
      return isSourceClosed && SELF_CLOSING_ACTION_TYPES.includes(type)
        ? state
        : router.getStateForAction(state, action, options);
    },
  };
}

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
