import {
  getSubscription,
  listSubscriptions,
  type Subscription,
} from '../../database/subscriptions';
import { baseApi, createDatabaseQuery } from '../../store/baseApi';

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

export const { useListSubscriptionsQuery, useGetSubscriptionQuery } = groupsApi;
