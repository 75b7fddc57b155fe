import { addCalendarDays, FINE_DUE_DAYS, formatDate } from '@hoa/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AmountField } from '../../../components/forms/AmountField';
import { useMembership } from '../../../session/contexts';
import type { NumberFieldProps } from '../../../ui';

export function FineField<Values extends FieldValues>(
  props: Omit<NumberFieldProps<Values>, 'label'>,
): ReactNode {
  const dueDate = addCalendarDays(useMembership().today, FINE_DUE_DAYS);
  return (
    <AmountField
      label="Fine"
      hint={`It goes on the owner's ledger, due ${formatDate(dueDate, 'long')}.`}
      {...props}
    />
  );
}
