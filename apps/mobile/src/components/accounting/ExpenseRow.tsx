import {
  formatCents,
  formatDate,
  formatPaymentMethod,
  joinDetails,
  type ExpenseSummary,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, RowValue } from '../../ui';

export function describeCategories({ lines, isOutstandingCheck }: ExpenseSummary): string {
  if (isOutstandingCheck) {
    return 'From before the start';
  }
  return lines.length > 1 ? `Split ${lines.length} ways` : (lines[0]?.name ?? '');
}

/** With `isPayeeKnown`, the category takes the place of the payee as the title. */
export function ExpenseRow({
  expense,
  isPayeeKnown,
}: {
  expense: ExpenseSummary;
  isPayeeKnown?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { payeeName, paidOn, checkNumber, isVoid } = expense;
  const categories = describeCategories(expense);
  return (
    <Row
      title={isPayeeKnown ? categories : payeeName}
      subtitle={joinDetails([isVoid && 'Void', formatDate(paidOn, 'short'), !isPayeeKnown && categories])}
      trailing={
        <RowValue
          value={formatCents(expense.amountCents)}
          color={isVoid ? 'textMuted' : 'text'}
          caption={checkNumber === null ? undefined : formatPaymentMethod('check', checkNumber)}
          isStruckThrough={isVoid}
        />
      }
      onPress={() => navigation.dispatch(StackActions.push('Expense', { expenseId: expense.id }))}
    />
  );
}
