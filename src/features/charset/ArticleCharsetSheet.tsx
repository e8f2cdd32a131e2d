import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ArticleKey } from '../../database/bodies';
import { getEffectiveCharset, type Subscription } from '../../database/subscriptions';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';
import { showToast } from '../../ui/Toast';
import { GUTTER } from '../../ui/tokens';
import type { ArticleContent } from '../article/useArticleContent';
import { useRunAction } from '../errors/useRunAction';
import { forceArticleCharset, selectGroupCharset } from './charsetActions';
import { getCharsetLabel } from './charsetChoices';
import { CharsetSheet } from './CharsetSheet';
import { describeGroupScope } from './GroupCharsetSheet';
import { hasDecodingErrors } from './hasDecodingErrors';
import { useCharsetPreviews } from './useCharsetPreviews';

interface ArticleCharsetSheetProps {
  articleKey: ArticleKey;
  content: ArticleContent;
  subscription: Subscription;
  onClose(): void;
}

function hasWrongLabel(content: ArticleContent): boolean {
  if (content.declaredCharset === undefined) return false;
  return content.unknownCharset !== undefined || hasDecodingErrors(content);
}

/** Sets the group's `charsetOverride` or, while the article's label is ignored, its `forcedCharset`. */
export function ArticleCharsetSheet(props: ArticleCharsetSheetProps) {
  const { articleKey, content, subscription, onClose } = props;
  const { bodyId, declaredCharset, forcedCharset } = content;
  const runAction = useRunAction();
  const previews = useCharsetPreviews(articleKey);
  const [isLabelIgnored, setIsLabelIgnored] = useState(
    () => forcedCharset !== null || hasWrongLabel(content),
  );

  function forceCharset(charset: string | null) {
    void runAction(forceArticleCharset({ bodyId, messageId: articleKey.messageId }, charset));
  }

  function changeLabelIgnored(isIgnored: boolean) {
    setIsLabelIgnored(isIgnored);
    if (!isIgnored) forceCharset(null);
  }

  function selectForGroup(charset: string) {
    void runAction(selectGroupCharset(subscription, charset));
    if (declaredCharset === undefined) return;
    showToast({
      kind: 'info',
      title: 'Changed for the group',
      message: 'This message names its own character set.',
      action: { label: 'Use here too', onPress: () => forceCharset(charset) },
    });
  }

  return (
    <CharsetSheet
      subtitle={isLabelIgnored ? 'For this message only' : describeGroupScope(subscription)}
      selectedCharset={
        isLabelIgnored ? (forcedCharset ?? content.charset) : getEffectiveCharset(subscription)
      }
      previews={previews}
      onSelect={isLabelIgnored ? forceCharset : selectForGroup}
      onClose={onClose}
    >
      {declaredCharset !== undefined && (
        <Card style={styles.labelCard}>
          <SwitchRow
            title="Ignore this message’s label"
            subtitle={`It says that it is in ${getCharsetLabel(declaredCharset)}, which comes before the group’s choice.`}
            isOn={isLabelIgnored}
            onChange={changeLabelIgnored}
          />
        </Card>
      )}
    </CharsetSheet>
  );
}

const styles = StyleSheet.create({
  labelCard: { marginHorizontal: GUTTER, marginVertical: 6 },
});
