import type { Sql } from '../../database/Database';
import { listHeadersById, type ArticleHeader } from '../../database/headers';
import { baseApi, createDatabaseQuery } from '../../store/baseApi';

/** Keeps the order of `headerIds`, and leaves out a header deleted since the search. */
async function listResultHeaders(sql: Sql, headerIds: number[]): Promise<ArticleHeader[]> {
  const headers = await listHeadersById(sql, headerIds);
  const headersById = new Map(headers.map((header) => [header.id, header]));
  return headerIds.flatMap((id) => headersById.get(id) ?? []);
}

const searchApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listResultHeaders: build.query<ArticleHeader[], number[]>({
      queryFn: createDatabaseQuery(listResultHeaders),
      providesTags: ['Header', 'Count'],
    }),
  }),
});

export const { useListResultHeadersQuery } = searchApi;
