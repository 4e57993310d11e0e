/** A verb phrase, split so that a list of them need not repeat "is" or "does not". */
interface VerbPhrase {
  auxiliary: string;
  rest: string;
}

export type GrammaticalNumber = 'singular' | 'plural';

export interface Property {
  /** How a noun phrase names a member that has it. */
  role: 'noun' | 'adjective' | 'clause';
  positive: Record<GrammaticalNumber, VerbPhrase>;
  negative: Record<GrammaticalNumber, VerbPhrase>;
}

export interface Setting {
  intro: string;
  noun: Record<GrammaticalNumber, string>;
  relativePronoun: 'who' | 'that';
  properties: Property[];
}

function createComplement(
  role: Property['role'],
  singular: string,
  plural: string,
): Property {
  return {
    role,
    positive: {
      singular: { auxiliary: 'is', rest: singular },
      plural: { auxiliary: 'are', rest: plural },
    },
    negative: {
      singular: { auxiliary: 'is not', rest: singular },
      plural: { auxiliary: 'are not', rest: plural },
    },
  };
}

/** Parses "a twin", "blue" or "to have a lid". Plurals and verbs other than "have" must be regular. */
function parseProperty(text: string): Property {
  const [firstWord, secondWord, ...otherWords] = text.split(' ');
  if (firstWord === 'a' || firstWord === 'an') {
    return createComplement(
      'noun',
      text,
      `${[secondWord, ...otherWords].join(' ')}s`,
    );
  }
  if (firstWord !== 'to') {
    return createComplement('adjective', text, text);
  }
  const plain = [secondWord, ...otherWords].join(' ');
  const inflected = [
    secondWord === 'have' ? 'has' : `${secondWord}s`,
    ...otherWords,
  ].join(' ');
  return {
    role: 'clause',
    positive: {
      singular: { auxiliary: '', rest: inflected },
      plural: { auxiliary: '', rest: plain },
    },
    negative: {
      singular: { auxiliary: 'does not', rest: plain },
      plural: { auxiliary: 'do not', rest: plain },
    },
  };
}

type SettingRow = [
  singular: string,
  plural: string,
  location: string,
  properties: string,
];

// No property of a setting makes another more or less likely, so belief gives no cue.
// prettier-ignore
const PEOPLE: SettingRow[] = [
  ['member', 'members', 'of a choir', 'a cyclist, a teacher, a twin, a gardener, a vegetarian'],
  ['guest', 'guests', 'at a wedding', 'a nurse, a pianist, a swimmer, a beekeeper, to speak Welsh'],
  ['passenger', 'passengers', 'on a coach tour', 'a golfer, an engineer, a birdwatcher, to wear glasses, to own a cat'],
  ['student', 'students', 'in an evening class', 'left-handed, to play chess, to walk to class, to speak Italian, to keep a diary'],
  ['volunteer', 'volunteers', 'at a festival', 'a runner, a dentist, a drummer, to own a dog, to drink coffee'],
  ['employee', 'employees', 'of a small firm', 'part-time, to play tennis, to speak Hindi, to work upstairs, to wear a watch'],
  ['resident', 'residents', 'of one street', 'a painter, a climber, a pharmacist, to grow tomatoes, to read poetry'],
  ['contestant', 'contestants', 'in a quiz', 'a librarian, a rower, a violinist, to wear a hat, to like olives'],
];
// prettier-ignore
const THINGS: SettingRow[] = [
  ['vase', 'vases', 'on a stall', 'blue, tall, chipped, imported, to have a handle'],
  ['book', 'books', 'on a shelf', 'illustrated, signed, second-hand, translated, to have a red cover'],
  ['flat', 'flats', 'in one block', 'furnished, open-plan, to have a balcony, to face east, to have a green door'],
  ['bicycle', 'bicycles', 'in a rack', 'silver, electric, muddy, to have a basket, to have a bell'],
  ['coat', 'coats', 'in a cloakroom', 'grey, hooded, woollen, belted, to have a zip'],
  ['parcel', 'parcels', 'in a van', 'square, urgent, heavy, to come from Leeds, to have a yellow label'],
  ['cake', 'cakes', 'at a fair', 'round, iced, sliced, to contain nuts, to contain ginger'],
  ['boat', 'boats', 'in a harbour', 'white, wooden, hired, to have a cabin, to display a flag'],
  ['painting', 'paintings', 'in a gallery', 'signed, framed, Dutch, large, to hang upstairs'],
  ['dog', 'dogs', 'at a show', 'brown, male, to wear a collar, to like water, to live on a farm'],
  ['clock', 'clocks', 'in a workshop', 'French, oval, engraved, to run fast, to have a black dial'],
  ['suitcase', 'suitcases', 'on a trolley', 'black, locked, scratched, to have a strap, to have a name tag'],
];

function parseSettings(
  rows: SettingRow[],
  relativePronoun: Setting['relativePronoun'],
): Setting[] {
  return rows.map(([singular, plural, location, properties]) => ({
    intro: `Among the ${plural} ${location}:`,
    noun: { singular, plural },
    relativePronoun,
    properties: properties.split(', ').map(parseProperty),
  }));
}

export const SETTINGS = [
  ...parseSettings(PEOPLE, 'who'),
  ...parseSettings(THINGS, 'that'),
];
