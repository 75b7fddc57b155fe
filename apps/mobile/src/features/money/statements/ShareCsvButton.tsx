import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useShareFile } from '../../../components/files/use-remote-file';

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
