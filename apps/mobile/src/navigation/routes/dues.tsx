import type { DuesChangeDetail, Unit } from '@hoa/contract';
import { BillingSettingsScreen } from '../../features/money/dues/BillingSettingsScreen';
import { BulkChargeScreen } from '../../features/money/dues/BulkChargeScreen';
import { BulkChargesScreen } from '../../features/money/dues/BulkChargesScreen';
import { BulkDuesScreen } from '../../features/money/dues/BulkDuesScreen';
import { CancelDuesChangeScreen } from '../../features/money/dues/CancelDuesChangeScreen';
import { DuesChangeScreen } from '../../features/money/dues/DuesChangeScreen';
import { VoidBulkChargeScreen } from '../../features/money/dues/VoidBulkChargeScreen';
import { SharesScreen } from '../../features/money/shares/SharesScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type BillingRoutes = {
  BulkCharge: undefined;
  BulkCharges: undefined;
  VoidBulkCharge: { bulkChargeId: string };
  BulkDues: { unit?: Unit; isCorrection?: boolean } | undefined;
  DuesChange: { duesChangeId: string };
  CancelDuesChange: { change: DuesChangeDetail };
  Shares: undefined;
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
    <Stack.Screen name="DuesChange" component={DuesChangeScreen} options={{ title: 'Change of dues' }} />
    <Stack.Screen
      name="CancelDuesChange"
      component={CancelDuesChangeScreen}
      options={getFormOptions('Change of dues')}
    />
    <Stack.Screen name="Shares" component={SharesScreen} options={getFormOptions('Shares')} />
    <Stack.Screen
      name="BillingSettings"
      component={BillingSettingsScreen}
      options={getFormOptions('Dues and late fees')}
    />
  </>
);
