import { formatCentsForInput, parseCents } from '@hoa/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from '../../ui';

/** The user types dollars; the form holds integer cents. */
export function AmountField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactNode {
  return (
    <NumberField
      prefix="$"
      placeholder="0.00"
      inputMode="decimal"
      selectTextOnFocus
      parseText={parseCents}
      formatValue={formatCentsForInput}
      {...props}
    />
  );
}
