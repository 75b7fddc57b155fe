import { endpoints } from '@hoa/contract';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/stack';
import { SESSION_STORAGE_KEY } from '../../src/session/storage-key';
import { buildMembership, buildSession } from './builders';
import { createFakeServer } from './fake-server';
import { createFakeServices } from './fake-services';

/** Longer than every debounce and throttle in the app. */
const PENDING_WORK_MS = 1000;

/** Creates a phone's services and server. With `role`, a member with that role is already signed in on it. */
export function createDevice({ role, ...membershipFields } = {}) {
  const server = createFakeServer();
  const services = createFakeServices(server);
  if (role !== undefined) {
    const session = buildSession();
    services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    server.setResponse(endpoints.getMe, {
      user: session.user,
      memberships: [buildMembership({ role, ...membershipFields })],
    });
  }
  return { server, services };
}

export async function flushPendingWork() {
  await act(() => jest.advanceTimersByTimeAsync(PENDING_WORK_MS));
}

export async function openScreen(routeName, params) {
  await act(() => navigationRef.navigate(routeName, params));
}

export function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}

/** Renders the whole app on `device` and, if given, opens `routeName`. */
export async function launchApp(device, routeName, params) {
  await render(<App services={device.services} />);
  await flushPendingWork();
  if (routeName !== undefined) {
    await openScreen(routeName, params);
  }
}

export async function restartApp(device, routeName, params) {
  await flushPendingWork();
  await screen.unmount();
  await launchApp(device, routeName, params);
}

export async function setOnline(device, isOnline) {
  await act(() => device.services.networkMonitor.setOnline(isOnline));
}
