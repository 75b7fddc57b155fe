import { SellUnitScreen } from '../../features/unit-transfers/SellUnitScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type UnitTransferRoutes = {
  SellUnit: { unitId: string };
};

export const unitTransferScreens = (
  <Stack.Screen name="SellUnit" component={SellUnitScreen} options={getFormOptions('Record a sale')} />
);
