import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PAGING_TIMING } from '../../ui/pagingTiming';
import { swipeDistances } from '../../ui/tokens';
import type { Dimensions } from '../article/readRasterInfo';
import { useZoomGestures } from './useZoomGestures';

const CLOSE_DISTANCE = 110;

interface ViewerGestureOptions {
  image: Dimensions;
  viewport: Dimensions;
  pageIndex: number;
  pageCount: number;
  onPageChange(pageIndex: number): void;
  onClose(): void;
}

/** A drag pans a zoomed image. Otherwise it pages when horizontal and closes when vertical. */
export function useViewerGestures(options: ViewerGestureOptions) {
  const { image, viewport, pageIndex, pageCount, onPageChange, onClose } = options;
  const { pinchGesture, doubleTapGesture, zoomStyle, scale, panImage, resetZoom } = useZoomGestures(
    image,
    viewport,
  );
  /** The page index, fractional while the pages move. */
  const pagePosition = useSharedValue(pageIndex);
  const closeOffset = useSharedValue(0);
  const dragAxis = useSharedValue<'x' | 'y' | null>(null);

  function showPage(newIndex: number) {
    resetZoom();
    pagePosition.set(withTiming(newIndex, PAGING_TIMING));
    onPageChange(newIndex);
  }

  const panGesture = Gesture.Pan()
    .withTestId('image-viewer-pan')
    .maxPointers(1)
    .onStart(() => dragAxis.set(null))
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (scale.get() > 1) return panImage(changeX, changeY);
      if (dragAxis.get() === null && translationX !== translationY) {
        dragAxis.set(Math.abs(translationX) > Math.abs(translationY) ? 'x' : 'y');
      }
      if (dragAxis.get() === 'x') pagePosition.set(pageIndex - translationX / viewport.width);
      if (dragAxis.get() === 'y') closeOffset.set(translationY);
    })
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && Math.abs(closeOffset.get()) >= CLOSE_DISTANCE) {
        return scheduleOnRN(onClose);
      }
      const newIndex = pageIndex - Math.sign(translationX);
      const isSwipe = dragAxis.get() === 'x' && Math.abs(translationX) >= swipeDistances.commit;
      if (isSuccessful && isSwipe && newIndex >= 0 && newIndex < pageCount) {
        return scheduleOnRN(showPage, newIndex);
      }
      pagePosition.set(withTiming(pageIndex, PAGING_TIMING));
      closeOffset.set(withTiming(0, PAGING_TIMING));
    });

  const pagesStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -pagePosition.get() * viewport.width },
      { translateY: closeOffset.get() },
    ],
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - (2 * Math.abs(closeOffset.get())) / viewport.height),
  }));

  const gesture = Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture);
  return { gesture, pagesStyle, zoomStyle, fadeStyle, showPage };
}
