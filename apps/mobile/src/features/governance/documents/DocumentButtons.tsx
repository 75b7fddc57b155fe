import { FILE_EXTENSIONS, type CommunityDocument } from '@hoa/contract';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { useShareFile, type FileAction, type RemoteFile } from '../../../components/files/use-remote-file';
import { Button, ButtonRow } from '../../../ui';

export function toRemoteFile({ url, title, contentType }: CommunityDocument): RemoteFile {
  return { url, title, extension: FILE_EXTENSIONS[contentType], isImmutable: true };
}

interface DocumentButtonsProps {
  document: CommunityDocument;
  openAction: FileAction;
}

export function DocumentButtons({ document, openAction }: DocumentButtonsProps): ReactNode {
  const shareAction = useShareFile();
  const file = toRemoteFile(document);
  return (
    <>
      <OfflineNote>{"This opens offline if you've opened it before."}</OfflineNote>
      <ButtonRow>
        <Button
          label="Save or share"
          icon={Share}
          variant="secondary"
          isLoading={shareAction.isRunning}
          onPress={() => shareAction.run(file)}
        />
        <Button
          label="Open"
          icon={Eye}
          isLoading={openAction.isRunning}
          onPress={() => openAction.run(file)}
        />
      </ButtonRow>
    </>
  );
}
