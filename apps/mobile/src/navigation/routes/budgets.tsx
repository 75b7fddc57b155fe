import { getBudgetTitle, type Budget } from '@hoa/contract';
import { AdoptBudgetScreen } from '../../features/money/budgets/AdoptBudgetScreen';
import { BudgetEditorScreen } from '../../features/money/budgets/BudgetEditorScreen';
import { BudgetScreen } from '../../features/money/budgets/BudgetScreen';
import { FiscalYearScreen } from '../../features/money/budgets/FiscalYearScreen';
import { UndoAdoptionScreen } from '../../features/money/budgets/UndoAdoptionScreen';
import { YearEndScreen } from '../../features/money/year-end/YearEndScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type BudgetRoutes = {
  Budget: { fiscalYear: number };
  BudgetEditor: { fiscalYear: number };
  AdoptBudget: { budget: Budget };
  /** With `shouldEdit`, the editor opens afterwards. */
  UndoAdoption: { fiscalYear: number; shouldEdit?: boolean };
  FiscalYear: undefined;
  YearEnd: undefined;
};

export const budgetScreens = (
  <>
    <Stack.Screen name="Budget" component={BudgetScreen} options={{ title: 'Budget' }} />
    <Stack.Screen
      name="BudgetEditor"
      component={BudgetEditorScreen}
      options={({ route }) => getFormOptions(getBudgetTitle(route.params.fiscalYear))}
    />
    <Stack.Screen
      name="AdoptBudget"
      component={AdoptBudgetScreen}
      options={getFormOptions('Adopt the budget')}
    />
    <Stack.Screen
      name="UndoAdoption"
      component={UndoAdoptionScreen}
      options={getFormOptions('Undo adoption')}
    />
    <Stack.Screen name="FiscalYear" component={FiscalYearScreen} options={getFormOptions('Fiscal year')} />
    <Stack.Screen name="YearEnd" component={YearEndScreen} options={{ title: 'Year end' }} />
  </>
);
