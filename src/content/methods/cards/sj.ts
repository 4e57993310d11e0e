import type { MethodCard } from '../types';

export const SJ_CARDS = {
  appropriateness: {
    keyIdea:
      'Pick the side first: appropriate or not. Then decide how strongly.',
    howToSpot:
      'A scenario, then one response to rate from very appropriate to very inappropriate.',
    fastRoute: [
      'Read the scenario once, properly. Note the person’s role, and what is at stake: safety, honesty, confidentiality or respect.',
      'Judge what they should do, not what people often do. Does this response help or harm?',
      'If it helps, it is very appropriate, unless a real drawback makes it not ideal.',
      'If it harms, or dodges the problem, could the result be serious? Then it is very inappropriate. Otherwise it is not awful.',
    ],
    usualTrap:
      'Marking a good response down because it does not solve everything. It need not be the only thing done. Rate each on its own: a rating can be used again.',
    howToRuleOut:
      'Lying, risking a patient’s safety, or working beyond one’s competence almost always rules out both appropriate ratings.',
    whenToGiveUp:
      'Torn between neighbouring ratings? Pick one and move on. If the other was right, you still earn part of the mark.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'Wen, a medical student, is revising in a busy café with Rory, another student. He opens his laptop to show her an X-ray from his placement. The patient’s name is on the image, and people at the next table can see the screen.',
        },
      ],
      question: {
        kind: 'rating',
        stem: 'How appropriate is this response by Wen?\nQuietly asking Rory to close the image straight away',
        options: [
          'A very appropriate thing to do',
          'Appropriate, but not ideal',
          'Inappropriate, but not awful',
          'A very inappropriate thing to do',
        ],
        correct: 'A very appropriate thing to do',
      },
      steps: [
        {
          text: 'Name what is at stake. “The patient’s name is on the image” and strangers can see it, so this is about confidentiality, and it is happening now.',
          quotes: ['The patient’s name is on the image'],
        },
        {
          text: 'Pick the side. Asking Rory to close it stops the breach, and any student can do that. It helps.',
          ruledOutIndexes: [2, 3],
        },
        {
          text: 'Look for a drawback. It does not deal with why Rory has the image, but Wen can raise that next. Being incomplete is no fault.',
          ruledOutIndexes: [1],
        },
        {
          text: 'It is prompt, it is discreet, and it protects the patient: a very appropriate thing to do.',
        },
      ],
    },
  },
  importance: {
    keyIdea:
      'Ask whether it should affect the decision, not whether it would be on your mind.',
    howToSpot:
      'A scenario, then one consideration to rate from very important to not important at all.',
    fastRoute: [
      'Name the decision that the person has to make.',
      'Pick the side: should this consideration carry real weight in it?',
      'If so, is it vital? Then it is very important. Otherwise it is important.',
      'If not, is it harmless to bear in mind? Then it is minor. If it should play no part, it is not important at all.',
    ],
    usualTrap:
      'Rating something highly because it is true, or because it would worry you. Embarrassment, and the chance of being found out, do not change what is right.',
    howToRuleOut:
      'A real bearing on safety, consent, honesty or confidentiality rules out the lower two ratings. Mere convenience usually rules out the upper two.',
    whenToGiveUp:
      'Once you have the side, do not agonise. A neighbouring rating still earns part of the mark.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'A busy doctor asks Sefa, a medical student, to stitch a patient’s cut alone. Sefa has practised only on a foam pad, and is not allowed to do it unsupervised. The doctor will be writing Sefa’s placement report. Sefa is deciding whether to speak up.',
        },
      ],
      question: {
        kind: 'rating',
        stem: 'How important is this consideration for Sefa?\nThat the doctor will be writing Sefa’s report',
        options: [
          'Very important',
          'Important',
          'Of minor importance',
          'Not important at all',
        ],
        correct: 'Not important at all',
      },
      steps: [
        {
          text: 'Name the decision: whether to say that he “is not allowed to do it unsupervised”. A patient’s safety depends on it.',
          quotes: ['is not allowed to do it unsupervised'],
        },
        {
          text: 'Pick the side. The report would be on anyone’s mind, but Sefa must speak up whoever writes it.',
          ruledOutIndexes: [0, 1],
        },
        {
          text: 'Is it harmless to bear in mind? No. It could only tempt him to put his own marks before the patient.',
          ruledOutIndexes: [2],
        },
        {
          text: 'It should play no part in the decision, so it is not important at all.',
        },
      ],
    },
  },
  'most-least': {
    keyIdea:
      'The best action deals with the real problem. The worst does the most harm.',
    howToSpot:
      'A scenario and three actions. You choose the most appropriate and the least.',
    fastRoute: [
      'Name the main problem, and how urgent it is.',
      'Read all three actions. Here you compare them, rather than rate each alone.',
      'Place the clearer end first, whether that is the best or the worst.',
      'Compare the other two. Prefer what is honest, timely, discreet and within the person’s role.',
    ],
    usualTrap:
      'Assuming that going to a senior is always best, or that doing nothing is always worst. Speaking to the person directly often comes first, unless the matter is serious or someone is at risk.',
    howToRuleOut:
      'An action that deceives, humiliates or endangers someone is usually the least appropriate. One that only falls short is often the middle one.',
    whenToGiveUp:
      'If two actions still seem level after one comparison, go with your first thought. Always fill in both choices.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'Nadia, a dental student, leads a group whose poster is due in five days. Callum, who is usually reliable, has missed two meetings and has not sent his part. He has seemed withdrawn lately.',
        },
      ],
      question: {
        kind: 'multi',
        stem: 'Choose the most and the least appropriate action for Nadia.',
        options: [
          'Write Callum’s part herself',
          'Ask Callum in private how he is getting on',
          'Post in the year’s group chat that Callum has done nothing',
        ],
        correct: [1, 2],
      },
      steps: [
        {
          text: 'Name the problem. Work is late, but Callum is “usually reliable” and “has seemed withdrawn”, so something may be wrong. There is still time to ask.',
          quotes: ['usually reliable', 'has seemed withdrawn'],
        },
        {
          text: 'Place the clearer end. Shaming him in front of the year does harm and solves nothing, so it is the least appropriate.',
          revealedSlots: [1],
        },
        {
          text: 'Writing his part saves the poster, but ignores the cause. A private word can help both him and the work, so it is the most appropriate.',
        },
      ],
    },
  },
} satisfies Record<string, MethodCard>;
