import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from './Avatar';
import type { IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import type { Tone } from './tokens';

const MIN_TOP_PADDING = 20;
// The window height that a screen's bars and the empty state itself occupy.
const OCCUPIED_HEIGHT = 580;
// The share of the remaining height that lies above the empty state.
const TOP_SHARES = { regular: 0.4, large: 0.5 };

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  /** The large form fills the first screen of the app. */
  isLarge?: boolean;
  /** The compact form follows other content, such as a header card. */
  isCompact?: boolean;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'violet',
  title,
  message,
  isLarge,
  isCompact,
  children,
}: EmptyStateProps) {
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const freeHeight = isCompact || isLargeText ? 0 : height - OCCUPIED_HEIGHT;
  const topShare = isLarge ? TOP_SHARES.large : TOP_SHARES.regular;
  const paddingTop = Math.max(MIN_TOP_PADDING, Math.round(freeHeight * topShare));
  return (
    <View style={[styles.container, { paddingTop }]}>
      <Avatar content={icon} tone={tone} size={isLarge ? 88 : 64} />
      <Text role="heading" variant={isLarge ? 'title' : 'heading'} style={styles.title}>
        {title}
      </Text>
      <Text font="regular" color="muted" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 8,
    paddingBottom: 32,
    paddingHorizontal: 16,
  },
  title: { marginTop: 8, textAlign: 'center' },
  message: { maxWidth: 320, marginBottom: 12, textAlign: 'center' },
});
