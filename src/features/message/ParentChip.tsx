import { ArrowElbowLeftUpIcon } from 'phosphor-react-native/src/icons/ArrowElbowLeftUp';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip';
import { RowButton } from '../../ui/RowButton';
import { MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { getSenderLabel } from '../headers/headerLabels';
import type { Parent } from './findParent';

interface ParentChipProps {
  parent: Parent;
  onOpen(parent: Parent): Promise<void>;
}

export function ParentChip({ parent, onOpen }: ParentChipProps) {
  const [openParent, isOpening] = useSingleFlight(() => onOpen(parent));
  const senderLabel = parent.isCached ? getSenderLabel(parent) : null;
  return (
    <RowButton
      label={senderLabel ? `Open parent message by ${senderLabel}` : 'Open parent message'}
      onPress={openParent}
      style={styles.button}
    >
      <Chip
        label={senderLabel ?? (isOpening ? 'Loading…' : 'Parent')}
        icon={ArrowElbowLeftUpIcon}
      />
    </RowButton>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '32%',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.field,
  },
});
