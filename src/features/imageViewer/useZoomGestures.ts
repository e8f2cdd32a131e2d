import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { PAGING_TIMING } from '../../ui/pagingTiming';
import type { Dimensions } from '../article/readRasterInfo';

const DOUBLE_TAP_SCALE = 2.5;
const DEFAULT_MAX_SCALE = 6;
const MAX_TAP_DISTANCE = 24;

/** Pinch and double tap for an image that is centred in `viewport` and fitted to it. */
export function useZoomGestures(image: Dimensions, viewport: Dimensions) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  // A very large image can be enlarged until one of its pixels fills a point.
  const maxScale = Math.max(DEFAULT_MAX_SCALE, 1 / fitScale);

  /** Keeps the edges of the scaled image from moving inside the viewport. */
  function clampOffset(x: number, y: number, newScale: number) {
    'worklet';
    const maxX = Math.max(0, (image.width * fitScale * newScale - viewport.width) / 2);
    const maxY = Math.max(0, (image.height * fitScale * newScale - viewport.height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the offset at which the pixel under the focal point stays under it. */
  function getZoomOffset(focalX: number, focalY: number, newScale: number) {
    'worklet';
    const ratio = newScale / scale.get();
    const x = focalX - viewport.width / 2;
    const y = focalY - viewport.height / 2;
    return clampOffset(x - (x - offsetX.get()) * ratio, y - (y - offsetY.get()) * ratio, newScale);
  }

  function panImage(deltaX: number, deltaY: number) {
    'worklet';
    const { x, y } = clampOffset(offsetX.get() + deltaX, offsetY.get() + deltaY, scale.get());
    offsetX.set(x);
    offsetY.set(y);
  }

  function resetZoom() {
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const newScale = clamp(scale.get() * scaleChange, 1, maxScale);
    const { x, y } = getZoomOffset(focalX, focalY, newScale);
    scale.set(newScale);
    offsetX.set(x);
    offsetY.set(y);
  });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((tap) => {
      const newScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const { x, y } = getZoomOffset(tap.x, tap.y, newScale);
      scale.set(withTiming(newScale, PAGING_TIMING));
      offsetX.set(withTiming(x, PAGING_TIMING));
      offsetY.set(withTiming(y, PAGING_TIMING));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { pinchGesture, doubleTapGesture, zoomStyle, scale, panImage, resetZoom };
}
