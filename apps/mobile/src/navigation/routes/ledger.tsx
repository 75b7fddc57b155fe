import type { LedgerEntryDetail } from '@hoa/contract';
import { AddChargeScreen } from '../../features/money/ledger/AddChargeScreen';
import { AddCreditScreen } from '../../features/money/ledger/AddCreditScreen';
import { EntryAccountingEditorScreen } from '../../features/money/ledger/EntryAccountingEditorScreen';
import { LedgerEntryScreen } from '../../features/money/ledger/LedgerEntryScreen';
import { LedgerScreen } from '../../features/money/ledger/LedgerScreen';
import { MovePaymentScreen } from '../../features/money/ledger/MovePaymentScreen';
import { RecordPaymentScreen } from '../../features/money/ledger/RecordPaymentScreen';
import { RecordRefundScreen } from '../../features/money/ledger/RecordRefundScreen';
import { ReversePaymentScreen } from '../../features/money/ledger/ReversePaymentScreen';
import { VoidEntryScreen } from '../../features/money/ledger/VoidEntryScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type LedgerRoutes = {
  Ledger: { unitId: string; ownershipId?: string };
  LedgerEntry: { entryId: string };
  EntryAccountingEditor: { entry: LedgerEntryDetail };
  AddCharge: { unitId: string; formerOwnershipId?: string };
  AddCredit: { unitId: string; ownershipId?: string };
  RecordPayment: { unitId: string; ownershipId?: string } | undefined;
  MovePayment: { entryId: string };
  RecordRefund: { entryId: string };
  ReversePayment: { entryId: string };
  VoidEntry: { entryId: string };
};

export const ledgerScreens = (
  <>
    <Stack.Screen name="Ledger" component={LedgerScreen} options={{ title: 'Ledger' }} />
    <Stack.Screen name="LedgerEntry" component={LedgerEntryScreen} options={{ title: 'Details' }} />
    <Stack.Screen
      name="EntryAccountingEditor"
      component={EntryAccountingEditorScreen}
      options={getFormOptions('In your books')}
    />
    <Stack.Screen name="AddCharge" component={AddChargeScreen} options={getFormOptions('Add a charge')} />
    <Stack.Screen name="AddCredit" component={AddCreditScreen} options={getFormOptions('Add a credit')} />
    <Stack.Screen
      name="RecordPayment"
      component={RecordPaymentScreen}
      options={getFormOptions('Record a payment')}
    />
    <Stack.Screen
      name="RecordRefund"
      component={RecordRefundScreen}
      options={getFormOptions('Record a refund')}
    />
    <Stack.Screen
      name="ReversePayment"
      component={ReversePaymentScreen}
      options={getFormOptions('Record a return')}
    />
    <Stack.Screen
      name="MovePayment"
      component={MovePaymentScreen}
      options={getFormOptions('Move a payment')}
    />
    <Stack.Screen name="VoidEntry" component={VoidEntryScreen} options={getFormOptions('Correction')} />
  </>
);
