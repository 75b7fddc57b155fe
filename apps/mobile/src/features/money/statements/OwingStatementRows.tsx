import { endpoints, formatCount } from '@hoa/contract';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useEndpointQuery } from '../../../api/hooks';
import { DuplexSwitchRow } from '../../../components/files/DuplexSwitchRow';
import { useEndpointPath, useOpenFile } from '../../../components/files/use-remote-file';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, useColors } from '../../../ui';

interface PrintRowProps {
  title: string;
  statementCount: number;
  isDuplex: boolean;
  isPaperOnly?: boolean;
}

function PrintRow({ title, statementCount, isDuplex, isPaperOnly }: PrintRowProps): ReactNode {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { today } = useMembership();
  const { run, isRunning } = useOpenFile();
  const url = useEndpointPath(endpoints.downloadOwingStatements, { isPaperOnly, isOneSided: !isDuplex });
  return (
    <Row
      leading={<IconTile icon={Printer} tone={isOnline ? 'primary' : 'neutral'} />}
      title={title}
      subtitle={
        isOnline
          ? `One PDF with ${formatCount(statementCount, 'statement')}`
          : 'Connect to the internet to print.'
      }
      trailing={isRunning ? <ActivityIndicator aria-label="Preparing" color={colors.textMuted} /> : undefined}
      onPress={isOnline ? () => run({ url, title: `Statements ${today}`, extension: 'pdf' }) : undefined}
    />
  );
}

export function OwingStatementRows({ owingCount }: { owingCount: number }): ReactNode {
  const paperCount = useEndpointQuery(endpoints.countPaperStatements, {}).data?.statementCount ?? 0;
  const [isDuplex, setIsDuplex] = useState(true);
  return (
    <RowGroup>
      <PrintRow title="Print statements" statementCount={owingCount} isDuplex={isDuplex} />
      {paperCount > 0 && paperCount < owingCount && (
        <PrintRow
          title="Print for paper owners only"
          statementCount={paperCount}
          isDuplex={isDuplex}
          isPaperOnly
        />
      )}
      <DuplexSwitchRow isDuplex={isDuplex} onChange={setIsDuplex} />
    </RowGroup>
  );
}
