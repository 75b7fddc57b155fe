import { BANK_COLUMN_FIELDS, BANK_COLUMN_LABELS, endpoints, type BankFileColumn } from '@hoa/contract';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { getBankAccountName } from '../../../components/accounting/bank-fields';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { ColumnRow } from '../../../components/files/ColumnRow';
import { FormLayout } from '../../../components/forms/FormLayout';
import { useDiscardConfirmation } from '../../../components/forms/use-discard-confirmation';
import { IconRows } from '../../../components/rows/IconRows';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, Button, RowGroup, TitleBlock } from '../../../ui';
import { ImportPreview } from './ImportPreview';
import { useImportSteps, type ImportSteps } from './use-import-steps';

const OFFLINE_REASON = 'Connect to the internet to import.';

const DOWNLOAD_NOTES = [
  {
    icon: Download,
    title: "Download the account's activity",
    subtitle: "On your bank's website or in its app",
  },
  {
    icon: FileSpreadsheet,
    title: 'CSV, Quicken or QuickBooks',
    subtitle: 'Any of these, but not the PDF statement',
  },
  { icon: CalendarRange, title: 'Cover the whole month', subtitle: 'More is fine. Nothing is added twice' },
];

const FIELD_OPTIONS = BANK_COLUMN_FIELDS.map((value) => ({ value, label: BANK_COLUMN_LABELS[value] }));

function FileStep({ bankAccountId, steps }: { bankAccountId: string; steps: ImportSteps }): ReactNode {
  const setup = useEndpointQuery(endpoints.getAccountingSetup, {}).data;
  const { request } = steps;
  const correctableFile = request.status === 'failed' && request.correctableFile;
  const footer = (
    <>
      {request.status === 'failed' && (
        <Banner tone="danger" title="Nothing was imported." message={request.message} />
      )}
      {correctableFile && (
        <Button
          label="Choose the columns"
          variant="secondary"
          onPress={() => steps.openColumns(correctableFile)}
        />
      )}
      <OnlineButton
        label="Choose a file"
        offlineReason={OFFLINE_REASON}
        isLoading={request.status === 'loading'}
        onPress={steps.chooseFile}
      />
    </>
  );
  return (
    <FormLayout footer={footer}>
      <TitleBlock
        title={setup === undefined ? 'Your bank account' : getBankAccountName(setup, bankAccountId)}
        subtitle="We match the bank's lines with your records, and suggest the rest."
      />
      <IconRows rows={DOWNLOAD_NOTES} />
    </FormLayout>
  );
}

interface ColumnsStepProps {
  initialColumns: BankFileColumn[];
  request: ImportSteps['request'];
  onContinue: (columns: BankFileColumn[]) => void;
}

function ColumnsStep({ initialColumns, request, onContinue }: ColumnsStepProps): ReactNode {
  const [columns, setColumns] = useState(initialColumns);
  useDiscardConfirmation(columns !== initialColumns);
  const footer = (
    <>
      {request.status === 'failed' && <Banner tone="danger" title={request.message} />}
      <OnlineButton
        label="Continue"
        offlineReason={OFFLINE_REASON}
        isLoading={request.status === 'loading'}
        onPress={() => onContinue(columns)}
      />
    </>
  );
  return (
    <FormLayout footer={footer}>
      <TitleBlock
        title="Check the columns"
        subtitle="Tap any that we got wrong. We'll remember them for next time."
      />
      <RowGroup>
        {columns.map((column, index) => (
          <ColumnRow
            key={index}
            column={column}
            options={FIELD_OPTIONS}
            onChange={(field) =>
              setColumns(columns.map((other) => (other === column ? { ...column, field } : other)))
            }
          />
        ))}
      </RowGroup>
    </FormLayout>
  );
}

export function BankImportScreen({ route }: ScreenProps<'BankImport'>): ReactNode {
  const { bankAccountId } = route.params;
  const steps = useImportSteps(bankAccountId);
  const { step, request } = steps;
  switch (step.name) {
    case 'file':
      return <FileStep bankAccountId={bankAccountId} steps={steps} />;
    case 'columns':
      return (
        <ColumnsStep
          initialColumns={step.columns}
          request={request}
          onContinue={(columns) => steps.openPreview(step.file, columns)}
        />
      );
    case 'preview':
      return <ImportPreview key={step.id} bankAccountId={bankAccountId} step={step} steps={steps} />;
  }
}
