import { formatCents, formatNumber, type RosterTotals } from '@hoa/contract';
import type { ReactNode } from 'react';
import { DetailRow, RowGroup } from '../../../ui';

export function ImportTotals({
  totals,
  postedDuesCents = 0,
}: {
  totals: RosterTotals;
  postedDuesCents?: number;
}): ReactNode {
  const matchedUnitCount = totals.unitCount - totals.newUnitCount;
  return (
    <RowGroup>
      <DetailRow label="New units" value={formatNumber(totals.newUnitCount)} />
      {matchedUnitCount > 0 && (
        <DetailRow label="Units you already have" value={formatNumber(matchedUnitCount)} />
      )}
      <DetailRow label="Owners" value={formatNumber(totals.residentCount - totals.tenantCount)} />
      {totals.tenantCount > 0 && <DetailRow label="Tenants" value={formatNumber(totals.tenantCount)} />}
      {totals.noteCount > 0 && (
        <DetailRow label="Notes for the board" value={formatNumber(totals.noteCount)} />
      )}
      <DetailRow label="Dues each period" value={formatCents(totals.duesCents)} />
      <DetailRow label="Opening balances" value={formatCents(totals.owedCents)} />
      {totals.creditCents > 0 && (
        <DetailRow label="Opening credits" value={formatCents(-totals.creditCents)} />
      )}
      {postedDuesCents > 0 && <DetailRow label="Past dues posted" value={formatCents(postedDuesCents)} />}
    </RowGroup>
  );
}
