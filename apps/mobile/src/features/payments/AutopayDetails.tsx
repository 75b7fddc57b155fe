import {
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
import { useMembership } from '../../session/contexts';
import { DetailRow, IconTile, Row, RowGroup, TitleBlock } from '../../ui';

const METHOD_ICONS = { card: CreditCard, bank: Landmark };

export function AutopayDetails({
  autopay,
  enrollment,
}: {
  autopay: Autopay;
  enrollment: AutopayEnrollment;
}): ReactNode {
  const { timeZone } = useMembership();
  return (
    <>
      <TitleBlock title="Autopay is on" subtitle={formatUnitName(autopay.unitLabel)} />
      <RowGroup>
        <Row
          title={enrollment.paymentDetail}
          subtitle={enrollment.payerName}
          leading={<IconTile icon={METHOD_ICONS[enrollment.paymentMethod]} tone="primary" />}
        />
        <DetailRow label="Dues" value={formatDuesSchedule(autopay)} />
        <DetailRow label="Next due date" value={formatDate(autopay.nextDueDate, 'medium')} />
        <DetailRow label="Agreed on" value={formatInstant(enrollment.consentedAt, timeZone, 'medium')} />
      </RowGroup>
    </>
  );
}
