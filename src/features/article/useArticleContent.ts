import { listStoredMessageIds } from '../../database/bodies';
import type { DecodedArticle } from '../../mime/decodeArticle';
import { getPlainText } from '../../mime/getPlainText';
import { baseApi, createServicesQuery } from '../../store/baseApi';
import { getAttachmentDirectory } from '../../sync/filePaths';
import { readArticle, type ArticleLocator } from '../../sync/readArticle';
import type { Services } from '../../sync/services';
import { getBodyTag } from '../headers/bodyActions';
import { exceedsHtmlLimits } from '../html/exceedsHtmlLimits';
import { storeAttachments, type Attachment } from './attachments';

/** A decoded article without bytes: each attachment refers to a file. */
export interface ArticleContent extends Omit<
  DecodedArticle,
  'textPart' | 'htmlPart' | 'attachments'
> {
  bodyId: number;
  forcedCharset: string | null;
  /** The text part, or the text of the HTML when the article has no text part. */
  text: string;
  /** Unsanitised. Null unless HTML is the article's only text and can be rendered. */
  html: string | null;
  /** True when `text` stands in for HTML that exceeds the rendering limits. */
  isHtmlOversized: boolean;
  attachments: Attachment[];
}

async function readArticleContent(
  { adapters, database }: Services,
  locator: ArticleLocator,
): Promise<ArticleContent | null> {
  const storedArticle = await readArticle(database, locator);
  if (!storedArticle) return null;
  const { body, article } = storedArticle;
  const { textPart, htmlPart, attachments, ...headerFields } = article;
  const html = textPart === '' && htmlPart ? htmlPart : null;
  const isHtmlOversized = html !== null && exceedsHtmlLimits(html);
  const directory = getAttachmentDirectory(locator.serverId, body.id);
  const storedAttachments = await storeAttachments(adapters.cacheFiles, directory, attachments);
  if (attachments.length > 0) {
    // The body may have been deleted while its files were being written.
    const storedIds = await listStoredMessageIds(database, locator.serverId, [locator.messageId]);
    if (storedIds.length === 0) await adapters.cacheFiles.deleteDirectory(directory);
  }
  return {
    ...headerFields,
    bodyId: body.id,
    forcedCharset: body.forcedCharset,
    text: getPlainText(article),
    html: isHtmlOversized ? null : html,
    isHtmlOversized,
    attachments: storedAttachments,
  };
}

const { useGetArticleContentQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getArticleContent: build.query<ArticleContent | null, ArticleLocator>({
      queryFn: createServicesQuery(readArticleContent),
      providesTags: (_result, _error, { messageId }) => [getBodyTag(messageId)],
    }),
  }),
});

/** `content` is undefined while it is being read, and null when no body is stored. */
export function useArticleContent(
  { serverId, subscriptionId, messageId }: ArticleLocator,
  options?: { skip: boolean },
) {
  const { currentData, error } = useGetArticleContentQuery(
    { serverId, subscriptionId, messageId },
    options,
  );
  return { content: currentData, error };
}
