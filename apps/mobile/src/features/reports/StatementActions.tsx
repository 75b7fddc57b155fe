import { endpoints, type StatementRequest } from '@hoa/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useEndpointPath } from '../../components/files/use-endpoint-path';
import { useOpenFile, useShareFile } from '../../components/files/use-remote-file';
import { useIsOnline } from '../../services';
import { Button, ButtonRow, Footnote } from '../../ui';

interface StatementActionsProps {
  request: StatementRequest & { unitId: string };
  title: string;
}

export function StatementActions({ request, title }: StatementActionsProps): ReactNode {
  const isOnline = useIsOnline();
  const openFile = useOpenFile();
  const shareFile = useShareFile();
  const file = { url: useEndpointPath(endpoints.downloadStatement, request), title, extension: 'pdf' };
  return (
    <>
      {!isOnline && (
        <Footnote icon={CloudOff} align="center">
          Connect to the internet to get the PDF.
        </Footnote>
      )}
      <ButtonRow>
        <Button
          label="Share or print"
          variant="secondary"
          isDisabled={!isOnline}
          isLoading={shareFile.isRunning}
          onPress={() => shareFile.run(file)}
        />
        <Button
          label="Open PDF"
          isDisabled={!isOnline}
          isLoading={openFile.isRunning}
          onPress={() => openFile.run(file)}
        />
      </ButtonRow>
    </>
  );
}
