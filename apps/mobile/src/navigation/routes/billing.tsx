import { BillingSettingsScreen } from '../../features/billing/BillingSettingsScreen';
import { BulkChargeScreen } from '../../features/billing/BulkChargeScreen';
import { BulkChargesScreen } from '../../features/billing/BulkChargesScreen';
import { BulkDuesScreen } from '../../features/billing/BulkDuesScreen';
import { VoidBulkChargeScreen } from '../../features/billing/VoidBulkChargeScreen';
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
