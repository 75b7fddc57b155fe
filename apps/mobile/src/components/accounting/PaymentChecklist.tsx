import {
  formatCents,
  formatNumber,
  formatPaymentMethod,
  formatRecentDate,
  formatUnitName,
  joinDetails,
  type CalendarDate,
  type DepositPayment,
  type ReversalType,
} from '@hoa/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { RowGroup, RowValue, SelectionRow, TextButton } from '../../ui';
import type { RowProps } from '../../ui/Row';
import { toggleId } from '../forms/toggled-ids';

/** A scroll view cannot hold a virtualized list, so the rows are added in steps. */
const ROWS_PER_STEP = 50;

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
  const [rowCount, setRowCount] = useState(ROWS_PER_STEP);
  const hiddenCount = payments.length - rowCount;
  return (
    <>
      <RowGroup>
        {payments.slice(0, rowCount).map((payment) => renderRow(payment, getRowProps(payment, today)))}
      </RowGroup>
      {hiddenCount > 0 && (
        <TextButton
          label={`Show more (${formatNumber(hiddenCount)} left)`}
          onPress={() => setRowCount(rowCount + ROWS_PER_STEP)}
        />
      )}
    </>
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
