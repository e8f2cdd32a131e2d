import type { DemoGroup } from '../demoPost';

/** Groups without articles. */
export const quietGroups: DemoGroup[] = [
  { name: 'alt.astronomy', description: 'The sky, informally' },
  { name: 'alt.usage.english', description: 'Grammar and word use' },
  { name: 'comp.arch', description: 'Computer architecture' },
  { name: 'comp.compilers', description: 'Compiler construction', status: 'm' },
  { name: 'comp.editors', description: 'Text editors' },
  { name: 'de.sci.astronomie', description: 'Sterne und Planeten' },
  { name: 'news.announce.important', description: 'Notices for everyone', status: 'n' },
  { name: 'rec.bicycles.tech', description: 'Repairs and parts' },
  { name: 'rec.gardens', description: 'Plants and plots' },
  { name: 'sci.astro.research', description: 'Research in astronomy', status: 'm' },
  { name: 'uk.railway', description: 'Trains in Britain' },
  { name: 'uk.sci.astronomy', description: 'Observing under British cloud', status: 'n' },
].map((group) => ({ ...group, threads: [] }));
