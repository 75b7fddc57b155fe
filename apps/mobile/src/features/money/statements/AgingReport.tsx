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
import { OwingStatementsRow } from './OwingStatementsRow';
import { ReportSkeleton } from './ReportSkeleton';
import { ShareCsvButton } from './ShareCsvButton';

function findOldestBucket(account: AgingRow): AgingBucketName | undefined {
  // An account with a credit can have a charge that is not due yet.
  return AGING_BUCKET_NAMES.filter((name) => account.balanceCents > 0 && account[name] > 0).pop();
}

function getSectionTitle(account: AgingRow): string {
  const bucketName = findOldestBucket(account);
  return bucketName === undefined ? 'Paid ahead' : formatBucketLabel(bucketName);
}

function describeAccount(account: AgingRow): string {
  const bucketName = findOldestBucket(account);
  const shownCents = account.overdueCents > 0 ? account.overdueCents : account.balanceCents;
  const hasNewerCharges = bucketName !== undefined && account[bucketName] < shownCents;
  const details = [
    account.isFormerOwner && 'Former owner',
    hasNewerCharges && `Oldest: ${formatCents(account[bucketName])}`,
  ];
  return [joinDetails(details), describeWholeBalance(account)].filter(Boolean).join('\n');
}

function AccountRow({ account }: { account: AgingRow }): ReactNode {
  const navigation = useNavigation();
  return (
    <UnitRow
      label={account.unitLabel}
      ownerNames={account.ownerNames}
      detail={describeAccount(account)}
      tone={getOverdueTone(account.daysOverdue)}
      trailing={<UnitBalance status={account} />}
      onPress={() =>
        navigation.navigate('Ledger', {
          unitId: account.unitId,
          ownershipId: account.isFormerOwner ? account.id : undefined,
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
          {totals.owingAccountCount > 0 && <OwingStatementsRow accountCount={totals.owingAccountCount} />}
        </>
      )}
      getSectionTitle={getSectionTitle}
      renderItem={(account) => <AccountRow account={account} />}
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
