import {
  endpoints,
  formatCents,
  formatRecentDate,
  formatUnitName,
  isWaivableFee,
  type CalendarDate,
  type LedgerEntryDetail,
  type RegularBill,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import {
  getPreviewDisabledReason,
  LedgerPreviewSections,
  summarizePreview,
} from '../../../components/ledger-preview/LedgerPreviewSections';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import {
  ChoiceField,
  Footnote,
  RowGroup,
  SkeletonDetail,
  TextField,
  TitleBlock,
  VStack,
  type ChoiceOption,
} from '../../../ui';
import { getVoidWording, VISIBLE_TO_OWNER_HINT } from './entry-appearance';
import { EntryRow } from './EntryRow';

function listPeriodOptions(
  { amountCents, dueDate }: RegularBill,
  today: CalendarDate,
): ChoiceOption<boolean>[] {
  const timing = dueDate > today ? `on ${formatRecentDate(dueDate, today)}` : 'now';
  return [
    { value: false, label: `Yes, bill ${formatCents(amountCents)} ${timing}` },
    { value: true, label: 'No, they are forgiven' },
  ];
}

function VoidEntryForm({ entry }: { entry: LedgerEntryDetail }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  const { showSuccess } = useFeedback();
  const voidLedgerEntry = useEndpointMutation(endpoints.voidLedgerEntry);
  const { actionLabel, pastTense } = getVoidWording(entry);
  const target = { entryId: entry.id, shouldVoidLateFee: true };
  const form = useSubmitForm({
    schema: endpoints.voidLedgerEntry.request,
    defaultValues: { reason: '' },
    async onSubmit(values) {
      await voidLedgerEntry({ ...values, ...target, previewHash: previewState.preview?.previewHash });
      const feeNote = entry.relatedEntries.some(isWaivableFee) ? ' Its late fee is waived too.' : '';
      showSuccess(`${entry.title} ${pastTense}: ${formatCents(entry.amountCents)}.${feeNote}`);
      navigation.goBack();
    },
  });
  const { control } = form;
  const shouldForgivePeriod = useWatch({ control, name: 'shouldForgivePeriod' });
  const previewState = useLedgerPreview(endpoints.previewVoid, { ...target, shouldForgivePeriod });
  const regularBill = useLastDefined(previewState.preview)?.regularBill ?? null;
  const isUnanswered = regularBill !== null && shouldForgivePeriod === undefined;
  return (
    <FormScreen
      form={form}
      submitLabel={actionLabel}
      submitVariant="destructive"
      submitNote={summarizePreview(previewState)}
      disabledReason={
        isUnanswered ? 'Say whether the dues are still owed.' : getPreviewDisabledReason(previewState)
      }
    >
      <TitleBlock title={`${actionLabel}?`} subtitle={formatUnitName(entry.unitLabel)} />
      <VStack gap="sm">
        <RowGroup>
          <EntryRow entry={entry} />
        </RowGroup>
        <Footnote>It stays listed as void. This can&apos;t be undone.</Footnote>
      </VStack>
      {regularBill && (
        <ChoiceField
          control={control}
          name="shouldForgivePeriod"
          label={`Does the owner still owe ${regularBill.periodName} dues?`}
          options={listPeriodOptions(regularBill, today)}
          columnCount={1}
        />
      )}
      <TextField control={control} name="reason" label="Reason" hint={VISIBLE_TO_OWNER_HINT} />
      {(!isUnanswered || previewState.status === 'failed') && <LedgerPreviewSections state={previewState} />}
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
