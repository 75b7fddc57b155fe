import { createContext, useSyncExternalStore } from 'react';
import { useMembership } from '../../session/contexts';
import { useRequiredContext } from '../../ui';
import type { DocumentUpload, UploadStore } from './upload-store';

export const UploadStoreContext = createContext<UploadStore | null>(null);

export function useUploadStore(): UploadStore {
  return useRequiredContext(UploadStoreContext, 'DocumentUploadProvider');
}

/** Returns the running and failed uploads to the selected community. */
export function useUploads(): DocumentUpload[] {
  const { communityId } = useMembership();
  const store = useUploadStore();
  return useSyncExternalStore(store.subscribe, store.getUploads).filter(
    (upload) => upload.communityId === communityId,
  );
}

export function useUploadProgress(uploadId: string): number | null {
  const progress = useUploadStore().getProgress(uploadId);
  return useSyncExternalStore(progress.subscribe, progress.getValue);
}
