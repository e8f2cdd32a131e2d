import type { DemoPost } from '../demoPost';
import { formatUuencodedFile, formatYencFile } from './encodeFiles';
import { jupiterPng, saturnPng, sunsetPng } from './images';
import { createFilePart, createMultipart, createTextPart } from './mimeParts';

const NEWSLETTER_HTML = `<html><body>
<h2>Open night at the observatory</h2>
<p>Our club newsletter goes out as <b>HTML only</b>. Does it survive in your reader?</p>
<p><img src="cid:saturn.png@example.org" alt="Saturn and its rings"></p>
<ul>
<li>Gates open at 19:30</li>
<li>Saturn in the <i>big</i> refractor from 20:00</li>
<li>Bring a red torch and a warm coat</li>
</ul>
<blockquote>If it rains, the talk moves to the library.</blockquote>
<p>See the <a href="https://example.org/open-night">full programme</a>.</p>
<p>The banner below is on our web server, so a careful reader will not load it.</p>
<p><img src="https://example.org/banner.png" alt="Club banner"></p>
</body></html>`;

const NEWSRC_TEXT = `news.software.readers: 1-12,15
sci.astro.amateur: 1-4
comp.lang.c! 1-20
`;

export const attachmentPosts: DemoPost[] = [
  {
    id: 'formats.images',
    subject: 'Three pictures in one message',
    from: 'Chidi',
    minutesAgo: 25,
    ...createMultipart('mixed', [
      createTextPart(`One evening on the hill, in order: waiting for dark, then Saturn, then
Jupiter with all four moons. They should appear below this text.`),
      createFilePart('sunset.png', 'image/png', sunsetPng),
      createFilePart('saturn.png', 'image/png', saturnPng),
      createFilePart('jupiter.png', 'application/octet-stream', jupiterPng),
    ]),
  },
  {
    id: 'formats.html',
    subject: 'HTML only: our club newsletter',
    from: 'Dagny',
    minutesAgo: 70,
    ...createMultipart('related', [
      createTextPart(NEWSLETTER_HTML, 'html'),
      createFilePart('saturn.png', 'image/png', saturnPng),
    ]),
  },
  {
    id: 'formats.alternative',
    subject: 'My mail program sends everything twice',
    from: 'Emre',
    minutesAgo: 410,
    ...createMultipart('alternative', [
      createTextPart(`It writes each message once as plain text and once as HTML, and leaves
the choice to you. You are reading the *plain* one.`),
      createTextPart(
        `<p>It writes each message once as plain text and once as HTML, and leaves
the choice to you. You are reading the <b>HTML</b> one.</p>`,
        'html',
      ),
    ]),
  },
  {
    id: 'formats.uuencode',
    subject: 'Does anything still read uuencode?',
    from: 'Bo',
    minutesAgo: 640,
    body: `I found my posting script from 1994 and it still runs. Here is Saturn,
sent the way we did it before MIME.

${formatUuencodedFile('saturn.png', saturnPng)}
If you got a wall of capital Ms instead, the answer is no.`,
  },
  {
    id: 'formats.yenc',
    subject: 'A sunset in yEnc',
    from: 'Ana',
    minutesAgo: 820,
    encoding: 'latin1',
    body: `The view from the ridge last night. yEnc adds about two per cent to
the size, where base64 adds a third.

${formatYencFile('sunset.png', sunsetPng)}`,
  },
  {
    id: 'formats.file',
    subject: 'Moving between readers: my .newsrc attached',
    from: 'Bo',
    minutesAgo: 1500,
    ...createMultipart('mixed', [
      createTextPart(`This one small file is all that you need to take with you. A colon
means subscribed, and the numbers are the messages that you have read.`),
      createFilePart('newsrc.txt', 'text/plain', Buffer.from(NEWSRC_TEXT)),
    ]),
  },
  {
    id: 'formats.damaged',
    subject: 'A picture that was damaged on the way',
    from: 'Emre',
    minutesAgo: 2100,
    ...createMultipart('mixed', [
      createTextPart(`Our gateway cuts long attachments short. You should still be able to
read this, even though most of the picture is gone.`),
      createFilePart('saturn.png', 'image/png', saturnPng.subarray(0, 2000)),
    ]),
  },
];
