import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playLightHaptic } from './haptics';
import { ListRowContent, type ListRowContentProps } from './ListRow';
import { createStyles } from './theme';
import { motion, radii } from './tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 16;

function SwitchTrack({ isOn, isAnimated }: { isOn: boolean; isAnimated: boolean }) {
  const styles = useStyles();
  const duration = isAnimated ? motion.fadeMs : 0;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

interface SwitchRowProps extends Omit<ListRowContentProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A list row that is a switch as a whole. `title` is its accessible name. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps) {
  // The thumb must not slide when a list recycles this row for another title.
  const [pressedTitle, setPressedTitle] = useState<string>();
  const isAnimated = pressedTitle === contentProps.title;
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={isOn}
      accessibilityHint={contentProps.subtitle}
      feedback="highlight"
      onPress={() => {
        playLightHaptic();
        setPressedTitle(contentProps.title);
        onChange(!isOn);
      }}
    >
      <ListRowContent
        {...contentProps}
        trailing={<SwitchTrack isOn={isOn} isAnimated={isAnimated} />}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 40,
    height: 24,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.guide,
    backgroundColor: colors.raised,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 16, height: 16, borderRadius: radii.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onAccent },
}));
