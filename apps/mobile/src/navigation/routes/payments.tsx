import { PayLinkScreen } from '../../features/money/pay-links/PayLinkScreen';
import { AutopayScreen } from '../../features/money/payments/AutopayScreen';
import { OnlinePaymentsScreen } from '../../features/money/payments/OnlinePaymentsScreen';
import { PayScreen } from '../../features/money/payments/PayScreen';
import { ReceiptScreen } from '../../features/money/payments/ReceiptScreen';
import { RefundScreen } from '../../features/money/payments/RefundScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type PaymentRoutes = {
  Pay: { unitId: string };
  /** `isJustPaid` shows the receipt as the result of the Pay screen. */
  Receipt: { entryId: string; isJustPaid?: boolean };
  Refund: { entryId: string };
  OnlinePayments: undefined;
  Autopay: { unitId: string };
  PayLink: { unitId: string; ownershipId: string };
};

export const paymentScreens = (
  <>
    <Stack.Screen name="Pay" component={PayScreen} options={getFormOptions('Pay')} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} options={{ title: 'Receipt' }} />
    <Stack.Screen name="Refund" component={RefundScreen} options={getFormOptions('Refund')} />
    <Stack.Screen
      name="OnlinePayments"
      component={OnlinePaymentsScreen}
      options={{ title: 'Online payments' }}
    />
    <Stack.Screen name="Autopay" component={AutopayScreen} options={{ title: 'Autopay' }} />
    <Stack.Screen name="PayLink" component={PayLinkScreen} options={{ title: 'Pay link' }} />
  </>
);
