import { endpoints, type PaymentOutcome } from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ApiError } from '../../api/errors';
import { useEndpointMutation } from '../../api/hooks';
import type { PaymentSheetResult } from '../../interfaces/payment-sheet';
import { useServices } from '../../services';
import { usePaymentSheet } from './use-payment-sheet';

const RETRY_INTERVAL_MS = 4000;

interface SubmittedPayment {
  paymentRef: string;
  sheetResult: PaymentSheetResult;
}

/** `unknown`: the server has not given the outcome yet. `duplicate`: it refused because of an earlier payment. */
type PaymentState =
  | { status: 'idle' | 'processing' | 'duplicate' }
  | { status: 'declined'; message: string }
  | { status: 'unknown'; payment: SubmittedPayment };

export interface PaymentFlow {
  state: PaymentState;
  startPayment: (selection: { chargeIds: string[]; amountCents: number }) => Promise<void>;
}

/** `outcome` is null when the server could not be reached. */
function getUnpaidState(
  payment: SubmittedPayment,
  outcome: Exclude<PaymentOutcome, { status: 'succeeded' }> | null,
): PaymentState {
  const { sheetResult } = payment;
  if (outcome?.status === 'failed') {
    return { status: 'declined', message: outcome.message };
  }
  if (outcome?.isProcessing) {
    return { status: 'processing' };
  }
  if (outcome !== null && sheetResult.status === 'failed') {
    return { status: 'declined', message: sheetResult.message };
  }
  return sheetResult.status === 'canceled' ? { status: 'idle' } : { status: 'unknown', payment };
}

/** Takes a payment from the Pay button to its receipt, which replaces the screen. */
export function usePaymentFlow(unitId: string): PaymentFlow {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const presentSheet = usePaymentSheet();
  const createPayment = useEndpointMutation(endpoints.createPayment);
  const confirmPayment = useEndpointMutation(endpoints.confirmPayment);
  const [state, setState] = useState<PaymentState>({ status: 'idle' });

  async function showOutcome(payment: SubmittedPayment): Promise<void> {
    const outcome = await confirmPayment({ paymentRef: payment.paymentRef }).catch(() => null);
    if (outcome?.status === 'succeeded') {
      haptics.playFeedback('success');
      AccessibilityInfo.announceForAccessibility('Payment received');
      setState({ status: 'idle' });
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace('Receipt', { entryId: outcome.entryId, isJustPaid: true }));
      }
      return;
    }
    const nextState = getUnpaidState(payment, outcome);
    if (nextState.status === 'declined') {
      haptics.playFeedback('error');
      AccessibilityInfo.announceForAccessibility(nextState.message);
    }
    setState(nextState);
  }

  const retryConfirmation = useEffectEvent(showOutcome);
  useEffect(() => {
    if (state.status !== 'unknown') {
      return;
    }
    const timer = setTimeout(() => void retryConfirmation(state.payment), RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [state]);

  return {
    state,
    async startPayment(selection) {
      setState({ status: 'idle' });
      try {
        const { paymentRef, amountCents, ...credentials } = await createPayment({ ...selection, unitId });
        const sheetResult = await presentSheet({ type: 'payment', amountCents }, credentials);
        await showOutcome({ paymentRef, sheetResult });
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'payment_pending')) {
          throw error;
        }
        setState({ status: 'duplicate' });
      }
    },
  };
}
