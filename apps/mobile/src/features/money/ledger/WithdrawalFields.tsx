import { endpoints, type AccountingSetup, type EndpointRequest } from '@hoa/contract';
import { useEffect, type ReactNode } from 'react';
import * as v from 'valibot';
import { AccountingFields } from '../../../components/accounting/AccountingGate';
import {
  BankAccountField,
  BankDateField,
  getMainBankAccountId,
} from '../../../components/accounting/bank-fields';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { useMembership } from '../../../session/contexts';

type ReversalForm = SubmitForm<
  v.InferInput<typeof endpoints.reversePayment.request>,
  EndpointRequest<typeof endpoints.reversePayment>
>;

export const WITHDRAWAL_LABELS = { bankAccountId: 'It came out of', bankDate: 'Date at the bank' };

function LoadedFields({ form, setup }: { form: ReversalForm; setup: AccountingSetup }): ReactNode {
  const { control, getValues, setValue } = form;
  const { today } = useMembership();
  // The rest of the form does not wait for the bank accounts, so these defaults come later.
  useEffect(() => {
    setValue('bankAccountId', getValues('bankAccountId') ?? getMainBankAccountId(setup));
    setValue('bankDate', getValues('bankDate') ?? today);
  }, [getValues, setValue, setup, today]);
  return (
    <>
      <BankAccountField
        control={control}
        name="bankAccountId"
        label={WITHDRAWAL_LABELS.bankAccountId}
        setup={setup}
      />
      <BankDateField control={control} name="bankDate" label={WITHDRAWAL_LABELS.bankDate} setup={setup} />
    </>
  );
}

/** Asks where and when the money of a return or refund left the bank. It is absent without accounting. */
export function WithdrawalFields({ form }: { form: ReversalForm }): ReactNode {
  return <AccountingFields>{(setup) => <LoadedFields form={form} setup={setup} />}</AccountingFields>;
}
