import {
  AGING_BUCKET_NAMES,
  endpoints,
  formatCents,
  joinDetails,
  type AgingRow,
  type AgingBucketName,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { useEndpointPath } from '../../../components/files/use-remote-file';
import { ListScreen } from '../../../components/screens/ListScreen';
import { describeWholeBalance, getOverdueTone, UnitBalance } from '../../../components/units/UnitBalance';
import { UnitRow } from '../../../components/units/UnitRow';
import { useMembership } from '../../../session/contexts';
import { EmptyState } from '../../../ui';
import { AgingSummary, formatBucketLabel } from './AgingSummary';
import { OwingStatementRows } from './OwingStatementRows';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { ShareCsvButton } from './ShareCsvButton';

function findOldestBucket(row: AgingRow): AgingBucketName | undefined {
  // An account with a credit can have a charge that is not due yet.
  return AGING_BUCKET_NAMES.filter((name) => row.balanceCents > 0 && row[name] > 0).pop();
}

function getSectionTitle(row: AgingRow): string {
  const bucketName = findOldestBucket(row);
  return bucketName === undefined ? 'Paid ahead' : formatBucketLabel(bucketName);
}

function describeAgingRow(row: AgingRow): string {
  const bucketName = findOldestBucket(row);
  const shownCents = row.overdueCents > 0 ? row.overdueCents : row.balanceCents;
  const hasNewerCharges = bucketName !== undefined && row[bucketName] < shownCents;
  const details = [
    row.isFormerOwner && 'Former owner',
    hasNewerCharges && `Oldest: ${formatCents(row[bucketName])}`,
  ];
  return [joinDetails(details), describeWholeBalance(row)].filter(Boolean).join('\n');
}

function AgingReportRow({ row }: { row: AgingRow }): ReactNode {
  const navigation = useNavigation();
  return (
    <UnitRow
      label={row.unitLabel}
      ownerNames={row.ownerNames}
      detail={describeAgingRow(row)}
      tone={getOverdueTone(row.daysOverdue)}
      trailing={<UnitBalance status={row} />}
      onPress={() =>
        navigation.navigate('Ledger', {
          unitId: row.unitId,
          ownershipId: row.isFormerOwner ? row.id : undefined,
        })
      }
    />
  );
}

export function AgingReport({ header }: { header: ReactNode }): ReactNode {
  const { today } = useMembership();
  const query = useEndpointPages(endpoints.getAgingReport, {});
  const csvUrl = useEndpointPath(endpoints.downloadAgingReport, {});
  const hasAccounts = query.data !== undefined && query.data[0].items.length > 0;
  return (
    <ListScreen
      query={query}
      subject="the report"
      header={header}
      skeleton={<ReportSkeleton />}
      renderSummary={({ totals }) => (
        <>
          {hasAccounts && <AgingSummary totals={totals} />}
          {totals.owingAccountCount > 0 && <OwingStatementRows owingCount={totals.owingAccountCount} />}
        </>
      )}
      getSectionTitle={getSectionTitle}
      renderItem={(row) => <AgingReportRow row={row} />}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          title="Everyone is paid up."
          message="Unpaid charges will show up here, sorted by how old they are."
        />
      }
      footer={hasAccounts && <ShareCsvButton url={csvUrl} title={`Aging ${today}`} />}
    />
  );
}
