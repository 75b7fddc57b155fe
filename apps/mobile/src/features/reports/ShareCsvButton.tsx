import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useShareFile } from '../../components/files/use-remote-file';
import { OnlineButton } from '../../components/OnlineButton';

export function ShareCsvButton({ url, title }: { url: string; title: string }): ReactNode {
  const { run, isRunning } = useShareFile();
  return (
    <OnlineButton
      label="Share as spreadsheet"
      icon={Share}
      offlineReason="Connect to the internet to share."
      isLoading={isRunning}
      onPress={() => run({ url, title, extension: 'csv' })}
    />
  );
}
