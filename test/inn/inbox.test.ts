import { getDraft, type DraftContent } from '../../src/database/drafts';
import { listHeaderPage } from '../../src/database/headerLists';
import { countUnreadReplies } from '../../src/database/inbox';
import { postDraft } from '../../src/sync/postDraft';
import { DEFAULT_GROUP } from '../fakes/formatArticle';
import { DRAFT_ID, storeDraft } from '../support/draftFixtures';
import type { ServerContext } from '../support/testContext';
import { createInnContext, inn } from './support/innContext';

const UNSUBSCRIBED_GROUP = 'example.unsubscribed';

beforeAll(() => inn.addGroups([{ name: DEFAULT_GROUP }, { name: UNSUBSCRIBED_GROUP }]));

/** Returns the Message-ID of the posted article. */
async function postContent(context: ServerContext, fields: Partial<DraftContent>) {
  await storeDraft(context, fields);
  await postDraft(context.services, DRAFT_ID);
  return (await getDraft(context.database, DRAFT_ID)).messageId ?? '';
}

test.each([DEFAULT_GROUP, UNSUBSCRIBED_GROUP])(
  "another client's reply to an article in %s is in the inbox after one refresh",
  async (groupName) => {
    const user = await createInnContext({ posterEmail: `${groupName}@example.org` });
    const otherClient = await createInnContext({ posterName: 'Bo', posterEmail: 'bo@example.org' });
    await user.subscribeGroup(DEFAULT_GROUP);
    const parentId = await postContent(user, { groups: [groupName] });
    const replyId = await postContent(otherClient, { references: [parentId] });

    await user.refreshServer();

    const replies = await listHeaderPage(user.database, { kind: 'inbox', listKind: 'replies' });
    expect(replies).toMatchObject([{ messageId: replyId, fromName: 'Bo' }]);
    expect(await countUnreadReplies(user.database)).toBe(1);
  },
);
