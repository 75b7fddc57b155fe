import {
  formatCents,
  formatCount,
  formatRecentDate,
  joinDetails,
  type BulkCharge,
  type BulkChargeKind,
} from '@hoa/contract';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowValue, type IconGlyph } from '../../../ui';

const KIND_ICONS: Record<BulkChargeKind, IconGlyph> = {
  charge: Receipt,
  dues: CalendarClock,
  opening_balances: FileSpreadsheet,
};

export function BulkChargeRow({
  bulkCharge,
  onPress,
}: {
  bulkCharge: BulkCharge;
  onPress?: () => void;
}): ReactNode {
  const { kind, title, unitCount, totalCents, isVoid, voidReason } = bulkCharge;
  const date = formatRecentDate(bulkCharge.date, useMembership().today);
  const details = joinDetails([
    formatCount(unitCount, 'unit'),
    kind === 'opening_balances' ? `As of ${date}` : `Due ${date}`,
  ]);
  return (
    <Row
      leading={isVoid ? <IconTile icon={Ban} /> : <IconTile icon={KIND_ICONS[kind]} tone="primary" />}
      title={title}
      subtitle={voidReason === '' ? details : `${details}\n${voidReason}`}
      trailing={
        isVoid ? (
          <RowValue value={formatCents(totalCents)} caption="Void" color="textMuted" isStruckThrough />
        ) : (
          <RowValue value={formatCents(totalCents)} />
        )
      }
      onPress={isVoid ? undefined : onPress}
    />
  );
}
