import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Server } from '../../database/servers';
import { formatCount, formatElapsedTime, formatNumber, joinDetails } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useCurrentTime } from '../../ui/useCurrentTime';
import { ServerAvatar } from '../servers/ServerAvatar';
import { ServerMenu } from '../servers/ServerMenu';

interface ServerSummaryProps {
  server: Server;
  groupCount: number;
  lastFetchedAt: number | null;
  isRefreshing: boolean;
}

export function ServerSummary({
  server,
  groupCount,
  lastFetchedAt,
  isRefreshing,
}: ServerSummaryProps) {
  const { isNarrow, isLargeText } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const currentTime = useCurrentTime();
  const updateText =
    lastFetchedAt !== null && `updated ${formatElapsedTime(lastFetchedAt, currentTime)}`;
  const status = isRefreshing ? 'updating…' : updateText;
  const counts = joinDetails(
    formatCount(groupCount, 'group'),
    server.unreadCount > 0 && `${formatNumber(server.unreadCount)} unread`,
  );
  const hasTwoLines = status !== false && (isNarrow || isLargeText);
  return (
    <View style={styles.summary}>
      <ServerAvatar server={server} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" maxScale={CONTROL_MAX_SCALE} numberOfLines={2}>
          {server.name}
        </Text>
        <Text variant="metadata" color="muted" maxScale={CONTROL_MAX_SCALE}>
          {hasTwoLines ? `${counts}\n${status}` : joinDetails(counts, status)}
        </Text>
      </View>
      <IconButton
        label="Server options"
        icon={DotsThreeVerticalIcon}
        variant="plain"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <ServerMenu server={server} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingBottom: 4, paddingRight: 3 },
  texts: { flex: 1, marginLeft: 12 },
});
