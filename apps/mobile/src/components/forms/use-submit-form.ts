import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import * as v from 'valibot';
import { ApiError, getErrorMessage } from '../../api/errors';
import type { Confirmation } from '../../interfaces/dialogs';
import { useServices } from '../../services';
import { useAnnounceResult, useFeedback } from '../actions/use-feedback';
import type { RecordMerge } from './use-record-merge';

interface SubmitFormOptions<Input extends FieldValues, Output> {
  /** Usually an endpoint's `request`, so that the form and the server apply the same rules. */
  schema: v.GenericSchema<Input, Output>;
  /** Give every visible field a value: a server error appears under a field only if the field has one. */
  defaultValues?: DefaultValues<NoInfer<Input>>;
  /** Use instead of `defaultValues` for data from a query: unedited fields follow it when the cache refreshes. */
  values?: NoInfer<Input>;
  /** The field that shows the server's error for each request field that has another name in the form. */
  errorFields?: Record<string, Path<NoInfer<Input>>>;
  /** Called after validation. When it returns a confirmation, `onSubmit` runs only if the user confirms. */
  getConfirmation?: (values: Output) => Confirmation | undefined;
  onSubmit: (values: Output) => Promise<void> | void;
}

export type SubmitForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  /** Validates and calls `onSubmit`. It does nothing while a submission is in progress. */
  submit: () => void;
  /** Set for a record that others can edit too. */
  recordMerge?: RecordMerge<Input>;
};

/** An error thrown by `onSubmit` appears under its field or in `FormError`. The typed values are kept. */
export function useSubmitForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  values,
  errorFields = {},
  getConfirmation,
  onSubmit,
}: SubmitFormOptions<Input, Output>): SubmitForm<Input, Output> {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const announceResult = useAnnounceResult();
  const isLocked = useRef(false);
  const form = useForm<Input, unknown, Output>({
    // `valibotResolver` would add a second, CommonJS copy of valibot to the bundle.
    resolver: standardSchemaResolver(v.config(schema, { abortPipeEarly: true })),
    defaultValues,
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  function isFieldName(name: string): name is Path<Input> {
    return get(form.getValues(), name) !== undefined;
  }

  function showSubmitError(error: unknown): void {
    // The user can close the form while its request is in flight.
    if (!navigation.isFocused()) {
      showError(error);
      return;
    }
    const requestErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});
    const fieldErrors = Object.fromEntries(
      requestErrors.map(([name, message]) => [errorFields[name] ?? name, message]),
    );
    const fieldNames = Object.keys(fieldErrors).filter(isFieldName);
    fieldNames.forEach((name, index) =>
      form.setError(name, { message: fieldErrors[name] }, { shouldFocus: index === 0 }),
    );
    if (fieldNames.length === 0) {
      form.setError('root', { message: getErrorMessage(error) });
    }
    announceResult('error', getErrorMessage(error));
  }

  async function confirmAndSubmit(output: Output): Promise<void> {
    const confirmation = getConfirmation?.(output);
    if (confirmation === undefined || (await dialogs.requestConfirmation(confirmation))) {
      try {
        await onSubmit(output);
      } catch (error) {
        showSubmitError(error);
      }
    } else {
      // An error without a message marks the submission as unsuccessful, so leaving still asks before discarding.
      form.setError('root', { type: 'canceled' });
    }
  }

  async function submitOnce(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    const validateAndSubmit = form.handleSubmit(confirmAndSubmit, () =>
      announceResult('error', 'Check the highlighted fields.'),
    );
    try {
      await validateAndSubmit();
    } finally {
      isLocked.current = false;
    }
  }

  return { ...form, submit: () => void submitOnce() };
}
