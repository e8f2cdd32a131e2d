import { router } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { useShowDialog } from '../../ui/Dialog';
import { showToast, showToastWhilePending } from '../../ui/Toast';
import { useRunAction } from '../errors/useRunAction';
import { getThreadListHref, openGroupBrowser, openMessage, openServerForm } from '../shell/routes';
import { resolveNewsUrl, type LinkDestination, type LinkPrompts } from './linkActions';
import { parseNewsUrl } from './parseNewsUrl';

// Any other scheme could start a call, or pass a stranger's input to another app.
const EXTERNAL_URL = /^(?:https?:\/\/|mailto:)/i;

function createLinkPrompts(showDialog: ReturnType<typeof useShowDialog>): LinkPrompts {
  return {
    async confirmSubstituteServer({ host }, server) {
      const choice = await showDialog({
        title: 'Link to another server',
        message: `${host} is not one of your servers. ${server.name} may carry the same group.`,
        choices: [{ label: 'Use this server' }, { label: 'Add server', variant: 'secondary' }],
      });
      if (choice === 'Add server') openServerForm();
      return choice === 'Use this server';
    },
    async confirmSubscription(groupName, server) {
      const choice = await showDialog({
        title: `Subscribe to ${groupName}?`,
        message: `The link leads to a group that you do not read on ${server.name}.`,
        choices: [{ label: 'Subscribe' }],
      });
      return choice !== null;
    },
    reportDelay: (request) => showToastWhilePending('Opening link…', request),
  };
}

function openDestination(destination: LinkDestination): void {
  switch (destination.kind) {
    case 'message':
      return openMessage(destination.headerId);
    case 'threadList':
      return router.push(getThreadListHref(destination.subscriptionId));
    case 'groupBrowser':
      return openGroupBrowser(destination.serverId);
  }
}

function showLinkFailure(message: string): void {
  showToast({ kind: 'error', title: 'Cannot open this link', message });
}

/** Returns a stable function that opens a link found in an article of the server `serverId`. */
export function useOpenLink(serverId: string) {
  const { sharing } = useAdapters();
  const runAction = useRunAction();
  const showDialog = useShowDialog();
  const isResolvingRef = useRef(false);

  return useCallback(
    async (url: string): Promise<void> => {
      if (EXTERNAL_URL.test(url)) {
        // Android matches schemes case-sensitively.
        return sharing
          .openUrl(url.replace(EXTERNAL_URL, (scheme) => scheme.toLowerCase()))
          .catch(() => showLinkFailure('No app on this phone opens it.'));
      }
      const newsUrl = parseNewsUrl(url);
      if (!newsUrl) return showLinkFailure('Bobbin opens web, e-mail and news links.');
      if (isResolvingRef.current) return;
      isResolvingRef.current = true;
      const prompts = createLinkPrompts(showDialog);
      const destination = await runAction(resolveNewsUrl(serverId, newsUrl, prompts));
      isResolvingRef.current = false;
      if (destination) openDestination(destination);
    },
    [runAction, serverId, sharing, showDialog],
  );
}
