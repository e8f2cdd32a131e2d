import type { IconProps as PhosphorIconProps, IconWeight } from 'phosphor-react-native';
import type { ComponentType } from 'react';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

export type IconComponent = ComponentType<PhosphorIconProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  /** Bold for actions, fill for state, regular in bars. */
  weight?: IconWeight;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', weight = 'bold' }: IconProps) {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} weight={weight} />;
}
