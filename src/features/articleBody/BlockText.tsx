import { useMemo } from 'react';
import { Text as NativeText } from 'react-native';
import { Text, type TextAppearance } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import type { TextBlock } from './bodyBlock';
import { CodeScrollView } from './CodeScrollView';
import { getDirectionStyle } from './getDirectionStyle';
import { getQuoteColor } from './QuoteBars';
import { splitAtLinks } from './splitAtLinks';

interface BlockTextProps {
  block: TextBlock;
  onLinkPress(url: string): void;
}

function getAppearance({ kind, quoteDepth, isFixedWidth }: TextBlock): TextAppearance {
  if (kind === 'signature') return { variant: 'code', color: 'muted' };
  if (kind === 'attribution') return { variant: 'secondary', color: 'muted' };
  return {
    variant: isFixedWidth ? 'code' : 'body',
    color: quoteDepth > 0 ? getQuoteColor(quoteDepth) : 'text',
  };
}

export function BlockText({ block, onLinkPress }: BlockTextProps) {
  const styles = useStyles();
  const spans = useMemo(() => splitAtLinks(block.text), [block.text]);
  const directionStyle = !block.isFixedWidth && getDirectionStyle(block.text);
  const content = (
    <Text selectable {...getAppearance(block)} style={directionStyle}>
      {spans.map(({ text, url }, index) =>
        url ? (
          <NativeText key={index} role="link" style={styles.link} onPress={() => onLinkPress(url)}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
  if (!block.isFixedWidth) return content;
  // The key resets the scroll offset when a list recycles the row.
  return <CodeScrollView key={block.key}>{content}</CodeScrollView>;
}

const useStyles = createStyles((colors) => ({
  link: { color: colors.violet, textDecorationLine: 'underline' },
}));
