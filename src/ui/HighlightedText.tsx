import { Text as NativeText } from 'react-native';
import { findSearchMatch } from '../primitives/findSearchMatch';
import { insertBreaksAfterDots } from './dottedName';
import { Text, type TextProps } from './Text';
import { createStyles, useTheme } from './theme';
import { fontFamilies } from './tokens';

// At a regular text size, a name up to this length fits on one line and is left unchanged.
const MAX_SINGLE_LINE_LENGTH = 22;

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
  const { isLargeText } = useTheme();
  const needsBreaks = wrapsAtDots && (isLargeText || text.length > MAX_SINGLE_LINE_LENGTH);
  const match = findSearchMatch(text, searchText);
  const formatPart = (part: string) => (needsBreaks ? insertBreaksAfterDots(part) : part);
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
