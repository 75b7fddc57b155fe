import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const SELF_CLOSING_ACTION_TYPES = ['GO_BACK', 'POP_TO', 'REPLACE'];

/**
 * A form that the user closed during its request still calls `goBack`, `popTo` or `replace` when the response arrives.
 * The stack router would apply that action to whichever screen is on top by then.
 */
export function ignoreClosedScreens<State extends NavigationState, Action extends NavigationAction>(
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
