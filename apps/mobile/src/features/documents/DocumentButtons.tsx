import { FILE_EXTENSIONS, type CommunityDocument } from '@hoa/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useOpenFile, useShareFile } from '../../components/files/use-remote-file';
import { useIsOnline } from '../../services';
import { Button, ButtonRow, Footnote } from '../../ui';

export function DocumentButtons({ document }: { document: CommunityDocument }): ReactNode {
  const { url, title, contentType } = document;
  const isOnline = useIsOnline();
  const openAction = useOpenFile();
  const shareAction = useShareFile();
  const file = { url, title, extension: FILE_EXTENSIONS[contentType], isImmutable: true };
  return (
    <>
      {!isOnline && (
        <Footnote icon={CloudOff} align="center">
          Only files you opened before work offline.
        </Footnote>
      )}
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
