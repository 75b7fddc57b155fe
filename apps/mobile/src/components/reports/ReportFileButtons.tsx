import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { Button, ButtonRow } from '../../ui';
import { OfflineNote } from '../actions/OnlineButton';
import { useShareFile } from '../files/use-remote-file';

interface ReportFileButtonsProps {
  /** Names both files. */
  title: string;
  pdfUrl: string;
  csvUrl: string;
}

export function ReportFileButtons({ title, pdfUrl, csvUrl }: ReportFileButtonsProps): ReactNode {
  const isOnline = useIsOnline();
  const csvAction = useShareFile();
  const pdfAction = useShareFile();
  return (
    <>
      <OfflineNote>Connect to the internet to share.</OfflineNote>
      <ButtonRow>
        <Button
          label="Spreadsheet"
          icon={Share}
          variant="secondary"
          isDisabled={!isOnline}
          isLoading={csvAction.isRunning}
          onPress={() => csvAction.run({ url: csvUrl, title, extension: 'csv' })}
        />
        <Button
          label="PDF"
          icon={Share}
          isDisabled={!isOnline}
          isLoading={pdfAction.isRunning}
          onPress={() => pdfAction.run({ url: pdfUrl, title, extension: 'pdf' })}
        />
      </ButtonRow>
    </>
  );
}
