import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { CONTROL_MAX_SCALE, Text } from './Text';
import { useTheme } from './theme';
import { radii } from './tokens';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', border: 'accent', foreground: 'onAccent' },
  secondary: { background: 'raised', border: 'border', foreground: 'text' },
  danger: { background: 'danger', border: 'danger', foreground: 'onDanger' },
} as const;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonProps {
  label: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress(): void;
}

export function Button(props: ButtonProps) {
  const { label, icon, variant = 'primary', size = 'regular', isDisabled, isBusy, onPress } = props;
  const { colors } = useTheme();
  const { background, border, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      hitSlop={2}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={styles.spinner} />
      )}
      {icon && !isBusy && <Icon icon={icon} size={16} color={foreground} />}
      <Text
        variant={size === 'large' ? 'row' : 'secondary'}
        font="semibold"
        color={foreground}
        maxScale={CONTROL_MAX_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {props.trailingIcon && <Icon icon={props.trailingIcon} size={16} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  regular: { minHeight: 40, paddingHorizontal: 16 },
  large: { minHeight: 48, paddingHorizontal: 24 },
  spinner: { width: 16, height: 16, transform: [{ scale: 0.8 }] },
  label: { flexShrink: 1, textAlign: 'center' },
});
