import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import type { IconComponent } from './Icon';
import { Text } from './Text';
import type { Tone } from './tokens';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  /** The large form fills the first screen of the app. */
  isLarge?: boolean;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'violet',
  title,
  message,
  isLarge,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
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
    paddingTop: 96,
    paddingBottom: 32,
    paddingHorizontal: 16,
  },
  title: { marginTop: 8, textAlign: 'center' },
  message: { maxWidth: 320, marginBottom: 12, textAlign: 'center' },
});
