import {
  createErrorCheck,
  FINE_DUE_DAYS,
  getFineAmountError,
  positiveCentsField,
  type StateLimitSettings,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import { StateLimitNote } from '../../../components/details/StateLimitNote';
import { AmountField } from '../../../components/forms/AmountField';
import type { NumberFieldProps } from '../../../ui';

export function createFineSchema(limitSettings: StateLimitSettings): v.GenericSchema<number> {
  return v.pipe(
    positiveCentsField,
    createErrorCheck((amountCents) => getFineAmountError(limitSettings, amountCents)),
  );
}

export function FineField<Values extends FieldValues>({
  limitSettings,
  ...fieldProps
}: Pick<NumberFieldProps<Values>, 'control' | 'name'> & { limitSettings: StateLimitSettings }): ReactNode {
  return (
    <>
      <AmountField
        label="Amount"
        hint={`It is due ${FINE_DUE_DAYS} days after its letter goes out.`}
        {...fieldProps}
      />
      <StateLimitNote settings={limitSettings} kinds={['fine']} />
    </>
  );
}
