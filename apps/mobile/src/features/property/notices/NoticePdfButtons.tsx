import type { Notice } from '@hoa/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useOpenFile, useShareFile } from '../../../components/files/use-remote-file';
import { Button, ButtonRow } from '../../../ui';

export function NoticePdfButtons({ notice }: { notice: Notice }): ReactNode {
  const openAction = useOpenFile();
  const shareAction = useShareFile();
  const file = { url: notice.pdfUrl, title: `Notice ${notice.number}`, extension: 'pdf', isImmutable: true };
  return (
    <ButtonRow>
      <Button
        label="Open PDF"
        icon={FileText}
        shape="pill"
        variant="surface"
        isLoading={openAction.isRunning}
        onPress={() => openAction.run(file)}
      />
      <Button
        label="Share or print"
        icon={Share}
        shape="pill"
        variant="surface"
        isLoading={shareAction.isRunning}
        onPress={() => shareAction.run(file)}
      />
    </ButtonRow>
  );
}
