import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { CONTROL_MAX_SCALE, Text } from './Text';
import { useTheme } from './theme';
import { getTintColor, radii, type Tone } from './tokens';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  iconWeight?: 'bold' | 'fill';
  trailingIcon?: IconComponent;
}

/** A small label. To make it pressable, wrap it in a Touchable with `hitSlop={10}`. */
export function Chip({ label, tone = 'muted', icon, iconWeight, trailingIcon }: ChipProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: getTintColor(colors, tone) }]}>
      {icon && <Icon icon={icon} size={13} color={tone} weight={iconWeight} />}
      <Text
        variant="badge"
        font="semibold"
        color={tone}
        maxScale={CONTROL_MAX_SCALE}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={12} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
