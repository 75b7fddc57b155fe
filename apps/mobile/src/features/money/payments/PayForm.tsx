import {
  centsField,
  formatBalance,
  formatCents,
  formatUnitName,
  getMaxPaymentCents,
  getPaymentAmountError,
  isBelowOnlineMinimum,
  joinDetails,
  listChargeIds,
  listCheckoutItems,
  listPayableCharges,
  MIN_ONLINE_PAYMENT_CENTS,
  planAllocations,
  sumOutstandingCents,
  type Checkout,
  type DueItem,
} from '@hoa/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { AmountField } from '../../../components/forms/AmountField';
import { FormError } from '../../../components/forms/FormScreen';
import { useToggledIds } from '../../../components/forms/toggled-ids';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useMembership } from '../../../session/contexts';
import {
  Banner,
  DetailRow,
  DisplayText,
  Footnote,
  RowGroup,
  ScrollScreen,
  spacing,
  Text,
  TextButton,
  VStack,
} from '../../../ui';
import { OpenChargeList } from './OpenChargeList';
import { PaymentProblemBanner } from './PaymentProblemBanner';
import type { PaymentFlow } from './use-payment-flow';

interface PayFormProps {
  checkout: Checkout;
  flow: PaymentFlow;
  header: ReactNode;
}

function createAmountSchema(openCents: number): v.GenericSchema<{ amountCents: number }> {
  const isPayable = v.check(
    (amountCents: number) => getPaymentAmountError(amountCents, openCents) === null,
    ({ input }) => getPaymentAmountError(input, openCents) ?? '',
  );
  return v.object({ amountCents: v.pipe(centsField, isPayable) });
}

/** Billed dues join the balance once any of the payment goes to them. */
function getBalanceAfterPayment(
  checkout: Checkout,
  amountCents: number,
  selectedChargeIds: string[],
): number {
  const { balanceCents, billedDues, bankruptcyDate, today } = checkout;
  const allocations = planAllocations({
    amountCents,
    selectedChargeIds,
    charges: listPayableCharges(checkout),
    bankruptcyDate,
    today,
  });
  const postedCents = allocations.find(({ charge }) => charge === billedDues)?.charge.amountCents ?? 0;
  return balanceCents + postedCents - amountCents;
}

function isInAmountDue({ amountDue }: Checkout, item: DueItem): boolean {
  return amountDue?.items.some(({ id }) => id === item.id) ?? false;
}

/** The form starts with the amount due, which is also on the button that opened it. */
function listInitiallyDeselectedIds(checkout: Checkout): string[] {
  return listCheckoutItems(checkout)
    .filter((item) => !isInAmountDue(checkout, item))
    .map(({ id }) => id);
}

/** The amount due counts the credit that waits for its charges. Any other selection leaves that credit for dues. */
function getCountedCreditCents(checkout: Checkout, selectedItems: DueItem[]): number {
  const { amountDue } = checkout;
  const isAmountDueSelected =
    selectedItems.length === amountDue?.items.length &&
    selectedItems.every((item) => isInAmountDue(checkout, item));
  return isAmountDueSelected ? sumOutstandingCents(amountDue.items) - amountDue.amountCents : 0;
}

export function PayForm({ checkout, flow, header }: PayFormProps): ReactNode {
  const { communityName, units } = useMembership();
  const [deselectedIds, toggleDeselectedId] = useToggledIds(listInitiallyDeselectedIds(checkout));
  const [isAmountTyped, setIsAmountTyped] = useState(false);
  const selectedItems = listCheckoutItems(checkout).filter((item) => !deselectedIds.includes(item.id));
  const chargeIds = listChargeIds(selectedItems);
  const selectedCents = sumOutstandingCents(selectedItems);
  const countedCreditCents = getCountedCreditCents(checkout, selectedItems);
  const openCents = sumOutstandingCents(listPayableCharges(checkout));
  const isBelowMinimum = isBelowOnlineMinimum(openCents);
  const totalCents =
    isBelowMinimum && selectedCents > 0 ? MIN_ONLINE_PAYMENT_CENTS : selectedCents - countedCreditCents;
  const creditCents = sumOutstandingCents(checkout.charges) - checkout.balanceCents - countedCreditCents;
  const form = useSubmitForm({
    schema: createAmountSchema(openCents),
    defaultValues: { amountCents: totalCents },
    onSubmit: (values) => flow.startPayment({ ...values, chargeIds }),
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  // The field holds null for blank text and NaN for text that does not parse.
  const typedCents = useWatch({ control: form.control, name: 'amountCents' }) || 0;
  const amountCents = isAmountTyped ? typedCents : totalCents;
  const totalError = isAmountTyped ? undefined : errors.amountCents?.message;

  const { clearErrors } = form;
  const toggleCharge = useCallback(
    (chargeId: string) => {
      clearErrors();
      toggleDeselectedId(chargeId);
    },
    [clearErrors, toggleDeselectedId],
  );

  function toggleAmountField(): void {
    clearErrors();
    form.setValue('amountCents', totalCents);
    setIsAmountTyped(!isAmountTyped);
  }

  function submitPayment(): void {
    if (!isAmountTyped) {
      form.setValue('amountCents', totalCents);
    }
    form.submit();
  }

  const payLabel = `Pay ${formatCents(amountCents)}${flow.shouldReplaceOtherPayment ? ' anyway' : ''}`;
  const footer = (
    <>
      <FormError form={form} />
      {totalError !== undefined && <Banner tone="danger" title={totalError} />}
      <OnlineButton
        label={amountCents > 0 || isAmountTyped ? payLabel : 'Choose a charge to pay'}
        offlineReason="Connect to the internet to pay."
        isDisabled={amountCents === 0 && !isAmountTyped}
        isLoading={isSubmitting}
        onPress={submitPayment}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      {header}
      <VStack style={{ paddingTop: spacing.md }}>
        <Text color="textMuted" align="center">
          {joinDetails([`To ${communityName}`, units.length > 1 && formatUnitName(checkout.unitLabel)])}
        </Text>
        <DisplayText align="center">{formatCents(amountCents)}</DisplayText>
        {isBelowMinimum ? (
          <Text variant="caption" color="textMuted" align="center">
            That&apos;s the least you can pay online. The extra goes toward your next dues.
          </Text>
        ) : (
          <TextButton
            label={isAmountTyped ? 'Pay the total instead' : 'Pay a different amount'}
            onPress={toggleAmountField}
          />
        )}
      </VStack>
      {isAmountTyped && <AmountField control={form.control} name="amountCents" label="Amount" autoFocus />}
      {flow.state.status === 'problem' && <PaymentProblemBanner problem={flow.state} />}
      <OpenChargeList
        checkout={checkout}
        deselectedIds={deselectedIds}
        selectedCents={selectedCents}
        onToggle={toggleCharge}
      />
      <RowGroup>
        {countedCreditCents > 0 && (
          <DetailRow label="Your credit covers" value={formatCents(countedCreditCents)} />
        )}
        {creditCents > 0 && <DetailRow label="Credit kept for dues" value={formatCents(creditCents)} />}
        <DetailRow
          label="Balance after paying"
          value={formatBalance(
            getBalanceAfterPayment(checkout, Math.min(amountCents, getMaxPaymentCents(openCents)), chargeIds),
          )}
        />
      </RowGroup>
      <Footnote icon={Lock} align="center">
        Your board never sees your card number.
      </Footnote>
    </ScrollScreen>
  );
}
