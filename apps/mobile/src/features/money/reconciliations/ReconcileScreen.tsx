import {
  calendarDateField,
  endpoints,
  formatCents,
  formatDate,
  formatDifference,
  getDifferenceCents,
  type CalendarDate,
  type ReconciliationProposal,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointMutation, useEndpointQuery, type HookInput } from '../../../api/hooks';
import { hasData } from '../../../api/query-state';
import { balanceDraftField, BalanceField } from '../../../components/accounting/bank-fields';
import { getBookItemRowProps } from '../../../components/accounting/bank-rows';
import { BankChecklist } from '../../../components/accounting/BankChecklist';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import {
  attachmentDraftsSchema,
  AttachmentField,
  useAttachmentUpload,
} from '../../../components/files/attachments';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FORCED_GO_BACK } from '../../../components/forms/use-discard-confirmation';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { QueryFallback } from '../../../components/screens/QueryFallback';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { Button, Card, Footnote, Section, SkeletonRows, Text, TitleBlock, VStack } from '../../../ui';
import { BalanceCheck } from './BalanceCheck';

const formSchema = v.object({
  statementDate: calendarDateField,
  statementBalanceCents: balanceDraftField,
  attachments: attachmentDraftsSchema,
});

type ReconciliationInput = Omit<HookInput<typeof endpoints.createReconciliation>, 'bankAccountId'>;

/** Returns a function that saves the reconciliation and closes the form. */
function useReconcile(bankAccountId: string): (input: ReconciliationInput) => Promise<void> {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const createReconciliation = useEndpointMutation(endpoints.createReconciliation);
  const id = useCreateId();
  return async (input) => {
    const { bankAccountName, statementDate } = await createReconciliation({ ...input, id, bankAccountId });
    showSuccess(`${bankAccountName} matches the bank on ${formatDate(statementDate, 'short')}.`);
    navigation.dispatch(FORCED_GO_BACK);
  };
}

interface ProposalProps {
  bankAccountId: string;
  proposal: ReconciliationProposal;
}

function UnchangedCard({ bankAccountId, proposal: { statementDate, previous } }: ProposalProps): ReactNode {
  const reconcile = useReconcile(bankAccountId);
  const isOnline = useIsOnline();
  const { run, isRunning } = useAction(() =>
    reconcile({ statementDate, statementBalanceCents: previous.balanceCents, isConfirmedUnchanged: true }),
  );
  return (
    <Card>
      <Text variant="heading">No statement this month?</Text>
      <VStack gap="md">
        <Text color="textMuted">{`If no money moved, it still had ${formatCents(previous.balanceCents)} on ${formatDate(statementDate, 'short')}.`}</Text>
        <Button
          label="Nothing changed"
          variant="secondary"
          isDisabled={!isOnline}
          isLoading={isRunning}
          onPress={run}
        />
      </VStack>
    </Card>
  );
}

interface RecordChecklistProps {
  proposal: ReconciliationProposal;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** Beside a file, the records that it lacks are outstanding, so nothing invites ticking them all. */
function RecordChecklist({ proposal, selectedIds, onChange }: RecordChecklistProps): ReactNode {
  const items = proposal.items.filter((item) => !item.isMatched);
  if (items.length === 0) {
    return null;
  }
  const hasFile = items.length < proposal.items.length || proposal.fileBalanceCents !== null;
  const selectionAction =
    selectedIds.length === items.length
      ? { label: 'Clear all', onPress: () => onChange([]) }
      : { label: 'Tick all', onPress: () => onChange(items.map(({ id }) => id)) };
  return (
    <Section
      title={hasFile ? "Not in the bank's file" : 'On the statement'}
      action={hasFile ? undefined : selectionAction}
    >
      <BankChecklist
        items={items}
        getRowProps={getBookItemRowProps}
        selectedIds={selectedIds}
        onChange={onChange}
      />
      <Footnote>Tick only what the statement has. The rest waits for a later one.</Footnote>
    </Section>
  );
}

function ReconcileForm({ bankAccountId, proposal: defaultProposal }: ProposalProps): ReactNode {
  const { today } = useMembership();
  const reconcile = useReconcile(bankAccountId);
  const uploadAttachments = useAttachmentUpload();
  const [pickedDate, setPickedDate] = useState<CalendarDate>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const query = useEndpointQuery(endpoints.getReconciliationProposal, {
    bankAccountId,
    statementDate: pickedDate,
  });
  const proposal = query.data;
  const fileBalanceCents = proposal?.fileBalanceCents ?? null;
  // Another date, or a refresh, can take a ticked record off the list.
  const listedIds = new Set(proposal?.items.filter((item) => !item.isMatched).map(({ id }) => id));
  const clearedLineIds = selectedIds.filter((id) => listedIds.has(id));
  const form = useSubmitForm({
    schema: formSchema,
    values: {
      statementDate: pickedDate ?? defaultProposal.statementDate,
      statementBalanceCents: fileBalanceCents,
      attachments: [],
    },
    onSubmit: async ({ attachments, ...statement }) =>
      reconcile({ ...statement, clearedLineIds, attachmentIds: await uploadAttachments(attachments) }),
  });
  const { control } = form;
  const typedCents = useWatch({ control, name: 'statementBalanceCents' });
  const statementBalanceCents = Number.isNaN(typedCents) ? null : typedCents;
  const differenceCents =
    proposal && statementBalanceCents !== null
      ? getDifferenceCents(proposal, { statementBalanceCents, clearedLineIds })
      : 0;
  const isPrefilled = fileBalanceCents !== null && fileBalanceCents === statementBalanceCents;

  return (
    <FormScreen
      form={form}
      submitLabel="Finish"
      submitNote={
        proposal && statementBalanceCents !== null ? 'Your records match the bank, to the cent.' : undefined
      }
      disabledReason={differenceCents === 0 ? undefined : `${formatDifference(differenceCents)}.`}
      hasOtherChanges={selectedIds.length > 0}
    >
      <TitleBlock title={defaultProposal.bankAccountName} />
      {proposal?.canConfirmUnchanged && fileBalanceCents === null && (
        <UnchangedCard bankAccountId={bankAccountId} proposal={proposal} />
      )}
      <DateField
        control={control}
        name="statementDate"
        label="Statement date"
        maximumDate={today}
        onPick={setPickedDate}
      />
      <BalanceField
        control={control}
        name="statementBalanceCents"
        label="Ending balance"
        hint={isPrefilled ? "From the bank's file. Check it against the statement." : undefined}
      />
      {hasData(query) ? (
        <>
          {/* The causes change with each tick, so they come after the rows, which then stay in place. */}
          <RecordChecklist proposal={query.data} selectedIds={clearedLineIds} onChange={setSelectedIds} />
          <BalanceCheck
            bankAccountId={bankAccountId}
            proposal={query.data}
            clearedLineIds={clearedLineIds}
            statementBalanceCents={statementBalanceCents}
          />
        </>
      ) : (
        <QueryFallback query={query} subject="your records" skeleton={<SkeletonRows rowCount={3} />} />
      )}
      <AttachmentField
        control={control}
        name="attachments"
        label="Statement"
        hint="Optional. It goes in the treasurer's report."
      />
    </FormScreen>
  );
}

export function ReconcileScreen({ route }: ScreenProps<'Reconcile'>): ReactNode {
  const { bankAccountId } = route.params;
  const query = useEndpointQuery(endpoints.getReconciliationProposal, { bankAccountId });
  return (
    <QueryGate query={query} subject="your records">
      {(proposal) => <ReconcileForm bankAccountId={bankAccountId} proposal={proposal} />}
    </QueryGate>
  );
}
