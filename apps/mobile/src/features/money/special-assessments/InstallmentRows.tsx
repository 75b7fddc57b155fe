import {
  formatCents,
  formatDate,
  formatRecentDate,
  getInstallmentPostingDate,
  type AssessmentInstallment,
  type CalendarDate,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { DetailRow, Row, RowGroup, RowValue } from '../../../ui';

const STATUS_TEXTS = { posted: 'Billed', canceled: 'Canceled', void: 'Voided' };

function describeStatus({ status, dueDate }: AssessmentInstallment, today: CalendarDate): string {
  if (status !== 'scheduled') {
    return STATUS_TEXTS[status];
  }
  const postingDate = getInstallmentPostingDate(dueDate);
  return postingDate <= today
    ? 'To be billed right away'
    : `To be billed ${formatRecentDate(postingDate, today)}`;
}

interface InstallmentRowsProps {
  installments: AssessmentInstallment[];
  /** Adds a last row. */
  totalCents?: number;
}

/** What all units together owe on each due date. */
export function InstallmentRows({ installments, totalCents }: InstallmentRowsProps): ReactNode {
  const { today } = useMembership();
  return (
    <RowGroup>
      {installments.map((installment) => {
        const isDropped = installment.status === 'canceled' || installment.status === 'void';
        return (
          <Row
            key={installment.dueDate}
            title={`Due ${formatDate(installment.dueDate, 'medium')}`}
            subtitle={describeStatus(installment, today)}
            trailing={
              <RowValue
                value={formatCents(installment.amountCents)}
                color={isDropped ? 'textMuted' : 'text'}
                isStruckThrough={isDropped}
              />
            }
          />
        );
      })}
      {totalCents !== undefined && <DetailRow label="Total" value={formatCents(totalCents)} isTotal />}
    </RowGroup>
  );
}
