import {
  endpoints,
  formatCents,
  formatDate,
  formatDuesSchedule,
  formatNumber,
  type RosterTotals,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { DetailRow, Row, RowGroup } from '../../../ui';

export function ImportTotals({
  totals,
  postedDuesCents = 0,
}: {
  totals: RosterTotals;
  postedDuesCents?: number;
}): ReactNode {
  const navigation = useNavigation();
  const community = useEndpointQuery(endpoints.getCommunity, {}).data;
  const { duesCents } = totals;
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
      <DetailRow
        label="Dues"
        value={community ? formatDuesSchedule({ ...community, duesCents }) : formatCents(duesCents)}
      />
      <DetailRow label="Opening balances" value={formatCents(totals.owedCents)} />
      {totals.creditCents > 0 && (
        <DetailRow label="Opening credits" value={formatCents(-totals.creditCents)} />
      )}
      {postedDuesCents > 0 && <DetailRow label="Past dues posted" value={formatCents(postedDuesCents)} />}
      {community && (
        <Row
          title={`Next dues are due ${formatDate(community.nextDueDate, 'short')}`}
          subtitle="Change when, or how often"
          onPress={() => navigation.navigate('BillingSettings')}
        />
      )}
    </RowGroup>
  );
}
