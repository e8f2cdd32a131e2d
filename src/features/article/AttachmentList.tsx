import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ImageViewer } from '../imageViewer/ImageViewer';
import {
  getImageCaption,
  isInlineImage,
  type Attachment,
  type ImageAttachment,
} from './attachments';
import { FileChip } from './FileChip';

// A taller image is cropped to this ratio. The viewer shows all of it.
const MIN_ASPECT_RATIO = 2 / 3;
// An article can have hundreds of parts, and each mounted image holds a decoded bitmap.
const ATTACHMENT_PAGE_SIZE = 12;

interface InlineImageProps {
  image: ImageAttachment;
  onPress(): void;
  onError(): void;
}

/** The frame has its final size before the image is decoded, so the layout does not shift. */
function InlineImage({ image, onPress, onError }: InlineImageProps) {
  const styles = useStyles();
  const { width, height } = image.dimensions;
  const frame = {
    maxWidth: Math.max(width, MIN_TOUCH_SIZE),
    aspectRatio: Math.max(width / height, MIN_ASPECT_RATIO),
  };
  return (
    <Touchable aria-label={`Open picture ${image.name}`} onPress={onPress} style={styles.figure}>
      <Image
        testID="inline-image"
        accessibilityLabel={image.name}
        source={{ uri: image.uri }}
        cachePolicy="memory"
        onError={onError}
        style={[styles.image, frame]}
      />
      <Text variant="badge" font="regular" color="muted" numberOfLines={2}>
        {getImageCaption(image)}
      </Text>
    </Touchable>
  );
}

/** Raster images inline, and a chip for every other attachment. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  const styles = useStyles();
  const [undecodablePaths, setUndecodablePaths] = useState<string[]>([]);
  const [viewedImage, setViewedImage] = useState<ImageAttachment | null>(null);
  const [visibleCount, setVisibleCount] = useState(ATTACHMENT_PAGE_SIZE);
  if (attachments.length === 0) return null;

  const checkedAttachments = attachments.map((attachment) =>
    undecodablePaths.includes(attachment.path) ? { ...attachment, isDamaged: true } : attachment,
  );
  const nextPageCount = Math.min(attachments.length - visibleCount, ATTACHMENT_PAGE_SIZE);
  return (
    <View style={styles.list}>
      {checkedAttachments
        .slice(0, visibleCount)
        .map((attachment) =>
          isInlineImage(attachment) ? (
            <InlineImage
              key={attachment.path}
              image={attachment}
              onPress={() => setViewedImage(attachment)}
              onError={() => setUndecodablePaths((paths) => [...paths, attachment.path])}
            />
          ) : (
            <FileChip key={attachment.path} attachment={attachment} />
          ),
        )}
      {nextPageCount > 0 && (
        <Button
          label={`Show ${formatCount(nextPageCount, 'more file')}`}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + nextPageCount)}
        />
      )}
      {viewedImage && (
        <ImageViewer
          images={checkedAttachments.filter(isInlineImage)}
          initialImage={viewedImage}
          onClose={() => setViewedImage(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: 12 },
  figure: { gap: 6 },
  image: { width: '100%', borderRadius: radii.field, backgroundColor: colors.raised },
}));
