import { Image } from 'expo-image';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { ThemeProvider, useTheme } from '../../ui/theme';
import type { ImageAttachment } from '../article/attachments';
import { useViewerGestures } from './useViewerGestures';
import { ViewerHeader, ViewerPager } from './ViewerControls';

// Zooming needs the full resolution, but a decoded bitmap takes 4 bytes per pixel.
const MAX_FULL_SIZE_PIXEL_COUNT = 16_000_000;

interface ImageViewerProps {
  images: ImageAttachment[];
  initialImage: ImageAttachment;
  onClose(): void;
}

function ViewerContent({ images, initialImage, onClose }: ImageViewerProps) {
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(() =>
    images.findIndex(({ path }) => path === initialImage.path),
  );
  const image = images[pageIndex] ?? initialImage;
  const { gesture, pagesStyle, zoomStyle, fadeStyle, showPage } = useViewerGestures({
    image: image.dimensions,
    viewport: { width, height },
    pageIndex,
    pageCount: images.length,
    onPageChange: setPageIndex,
    onClose,
  });

  function renderPage({ path, uri, name, dimensions }: ImageAttachment, index: number) {
    if (Math.abs(index - pageIndex) > 1) return null;
    return (
      <View
        key={path}
        aria-hidden={index !== pageIndex}
        style={[styles.page, { left: index * width, width }]}
      >
        <Image
          accessible
          accessibilityLabel={name}
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={dimensions.width * dimensions.height > MAX_FULL_SIZE_PIXEL_COUNT}
          style={styles.image}
        />
      </View>
    );
  }

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />
      <GestureDetector gesture={gesture}>
        <View testID="image-viewer" collapsable={false} style={styles.viewport}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, pagesStyle]}>
              {images.map(renderPage)}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <Animated.View style={[styles.header, fadeStyle]}>
        <ViewerHeader image={image} onClose={onClose} />
      </Animated.View>
      {images.length > 1 && (
        <Animated.View style={[styles.footer, fadeStyle]}>
          <ViewerPager pageIndex={pageIndex} pageCount={images.length} onPageChange={showPage} />
        </Animated.View>
      )}
    </>
  );
}

/** A full-screen viewer that is open while it is mounted. It is dark in both appearances. */
export function ImageViewer(props: ImageViewerProps) {
  const { textScale } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      // On iOS the default is portrait only.
      supportedOrientations={['portrait', 'landscape']}
      aria-label="Picture"
      onRequestClose={props.onClose}
    >
      <StatusBar style="light" />
      <NavigationBar style="light" />
      <ThemeProvider appearance="dark" textScale={textScale}>
        {/* On Android a modal is outside the app's gesture root. */}
        <GestureHandlerRootView onAccessibilityEscape={props.onClose}>
          <ViewerContent {...props} />
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'black' },
  viewport: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  image: { flex: 1 },
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: { position: 'absolute', bottom: 0, left: 0, right: 0 },
});
