import { Text as NativeText } from 'react-native';
import { findSearchMatch } from '../primitives/findSearchMatch';
import { Text, type TextProps } from './Text';
import { createStyles } from './theme';
import { fontFamilies } from './tokens';

const ZERO_WIDTH_SPACE = '\u200b';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  searchText?: string;
  /** Wraps a dotted name, such as a group's, after a dot and not inside a word. */
  wrapsAtDots?: boolean;
}

/** Shows `text` with the first match of `searchText` highlighted. */
export function HighlightedText(props: HighlightedTextProps) {
  const { text, searchText = '', wrapsAtDots, ...textProps } = props;
  const styles = useStyles();
  const match = findSearchMatch(text, searchText);
  const formatPart = (part: string) =>
    wrapsAtDots ? part.replaceAll('.', `.${ZERO_WIDTH_SPACE}`) : part;
  if (!match) return <Text {...textProps}>{formatPart(text)}</Text>;
  const { startIndex, endIndex } = match;
  return (
    <Text {...textProps}>
      {formatPart(text.slice(0, startIndex))}
      <NativeText style={styles.match}>{formatPart(text.slice(startIndex, endIndex))}</NativeText>
      {formatPart(text.slice(endIndex))}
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
