import {
  previewKillFileRule,
  type KillFileCriteria,
  type KillFilePreview,
} from '../../database/killFileMatching';
import {
  listKillFileRules,
  listKillFileScopes,
  type KillFileRule,
  type KillFileScope,
} from '../../database/killFileRules';
import { baseApi, createDatabaseQuery, createScanQuery } from '../../store/baseApi';

interface KillFile {
  rules: KillFileRule[];
  scopes: KillFileScope[];
}

const killFileApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getKillFile: build.query<KillFile, void>({
      queryFn: createDatabaseQuery(async (sql) => ({
        rules: await listKillFileRules(sql),
        scopes: await listKillFileScopes(sql),
      })),
      providesTags: ['KillFileRule', 'Subscription'],
    }),
    previewKillFileRule: build.query<KillFilePreview, KillFileCriteria>({
      queryFn: createScanQuery(previewKillFileRule),
      providesTags: ['Header'],
    }),
  }),
});

export const { useGetKillFileQuery, usePreviewKillFileRuleQuery } = killFileApi;
