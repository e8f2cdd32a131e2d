import type { IconProps } from 'phosphor-react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';

/** The paths of assets/mark.svg, with the props of an icon. */
export function BobbinMark({ size, color }: IconProps) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 44 44" fill="none" strokeLinecap="round">
      <Path d="M10 6h24M10 38h24" stroke={color} strokeWidth={6} />
      <Path
        d="M13 16.5l18-3M13 23.5l18-3M13 30.5l18-3c5-.8 9 .5 10.5 4"
        stroke={colors.accent}
        strokeWidth={4}
      />
    </Svg>
  );
}
