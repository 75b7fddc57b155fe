import { endpoints, type CommunityDocument } from '@hoa/contract';
import { useSyncExternalStore } from 'react';
import { useCacheUpdate } from '../../api/hooks';
import { useEndpointUpload } from '../../components/files/use-endpoint-upload';
import { useFeedback } from '../../components/use-feedback';
import { createObservable, type Observable } from '../../observable';
import { useServices } from '../../services';
import { useMembership, useUserSession } from '../../session/contexts';
import type { UserSession } from '../../session/user-session';
import { useSetToast } from '../../ui';

export const UPLOAD_OFFLINE_REASON = 'Connect to the internet to upload.';

/** `id` becomes the document's id, so a retry after a lost response creates nothing twice. */
type NewUpload = Pick<CommunityDocument, 'id' | 'title' | 'category' | 'visibility'> & { fileUri: string };

/** `progress` is observed by the upload's own row, so that it does not re-render the list. */
type UploadState =
  { status: 'uploading'; progress: Observable<number> } | { status: 'failed'; error: unknown };

export type DocumentUpload = NewUpload & { communityId: string; state: UploadState };

/** Uploads outlive the screen that started them, and are dropped with their session. */
const uploadsBySession = new WeakMap<UserSession, Observable<DocumentUpload[]>>();

function getUploadStore(session: UserSession): Observable<DocumentUpload[]> {
  const store = uploadsBySession.get(session) ?? createObservable<DocumentUpload[]>([]);
  uploadsBySession.set(session, store);
  return store;
}

/** Returns the running and failed uploads to the selected community, newest first. */
export function useUploads(): DocumentUpload[] {
  const { communityId } = useMembership();
  const store = getUploadStore(useUserSession());
  return useSyncExternalStore(store.subscribe, store.getValue).filter(
    (upload) => upload.communityId === communityId,
  );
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
  /** Starts or retries an upload. */
  startUpload: (upload: NewUpload) => void;
  removeUpload: (uploadId: string) => void;
}

export function useUploadActions(): UploadActions {
  const { communityId } = useMembership();
  const store = getUploadStore(useUserSession());
  const { haptics } = useServices();
  const { showSuccess } = useFeedback();
  const setToast = useSetToast();
  const uploadDocument = useEndpointUpload(endpoints.uploadDocument);
  const insertIntoCache = useCacheInsert();

  function removeUpload(uploadId: string): void {
    store.setValue(store.getValue().filter(({ id }) => id !== uploadId));
  }

  function setUploadState(upload: NewUpload, state: UploadState): void {
    const otherUploads = store.getValue().filter(({ id }) => id !== upload.id);
    store.setValue([{ ...upload, communityId, state }, ...otherUploads]);
  }

  async function sendUpload(upload: NewUpload): Promise<void> {
    const { id, title, category, visibility, fileUri } = upload;
    const progress = createObservable(0);
    setUploadState(upload, { status: 'uploading', progress });
    try {
      insertIntoCache(
        await uploadDocument({ id, title, category, visibility }, { fileUri, onProgress: progress.setValue }),
      );
      removeUpload(id);
      showSuccess(`“${title}” uploaded.`);
    } catch (error) {
      setUploadState(upload, { status: 'failed', error });
      haptics.playFeedback('error');
      setToast({ message: `“${title}” didn't upload.` });
    }
  }

  return { startUpload: (upload) => void sendUpload(upload), removeUpload };
}
