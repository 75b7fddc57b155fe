import { useEffect, useRef, useState } from 'react';
import { isRetryableError } from '../../api/errors';
import type { Confirmation } from '../../interfaces/dialogs';
import { useServices } from '../../services';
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
  // Retry repeats the action with its original values, so it is offered only while the control exists.
  const isMounted = useRef(false);
  const dismissRetry = useRef<() => void>(undefined);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      dismissRetry.current?.();
    };
  }, []);

  function runAction(...actionArguments: Arguments): void {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    dismissRetry.current?.();
    setIsRunning(true);
    performAction(...actionArguments)
      .catch((error: unknown) => {
        if (isMounted.current && isRetryableError(error)) {
          dismissRetry.current = showError(error, () => runAction(...actionArguments));
        } else {
          showError(error);
        }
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
