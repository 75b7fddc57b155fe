import {
  endpoints,
  formatFileTooLargeMessage,
  LIMITS,
  UNCLEAR_COLUMNS_CODE,
  type BankFileColumn,
  type BankImportPreview,
} from '@hoa/contract';
import { useState } from 'react';
import { getErrorMessage, hasErrorCode } from '../../../api/errors';
import { useAction } from '../../../components/actions/use-action';
import { useAnnounceResult } from '../../../components/actions/use-feedback';
import { useEndpointUpload } from '../../../components/files/upload-file';
import type { PickedDocument } from '../../../interfaces/document-picker';
import { useServices } from '../../../services';

export interface PreviewStep {
  name: 'preview';
  /** The id of the import. Each preview gets its own, so that a retry repeats only the same file. */
  id: string;
  file: PickedDocument;
  /** Set when the user has chosen the columns. */
  columns?: BankFileColumn[];
  preview: BankImportPreview;
}

type ImportStep =
  { name: 'file' } | { name: 'columns'; file: PickedDocument; columns: BankFileColumn[] } | PreviewStep;

/** `correctableFile` is set when choosing its columns can resolve the failure. */
type StepRequest =
  { status: 'idle' | 'loading' } | { status: 'failed'; message: string; correctableFile?: PickedDocument };

export interface ImportSteps {
  step: ImportStep;
  request: StepRequest;
  chooseFile: () => void;
  openPreview: (file: PickedDocument, columns?: BankFileColumn[]) => void;
  openColumns: (file: PickedDocument, columns?: BankFileColumn[]) => void;
}

export function joinColumnFields(columns: BankFileColumn[] | undefined): string | undefined {
  return columns?.map((column) => column.field).join(',');
}

export function useImportSteps(bankAccountId: string): ImportSteps {
  const { documentPicker, generateId } = useServices();
  const previewImport = useEndpointUpload(endpoints.previewBankImport);
  const listColumns = useEndpointUpload(endpoints.listBankFileColumns);
  const announceResult = useAnnounceResult();
  const [step, setStep] = useState<ImportStep>({ name: 'file' });
  const [request, setRequest] = useState<StepRequest>({ status: 'idle' });

  function reportFailure(message: string, correctableFile?: PickedDocument): void {
    announceResult('error', message);
    setRequest({ status: 'failed', message, correctableFile });
  }

  const loadAction = useAction(async (file: PickedDocument, loadStep: () => Promise<ImportStep>) => {
    setRequest({ status: 'loading' });
    try {
      setStep(await loadStep());
      setRequest({ status: 'idle' });
    } catch (error) {
      reportFailure(getErrorMessage(error), hasErrorCode(error, UNCLEAR_COLUMNS_CODE) ? file : undefined);
    }
  });

  function openPreview(file: PickedDocument, columns?: BankFileColumn[]): void {
    loadAction.run(file, async () => {
      const input = { bankAccountId, columnFields: joinColumnFields(columns) };
      const preview = await previewImport(input, { fileUri: file.uri });
      return { name: 'preview', id: generateId(), file, columns, preview };
    });
  }

  function openColumns(file: PickedDocument, columns?: BankFileColumn[]): void {
    loadAction.run(file, async () => ({
      name: 'columns',
      file,
      columns: columns ?? (await listColumns({ bankAccountId }, { fileUri: file.uri })).columns,
    }));
  }

  const pickAction = useAction(async () => {
    const file = await documentPicker.pickDocument('bankFile');
    if (file === null) {
      return;
    }
    setStep({ name: 'file' });
    if (file.sizeBytes > LIMITS.bankFileBytes) {
      reportFailure(`${formatFileTooLargeMessage(LIMITS.bankFileBytes)} Download a shorter period.`);
    } else {
      openPreview(file);
    }
  });

  return { step, request, chooseFile: pickAction.run, openPreview, openColumns };
}
