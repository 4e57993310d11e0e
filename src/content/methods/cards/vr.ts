import type { MethodCard } from '../types';

export const VR_CARDS = {
  'true-false': {
    keyIdea:
      'False needs a contradiction. If the passage leaves it open, it is Can’t tell.',
    howToSpot:
      'One statement, with the options True, False and Can’t tell. These are often the quickest marks in the section.',
    fastRoute: [
      'Read the statement first. Pick a keyword that is easy to see: a name, a date or an unusual noun.',
      'Scan for it or its synonym. Read that sentence and the one on each side, then check for a later mention.',
      'Test every part of the statement, especially words such as “all”, “only” and “most”. It is True only if all of it is stated, or must follow.',
    ],
    usualTrap:
      'Filling a gap yourself. Two events side by side are not cause and effect, and what you know about the subject does not count.',
    howToRuleOut:
      'Given the passage, could the statement be true? Could it be false? Two yeses mean Can’t tell.',
    whenToGiveUp:
      'If two different keywords find nothing, choose Can’t tell, flag it and move on. Do not reread the whole passage to be sure.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'The Orrin Ferry Company began crossing the Vell estuary in 1887. It halved its fares in 1902, the year in which a railway station opened beside its northern pier. By 1904 it was carrying three times as many passengers as in 1901. The service ended in 1931, when a road bridge was completed.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'The cut in fares was the main reason for the rise in passengers.',
        options: ['True', 'False', 'Can’t tell'],
        correct: [2],
      },
      steps: [
        {
          text: 'Scan for “fares”, and read on. Both events are there: the company “halved its fares”, and soon had “three times as many passengers”.',
          quotes: ['halved its fares', 'three times as many passengers'],
        },
        {
          text: 'The statement claims more: that one was the main reason for the other. Nothing in the passage denies that, so it is not False.',
          ruledOutIndexes: [1],
        },
        {
          text: 'Nothing confirms it either. The passage gives no reason for the rise, and “a railway station opened” in the same year.',
          quotes: ['a railway station opened'],
          ruledOutIndexes: [0],
        },
        {
          text: 'The statement could be true, and it could be false. The answer is Can’t tell.',
        },
      ],
    },
  },
  detail: {
    keyIdea: 'Find the right sentence first, then read it slowly.',
    howToSpot:
      'The question asks who, when, where or why, or begins “According to the passage”. The answer is stated, usually in other words.',
    fastRoute: [
      'Read the question before the passage, and pick its most distinctive word. If it has none, take one from each option.',
      'Scan for that word. Capitals and numbers are the easiest to see.',
      'Read the whole sentence and the next. Check whether the keyword comes up again.',
      'Choose the option that matches the meaning.',
    ],
    usualTrap:
      'Choosing an option because its words are in the passage. Wrong options borrow real words from another date, person or place.',
    howToRuleOut:
      'One wrong part sinks an option. Compare the small words: some or all, planned or done, before or after.',
    whenToGiveUp:
      'If two scans have not found it, guess, flag and move on. You may come across it while answering the set’s other questions.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'The Tessaly seed bank was founded in 1962 in a disused dairy. After a flood in 1974, the collection was moved to a railway tunnel. In 1989 its director proposed a move to a salt mine, but the trustees chose a former brewery, and the seeds left the tunnel two years later.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'According to the passage, where were the seeds kept in 1990?',
        options: [
          'In a dairy',
          'In a tunnel',
          'In a salt mine',
          'In a brewery',
        ],
        correct: [1],
      },
      steps: [
        {
          text: '1990 is not in the passage, so scan for the dates nearest to it. “After a flood in 1974” the seeds had left the dairy.',
          quotes: ['After a flood in 1974'],
          ruledOutIndexes: [0],
        },
        {
          text: 'The salt mine stands next to 1989, which makes it tempting. But the director only “proposed a move” there.',
          quotes: ['proposed a move'],
          ruledOutIndexes: [2],
        },
        {
          text: 'Read to the end of the sentence. The brewery was chosen, but the seeds moved “two years later”, in 1991.',
          quotes: ['two years later'],
          ruledOutIndexes: [3],
        },
        {
          text: 'In 1990 they were still in the tunnel. All four options are in the passage, so matching words could not have settled it.',
        },
      ],
    },
  },
  inference: {
    keyIdea: 'The answer is one short step from the text, with nothing added.',
    howToSpot:
      'The question says “suggests”, “can be inferred” or “best supported”. No single sentence gives the answer.',
    fastRoute: [
      'Take a keyword from the question. If it has none, start with the most specific option.',
      'Find every mention of it. An inference usually joins two places in the passage.',
      'Say the link to yourself: this is so, and that is so, therefore…',
      'Stop when an option follows without any help from you.',
      'Asked what would strengthen or weaken a view? Find that view, then suppose that each option is true.',
    ],
    usualTrap:
      'The option that sounds sensible in real life, but needs a fact that the passage never gives.',
    howToRuleOut:
      'Drop options that contradict the text, then those that go further than it does. A strong word such as “never” is a reason to check, not proof that an option is wrong.',
    whenToGiveUp:
      'Four options in four places make a slow question. If you are behind, check the easiest one, then guess, flag and move on.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'The ribbon moth breeds only in reed that has stood uncut for three years. Most reed beds in the Harle valley are nature reserves. The exception is Callow Fen, all of which is cut every winter for thatch. Wardens counted 40 adult ribbon moths there last July.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'Which conclusion is best supported?',
        options: [
          'The moth is becoming rarer in the valley.',
          'The moth has begun to breed in young reed.',
          'The moths at Callow Fen hatched elsewhere.',
          'Reed is never cut in the nature reserves.',
        ],
        correct: [2],
      },
      steps: [
        {
          text: 'The question has no keyword, so start with the option that has a name in it. Callow Fen “is cut every winter”.',
          quotes: ['is cut every winter'],
        },
        {
          text: 'Now find hatching, or a word like it. The moth “breeds only in reed that has stood uncut for three years”. That also rules out young reed.',
          quotes: ['breeds only in reed that has stood uncut for three years'],
          ruledOutIndexes: [1],
        },
        {
          text: 'Join the two places. The moth needs old reed, and Callow Fen has none, so the moths seen there hatched elsewhere.',
          revealedSlots: [0],
        },
        {
          text: 'In the test, stop there. The other two need more facts: one count cannot show a decline, and nothing says how the reserves are managed.',
          ruledOutIndexes: [0, 3],
        },
      ],
    },
  },
  author: {
    keyIdea: 'Separate what the author thinks from what the author reports.',
    howToSpot:
      'The question asks what the writer would agree with, or for the passage’s main point, purpose or tone.',
    fastRoute: [
      'If the question names a topic, scan for it. If not, read the last paragraph, then the first: the verdict is often there.',
      'Look for judging words, such as “rightly” or “hard to defend”, and for what follows “but” or “yet”.',
      'Put the author’s view in a few words of your own before you read the options.',
      'Match both its direction and its strength.',
    ],
    usualTrap:
      'A view that is in the passage but belongs to someone else, such as a critic whom the author goes on to answer.',
    howToRuleOut:
      'Drop options that are keener or harsher than the author, and those on matters that the author never judges.',
    whenToGiveUp:
      'If one search finds no opinion, guess and flag. Look again after the set’s other questions, when you know the passage better.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'Supporters call Brenmouth’s all-night library the council’s best idea in years. Critics reply that nobody needs a book at midnight. They miss the point: most night visitors come for a quiet desk. Yet heating five floors for thirty people is hard to defend, when one would do.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'The author would most likely agree that night opening:',
        options: [
          'is the council’s best recent idea.',
          'should end, to save on heating.',
          'should be used to lend more books.',
          'should go on, on a smaller scale.',
        ],
        correct: [3],
      },
      steps: [
        {
          text: 'Ask whose view each sentence gives. “Supporters call” it the best idea. The author only reports that.',
          quotes: ['Supporters call'],
          ruledOutIndexes: [0],
        },
        {
          text: '“They miss the point” is the author’s own voice. It dismisses the critics, so the author sees a use for night opening: desks, not books.',
          quotes: ['They miss the point'],
          ruledOutIndexes: [2],
        },
        {
          text: 'After “Yet” comes a reservation. What is “hard to defend” is heating five floors, not opening at all. Ending it goes too far.',
          quotes: ['hard to defend'],
          ruledOutIndexes: [1],
        },
        {
          text: 'In your own words: useful, but too big. That matches going on, on a smaller scale.',
        },
      ],
    },
  },
  except: {
    keyIdea:
      'Find the three that the passage supports. The one left over is the answer.',
    howToSpot:
      'The question has EXCEPT, NOT or “least” in it. Three options fit the passage, and you want the one that does not.',
    fastRoute: [
      'Tell yourself what you are after: the odd one out.',
      'Scan for the question’s subject. The three that fit are often close together.',
      'Tick off each option as you find it, expecting different words.',
      'Stop at three ticks, or as soon as the passage contradicts an option.',
    ],
    usualTrap:
      'Forgetting the EXCEPT halfway through, and choosing the first option that you find in the passage.',
    howToRuleOut:
      'Rule an option out only if the passage says it of the right person, place and time. The answer may be mentioned, but about something else.',
    whenToGiveUp:
      'These can take three searches for one mark. If the options are scattered, tick off what you can find quickly, then guess, flag and move on.',
    example: {
      blocks: [
        {
          type: 'paragraph',
          text: 'The Karsk expedition of 1911 had little luck. Its ship reached the coast five weeks late, and much of the flour had been spoiled by seawater. The dogs proved strong, but the only chronometer stopped in the first frost. A second expedition, in 1913, turned back when its surveyor fell ill.',
        },
      ],
      question: {
        kind: 'single',
        stem: 'The passage says that the 1911 expedition suffered all of these EXCEPT:',
        options: [
          'a delay.',
          'an illness.',
          'damaged food.',
          'failed equipment.',
        ],
        correct: [1],
      },
      steps: [
        {
          text: 'Scan for 1911, and tick options off as you read. “five weeks late” is a delay, and flour “spoiled by seawater” is damaged food.',
          quotes: ['five weeks late', 'spoiled by seawater'],
          ruledOutIndexes: [0, 2],
        },
        {
          text: 'Read on: “the only chronometer stopped”. That is failed equipment, and your third tick.',
          quotes: ['the only chronometer stopped'],
          ruledOutIndexes: [3],
        },
        {
          text: 'Choose the illness without searching for it. It is in the passage, but it belongs to “A second expedition”.',
          quotes: ['A second expedition'],
        },
      ],
    },
  },
} satisfies Record<string, MethodCard>;
