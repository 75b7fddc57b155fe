import type { PhotoSize } from '@hoa/contract';
import RemoveIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, Icon, radii, sizes, spacing, Touchable } from '../../ui';
import { getPhotoUpload, type Photo } from './photo';
import { PhotoImage } from './PhotoImage';
import { UploadOverlay } from './UploadOverlay';

interface PhotoTileProps {
  photo: Photo;
  /** Completes the labels of the tile's buttons, such as "photo 2". */
  name: string;
  aspectRatio: number;
  size: PhotoSize;
  onOpen: () => void;
  onRemove?: (photo: Photo) => void;
}

export function PhotoTile({ photo, name, aspectRatio, size, onOpen, onRemove }: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const upload = getPhotoUpload(photo);
  return (
    <View>
      <Touchable aria-label={`Open ${name}`} onPress={onOpen} style={[styles.image, { aspectRatio }]}>
        <PhotoImage photo={photo} size={size} contentFit="cover" />
      </Touchable>
      {upload && <UploadOverlay photoId={photo.id} photoName={name} upload={upload} />}
      {upload?.status !== 'uploading' && onRemove && (
        <Touchable aria-label={`Remove ${name}`} onPress={() => onRemove(photo)} style={styles.removeButton}>
          <View style={styles.removeIcon}>
            <Icon glyph={RemoveIcon} color="onHero" size={sizes.smallIcon} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { borderRadius: radii.control, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  removeIcon: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.toast },
}));
