import { StyleSheet, View } from 'react-native';
import { formatNumber } from './format';
import { CONTROL_MAX_SCALE, Text } from './Text';
import { useTheme } from './theme';
import { radii } from './tokens';

/** Shows nothing for a count of zero. */
export function CountBadge({ count }: { count: number }) {
  const { colors, isLargeText } = useTheme();
  if (count === 0) return null;
  return (
    <View
      style={[styles.badge, isLargeText && styles.largeBadge, { backgroundColor: colors.accent }]}
    >
      <Text variant="badge" color="onAccent" maxScale={CONTROL_MAX_SCALE}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingVertical: 3,
    paddingHorizontal: 7,
    borderRadius: radii.pill,
  },
  // Keeps a badge of one digit round at CONTROL_MAX_SCALE.
  largeBadge: { minWidth: 27 },
});
