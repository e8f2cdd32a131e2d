import type { ArticleFields } from '../fakes/formatArticle';
import { fillField, pressButton, renderApp, renderThreadList } from './renderApp';
import { createGroupContext, type ServerContext } from './testContext';

/** Opens Compose from the thread list and types a subject and a body. */
export async function composeMessage(context: ServerContext & { subscriptionId: number }) {
  await renderThreadList(context);
  await pressButton('Compose');
  await fillField('Subject', 'Typed subject');
  await fillField('Message', 'Typed body');
}

/** Opens Compose for a reply without opening the parent first. */
export async function renderReply(context: ServerContext, articleId: string) {
  await renderApp(context, `/compose?parentHeaderId=${(await context.getHeader(articleId)).id}`);
}

/** Opens Compose for a reply to an article that has `fields`. */
export async function composeReply(fields: Omit<ArticleFields, 'id'> = {}) {
  const context = await createGroupContext([{ id: 'a', ...fields }]);
  await renderReply(context, 'a');
  return context;
}
