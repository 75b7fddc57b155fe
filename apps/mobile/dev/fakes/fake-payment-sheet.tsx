import { useSyncExternalStore, type ComponentType, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { getErrorMessage } from '../../src/api/errors';
import { sendRequest } from '../../src/api/http';
import type {
  PaymentSheet,
  PaymentSheetRequest,
  PaymentSheetResult,
} from '../../src/interfaces/payment-sheet';
import { createObservable } from '../../src/observable';
import { TestMethodSheet } from './TestMethodSheet';

interface OpenSheet {
  request: PaymentSheetRequest;
  resolve: (result: PaymentSheetResult) => void;
}

/** The fake processor uses an intent's reference as its client secret. */
function confirmIntent(
  apiUrl: string,
  request: PaymentSheetRequest,
  cardNumber: string,
): Promise<PaymentSheetResult> {
  return sendRequest<PaymentSheetResult>(
    { apiUrl, fetch: (url, options) => fetch(url, options) },
    {
      method: 'POST',
      path: `/dev/payments/${request.credentials.clientSecret}/confirm`,
      body: { cardNumber },
    },
  ).catch((error: unknown) => ({ status: 'failed', message: getErrorMessage(error) }));
}

/** Render `PaymentSheetHost` beside the app. */
export function createFakePaymentSheet(apiUrl: string): {
  paymentSheet: PaymentSheet;
  PaymentSheetHost: ComponentType;
} {
  const openSheet = createObservable<OpenSheet | null>(null);

  function closeSheet(result: PaymentSheetResult): void {
    openSheet.getValue()?.resolve(result);
    openSheet.setValue(null);
  }

  function PaymentSheetHost(): ReactNode {
    const request = useSyncExternalStore(openSheet.subscribe, openSheet.getValue)?.request;
    if (request === undefined) {
      return null;
    }
    const cancelSheet = (): void => closeSheet({ status: 'canceled' });
    const sheet = (
      <TestMethodSheet
        request={request}
        onSubmit={(testNumber) => void confirmIntent(apiUrl, request, testNumber).then(closeSheet)}
        onCancel={cancelSheet}
      />
    );
    // iOS cannot present a modal from the root while the Pay screen, a native modal, is open.
    return Platform.OS === 'ios' ? (
      <FullWindowOverlay>{sheet}</FullWindowOverlay>
    ) : (
      <Modal
        aria-label="Payment sheet"
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={cancelSheet}
      >
        {sheet}
      </Modal>
    );
  }

  return {
    paymentSheet: {
      presentSheet: (request) => new Promise((resolve) => openSheet.setValue({ request, resolve })),
    },
    PaymentSheetHost,
  };
}
