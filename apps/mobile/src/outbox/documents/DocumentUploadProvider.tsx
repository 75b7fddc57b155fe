import { useState, type ReactNode } from 'react';
import { useServices } from '../../services';
import { useUserSession } from '../../session/contexts';
import { createUploadStore } from './upload-store';
import { UploadStoreContext } from './use-uploads';

export function DocumentUploadProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { userId } = useUserSession();
  const [store] = useState(() => createUploadStore(services, userId));
  return <UploadStoreContext value={store}>{children}</UploadStoreContext>;
}
