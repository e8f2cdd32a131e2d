import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from './theme';
import { motion } from './tokens';
import { useFocusGuard } from './useFocusGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Controls scale down while pressed; full-width rows change their background. */
  feedback?: 'scale' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  feedback = 'scale',
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  const isScreenFocused = useFocusGuard();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        pressableProps.disabled && styles.disabled,
      ]}
      onPress={(event) => isScreenFocused() && onPress?.(event)}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  scale: { transform: [{ scale: motion.pressScale }], opacity: 0.85 },
  highlight: { backgroundColor: colors.raised },
  disabled: { opacity: 0.4 },
}));
