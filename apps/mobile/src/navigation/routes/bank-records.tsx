import type {
  BankRecordType,
  BankTransfer,
  CalendarDate,
  Deposit,
  Expense,
  OtherIncome,
} from '@hoa/contract';
import { VoidBankRecordScreen } from '../../features/money/bank-records/VoidBankRecordScreen';
import { BankTransferEditorScreen } from '../../features/money/bank-transfers/BankTransferEditorScreen';
import { BankTransferScreen } from '../../features/money/bank-transfers/BankTransferScreen';
import { DepositEditorScreen } from '../../features/money/deposits/DepositEditorScreen';
import { DepositScreen } from '../../features/money/deposits/DepositScreen';
import { ExpenseEditorScreen } from '../../features/money/expenses/ExpenseEditorScreen';
import { ExpenseScreen } from '../../features/money/expenses/ExpenseScreen';
import { ExpensesScreen } from '../../features/money/expenses/ExpensesScreen';
import { OtherIncomeEditorScreen } from '../../features/money/other-income/OtherIncomeEditorScreen';
import { OtherIncomeScreen } from '../../features/money/other-income/OtherIncomeScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

/** An editor changes `record`. Without one it adds a record, which starts with the values of `template`. */
type EditorParams<Saved> = { record?: Saved; template?: Partial<Saved> } | undefined;

export type BankRecordRoutes = {
  Expenses: { request: { id: string; title: string; assignee: string | null } } | undefined;
  Expense: { expenseId: string };
  ExpenseEditor: EditorParams<Expense>;
  OtherIncome: { otherIncomeId: string };
  OtherIncomeEditor: EditorParams<OtherIncome>;
  Deposit: { depositId: string };
  DepositEditor:
    | { record?: Deposit; template?: Partial<Omit<Deposit, 'payments'>> & { payments: { id: string }[] } }
    | undefined;
  BankTransfer: { bankTransferId: string };
  BankTransferEditor: EditorParams<BankTransfer>;
  VoidBankRecord: {
    recordType: BankRecordType;
    recordId: string;
    title: string;
    date: CalendarDate;
    amountCents: number;
  };
};

export const bankRecordScreens = (
  <>
    <Stack.Screen name="Expenses" component={ExpensesScreen} options={{ title: 'Expenses' }} />
    <Stack.Screen name="Expense" component={ExpenseScreen} options={{ title: 'Expense' }} />
    <Stack.Screen
      name="ExpenseEditor"
      component={ExpenseEditorScreen}
      options={({ route }) => getFormOptions(route.params?.record ? 'Edit expense' : 'Add an expense')}
    />
    <Stack.Screen name="OtherIncome" component={OtherIncomeScreen} options={{ title: 'Other income' }} />
    <Stack.Screen
      name="OtherIncomeEditor"
      component={OtherIncomeEditorScreen}
      options={({ route }) => getFormOptions(route.params?.record ? 'Edit income' : 'Add other income')}
    />
    <Stack.Screen name="Deposit" component={DepositScreen} options={{ title: 'Deposit' }} />
    <Stack.Screen
      name="DepositEditor"
      component={DepositEditorScreen}
      options={({ route }) => getFormOptions(route.params?.record ? 'Edit deposit' : 'Record a deposit')}
    />
    <Stack.Screen name="BankTransfer" component={BankTransferScreen} options={{ title: 'Transfer' }} />
    <Stack.Screen
      name="BankTransferEditor"
      component={BankTransferEditorScreen}
      options={({ route }) => getFormOptions(route.params?.record ? 'Edit transfer' : 'Record a transfer')}
    />
    <Stack.Screen
      name="VoidBankRecord"
      component={VoidBankRecordScreen}
      options={getFormOptions('Correction')}
    />
  </>
);
