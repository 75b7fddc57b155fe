import type { PhotoSize } from '@hoa/contract';
import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AuthenticatedImage } from '../files/AuthenticatedImage';
import { isStoredPhoto, type Photo } from './photo';

interface PhotoImageProps {
  photo: Photo;
  size: PhotoSize;
  contentFit: ImageContentFit;
}

/** Fills its parent. The cached thumbnail stays under a `full` photo, so it shows at once and offline. */
export function PhotoImage({ photo, size, contentFit }: PhotoImageProps): ReactNode {
  if (!isStoredPhoto(photo)) {
    return (
      <Image
        source={photo.uri}
        accessibilityLabel=""
        cachePolicy="none"
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <>
      <AuthenticatedImage url={photo.thumbnailUrl} contentFit={contentFit} style={StyleSheet.absoluteFill} />
      {size === 'full' && (
        <AuthenticatedImage url={photo.url} contentFit={contentFit} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
