import { endpoints, type CommunityDocument } from '@hoa/contract';
import { ApiError, isRetryableError } from '../../api/errors';
import { useCacheUpdate } from '../../api/hooks';
import { useEndpointUpload } from '../../components/files/use-endpoint-upload';
import { useFeedback } from '../../components/use-feedback';
import type { DocumentUpload } from '../../outbox/documents/upload-store';
import { useUploadStore } from '../../outbox/documents/use-uploads';
import { useServices } from '../../services';
import { useSetToast } from '../../ui';

export const UPLOAD_OFFLINE_REASON = 'Connect to the internet to upload.';

/** A lost connection or an expired session is no answer to the upload itself. */
function toFailure(error: unknown): DocumentUpload['failure'] {
  if (!(error instanceof ApiError) || error.status === null || error.status === 401) {
    return undefined;
  }
  return { message: error.message, isTemporary: isRetryableError(error) };
}

/** Returns a function that lists a new document at once, so that its row is not missing until the next refresh. */
function useCacheInsert(): (document: CommunityDocument) => void {
  const updateCachedList = useCacheUpdate(endpoints.listDocuments);
  return (document) => {
    for (const category of [undefined, document.category]) {
      updateCachedList({ category, search: '' }, (page, pageIndex) => {
        const otherItems = page.items.filter(({ id }) => id !== document.id);
        return { ...page, items: pageIndex === 0 ? [document, ...otherItems] : otherItems };
      });
    }
  };
}

interface UploadActions {
  /** Resolves once `upload` and its file are on disk. Sending continues after the caller unmounts. */
  startUpload: (upload: DocumentUpload, fileUri: string) => Promise<void>;
  retryUpload: (upload: DocumentUpload) => void;
}

export function useUploadActions(): UploadActions {
  const store = useUploadStore();
  const { haptics, outboxFiles } = useServices();
  const { showSuccess } = useFeedback();
  const setToast = useSetToast();
  const uploadDocument = useEndpointUpload(endpoints.uploadDocument);
  const insertIntoCache = useCacheInsert();

  async function sendUpload({ failure, ...input }: DocumentUpload): Promise<void> {
    const { id, title } = input;
    const { setValue: setProgress } = store.getProgress(id);
    setProgress(0);
    try {
      const source = { fileUri: outboxFiles.getFileUri(id), onProgress: setProgress };
      insertIntoCache(await uploadDocument(input, source));
      store.removeUpload(id);
      showSuccess(`“${title}” uploaded.`);
    } catch (error) {
      setProgress(null);
      store.setFailure(id, toFailure(error));
      haptics.playFeedback('error');
      setToast({ message: `“${title}” didn't upload.` });
    }
  }

  return {
    async startUpload(upload, fileUri) {
      await store.addUpload(upload, fileUri);
      void sendUpload(upload);
    },
    retryUpload: (upload) => void sendUpload(upload),
  };
}
