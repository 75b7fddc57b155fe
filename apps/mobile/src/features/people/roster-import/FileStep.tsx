import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { IconRows } from '../../../components/rows/IconRows';
import { ScrollScreen } from '../../../ui';
import { ExampleSheet } from './ExampleSheet';
import { StepFooter } from './StepFooter';
import { StepHeader } from './StepHeader';
import type { PreviewRequest } from './use-roster-draft';

const IMPORT_NOTES = [
  { icon: FileSpreadsheet, title: 'Excel or CSV', subtitle: 'From any spreadsheet program' },
  { icon: Columns3, title: 'Any columns, in any order', subtitle: 'Only a unit or address is needed' },
  { icon: Eye, title: 'You check it first', subtitle: 'Nothing is saved until you say so' },
];

interface FileStepProps {
  request: PreviewRequest;
  onChooseFile: () => void;
}

export function FileStep({ request, onChooseFile }: FileStepProps): ReactNode {
  return (
    <ScrollScreen
      gap="lg"
      footer={<StepFooter request={request} label="Choose a file" onPress={onChooseFile} />}
    >
      <StepHeader
        stepNumber={1}
        title="Bring in your owner list"
        subtitle="Use the spreadsheet you already keep."
      />
      <ExampleSheet />
      <IconRows rows={IMPORT_NOTES} />
    </ScrollScreen>
  );
}
