import { endpoints, formatFileTooLargeMessage, LIMITS, type RosterPreview } from '@hoa/contract';
import { useRef, useState } from 'react';
import { getErrorMessage } from '../../../api/errors';
import type { HookInput } from '../../../api/hooks';
import { useAnnounceResult } from '../../../components/actions/use-feedback';
import { useEndpointUpload } from '../../../components/files/upload-file';
import type { PickedDocument } from '../../../interfaces/document-picker';

export type PreviewOptions = HookInput<typeof endpoints.previewRosterImport>;

/** A file, and what the server would import from it with `options`. */
export interface RosterDraft {
  file: PickedDocument;
  options: PreviewOptions;
  preview: RosterPreview;
}

export type PreviewRequest = { status: 'idle' | 'loading' } | { status: 'failed'; message: string };

interface RosterDraftState {
  draft: RosterDraft | undefined;
  request: PreviewRequest;
  /** Resolves to null if the request failed or a later one superseded it. The previous draft then stays. */
  loadPreview: (file: PickedDocument, options: PreviewOptions) => Promise<RosterPreview | null>;
}

/** Returns the first error about the choice of sheet or columns, as opposed to a row's values. */
export function findMappingError({ errors, headerRowNumber }: RosterPreview): string | undefined {
  return errors.find((error) => error.rowNumber === headerRowNumber)?.message;
}

export function useRosterDraft(): RosterDraftState {
  const previewImport = useEndpointUpload(endpoints.previewRosterImport);
  const announceResult = useAnnounceResult();
  const [draft, setDraft] = useState<RosterDraft>();
  const [request, setRequest] = useState<PreviewRequest>({ status: 'idle' });
  const latestOptions = useRef<PreviewOptions>(undefined);

  function reportFailure(message: string): void {
    announceResult('error', message);
    setRequest({ status: 'failed', message });
  }

  async function loadPreview(file: PickedDocument, options: PreviewOptions): Promise<RosterPreview | null> {
    latestOptions.current = options;
    if (file.sizeBytes > LIMITS.rosterFileBytes) {
      reportFailure(`${formatFileTooLargeMessage(LIMITS.rosterFileBytes)} Save just the owner list as CSV.`);
      return null;
    }
    setRequest({ status: 'loading' });
    const [result] = await Promise.allSettled([previewImport(options, { fileUri: file.uri })]);
    if (latestOptions.current !== options) {
      return null;
    }
    if (result.status === 'rejected') {
      reportFailure(getErrorMessage(result.reason));
      return null;
    }
    setDraft({
      file,
      options: { ...options, asOfDate: options.asOfDate ?? result.value.asOfDate },
      preview: result.value,
    });
    setRequest({ status: 'idle' });
    return result.value;
  }

  return { draft, request, loadPreview };
}
