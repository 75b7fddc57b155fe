import {
  endpoints,
  formatCents,
  formatCount,
  formatDate,
  joinDetails,
  LIMITS,
  MAX_PAGE_SIZE,
  sumCents,
  type AccountingSetup,
  type DepositPayment,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation, useEndpointPages } from '../../../api/hooks';
import { AccountingGate } from '../../../components/accounting/AccountingGate';
import {
  BankAccountField,
  BankDateField,
  getBankAccountName,
  getMainBankAccountId,
  LockBanner,
} from '../../../components/accounting/bank-fields';
import { getPaymentRowProps } from '../../../components/accounting/bank-rows';
import { BankChecklist } from '../../../components/accounting/BankChecklist';
import { useBankRecordForm } from '../../../components/accounting/use-bank-record-form';
import { FormScreen } from '../../../components/forms/FormScreen';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { useAllItems } from '../../../components/screens/use-all-items';
import type { ScreenProps, StackRoutes } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { EmptyState, ScrollScreen, Section, TextField } from '../../../ui';

const formSchema = v.object({
  ...endpoints.createDeposit.request.entries,
  /** Null selects every payment that is listed, also one that a refresh adds. */
  paymentIds: v.nullable(v.array(v.string())),
});

interface DepositEditorProps {
  setup: AccountingSetup;
  params: StackRoutes['DepositEditor'];
  /** The undeposited payments, and those of the deposit that is edited. */
  payments: DepositPayment[];
}

function DepositEditor({ setup, params, payments }: DepositEditorProps): ReactNode {
  const { today } = useMembership();
  const createDeposit = useEndpointMutation(endpoints.createDeposit);
  const updateDeposit = useEndpointMutation(endpoints.updateDeposit);
  const getDeposit = useEndpointCall(endpoints.getDeposit);
  const listedIds = payments.map(({ id }) => id);
  const listSelectedIds = (paymentIds: string[] | null): string[] =>
    listedIds.filter((id) => paymentIds?.includes(id) ?? true);
  const form = useBankRecordForm({
    params,
    schema: formSchema,
    getFormValues: (deposit) => ({
      paymentIds: deposit?.payments.map((payment) => payment.id) ?? null,
      depositedOn: deposit?.depositedOn ?? today,
      bankAccountId: deposit?.bankAccountId ?? getMainBankAccountId(setup),
      memo: deposit?.memo ?? '',
    }),
    fields: {
      paymentIds: { label: 'Payments', formatValue: (ids) => formatCount(ids.length, 'payment') },
      depositedOn: { label: 'Date deposited', formatValue: (date) => formatDate(date, 'long') },
      bankAccountId: {
        label: 'Deposited to',
        formatValue: (bankAccountId) => getBankAccountName(setup, bankAccountId),
      },
      memo: { label: 'Memo' },
    },
    fetchRecord: (depositId) => getDeposit({ depositId }),
    createRecord: (id, values) =>
      createDeposit({ ...values, paymentIds: listSelectedIds(values.paymentIds), id }),
    // A merge can add a payment that this form does not list.
    updateRecord: (depositId, changes) =>
      updateDeposit({ ...changes, paymentIds: changes.paymentIds ?? listedIds, depositId }),
    describeRecord: ({ amountCents }) => `a ${formatCents(amountCents)} deposit`,
  });
  const { control } = form;
  const selectedIds = listSelectedIds(useWatch({ control, name: 'paymentIds' }));
  const selectedPayments = payments.filter(({ id }) => selectedIds.includes(id));
  const total = formatCents(sumCents(selectedPayments.map((payment) => payment.amountCents)));
  const setPaymentIds = (ids: string[] | null): void =>
    form.setValue('paymentIds', ids, { shouldDirty: true });
  const selectionAction =
    selectedIds.length === payments.length
      ? { label: 'Clear all', onPress: () => setPaymentIds([]) }
      : { label: 'Select all', onPress: () => setPaymentIds(null) };

  return (
    <FormScreen
      form={form}
      submitLabel="Save deposit"
      submitNote={joinDetails([formatCount(selectedIds.length, 'payment'), total])}
      disabledReason={selectedIds.length === 0 ? 'Choose at least one payment.' : undefined}
    >
      <LockBanner lockMessage={params?.record?.lockMessage} />
      <BankDateField control={control} name="depositedOn" label="Date deposited" setup={setup} />
      <BankAccountField control={control} name="bankAccountId" label="Deposited to" setup={setup} />
      <Section title="On the deposit slip" action={selectionAction}>
        <BankChecklist
          items={payments}
          getRowProps={getPaymentRowProps}
          selectedIds={selectedIds}
          onChange={setPaymentIds}
        />
      </Section>
      <TextField control={control} name="memo" label="Memo" isOptional />
    </FormScreen>
  );
}

function NothingToDeposit(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <EmptyState
        icon={CircleCheck}
        title="Nothing to deposit."
        message="Checks and cash wait here once you've recorded them."
        action={{
          label: 'Record a payment',
          icon: Banknote,
          onPress: () => navigation.dispatch(StackActions.replace('RecordPayment')),
        }}
      />
    </ScrollScreen>
  );
}

export function DepositEditorScreen({ route: { params } }: ScreenProps<'DepositEditor'>): ReactNode {
  const query = useEndpointPages(endpoints.listUndepositedPayments, { limit: MAX_PAGE_SIZE });
  const savedPayments = params?.record?.payments ?? [];
  // A cached list can still have the payments of this deposit.
  const undepositedPayments = useAllItems(query).filter(
    ({ id }) => !savedPayments.some((saved) => saved.id === id),
  );
  const payments = [...savedPayments, ...undepositedPayments];
  return (
    <QueryGate query={query} subject="the payments">
      {() =>
        payments.length === 0 ? (
          <NothingToDeposit />
        ) : (
          <AccountingGate>
            {(setup) => (
              <DepositEditor
                setup={setup}
                params={params}
                payments={payments.slice(0, LIMITS.depositPaymentCount)}
              />
            )}
          </AccountingGate>
        )
      }
    </QueryGate>
  );
}
