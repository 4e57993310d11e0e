import type { MethodCard } from '../types';

export const QR_MEASURE_CARDS = {
  rate: {
    keyIdea: 'The unit is the formula: km/h means kilometres divided by hours.',
    howToSpot:
      'Anything “per” something: speed, flow, fuel use, pay or work done.',
    fastRoute: [
      'Make the units agree. To turn minutes into hours, divide by 60.',
      'Use distance = speed × time, or amount = rate × time, rearranged for what you need.',
      'Take a journey one leg at a time. Average speed is total distance ÷ total time.',
      'When two things work together, add their rates, not their times.',
    ],
    usualTrap:
      'Averaging two speeds, or reading 1.5 hours as 1 hour 50 minutes.',
    howToRuleOut:
      'Faster must mean less time. Over equal distances, the average speed is nearer to the slower one.',
    whenToGiveUp:
      'A timetable with several legs, waits or time zones is slow for one mark. If you cannot see the steps after one read, guess, flag and move on.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'A courier cycles 9 km uphill to a farm at 12 km/h. She turns straight round, and comes back down the same road at 36 km/h.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'What is her average speed for the whole trip?',
        options: ['9 km/h', '18 km/h', '20 km/h', '24 km/h', '30 km/h'],
        correct: [1],
      },
      steps: [
        {
          text: 'Halfway between the speeds is 24. She spends longer at the slow one, so the answer lies between 12 and 24.',
          ruledOutIndexes: [0, 3, 4],
        },
        {
          text: 'Time each leg. Going up takes 9 ÷ 12 = 0.75 hours, and coming down takes 9 ÷ 36 = 0.25 hours.',
          quotes: ['12 km/h', '36 km/h'],
        },
        {
          text: 'She covers 18 km in exactly one hour, so her average speed is 18 km/h.',
        },
      ],
    },
  },
  units: {
    keyIdea:
      'Look at the options’ unit first, and write a unit beside every number.',
    howToSpot:
      'The data and the options use different units or currencies, or a conversion is given.',
    fastRoute: [
      'Note the unit that you have, and the one that you need.',
      'Convert one step at a time. A smaller unit must give a bigger number.',
      'Know the metric steps: 1,000 g in a kilogram, 1,000 ml in a litre, 100 cm in a metre.',
      'If £1 buys €1.20, multiply by 1.2 to get euros, and divide to get pounds.',
      'Round only at the end.',
    ],
    usualTrap:
      'Multiplying when you should divide. Areas and volumes catch people too: 1 m² is 10,000 cm², and 1 m³ is 1,000 litres.',
    howToRuleOut:
      'Wrong options are often 10, 60 or 1,000 times too big or too small. A rough estimate removes them.',
    whenToGiveUp:
      'If your answer is not an option, check each conversion’s direction once. If it is still missing, guess, flag and move on.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'A full 21-litre tank waters four tomato plants. Each plant gets 25 ml a minute.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'How long does the tank last?',
        options: ['21 min', '3 h 30 min', '3 h 50 min', '14 h', '35 h'],
        correct: [1],
      },
      steps: [
        {
          text: 'The tank is in litres and the flow is in millilitres. The smaller unit gives the bigger number: 21 litres is 21,000 ml.',
          quotes: ['21-litre', '25 ml'],
        },
        {
          text: 'Four plants take 100 ml a minute, so the tank lasts 21,000 ÷ 100 = 210 minutes. That is between three and four hours.',
          quotes: ['four tomato plants'],
          ruledOutIndexes: [0, 3, 4],
        },
        {
          text: '210 ÷ 60 = 3.5 hours. Half an hour is 30 minutes, not 50, so the answer is 3 h 30 min.',
        },
      ],
    },
  },
  geometry: {
    keyIdea: 'Sketch it, then add or subtract simple shapes.',
    howToSpot:
      'A length, area or volume, often dressed as fencing, paint, paving or a tank.',
    fastRoute: [
      'Decide whether you need a length, an area or a volume.',
      'Sketch the shape, with every length in the same unit.',
      'Split it into simple shapes, or take a small one from a big one.',
      'Know the formulas. A triangle’s area is ½ × base × height. A circle’s is π × radius², and its circumference is π × diameter. A prism’s volume is end area × length.',
    ],
    usualTrap:
      'Using the diameter as the radius, or adding a border to one side only. Doubling every length makes the area four times as big.',
    howToRuleOut:
      'Estimate with π as 3, or with the rectangle that encloses the shape. If you are buying whole tins or tiles, round up.',
    whenToGiveUp:
      'If you cannot sketch it after a second read, guess, flag and move on.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'A rectangular pond measures 7 m by 4 m. A path 1 m wide, with square corners, is to be laid all the way round it. Paving costs £30 a square metre.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'What will the paving cost?',
        options: ['£360', '£660', '£780', '£840', '£1,620'],
        correct: [2],
      },
      steps: [
        {
          text: 'Sketch one rectangle inside another. The path goes “all the way round”, so it adds 1 m at both ends: the outer one is 9 m by 6 m.',
          quotes: ['all the way round'],
        },
        {
          text: 'The outer area is 54 m², and the pond’s is 28 m². Paving those would cost £1,620 and £840, but neither is the path.',
          ruledOutIndexes: [3, 4],
        },
        {
          text: 'Take the small shape from the big one. The path is 54 − 28 = 26 m², and 26 × £30 = £780.',
        },
      ],
    },
  },
} satisfies Record<string, MethodCard>;
