import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE_PX = 140;
// A swipe counts as far as it would travel in this time, so that a short flick turns the page.
const SWIPE_PROJECTION_SECONDS = 0.2;
const PAGE_TURN_WIDTH_FRACTION = 0.3;

interface PhotoGestureOptions {
  photoCount: number;
  initialIndex: number;
  width: number;
  height: number;
  onDismiss: () => void;
}

/** Pinch and double tap zoom. A drag pans a zoomed photo, and otherwise turns the page or closes. */
export function usePhotoGestures(options: PhotoGestureOptions) {
  const { photoCount, initialIndex, width, height, onDismiss } = options;
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  /** The fractional index of the photo at the center of the screen. */
  const position = useSharedValue(initialIndex);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, length: number, targetScale: number): number {
    'worklet';
    const maxOffset = (length * (targetScale - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  /** Returns the offset that keeps the point at `focus` still while the scale changes. */
  function calculateZoomOffset(offset: number, focus: number, length: number, targetScale: number) {
    'worklet';
    const distance = focus - length / 2;
    const targetOffset = distance - ((distance - offset) * targetScale) / scale.get();
    return clampOffset(targetOffset, length, targetScale);
  }

  function animateZoom(targetScale: number, focusX: number, focusY: number): void {
    'worklet';
    offsetX.set(withTiming(calculateZoomOffset(offsetX.get(), focusX, width, targetScale)));
    offsetY.set(withTiming(calculateZoomOffset(offsetY.get(), focusY, height, targetScale)));
    scale.set(withTiming(targetScale));
    scheduleOnRN(setIsZoomed, targetScale > 1);
  }

  function showPhoto(requestedIndex: number): void {
    'worklet';
    const nextIndex = clamp(requestedIndex, 0, photoCount - 1);
    animateZoom(1, 0, 0);
    position.set(withTiming(nextIndex));
    scheduleOnRN(setIndex, nextIndex);
  }

  const toggledScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => animateZoom(toggledScale, x, y));

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const targetScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      offsetX.set(calculateZoomOffset(offsetX.get(), focalX, width, targetScale));
      offsetY.set(calculateZoomOffset(offsetY.get(), focalY, height, targetScale));
      scale.set(targetScale);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (scale.get() > 1) {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
      } else if (Math.abs(translationX) > Math.abs(translationY)) {
        position.set(position.get() - changeX / width);
      } else {
        offsetY.set(offsetY.get() + changeY);
      }
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (scale.get() > 1 || !isCompleted) return position.set(withTiming(index));
      if (Math.abs(offsetY.get()) > DISMISS_DISTANCE_PX) return scheduleOnRN(onDismiss);

      const distance = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
      const turnsPage = Math.abs(distance) > width * PAGE_TURN_WIDTH_FRACTION;
      showPhoto(turnsPage ? index - Math.sign(distance) : index);
    });

  return {
    index,
    isZoomed,
    showPhoto,
    toggleZoom: () => animateZoom(toggledScale, width / 2, height / 2),
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    motion: { position, scale, offsetX, offsetY },
  };
}
