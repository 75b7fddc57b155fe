import { APP_URL_SCHEME } from '@hoa/contract';
import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  PaymentSheetError,
  presentPaymentSheet,
  type PaymentSheet as StripeSheet,
  type StripeError,
} from '@stripe/stripe-react-native';
import { Linking } from 'react-native';
import type { PaymentSheet, PaymentSheetRequest, PaymentSheetResult } from '../interfaces/payment-sheet';
import { darkColors, lightColors, radii } from '../ui';

const APPEARANCE: StripeSheet.AppearanceParams = {
  colors: { light: { primary: lightColors.primary }, dark: { primary: darkColors.primary } },
  shapes: { borderRadius: radii.control },
  primaryButton: { colors: { light: { text: lightColors.onPrimary }, dark: { text: darkColors.onPrimary } } },
};

/**
 * Android closes the sheet when the app is reopened from its icon, because the main activity is `singleTask`.
 * The SDK reports that as a failure with this message and no code of its own.
 */
const CLOSED_BY_SYSTEM_MESSAGE = 'Failed to retrieve a PaymentSheetResult.';

function buildSetupParameters({
  intent,
  credentials,
  merchantName,
  payer,
}: PaymentSheetRequest): StripeSheet.SetupParams {
  const parameters = {
    merchantDisplayName: merchantName,
    defaultBillingDetails: payer,
    // A bank debit settles days after the sheet closes.
    allowsDelayedPaymentMethods: true,
    returnURL: `${APP_URL_SCHEME}://stripe-redirect`,
    appearance: APPEARANCE,
  };
  return intent.type === 'payment'
    ? { ...parameters, paymentIntentClientSecret: credentials.clientSecret }
    : { ...parameters, setupIntentClientSecret: credentials.clientSecret };
}

function toSheetResult(error: StripeError<PaymentSheetError> | undefined): PaymentSheetResult {
  if (error === undefined) {
    return { status: 'completed' };
  }
  return error.code === PaymentSheetError.Canceled || error.message === CLOSED_BY_SYSTEM_MESSAGE
    ? { status: 'canceled' }
    : { status: 'failed', message: error.localizedMessage ?? error.message };
}

export function createPaymentSheet(): PaymentSheet {
  return {
    async presentSheet(request) {
      const { publishableKey, accountRef } = request.credentials;
      // Each association has its own account, so the SDK is initialized for every sheet.
      await initStripe({ publishableKey, stripeAccountId: accountRef, urlScheme: APP_URL_SCHEME });
      const { error } = await initPaymentSheet(buildSetupParameters(request));
      if (error !== undefined) {
        throw new Error(`Payment sheet initialization failed: code=${error.code}, message=${error.message}`);
      }
      const subscription = Linking.addEventListener('url', ({ url }) => void handleURLCallback(url));
      const result = await presentPaymentSheet();
      subscription.remove();
      return toSheetResult(result.error);
    },
  };
}
