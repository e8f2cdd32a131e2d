import type { ArticleKey } from '../../database/bodies';
import { findSentDraft, listUnsentDrafts, type Draft } from '../../database/drafts';
import { listModeratedGroups, type GroupNames } from '../../database/moderatedGroups';
import { baseApi, createDatabaseQuery, createServicesQuery } from '../../store/baseApi';

const draftsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listUnsentDrafts: build.query<Draft[], void>({
      queryFn: createDatabaseQuery(listUnsentDrafts),
      providesTags: ['Draft'],
    }),
    hasSentDraft: build.query<boolean, ArticleKey>({
      queryFn: createDatabaseQuery(
        async (sql, key) => (await findSentDraft(sql, key)) !== undefined,
      ),
      providesTags: ['Draft'],
    }),
    getDraftImageUri: build.query<string | null, string>({
      queryFn: createServicesQuery(({ adapters }, path) => adapters.documentFiles.getFileUri(path)),
    }),
    listModeratedGroups: build.query<string[], GroupNames>({
      queryFn: createDatabaseQuery(listModeratedGroups),
      providesTags: ['GroupInfo'],
    }),
  }),
});

export const {
  useListUnsentDraftsQuery,
  useHasSentDraftQuery,
  useGetDraftImageUriQuery,
  useListModeratedGroupsQuery,
} = draftsApi;
