import type { TechniqueId } from '../cardIds';
import type { MethodCard } from '../types';

export const TECHNIQUE_CARDS: Record<TechniqueId, MethodCard> = {
  pacing: {
    keyIdea: 'Aim to finish the last question with a tenth of the time left.',
    howToSpot:
      'You run out of time with questions unseen, or finish early with quick wrong answers.',
    fastRoute: [
      'Before a section, fix two or three checkpoints: a question number, and the time that should be left.',
      'Check the clock at those points, not after every question.',
      'If you are behind, win the time back in one go: guess and flag a long question or set.',
      'Spend the last tenth on your flagged questions.',
    ],
    usualTrap:
      'Catching up by hurrying everything. That loses the easy marks as well as the hard ones.',
    howToRuleOut:
      'Once you have shown that one option is right, stop. Compare the others only when it is a matter of judgement, as with the strongest argument.',
    whenToGiveUp:
      'When a question has had its share of the time and the end is not in sight, guess, flag and move on. Time already spent is no reason to stay.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'Mina has 20 minutes for 40 questions, on ten passages. She plans to keep the last tenth of the time for flagged questions. As she leaves question 20, the clock shows 9 minutes left.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'How does she stand against her plan?',
        options: ['2 min behind', '1 min behind', 'On time', '1 min ahead'],
        correct: [0],
      },
      steps: [
        {
          text: 'Keeping “the last tenth” leaves 18 minutes for her first pass. Half of the questions should take 9 of them.',
          quotes: ['the last tenth'],
        },
        {
          text: 'The clock counts down, so learn checkpoints as time left. After question 20 it should show 20 − 9 = 11 minutes. It shows “9 minutes left”.',
          quotes: ['9 minutes left'],
          ruledOutIndexes: [2, 3],
        },
        {
          text: 'She is 2 min behind: about one passage. If she guesses and flags the hardest of the five left, she can work the other four at her planned pace.',
        },
      ],
    },
  },
  triage: {
    keyIdea:
      'A slow mark is worth no more than a quick one, so collect the quick ones first.',
    howToSpot:
      'A time sink shows early: many clues, no keyword, or a separate calculation for every option.',
    fastRoute: [
      'Read the question and size it up. Can you see the route, and is it short?',
      'If so, solve it now.',
      'If not, park it: guess, flag and move on. Never leave it blank.',
      'After the last question, return to your flags, the most promising first. Five-statement questions are worth two marks, so favour those.',
    ],
    usualTrap:
      'Flagging so much that you cannot return to it. Parking a whole passage or data set is fine, but keep to about a quarter of the section.',
    howToRuleOut:
      'Before you park a question, drop any option that you can reject at a glance. If that takes working, just guess.',
    whenToGiveUp:
      'Decide by about two thirds of the question’s time. If you are nearly there, finish. If you are still looking for a way in, leave.',
    example: {
      blocks: [
        {
          type: 'table',
          title: 'Bicycles sold in each quarter',
          columns: ['Shop', 'Q1', 'Q2', 'Q3', 'Q4'],
          rows: [
            ['Alder', '118', '132', '149', '161'],
            ['Birch', '340', '325', '310', '298'],
            ['Cedar', '212', '188', '231', '249'],
            ['Hazel', '275', '281', '262', '270'],
            ['Rowan', '405', '395', '446', '474'],
          ],
        },
      ],
      question: {
        kind: 'single',
        stem: 'Which shop’s sales rose by the greatest percentage from the first half of the year to the second?',
        options: ['Alder', 'Birch', 'Cedar', 'Hazel', 'Rowan'],
        correct: [0],
      },
      steps: [
        {
          text: 'Size it up before you calculate. Each shop needs two sums and a division. In that time you could answer two or three other questions.',
        },
        {
          text: 'Take what a glance gives you. Sales at Birch and Hazel fell, so they are out.',
          ruledOutIndexes: [1, 3],
        },
        {
          text: 'Pick any of the other three, flag the question and move on. Ten seconds have bought you a one-in-three chance.',
        },
        {
          text: 'If you get back to it: Alder went from 250 to 310 (24%), Cedar from 400 to 480 (20%), and Rowan from 800 to 920 (15%). It is Alder.',
        },
      ],
    },
  },
  guessing: {
    keyIdea: 'There is no penalty for a wrong answer, so never leave a blank.',
    howToSpot:
      'You end sections with blanks, or with a burst of random answers as the clock runs out.',
    fastRoute: [
      'Decide early that a question is a guess. That is what saves the time.',
      'Choose an option and flag it on the same visit.',
      'Fill in every part: all five statements, or both most and least.',
      'If time is nearly up, answer every remaining question before you work on any of them.',
    ],
    usualTrap:
      'Leaving a blank to come back to. You may never get back, and a guess would have had a chance.',
    howToRuleOut:
      'Take a few seconds to drop options of the wrong size, direction or unit. No letter is luckier than another, so pick any that is left.',
    whenToGiveUp:
      'If nothing can be ruled out at a glance, guess at once. On your return, change the answer only if you have found a reason.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'A bakery buys an oven for £18,400. It loses 18% of its value in the first year, and 12% of its remaining value in each year after that.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'To the nearest pound, what is it worth after three years?',
        options: ['£6,716', '£7,728', '£10,672', '£11,684', '£15,088'],
        correct: [3],
      },
      steps: [
        {
          text: 'Suppose that you are behind, and cannot see the method. A blind guess has a one-in-five chance. A few seconds can improve on that.',
        },
        {
          text: 'The three losses come to roughly 40%, which leaves about £11,000. Only two options are near it.',
          quotes: ['18%', '12%'],
          ruledOutIndexes: [0, 1, 4],
        },
        {
          text: 'Pick either, flag the question and move on. That is a planned guess, with a one-in-two chance.',
        },
        {
          text: 'If you get back to it: £18,400 × 0.82 × 0.88 × 0.88 comes to £11,684.',
        },
      ],
    },
  },
  stamina: {
    keyIdea: 'Give the last question the same routine as the first.',
    howToSpot:
      'Late in a paper you reread lines, miss small words, or get questions wrong that you usually get right.',
    fastRoute: [
      'Build up from drills to full mocks, each in one sitting. The standard test has no breaks.',
      'Use each section’s instruction time to rest: look away, drop your shoulders and breathe slowly.',
      'When you notice yourself skimming, take one slow breath, and say what the question asks.',
      'Sleep and eat before a mock as you will before the test.',
    ],
    usualTrap:
      'Replaying a bad section during the next one. Those marks are settled, and the ones in front of you are not.',
    howToRuleOut:
      'A tired reader takes the first option that looks familiar. Check yours against the question’s exact words before you move on.',
    whenToGiveUp:
      'If you have read it twice and taken nothing in, guess, flag and start afresh on the next question.',
    example: {
      blocks: [
        {
          type: 'table',
          title: 'Appointments at an eye clinic',
          columns: ['Day', 'Booked', 'Attended'],
          rows: [
            ['Monday', '48', '41'],
            ['Tuesday', '36', '30'],
            ['Wednesday', '40', '35'],
            ['Thursday', '45', '36'],
            ['Friday', '52', '49'],
          ],
        },
      ],
      question: {
        kind: 'single',
        stem: 'On which day were the fewest appointments missed?',
        options: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'],
        correct: [4],
      },
      steps: [
        {
          text: 'Imagine meeting this well over an hour in. A tired eye takes in “fewest appointments”, finds the smallest numbers, and picks Tuesday.',
        },
        {
          text: 'Take one breath, and say what is asked: fewest missed. No column shows that. It is booked minus attended.',
        },
        {
          text: 'The gaps are 7, 6, 5, 9 and 3, so the answer is Friday. The sums were easy. The mark depended on reading the last word.',
        },
      ],
    },
  },
  calculator: {
    keyIdea: 'It works from left to right, so keep subtotals in its memory.',
    howToSpot:
      'It is there in Decision Making and Quantitative Reasoning. Use it for awkward numbers with close options. Round numbers are quicker in your head.',
    fastRoute: [
      'Plan the whole sum before you open it. In the real test, type on the number pad: it is quicker than clicking.',
      'Finish each subtotal with =. Then press M+ to add it to the memory, or M− to take it away.',
      'Press MRC once to recall the memory, and again to clear it. ON/C leaves the memory alone.',
      'Jot down anything that you will reuse. The calculator clears when the question changes.',
    ],
    usualTrap:
      'Typing a sum as it is written. 3 + 4 × 5 gives 35 here, not 23. There are no brackets, and you cannot delete a single digit.',
    howToRuleOut:
      'Estimate first. That catches a slipped key, and sometimes leaves only one option.',
    whenToGiveUp:
      'If your result is not an option, check your method and try once more. Then guess, flag and move on.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'A rowing club orders 14 shirts at £12.75 each and 23 caps at £6.40 each. It has a voucher for £35 off.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'How much does the club pay?',
        options: ['£143.50', '£290.70', '£325.70', '£360.70', '£1,254.60'],
        correct: [1],
      },
      steps: [
        {
          text: 'Typed straight through, the sum goes wrong: the cost of the shirts is multiplied by 6.4 too.',
          keystrokes: {
            keys: '14 × 12.75 + 23 × 6.4 − 35 =',
            display: '1254.6',
          },
          ruledOutIndexes: [4],
        },
        {
          text: 'Start again. Work out the shirts, and add them to the memory.',
          keystrokes: { keys: 'ON/C 14 × 12.75 = M+', display: '178.5' },
        },
        {
          text: 'Do the same for the caps. The memory now holds both.',
          keystrokes: { keys: '23 × 6.4 = M+', display: '147.2' },
        },
        {
          text: 'Subtract the voucher with M−, and recall what is left. The club pays £290.70.',
          keystrokes: { keys: '35 M− MRC', display: '290.7' },
        },
      ],
    },
  },
};
