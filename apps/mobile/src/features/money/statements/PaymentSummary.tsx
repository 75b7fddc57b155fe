import {
  formatCents,
  formatCount,
  formatPaymentMethod,
  sumCents,
  type PaymentMethod,
  type PaymentMethodTotal,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { Card, DetailRow, FilterChips, RowGroup } from '../../../ui';
import { ReportTotal } from '../../../components/reports/ReportTotal';

export type MethodFilter = PaymentMethod | 'all';

interface PaymentSummaryProps {
  methodTotals: PaymentMethodTotal[];
  filter: MethodFilter;
  onChangeFilter: (filter: MethodFilter) => void;
}

function describePayments(methodTotals: PaymentMethodTotal[]): string {
  const paymentCount = methodTotals.reduce((count, total) => count + total.paymentCount, 0);
  const returnedCents = sumCents(methodTotals.map((total) => total.returnedCents));
  const payments = formatCount(paymentCount, 'payment');
  return returnedCents > 0
    ? `${payments}, less ${formatCents(returnedCents)} refunded or returned`
    : payments;
}

export function PaymentSummary({ methodTotals, filter, onChangeFilter }: PaymentSummaryProps): ReactNode {
  // The selected method stays an option in a period that has no payment by it.
  const filters = new Set<MethodFilter>(['all', ...methodTotals.map((total) => total.paymentMethod), filter]);
  const options = [...filters].map((value) => ({
    value,
    label: value === 'all' ? 'All methods' : formatPaymentMethod(value),
  }));
  const receivedCents = sumCents(methodTotals.map((total) => total.receivedCents));
  return (
    <>
      {methodTotals.length > 0 && (
        <RowGroup>
          <Card>
            <ReportTotal
              label="Received"
              amountCents={receivedCents}
              caption={describePayments(methodTotals)}
            />
          </Card>
          {methodTotals.map((total) => (
            <DetailRow
              key={total.paymentMethod}
              label={formatPaymentMethod(total.paymentMethod)}
              value={formatCents(total.receivedCents)}
            />
          ))}
        </RowGroup>
      )}
      {(methodTotals.length > 1 || filter !== 'all') && (
        <FilterChips options={options} value={filter} onChange={onChangeFilter} />
      )}
    </>
  );
}
