import { startsWithOpener } from './sentences';

export type PhraseKind = 'numeral' | 'name' | 'numberWord';

export interface Phrase {
  kind: PhraseKind;
  text: string;
}

const MONTH =
  'January|February|March|April|May|June|July|August|September|October|November|December';
const UNIT =
  'per cent|million|billion|BC|AD|km|kg|(?:kilo|centi|milli)?(?:metres|grams|litres)|tonnes|tons|miles|feet|acres|hectares|degrees|years|months|weeks|days|hours|minutes|seconds';
const NUMERAL_PATTERN = new RegExp(
  `[£$€]?\\b\\d+(?:[.,:–]\\d+)*(?:%|°C|(?:s|st|nd|rd|th)?\\b)(?: (?:${MONTH})(?: \\d{4})?| (?:${UNIT})\\b)?`,
  'g',
);

const COUNT =
  'two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty';
const FRACTION = '-(?:third|quarter|fifth|sixth|eighth|tenth)s?';
/** A plural noun, by its ending. The exclusions are other words that end alike. */
const PLURAL =
  '(?!(?:was|has|its|does|perhaps|towards|always|sometimes|[a-z]+(?:ics|ifies))\\b)[a-z]+[^\\Wsiu]s';
const UNITS_DIGIT = `(?:-(?:one|${COUNT}))?`;
const MAGNITUDE = `(?: (?:hundred|thousand|million))+(?: and (?:${COUNT})${UNITS_DIGIT})?`;
const NOUN = ` (?:per cent|people|feet|${PLURAL})`;
// Each branch names its first word once, because Hermes tries every alternative at every word.
const NUMBER_WORD_PATTERN = new RegExp(
  `\\b(?:${[
    `(?:${COUNT})(?:${FRACTION}|th[- ]century|${UNITS_DIGIT}(?:${MAGNITUDE})?${NOUN})`,
    `(?:a|one)(?:${FRACTION}|${MAGNITUDE}${NOUN})`,
  ].join('|')})\\b`,
  'gi',
);

const CAPITALISED_WORD =
  "(?:[A-Z]['’])?[A-ZÀ-ÞĀ-ž][A-Za-zÀ-ž]+(?:-[A-Za-zÀ-ž]+)*";
/** Joins the words of one name, as in "Miller's Flat", "Sant'Elmo" and "Gulf of Sorn". */
const NAME_SEPARATOR = "(?:(?:['’]s?)? |['’]| of )";
const NAME_PATTERN = new RegExp(
  `(^|[^A-Za-zÀ-ž-])(${CAPITALISED_WORD}(?:${NAME_SEPARATOR}${CAPITALISED_WORD})*)`,
  'g',
);
const MIN_NAME_LENGTH = 4;

/** A capital at the start of a sentence or a quotation does not show a name. */
function listNames(sentence: string): string[] {
  return [...sentence.matchAll(NAME_PATTERN)]
    .map(([, precedingCharacter, words]) => {
      if (precedingCharacter === ' ') {
        return words;
      }
      return startsWithOpener(words) ? words.replace(/^\S+ (?:of )?/, '') : '';
    })
    .filter(name => name.length >= MIN_NAME_LENGTH);
}

/** Returns the dates, figures and names in `sentence`. */
export function listPhrases(sentence: string): Phrase[] {
  const labelPhrases = (kind: PhraseKind, texts: string[] | null) =>
    (texts ?? []).map(text => ({ kind, text }));
  return [
    ...labelPhrases('numeral', sentence.match(NUMERAL_PATTERN)),
    ...labelPhrases('name', listNames(sentence)),
    ...labelPhrases('numberWord', sentence.match(NUMBER_WORD_PATTERN)),
  ];
}
