import {
  endpoints,
  formatCents,
  formatUnitName,
  isWaivableFee,
  sumCents,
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
import { Banner, RowGroup, SkeletonDetail, SwitchRow, TextField, TitleBlock } from '../../ui';
import { getVoidWording, VISIBLE_TO_OWNER_HINT } from './entry-appearance';
import { EntryRow } from './EntryRow';

const PERMANENCE_NOTE = "The entry stays on the ledger, marked void. This can't be undone.";

function describeEffect(entry: LedgerEntry, waivedFee?: LedgerEntry): { title: string; message: string } {
  if (entry.kind !== 'charge') {
    return {
      title: `The balance goes up by ${formatCents(entry.amountCents)}.`,
      message: `Any charges it paid are open again. ${PERMANENCE_NOTE}`,
    };
  }
  const charges = waivedFee ? [entry, waivedFee] : [entry];
  const totalCents = sumCents(charges.map((charge) => charge.amountCents));
  const paidCents = totalCents - sumCents(charges.map((charge) => charge.outstandingCents));
  const paidNote = `The ${formatCents(paidCents)} already paid goes to other charges, or is kept as credit.`;
  return {
    title: `The balance goes down by ${formatCents(totalCents)}.`,
    message: paidCents > 0 ? `${paidNote} ${PERMANENCE_NOTE}` : PERMANENCE_NOTE,
  };
}

function VoidEntryForm({ entry }: { entry: LedgerEntryDetail }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const voidLedgerEntry = useEndpointMutation(endpoints.voidLedgerEntry);
  const { actionLabel, pastTense } = getVoidWording(entry);
  const lateFee = entry.relatedEntries.find(isWaivableFee);
  const form = useSubmitForm({
    schema: endpoints.voidLedgerEntry.request,
    values: { reason: '', shouldVoidLateFee: lateFee !== undefined },
    async onSubmit(values) {
      await voidLedgerEntry({ ...values, entryId: entry.id });
      const feeNote = values.shouldVoidLateFee ? ' Its late fee is waived too.' : '';
      showSuccess(`${entry.title} ${pastTense}: ${formatCents(entry.amountCents)}.${feeNote}`);
      navigation.goBack();
    },
  });
  const { field } = useController({ control: form.control, name: 'shouldVoidLateFee' });
  const { value: shouldVoidLateFee = false, onChange: setShouldVoidLateFee } = field;
  return (
    <FormScreen form={form} submitLabel={actionLabel} submitVariant="destructive">
      <TitleBlock title={`${actionLabel}?`} subtitle={formatUnitName(entry.unitLabel)} />
      <RowGroup>
        <EntryRow entry={entry} />
        {lateFee && (
          <SwitchRow
            title={`Waive its ${formatCents(lateFee.amountCents)} late fee too`}
            value={shouldVoidLateFee}
            onChange={setShouldVoidLateFee}
          />
        )}
      </RowGroup>
      <TextField control={form.control} name="reason" label="Reason" hint={VISIBLE_TO_OWNER_HINT} />
      <Banner tone="warning" {...describeEffect(entry, shouldVoidLateFee ? lateFee : undefined)} />
    </FormScreen>
  );
}

export function VoidEntryScreen({ route }: ScreenProps<'VoidEntry'>): ReactNode {
  const query = useEndpointQuery(endpoints.getLedgerEntry, route.params);
  return (
    <QueryGate query={query} subject="this entry" skeleton={<SkeletonDetail />}>
      {(entry) => <VoidEntryForm entry={entry} />}
    </QueryGate>
  );
}
