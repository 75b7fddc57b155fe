import { idField, LIMITS, type AccountingSetup } from '@hoa/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import * as v from 'valibot';
import { Button, SectionHeader, VStack } from '../../ui';
import { AmountField } from '../forms/AmountField';
import { amountDraftField } from './bank-fields';
import { CategoryField } from './CategoryField';

export const expenseLineDraftsField = v.array(
  v.object({ glAccountId: idField, amountCents: amountDraftField }),
);

export const EMPTY_EXPENSE_LINE = { glAccountId: '', amountCents: null };

/** One amount and its category, or several parts for a bill that is split. It edits `lines` of a `FormProvider`. */
export function ExpenseLinesField({ setup }: { setup: AccountingSetup }): ReactNode {
  const { control } = useFormContext<{ lines: v.InferInput<typeof expenseLineDraftsField> }>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const isSplit = fields.length > 1;
  return (
    <>
      {fields.map((field, index) => (
        <VStack key={field.id}>
          {isSplit && (
            <SectionHeader
              title={`Part ${index + 1}`}
              action={{ label: `Remove part ${index + 1}`, onPress: () => remove(index) }}
            />
          )}
          <VStack gap="lg">
            <AmountField control={control} name={`lines.${index}.amountCents`} label="Amount" />
            <CategoryField
              control={control}
              name={`lines.${index}.glAccountId`}
              label="Category"
              setup={setup}
              type="expense"
            />
          </VStack>
        </VStack>
      ))}
      {fields.length < LIMITS.expenseLineCount && (
        <Button
          label={isSplit ? 'Add another part' : 'Split between categories'}
          icon={Plus}
          variant="secondary"
          shape="pill"
          onPress={() => append(EMPTY_EXPENSE_LINE, { focusName: `lines.${fields.length}.amountCents` })}
        />
      )}
    </>
  );
}
