import { getBestScore, type TrainerRecord } from '../modules/trainers/record';
import { LEVELS, type TrainerId } from '../modules/trainers/trainers';
import { formatDuration, formatSeconds } from '../utils/format';
import {
  BlendIcon,
  CalculatorIcon,
  type Icon,
  PercentIcon,
  TableIcon,
  TextSearchIcon,
} from './icons';

interface TrainerCopy {
  icon: Icon;
  summary: string;
  /** The habit that the trainer builds. */
  coaching: string;
  instruction: string;
  /** The heading of an item's explanation. */
  explanationTitle: string;
}

export const TRAINER_COPY: Record<TrainerId, TrainerCopy> = {
  calculator: {
    icon: CalculatorIcon,
    summary: 'Fewer keys, with memory and percent',
    coaching:
      'Key each sum as one chain, and never retype a result. The calculator works from left to right.',
    instruction:
      'Bring the answer to the display, then tap Check. If there was a shorter way, you will see it.',
    explanationTitle: 'A short way',
  },
  mentalMaths: {
    icon: PercentIcon,
    summary: 'Percentages, ratios, units and estimates',
    coaching:
      'Easy numbers are quicker in your head than on the calculator. Estimate first, and calculate only if you must.',
    instruction: 'Tap the answer. Each miss shows you the shortcut.',
    explanationTitle: 'The shortcut',
  },
  dataLookup: {
    icon: TableIcon,
    summary: 'The right value from a table or chart',
    coaching:
      'Read the question first. Then check the row, the column, the units and any footnote.',
    instruction: 'Tap the answer. Each miss shows you how to read it.',
    explanationTitle: 'How to read it',
  },
  syllogisms: {
    icon: BlendIcon,
    summary: 'All, no, some, most and only',
    coaching:
      'A conclusion follows only if it must be true. If you can picture one case where it fails, say No.',
    instruction:
      'Tap Yes or No. Each miss shows you a proof or a counter-example.',
    explanationTitle: 'Why',
  },
  scanning: {
    icon: TextSearchIcon,
    summary: 'Find the sentence that matters',
    coaching:
      'Don’t read the passage. Sweep down it for the shape of a word or number, and read only where you find it.',
    instruction:
      'Tap the sentence with a name, date or figure. Later levels ask for the one that decides a question.',
    explanationTitle: 'How to find it',
  },
};

/** Formats a round's length as "2 min" or "90 s". */
export function formatRoundLength(seconds: number): string {
  return seconds % 60 === 0 ? formatDuration(seconds) : formatSeconds(seconds);
}

export function describeLevel(level: number): string {
  return `Level ${level} of ${LEVELS.length}`;
}

export function describeStanding(record: TrainerRecord): string {
  const bestScore = getBestScore(record, record.level);
  return bestScore === null
    ? describeLevel(record.level)
    : `Level ${record.level} · Best ${bestScore} a minute`;
}
