import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Server } from '../../database/servers';
import { decodeText } from '../../mime/charset';
import type { PlannedEntry } from '../../sync/newsrcEntries';
import { hashToTone } from '../../ui/Avatar';
import { Card, RowCardItem } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { formatCount, formatNumber, joinDetails } from '../../ui/format';
import { InlineAlert } from '../../ui/InlineAlert';
import { List } from '../../ui/List';
import { ListRowContent } from '../../ui/ListRow';
import { AVATAR_DIVIDER_INSET, RowAvatar } from '../../ui/RowAvatar';
import { SectionLabel } from '../../ui/Section';

function EntryRow({ entry, charset }: { entry: PlannedEntry; charset: string }) {
  const name = decodeText(entry.name, charset);
  const readCount = entry.readRanges.reduce((sum, { low, high }) => sum + high - low + 1, 0);
  return (
    <ListRowContent
      title={name}
      titleWrapsAtDots
      subtitle={joinDetails(
        !entry.isNewSubscription && 'Already subscribed',
        readCount === 0 ? 'Nothing read' : `${formatNumber(readCount)} read`,
      )}
      maxLineCount={3}
      leading={<RowAvatar icon={HashIcon} tone={hashToTone(name)} />}
      trailing={entry.isNewSubscription && <Chip label="New" tone="green" />}
    />
  );
}

interface NewsrcPreviewProps {
  server: Server;
  fileName: string;
  entries: PlannedEntry[];
  /** The button that opens the file picker. */
  children: ReactNode;
}

export function NewsrcPreview({ server, fileName, entries, children }: NewsrcPreviewProps) {
  const newCount = entries.filter((entry) => entry.isNewSubscription).length;
  const summary =
    newCount === 0
      ? 'Updates what you have read'
      : `Subscribes to ${formatCount(newCount, 'new group')}`;
  return (
    <List
      data={entries}
      keyExtractor={({ name }) => name}
      ListHeaderComponent={
        <View style={styles.header}>
          <Card>
            <ListRowContent
              title={fileName}
              titleFont="bold"
              subtitle={summary}
              maxLineCount={2}
              trailing={children}
            />
          </Card>
          <InlineAlert
            tone="violet"
            icon={InfoIcon}
            title="Nothing is unsubscribed or marked unread"
            message={`Each server numbers messages its own way, so the file must be the one for ${server.host}.`}
          />
          <SectionLabel>{formatCount(entries.length, 'group')}</SectionLabel>
        </View>
      }
      renderItem={({ item, index }) => (
        <RowCardItem index={index} rowCount={entries.length} dividerInset={AVATAR_DIVIDER_INSET}>
          <EntryRow entry={item} charset={server.defaultCharset} />
        </RowCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10 },
});
