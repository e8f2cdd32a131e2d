import type { DemoGroup, DemoPost } from '../demoPost';
import { attachJupiterImage } from '../formats/attachJupiterImage';

const coolingAdvice: DemoPost = {
  from: 'Chidi',
  minutesAgo: 87,
  quotedLineCount: 5,
  body: `Give it forty. Warm air in the tube smears the belts long before the
optics do. This is mine from Thursday, same telescope:`,
  wrapText: attachJupiterImage,
  signature: 'Chidi · 130/650 on a plywood mount',
  replies: [
    {
      from: 'Bo',
      minutesAgo: 39,
      quotedLineCount: 9,
      body: 'A small fan behind the mirror halves that.',
    },
  ],
};

const jupiterThread: DemoPost = {
  subject: 'Jupiter through a 130 mm Newtonian',
  from: 'Ana',
  minutesAgo: 1300,
  body: `First clear night with the new telescope. The moons are sharp, but
all I get of the planet is a bright white disc.`,
  replies: [
    {
      from: 'Bo',
      minutesAgo: 1190,
      quotedLineCount: 1,
      body: 'Did the mirror have time to cool?',
      replies: [
        {
          from: 'Ana',
          minutesAgo: 109,
          quotedLineCount: 3,
          body: 'About ten minutes. Is that too short?',
          replies: [coolingAdvice],
        },
      ],
    },
    {
      from: 'Dagny',
      minutesAgo: 11,
      quotedLineCount: 2,
      body: `Part of it is plain glare. Your eye is adapted to the dark and the
planet is lit like a beach at noon. Try at dusk, while the sky is still
blue, and the two main belts should stand out at 130x.`,
    },
  ],
};

export const astronomyGroup: DemoGroup = {
  name: 'sci.astro.amateur',
  description: 'Telescopes and observing',
  threads: [
    jupiterThread,
    {
      subject: '今晚西貢觀星有人去嗎？',
      from: '陳大文 <taiman@example.org>',
      minutesAgo: 206,
      headers: { 'Content-Type': 'text/plain; charset=UTF-8' },
      body: '天文台話今晚天晴，月亮凌晨先出。我九點到東壩，會帶一支八吋鏡。',
    },
    {
      subject: 'Collimation without a laser',
      from: 'Bo',
      minutesAgo: 5600,
      body: `A film canister with a pinhole in its lid gets you most of the way. For
the rest, defocus on a bright star and turn the screws until the shadow
of the secondary sits in the middle of the rings.`,
    },
    {
      subject: 'Quadrantids report',
      from: 'Noor',
      minutesAgo: 7300,
      body: `Sixty-one meteors in two hours from a frozen allotment, and one fireball
that cast a shadow. The flask gave out before the sky did.`,
    },
    {
      subject: 'Dew heater from a USB power bank: how many watts are enough?',
      from: 'Emre',
      minutesAgo: 61,
      body: `My 80 mm refractor fogs over by midnight. The strap I found draws 10 W,
which would empty the power bank in three hours. Can I run it lower?`,
      replies: [
        {
          from: 'Dagny',
          minutesAgo: 42,
          quotedLineCount: 2,
          body: `Much lower. The glass only has to stay a degree above the dew point,
and 2 W does that for mine. Switch it on before the dew arrives.`,
        },
      ],
    },
  ],
};
