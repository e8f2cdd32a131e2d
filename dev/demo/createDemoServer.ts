import { FakeNntpServer } from '../../test/fakes/FakeNntpServer';
import { formatArticle } from '../../test/fakes/formatArticle';
import { createDemoArticles, type DemoGroup } from './demoPost';
import { astronomyGroup } from './groups/astronomy';
import { cLanguageGroup } from './groups/cLanguage';
import { folkloreGroup, risksGroup, testGroup } from './groups/computing';
import { sourdoughGroup, woodworkingGroup } from './groups/crafts';
import { formatsGroup } from './groups/formats';
import { hikingGroup } from './groups/hiking';
import { quietGroups } from './groups/quietGroups';

const DEMO_GROUPS: DemoGroup[] = [
  astronomyGroup,
  cLanguageGroup,
  folkloreGroup,
  formatsGroup,
  hikingGroup,
  risksGroup,
  sourdoughGroup,
  testGroup,
  woodworkingGroup,
  ...quietGroups,
];

/** The fake server, filled with fictional discussions whose dates are relative to now. */
export function createDemoServer(): FakeNntpServer {
  const server = new FakeNntpServer();
  for (const { name, description, status = 'y' } of DEMO_GROUPS) {
    server.spool.addGroup(name, { description, status });
  }
  const articles = DEMO_GROUPS.flatMap(({ name, threads }) =>
    threads.flatMap((post, index) => createDemoArticles(post, name, `${name}.${index + 1}`)),
  );
  for (const article of articles.sort((first, second) => first.date - second.date)) {
    server.spool.addArticle(formatArticle(article));
  }
  return server;
}
