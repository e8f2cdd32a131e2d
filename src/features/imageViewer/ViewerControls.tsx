import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch } from '../../store/hooks';
import { formatByteCount, joinDetails } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { InlineAlert } from '../../ui/InlineAlert';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { GUTTER } from '../../ui/tokens';
import { shareAttachment } from '../article/attachmentActions';
import type { ImageAttachment } from '../article/attachments';

export function ViewerHeader({ image, onClose }: { image: ImageAttachment; onClose(): void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const [failedImagePath, setFailedImagePath] = useState<string | null>(null);
  const { width, height } = image.dimensions;
  const paddingHorizontal = Math.max(insets.left, insets.right, GUTTER);

  // A failure is shown inline, because the viewer is a native modal that covers the app's toasts.
  function shareImage() {
    setFailedImagePath(null);
    return dispatch(shareAttachment(image)).catch(() => setFailedImagePath(image.path));
  }

  return (
    <>
      <View style={[styles.bar, { paddingTop: insets.top + 8, paddingHorizontal }]}>
        <IconButton label="Close picture" icon={XIcon} onPress={onClose} />
        <View style={styles.titles}>
          <Text role="heading" variant="barTitle" maxScale={CONTROL_MAX_SCALE} numberOfLines={1}>
            {image.name}
          </Text>
          <Text variant="badge" font="regular" maxScale={CONTROL_MAX_SCALE} numberOfLines={1}>
            {joinDetails(`${width} × ${height}`, formatByteCount(image.size))}
          </Text>
        </View>
        <IconButton label="Share" icon={ExportIcon} onPress={shareImage} />
      </View>
      {failedImagePath === image.path && (
        <View style={[styles.alert, { paddingHorizontal }]}>
          <InlineAlert
            tone="red"
            icon={WarningIcon}
            title="Cannot share this picture"
            action={{ label: 'Try again', onPress: shareImage }}
          />
        </View>
      )}
    </>
  );
}

interface ViewerPagerProps {
  pageIndex: number;
  pageCount: number;
  onPageChange(pageIndex: number): void;
}

export function ViewerPager({ pageIndex, pageCount, onPageChange }: ViewerPagerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + 12 }]}>
      <IconButton
        label="Previous picture"
        icon={CaretLeftIcon}
        isDisabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <Text aria-live="polite" font="semibold" maxScale={CONTROL_MAX_SCALE} style={styles.counter}>
        {pageIndex + 1} of {pageCount}
      </Text>
      <IconButton
        label="Next picture"
        icon={CaretRightIcon}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onPageChange(pageIndex + 1)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: 12,
    backgroundColor: colors.backdrop,
  },
  titles: { flex: 1 },
  alert: { paddingTop: 4 },
  counter: { minWidth: 72, textAlign: 'center' },
}));
