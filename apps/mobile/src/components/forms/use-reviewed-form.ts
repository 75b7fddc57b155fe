import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import { useSubmitForm, type SubmitForm } from './use-submit-form';

interface ReviewedFormOptions<Input extends FieldValues, Output> {
  schema: v.GenericSchema<Input, Output>;
  defaultValues?: DefaultValues<NoInfer<Input>>;
}

interface ReviewedForm<Input extends FieldValues, Output> {
  form: SubmitForm<Input, Output>;
  /** The validated values while they are under review; undefined while the user edits. */
  reviewedValues: Output | undefined;
  resumeEditing: () => void;
}

/** A form whose submission leads to a `ReviewStep` instead of a request. */
export function useReviewedForm<Input extends FieldValues, Output>(
  options: ReviewedFormOptions<Input, Output>,
): ReviewedForm<Input, Output> {
  const [reviewedValues, setReviewedValues] = useState<Output>();
  const form = useSubmitForm({
    ...options,
    onSubmit: (values) => Promise.resolve(setReviewedValues(values)),
  });

  function resumeEditing(): void {
    // Clears the submitted state, so that leaving the form asks before discarding again.
    form.reset(undefined, { keepValues: true, keepDirty: true, keepDefaultValues: true });
    setReviewedValues(undefined);
  }

  return { form, reviewedValues, resumeEditing };
}
