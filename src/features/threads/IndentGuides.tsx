import { View } from 'react-native';
import { createStyles, useTheme } from '../../ui/theme';

export const MAX_INDENT_LEVEL = 8;

/** One vertical line per level of `depth`, up to MAX_INDENT_LEVEL. */
export function IndentGuides({ depth }: { depth: number }) {
  const styles = useStyles();
  const { isNarrow, isLargeText } = useTheme();
  const style = [styles.guide, (isNarrow || isLargeText) && styles.denseGuide];
  return Array.from({ length: Math.min(depth, MAX_INDENT_LEVEL) }, (_, level) => (
    <View key={level} testID="indent-guide" style={style} />
  ));
}

const useStyles = createStyles((colors) => ({
  guide: { alignSelf: 'stretch', width: 2, marginRight: 10, backgroundColor: colors.guide },
  denseGuide: { marginRight: 6 },
}));
