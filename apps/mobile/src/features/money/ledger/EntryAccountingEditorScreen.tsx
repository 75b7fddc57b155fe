import {
  endpoints,
  formatDate,
  formatUnitName,
  type AccountingSetup,
  type LedgerEntryDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { AccountingGate } from '../../../components/accounting/AccountingGate';
import {
  BankAccountField,
  BankDateField,
  getBankAccountName,
  LockBanner,
} from '../../../components/accounting/bank-fields';
import { findCategoryName } from '../../../components/accounting/category-text';
import { CategoryField } from '../../../components/accounting/CategoryField';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { ScreenProps } from '../../../navigation/stack';
import { RowGroup, TitleBlock } from '../../../ui';
import { EntryRow } from './EntryRow';
import { WITHDRAWAL_LABELS } from './WithdrawalFields';

const formSchema = v.omit(endpoints.updateEntryAccounting.request, ['baseRevision']);

function getFormValues({ accounting }: LedgerEntryDetail): v.InferInput<typeof formSchema> {
  return accounting === undefined || accounting.type === 'deposit' ? {} : accounting;
}

function EntryAccountingEditor({
  entry,
  setup,
}: {
  entry: LedgerEntryDetail;
  setup: AccountingSetup;
}): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const updateAccounting = useEndpointMutation(endpoints.updateEntryAccounting);
  const getEntry = useEndpointCall(endpoints.getLedgerEntry);
  const { id: entryId, accounting } = entry;
  const form = useEditorForm({
    schema: formSchema,
    record: entry,
    fetchRecord: () => getEntry({ entryId }),
    getFormValues,
    fields: {
      glAccountId: {
        label: 'Category',
        formatValue: (id) => findCategoryName(setup, id) ?? 'A new category',
      },
      bankAccountId: {
        label: WITHDRAWAL_LABELS.bankAccountId,
        formatValue: (id) => getBankAccountName(setup, id),
      },
      bankDate: { label: WITHDRAWAL_LABELS.bankDate, formatValue: (date) => formatDate(date, 'long') },
    },
    async onSubmit(values, baseRevision) {
      await updateAccounting({ ...values, entryId, baseRevision });
      showSuccess('Your books are updated.');
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} submitLabel="Save">
      <TitleBlock
        title={formatUnitName(entry.unitLabel)}
        subtitle="This changes only your books, not what the owner sees."
      />
      <RowGroup>
        <EntryRow entry={entry} />
      </RowGroup>
      {accounting?.type === 'withdrawal' ? (
        <>
          <LockBanner lockMessage={accounting.lockMessage} />
          <BankAccountField
            control={control}
            name="bankAccountId"
            label={WITHDRAWAL_LABELS.bankAccountId}
            setup={setup}
          />
          <BankDateField control={control} name="bankDate" label={WITHDRAWAL_LABELS.bankDate} setup={setup} />
        </>
      ) : (
        <CategoryField control={control} name="glAccountId" label="Category" setup={setup} type="income" />
      )}
    </FormScreen>
  );
}

export function EntryAccountingEditorScreen({ route }: ScreenProps<'EntryAccountingEditor'>): ReactNode {
  return (
    <AccountingGate>
      {(setup) => <EntryAccountingEditor entry={route.params.entry} setup={setup} />}
    </AccountingGate>
  );
}
