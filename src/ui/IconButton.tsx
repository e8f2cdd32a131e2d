import type { IconWeight } from 'phosphor-react-native';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { createStyles, useTheme } from './theme';
import { radii, type ColorName } from './tokens';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: IconComponent;
  variant?: 'outlined' | 'primary' | 'plain';
  color?: ColorName;
  weight?: IconWeight;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress(): void;
}

export function IconButton(props: IconButtonProps) {
  const { label, icon, variant = 'outlined', weight, isDisabled, isBusy, onPress } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = props.color ?? (variant === 'primary' ? 'onAccent' : 'text');
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      hitSlop={2}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} weight={weight} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
  plain: {},
}));
