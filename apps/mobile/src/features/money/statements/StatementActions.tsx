import { endpoints, type StatementRequest } from '@hoa/contract';
import type { ReactNode } from 'react';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { useEndpointPath, useOpenFile, useShareFile } from '../../../components/files/use-remote-file';
import { useIsOnline } from '../../../services';
import { Button, ButtonRow } from '../../../ui';

interface StatementActionsProps {
  request: StatementRequest & { unitId: string };
  title: string;
}

export function StatementActions({ request, title }: StatementActionsProps): ReactNode {
  const isOnline = useIsOnline();
  const openAction = useOpenFile();
  const shareAction = useShareFile();
  const file = { url: useEndpointPath(endpoints.downloadStatement, request), title, extension: 'pdf' };
  return (
    <>
      <OfflineNote>Connect to the internet to get the PDF.</OfflineNote>
      <ButtonRow>
        <Button
          label="Share or print"
          variant="secondary"
          isDisabled={!isOnline}
          isLoading={shareAction.isRunning}
          onPress={() => shareAction.run(file)}
        />
        <Button
          label="Open PDF"
          isDisabled={!isOnline}
          isLoading={openAction.isRunning}
          onPress={() => openAction.run(file)}
        />
      </ButtonRow>
    </>
  );
}
