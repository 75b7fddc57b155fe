import {
  formatCents,
  formatDate,
  formatDuesSchedule,
  formatInstant,
  formatUnitName,
  type Autopay,
  type AutopayEnrollment,
} from '@hoa/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { DetailRow, IconTile, Row, RowGroup, TitleBlock } from '../../../ui';

const METHOD_ICONS = { card: CreditCard, bank: Landmark };

export function AutopayDetails({
  autopay,
  enrollment,
}: {
  autopay: Autopay;
  enrollment: AutopayEnrollment;
}): ReactNode {
  const { timeZone } = useMembership();
  const { nextDebit, isOnHold } = autopay;
  const idleText = isOnHold ? 'After the hold is lifted' : 'Nothing to take';
  const nextDebitText =
    nextDebit === null
      ? idleText
      : `${formatCents(nextDebit.amountCents)} on ${formatDate(nextDebit.date, 'medium')}`;
  return (
    <>
      <TitleBlock
        title={isOnHold ? 'Autopay is paused' : 'Autopay is on'}
        subtitle={formatUnitName(autopay.unitLabel)}
      />
      <RowGroup>
        <Row
          title={enrollment.paymentDetail}
          subtitle={enrollment.payerName}
          leading={<IconTile icon={METHOD_ICONS[enrollment.paymentMethod]} tone="primary" />}
        />
        <DetailRow label="Next autopay" value={nextDebitText} />
        <DetailRow label="Dues" value={formatDuesSchedule(autopay)} />
        <DetailRow label="Agreed on" value={formatInstant(enrollment.consentedAt, timeZone, 'medium')} />
      </RowGroup>
    </>
  );
}
