import { listHeaderPage } from '../../database/headerLists';
import type { ArticleHeader } from '../../database/headers';
import {
  countUnreadReplies,
  listSentDrafts,
  type InboxListKind,
  type SentDraft,
} from '../../database/inbox';
import { FIRST_PAGE_CURSOR, PAGE_SIZE, type PageCursor } from '../../database/paging';
import { getPlainText } from '../../mime/getPlainText';
import { baseApi, createDatabaseQuery } from '../../store/baseApi';
import { createResultHook } from '../../store/resultHooks';
import { readArticle, type ArticleLocator } from '../../sync/readArticle';
import { getBodyTag } from '../headers/bodyActions';
import { createExcerpt } from './createExcerpt';

const inboxApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // A flag change on another screen can add a row, so these pages are refetched, not patched.
    listInboxHeaders: build.infiniteQuery<ArticleHeader[], InboxListKind, PageCursor>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE_CURSOR,
        getNextPageParam: (page) => page[PAGE_SIZE - 1],
      },
      queryFn: createDatabaseQuery((sql, { queryArg: listKind, pageParam }) =>
        listHeaderPage(sql, { kind: 'inbox', listKind }, pageParam),
      ),
      providesTags: ['Server', 'Header', 'Count'],
    }),
    countUnreadReplies: build.query<number, void>({
      queryFn: createDatabaseQuery(countUnreadReplies),
      providesTags: ['Server', 'Header', 'Count'],
    }),
    listSentDrafts: build.query<SentDraft[], void>({
      queryFn: createDatabaseQuery(listSentDrafts),
      providesTags: ['Server', 'Subscription', 'Header', 'Draft'],
    }),
    getExcerpt: build.query<string, ArticleLocator & { searchText?: string }>({
      queryFn: createDatabaseQuery(async (sql, { searchText, ...locator }) => {
        const result = await readArticle(sql, locator);
        return result ? createExcerpt(getPlainText(result.article), searchText) : '';
      }),
      providesTags: (_result, _error, { messageId }) => [getBodyTag(messageId)],
    }),
  }),
});

export const { useListInboxHeadersInfiniteQuery, useListSentDraftsQuery, useGetExcerptQuery } =
  inboxApi;
export const useCountUnreadRepliesQuery = createResultHook(inboxApi.useCountUnreadRepliesQuery);
