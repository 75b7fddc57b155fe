import type { SheetCredentials } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { PaymentSheetRequest, PaymentSheetResult } from '../../../interfaces/payment-sheet';
import { useServices } from '../../../services';
import { useCurrentUser, useMembership } from '../../../session/contexts';

type PresentSheet = (
  intent: PaymentSheetRequest['intent'],
  credentials: SheetCredentials,
) => Promise<PaymentSheetResult>;

export function usePaymentSheet(): PresentSheet {
  const navigation = useNavigation();
  const { paymentSheet } = useServices();
  const { name, email } = useCurrentUser().user;
  const { communityName } = useMembership();
  return async (intent, credentials) => {
    // The user can leave the screen while the server prepares the sheet.
    if (!navigation.isFocused()) {
      return { status: 'canceled' };
    }
    Keyboard.dismiss();
    return paymentSheet.presentSheet({
      intent,
      credentials,
      merchantName: communityName,
      payer: { name, email },
    });
  };
}
