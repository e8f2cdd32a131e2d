import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SentDraft } from '../../database/inbox';
import { Chip } from '../../ui/Chip';
import { formatDateTime, formatListDate, joinDetails } from '../../ui/format';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/tokens';
import { HeaderMarks } from '../headers/HeaderMarks';
import { createExcerpt } from './createExcerpt';
import { ExcerptCard } from './ExcerptCard';

const PENDING_LABEL = 'Not in the group yet';

/** Message needs a cached header, so this card opens the sent text in a sheet. */
export function SentDraftCard({ draft }: { draft: SentDraft }) {
  const { subject, body, date, isPending } = draft;
  const [isOpen, setIsOpen] = useState(false);
  const groupName = draft.groupNames.join(', ');
  return (
    <>
      <ExcerptCard
        article={{ ...draft, groupName, isRead: true }}
        excerpt={createExcerpt(body)}
        label={joinDetails(subject, formatListDate(date), groupName, isPending && PENDING_LABEL)}
        marks={<HeaderMarks isOwn isFavourite={false} />}
        note={
          isPending && (
            <View style={styles.note}>
              <Chip label={PENDING_LABEL} tone="amber" icon={ClockIcon} />
            </View>
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={subject}
          subtitle={joinDetails(formatDateTime(date), groupName)}
          onClose={() => setIsOpen(false)}
        >
          <Text variant="body" selectable style={styles.body}>
            {body}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', marginTop: 5 },
  body: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
