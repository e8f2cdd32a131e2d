import { baseApi, createDatabaseQuery } from '../../store/baseApi';
import { readArticle, type ArticleLocator } from '../../sync/readArticle';
import { getBodyTag } from '../headers/bodyActions';
import type { ListView } from '../threads/listView';
import { getReadingOrder, type ReadingOrder } from './readingOrder';

const messageApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // No tags: the order stays as it was when the message was opened.
    getReadingOrder: build.query<ReadingOrder, { headerId: number; view: ListView }>({
      queryFn: createDatabaseQuery(getReadingOrder),
    }),
    getArticleText: build.query<string | null, ArticleLocator>({
      queryFn: createDatabaseQuery(
        async (sql, locator) => (await readArticle(sql, locator))?.article.textPart ?? null,
      ),
      providesTags: (_result, _error, { messageId }) => [getBodyTag(messageId)],
    }),
  }),
});

export const { useGetReadingOrderQuery, useGetArticleTextQuery } = messageApi;
