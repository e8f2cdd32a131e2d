import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { StyleSheet, View } from 'react-native';
import type { ArticleHeader } from '../../database/headers';
import { Chip } from '../../ui/Chip';
import { formatListDate } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { getSenderLabel } from '../headers/headerLabels';
import { HeaderMarks } from '../headers/HeaderMarks';
import { SenderAvatar } from '../headers/SenderAvatar';

interface ArticleBylineProps {
  header: ArticleHeader;
  isNew: boolean;
  onOpenMenu(headerId: number): void;
}

export function ArticleByline({ header, isNew, onOpenMenu }: ArticleBylineProps) {
  const senderLabel = getSenderLabel(header);
  return (
    <View style={styles.byline}>
      <SenderAvatar sender={header} size={28} />
      <View style={styles.details}>
        <Text font="bold" maxScale={CONTROL_MAX_SCALE} numberOfLines={1} style={styles.senderName}>
          {senderLabel}
        </Text>
        <Text variant="metadata" color="muted" maxScale={CONTROL_MAX_SCALE}>
          {formatListDate(header.date)}
        </Text>
        {isNew && !header.isOwn && <Chip label="New" tone="violet" />}
        <HeaderMarks isOwn={header.isOwn} isFavourite={header.isFavourite} />
      </View>
      <IconButton
        label={`Options for message from ${senderLabel}`}
        icon={DotsThreeIcon}
        variant="plain"
        color="muted"
        onPress={() => onOpenMenu(header.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the menu's glyph, not its touch area, with the edge of the text.
  byline: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 2,
    columnGap: 8,
    paddingVertical: 4,
    paddingLeft: 8,
  },
  senderName: { maxWidth: '100%' },
});
