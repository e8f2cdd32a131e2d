import { chainReplies, type DemoGroup } from '../demoPost';

export const folkloreGroup: DemoGroup = {
  name: 'alt.folklore.computers',
  description: 'Stories of early machines',
  threads: [
    {
      subject: 'The machine that crashed at high tide',
      from: 'Maud',
      minutesAgo: 4400,
      body: `In 1979 I looked after a minicomputer in a harbour office. It fell over
about twice a day, fifty minutes later each day, and it took us a
shamefully long time to hold the crash log next to the tide table that
hung on the same wall.

The earth rod stood in the quay. At high water it shared the sea with a
dockyard's welding set.`,
      signature: 'Maud\nRetired, but still counts from zero',
      replies: chainReplies([
        { from: 'Lev', minutesAgo: 4200, quotedLineCount: 2, body: 'What did field service say?' },
        {
          from: 'Maud',
          minutesAgo: 4100,
          quotedLineCount: 4,
          body: `They swapped the memory boards three times. The engineer came on the
ferry, which only ran at low water, so he never once saw it fail.`,
        },
        {
          from: 'Bo',
          minutesAgo: 700,
          quotedLineCount: 7,
          body: 'Closed as "could not reproduce", then. Some things are eternal.',
        },
      ]),
    },
    {
      subject: 'Why we drew a diagonal line across the card deck',
      from: 'Lev',
      minutesAgo: 190,
      body: `A student found a box of my punched cards and asked about the felt-tip
stripe on the edge. I dropped the box on the floor and told her that she
would now find out. She had them sorted by eye in ten minutes.

We had a rhyme for it:

    Stripe your deck and band it tight,
    Number cards by tens,
    Or you will sort them half the night
    And lose your only friends.`,
    },
    {
      subject: 'EARN $$$ FROM HOME WITH ONE SIMPLE TRICK',
      from: 'Best Offers <offers@example.org>',
      group: 'alt.folklore.computers,comp.lang.c,rec.food.sourdough,rec.woodworking',
      minutesAgo: 7200,
      body: `Dear friend, I am writing to you and to three other newsgroups about a
unique personal opportunity.`,
      replies: [
        {
          from: 'Lev',
          minutesAgo: 7100,
          quotedLineCount: 2,
          body: 'I first received this offer in 1994. It is on topic here at last.',
        },
      ],
    },
  ],
};

export const risksGroup: DemoGroup = {
  name: 'comp.risks',
  description: 'Risks of computing',
  status: 'm',
  threads: [
    {
      subject: 'Door locks, leap days and a single point of failure',
      from: 'Noor',
      minutesAgo: 2700,
      body: `Our building's badge readers ask a server whether to open. The server is
in a room with a badge reader. You can write the rest yourselves, but
you may not guess that the emergency key was in a safe whose code was
kept in the password manager, on the server.`,
    },
  ],
};

const TEST_POST_COUNT = 650;

/** Holds more articles than one fetch takes, so that Load older messages appears. */
export const testGroup: DemoGroup = {
  name: 'alt.test',
  description: 'Try out posting here',
  threads: Array.from({ length: TEST_POST_COUNT }, (_, index) => ({
    subject: `Hourly propagation check ${index + 1}`,
    from: 'Monitor',
    minutesAgo: (TEST_POST_COUNT - index) * 60,
    body: 'If you can read this, the feed is working.',
  })),
};
