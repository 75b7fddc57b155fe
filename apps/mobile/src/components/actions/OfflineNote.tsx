import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { Footnote } from '../../ui';

/** Says what needs a connection. It renders nothing while online. */
export function OfflineNote({ children }: { children: string }): ReactNode {
  if (useIsOnline()) {
    return null;
  }
  return (
    <Footnote icon={CloudOff} align="center">
      {children}
    </Footnote>
  );
}
