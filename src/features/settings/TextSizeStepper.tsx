import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { GUTTER } from '../../ui/tokens';
import { useSetting } from './useSetting';

const TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.5, 1.75, 2];

/** Its labels have a capped scale, which limits how far the buttons move between presses. */
export function TextSizeStepper() {
  const [textScale, setTextScale] = useSetting('textScale');
  const smallerScale = TEXT_SCALES.filter((scale) => scale < textScale).at(-1) ?? textScale;
  const largerScale = TEXT_SCALES.find((scale) => scale > textScale) ?? textScale;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text maxScale={CONTROL_MAX_SCALE}>Text size</Text>
        <Text aria-live="polite" variant="metadata" color="muted" maxScale={CONTROL_MAX_SCALE}>
          {`${Math.round(textScale * 100)}%`}
        </Text>
      </View>
      <IconButton
        label="Smaller text"
        icon={MinusIcon}
        isDisabled={smallerScale === textScale}
        onPress={() => setTextScale(smallerScale)}
      />
      <IconButton
        label="Larger text"
        icon={PlusIcon}
        isDisabled={largerScale === textScale}
        onPress={() => setTextScale(largerScale)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
    paddingHorizontal: GUTTER,
  },
  texts: { flex: 1 },
});
