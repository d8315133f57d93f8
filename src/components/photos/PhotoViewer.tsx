import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '../../i18n/common';
import { photoText } from '../../i18n/photos';
import { ThemeScope } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import type { PhotoLocation } from './PhotoImage';
import { PhotoSlide } from './PhotoSlide';
import { usePhotoGestures } from './usePhotoGestures';

export interface ViewerPhoto extends PhotoLocation {
  /** One line above the photo, such as who sent it and when. */
  title?: string;
  caption?: string;
}

interface PhotoViewerProps {
  photos: readonly ViewerPhoto[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos with zoom and swipe. It is open for as long as it is rendered. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const photoCount = photos.length;
  const { index, isZoomed, showPhoto, toggleZoom, gesture, motion } = usePhotoGestures({
    photoCount,
    initialIndex,
    width,
    height,
    onDismiss: onClose,
  });
  const { title, caption } = photos[index] ?? {};

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={photoText.viewer}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, outside any other gesture root. */}
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <ThemeScope>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} className="flex-1 overflow-hidden bg-backdrop">
              {photos.map(
                (photo, photoIndex) =>
                  Math.abs(photoIndex - index) <= 1 && (
                    <PhotoSlide
                      key={photoIndex}
                      photo={photo}
                      label={photoText.describe(photoIndex, photoCount)}
                      index={photoIndex}
                      isCurrent={photoIndex === index}
                      width={width}
                      motion={motion}
                    />
                  ),
              )}
            </View>
          </GestureDetector>

          <View
            className="absolute inset-x-0 top-0 flex-row items-center justify-between gap-2 p-3"
            style={{ marginTop: insets.top }}
          >
            <IconButton
              variant="floating"
              icon="close"
              label={commonText.close}
              onPress={onClose}
            />
            {Boolean(title) && (
              <View className="shrink rounded-full bg-scrim px-3 py-1.5">
                <AppText variant="smallStrong" color="on-header" numberOfLines={1}>
                  {title}
                </AppText>
              </View>
            )}
            <IconButton
              variant="floating"
              icon={isZoomed ? 'contract' : 'expand'}
              label={isZoomed ? photoText.zoomOut : photoText.zoomIn}
              onPress={toggleZoom}
            />
          </View>

          <View
            className="absolute inset-x-0 bottom-0 bg-scrim"
            style={{ paddingBottom: insets.bottom }}
          >
            {Boolean(caption) && (
              <ScrollView className="max-h-32" tabIndex={0}>
                <AppText selectable color="on-header" className="px-5 py-3 text-center">
                  {caption}
                </AppText>
              </ScrollView>
            )}
            {photoCount > 1 && (
              <View className="flex-row items-center justify-center gap-6 p-3">
                <IconButton
                  variant="floating"
                  icon="chevron-back"
                  label={photoText.previous}
                  disabled={index === 0}
                  onPress={() => showPhoto(index - 1)}
                />
                <AppText aria-live="polite" variant="smallStrong" color="on-header">
                  {photoText.position(index, photoCount)}
                </AppText>
                <IconButton
                  variant="floating"
                  icon="chevron-forward"
                  label={photoText.next}
                  disabled={index === photoCount - 1}
                  onPress={() => showPhoto(index + 1)}
                />
              </View>
            )}
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
