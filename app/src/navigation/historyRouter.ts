import {
  StackRouter,
  type NavigationAction,
  type ParamListBase,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import { TABS } from './types';

type State = StackNavigationState<ParamListBase>;

/** React Navigation undoes a step of one by popping a screen, and a longer step by restoring the whole stack. */
const JUMP = 2;

/** Whether the user went somewhere new without the stack simply growing, as from one channel to another. */
function isJump(from: State, to: State, action: NavigationAction): boolean {
  const [before, after] = [from.routes.at(-1), to.routes.at(-1)];
  // The tabs keep a history of their own.
  if (before?.key === after?.key)
    return (
      action.type === 'NAVIGATE' &&
      after?.name !== TABS &&
      JSON.stringify(before?.params) !== JSON.stringify(after?.params)
    );
  return action.type === 'RESET' || (action.type === 'NAVIGATE' && to.routes.length <= from.routes.length);
}

/**
 * A stack router that lets the browser's Back button undo a jump. React Navigation adds a browser entry only
 * when a state's `history` grows, and reads nothing of it but its length.
 */
export function HistoryRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const result = router.getStateForAction(state, action, config);
      const isRestored = action.type === 'RESET' && result?.stale === false;
      if (!result || result === state || isRestored) return result;
      const next = router.getRehydratedState(result, config);
      const step = isJump(state, next, action) ? JUMP : next.routes.length - state.routes.length;
      const length = (state.history ?? state.routes).length + step;
      return { ...next, key: state.key, history: Array.from({ length }, () => null) };
    },
  };
}
