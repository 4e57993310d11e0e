import { memoize, sumBy } from 'es-toolkit';

/** The widest advance of each character class in the app's bold font, in em. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijlI.,:;'\s]/, 0.3],
  [/[frtJ()/?²³-]/, 0.44],
  [/[aceksvxz]/, 0.6],
  [/[mwMW%]/, 1],
  [/[A-Z£]/, 0.78],
];
const DEFAULT_CHARACTER_WIDTH = 0.67;

const getCharacterWidth = memoize((character: string) => {
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return match ? match[1] : DEFAULT_CHARACTER_WIDTH;
});

/** Returns an upper estimate, because React Native cannot measure text before it renders. */
export function estimateMaxWidth(texts: string[], fontSize: number): number {
  return (
    fontSize *
    Math.max(...texts.map(text => sumBy([...text], getCharacterWidth)))
  );
}

export function splitIntoWords(texts: string[]): string[] {
  return texts.flatMap(text => text.split(' '));
}
