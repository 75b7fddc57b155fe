import {
  formatCents,
  formatDate,
  FUND_LABELS,
  joinDetails,
  sumCents,
  type AccountingProposal,
  type DepositPayment,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { describeBankAccount } from '../../../components/accounting/bank-account-options';
import { Banner, DetailRow, Footnote, Row, RowGroup, RowValue } from '../../../ui';
import type { BankAccountAnswers } from './BankAccountsStep';
import type { CheckAnswers } from './ChecksStep';

interface SetupSummaryProps {
  answers: BankAccountAnswers & CheckAnswers;
  proposal: AccountingProposal;
}

/** The ticked payments that `proposal` lists. Another first month may have listed others. */
export function listSelectedPayments({ answers, proposal }: SetupSummaryProps): DepositPayment[] {
  return proposal.recentPayments.filter(({ id }) => answers.undepositedPaymentIds.includes(id));
}

export function SetupSummary({ answers, proposal }: SetupSummaryProps): ReactNode {
  const { receivableCents, prepaidCents, rosterBalanceDate } = proposal;
  const amounts = [
    {
      label: 'Checks not cashed yet',
      cents: -sumCents(answers.outstandingChecks.map((check) => check.amountCents)),
    },
    {
      label: 'Waiting for a deposit',
      cents: sumCents(listSelectedPayments({ answers, proposal }).map((payment) => payment.amountCents)),
    },
    { label: 'Owners owed', cents: receivableCents },
    { label: 'Owners had paid ahead', cents: -prepaidCents },
  ].filter(({ cents }) => cents !== 0);
  return (
    <>
      <RowGroup>
        {answers.bankAccounts.map((bankAccount) => (
          <Row
            key={bankAccount.name}
            title={bankAccount.name}
            subtitle={joinDetails([
              describeBankAccount(bankAccount),
              `${FUND_LABELS[bankAccount.fund]} fund`,
            ])}
            trailing={<RowValue value={formatCents(bankAccount.openingBalanceCents)} />}
          />
        ))}
      </RowGroup>
      {amounts.length > 0 && (
        <RowGroup>
          {amounts.map(({ label, cents }) => (
            <DetailRow key={label} label={label} value={formatCents(cents)} />
          ))}
        </RowGroup>
      )}
      {rosterBalanceDate !== null && (
        <Banner
          tone="info"
          title={`Your imported balances run through ${formatDate(rosterBalanceDate, 'medium')}.`}
          message="They already include what owners paid until then. Enter those deposits as other income, under Dues."
        />
      )}
      <Footnote>
        Owners notice no change. You can correct these amounts later, under Starting balances.
      </Footnote>
    </>
  );
}
