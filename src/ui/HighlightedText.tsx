import { Text as NativeText } from 'react-native';
import { findSearchMatch } from '../primitives/findSearchMatch';
import { Text, type TextProps } from './Text';
import { createStyles } from './theme';
import { fontFamilies } from './tokens';

type HighlightedTextProps = Omit<TextProps, 'children'> & { text: string; searchText?: string };

/** Shows `text` with the first match of `searchText` highlighted. */
export function HighlightedText({ text, searchText = '', ...textProps }: HighlightedTextProps) {
  const styles = useStyles();
  const match = findSearchMatch(text, searchText);
  if (!match) return <Text {...textProps}>{text}</Text>;
  const { startIndex, endIndex } = match;
  return (
    <Text {...textProps}>
      {text.slice(0, startIndex)}
      <NativeText style={styles.match}>{text.slice(startIndex, endIndex)}</NativeText>
      {text.slice(endIndex)}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  match: {
    color: colors.violet,
    backgroundColor: colors.violetTint,
    fontFamily: fontFamilies.bold,
  },
}));
