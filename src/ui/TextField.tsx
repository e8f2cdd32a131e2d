import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_MAX_SCALE, getMaxSystemScale, Text, useTextStyle } from './Text';
import { createStyles, useTheme } from './theme';
import { MIN_TOUCH_SIZE, radii } from './tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** A `standalone` field lies on the screen background and shows no label. */
  variant?: 'form' | 'standalone';
  errorMessage?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, variant = 'form', errorMessage, hint, leading, trailing, ...inputProps } = props;
  const styles = useStyles();
  const { colors, scheme, textScale } = useTheme();
  // A standalone field does not scroll away, so it must leave room for the content.
  const maxScale = variant === 'standalone' ? CONTROL_MAX_SCALE : undefined;
  // A line height misplaces single-line input text on iOS.
  const { color, fontFamily, fontSize } = useTextStyle({ font: 'regular', maxScale });
  const [isFocused, setIsFocused] = useState(false);
  const note = errorMessage ?? hint;
  return (
    <View style={styles.container}>
      {variant === 'form' && (
        <Text variant="metadata" font="medium" color="muted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          styles[variant],
          !trailing && styles.withoutTrailing,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          maxFontSizeMultiplier={getMaxSystemScale(maxScale, textScale)}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color, fontFamily, fontSize },
          ]}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <Text variant="metadata" color={errorMessage ? 'red' : 'muted'} aria-live="polite">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  withoutTrailing: { paddingRight: 10 },
  form: { backgroundColor: colors.background },
  standalone: { backgroundColor: colors.surface },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE - 2,
    paddingVertical: 8,
    paddingHorizontal: 0,
    // The frame's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, paddingVertical: 11, textAlignVertical: 'top' },
}));
