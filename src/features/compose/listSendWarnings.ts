import type { DraftContent } from '../../database/drafts';
import { isOnlyQuotation } from './replyText';

const MAX_CUSTOMARY_GROUP_COUNT = 3;

/** Returns the questions that the user must confirm before `draft` is sent. */
export function listSendWarnings({ groups, body }: DraftContent) {
  return [
    isOnlyQuotation(body) && {
      title: 'Send only quoted text?',
      message: 'You have not added any words of your own.',
    },
    groups.length > MAX_CUSTOMARY_GROUP_COUNT && {
      title: `Post to ${groups.length} groups?`,
      message:
        'Many readers and servers filter out wide crossposts. Followup-To, under More, keeps the replies in one group.',
    },
  ].filter((warning) => warning !== false);
}
