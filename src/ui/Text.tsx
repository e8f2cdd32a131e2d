import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import {
  fontFamilies,
  textVariants,
  type ColorName,
  type FontName,
  type TextVariant,
} from './tokens';

export interface TextAppearance {
  variant?: TextVariant;
  font?: FontName;
  color?: ColorName;
  /** Caps the combined system and app text scale, for text in a control of fixed size. */
  maxScale?: number;
}

/** The cap for labels in bars, badges and segments. */
export const CONTROL_MAX_SCALE = 1.3;

/** Returns the part of `maxScale` that the app's `textScale` leaves to the system's text size. */
export function getMaxSystemScale(maxScale: number | undefined, textScale: number) {
  return maxScale && Math.max(1, maxScale / textScale);
}

export function useTextStyle({ variant = 'row', font, color = 'text', maxScale }: TextAppearance) {
  const { colors, textScale } = useTheme();
  const scale = Math.min(textScale, maxScale ?? Infinity);
  const defaults = textVariants[variant];
  return {
    color: colors[color],
    fontFamily: fontFamilies[font ?? defaults.font],
    fontSize: defaults.fontSize * scale,
    lineHeight: defaults.lineHeight * scale,
  };
}

export type TextProps = TextAppearance & NativeTextProps;

export function Text({ variant, font, color, maxScale, style, ...nativeProps }: TextProps) {
  const { textScale } = useTheme();
  const textStyle = useTextStyle({ variant, font, color, maxScale });
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxSystemScale(maxScale, textScale)}
      style={[textStyle, style]}
      {...nativeProps}
    />
  );
}
