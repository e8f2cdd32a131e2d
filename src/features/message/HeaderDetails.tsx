import { StyleSheet, View } from 'react-native';
import { Divider } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { HeaderDetail } from './listHeaderDetails';

/** At a larger text scale, the header card would push the body off the first screen. */
export const MAX_HEADER_SCALE = 1.5;

interface HeaderDetailsProps {
  details: HeaderDetail[];
  isExpanded: boolean;
}

export function HeaderDetails({ details, isExpanded }: HeaderDetailsProps) {
  const { isLargeText } = useTheme();
  if (details.length === 0) return null;
  return (
    <>
      <Divider />
      <View style={styles.details}>
        {details.map(({ label, value }) => (
          <View key={label} style={!isLargeText && styles.row}>
            <Text variant="metadata" color="muted" maxScale={MAX_HEADER_SCALE} style={styles.label}>
              {label}
            </Text>
            <Text
              variant="metadata"
              maxScale={MAX_HEADER_SCALE}
              selectable={isExpanded}
              numberOfLines={isExpanded ? undefined : 2}
              style={styles.value}
            >
              {value}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 4, paddingTop: 2 },
  row: { flexDirection: 'row', gap: 8 },
  label: { minWidth: 84 },
  value: { flexShrink: 1, minWidth: 0 },
});
