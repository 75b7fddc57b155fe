import type { AccountingSetup, CalendarDate, DepositPayment, MatchCandidates } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { OwnerPaymentWarning } from '../../../components/accounting/bank-fields';
import { getBankLineRowProps, getBookItemRowProps } from '../../../components/accounting/bank-rows';
import { CategoryField } from '../../../components/accounting/CategoryField';
import { ExpenseLinesField } from '../../../components/accounting/ExpenseLinesField';
import { PayeeField } from '../../../components/accounting/PayeeField';
import { PaymentChecklist } from '../../../components/accounting/PaymentChecklist';
import { AttachmentField } from '../../../components/files/attachments';
import { toggleId } from '../../../components/forms/toggled-ids';
import { SteppedRows } from '../../../components/rows/SteppedRows';
import { useMembership } from '../../../session/contexts';
import { Section, SelectionRow, TextButton, TextField } from '../../../ui';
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
  const glAccountId = useWatch({ control, name: 'glAccountId' });
  return (
    <>
      <CategoryField
        control={control}
        name="glAccountId"
        label="Category"
        hint="For a vendor's refund, choose the category of the expense."
        setup={setup}
        type="income"
      />
      <OwnerPaymentWarning setup={setup} glAccountId={glAccountId} date={date} />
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
      <PaymentChecklist payments={payments} selectedIds={field.value} onChange={field.onChange} />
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
  const { today } = useMembership();
  const { field: recordField } = useController({ control, name: 'journalLineIds' });
  const { field: lineField } = useController({ control, name: 'otherTransactionIds' });
  const [isShowingLines, setIsShowingLines] = useState(false);
  return (
    <>
      <Section title="Which records?">
        <SteppedRows
          items={candidates.records}
          rowsPerStep={CANDIDATES_PER_STEP}
          renderRow={(record) => (
            <SelectionRow
              key={record.id}
              role="checkbox"
              isSelected={recordField.value.includes(record.id)}
              onPress={() => recordField.onChange(toggleId(recordField.value, record.id))}
              {...getBookItemRowProps(record, today)}
            />
          )}
        />
      </Section>
      {!isShowingLines && candidates.otherTransactions.length > 0 && (
        <TextButton label="The bank split it into several lines" onPress={() => setIsShowingLines(true)} />
      )}
      {isShowingLines && (
        <Section title="Which other lines?">
          <SteppedRows
            items={candidates.otherTransactions}
            rowsPerStep={CANDIDATES_PER_STEP}
            renderRow={(line) => (
              <SelectionRow
                key={line.id}
                role="checkbox"
                isSelected={lineField.value.includes(line.id)}
                onPress={() => lineField.onChange(toggleId(lineField.value, line.id))}
                {...getBankLineRowProps(line, today)}
              />
            )}
          />
        </Section>
      )}
    </>
  );
}
