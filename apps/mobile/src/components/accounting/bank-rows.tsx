import {
  formatBankDescription,
  formatPaymentMethod,
  formatRecentDate,
  formatSignedCents,
  joinDetails,
  type BankLine,
  type BookItem,
  type CalendarDate,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { RowValue } from '../../ui';
import type { RowProps } from '../../ui/Row';

type BankRowProps = Pick<RowProps, 'title' | 'subtitle' | 'trailing'>;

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
