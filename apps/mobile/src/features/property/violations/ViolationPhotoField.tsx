import { LIMITS } from '@hoa/contract';
import type { ReactNode } from 'react';
import { PhotoField, type PhotoFieldProps } from '../../../components/photos/PhotoField';
import { useIsOnline } from '../../../services';

export function ViolationPhotoField(props: Omit<PhotoFieldProps, 'maxCount'>): ReactNode {
  const isOnline = useIsOnline();
  return (
    <PhotoField
      maxCount={LIMITS.violationPhotoCount}
      disabledReason={isOnline ? undefined : 'Connect to the internet to add photos.'}
      {...props}
    />
  );
}
