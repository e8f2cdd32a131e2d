import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { InlineAlert } from '../../ui/InlineAlert';
import { Touchable } from '../../ui/Touchable';
import type { ArticleContent } from '../article/useArticleContent';
import { hasDecodingErrors } from '../charset/hasDecodingErrors';
import type { ViewOptions } from './viewOptions';

const LAYOUT_LABELS = { original: 'Original layout', source: 'Source' };

function OptionChip({ label, onTurnOff }: { label: string; onTurnOff(): void }) {
  return (
    <Touchable aria-label={`Turn off ${label}`} hitSlop={10} onPress={onTurnOff}>
      <Chip label={label} tone="violet" trailingIcon={XIcon} />
    </Touchable>
  );
}

interface MessageNoticesProps {
  content: ArticleContent;
  options: ViewOptions;
  onChangeOptions(changes: Partial<ViewOptions>): void;
  onChooseCharset(): void;
}

/** Says why the body may not look as expected, and offers the setting that changes it. */
export function MessageNotices(props: MessageNoticesProps) {
  const { content, options, onChangeOptions, onChooseCharset } = props;
  const { layout, isRot13 } = options;
  return (
    <>
      {hasDecodingErrors(content) && (
        <InlineAlert
          tone="amber"
          icon={TranslateIcon}
          title="Some characters are unreadable"
          message="Another character set may fix them."
          action={{ label: 'Choose', onPress: onChooseCharset }}
        />
      )}
      {content.isHtmlOversized && (
        <InlineAlert
          tone="amber"
          icon={InfoIcon}
          title="Shown as plain text"
          message="This HTML is too large to show with its formatting."
        />
      )}
      {(layout !== 'formatted' || isRot13) && (
        <View style={styles.chips}>
          {layout !== 'formatted' && (
            <OptionChip
              label={LAYOUT_LABELS[layout]}
              onTurnOff={() => onChangeOptions({ layout: 'formatted' })}
            />
          )}
          {isRot13 && (
            <OptionChip label="ROT13" onTurnOff={() => onChangeOptions({ isRot13: false })} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
