import { AddChargeScreen } from '../../features/ledger/AddChargeScreen';
import { LedgerScreen } from '../../features/ledger/LedgerScreen';
import { LedgerEntryScreen } from '../../features/ledger/LedgerEntryScreen';
import { RecordPaymentScreen } from '../../features/ledger/RecordPaymentScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type LedgerRoutes = {
  Ledger: { unitId: string; ownershipId?: string };
  LedgerEntry: { entryId: string };
  AddCharge: { unitId: string };
  RecordPayment: { unitId: string; ownershipId?: string } | undefined;
};

export const ledgerScreens = (
  <>
    <Stack.Screen name="Ledger" component={LedgerScreen} options={{ title: 'Ledger' }} />
    <Stack.Screen name="LedgerEntry" component={LedgerEntryScreen} options={{ title: 'Details' }} />
    <Stack.Screen name="AddCharge" component={AddChargeScreen} options={getFormOptions('Add a charge')} />
    <Stack.Screen
      name="RecordPayment"
      component={RecordPaymentScreen}
      options={getFormOptions('Record a payment')}
    />
  </>
);
