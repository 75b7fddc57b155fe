import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useIsOnline } from '../../services';
import { Banner, Button, Footnote, Text, type ButtonProps } from '../../ui';
import { ConflictStep } from './ConflictStep';
import { FormLayout } from './FormLayout';
import { useDiscardConfirmation } from './use-discard-confirmation';
import type { SubmitForm } from './use-submit-form';

interface FormProps<Input extends FieldValues, Output> {
  form: SubmitForm<Input, Output>;
}

/** Shows a submission error that belongs to no field. */
export function FormError<Input extends FieldValues, Output>({ form }: FormProps<Input, Output>): ReactNode {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message === undefined ? null : <Banner tone="danger" title={message} />;
}

export function SubmitButton<Input extends FieldValues, Output>({
  form,
  ...buttonProps
}: FormProps<Input, Output> & Omit<ButtonProps, 'onPress'>): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control });
  return <Button onPress={form.submit} isLoading={isSubmitting} {...buttonProps} />;
}

interface FormScreenProps<Input extends FieldValues, Output> extends FormProps<Input, Output> {
  submitLabel: string;
  submitVariant?: 'primary' | 'destructive';
  /** Shown above the submit button while it is enabled. */
  submitNote?: string;
  /** Disables the submit button and says why. */
  disabledReason?: string;
  /** Like `disabledReason`, while offline. Pass null for a form that can be submitted offline. */
  offlineReason?: string | null;
  /** True when the user has changed state that `form` does not hold, so that leaving asks first. */
  hasOtherChanges?: boolean;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  submitLabel,
  submitVariant,
  submitNote,
  disabledReason,
  offlineReason = 'Connect to the internet to save this.',
  hasOtherChanges = false,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const isOnline = useIsOnline();
  const reason = disabledReason ?? (isOnline ? null : offlineReason);
  const { dirtyFields, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const hasChanges = hasOtherChanges || Object.keys(dirtyFields).length > 0;
  useDiscardConfirmation(hasChanges && !isSubmitting && !isSubmitSuccessful);
  if (form.recordMerge?.conflicts.length) {
    return (
      <ConflictStep
        conflicts={form.recordMerge.conflicts}
        submitLabel={submitLabel}
        onResolved={form.recordMerge.clearConflicts}
        onSubmit={form.submit}
      />
    );
  }
  const footer = (
    <>
      <FormError form={form} />
      {reason !== null && (
        <Footnote align="center" icon={reason === offlineReason ? CloudOff : undefined}>
          {reason}
        </Footnote>
      )}
      {reason === null && submitNote !== undefined && (
        <Text variant="caption" weight="semibold" align="center">
          {submitNote}
        </Text>
      )}
      <SubmitButton form={form} label={submitLabel} variant={submitVariant} isDisabled={reason !== null} />
    </>
  );
  return <FormLayout footer={footer}>{children}</FormLayout>;
}
