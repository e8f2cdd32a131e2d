import { StyleSheet, View } from 'react-native';
import type { ArticleHeader } from '../../database/headers';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { AttachmentList } from '../article/AttachmentList';
import type { ArticleContent } from '../article/useArticleContent';
import { useOpenLink } from '../article/useOpenLink';
import { BodyBlockView } from '../articleBody/BodyBlockView';
import { BLOCK_GAP } from '../articleBody/QuoteBars';
import { useBodyBlocks } from '../articleBody/useBodyBlocks';
import { openMessage } from '../shell/routes';
import { getVisibleBlocks } from './getVisibleBlocks';

export function ArticleBodyView({
  header,
  content,
}: {
  header: ArticleHeader;
  content: ArticleContent;
}) {
  const { blocks, toggleQuote } = useBodyBlocks(content.text, { mode: 'conversation' });
  const openLink = useOpenLink(header.serverId);
  const { visibleBlocks, remainingLineCount } = getVisibleBlocks(blocks);
  if (blocks.length === 0 && content.attachments.length === 0) {
    return (
      <Text variant="secondary" color="muted">
        This message has no text.
      </Text>
    );
  }
  return (
    <View style={styles.body}>
      <View>
        {visibleBlocks.map((block) => (
          <BodyBlockView
            key={block.key}
            block={block}
            onToggleQuote={toggleQuote}
            onLinkPress={openLink}
          />
        ))}
      </View>
      {remainingLineCount > 0 && (
        <Button
          label={`Read ${formatCount(remainingLineCount, 'more line')}`}
          variant="secondary"
          onPress={() => openMessage(header.id)}
        />
      )}
      <AttachmentList attachments={content.attachments} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: BLOCK_GAP },
});
