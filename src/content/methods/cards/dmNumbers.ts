import type { MethodCard } from '../types';

export const DM_NUMBER_CARDS = {
  interpreting: {
    keyIdea:
      'Say Yes only to what the information shows, not to what would explain it.',
    howToSpot:
      'A text, table or chart, then five conclusions to mark Yes or No.',
    fastRoute: [
      'Read a text through once. Skim a table or chart for what is measured, in which units, and about whom.',
      'Take one conclusion at a time, and look up only what it needs.',
      'Estimate first. Calculate only when it is close.',
      'Answer all five. Five right earn two marks, and four earn one.',
    ],
    usualTrap:
      'Accepting a cause because two things changed together, or mixing up a number with a share.',
    howToRuleOut:
      'There is no Can’t tell here. It is a No if it is false, or needs something that you are not given: a reason, a forecast, another group or a different measure.',
    whenToGiveUp:
      'Do the quick conclusions first. If the last one needs a long calculation, guess that one, flag the question and move on.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'From May, a pool opened an hour earlier each day.',
        },
        {
          type: 'table',
          title: 'Visits to the pool',
          columns: ['Month', 'By members', 'By guests'],
          rows: [
            ['April', '600', '200'],
            ['May', '660', '300'],
            ['June', '540', '360'],
          ],
        },
      ],
      question: {
        kind: 'yesno',
        stem: 'Does each conclusion follow?',
        options: [
          'Opening earlier brought in more guests.',
          'The pool had fewer members in June than in May.',
          'May had the most visits of the three months.',
          'Guest visits rose by half from April to May.',
          'Guests made over a third of June’s visits.',
        ],
        correct: [0, 0, 1, 1, 1],
      },
      steps: [
        {
          text: 'The first claims a cause. Guest visits did rise, but warmer weather could have done that. You are not told why, so it is a No.',
          revealedSlots: [0],
        },
        {
          text: 'Check what is measured. The table counts visits, not members. The same members may have come less often, so the second is a No.',
          revealedSlots: [1],
        },
        {
          text: 'The next two are quick sums. The totals are 800, 960 and 900, and 200 to 300 is a rise of a half. Both are Yes.',
          revealedSlots: [2, 3],
        },
        {
          text: 'Reuse June’s total. A third of 900 is 300, and guests made 360 visits, so the last is a Yes.',
        },
      ],
    },
  },
  venn: {
    keyIdea:
      'Turn the words into “inside this, outside that” before you look at the numbers.',
    howToSpot:
      'Overlapping shapes, a choice of diagrams, or a text about groups that share members.',
    fastRoute: [
      'With a diagram, check which shape is which. Follow one outline at a time, and add only the regions that fit.',
      'With a text, draw the circles. Fill in the centre first, and work outwards by subtracting.',
      'For two groups: first + second − both + neither = everyone.',
    ],
    usualTrap:
      '“A and B” includes those who are also in C, but “only A and B” does not. Remember anyone outside all the shapes, too.',
    howToRuleOut:
      'To choose among diagrams, test the simplest fact on all four. Then look only at where the remaining ones differ.',
    whenToGiveUp:
      'If every option needs its own long sum, or your regions will not add up to the total, guess, flag and move on.',
    example: {
      blocks: [
        {
          type: 'venn',
          title: 'Gardeners who grow each crop',
          sets: ['Beans', 'Leeks', 'Squash'],
          regions: {
            A: '11',
            B: '8',
            C: '6',
            AB: '7',
            AC: '5',
            BC: '4',
            ABC: '3',
          },
          outside: '2',
        },
      ],
      question: {
        kind: 'single',
        stem: 'How many gardeners grow at least one of these crops, but no beans?',
        options: ['14', '18', '20', '33'],
        correct: [1],
      },
      steps: [
        {
          text: 'Translate first: outside Beans, and inside Leeks or Squash. Adding everything in those two shapes gives 33, which includes bean growers.',
          ruledOutIndexes: [3],
        },
        {
          text: 'Ignore everything inside Beans. That leaves 8, 4, 6 and 2. The 2 are outside every shape, so they grow none of the crops.',
          ruledOutIndexes: [2],
        },
        {
          text: '“At least one” includes the 4 who grow both leeks and squash. The answer is 8 + 4 + 6 = 18.',
        },
      ],
    },
  },
  probability: {
    keyIdea:
      'Multiply for “this and that”. Add the separate ways that it can happen.',
    howToSpot:
      'Chances given as fractions, decimals or percentages, or two choices to compare on their chances.',
    fastRoute: [
      'Put every chance in the same form, and the same way round: “fails 20%” is “works 80%”.',
      'For this and then that, multiply. If an item is not put back, the second pick is from one fewer.',
      'For outcomes that cannot both happen, add.',
      'For “at least one”, find the chance of none, and take it from 1.',
      'For an expected value, multiply each amount by its chance, and add.',
    ],
    usualTrap:
      'Counting only one order. “Exactly one of two” can happen in two ways. And earlier results never change an independent chance.',
    howToRuleOut:
      '“Both” cannot be likelier than either event alone. “At least one” cannot be less likely than either. With Yes and No options, the reason must be right too.',
    whenToGiveUp:
      'If you are listing more than a handful of cases, try the opposite event. If that is no shorter, guess, flag and move on.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'A greenhouse has two frost alarms, which work independently. In a frost, the old alarm sounds with a probability of 0.6, and the new one with a probability of 0.7.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'What is the probability that at least one alarm sounds in a frost?',
        options: ['0.42', '0.46', '0.82', '0.88'],
        correct: [3],
      },
      steps: [
        {
          text: 'The new alarm alone gives 0.7, and a second alarm can only help. Anything below 0.7 is out.',
          ruledOutIndexes: [0, 1],
        },
        {
          text: '“At least one” is the cue to find the chance of none. The alarms stay silent with chances of 0.4 and 0.3.',
        },
        {
          text: 'They “work independently”, so multiply. Both stay silent with a chance of 0.4 × 0.3 = 0.12.',
          quotes: ['work independently'],
        },
        {
          text: 'In every other case, at least one sounds. The answer is 1 − 0.12 = 0.88.',
        },
      ],
    },
  },
} satisfies Record<string, MethodCard>;
