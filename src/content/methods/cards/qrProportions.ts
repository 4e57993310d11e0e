import type { MethodCard } from '../types';

export const QR_PROPORTION_CARDS = {
  percentage: {
    keyIdea: 'Ask “a percentage of what?”, then use one multiplier.',
    howToSpot:
      'A share, a rise or fall, a discount, interest, or a value before a change.',
    fastRoute: [
      'Find the base: the amount that counts as 100%.',
      'Make the change a multiplier. Up 15% is × 1.15, and down 15% is × 0.85.',
      'Multiply to go forwards, and divide to get back to the original.',
      'For a percentage change, divide the difference by the starting value, then multiply by 100.',
    ],
    usualTrap:
      'Taking the percentage of the new value, or adding changes that should be multiplied. Up 10% and then down 10% leaves 99%. And 20% to 25% is a rise of 5 percentage points, not of 5%.',
    howToRuleOut:
      'Decide whether the answer should be bigger or smaller. Then estimate it from 10%, a quarter or a half.',
    whenToGiveUp:
      'If it needs a percentage for every row of a table, drop the rows that clearly lose. If several are still close, guess, flag and move on.',
    example: {
      blocks: [
        {
          type: 'table',
          title: 'Visitors, compared with last year',
          columns: ['Museum', 'This year', 'Change'],
          rows: [
            ['Castle', '5,400', 'Up 20%'],
            ['Mill', '3,400', 'Down 15%'],
            ['Gaol', '2,860', 'Up 10%'],
          ],
        },
      ],
      question: {
        kind: 'single',
        stem: 'How many fewer visitors did the Mill have this year than last year?',
        options: ['443', '510', '587', '600', '4,000'],
        correct: [3],
      },
      steps: [
        {
          text: 'The fall is 15% of last year’s figure, which you are not given. Taking 15% of this year’s 3,400 gives 510: the trap.',
          ruledOutIndexes: [1],
        },
        {
          text: 'Last year’s figure was a little bigger, so the answer is a little over 510.',
          ruledOutIndexes: [0, 4],
        },
        {
          text: 'Down 15% is × 0.85. To go back, divide: 3,400 ÷ 0.85 = 4,000 visitors last year.',
        },
        {
          text: 'The question asks for the difference, so take the last step: 4,000 − 3,400 = 600.',
        },
      ],
    },
  },
  ratio: {
    keyIdea: 'Find what one part is worth. Everything else follows from it.',
    howToSpot:
      'Something is shared, mixed or scaled: a recipe, a map, or numbers written like 2:3.',
    fastRoute: [
      'Write the ratio with its labels, in the order given.',
      'Decide what the known amount is: one share, the total or a difference.',
      'Divide it by its number of parts, to get one part.',
      'Multiply by the number of parts that you are asked for.',
    ],
    usualTrap:
      'Confusing a share with the whole. In 2:3, the first share is two fifths of the total, not two thirds.',
    howToRuleOut:
      'Check which side should be larger, since the reversed ratio is often an option. People split 2:3 must total a multiple of 5.',
    whenToGiveUp:
      'If you have several ratios to join and cannot see a quantity that they share, guess, flag and move on.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'A potter mixes a glaze from ash, clay and quartz in the ratio 2:3:7 by weight. One batch uses 600 g more quartz than clay.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'What does the whole batch weigh?',
        options: ['1,050 g', '1,440 g', '1,800 g', '2,400 g', '7,200 g'],
        correct: [2],
      },
      steps: [
        {
          text: '“600 g more quartz than clay” is the difference between two shares. Mistaking it for one share, or one part, leads to a wrong option.',
          quotes: ['600 g more quartz than clay'],
        },
        {
          text: 'Quartz has 7 parts and clay has 3, so the difference is 4 parts. One part is 600 ÷ 4 = 150 g.',
        },
        {
          text: 'The whole batch is 2 + 3 + 7 = 12 parts, and 12 × 150 g = 1,800 g.',
        },
      ],
    },
  },
  tariff: {
    keyIdea:
      'Cut the amount into slices, and charge each slice at its own rate.',
    howToSpot:
      'Tax bands, a bill with a fixed charge, or prices that change after an allowance.',
    fastRoute: [
      'Read the small print first: fixed fees, free allowances, and the period that each covers. Check that each rate is for a slice, not the whole amount.',
      'Split the amount at each threshold. The slices must add up to the whole.',
      'Charge each slice, and keep a running total on paper or with M+.',
      'Add the fixed charges. Note each full band’s cost, as the next question may use it.',
    ],
    usualTrap:
      'Charging the whole amount at the rate of its last band, or using a band’s upper limit as its width.',
    howToRuleOut:
      'Before fixed charges, the total lies between everything at the lowest rate and everything at the highest.',
    whenToGiveUp:
      'Comparing several plans, or working back from a bill through several bands, is slow. Guess, flag and leave it for the end.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'An auction house charges sellers a £25 fee, plus commission on each part of the price.',
        },
        {
          type: 'table',
          title: 'Commission',
          columns: ['Part of the price', 'Rate'],
          rows: [
            ['Up to £500', '20%'],
            ['From £500 to £2,000', '10%'],
            ['Above £2,000', '5%'],
          ],
        },
      ],
      question: {
        kind: 'single',
        stem: 'A clock sells for £2,600. What is the seller charged in all?',
        options: ['£155', '£280', '£305', '£355', '£545'],
        correct: [2],
      },
      steps: [
        {
          text: 'Commission is “on each part of the price”. Charging all of it at 5% or at 20% gives the two extremes, so both are out.',
          quotes: ['on each part of the price'],
          ruledOutIndexes: [0, 4],
        },
        {
          text: 'Slice £2,600 into £500, £1,500 and £600. The middle band is £1,500 wide. Treating it as £2,000 leads to £355.',
          ruledOutIndexes: [3],
        },
        {
          text: 'Charge each slice: £100 + £150 + £30 = £280. That is an option, but you have not finished.',
          ruledOutIndexes: [1],
        },
        {
          text: 'Add the “£25 fee”. The seller is charged £305.',
          quotes: ['£25 fee'],
        },
      ],
    },
  },
  average: {
    keyIdea: 'Turn means into totals. Totals can be added, and means cannot.',
    howToSpot:
      'A mean, median, mode or range, a missing value, or groups to combine.',
    fastRoute: [
      'Check what is asked for. The mode is the commonest value, and the range is largest − smallest.',
      'For a mean, use total = mean × count. Add or subtract totals, then divide by the new count.',
      'For a median, put the values in order and take the middle one, or halfway between the middle two.',
      'In a frequency table, count each value as often as it occurs.',
    ],
    usualTrap:
      'Averaging two means when the groups differ in size, or leaving a zero out of the count.',
    howToRuleOut:
      'A mean lies between the smallest and largest values. The mean of two groups lies nearer to that of the bigger group.',
    whenToGiveUp:
      'If there are many values to key in and the options are too close to estimate, guess, flag and move on.',
    example: {
      blocks: [
        {
          type: 'table',
          title: 'Times in a club’s two races',
          columns: ['Race', 'Runners', 'Mean time'],
          rows: [
            ['Morning', '30', '24 min'],
            ['Evening', '10', '32 min'],
          ],
        },
      ],
      question: {
        kind: 'single',
        stem: 'What was the mean time of all the runners?',
        options: ['25 min', '26 min', '28 min', '30 min', '56 min'],
        correct: [1],
      },
      steps: [
        {
          text: 'Halfway between 24 and 32 is 28. But the morning race had more runners, so the answer is nearer to 24.',
          ruledOutIndexes: [2, 3, 4],
        },
        {
          text: 'Turn each mean into a total: 30 × 24 = 720 minutes, and 10 × 32 = 320 minutes.',
        },
        {
          text: 'That is 1,040 minutes among 40 runners, so the mean is 26 min. Quicker still: a quarter of them averaged 8 min more, so add 2 to 24.',
        },
      ],
    },
  },
} satisfies Record<string, MethodCard>;
