import type { Reconciliation } from '@hoa/contract';
import { BankImportScreen } from '../../features/money/bank-imports/BankImportScreen';
import { BankLineEditorScreen } from '../../features/money/bank-transactions/BankLineEditorScreen';
import { BankLinesScreen } from '../../features/money/bank-transactions/BankLinesScreen';
import { BankReviewScreen } from '../../features/money/bank-transactions/BankReviewScreen';
import { ReconcileScreen } from '../../features/money/reconciliations/ReconcileScreen';
import { ReconciliationEditorScreen } from '../../features/money/reconciliations/ReconciliationEditorScreen';
import { ReconciliationScreen } from '../../features/money/reconciliations/ReconciliationScreen';
import { ReconciliationsScreen } from '../../features/money/reconciliations/ReconciliationsScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type BankFileRoutes = {
  BankImport: { bankAccountId: string };
  BankReview: { bankAccountId: string };
  BankLineEditor: { bankTransactionId: string };
  BankLines: { bankAccountId: string; status?: 'matched' | 'excluded' };
  Reconcile: { bankAccountId: string };
  Reconciliations: { bankAccountId: string };
  Reconciliation: { reconciliationId: string };
  ReconciliationEditor: { reconciliation: Reconciliation };
};

export const bankFileScreens = (
  <>
    <Stack.Screen name="BankImport" component={BankImportScreen} options={getFormOptions('Import a file')} />
    <Stack.Screen name="BankReview" component={BankReviewScreen} options={{ title: 'Review' }} />
    <Stack.Screen
      name="BankLineEditor"
      component={BankLineEditorScreen}
      options={getFormOptions('What was this for?')}
    />
    <Stack.Screen name="BankLines" component={BankLinesScreen} options={{ title: 'Lines from the bank' }} />
    <Stack.Screen
      name="Reconcile"
      component={ReconcileScreen}
      options={getFormOptions('Check the balance')}
    />
    <Stack.Screen
      name="Reconciliations"
      component={ReconciliationsScreen}
      options={{ title: 'Reconciliations' }}
    />
    <Stack.Screen
      name="Reconciliation"
      component={ReconciliationScreen}
      options={{ title: 'Reconciliation' }}
    />
    <Stack.Screen
      name="ReconciliationEditor"
      component={ReconciliationEditorScreen}
      options={getFormOptions('Bank statement')}
    />
  </>
);
