import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { UserStoreProvider } from './api/UserStoreProvider';
import type { Services } from './interfaces/services';
import { AppLinkProvider } from './navigation/AppLinkProvider';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { OutboxProvider } from './outbox/OutboxProvider';
import { subscribeToReconnect } from './reconnect';
import { ServicesContext } from './services';
import { SessionManagerContext, UserSessionContext, useSessionManager } from './session/contexts';
import { createSessionManager } from './session/session-manager';
import { ToastProvider, useAreFontsReady } from './ui';

/** The `key` gives each session a store and a React tree of its own. */
function SessionSwitch(): ReactNode {
  const sessionManager = useSessionManager();
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
  switch (state.status) {
    case 'restoring':
      return null;
    case 'signed_out':
      return (
        <ToastProvider>
          <SignedOutNavigator />
        </ToastProvider>
      );
    case 'signed_in':
      return (
        <UserSessionContext key={state.session.instanceId} value={state.session}>
          <ToastProvider>
            <UserStoreProvider>
              <OutboxProvider>
                <SignedInNavigator />
              </OutboxProvider>
            </UserStoreProvider>
          </ToastProvider>
        </UserSessionContext>
      );
  }
}

export function App({ services }: { services: Services }): ReactNode {
  const areFontsReady = useAreFontsReady();
  const [sessionManager] = useState(() => createSessionManager(services));
  useEffect(() => void sessionManager.restoreSession(), [sessionManager]);
  useEffect(
    () => subscribeToReconnect(services.networkMonitor, sessionManager.retryRevocations),
    [services, sessionManager],
  );

  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="auto" />
              <AppLinkProvider>{areFontsReady && <SessionSwitch />}</AppLinkProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SessionManagerContext>
    </ServicesContext>
  );
}
