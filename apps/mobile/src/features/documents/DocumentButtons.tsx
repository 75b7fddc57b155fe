import { FILE_EXTENSIONS, type CommunityDocument } from '@hoa/contract';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useOpenFile, useShareFile } from '../../components/files/use-remote-file';
import { OfflineNote } from '../../components/OfflineNote';
import { Button, ButtonRow } from '../../ui';

export function DocumentButtons({ document }: { document: CommunityDocument }): ReactNode {
  const { url, title, contentType } = document;
  const openAction = useOpenFile();
  const shareAction = useShareFile();
  const file = { url, title, extension: FILE_EXTENSIONS[contentType], isImmutable: true };
  return (
    <>
      <OfflineNote>Only files you opened before work offline.</OfflineNote>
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
