import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack, spacing, useIsLargeText } from '../../ui';
import type { Photo } from './photo';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

const TILES_BY_COLUMN_COUNT = {
  1: { width: '100%', aspectRatio: 16 / 9, size: 'full' },
  2: { width: '50%', aspectRatio: 3 / 2, size: 'thumbnail' },
  3: { width: '33.3%', aspectRatio: 1, size: 'thumbnail' },
} as const;

export interface PhotoGridProps {
  photos: Photo[];
  onRemove?: (photo: Photo) => void;
}

/** Fills every row where `photoCount` allows it. */
function getColumnCount(photoCount: number): 1 | 2 | 3 {
  if (photoCount === 1) {
    return 1;
  }
  return photoCount === 2 || photoCount === 4 ? 2 : 3;
}

/** Thumbnails that open a full-screen viewer. It renders nothing without photos. */
export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number>();
  const isLargeText = useIsLargeText();
  if (photos.length === 0) {
    return null;
  }
  // An editable grid keeps its tiles in place while photos are added and removed.
  const columnCount = onRemove ? 3 : getColumnCount(photos.length);
  // With large text, the badge of an unsent photo is wider than a third of the screen.
  const { width, aspectRatio, size } =
    TILES_BY_COLUMN_COUNT[isLargeText && columnCount === 3 ? 2 : columnCount];
  return (
    <HStack canWrap style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.cell, { width }]}>
          <PhotoTile
            photo={photo}
            name={`photo ${index + 1}`}
            aspectRatio={aspectRatio}
            size={size}
            onOpen={() => setOpenIndex(index)}
            onRemove={onRemove}
          />
        </View>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({ grid: { margin: -spacing.xs }, cell: { padding: spacing.xs } });
