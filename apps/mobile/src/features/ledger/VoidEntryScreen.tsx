import {
  endpoints,
  formatCents,
  formatUnitName,
  isWaivableFee,
  type LedgerEntry,
  type LedgerEntryDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { QueryGate } from '../../components/screens/QueryScreen';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { Footnote, RowGroup, SwitchRow, TextField, TitleBlock } from '../../ui';
import { EntryRow } from './EntryRow';
import { getVoidLabel } from './void-label';

function describeEffect({ kind, amountCents, outstandingCents }: LedgerEntry): string {
  if (kind !== 'charge') {
    return `The balance goes up by ${formatCents(amountCents)}, and any charges it paid are open again.`;
  }
  const paidCents = amountCents - outstandingCents;
  return paidCents > 0
    ? `The ${formatCents(paidCents)} already paid goes to other charges, or is kept as credit.`
    : `The balance goes down by ${formatCents(amountCents)}.`;
}

function VoidEntryForm({ entry }: { entry: LedgerEntryDetail }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const voidLedgerEntry = useEndpointMutation(endpoints.voidLedgerEntry);
  const lateFee = entry.relatedEntries.find(isWaivableFee);
  const form = useSubmitForm({
    schema: endpoints.voidLedgerEntry.request,
    values: { reason: '', shouldVoidLateFee: lateFee !== undefined },
    async onSubmit(values) {
      await voidLedgerEntry({ ...values, entryId: entry.id });
      showSuccess(`${entry.title} voided: ${formatCents(entry.amountCents)}.`);
      navigation.goBack();
    },
  });
  const { value, onChange } = useController({ control: form.control, name: 'shouldVoidLateFee' }).field;
  return (
    <FormScreen form={form} submitLabel={getVoidLabel(entry)} submitVariant="danger">
      <TitleBlock title={`${getVoidLabel(entry)}?`} subtitle={formatUnitName(entry.unitLabel)} />
      <RowGroup>
        <EntryRow entry={entry} />
        {lateFee && (
          <SwitchRow
            title={`Waive its ${formatCents(lateFee.amountCents)} late fee too`}
            value={value === true}
            onChange={onChange}
          />
        )}
      </RowGroup>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The owner sees this on their ledger."
      />
      <Footnote>{`It stays on the ledger, marked void. ${describeEffect(entry)} This can't be undone.`}</Footnote>
    </FormScreen>
  );
}

export function VoidEntryScreen({ route }: ScreenProps<'VoidEntry'>): ReactNode {
  const query = useEndpointQuery(endpoints.getLedgerEntry, route.params);
  return (
    <QueryGate query={query} subject="this entry">
      {(entry) => <VoidEntryForm entry={entry} />}
    </QueryGate>
  );
}
