import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../../ui/List';
import { GUTTER } from '../../ui/tokens';
import { AttachmentList } from '../article/AttachmentList';
import type { Attachment } from '../article/attachments';
import type { BodyBlock } from '../articleBody/bodyBlock';
import { BodyBlockView } from '../articleBody/BodyBlockView';
import { useBodyBlocks, type BodyMode } from '../articleBody/useBodyBlocks';

const ATTACHMENTS_ROW = { key: 'attachments', kind: 'attachments' } as const;

type BodyRow = BodyBlock | typeof ATTACHMENTS_ROW;

/** Attachments go below the text and above a closing signature. */
function insertAttachmentsRow(blocks: BodyBlock[]): BodyRow[] {
  const index = blocks.findLastIndex(({ kind }) => kind !== 'signature') + 1;
  return [...blocks.slice(0, index), ATTACHMENTS_ROW, ...blocks.slice(index)];
}

interface BodyListProps {
  heading: ReactElement;
  text: string;
  mode: BodyMode;
  attachments: Attachment[];
  /** Shown when there is neither text nor an attachment. */
  placeholder: ReactElement;
  onLinkPress(url: string): void;
}

/** A plain-text body in a virtualised list, so that its length does not delay the first frame. */
export function BodyList({
  heading,
  text,
  mode,
  attachments,
  placeholder,
  onLinkPress,
}: BodyListProps) {
  const { blocks, toggleQuote } = useBodyBlocks(text, { mode });
  const hasAttachments = attachments.length > 0;
  const rows = useMemo(
    () => (hasAttachments ? insertAttachmentsRow(blocks) : blocks),
    [blocks, hasAttachments],
  );

  function renderRow({ item, index }: { item: BodyRow; index: number }) {
    if (item.kind === 'attachments') {
      return (
        <View style={[styles.row, index > 0 && styles.attachments]}>
          <AttachmentList attachments={attachments} />
        </View>
      );
    }
    return (
      <View style={styles.row}>
        <BodyBlockView block={item} onToggleQuote={toggleQuote} onLinkPress={onLinkPress} />
      </View>
    );
  }

  return (
    <List<BodyRow>
      testID="message-body"
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      ListHeaderComponent={heading}
      ListHeaderComponentStyle={styles.heading}
      ListEmptyComponent={<View style={styles.row}>{placeholder}</View>}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: GUTTER },
  row: { paddingHorizontal: 4 },
  attachments: { paddingTop: 12 },
});
