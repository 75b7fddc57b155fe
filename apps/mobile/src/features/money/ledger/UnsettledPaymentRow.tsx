import { formatCents, formatDate, type UnsettledPayment } from '@hoa/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IconTile, Row, RowValue, Text } from '../../../ui';

const APPEARANCES = {
  processing: { icon: Landmark, tone: 'info', label: 'Processing' },
  failed: { icon: CircleAlert, tone: 'danger', label: 'Failed' },
  refund_pending: { icon: Undo2, tone: 'info', label: 'Sending' },
} as const;

function getTitle({ status, isAutopay }: UnsettledPayment): string {
  if (status === 'refund_pending') {
    return 'Refund';
  }
  return isAutopay ? 'Autopay' : 'Bank payment';
}

/** It has no running balance, because it has not changed the balance. */
export function UnsettledPaymentRow({ payment }: { payment: UnsettledPayment }): ReactNode {
  const { status, amountCents, postedOn, failureMessage } = payment;
  const { icon, tone, label } = APPEARANCES[status];
  const note = status === 'processing' ? 'It takes a few days, and no late fee is added.' : failureMessage;
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title={getTitle(payment)}
      subtitle={
        <>
          <Text variant="caption" weight="semibold" color={tone}>
            {label}
          </Text>
          {` · ${formatDate(postedOn, 'short')}`}
        </>
      }
      trailing={
        <RowValue
          value={formatCents(status === 'processing' ? -amountCents : amountCents)}
          color="textMuted"
          isStruckThrough={status === 'failed'}
        />
      }
    >
      {note !== null && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
    </Row>
  );
}
