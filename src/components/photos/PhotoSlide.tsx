import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePalette } from '../../theme/theme';
import { PhotoImage, type PhotoLocation } from './PhotoImage';
import type { usePhotoGestures } from './usePhotoGestures';

interface PhotoSlideProps {
  photo: PhotoLocation;
  label: string;
  index: number;
  isCurrent: boolean;
  width: number;
  motion: ReturnType<typeof usePhotoGestures>['motion'];
}

export function PhotoSlide({ photo, label, index, isCurrent, width, motion }: PhotoSlideProps) {
  const { position, scale, offsetX, offsetY } = motion;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (index - position.get()) * width + (isCurrent ? offsetX.get() : 0) },
      { translateY: isCurrent ? offsetY.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, animatedStyle]}>
      <PhotoImage
        photo={photo}
        label={label}
        contentFit="contain"
        className="flex-1"
        // Without pointer events, a browser does not start dragging the image file.
        style={{ backgroundColor: usePalette().backdrop, pointerEvents: 'none' }}
      />
    </Animated.View>
  );
}
