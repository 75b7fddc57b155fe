import { endpoints, EXPENSE_PURPOSES, idField, type BankAccount, type MatchCandidates } from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { expenseLineDraftsField } from '../../../components/accounting/ExpenseLinesField';
import { useFeedback } from '../../../components/actions/use-feedback';
import { attachmentDraftsSchema, useAttachmentUpload } from '../../../components/files/attachments';
import { useSubmitForm, type SubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';

/** The fields of every kind, so that what was typed for one stays while the user tries another. */
const draftSchema = v.object({
  kind: v.picklist([
    'expense',
    'owner_payment',
    'deposit',
    'other_income',
    'bank_transfer',
    'match',
    'return',
    'excluded',
  ]),
  payeeName: v.string(),
  lines: v.array(
    v.object({ glAccountId: v.string(), amountCents: v.nullable(v.union([v.number(), v.nan()])) }),
  ),
  purpose: v.picklist(EXPENSE_PURPOSES),
  memo: v.string(),
  attachments: attachmentDraftsSchema,
  unitId: v.string(),
  paymentIds: v.array(v.string()),
  glAccountId: v.string(),
  payerName: v.string(),
  otherBankAccountId: v.string(),
  journalLineIds: v.array(v.string()),
  otherTransactionIds: v.array(v.string()),
});

/** Validates, and keeps, only the fields of the chosen kind. */
const formSchema = v.pipe(
  draftSchema,
  v.transform((draft): { kind: string } => draft),
  v.variant('kind', [
    v.object({
      kind: v.literal('expense'),
      ...v.pick(endpoints.createExpense.request, ['payeeName', 'purpose', 'memo']).entries,
      lines: expenseLineDraftsField,
      attachments: attachmentDraftsSchema,
    }),
    v.object({ kind: v.literal('owner_payment'), unitId: idField }),
    v.object({ kind: v.literal('deposit'), paymentIds: draftSchema.entries.paymentIds }),
    v.object({
      kind: v.literal('other_income'),
      ...v.pick(endpoints.createOtherIncome.request, ['glAccountId', 'payerName']).entries,
    }),
    v.object({ kind: v.literal('bank_transfer'), otherBankAccountId: idField }),
    v.object({
      kind: v.literal('match'),
      ...v.pick(draftSchema, ['journalLineIds', 'otherTransactionIds']).entries,
    }),
    v.object({ kind: v.literal('return'), unitId: idField }),
    v.object({ kind: v.literal('excluded') }),
  ]),
);

export type BankLineValues = v.InferInput<typeof formSchema>;
type BankLineAnswer = v.InferOutput<typeof formSchema>;
export type BankLineForm = SubmitForm<BankLineValues, BankLineAnswer>;

/** Starts with the suggestion. Without one, a record of the same amount comes first, so that it is not entered twice. */
function getInitialKind({ transaction, records }: MatchCandidates): BankLineValues['kind'] {
  if (transaction.suggestion !== null) {
    return transaction.suggestion.resolution.kind;
  }
  if (records[0]?.amountCents === transaction.amountCents) {
    return 'match';
  }
  return transaction.amountCents < 0 ? 'expense' : 'owner_payment';
}

function getDefaultValues(candidates: MatchCandidates, otherBankAccounts: BankAccount[]): BankLineValues {
  const { amountCents, suggestion } = candidates.transaction;
  const resolution = suggestion?.resolution;
  return v.parse(draftSchema, {
    payeeName: '',
    lines: [{ glAccountId: '', amountCents: Math.abs(amountCents) }],
    purpose: 'services',
    memo: '',
    attachments: [],
    unitId: '',
    paymentIds: [],
    glAccountId: '',
    payerName: '',
    otherBankAccountId: otherBankAccounts[0]?.id ?? '',
    journalLineIds: resolution?.kind === 'match' ? [resolution.journalLineId] : [],
    otherTransactionIds: [],
    ...resolution,
    kind: getInitialKind(candidates),
  });
}

export function useBankLineForm(candidates: MatchCandidates, otherBankAccounts: BankAccount[]): BankLineForm {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const uploadAttachments = useAttachmentUpload();
  const resolveTransaction = useEndpointMutation(endpoints.resolveBankTransaction);
  const createMatch = useEndpointMutation(endpoints.createBankMatch);
  const excludeTransaction = useEndpointMutation(endpoints.excludeBankTransaction);
  const id = useCreateId();
  const { id: bankTransactionId, bankAccountId } = candidates.transaction;

  async function saveAnswer(answer: Exclude<BankLineAnswer, { kind: 'return' }>): Promise<unknown> {
    switch (answer.kind) {
      case 'excluded':
        return excludeTransaction({ bankTransactionId });
      case 'match': {
        const bankTransactionIds = [bankTransactionId, ...answer.otherTransactionIds];
        return createMatch({ id, bankAccountId, bankTransactionIds, journalLineIds: answer.journalLineIds });
      }
      case 'expense': {
        const { attachments, ...expense } = answer;
        const resolution = { ...expense, attachmentIds: await uploadAttachments(attachments) };
        return resolveTransaction({ id, bankTransactionId, resolution });
      }
      default:
        return resolveTransaction({ id, bankTransactionId, resolution: answer });
    }
  }

  return useSubmitForm({
    schema: formSchema,
    defaultValues: getDefaultValues(candidates, otherBankAccounts),
    async onSubmit(answer) {
      if (answer.kind === 'return') {
        navigation.dispatch(StackActions.replace('Ledger', { unitId: answer.unitId }));
        return;
      }
      await saveAnswer(answer);
      showSuccess(answer.kind === 'excluded' ? 'That line is left out.' : 'That line is done.');
      navigation.goBack();
    },
  });
}
