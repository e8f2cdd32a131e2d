import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { useTheme } from '../../ui/theme';
import { shareAttachment } from '../article/attachmentActions';
import { isInlineImage, type Attachment, type ImageAttachment } from '../article/attachments';
import { useRunAction } from '../errors/useRunAction';
import { ImageViewer } from '../imageViewer/ImageViewer';
import { buildHtmlBody } from './buildHtmlBody';
import { formatHtmlDocument } from './formatHtmlDocument';
import { useImageDataUrls } from './useImageDataUrls';

interface HtmlArticleProps {
  /** Unsanitised, and already checked with exceedsHtmlLimits. */
  html: string;
  attachments: Attachment[];
  onLinkPress(url: string): void;
}

/**
 * Shows a stranger's HTML behind three independent layers: the sanitiser's allow-list, the
 * document's Content Security Policy, and a view that runs no script and never navigates.
 */
export function HtmlArticle({ html, attachments, onLinkPress }: HtmlArticleProps) {
  const { HtmlView } = useAdapters();
  const { scheme, colors, textScale } = useTheme();
  const fontScale = useWindowDimensions().fontScale * textScale;
  const runAction = useRunAction();
  const [viewedImage, setViewedImage] = useState<ImageAttachment | null>(null);
  const dataUrls = useImageDataUrls(attachments);
  const body = useMemo(
    () => dataUrls && buildHtmlBody(html, attachments, dataUrls),
    [html, attachments, dataUrls],
  );
  if (!body) return null;

  function openLinkTarget(opaqueUrl: string) {
    const target = body?.linkTargets.get(opaqueUrl);
    if (!target) return;
    if (target.kind === 'url') onLinkPress(target.url);
    else if (isInlineImage(target.attachment)) setViewedImage(target.attachment);
    else void runAction(shareAttachment(target.attachment));
  }

  return (
    <>
      <HtmlView
        html={formatHtmlDocument(body.markup, { scheme, colors, fontScale })}
        onLinkPress={openLinkTarget}
      />
      {viewedImage && (
        <ImageViewer
          images={attachments.filter(isInlineImage)}
          initialImage={viewedImage}
          onClose={() => setViewedImage(null)}
        />
      )}
    </>
  );
}
