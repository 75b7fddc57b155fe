import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';
import type { StackRoutes } from './stack';

export type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

/** The action closes the open screens, so that `route` never covers a modal. An edited form asks first. */
export function buildLinkAction(state: NavigationState, route: StackRoute | null): NavigationAction {
  const routes = [...state.routes.slice(0, 1), ...(route ? [route] : [])];
  return { ...CommonActions.reset({ ...state, index: routes.length - 1, routes }), target: state.key };
}
