import {
  endpoints,
  formatCents,
  formatRecentDate,
  formatUnitName,
  joinDetails,
  RESALE_STATEMENT_TITLE,
  type ResaleStatement,
} from '@hoa/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { useOpenFile, type RemoteFile } from '../../../components/files/use-remote-file';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Button, EmptyState, IconTile, Row, RowValue, TitleBlock } from '../../../ui';

export function toResaleFile({ pdfUrl }: ResaleStatement, unitLabel: string): RemoteFile {
  const title = `${RESALE_STATEMENT_TITLE}, ${formatUnitName(unitLabel)}`;
  return { url: pdfUrl, title, extension: 'pdf', isImmutable: true };
}

function StatementRow({
  statement,
  unitLabel,
}: {
  statement: ResaleStatement;
  unitLabel: string;
}): ReactNode {
  const { issuedOn, closingDate, payoffCents, isReplaced } = statement;
  const { today } = useMembership();
  const openAction = useOpenFile();
  const issueText = joinDetails([`Issued ${formatRecentDate(issuedOn, today)}`, isReplaced && 'replaced']);
  return (
    <Row
      title={`Closing ${formatRecentDate(closingDate, today)}`}
      titleColor={isReplaced ? 'textMuted' : 'text'}
      subtitle={openAction.isRunning ? 'Opening…' : issueText}
      leading={<IconTile icon={FileText} tone={isReplaced ? 'neutral' : 'primary'} />}
      trailing={
        <RowValue
          value={formatCents(Math.abs(payoffCents))}
          caption={payoffCents < 0 ? 'credit' : 'payoff'}
          color={isReplaced ? 'textMuted' : 'text'}
        />
      }
      onPress={() => openAction.run(toResaleFile(statement, unitLabel))}
    />
  );
}

export function ResaleStatementsScreen({ navigation, route }: ScreenProps<'ResaleStatements'>): ReactNode {
  const { unitId, unitLabel } = route.params;
  const query = useEndpointPages(endpoints.listResaleStatements, { unitId });
  const newAction = {
    label: 'Prepare a statement',
    icon: Plus,
    onPress: () => navigation.navigate('NewResaleStatement', route.params),
  };
  const hasStatements = (query.data?.[0].items.length ?? 0) > 0;
  return (
    <ListScreen
      query={query}
      subject="the statements"
      header={<TitleBlock title={formatUnitName(unitLabel)} />}
      renderItem={(statement) => <StatementRow statement={statement} unitLabel={unitLabel} />}
      emptyState={
        <EmptyState
          icon={FileText}
          title="No resale statement yet."
          message="When this home is being sold, the title company asks what the seller will owe at closing."
          action={newAction}
        />
      }
      footer={hasStatements && <Button {...newAction} />}
    />
  );
}
