import { endpoints } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useEndpointQuery } from '../../../api/hooks';
import { DateField } from '../../../components/forms/DateField';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { SAVED_FORM_OPTIONS } from '../../../navigation/form-options';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { OfflinePaymentForm, type RecordedPayment } from './OfflinePaymentForm';
import { PayerList } from './PayerList';

/** Opened for one unit, it closes after saving. Opened for none, it returns to the units for the next payment. */
export function RecordPaymentScreen({ navigation, route }: ScreenProps<'RecordPayment'>): ReactNode {
  const isBatch = route.params === undefined;
  const { today } = useMembership();
  const batchForm = useForm({ defaultValues: { receivedOn: today } });
  const [payer, setPayer] = useState(route.params);
  const [payments, setPayments] = useState<RecordedPayment[]>([]);
  const query = useEndpointQuery(endpoints.getOfflinePaymentProposal, payer ?? null);

  function continueBatch(payment: RecordedPayment): void {
    setPayments((previousPayments) => [...previousPayments, payment]);
    // The user may have moved on to another unit while this payment was being saved.
    setPayer((currentPayer) => (currentPayer === payer ? undefined : currentPayer));
    navigation.setOptions(SAVED_FORM_OPTIONS);
  }

  if (payer === undefined) {
    return (
      <PayerList
        payments={payments}
        dateField={
          <DateField
            control={batchForm.control}
            name="receivedOn"
            label="These payments arrived on"
            maximumDate={today}
          />
        }
        onSelect={setPayer}
      />
    );
  }
  return (
    <QueryGate query={query} subject="this unit">
      {(proposal) => (
        <OfflinePaymentForm
          unitId={payer.unitId}
          proposal={proposal}
          receivedOn={isBatch ? batchForm.getValues('receivedOn') : undefined}
          onRecorded={isBatch ? continueBatch : () => navigation.goBack()}
          onChangeUnit={isBatch ? () => setPayer(undefined) : undefined}
        />
      )}
    </QueryGate>
  );
}
