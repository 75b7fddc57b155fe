import { LIMITS } from '@hoa/contract';
import type { ComponentProps, ReactNode } from 'react';
import { PhotoField } from '../../components/photos/PhotoField';
import { useIsOnline } from '../../services';

export function ViolationPhotoField(props: Omit<ComponentProps<typeof PhotoField>, 'maxCount'>): ReactNode {
  const isOnline = useIsOnline();
  return (
    <PhotoField
      maxCount={LIMITS.violationPhotoCount}
      disabledReason={isOnline ? undefined : 'Connect to the internet to add photos.'}
      {...props}
    />
  );
}
