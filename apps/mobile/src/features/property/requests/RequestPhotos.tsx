import type { RequestDetail } from '@hoa/contract';
import type { ReactNode } from 'react';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { useRecordPhotos } from '../../../components/photos/use-record-photos';

/** A component of its own, so that upload progress does not render the rest of the screen. */
export function RequestPhotos({ request }: { request: RequestDetail }): ReactNode {
  return <PhotoGrid photos={useRecordPhotos(request)} />;
}
