import type { MethodCard } from '../types';

export const DM_LOGIC_CARDS = {
  syllogism: {
    keyIdea: 'Yes means that it must be true. “Could be true” is a No.',
    howToSpot: 'Facts about groups, then five conclusions to mark Yes or No.',
    fastRoute: [
      'Jot each fact as an arrow. “All A are B” is A → B, and so not B → not A. “Only A are B” is B → A.',
      '“Most” is over half, and “few” is under half. UCAT tutors read “some” as more than one, but not all.',
      'Join the facts that share a group, then test each conclusion on its own.',
      'Answer all five. Five right earn two marks, and four earn one.',
    ],
    usualTrap:
      'Reading a fact backwards. “All A are B” does not mean that all B are A. The same goes for “most”. But “no A are B” works both ways.',
    howToRuleOut:
      'Try to picture one case in which the facts hold and the conclusion fails. If you can, it is a No.',
    whenToGiveUp:
      'With two marks at stake, these deserve a fair try. If one conclusion will not settle, guess that one, flag the question and move on.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'All the lanterns in a shop are brass. Most of the lanterns are antiques. Antiques are kept only upstairs. Nothing brass is in the sale.',
        },
      ],
      question: {
        kind: 'yesno',
        stem: 'Does each conclusion follow?',
        options: [
          'No lantern is in the sale.',
          'At least one brass item is upstairs.',
          'Everything upstairs is an antique.',
          'Most of the antiques are lanterns.',
          'No antique is in the sale.',
        ],
        correct: [1, 1, 0, 0, 0],
      },
      steps: [
        {
          text: 'Jot the arrows: lantern → brass → not in the sale, and antique → upstairs. Note too that most lanterns are antiques.',
        },
        {
          text: 'Follow the first chain. Every lantern is brass, and nothing brass is in the sale, so no lantern is. The first is a Yes.',
          quotes: [
            'All the lanterns in a shop are brass',
            'Nothing brass is in the sale',
          ],
          revealedSlots: [0],
        },
        {
          text: 'Take one of the antique lanterns. It is brass, and as an antique it must be upstairs. The second is a Yes.',
          quotes: [
            'Most of the lanterns are antiques',
            'Antiques are kept only upstairs',
          ],
          revealedSlots: [1],
        },
        {
          text: 'The third and fourth read facts backwards. Upstairs could also hold new chairs, and a thousand antique clocks. Both are No.',
          revealedSlots: [2, 3],
        },
        {
          text: 'For the last, picture an antique wooden clock in the sale. It breaks none of the facts, so the conclusion does not follow: No.',
        },
      ],
    },
  },
  puzzle: {
    keyIdea:
      'Write it down, start with the firmest clue, and solve only what is asked.',
    howToSpot:
      'People or things to order, match or seat, a list of clues, and four options.',
    fastRoute: [
      'Read the question first, so that you know when to stop.',
      'Draw slots or a grid, using initials.',
      'Enter fixed facts first, then the clues that leave the fewest choices. Treat neighbours as one block.',
      'If two layouts remain, write both, and test them against the unused clues.',
    ],
    usualTrap:
      'Finishing the whole grid when one cell was asked for. Watch the wording too: “before” is not “directly before”, and “must” is not “could”.',
    howToRuleOut:
      'When the options are complete arrangements, do not build your own. Take one clue at a time, and strike out each option that breaks it.',
    whenToGiveUp:
      'A puzzle earns one mark, however long it takes. If one pass through the clues still leaves many layouts, guess, flag and come back at the end.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'Four talks, called Bees, Comets, Dyes and Ferns, are given one after another.',
        },
        {
          type: 'list',
          items: [
            'Dyes is at some time before Ferns.',
            'Ferns is directly after Bees.',
            'Comets is neither first nor last.',
          ],
        },
      ],
      question: {
        kind: 'single',
        stem: 'Which talk is third?',
        options: ['Bees', 'Comets', 'Dyes', 'Ferns'],
        correct: [0],
      },
      steps: [
        {
          text: 'Draw four slots. The first clue is the loosest, so leave it. The second makes one block, BF.',
        },
        {
          text: 'Comets needs a middle slot, so the block must go at one end. That leaves two orders: BFCD and DCBF. Only Comets or Bees can be third.',
          ruledOutIndexes: [2, 3],
        },
        {
          text: 'Now use the loose clue. Dyes comes before Ferns, so BFCD fails.',
          ruledOutIndexes: [1],
        },
        {
          text: 'The order is Dyes, Comets, Bees, Ferns. The third talk is Bees.',
        },
      ],
    },
  },
  argument: {
    keyIdea:
      'The strongest argument says whether the proposal would achieve its aim.',
    howToSpot:
      'A “Should…?” question, followed by four arguments that begin with Yes or No.',
    fastRoute: [
      'Split the question in two: the proposal, and what it is meant to achieve.',
      'Ask of each option whether it connects the two. If there are two aims, look for both.',
      'If two options do, prefer facts to opinions, and choose the one that assumes less.',
    ],
    usualTrap:
      'Choosing the side that you agree with, or an option that sounds factual but is about another aim. The strongest can be a Yes or a No.',
    howToRuleOut:
      'Drop options that change the aim or the group, that only describe the problem, or that rest on a guess or a feeling.',
    whenToGiveUp:
      'These should be quick, and rereading seldom helps. If two options still seem level after one comparison, pick one, flag it and move on.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'Should secondary schools lend every pupil a bicycle, in order to reduce traffic at the school gates?',
        },
      ],
      question: {
        kind: 'single',
        stem: 'Which is the strongest argument?',
        options: [
          'Yes, because pupils who cycle regularly are fitter than those who do not.',
          'Yes, because traffic at school gates has grown steadily for ten years.',
          'No, because most pupils who come by car live too far away to cycle.',
          'No, because pupils are unlikely to look after a borrowed bicycle.',
        ],
        correct: [2],
      },
      steps: [
        {
          text: 'The proposal is to “lend every pupil a bicycle”. The aim is to “reduce traffic”. The answer must link them.',
          quotes: ['lend every pupil a bicycle', 'reduce traffic'],
        },
        {
          text: 'Fitness is a different aim. That pupils would neglect the bicycles is a guess, and says nothing about traffic.',
          ruledOutIndexes: [0, 3],
        },
        {
          text: 'Growing traffic sounds relevant, but it only shows that there is a problem. It does not say that bicycles would help.',
          ruledOutIndexes: [1],
        },
        {
          text: 'If most pupils who come by car cannot cycle instead, lending bicycles removes few cars. Only that option links the proposal to its aim.',
        },
      ],
    },
  },
} satisfies Record<string, MethodCard>;
