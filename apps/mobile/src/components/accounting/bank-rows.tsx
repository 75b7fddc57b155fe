import {
  formatBankDescription,
  formatCents,
  formatPaymentMethod,
  formatRecentDate,
  formatSignedCents,
  formatUnitName,
  joinDetails,
  type BankLine,
  type BookItem,
  type CalendarDate,
  type DepositPayment,
  type ReversalType,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { RowValue } from '../../ui';
import type { RowProps } from '../../ui/Row';

const REVERSAL_LABELS: Record<ReversalType, string> = { refund: 'Refunded', return: 'Returned' };

export type BankRowProps = Pick<RowProps, 'title' | 'subtitle' | 'trailing'>;

export function SignedAmount({ amountCents }: { amountCents: number }): ReactNode {
  return <RowValue value={formatSignedCents(amountCents)} color={amountCents > 0 ? 'primary' : 'text'} />;
}

export function getBankLineRowProps(line: BankLine, today: CalendarDate): BankRowProps {
  return {
    title: formatBankDescription(line),
    subtitle: formatRecentDate(line.postedOn, today),
    trailing: <SignedAmount amountCents={line.amountCents} />,
  };
}

export function getBookItemRowProps(item: BookItem, today: CalendarDate): BankRowProps {
  const detail = item.checkNumber === null ? item.detail : formatPaymentMethod('check', item.checkNumber);
  return {
    title: item.title,
    subtitle: joinDetails([formatRecentDate(item.occurredOn, today), detail]),
    trailing: <SignedAmount amountCents={item.amountCents} />,
  };
}

export function getPaymentRowProps(payment: DepositPayment, today: CalendarDate): BankRowProps {
  const { unitLabel, ownerNames, paymentMethod, paymentDetail, receivedOn, reversalType } = payment;
  return {
    title: joinDetails([formatUnitName(unitLabel), ownerNames[0]]),
    subtitle: joinDetails([
      formatPaymentMethod(paymentMethod, paymentDetail),
      formatRecentDate(receivedOn, today),
      reversalType && REVERSAL_LABELS[reversalType],
    ]),
    trailing: <RowValue value={formatCents(payment.amountCents)} />,
  };
}
