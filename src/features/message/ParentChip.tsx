import { ArrowElbowLeftUpIcon } from 'phosphor-react-native/src/icons/ArrowElbowLeftUp';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';
import { RowButton } from '../../ui/RowButton';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { getSenderLabel } from '../headers/headerLabels';
import type { Parent } from './findParent';

interface ParentChipProps {
  parent: Parent;
  onOpen(parent: Parent): Promise<void>;
}

/** With little room it is only an icon, so that the sender and the date keep their width. */
export function ParentChip({ parent, onOpen }: ParentChipProps) {
  const { isLargeText, isNarrow } = useTheme();
  const [openParent, isOpening] = useSingleFlight(() => onOpen(parent));
  const senderLabel = parent.isCached ? getSenderLabel(parent) : null;
  return (
    <RowButton
      label={senderLabel ? `Open parent message by ${senderLabel}` : 'Open parent message'}
      onPress={openParent}
      style={styles.button}
    >
      {(isLargeText || isNarrow) && parent.isCached ? (
        <View style={styles.icon}>
          <Avatar content={ArrowElbowLeftUpIcon} tone="muted" size={32} />
        </View>
      ) : (
        <Chip
          label={senderLabel ?? (isOpening ? 'Loading…' : 'Parent')}
          icon={ArrowElbowLeftUpIcon}
        />
      )}
    </RowButton>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '32%',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.field,
  },
  icon: { alignSelf: 'flex-end' },
});
