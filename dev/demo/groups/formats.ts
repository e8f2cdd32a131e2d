import type { DemoGroup, DemoPost } from '../demoPost';
import { attachmentPosts } from '../formats/attachmentPosts';
import { charsetPosts } from '../formats/charsetPosts';

const LONG_ARTICLE_LINE_COUNT = 10_000;
const FLOWED_HEADERS = { 'Content-Type': 'text/plain; charset=utf-8; format=flowed' };

function formatLongBody(): string {
  const introduction = ['Here is the whole log. Does your reader reach the end?', ''];
  const logLineCount = LONG_ARTICLE_LINE_COUNT - introduction.length;
  const logLines = Array.from({ length: logLineCount }, (_value, index) => {
    const lineNumber = String(introduction.length + index + 1).padStart(5, '0');
    return `${lineNumber}  fetched  ${1000 + ((index * 7919) % 9000)} bytes  ok`;
  });
  return [...introduction, ...logLines].join('\n');
}

const textPosts: DemoPost[] = [
  {
    id: 'formats.flowed',
    subject: 'Why format=flowed suits a phone',
    from: 'Dagny',
    minutesAgo: 150,
    headers: FLOWED_HEADERS,
    body: [
      'A line that ends in a space is not really over. An old reader shows ',
      'tidy lines of 72 columns, and a new one joins them and wraps the ',
      'paragraph to fit whatever screen you are holding.',
      '',
      'Lines without that space',
      'stay as they were typed.',
    ].join('\n'),
    signature: 'Dagny',
    replies: [
      {
        from: 'Bo',
        minutesAgo: 120,
        headers: FLOWED_HEADERS,
        quotedLineCount: 6,
        body: 'It works inside quotes too, which is where hard line breaks do the \nmost harm.',
      },
    ],
  },
  {
    id: 'formats.quoted-printable',
    subject: '=?iso-8859-15?Q?Quoted-printable_at_the_caf=E9?=',
    from: '=?iso-8859-15?Q?Zo=E9_Lef=E8vre?= <zoe@example.org>',
    minutesAgo: 520,
    headers: {
      'Content-Type': 'text/plain; charset=iso-8859-15',
      'Content-Transfer-Encoding': 'quoted-printable',
    },
    body: `A caf=E9 cr=E8me and a cr=EApe came to 7 =A4 this morning. If that sen=
tence has three accents, a euro sign and no stray equals signs, your re=
ader is doing its job.`,
  },
  {
    id: 'formats.rot13',
    subject: 'ROT13 for spoilers: a riddle',
    from: 'Chidi',
    minutesAgo: 1700,
    body: `What holds a very long thread and never loses its place? Choose ROT13
from the menu when you give up.

N oboova, bs pbhefr.`,
  },
  {
    id: 'formats.links',
    subject: 'Linking to another message',
    from: 'Ana',
    minutesAgo: 1850,
    body: `A link can point at a message. This is Dagny on flowed text:
<news:formats.flowed@example.org>

It can also point at a whole group:
<news:sci.astro.amateur>

Web links such as https://example.org/readers open in the browser.`,
  },
  {
    id: 'formats.followup-to',
    subject: 'Which reader do you use at the telescope?',
    from: 'Emre',
    minutesAgo: 2400,
    group: 'news.software.readers,alt.usenet.offline-reader',
    headers: {
      'Followup-To': 'news.software.readers',
      'Reply-To': 'Emre at home <emre.home@example.org>',
    },
    body: `There is no signal on our hill, so it has to work offline. I have asked
in two groups, with replies going to news.software.readers only.`,
  },
  {
    id: 'formats.long',
    subject: 'A 10,000-line log',
    from: 'Jonas',
    minutesAgo: 2900,
    body: formatLongBody(),
  },
];

export const formatsGroup: DemoGroup = {
  name: 'news.software.readers',
  description: 'Newsreader software',
  threads: [...textPosts, ...charsetPosts, ...attachmentPosts],
};
