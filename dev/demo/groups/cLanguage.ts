import { chainReplies, type DemoGroup, type DemoPost } from '../demoPost';

const castDiscussion: DemoPost[] = [
  {
    from: 'Emre',
    minutesAgo: 1620,
    quotedLineCount: 2,
    body: `Only when the pointer is suitably aligned, and even then it breaks the
aliasing rule. Copy the bytes out and the compiler will do the rest:

    uint32_t length;
    memcpy(&length, packet + 1, sizeof length);`,
    signature: 'Emre\n"It works here" is a fact about here.',
  },
  {
    from: 'Farid',
    minutesAgo: 1560,
    quotedLineCount: 2,
    body: 'A function call for four bytes, in the inner loop of a parser?',
  },
  {
    from: 'Emre',
    minutesAgo: 1500,
    quotedLineCount: 4,
    body: `Look at the assembly. With optimisation on, it is one load on machines
that allow it and four on machines that do not.`,
  },
  {
    from: 'Greta',
    minutesAgo: 1410,
    quotedLineCount: 7,
    body: `Both versions still depend on byte order. The packet is big-endian
whatever the host is, so say that:

    static uint32_t read_be32(const unsigned char *p)
    {
        return p[0] << 24 | p[1] << 16 | p[2] << 8 | p[3];
    }`,
  },
  {
    from: 'Hiro',
    minutesAgo: 900,
    quotedLineCount: 15,
    body: `Nearly. p[0] is promoted to int, and shifting 0x80 into the sign bit is
undefined. You have swapped one undefined behaviour for a rarer one.`,
  },
  {
    from: 'Greta',
    minutesAgo: 840,
    quotedLineCount: 2,
    body: 'I have had that function in my toolbox since 2009. Casting it now.',
  },
  {
    from: 'Farid',
    minutesAgo: 600,
    quotedLineCount: 4,
    body: 'Has any compiler ever produced the wrong answer for it?',
  },
  {
    from: 'Hiro',
    minutesAgo: 420,
    quotedLineCount: 6,
    body: `Widen the result to 64 bits without going through uint32_t and you get
a length of eighteen quintillion. Ask me how I spent last March.`,
  },
  {
    from: 'Farid',
    subject: 'Sanitizers on small targets (was: Is this cast well defined?)',
    minutesAgo: 300,
    quotedLineCount: 2,
    body: 'Would a sanitizer have caught it? My board has 64 KB of RAM.',
  },
  {
    from: 'Emre',
    minutesAgo: 240,
    quotedLineCount: 1,
    body: `Yes. In trap mode it needs no runtime library, only a few bytes per
check. Better still, build the parser on your desktop and fuzz it there.`,
  },
];

export const cLanguageGroup: DemoGroup = {
  name: 'comp.lang.c',
  description: 'The C language',
  threads: [
    {
      subject: 'Is this cast well defined?',
      from: 'Ana',
      minutesAgo: 1700,
      body: `I read a length field out of a packet like this:

    uint32_t length = *(uint32_t *)(packet + 1);

It works on my laptop and resets the microcontroller. Which of the two
is entitled to its opinion?`,
      replies: chainReplies(castDiscussion),
    },
    {
      subject: 'Patch: off by one in the ring buffer example',
      from: 'Greta',
      minutesAgo: 3100,
      body: `The example that gets posted here every few months cannot tell a full
buffer from an empty one. This gives up one slot to fix that.

--- a/ring.c
+++ b/ring.c
@@ -12,4 +12,4 @@
 bool ring_full(const struct ring *r)
 {
-    return r->head == r->tail;
+    return (r->head + 1) % RING_SIZE == r->tail;
 }`,
      replies: [
        {
          from: 'Hiro',
          minutesAgo: 2950,
          body: `Or let both counters run freely as unsigned and mask them on use. Then
head - tail is the fill level, and you keep the slot.`,
        },
      ],
    },
  ],
};
