import { Image } from 'expo-image';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DraftImage } from '../../database/drafts';
import { IMAGE_NAME } from '../../sync/draftImage';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatByteCount, joinDetails } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { useGetDraftImageUriQuery } from '../drafts/draftsApi';
import type { DraftImageControl } from './useDraftImage';

/** The bar's height when it shows an image. */
export const IMAGE_BAR_HEIGHT = 78;

interface AttachedImageProps {
  image: DraftImage;
  isDisabled: boolean;
  onRemove(): void;
}

function AttachedImage({ image, isDisabled, onRemove }: AttachedImageProps) {
  const styles = useStyles();
  const { currentData: uri } = useGetDraftImageUriQuery(image.path);
  const details = joinDetails(`${image.width} × ${image.height}`, formatByteCount(image.byteCount));
  const isMissing = uri === null;
  return (
    <Card style={styles.card}>
      <Image source={uri} accessibilityLabel="Attached picture" style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="secondary" font="medium" maxScale={CONTROL_MAX_SCALE}>
          {IMAGE_NAME}
        </Text>
        <Text
          variant="badge"
          font="regular"
          color={isMissing ? 'red' : 'muted'}
          maxScale={CONTROL_MAX_SCALE}
        >
          {isMissing ? 'No longer on this phone. Remove it to send.' : details}
        </Text>
      </View>
      <IconButton
        label="Remove picture"
        icon={XIcon}
        variant="plain"
        color="muted"
        isDisabled={isDisabled}
        onPress={onRemove}
      />
    </Card>
  );
}

/** The draft's image, or the button that adds one. It stays above the keyboard. */
export function ImageBar({
  control,
  isDisabled,
}: {
  control: DraftImageControl;
  isDisabled: boolean;
}) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.bar, { marginBottom: bottom }]}>
      {control.image ? (
        <AttachedImage
          image={control.image}
          isDisabled={isDisabled}
          onRemove={control.removeImage}
        />
      ) : (
        <Button
          label="Add picture"
          icon={ImageIcon}
          variant="secondary"
          isBusy={control.isPicking}
          isDisabled={isDisabled}
          onPress={control.pickImage}
        />
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingVertical: 8,
    paddingHorizontal: 12,
    backgroundColor: colors.background,
  },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 6 },
  thumbnail: { width: 48, height: 48, borderRadius: radii.field, backgroundColor: colors.raised },
  texts: { flex: 1 },
}));
