import {
  endpoints,
  formatBalance,
  formatCents,
  formatDateRange,
  getStatementTitle,
  type Statement,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import { OwnershipTitle } from '../../../components/units/OwnershipTitle';
import type { ScreenProps } from '../../../navigation/stack';
import { Card, DetailRow, RowGroup, sizes, SkeletonBlock } from '../../../ui';
import { PeriodPicker } from '../../../components/reports/PeriodPicker';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { ReportTotal } from '../../../components/reports/ReportTotal';
import { StatementActions } from './StatementActions';
import { StatementLines } from './StatementLines';
import { usePeriod } from '../../../components/reports/use-period';

function StatementSummary({ statement }: { statement: Statement }): ReactNode {
  const { closingBalanceCents, refundedCents, returnedCents, lines } = statement;
  const receivedCents = statement.paidCents + refundedCents + returnedCents;
  return (
    <>
      <RowGroup>
        <Card>
          <ReportTotal
            label={closingBalanceCents < 0 ? 'Ending credit' : 'Ending balance'}
            amountCents={Math.abs(closingBalanceCents)}
            caption={formatDateRange(statement)}
          />
        </Card>
        <DetailRow label="Starting balance" value={formatBalance(statement.openingBalanceCents)} />
        <DetailRow label="Charges" value={formatCents(statement.chargedCents)} />
        <DetailRow label="Payments and credits" value={formatCents(-receivedCents)} />
        {refundedCents !== 0 && <DetailRow label="Refunds" value={formatCents(refundedCents)} />}
        {returnedCents !== 0 && <DetailRow label="Returned payments" value={formatCents(returnedCents)} />}
      </RowGroup>
      <StatementLines lines={lines} />
    </>
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const period = usePeriod('this_year');
  const request = { ...route.params, ...period.range };
  const query = useEndpointQuery(endpoints.getStatement, request);
  const lastStatement = useLastDefined(query.data);
  const header = (
    <>
      {!lastStatement && query.status === 'loading' && <SkeletonBlock width="50%" height={sizes.control} />}
      {lastStatement && <OwnershipTitle ownership={lastStatement} />}
      <PeriodPicker period={period} names={['this_year', 'last_year', 'all_time', 'custom']} />
    </>
  );
  return (
    <QueryScreen
      query={query}
      subject="the statement"
      header={query.status !== 'forbidden' && header}
      skeleton={<ReportSkeleton />}
      renderFooter={(statement) => (
        <StatementActions request={request} title={getStatementTitle(statement)} />
      )}
    >
      {(statement) => <StatementSummary statement={statement} />}
    </QueryScreen>
  );
}
