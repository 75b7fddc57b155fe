import { useEffect, useEffectEvent, useState } from 'react';
import { invalidateQueries } from '../../../api/invalidation';
import { useAppDispatch, useAppSelector } from '../../../api/store';
import type { Confirmation } from '../../../interfaces/dialogs';
import type { PushPermission } from '../../../interfaces/push-notifications';
import { useServices } from '../../../services';

const PROMPT_SHOWN_STORAGE_KEY = 'push-prompt-shown';

const PERMISSION_PROMPT: Confirmation = {
  title: 'Turn on notifications?',
  message: 'Hear right away about dues, notices, your requests and news from the board.',
  confirmLabel: 'Turn on',
  cancelLabel: 'Not now',
};

/** Undefined until it is known. It is read again with the queries, which includes a return from the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { pushNotifications } = useServices();
  const invalidationCount = useAppSelector((state) => state.invalidationCount);
  const [permission, setPermission] = useState<PushPermission>();
  useEffect(
    () => void pushNotifications.getPermission().then(setPermission),
    [invalidationCount, pushNotifications],
  );
  return permission;
}

/** Returns a function that shows the system's prompt. */
export function useRequestPushPermission(): () => Promise<void> {
  const { pushNotifications } = useServices();
  const dispatch = useAppDispatch();
  return async () => {
    await pushNotifications.requestPermission();
    dispatch(invalidateQueries());
  };
}

/** Gives the reason before the system's prompt, which iOS shows only once. It asks once per installation. */
export function usePermissionPrompt(hasJoined: boolean): void {
  const { dialogs, keyValueStorage } = useServices();
  const shouldPrompt = usePushPermission() === 'requestable' && hasJoined;
  const requestPermission = useRequestPushPermission();
  const showPromptOnce = useEffectEvent(async () => {
    if (keyValueStorage.getItem(PROMPT_SHOWN_STORAGE_KEY) !== null) {
      return;
    }
    keyValueStorage.setItem(PROMPT_SHOWN_STORAGE_KEY, 'true');
    if (await dialogs.requestConfirmation(PERMISSION_PROMPT)) {
      await requestPermission();
    }
  });
  useEffect(() => {
    if (shouldPrompt) {
      void showPromptOnce();
    }
  }, [shouldPrompt]);
}
