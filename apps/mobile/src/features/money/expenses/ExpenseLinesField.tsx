import { useFieldArray } from 'react-hook-form';
import { LIMITS, type AccountingSetup } from '@hoa/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { CategoryField } from '../../../components/accounting/CategoryField';
import { AmountField } from '../../../components/forms/AmountField';
import { Button, SectionHeader, VStack } from '../../../ui';
import { EMPTY_EXPENSE_LINE, type ExpenseForm } from './use-expense-form';

interface ExpenseLinesFieldProps {
  form: ExpenseForm;
  setup: AccountingSetup;
}

/** One amount and its category, or several parts for a bill that is split. */
export function ExpenseLinesField({ form: { control }, setup }: ExpenseLinesFieldProps): ReactNode {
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
