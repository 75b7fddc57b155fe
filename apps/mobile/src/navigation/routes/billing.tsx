import { BillingSettingsScreen } from '../../features/billing/BillingSettingsScreen';
import { BulkChargeScreen } from '../../features/billing/BulkChargeScreen';
import { BulkDuesScreen } from '../../features/billing/BulkDuesScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type BillingRoutes = {
  BulkCharge: undefined;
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
    <Stack.Screen name="BulkDues" component={BulkDuesScreen} options={getFormOptions('Change dues')} />
    <Stack.Screen
      name="BillingSettings"
      component={BillingSettingsScreen}
      options={getFormOptions('Dues and late fees')}
    />
  </>
);
