import type { BankAccount, GlAccount, Vendor } from '@hoa/contract';
import { AccountingSetupScreen } from '../../features/money/accounting-setup/AccountingSetupScreen';
import { PriorTotalsScreen } from '../../features/money/accounting-setup/PriorTotalsScreen';
import { StartingBalancesScreen } from '../../features/money/accounting-setup/StartingBalancesScreen';
import { BankAccountEditorScreen } from '../../features/money/bank-accounts/BankAccountEditorScreen';
import { BankAccountScreen } from '../../features/money/bank-accounts/BankAccountScreen';
import { CategoriesScreen } from '../../features/money/gl-accounts/CategoriesScreen';
import { CategoryEditorScreen } from '../../features/money/gl-accounts/CategoryEditorScreen';
import { VendorEditorScreen } from '../../features/money/vendors/VendorEditorScreen';
import { VendorScreen } from '../../features/money/vendors/VendorScreen';
import { VendorsScreen } from '../../features/money/vendors/VendorsScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type AccountingRoutes = {
  AccountingSetup: undefined;
  StartingBalances: undefined;
  PriorTotals: undefined;
  BankAccount: { bankAccountId: string };
  BankAccountEditor: { bankAccount: BankAccount } | undefined;
  Categories: undefined;
  CategoryEditor: { category: GlAccount } | undefined;
  Vendors: undefined;
  Vendor: { vendorId: string };
  VendorEditor: { vendor: Vendor } | undefined;
};

export const accountingScreens = (
  <>
    <Stack.Screen
      name="AccountingSetup"
      component={AccountingSetupScreen}
      options={getFormOptions('Set up accounting')}
    />
    <Stack.Screen
      name="StartingBalances"
      component={StartingBalancesScreen}
      options={getFormOptions('Starting balances')}
    />
    <Stack.Screen
      name="PriorTotals"
      component={PriorTotalsScreen}
      options={getFormOptions('Totals so far')}
    />
    <Stack.Screen name="BankAccount" component={BankAccountScreen} options={{ title: 'Bank account' }} />
    <Stack.Screen
      name="BankAccountEditor"
      component={BankAccountEditorScreen}
      options={({ route }) => getFormOptions(route.params ? 'Edit account' : 'Add an account')}
    />
    <Stack.Screen name="Categories" component={CategoriesScreen} options={{ title: 'Categories' }} />
    <Stack.Screen
      name="CategoryEditor"
      component={CategoryEditorScreen}
      options={({ route }) => getFormOptions(route.params ? 'Edit category' : 'Add a category')}
    />
    <Stack.Screen name="Vendors" component={VendorsScreen} options={{ title: 'Vendors' }} />
    <Stack.Screen name="Vendor" component={VendorScreen} options={{ title: 'Vendor' }} />
    <Stack.Screen
      name="VendorEditor"
      component={VendorEditorScreen}
      options={({ route }) => getFormOptions(route.params ? 'Edit vendor' : 'Add a vendor')}
    />
  </>
);
