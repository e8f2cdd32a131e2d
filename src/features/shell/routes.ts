import { router } from 'expo-router';
import type { ListView } from '../threads/listView';

export function openServerForm(serverId?: string): void {
  router.push({ pathname: '/server-form', params: serverId ? { serverId } : {} });
}

export function openGroups(serverId: string): void {
  router.push(`/server/${serverId}`);
}

export function openGroupBrowser(serverId: string): void {
  router.push(`/browse/${serverId}`);
}

export function getThreadListHref(subscriptionId: number): string {
  return `/group/${subscriptionId}`;
}

/** Previous and next follow the list that `view` selects; by default, every thread of the group. */
export function getMessageHref(headerId: number, view?: Partial<ListView>) {
  return { pathname: '/message/[headerId]', params: { headerId, ...view } };
}

export function openMessage(headerId: number): void {
  router.push(getMessageHref(headerId));
}

export function openCompose(
  params: { subscriptionId: number } | { parentHeaderId: number } | { draftId: string },
): void {
  router.push({ pathname: '/compose', params });
}

/** Opens the thread that contains `headerId` on one scroll. */
export function openConversation(headerId: number): void {
  router.push(`/conversation/${headerId}`);
}

export function openKillFileRules(): void {
  router.push('/mute-rules');
}
