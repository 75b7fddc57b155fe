import { useRef, useState } from 'react';
import type { Confirmation } from '../interfaces/dialogs';
import { useServices } from '../services';
import { useFeedback } from './use-feedback';

export interface AsyncAction<Arguments extends unknown[] = []> {
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
}

/** Runs `performAction` for a control outside a form. A second tap does nothing; a failure shows a toast. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const { showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state update renders.
  const isLocked = useRef(false);
  const dismissError = useRef<() => void>(undefined);

  function runAction(...actionArguments: Arguments): void {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    dismissError.current?.();
    setIsRunning(true);
    performAction(...actionArguments)
      .catch((error: unknown) => {
        dismissError.current = showError(error, () => runAction(...actionArguments));
      })
      .finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
  }

  return { run: runAction, isRunning };
}

/** Like `useAction`, but with a `confirmation` it runs `performAction` only if the user confirms. */
export function useConfirmedAction<Arguments extends unknown[]>(
  confirmation: Confirmation | undefined,
  performAction: (...actionArguments: Arguments) => unknown,
): AsyncAction<Arguments> {
  const { dialogs } = useServices();
  return useAction(async (...actionArguments: Arguments) => {
    if (confirmation === undefined || (await dialogs.requestConfirmation(confirmation))) {
      await performAction(...actionArguments);
    }
  });
}
