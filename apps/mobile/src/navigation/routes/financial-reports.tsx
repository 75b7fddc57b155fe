import type { LineFilter, OwnerBalanceFilter, ProcessorFilter, ProcessorTransaction } from '@hoa/contract';
import { BalanceSheetScreen } from '../../features/money/financial-reports/BalanceSheetScreen';
import { GeneralLedgerScreen } from '../../features/money/financial-reports/GeneralLedgerScreen';
import { IncomeStatementScreen } from '../../features/money/financial-reports/IncomeStatementScreen';
import { OwnerBalancesScreen } from '../../features/money/financial-reports/OwnerBalancesScreen';
import { ReportLinesScreen } from '../../features/money/financial-reports/ReportLinesScreen';
import { ProcessorActivityScreen } from '../../features/money/processor-transactions/ProcessorActivityScreen';
import { ProcessorTransactionEditorScreen } from '../../features/money/processor-transactions/ProcessorTransactionEditorScreen';
import { ProcessorTransactionScreen } from '../../features/money/processor-transactions/ProcessorTransactionScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type FinancialReportRoutes = {
  BalanceSheet: undefined;
  IncomeStatement: undefined;
  GeneralLedger: undefined;
  ReportLines: {
    title: string;
    filter: LineFilter;
    /** The part of the figure from before the dates of `filter`. */
    openingCents?: number;
    /** The part of the lines that a budget's figure leaves out. */
    reserveAssessmentCents?: number;
  };
  OwnerBalances: OwnerBalanceFilter;
  ProcessorActivity: { filter: ProcessorFilter } | undefined;
  ProcessorTransaction: { processorTransactionId: string };
  ProcessorTransactionEditor: { transaction: ProcessorTransaction };
};

export const financialReportScreens = (
  <>
    <Stack.Screen name="BalanceSheet" component={BalanceSheetScreen} options={{ title: 'Balance sheet' }} />
    <Stack.Screen
      name="IncomeStatement"
      component={IncomeStatementScreen}
      options={{ title: 'Income statement' }}
    />
    <Stack.Screen
      name="GeneralLedger"
      component={GeneralLedgerScreen}
      options={{ title: 'General ledger' }}
    />
    <Stack.Screen name="ReportLines" component={ReportLinesScreen} options={{ title: 'Records' }} />
    <Stack.Screen name="OwnerBalances" component={OwnerBalancesScreen} options={{ title: 'Owners' }} />
    <Stack.Screen
      name="ProcessorActivity"
      component={ProcessorActivityScreen}
      options={{ title: 'Stripe' }}
    />
    <Stack.Screen
      name="ProcessorTransaction"
      component={ProcessorTransactionScreen}
      options={{ title: 'Stripe' }}
    />
    <Stack.Screen
      name="ProcessorTransactionEditor"
      component={ProcessorTransactionEditorScreen}
      options={({ route }) =>
        getFormOptions(route.params.transaction.type === 'other' ? 'What was this for?' : 'Move payout')
      }
    />
  </>
);
