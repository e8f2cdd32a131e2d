import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../database/drafts';
import { Avatar } from '../../ui/Avatar';
import { RowCard } from '../../ui/Card';
import { formatElapsedTime, joinDetails } from '../../ui/format';
import { ListRow, ListRowContent } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { describeFailure } from '../errors/describeFailure';
import { getSubjectLabel } from '../headers/headerLabels';
import { openCompose } from '../shell/routes';
import { useListUnsentDraftsQuery } from './draftsApi';

const AVATAR_PROPS = { size: 34, shape: 'square' } as const;

function DraftRow({ draft }: { draft: Draft }) {
  const { failure } = draft;
  const titleProps = { title: getSubjectLabel(draft), maxLineCount: 1 };
  if (draft.state === 'sending') {
    const avatar = <Avatar content={PaperPlaneTiltIcon} tone="violet" {...AVATAR_PROPS} />;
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
        leading={<Avatar content={WarningIcon} tone="red" {...AVATAR_PROPS} />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(draft.groups.join(', '), formatElapsedTime(draft.updatedAt))}
      leading={<Avatar content={NotePencilIcon} tone="violet" {...AVATAR_PROPS} />}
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
        <RowCard dividerInset={AVATAR_PROPS.size + 28}>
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
