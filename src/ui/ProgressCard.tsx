import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Button } from './Button';
import { Card } from './Card';
import { CONTROL_MAX_SCALE, Text } from './Text';
import { createStyles } from './theme';
import { GUTTER, radii } from './tokens';

const SWEEP_MS = 900;

function IndeterminateFill() {
  const styles = useStyles();
  // A translation of 150% of its own width moves the 40% fill to the end of the track.
  const offsetPercent = useSharedValue(0);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));
  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(150, { duration: SWEEP_MS }), -1, true));
  }, [offsetPercent]);
  return <Animated.View style={[styles.fill, position]} />;
}

interface ProgressCardProps {
  label: string;
  /** From 0 to 1. Undefined when the total is unknown. */
  fraction?: number;
  onCancel?(): void;
}

export function ProgressCard({ label, fraction, onCancel }: ProgressCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View accessible role="progressbar" aria-label={label} style={styles.progress}>
        <Text variant="secondary" font="medium" maxScale={CONTROL_MAX_SCALE}>
          {label}
        </Text>
        <View style={styles.track}>
          {fraction === undefined ? (
            <IndeterminateFill />
          ) : (
            <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
          )}
        </View>
      </View>
      {onCancel && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingLeft: GUTTER },
  progress: { flex: 1, gap: 8 },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.raised },
  fill: { width: '40%', height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
