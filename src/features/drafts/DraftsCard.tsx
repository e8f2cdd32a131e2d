import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../database/drafts';
import { RowCard } from '../../ui/Card';
import { formatElapsedTime, joinDetails } from '../../ui/format';
import { ListRow, ListRowContent } from '../../ui/ListRow';
import { AVATAR_DIVIDER_INSET, RowAvatar } from '../../ui/RowAvatar';
import { Section } from '../../ui/Section';
import { useCurrentTime } from '../../ui/useCurrentTime';
import { describeFailure } from '../errors/describeFailure';
import { getSubjectLabel } from '../headers/headerLabels';
import { openCompose } from '../shell/routes';
import { useListUnsentDraftsQuery } from './draftsApi';

function DraftRow({ draft }: { draft: Draft }) {
  const currentTime = useCurrentTime();
  const { failure } = draft;
  const titleProps = { title: getSubjectLabel(draft), maxLineCount: 1 };
  if (draft.state === 'sending') {
    const avatar = <RowAvatar icon={PaperPlaneTiltIcon} tone="violet" />;
    return <ListRowContent {...titleProps} subtitle="Sending…" leading={avatar} />;
  }
  const rowProps = {
    ...titleProps,
    trailing: null,
    onPress: () => openCompose({ draftId: draft.id }),
  };
  if (failure) {
    return (
      <ListRow
        {...rowProps}
        subtitle={joinDetails('Not sent', describeFailure(failure).title)}
        subtitleColor="red"
        leading={<RowAvatar icon={WarningIcon} tone="red" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(
        draft.groups.join(', '),
        formatElapsedTime(draft.updatedAt, currentTime),
      )}
      leading={<RowAvatar icon={NotePencilIcon} tone="violet" />}
    />
  );
}

/** The unsent drafts of every server. Renders nothing when there are none. */
export function DraftsCard() {
  const { data: drafts = [] } = useListUnsentDraftsQuery();
  if (drafts.length === 0) return null;
  return (
    <View style={styles.section}>
      <Section label="Drafts">
        <RowCard dividerInset={AVATAR_DIVIDER_INSET}>
          {drafts.map((draft) => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
        </RowCard>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 14 },
});
