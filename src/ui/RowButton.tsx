import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import { playLightHaptic } from './haptics';
import { useTheme } from './theme';
import { useFocusGuard } from './useFocusGuard';

interface RowButtonProps {
  /** The accessible name. */
  label: string;
  /** What a screen reader offers in place of the row's gestures. */
  actions?: { label: string; onPress(): void }[];
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  onLongPress?(): void;
  children: ReactNode;
}

/** The button to use inside a swipe gesture, which cancels it. A Touchable would also fire. */
export function RowButton({
  label,
  actions,
  style,
  onPress,
  onLongPress,
  children,
}: RowButtonProps) {
  const { colors } = useTheme();
  const isScreenFocused = useFocusGuard();

  function handleLongPress() {
    playLightHaptic();
    onLongPress?.();
  }

  return (
    <RectButton
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityActions={actions?.map((action) => ({ name: action.label, label: action.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions?.find((action) => action.label === nativeEvent.actionName)?.onPress()
      }
      underlayColor={colors.muted}
      rippleColor={colors.border}
      onPress={() => isScreenFocused() && onPress()}
      onLongPress={onLongPress && handleLongPress}
      style={style}
    >
      {children}
    </RectButton>
  );
}
