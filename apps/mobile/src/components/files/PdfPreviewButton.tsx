import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Button } from '../../ui';
import { useOpenFile, type RemoteFile } from './use-remote-file';

export function PdfPreviewButton({ url, title }: Pick<RemoteFile, 'url' | 'title'>): ReactNode {
  const { run, isRunning } = useOpenFile();
  return (
    <Button
      label="Preview the PDF"
      icon={FileText}
      variant="secondary"
      isLoading={isRunning}
      onPress={() => run({ url, title, extension: 'pdf' })}
    />
  );
}
