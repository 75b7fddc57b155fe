import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AppState } from 'react-native';
import * as v from 'valibot';
import { getFormDraftKey } from '../../api/persistence';
import { useServices } from '../../services';
import { useMembership, useUserSession } from '../../session/contexts';
import type { EditBase } from './use-record-merge';
import type { SubmitForm } from './use-submit-form';

const valuesSchema = v.record(v.string(), v.unknown());

/** Holds only the edited fields. Drafts that version 1.0 of the app stored lack their base. */
const draftSchema = v.object({
  formId: v.string(),
  values: valuesSchema,
  baseRevision: v.optional(v.number(), 0),
  baseValues: v.optional(valuesSchema, {}),
});
const storedDraftSchema = v.pipe(v.string(), v.parseJson(), draftSchema);

type Draft = v.InferOutput<typeof draftSchema>;

function pickValues(values: Draft['values'], names: string[]): Draft['values'] {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/**
 * Stores an edited form's values while the app is in the background, where the system can end it, as Android does for the
 * camera. They are then restored when the form named `formName` is next opened.
 */
export function useBackgroundDraft<Input extends FieldValues, Output>(
  form: SubmitForm<Input, Output>,
  formName: string,
): void {
  const { keyValueStorage } = useServices();
  const storageKey = getFormDraftKey(useUserSession().userId);
  const formId = `${useMembership().communityId}.${formName}`;
  const [initialValues] = useState(() => form.getValues());
  const getBase = (): EditBase<Input> =>
    form.recordMerge?.getBase() ?? { revision: 0, values: initialValues };

  /** Restores the base too, so that saving detects what others have changed since the draft was started. */
  const restoreDraft = useEffectEvent(({ values, baseRevision, baseValues }: Draft) => {
    const base = getBase();
    form.reset({ ...base.values, ...values }, { keepDefaultValues: true, keepDirtyValues: false });
    form.recordMerge?.setBase({
      revision: Math.min(base.revision, baseRevision),
      values: { ...base.values, ...pickValues(baseValues, Object.keys(values)) },
    });
  });

  const storeDraft = useEffectEvent(() => {
    const base = getBase();
    const values = form.getValues();
    const editedNames = Object.keys(values).filter((name) => !isEqual(values[name], base.values[name]));
    if (editedNames.length > 0) {
      const draft: Draft = {
        formId,
        values: pickValues(values, editedNames),
        baseRevision: base.revision,
        baseValues: pickValues(base.values, editedNames),
      };
      keyValueStorage.setItem(storageKey, JSON.stringify(draft));
    }
  });

  useEffect(() => {
    const draft = v.safeParse(storedDraftSchema, keyValueStorage.getItem(storageKey));
    if (draft.success && draft.output.formId === formId) {
      restoreDraft(draft.output);
    }
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        storeDraft();
      }
    });
    return () => {
      subscription.remove();
      keyValueStorage.removeItem(storageKey);
    };
  }, [formId, keyValueStorage, storageKey]);
}
