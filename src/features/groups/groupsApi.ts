import {
  getSubscription,
  listSubscriptions,
  type Subscription,
} from '../../database/subscriptions';
import { baseApi, createDatabaseQuery } from '../../store/baseApi';
import { createResultHook } from '../../store/resultHooks';

const groupsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listSubscriptions: build.query<Subscription[], string>({
      queryFn: createDatabaseQuery(listSubscriptions),
      providesTags: ['Subscription', 'Count'],
    }),
    getSubscription: build.query<Subscription, number>({
      queryFn: createDatabaseQuery(getSubscription),
      providesTags: ['Subscription', 'Count'],
    }),
  }),
});

export const useListSubscriptionsQuery = createResultHook(groupsApi.useListSubscriptionsQuery);
export const useGetSubscriptionQuery = createResultHook(groupsApi.useGetSubscriptionQuery);
