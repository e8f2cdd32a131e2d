import { View } from 'react-native';
import { createStyles } from '../../ui/theme';

export const MAX_INDENT_LEVEL = 8;

/** One vertical line per level of `depth`, up to MAX_INDENT_LEVEL. */
export function IndentGuides({ depth }: { depth: number }) {
  const styles = useStyles();
  return Array.from({ length: Math.min(depth, MAX_INDENT_LEVEL) }, (_, level) => (
    <View key={level} testID="indent-guide" style={styles.guide} />
  ));
}

const useStyles = createStyles((colors) => ({
  guide: { alignSelf: 'stretch', width: 2, marginRight: 10, backgroundColor: colors.guide },
}));
