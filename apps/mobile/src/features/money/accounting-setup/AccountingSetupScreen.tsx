import {
  endpoints,
  formatDate,
  getMonthStart,
  isMidYearStart,
  type AccountingProposal,
  type AccountingSetup,
  type CalendarDate,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { hasData, type Query } from '../../../api/query-state';
import { FormResultScreen } from '../../../components/forms/FormResultScreen';
import { ReviewStep } from '../../../components/forms/ReviewStep';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { QueryFallback } from '../../../components/screens/QueryFallback';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, SkeletonRows, TitleBlock } from '../../../ui';
import {
  BankAccountsStep,
  bankAccountsStepSchema,
  DEFAULT_BANK_ACCOUNTS,
  type BankAccountAnswers,
} from './BankAccountsStep';
import { ChecksStep, checksStepSchema, type CheckAnswers } from './ChecksStep';
import { listSelectedPayments, SetupSummary } from './SetupSummary';

interface SetupReviewProps {
  answers: BankAccountAnswers & CheckAnswers;
  proposalQuery: Query<AccountingProposal>;
  onEdit: () => void;
  onSaved: (setup: AccountingSetup) => void;
}

function SetupReview({ answers, proposalQuery, onEdit, onSaved }: SetupReviewProps): ReactNode {
  const createSetup = useEndpointMutation(endpoints.createAccountingSetup);
  const { startDate, outstandingChecks } = answers;
  const proposal = proposalQuery.data;

  async function saveSetup(): Promise<null> {
    const bankAccounts = answers.bankAccounts.map((bankAccount) => ({
      ...bankAccount,
      outstandingChecks: outstandingChecks.filter((check) => check.bankAccountName === bankAccount.name),
    }));
    const undepositedPaymentIds = proposal && listSelectedPayments({ answers, proposal }).map(({ id }) => id);
    onSaved(await createSetup({ startDate, bankAccounts, undepositedPaymentIds }));
    return null;
  }

  return (
    <ReviewStep
      confirmLabel="Start the books"
      isDisabled={proposal === undefined}
      onConfirm={saveSetup}
      onEdit={onEdit}
    >
      <TitleBlock title={`You start ${formatDate(startDate, 'month')} with`} subtitle="Step 3 of 3" />
      {hasData(proposalQuery) ? (
        <SetupSummary answers={answers} proposal={proposalQuery.data} />
      ) : (
        <QueryFallback
          query={proposalQuery}
          subject="what owners owed"
          skeleton={<SkeletonRows rowCount={4} />}
        />
      )}
    </ReviewStep>
  );
}

function SetupResult({ startDate }: { startDate: CalendarDate }): ReactNode {
  const navigation = useNavigation();
  const { fiscalYearStartMonth } = useMembership();
  return (
    <FormResultScreen
      title="Your books are open"
      message={`Dues and payments since ${formatDate(startDate, 'long')} are already in them.`}
    >
      <RowGroup>
        {isMidYearStart(startDate, fiscalYearStartMonth) && (
          <Row
            title="Add the year's totals so far"
            subtitle="So that reports cover the whole year"
            leading={<IconTile icon={CalendarRange} tone="primary" />}
            onPress={() => navigation.dispatch(StackActions.replace('PriorTotals'))}
          />
        )}
        <Row
          title="Add an expense"
          subtitle="Any bill that you've paid since then"
          leading={<IconTile icon={ReceiptText} tone="primary" />}
          onPress={() => navigation.dispatch(StackActions.replace('ExpenseEditor'))}
        />
      </RowGroup>
    </FormResultScreen>
  );
}

export function AccountingSetupScreen(): ReactNode {
  const { today } = useMembership();
  const [savedSetup, setSavedSetup] = useState<AccountingSetup>();
  const bankAccountsStep = useReviewedForm({
    schema: bankAccountsStepSchema,
    defaultValues: { startDate: getMonthStart(today), bankAccounts: DEFAULT_BANK_ACCOUNTS },
  });
  const checksStep = useReviewedForm({
    schema: checksStepSchema,
    defaultValues: { outstandingChecks: [], undepositedPaymentIds: [] },
  });
  const answers = bankAccountsStep.reviewedValues;
  const proposalQuery = useEndpointQuery(
    endpoints.getAccountingProposal,
    answers ? { startDate: answers.startDate } : null,
  );

  if (savedSetup !== undefined) {
    return <SetupResult startDate={savedSetup.startDate} />;
  }
  if (answers === undefined) {
    return <BankAccountsStep form={bankAccountsStep.form} />;
  }
  if (checksStep.reviewedValues === undefined) {
    return (
      <ChecksStep
        form={checksStep.form}
        answers={answers}
        proposalQuery={proposalQuery}
        onBack={bankAccountsStep.resumeEditing}
      />
    );
  }
  return (
    <SetupReview
      answers={{ ...answers, ...checksStep.reviewedValues }}
      proposalQuery={proposalQuery}
      onEdit={checksStep.resumeEditing}
      onSaved={setSavedSetup}
    />
  );
}
