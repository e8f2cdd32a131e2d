import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { CONTROL_MAX_SCALE, Text } from './Text';
import { GUTTER } from './tokens';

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
          <Text
            role="heading"
            variant={variant === 'tab' ? 'largeTitle' : 'barTitle'}
            maxScale={CONTROL_MAX_SCALE}
            numberOfLines={1}
          >
            {title}
          </Text>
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
