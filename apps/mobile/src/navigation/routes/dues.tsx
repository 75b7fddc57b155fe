import { BillingSettingsScreen } from '../../features/money/dues/BillingSettingsScreen';
import { BulkChargeScreen } from '../../features/money/dues/BulkChargeScreen';
import { BulkChargesScreen } from '../../features/money/dues/BulkChargesScreen';
import { BulkDuesScreen } from '../../features/money/dues/BulkDuesScreen';
import { VoidBulkChargeScreen } from '../../features/money/dues/VoidBulkChargeScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type BillingRoutes = {
  BulkCharge: undefined;
  BulkCharges: undefined;
  VoidBulkCharge: { bulkChargeId: string };
  BulkDues: undefined;
  BillingSettings: undefined;
};

export const billingScreens = (
  <>
    <Stack.Screen
      name="BulkCharge"
      component={BulkChargeScreen}
      options={getFormOptions('Charge many units')}
    />
    <Stack.Screen name="BulkCharges" component={BulkChargesScreen} options={{ title: 'Undo' }} />
    <Stack.Screen
      name="VoidBulkCharge"
      component={VoidBulkChargeScreen}
      options={getFormOptions('Void for all')}
    />
    <Stack.Screen name="BulkDues" component={BulkDuesScreen} options={getFormOptions('Change dues')} />
    <Stack.Screen
      name="BillingSettings"
      component={BillingSettingsScreen}
      options={getFormOptions('Dues and late fees')}
    />
  </>
);
