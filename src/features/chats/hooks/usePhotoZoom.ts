import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/shared/theme';

const TOGGLED_SCALE = 2.5;
const MAX_SCALE = 5;
const TIMING = { duration: ANIMATION_DURATION_MS };

interface Size {
  width: number;
  height: number;
}

/** Limits a translation so that no gap opens between the scaled photo and the window's edge. */
function clampOffset(offset: number, scaledLength: number, windowLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (scaledLength - windowLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch, pan and double tap for a photo of `photoSize` that is centred in `windowSize`. */
export function usePhotoZoom(photoSize: Size, windowSize: Size) {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const setOffset = (x: number, y: number) => {
    'worklet';
    offsetX.set(clampOffset(x, photoSize.width * scale.get(), windowSize.width));
    offsetY.set(clampOffset(y, photoSize.height * scale.get(), windowSize.height));
  };

  function toggleZoom() {
    scale.set(withTiming(isZoomed ? 1 : TOGGLED_SCALE, TIMING));
    offsetX.set(withTiming(0, TIMING));
    offsetY.set(withTiming(0, TIMING));
    setIsZoomed(!isZoomed);
  }

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      const previousScale = scale.get();
      scale.set(clamp(previousScale * scaleChange, 1, MAX_SCALE));
      const ratio = scale.get() / previousScale;
      setOffset(offsetX.get() * ratio, offsetY.get() * ratio);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));
  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setOffset(offsetX.get() + changeX, offsetY.get() + changeY),
    );
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => scheduleOnRN(toggleZoom));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture),
    zoomStyle,
    isZoomed,
    toggleZoom,
  };
}
