import { createHeaderDecoder } from '../database/headerText';
import type { NewHeader } from '../database/insertHeaderRows';
import { getEffectiveCharset, type Subscription } from '../database/subscriptions';
import { parseDate } from '../mime/parseDate';
import { parseReferences } from '../mime/parseReferences';
import type { Overview } from '../nntp/parseOverviewLine';

export function decodeOverviews(subscription: Subscription, overviews: Overview[]): NewHeader[] {
  const decodeFields = createHeaderDecoder(getEffectiveCharset(subscription));
  const fetchedAt = Date.now();
  return overviews.map((overview) => {
    const text = decodeFields(overview.subject, overview.from);
    return {
      subscriptionId: subscription.id,
      articleNumber: overview.articleNumber,
      messageId: overview.messageId,
      subject: text.subject,
      references: parseReferences(overview.references),
      // A date in the future would pin its thread to the top of the list.
      date: Math.min(parseDate(overview.date) ?? fetchedAt, fetchedAt),
      byteCount: overview.byteCount,
      lineCount: overview.lineCount,
      groupCount: overview.groupCount,
      text,
    };
  });
}
