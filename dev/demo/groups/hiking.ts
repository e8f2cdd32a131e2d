import iconv from 'iconv-lite';
import type { DemoGroup, DemoPost } from '../demoPost';

/** Converts a post to Big5 with no charset label, as is usual on Hong Kong servers. */
function encodeAsBig5(post: DemoPost): DemoPost {
  const encodeText = (text: string) => iconv.encode(text, 'big5').toString('latin1');
  return {
    ...post,
    encoding: 'latin1',
    subject: post.subject && encodeText(post.subject),
    from: encodeText(post.from),
    body: encodeText(post.body),
    replies: post.replies?.map(encodeAsBig5),
  };
}

const threads: DemoPost[] = [
  {
    subject: '星期六行大東山，有冇人一齊？',
    from: '陳大文 <taiman@example.org>',
    minutesAgo: 520,
    body: '芒草仲未謝，打算朝早八點喺東涌集合，由伯公坳上山。\n全程大約四個鐘，記得帶夠水同風褸。',
    replies: [
      {
        from: '小敏 <man@example.org>',
        minutesAgo: 430,
        quotedLineCount: 1,
        body: '計我一份！落山之後可以去梅窩食飯，再搭船返中環。',
      },
      {
        from: '許功 <kung@example.org>',
        minutesAgo: 260,
        quotedLineCount: 2,
        body: '山頂得八度，風好大，最好帶埋手套。',
      },
    ],
  },
  {
    subject: '新手請教：第一對行山鞋點揀？',
    from: '阿晴 <ching@example.org>',
    minutesAgo: 1900,
    body: '平時只係行龍脊呢類路線，有冇必要買高筒防水鞋？',
  },
];

export const hikingGroup: DemoGroup = {
  name: 'hk.rec.hiking',
  description: 'Hong Kong trails, in Big5',
  threads: threads.map(encodeAsBig5),
};
