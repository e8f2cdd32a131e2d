import { baseApi, createDatabaseQuery } from '../../store/baseApi';
import { getBodyTag } from '../headers/bodyActions';
import type { ListView } from '../threads/listView';
import { findParent, type Parent } from './findParent';
import { readArticleSource, type SourceRequest } from './readArticleSource';
import { getReadingOrder, type ReadingOrder } from './readingOrder';

const messageApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // No tags: the order stays as it was when the message was opened.
    getReadingOrder: build.query<ReadingOrder, { headerId: number; view: ListView }>({
      queryFn: createDatabaseQuery(getReadingOrder),
    }),
    getParent: build.query<Parent | null, number>({
      queryFn: createDatabaseQuery(findParent),
      providesTags: ['Header'],
    }),
    getArticleSource: build.query<string | null, SourceRequest>({
      queryFn: createDatabaseQuery(readArticleSource),
      providesTags: (_result, _error, { messageId }) => [getBodyTag(messageId)],
    }),
  }),
});

export const { useGetReadingOrderQuery, useGetParentQuery, useGetArticleSourceQuery } = messageApi;
