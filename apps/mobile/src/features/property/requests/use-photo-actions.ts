import { formatCount, LIMITS, type RequestDetail } from '@hoa/contract';
import { useDenialToast, useFeedback } from '../../../components/actions/use-feedback';
import { PHOTO_SOURCE_OPTIONS } from '../../../components/photos/photo-sources';
import { usePhotoPicker } from '../../../components/photos/use-photo-picker';
import { isAttachmentItem, mergeById } from '../../../outbox/items';
import { useUnsentItems } from '../../../outbox/use-outbox';
import type { MenuAction } from '../../../ui';
import { useRequestQueue } from './use-request-queue';

/** Returns the menu actions that add photos to `request`: none when it is closed or full. */
export function usePhotoActions(request: RequestDetail): MenuAction[] {
  const showDenial = useDenialToast();
  const { showSuccess } = useFeedback();
  const { enqueuePhotos } = useRequestQueue();
  const photos = mergeById<{ id: string }>(
    request.photos,
    useUnsentItems(request.id).filter(isAttachmentItem),
  );
  const remainingCount = LIMITS.requestPhotoCount - photos.length;
  const pickAction = usePhotoPicker({
    remainingCount,
    async onAdd(newPhotos) {
      await enqueuePhotos(request, newPhotos);
      showSuccess(`${formatCount(newPhotos.length, 'photo')} added.`);
    },
    onDenied: ({ deniedMessage }) => showDenial(deniedMessage),
  });
  if (request.status === 'closed' || remainingCount <= 0) {
    return [];
  }
  return PHOTO_SOURCE_OPTIONS.map((option) => ({ ...option, onPress: () => pickAction.run(option) }));
}
