import type { AccountingSetup, CalendarDate, DepositPayment, MatchCandidates } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import {
  getBankLineRowProps,
  getBookItemRowProps,
  getPaymentRowProps,
} from '../../../components/accounting/bank-rows';
import { BankChecklist } from '../../../components/accounting/BankChecklist';
import { IncomeCategoryField } from '../../../components/accounting/CategoryField';
import { ExpenseLinesField } from '../../../components/accounting/ExpenseLinesField';
import { PayeeField } from '../../../components/accounting/PayeeField';
import { AttachmentField } from '../../../components/files/attachments';
import { Section, TextButton, TextField } from '../../../ui';
import type { BankLineForm } from './use-bank-line-form';

const CANDIDATES_PER_STEP = 10;

interface FieldsProps {
  form: BankLineForm;
  setup: AccountingSetup;
}

export function ExpenseFields({ form, setup }: FieldsProps): ReactNode {
  const { control } = form;
  return (
    <>
      <FormProvider {...form}>
        <PayeeField setup={setup} isSuggested />
        <ExpenseLinesField setup={setup} />
      </FormProvider>
      <AttachmentField control={control} name="attachments" label="Receipt" />
      <TextField control={control} name="memo" label="Memo" placeholder="Invoice number" isOptional />
    </>
  );
}

export function IncomeFields({
  form: { control },
  setup,
  date,
}: FieldsProps & { date: CalendarDate }): ReactNode {
  return (
    <>
      <IncomeCategoryField control={control} name="glAccountId" setup={setup} receivedOn={date} />
      <TextField control={control} name="payerName" label="From" autoCapitalize="words" isOptional />
    </>
  );
}

export function DepositFields({
  form,
  payments,
}: {
  form: BankLineForm;
  payments: DepositPayment[];
}): ReactNode {
  const { field } = useController({ control: form.control, name: 'paymentIds' });
  return (
    <Section title="Which payments?">
      <BankChecklist
        items={payments}
        getRowProps={getPaymentRowProps}
        selectedIds={field.value}
        onChange={field.onChange}
      />
    </Section>
  );
}

export function MatchFields({
  form: { control },
  candidates,
}: {
  form: BankLineForm;
  candidates: MatchCandidates;
}): ReactNode {
  const { field: recordField } = useController({ control, name: 'journalLineIds' });
  const { field: lineField } = useController({ control, name: 'otherTransactionIds' });
  const [isShowingLines, setIsShowingLines] = useState(false);
  return (
    <>
      <Section title="Which records?">
        <BankChecklist
          items={candidates.records}
          getRowProps={getBookItemRowProps}
          selectedIds={recordField.value}
          onChange={recordField.onChange}
          rowsPerStep={CANDIDATES_PER_STEP}
        />
      </Section>
      {!isShowingLines && candidates.otherTransactions.length > 0 && (
        <TextButton label="The bank split it into several lines" onPress={() => setIsShowingLines(true)} />
      )}
      {isShowingLines && (
        <Section title="Which other lines?">
          <BankChecklist
            items={candidates.otherTransactions}
            getRowProps={getBankLineRowProps}
            selectedIds={lineField.value}
            onChange={lineField.onChange}
            rowsPerStep={CANDIDATES_PER_STEP}
          />
        </Section>
      )}
    </>
  );
}
