import type { LocalPhoto } from '../components/photos/photo';
import { useServices } from '../services';
import type { ItemOfType, OutboxItem, PhotoItem } from './items';
import { useOutboxActions } from './use-outbox';

type SharedFields =
  Omit<ItemOfType<'photo'>, 'id' | 'fileName'> | Omit<ItemOfType<'violation_photo'>, 'id' | 'fileName'>;

type EnqueuePhotos = (
  photos: LocalPhoto[],
  sharedFields: SharedFields,
  precedingItems?: OutboxItem[],
) => Promise<void>;

/**
 * Returns a function that copies `photos` to durable storage and queues them after `precedingItems`.
 * A failure queues nothing and leaves no copied file.
 */
export function usePhotoQueue(): EnqueuePhotos {
  const { outboxFiles } = useServices();
  const { enqueueItems } = useOutboxActions();
  return async (photos, sharedFields, precedingItems = []) => {
    const photoItems: PhotoItem[] = [];
    try {
      for (const { id, uri } of photos) {
        const fileName = `${id}.jpg`;
        photoItems.push({ ...sharedFields, id, fileName });
        await outboxFiles.saveFile(uri, fileName);
      }
      enqueueItems([...precedingItems, ...photoItems]);
    } catch (error) {
      photoItems.forEach(({ fileName }) => outboxFiles.deleteFile(fileName));
      throw error;
    }
  };
}
