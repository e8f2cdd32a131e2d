import { chainReplies, type DemoGroup } from '../demoPost';

export const sourdoughGroup: DemoGroup = {
  name: 'rec.food.sourdough',
  description: 'Starters and bread',
  threads: [
    {
      subject: 'Cold proof longer than 24 hours',
      from: 'Ana',
      minutesAgo: 6100,
      body: `I shaped two loaves last night and now have to be away until Thursday.
Will they survive in the fridge, or should I give them to a neighbour?`,
      replies: chainReplies([
        {
          from: 'Dagny',
          minutesAgo: 5900,
          quotedLineCount: 1,
          body: 'I go to 36 with a stiff dough. Past that the crumb closes up again.',
        },
        {
          from: 'Ines',
          minutesAgo: 5400,
          quotedLineCount: 3,
          body: `I once baked four loaves from one batch to find out:

  Hours   Height   Taste
  -----   ------   ----------------
     12    10 cm   mild
     24    11 cm   just right
     48     9 cm   properly sour
     72     6 cm   good as croutons

That was at 4 degrees. In the door of the fridge, halve the hours.`,
        },
      ]),
    },
    {
      subject: 'A weekday rye that needs no kneading',
      from: 'Ines',
      minutesAgo: 480,
      body: `Several of you asked for this after the picnic, so here it is in the
form in which I actually make it.

1. Stir 50 g of starter into 250 g of rye flour and 250 g of water.
2. Go to bed.
3. Add 250 g of flour, 200 g of warm water and 10 g of salt.
4. Scrape it into a tin and wait until the top cracks.
5. Bake for an hour at 210 C.

The hard step is the sixth, which is not cutting it until the next day.`,
      signature: 'Ines · starter born 2014, answers to Gerald',
    },
  ],
};

export const woodworkingGroup: DemoGroup = {
  name: 'rec.woodworking',
  description: 'Working with wood',
  threads: [
    {
      subject: 'Which way round do the dovetails go on a drawer?',
      from: 'Jonas',
      minutesAgo: 2300,
      body: `I cut a beautiful set, glued up, pulled the handle, and was left holding
the front of the drawer. I suspect that I have learnt something.`,
      replies: [
        {
          from: 'Chidi',
          minutesAgo: 2200,
          quotedLineCount: 2,
          body: String.raw`Tails go on the sides, so that pulling tightens the wedge:

      side          front
    ------------+--------+
                |__...---|
                 __      |    --> pull
                |  '''---|
    ------------+--------+

Everybody owns one drawer like yours. Mine holds sandpaper.`,
        },
      ],
    },
  ],
};
