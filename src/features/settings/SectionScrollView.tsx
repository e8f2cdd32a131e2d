import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentPadding } from '../../ui/Screen';
import { Text } from '../../ui/Text';

/** The scrolling column of sections on a settings screen. */
export function SectionScrollView({ children }: { children: ReactNode }) {
  const contentPadding = useContentPadding();
  return (
    <ScrollView contentContainerStyle={[contentPadding, styles.sections]}>{children}</ScrollView>
  );
}

/** The explanation below a section's control. */
export function SectionNote({ children }: { children: string }) {
  return (
    <Text variant="metadata" color="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 16 },
  note: { paddingTop: 8, paddingHorizontal: 4 },
});
