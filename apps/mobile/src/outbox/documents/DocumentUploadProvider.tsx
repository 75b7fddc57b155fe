import { useEffect, useState, type ReactNode } from 'react';
import { navigationRef } from '../../navigation/stack';
import { useServices } from '../../services';
import { useUserSession } from '../../session/contexts';
import { useSetToast } from '../../ui';
import { createUploadStore } from './upload-store';
import { UploadStoreContext } from './use-uploads';

const REVIEW_ACTION = {
  label: 'Review',
  onPress: () => navigationRef.navigate('Documents', undefined, { pop: true }),
};

/** At launch, reports an upload that the server never confirmed. iOS may have finished it after the app ended. */
export function DocumentUploadProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { userId } = useUserSession();
  const setToast = useSetToast();
  const [store] = useState(() => createUploadStore(services, userId));
  useEffect(() => {
    const [upload] = store.getUploads();
    if (upload !== undefined) {
      setToast({ message: `“${upload.title}” may not have finished uploading.`, action: REVIEW_ACTION });
    }
  }, [setToast, store]);
  return <UploadStoreContext value={store}>{children}</UploadStoreContext>;
}
