import { getDatabaseUsage, type DatabaseUsage } from '../../database/databaseSpace';
import { baseApi, createServicesQuery } from '../../store/baseApi';
import type { Services } from '../../sync/services';

export interface StorageUsage extends DatabaseUsage {
  cacheFileBytes: number;
  documentFileBytes: number;
}

async function getStorageUsage({ database, adapters }: Services): Promise<StorageUsage> {
  return {
    ...(await getDatabaseUsage(database)),
    cacheFileBytes: await adapters.cacheFiles.getTotalSize(),
    documentFileBytes: await adapters.documentFiles.getTotalSize(),
  };
}

const storageApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStorageUsage: build.query<StorageUsage, void>({
      queryFn: createServicesQuery(getStorageUsage),
      // With 'Count', each batch of a running download would traverse the directories again.
      providesTags: ['Header', 'Draft'],
    }),
  }),
});

export const { useGetStorageUsageQuery } = storageApi;
