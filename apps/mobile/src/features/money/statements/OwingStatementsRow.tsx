import { endpoints, formatCount } from '@hoa/contract';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useEndpointPath, useOpenFile } from '../../../components/files/use-remote-file';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, useColors } from '../../../ui';

export function OwingStatementsRow({ accountCount }: { accountCount: number }): ReactNode {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { today } = useMembership();
  const { run, isRunning } = useOpenFile();
  const url = useEndpointPath(endpoints.downloadOwingStatements, {});
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={Printer} tone={isOnline ? 'primary' : 'neutral'} />}
        title="Print statements"
        subtitle={
          isOnline
            ? `One PDF with ${formatCount(accountCount, 'letter')} to mail`
            : 'Connect to the internet to print.'
        }
        trailing={
          isRunning ? <ActivityIndicator aria-label="Preparing" color={colors.textMuted} /> : undefined
        }
        onPress={isOnline ? () => run({ url, title: `Statements ${today}`, extension: 'pdf' }) : undefined}
      />
    </RowGroup>
  );
}
