import { createContext, use, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTextStyle, type TextAppearance } from '../../ui/Text';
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
  const { colors, scheme } = useTheme();
  const { lineHeight, ...textStyle } = useTextStyle({ variant, font });
  return (
    <TextInput
      readOnly={use(IsReadOnlyContext)}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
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
