import type { PhotoSize } from '@hoa/contract';
import Clock from 'lucide-react-native/icons/clock';
import RemoveIcon from 'lucide-react-native/icons/x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  createThemedStyles,
  HStack,
  Icon,
  ProgressBar,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  VStack,
} from '../../ui';
import { isStoredPhoto, type Photo } from './photo';
import { PhotoImage } from './PhotoImage';

interface PhotoTileProps {
  photo: Photo;
  /** Completes the labels of the tile's buttons, such as "photo 2". */
  name: string;
  aspectRatio: number;
  size: PhotoSize;
  onOpen: () => void;
  onRemove?: (photo: Photo) => void;
  onRetry?: (photo: Photo) => void;
}

export function PhotoTile({
  photo,
  name,
  aspectRatio,
  size,
  onOpen,
  onRemove,
  onRetry,
}: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const upload = isStoredPhoto(photo) ? undefined : photo.upload;
  return (
    <View>
      <Touchable aria-label={`Open ${name}`} onPress={onOpen} style={[styles.image, { aspectRatio }]}>
        <PhotoImage photo={photo} size={size} contentFit="cover" />
      </Touchable>
      {upload?.status === 'queued' && (
        <View style={[styles.overlay, styles.badge]}>
          <Badge label="Queued" icon={Clock} />
        </View>
      )}
      {upload?.status === 'uploading' && (
        <HStack gap="sm" style={[styles.overlay, styles.progress]}>
          <VStack flex={1}>
            <ProgressBar label={`Sending ${name}`} fraction={upload.fraction} />
          </VStack>
          <Text aria-hidden variant="badge" color="textMuted" isTabular>
            {Math.round(upload.fraction * 100)}%
          </Text>
        </HStack>
      )}
      {upload?.status === 'failed' && onRetry && (
        <Touchable
          aria-label={`Retry ${name}`}
          onPress={() => onRetry(photo)}
          style={[styles.overlay, styles.badge]}
        >
          <Badge label="Retry" icon={RotateCw} tone="danger" />
        </Touchable>
      )}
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
  overlay: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.sm },
  badge: { alignItems: 'center', justifyContent: 'flex-end' },
  progress: {
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  removeIcon: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.toast },
}));
