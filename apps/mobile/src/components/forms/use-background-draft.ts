import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import * as v from 'valibot';
import { getFormDraftKey } from '../../api/persistence';
import { useServices } from '../../services';
import { useMembership, useUserSession } from '../../session/contexts';

const draftSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ formId: v.string(), values: v.record(v.string(), v.unknown()) }),
);

/**
 * Stores an edited form's values while the app is in the background, where the system can end it, as Android does for the
 * camera. They are then restored when the form named `formName` is next opened.
 */
export function useBackgroundDraft<Values extends FieldValues>(
  { getValues, reset }: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>,
  formName: string,
): void {
  const { keyValueStorage } = useServices();
  const storageKey = getFormDraftKey(useUserSession().userId);
  const formId = `${useMembership().communityId}.${formName}`;

  useEffect(() => {
    const initialValues = getValues();
    const draft = v.safeParse(draftSchema, keyValueStorage.getItem(storageKey));
    if (draft.success && draft.output.formId === formId) {
      reset(
        { ...initialValues, ...draft.output.values },
        { keepDefaultValues: true, keepDirtyValues: false },
      );
    }
    const subscription = AppState.addEventListener('change', (state) => {
      // Restoring an unedited field would undo what someone else has saved since.
      const editedFields = Object.entries(getValues()).filter(
        ([name, value]) => !isEqual(value, initialValues[name]),
      );
      if (state === 'background' && editedFields.length > 0) {
        const values = Object.fromEntries(editedFields);
        keyValueStorage.setItem(storageKey, JSON.stringify({ formId, values }));
      }
    });
    return () => {
      subscription.remove();
      keyValueStorage.removeItem(storageKey);
    };
  }, [formId, getValues, keyValueStorage, reset, storageKey]);
}
