import { View } from 'react-native';
import { RowCard } from '../../ui/Card';
import { formatByteCount, formatCount, formatNumber, joinDetails } from '../../ui/format';
import { ListRowContent } from '../../ui/ListRow';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { createStyles, useTheme } from '../../ui/theme';
import { GUTTER, radii, type Tone } from '../../ui/tokens';
import type { StorageUsage } from './storageApi';

interface UsageCategory {
  title: string;
  subtitle?: string;
  byteCount: number;
  tone: Tone;
}

const MEASURING_LABEL = 'Measuring…';

function listCategories(usage?: StorageUsage): UsageCategory[] {
  return [
    {
      title: 'Messages',
      subtitle:
        usage &&
        joinDetails(
          `${formatNumber(usage.headerCount)} listed`,
          `${formatNumber(usage.bodyCount)} downloaded`,
        ),
      byteCount: usage?.databaseBytes ?? 0,
      tone: 'violet',
    },
    {
      title: 'Pictures and files',
      subtitle: 'From messages you have opened',
      byteCount: usage?.cacheFileBytes ?? 0,
      tone: 'green',
    },
    {
      title: 'Pictures in drafts',
      subtitle: usage && formatCount(usage.draftCount, 'draft'),
      byteCount: usage?.documentFileBytes ?? 0,
      tone: 'amber',
    },
  ];
}

/** `usage` is undefined while it is being measured. The rows show meanwhile, so nothing shifts. */
export function UsageCard({ usage }: { usage?: StorageUsage }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const categories = listCategories(usage);
  const totalBytes = categories.reduce((sum, { byteCount }) => sum + byteCount, 0);
  return (
    <RowCard>
      <View style={styles.summary}>
        <Text variant="largeTitle" maxScale={CONTROL_MAX_SCALE}>
          {usage ? formatByteCount(totalBytes) : MEASURING_LABEL}
        </Text>
        <View style={styles.bar}>
          {categories
            .filter(({ byteCount }) => byteCount > 0)
            .map(({ title, byteCount, tone }) => (
              <View
                key={title}
                style={[styles.segment, { flexGrow: byteCount, backgroundColor: colors[tone] }]}
              />
            ))}
        </View>
      </View>
      {categories.map(({ title, subtitle, byteCount, tone }) => (
        <ListRowContent
          key={title}
          title={title}
          subtitle={subtitle ?? MEASURING_LABEL}
          leading={<View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
          trailing={
            <Text variant="secondary" font="semibold" color="muted" maxScale={CONTROL_MAX_SCALE}>
              {usage && formatByteCount(byteCount)}
            </Text>
          }
        />
      ))}
    </RowCard>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { gap: 12, padding: GUTTER },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  segment: { minWidth: 6 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
}));
