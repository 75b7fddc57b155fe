import {
  endpoints,
  formatCents,
  formatDate,
  MAX_PAGE_SIZE,
  sumCents,
  type AccountingSetup,
  type BankAccount,
  type DepositPayment,
  type MatchCandidates,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointPages, useEndpointQuery } from '../../../api/hooks';
import { AccountingGate } from '../../../components/accounting/AccountingGate';
import { BankAccountField } from '../../../components/accounting/bank-fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { UnitField } from '../../../components/forms/UnitField';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { useAllItems } from '../../../components/screens/use-all-items';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, Card, ChoiceField, Footnote, type ChoiceOption } from '../../../ui';
import { DepositFields, ExpenseFields, IncomeFields, MatchFields } from './bank-line-fields';
import { BankLineHeading } from './ReviewCard';
import { useBankLineForm, type BankLineForm, type BankLineValues } from './use-bank-line-form';

type AnswerKind = BankLineValues['kind'];

const SUBMIT_LABELS: Partial<Record<AnswerKind, string>> = {
  match: 'Match',
  return: 'Open their ledger',
  excluded: 'Leave it out',
};

interface BankLineEditorProps {
  setup: AccountingSetup;
  candidates: MatchCandidates;
  /** The undeposited ones. */
  payments: DepositPayment[];
}

function listOtherBankAccounts({ setup, candidates }: BankLineEditorProps): BankAccount[] {
  return setup.bankAccounts.filter(
    ({ id, closedOn }) => id !== candidates.transaction.bankAccountId && closedOn === null,
  );
}

function listKindOptions(props: BankLineEditorProps): ChoiceOption<AnswerKind>[] {
  const { transaction, records } = props.candidates;
  const isMoneyIn = transaction.amountCents > 0;
  const options: (ChoiceOption<AnswerKind> & { isOffered: boolean })[] = [
    { value: 'expense', label: 'An expense', isOffered: !isMoneyIn },
    { value: 'owner_payment', label: 'An owner paid', isOffered: isMoneyIn },
    { value: 'deposit', label: 'Our deposit', isOffered: isMoneyIn && props.payments.length > 0 },
    { value: 'other_income', label: 'Other income', isOffered: isMoneyIn },
    { value: 'bank_transfer', label: 'A transfer', isOffered: listOtherBankAccounts(props).length > 0 },
    { value: 'return', label: 'Bounced check', isOffered: !isMoneyIn && transaction.checkNumber === null },
    { value: 'match', label: 'Already recorded', isOffered: records.length > 0 },
    { value: 'excluded', label: 'Leave it out', isOffered: true },
  ];
  return options.filter((option) => option.isOffered);
}

function sumSelected(items: { id: string; amountCents: number }[], selectedIds: string[]): number {
  return sumCents(items.filter(({ id }) => selectedIds.includes(id)).map((item) => item.amountCents));
}

/** Returns undefined when the parts that the user chose add up to what the bank has. */
function useTotalMismatch(
  { control }: BankLineForm,
  { candidates, payments }: BankLineEditorProps,
): string | undefined {
  const [kind, lines, paymentIds, journalLineIds, otherTransactionIds] = useWatch({
    control,
    name: ['kind', 'lines', 'paymentIds', 'journalLineIds', 'otherTransactionIds'],
  });
  const totalsByKind: Partial<Record<AnswerKind, number>> = {
    expense: -sumCents(lines.map((line) => line.amountCents || 0)),
    deposit: sumSelected(payments, paymentIds),
    match: sumSelected(candidates.records, journalLineIds),
  };
  const otherLineCents =
    kind === 'match' ? sumSelected(candidates.otherTransactions, otherTransactionIds) : 0;
  const bankCents = candidates.transaction.amountCents + otherLineCents;
  const chosenCents = totalsByKind[kind] ?? bankCents;
  const formatTotal = (cents: number): string => formatCents(bankCents < 0 ? -cents : cents);
  return chosenCents === bankCents
    ? undefined
    : `That makes ${formatTotal(chosenCents)} of the bank's ${formatTotal(bankCents)}.`;
}

function KindFields({ form, ...props }: BankLineEditorProps & { form: BankLineForm }): ReactNode {
  const { control } = form;
  const { setup, candidates, payments } = props;
  const { amountCents, postedOn } = candidates.transaction;
  switch (useWatch({ control, name: 'kind' })) {
    case 'expense':
      return <ExpenseFields form={form} setup={setup} />;
    case 'other_income':
      return <IncomeFields form={form} setup={setup} date={postedOn} />;
    case 'owner_payment':
      return (
        <>
          {payments.length > 0 && (
            <Footnote>
              This adds a new payment to their ledger. For one that you already recorded, choose Our deposit.
            </Footnote>
          )}
          <UnitField control={control} name="unitId" label="Who paid?" />
        </>
      );
    case 'deposit':
      return <DepositFields form={form} payments={payments} />;
    case 'bank_transfer':
      return (
        <BankAccountField
          control={control}
          name="otherBankAccountId"
          label={amountCents < 0 ? 'It went to' : 'It came from'}
          setup={{ ...setup, bankAccounts: listOtherBankAccounts(props) }}
        />
      );
    case 'match':
      return <MatchFields form={form} candidates={candidates} />;
    case 'return':
      return (
        <>
          <Footnote>{`On their ledger, open the payment and mark it as returned on ${formatDate(postedOn, 'short')}. Then come back to confirm this line.`}</Footnote>
          <UnitField control={control} name="unitId" label="Whose check?" />
        </>
      );
    case 'excluded':
      return (
        <Footnote>
          {
            "Only for a line that isn't on the statement, or that another line cancels. You can put it back later."
          }
        </Footnote>
      );
  }
}

function BankLineEditor(props: BankLineEditorProps): ReactNode {
  const { transaction } = props.candidates;
  const form = useBankLineForm(props.candidates, listOtherBankAccounts(props));
  const kind = useWatch({ control: form.control, name: 'kind' });
  const mismatchMessage = useTotalMismatch(form, props);
  return (
    <FormScreen form={form} submitLabel={SUBMIT_LABELS[kind] ?? 'Save'} disabledReason={mismatchMessage}>
      <Card>
        <BankLineHeading line={transaction} />
      </Card>
      {transaction.isInReconciledPeriod && (
        <Banner
          tone="info"
          title="That day already matches the bank."
          message="So your books probably have this line. Match it, or leave it out."
        />
      )}
      <ChoiceField control={form.control} name="kind" label="It was" options={listKindOptions(props)} />
      <KindFields form={form} {...props} />
    </FormScreen>
  );
}

export function BankLineEditorScreen({ route }: ScreenProps<'BankLineEditor'>): ReactNode {
  const query = useEndpointQuery(endpoints.getMatchCandidates, route.params);
  const payments = useAllItems(useEndpointPages(endpoints.listUndepositedPayments, { limit: MAX_PAGE_SIZE }));
  return (
    <QueryGate query={query} subject="this line">
      {(candidates) => (
        <AccountingGate>
          {(setup) => <BankLineEditor setup={setup} candidates={candidates} payments={payments} />}
        </AccountingGate>
      )}
    </QueryGate>
  );
}
