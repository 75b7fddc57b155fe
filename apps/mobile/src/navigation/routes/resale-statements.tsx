import { NewResaleStatementScreen } from '../../features/money/resale-statements/NewResaleStatementScreen';
import { ResaleStatementsScreen } from '../../features/money/resale-statements/ResaleStatementsScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type ResaleStatementRoutes = {
  ResaleStatements: { unitId: string; unitLabel: string };
  NewResaleStatement: { unitId: string; unitLabel: string };
};

export const resaleStatementScreens = (
  <>
    <Stack.Screen
      name="ResaleStatements"
      component={ResaleStatementsScreen}
      options={{ title: 'Resale statements' }}
    />
    <Stack.Screen
      name="NewResaleStatement"
      component={NewResaleStatementScreen}
      options={getFormOptions('Resale statement')}
    />
  </>
);
