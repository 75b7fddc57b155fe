import { formatUnitName, reasonField } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { IconRows, type IconRow } from '../../../components/rows/IconRows';
import { TextField, TitleBlock } from '../../../ui';

const reasonFormSchema = v.object({ reason: reasonField });

interface ReasonFormProps {
  /** Such as "Cancel the plan". */
  actionLabel: string;
  unitLabel: string;
  hint?: string;
  consequences: IconRow[];
  successMessage: string;
  onSubmit: (reason: string) => Promise<void>;
}

/** The form that undoes a step or a plan. */
export function ReasonForm({
  actionLabel,
  unitLabel,
  hint = 'The owner sees this in a short letter.',
  consequences,
  successMessage,
  onSubmit,
}: ReasonFormProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const form = useSubmitForm({
    schema: reasonFormSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      showSuccess(successMessage);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel={actionLabel} submitVariant="destructive">
      <TitleBlock title={`${actionLabel}?`} subtitle={formatUnitName(unitLabel)} />
      <IconRows rows={consequences} />
      <TextField control={form.control} name="reason" label="Reason" hint={hint} />
    </FormScreen>
  );
}
