import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HighlightedText } from './HighlightedText';
import { Icon } from './Icon';
import { GUTTER, type ColorName, type FontName } from './tokens';
import { Touchable } from './Touchable';

// Groups often differ only in their last component, which large text moves to a late line.
const MAX_DOTTED_TITLE_LINE_COUNT = 8;

export interface ListRowContentProps {
  title: string;
  titleFont?: FontName;
  titleColor?: ColorName;
  titleWrapsAtDots?: boolean;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Highlighted in the title and the subtitle. */
  searchText?: string;
  /** Limits the subtitle, and a title that does not wrap at dots. By default both wrap freely. */
  maxLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of a list row, without interaction. */
export function ListRowContent(props: ListRowContentProps) {
  const { title, subtitle, subtitleColor = 'muted', searchText, maxLineCount } = props;
  return (
    <View style={styles.row}>
      {props.leading}
      <View style={styles.texts}>
        <HighlightedText
          text={title}
          searchText={searchText}
          font={props.titleFont}
          color={props.titleColor}
          wrapsAtDots={props.titleWrapsAtDots}
          numberOfLines={props.titleWrapsAtDots ? MAX_DOTTED_TITLE_LINE_COUNT : maxLineCount}
          style={styles.title}
        />
        {subtitle ? (
          <HighlightedText
            text={subtitle}
            searchText={searchText}
            variant="metadata"
            color={subtitleColor}
            numberOfLines={maxLineCount}
          />
        ) : null}
      </View>
      {props.trailing}
    </View>
  );
}

export function Chevron() {
  return <Icon icon={CaretRightIcon} size={16} color="muted" />;
}

/** A pressable row. `trailing` defaults to a chevron; null shows nothing. */
export function ListRow({ onPress, ...contentProps }: ListRowContentProps & { onPress(): void }) {
  return (
    <Touchable feedback="highlight" onPress={() => onPress()}>
      <ListRowContent trailing={<Chevron />} {...contentProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 10,
    paddingHorizontal: GUTTER,
  },
  texts: { flex: 1 },
  // A right-to-left title stays above its subtitle.
  title: { textAlign: 'left' },
});
