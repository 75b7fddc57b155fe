import {
  endpoints,
  formatBalance,
  formatCents,
  formatCount,
  formatDate,
  formatDateRange,
  formatUnitName,
  getStatementTitle,
  type Statement,
} from '@hoa/contract';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { QueryScreen } from '../../components/screens/QueryScreen';
import { formatOwnerNames } from '../../components/UnitRow';
import type { ScreenProps } from '../../navigation/stack';
import { Badge, Card, DetailRow, Footnote, RowGroup, TitleBlock } from '../../ui';
import { PeriodPicker } from './PeriodPicker';
import { ReportTotal } from './ReportTotal';
import { StatementActions } from './StatementActions';
import { usePeriod } from './use-period';

function StatementSummary({ statement }: { statement: Statement }): ReactNode {
  const { closedOn, closingBalanceCents, lines } = statement;
  return (
    <>
      <TitleBlock
        title={formatUnitName(statement.unitLabel)}
        subtitle={formatOwnerNames(statement.ownerNames)}
        badge={closedOn !== null && <Badge label={`Sold ${formatDate(closedOn, 'medium')}`} />}
      />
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
        <DetailRow label="Payments and credits" value={formatCents(-statement.paidCents)} />
      </RowGroup>
      <Footnote icon={FileText}>
        {lines.length === 0
          ? 'There were no charges or payments on these dates.'
          : `The PDF lists ${formatCount(lines.length, 'entry', 'entries')} and is addressed for mailing.`}
      </Footnote>
    </>
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const period = usePeriod('this_year');
  const request = { ...route.params, ...period.range };
  const query = useEndpointQuery(endpoints.getStatement, request);
  return (
    <QueryScreen
      query={query}
      subject="the statement"
      header={
        query.status !== 'forbidden' && (
          <PeriodPicker period={period} names={['this_year', 'last_year', 'all_time', 'custom']} />
        )
      }
      renderFooter={(statement) => (
        <StatementActions request={request} title={getStatementTitle(statement)} />
      )}
    >
      {(statement) => <StatementSummary statement={statement} />}
    </QueryScreen>
  );
}
