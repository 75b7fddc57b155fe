import type { FormerOwnership } from '@hoa/contract';
import { SellUnitScreen } from '../../features/people/unit-transfers/SellUnitScreen';
import { UndoSaleScreen } from '../../features/people/unit-transfers/UndoSaleScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type UnitTransferRoutes = {
  SellUnit: { unitId: string };
  UndoSale: { seller: FormerOwnership; buyerNames: string[] };
};

export const unitTransferScreens = (
  <>
    <Stack.Screen name="SellUnit" component={SellUnitScreen} options={getFormOptions('Record a sale')} />
    <Stack.Screen name="UndoSale" component={UndoSaleScreen} options={getFormOptions('Undo the sale')} />
  </>
);
