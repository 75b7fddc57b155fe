import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloseIcon from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  darkColors,
  HStack,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  type Action,
  type IconGlyph,
} from '../../ui';
import type { Photo } from './photo';
import { PhotoImage } from './PhotoImage';
import { ZoomableView } from './ZoomableView';

/** The visible photo and one on each side. */
const MOUNTED_PAGE_COUNT = 3;

function ViewerButton({ icon, label, onPress }: Action & { icon: IconGlyph }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon glyph={icon} color="onHero" size={sizes.largeIcon} />
    </Touchable>
  );
}

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows `photos` full screen on a dark background, in both color schemes. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pager = useRef<FlatList<Photo>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function scrollByPage(step: 1 | -1): void {
    pager.current?.scrollToIndex({
      index: (pageIndex + step + photos.length) % photos.length,
      animated: false,
    });
  }

  return (
    <Modal
      aria-label="Photos"
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.viewer} onAccessibilityEscape={onClose}>
        <StatusBar style="light" />
        <FlatList
          ref={pager}
          data={photos}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={MOUNTED_PAGE_COUNT}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item: photo, index }) => (
            <ZoomableView isZoomed={isZoomed} onZoomChange={setIsZoomed}>
              <View accessible role="img" aria-label={`Photo ${index + 1}`} style={StyleSheet.absoluteFill}>
                <PhotoImage photo={photo} size="full" contentFit="contain" />
              </View>
            </ZoomableView>
          )}
        />
        <View style={[styles.controls, { top: insets.top + spacing.sm, right: insets.right + spacing.lg }]}>
          <ViewerButton icon={CloseIcon} label="Close photo" onPress={onClose} />
        </View>
        {photos.length > 1 && !isZoomed && (
          <HStack
            gap="sm"
            style={[styles.controls, styles.centered, { bottom: insets.bottom + spacing.xxl }]}
          >
            <ViewerButton icon={ChevronLeft} label="Previous photo" onPress={() => scrollByPage(-1)} />
            <Text aria-live="polite" color="onHero" weight="semibold" isTabular>
              {pageIndex + 1} of {photos.length}
            </Text>
            <ViewerButton icon={ChevronRight} label="Next photo" onPress={() => scrollByPage(1)} />
          </HStack>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.background },
  controls: { position: 'absolute', borderRadius: radii.full, backgroundColor: darkColors.toast },
  centered: { alignSelf: 'center' },
  button: { alignItems: 'center' },
});
