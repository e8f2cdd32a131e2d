import { createContext, use, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import {
  CONTROL_MAX_SCALE,
  getMaxSystemScale,
  useTextStyle,
  type TextAppearance,
} from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** True while the draft is being sent, when an edit would be neither posted nor saved. */
export const IsReadOnlyContext = createContext(false);

type ComposeInputProps = TextInputProps &
  Pick<TextAppearance, 'variant' | 'font'> & { ref?: Ref<TextInput> };

/** A text input without the frame and label of a TextField. */
export function ComposeInput({
  variant,
  font = 'regular',
  style,
  ...inputProps
}: ComposeInputProps) {
  const { colors, scheme, textScale } = useTheme();
  // A single-line input shares its row with a label and a button.
  const maxScale = inputProps.multiline ? undefined : CONTROL_MAX_SCALE;
  const { lineHeight, ...textStyle } = useTextStyle({ variant, font, maxScale });
  return (
    <TextInput
      readOnly={use(IsReadOnlyContext)}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      autoComplete="off"
      maxFontSizeMultiplier={getMaxSystemScale(maxScale, textScale)}
      keyboardAppearance={scheme}
      // A line height misplaces single-line input text on iOS.
      style={[styles.input, textStyle, inputProps.multiline && { lineHeight }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
