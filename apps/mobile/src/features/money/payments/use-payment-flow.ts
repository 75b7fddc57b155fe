import { endpoints, OTHER_PAYER_CODE, PAYMENT_PENDING_MESSAGE, type PaymentOutcome } from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { ApiError } from '../../../api/errors';
import { useEndpointMutation } from '../../../api/hooks';
import { useAnnounceResult } from '../../../components/actions/use-feedback';
import type { PaymentSheetResult } from '../../../interfaces/payment-sheet';
import { useSetToast } from '../../../ui';
import { usePaymentSheet } from './use-payment-sheet';

const RETRY_INTERVAL_MS = 4000;

interface SubmittedPayment {
  paymentRef: string;
  sheetResult: PaymentSheetResult;
}

/** A payment that took no money. The form stays open. */
export interface PaymentProblem {
  status: 'problem';
  reason: 'declined' | 'canceled' | 'other_payer';
  message: string;
}

/** `unknown`: the server has not given the outcome yet. `duplicate`: it refused because of an earlier payment. */
type PaymentState =
  | { status: 'idle' | 'processing' | 'duplicate' }
  | PaymentProblem
  | { status: 'unknown'; payment: SubmittedPayment };

type PaymentResult = PaymentState | { status: 'succeeded'; entryId: string };

export interface PaymentFlow {
  state: PaymentState;
  /** True once the payer has been told that `startPayment` cancels someone else's payment. */
  shouldReplaceOtherPayment: boolean;
  startPayment: (selection: { chargeIds: string[]; amountCents: number }) => Promise<void>;
}

/** `outcome` is null when the server could not be reached. */
function getPaymentResult(payment: SubmittedPayment, outcome: PaymentOutcome | null): PaymentResult {
  const { sheetResult } = payment;
  if (outcome?.status === 'succeeded') {
    return outcome;
  }
  if (outcome?.status === 'failed') {
    return {
      status: 'problem',
      reason: outcome.isCanceled ? 'canceled' : 'declined',
      message: outcome.message,
    };
  }
  if (outcome?.isProcessing) {
    return { status: 'processing' };
  }
  if (outcome !== null && sheetResult.status === 'failed') {
    return { status: 'problem', reason: 'declined', message: sheetResult.message };
  }
  return sheetResult.status === 'canceled' ? { status: 'idle' } : { status: 'unknown', payment };
}

/** Rethrows `error` unless it is the server's refusal to start a second payment. */
function getRefusalResult(error: unknown): PaymentResult {
  if (error instanceof ApiError && error.code === OTHER_PAYER_CODE) {
    return { status: 'problem', reason: 'other_payer', message: error.message };
  }
  if (error instanceof ApiError && error.code === 'payment_pending') {
    return { status: 'duplicate' };
  }
  throw error;
}

function describeResult(result: PaymentResult): string {
  if (result.status === 'problem') {
    return result.message;
  }
  return result.status === 'succeeded' ? 'Payment received.' : `${PAYMENT_PENDING_MESSAGE}.`;
}

/** Takes a payment from the Pay button to its receipt, which replaces the screen. */
export function usePaymentFlow(unitId: string): PaymentFlow {
  const navigation = useNavigation();
  const announceResult = useAnnounceResult();
  const setToast = useSetToast();
  const presentSheet = usePaymentSheet();
  const createPayment = useEndpointMutation(endpoints.createPayment);
  const confirmPayment = useEndpointMutation(endpoints.confirmPayment);
  const [state, setState] = useState<PaymentState>({ status: 'idle' });

  function showResult(result: PaymentResult): void {
    if (result.status === 'succeeded') {
      announceResult('success', describeResult(result));
      navigation.dispatch(StackActions.replace('Receipt', { entryId: result.entryId, isJustPaid: true }));
      return;
    }
    if (result.status === 'problem') {
      announceResult('error', describeResult(result));
    }
    setState(result);
  }

  async function checkOutcome(payment: SubmittedPayment): Promise<void> {
    const outcome = await confirmPayment({ paymentRef: payment.paymentRef }).catch(() => null);
    const result = getPaymentResult(payment, outcome);
    if (navigation.isFocused()) {
      showResult(result);
    } else if (result.status !== 'idle') {
      // The payer closed the screen during the request, which does not cancel the payment.
      setToast({ message: describeResult(result) });
    }
  }

  const retryConfirmation = useEffectEvent(checkOutcome);
  useEffect(() => {
    if (state.status !== 'unknown') {
      return;
    }
    const timer = setTimeout(() => void retryConfirmation(state.payment), RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [state]);

  const shouldReplaceOtherPayment = state.status === 'problem' && state.reason === 'other_payer';
  return {
    state,
    shouldReplaceOtherPayment,
    async startPayment(selection) {
      setState({ status: 'idle' });
      try {
        const { paymentRef, amountCents, ...credentials } = await createPayment({
          ...selection,
          unitId,
          shouldReplaceOtherPayment,
        });
        const sheetResult = await presentSheet({ type: 'payment', amountCents }, credentials);
        await checkOutcome({ paymentRef, sheetResult });
      } catch (error) {
        showResult(getRefusalResult(error));
      }
    },
  };
}
