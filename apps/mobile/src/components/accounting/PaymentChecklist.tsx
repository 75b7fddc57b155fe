import {
  formatCents,
  formatPaymentMethod,
  formatRecentDate,
  formatUnitName,
  joinDetails,
  type CalendarDate,
  type DepositPayment,
  type ReversalType,
} from '@hoa/contract';
import type { ReactElement, ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { RowValue, SelectionRow } from '../../ui';
import type { RowProps } from '../../ui/Row';
import { toggleId } from '../forms/toggled-ids';
import { SteppedRows } from '../rows/SteppedRows';

const REVERSAL_LABELS: Record<ReversalType, string> = { refund: 'Refunded', return: 'Returned' };

type PaymentRowProps = Pick<RowProps, 'title' | 'subtitle' | 'trailing'>;

function getRowProps(payment: DepositPayment, today: CalendarDate): PaymentRowProps {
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

interface PaymentRowsProps {
  payments: DepositPayment[];
  /** The row must have a `key`. */
  renderRow: (payment: DepositPayment, rowProps: PaymentRowProps) => ReactElement;
}

export function PaymentRows({ payments, renderRow }: PaymentRowsProps): ReactNode {
  const { today } = useMembership();
  return (
    <SteppedRows items={payments} renderRow={(payment) => renderRow(payment, getRowProps(payment, today))} />
  );
}

interface PaymentChecklistProps {
  payments: DepositPayment[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function PaymentChecklist({ payments, selectedIds, onChange }: PaymentChecklistProps): ReactNode {
  return (
    <PaymentRows
      payments={payments}
      renderRow={({ id }, rowProps) => (
        <SelectionRow
          key={id}
          role="checkbox"
          isSelected={selectedIds.includes(id)}
          onPress={() => onChange(toggleId(selectedIds, id))}
          {...rowProps}
        />
      )}
    />
  );
}
