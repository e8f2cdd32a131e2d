import { View } from 'react-native';
import { CONTROL_MAX_SCALE, Text } from './Text';
import { createStyles, useTheme } from './theme';
import { radii } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** The compact form fits inside a text field. */
  isCompact?: boolean;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, isCompact, onChange } = props;
  const styles = useStyles();
  const { isLargeText, isNarrow } = useTheme();
  // With little room, each segment's width follows its label.
  const hasEqualWidths = !isCompact && !isLargeText && !isNarrow;
  const selectedColor = isCompact ? 'violet' : 'onAccent';
  const selectedStyle = isCompact ? styles.compactSelected : styles.selected;
  return (
    <View role="tablist" aria-label={label} style={isCompact ? styles.compactTrack : styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          hitSlop={{ top: 8, bottom: 8 }}
          onPress={() => onChange(option.value)}
          style={[
            isCompact ? styles.compactSegment : styles.segment,
            hasEqualWidths && styles.equalWidth,
            option.value === value && selectedStyle,
          ]}
        >
          <Text
            variant={isCompact ? 'badge' : 'secondary'}
            font="semibold"
            color={option.value === value ? selectedColor : 'muted'}
            maxScale={CONTROL_MAX_SCALE}
            numberOfLines={1}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 4,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.accent },
  compactTrack: { flexDirection: 'row', paddingVertical: 7, paddingRight: 4 },
  compactSegment: { paddingVertical: 6, paddingHorizontal: 10, borderRadius: radii.pill },
  compactSelected: { backgroundColor: colors.violetTint },
}));
