import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { insertBreaksAfterDots, isDottedName, truncateDottedName } from './dottedName';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { CONTROL_MAX_SCALE, Text } from './Text';
import { useTheme } from './theme';
import { GUTTER, type TextVariant } from './tokens';

// What two lines hold between the buttons. A third line allows for breaks that fall unevenly.
const MAX_NAME_LENGTH = 40;
const MAX_COMPACT_NAME_LENGTH = 28;
const MAX_NAME_LINE_COUNT = 3;

/** A group's name wraps and keeps its end. Any other title is cut to one line. */
function Title({ text, variant }: { text: string; variant: TextVariant }) {
  const { isNarrow, isLargeText } = useTheme();
  const isName = isDottedName(text);
  const maxLength = isNarrow || isLargeText ? MAX_COMPACT_NAME_LENGTH : MAX_NAME_LENGTH;
  return (
    <Text
      role="heading"
      aria-label={isName ? text : undefined}
      variant={variant}
      maxScale={CONTROL_MAX_SCALE}
      numberOfLines={isName ? MAX_NAME_LINE_COUNT : 1}
    >
      {isName ? insertBreaksAfterDots(truncateDottedName(text, maxLength)) : text}
    </Text>
  );
}

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** A `tab` has a large title and no back button. A `form` has a cross in place of the arrow. */
  variant?: 'tab' | 'page' | 'form';
  /** The trailing buttons. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, variant = 'page', children }: ScreenHeaderProps) {
  return (
    <View style={[styles.header, variant === 'tab' && styles.tabHeader]}>
      {variant !== 'tab' && (
        <IconButton
          label="Back"
          icon={variant === 'form' ? XIcon : CaretLeftIcon}
          onPress={navigateBack}
        />
      )}
      <View style={[styles.titles, variant !== 'tab' && styles.indentedTitles]}>
        {title ? (
          <Title text={title} variant={variant === 'tab' ? 'largeTitle' : 'barTitle'} />
        ) : null}
        {subtitle ? (
          <Text
            variant="badge"
            font="regular"
            color="muted"
            maxScale={CONTROL_MAX_SCALE}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 60,
    paddingTop: 8,
    paddingBottom: 12,
    paddingHorizontal: GUTTER,
  },
  tabHeader: { minHeight: 68, paddingTop: 12, paddingBottom: 16 },
  titles: { flex: 1 },
  indentedTitles: { paddingLeft: 2 },
});
