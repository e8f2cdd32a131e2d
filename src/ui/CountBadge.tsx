import { View } from 'react-native';
import { formatNumber } from './format';
import { CONTROL_MAX_SCALE, Text } from './Text';
import { createStyles } from './theme';
import { radii } from './tokens';

/** Shows nothing for a count of zero. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="badge" color="onAccent" maxScale={CONTROL_MAX_SCALE}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingVertical: 3,
    paddingHorizontal: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
