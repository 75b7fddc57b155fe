import {
  endpoints,
  formatCents,
  formatDate,
  voidRequestSchema,
  type BankRecord,
  type BankRecordType,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { BANK_RECORD_NOUNS, JOURNAL_RECORD_ICONS } from '../../../components/accounting/journal-records';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import type { ScreenProps } from '../../../navigation/stack';
import { IconTile, Row, RowGroup, RowValue, TextField, TitleBlock } from '../../../ui';

const CONSEQUENCES: Record<BankRecordType, string> = {
  expense: "It no longer counts as spent. This doesn't stop a check at the bank.",
  other_income: 'It no longer counts as received.',
  deposit: 'Its payments stay on the owners’ ledgers, and wait for a deposit again.',
  bank_transfer: "It no longer counts in either account. This doesn't move money at the bank.",
};

function useVoidRecord(): Record<BankRecordType, (recordId: string, reason: string) => Promise<BankRecord>> {
  const voidExpense = useEndpointMutation(endpoints.voidExpense);
  const voidOtherIncome = useEndpointMutation(endpoints.voidOtherIncome);
  const voidDeposit = useEndpointMutation(endpoints.voidDeposit);
  const voidBankTransfer = useEndpointMutation(endpoints.voidBankTransfer);
  return {
    expense: (expenseId, reason) => voidExpense({ expenseId, reason }),
    other_income: (otherIncomeId, reason) => voidOtherIncome({ otherIncomeId, reason }),
    deposit: (depositId, reason) => voidDeposit({ depositId, reason }),
    bank_transfer: (bankTransferId, reason) => voidBankTransfer({ bankTransferId, reason }),
  };
}

export function VoidBankRecordScreen({ navigation, route }: ScreenProps<'VoidBankRecord'>): ReactNode {
  const { recordType, recordId, title, date, amountCents } = route.params;
  const { showSuccess } = useFeedback();
  const voidRecord = useVoidRecord()[recordType];
  const noun = BANK_RECORD_NOUNS[recordType];
  const form = useSubmitForm({
    schema: voidRequestSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await voidRecord(recordId, reason);
      showSuccess(`The ${noun} is void.`);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} submitLabel={`Void ${noun}`} submitVariant="destructive">
      <TitleBlock title={`Void this ${noun}?`} subtitle={CONSEQUENCES[recordType]} />
      <RowGroup>
        <Row
          title={title}
          subtitle={formatDate(date, 'medium')}
          leading={<IconTile icon={JOURNAL_RECORD_ICONS[recordType]} />}
          trailing={<RowValue value={formatCents(amountCents)} />}
        />
      </RowGroup>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"

        hint="Such as “Entered twice”. The whole board can see it."
      />
    </FormScreen>
  );
}
