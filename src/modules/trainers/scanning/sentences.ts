// Hermes has no Intl.Segmenter.

/** End punctuation, closing quotes and space, before a capital, a digit or a currency sign. */
const BOUNDARY_PATTERN =
  /([.?!…]+)(['"’”)\]]*)\s+(?=['"‘“([]*[A-ZÀ-ÞĀ-ž\d£$€])/g;
/** These never end a sentence. */
const PREFIX_PATTERN =
  /\b(?:Dr|Mr|Mrs|Ms|Prof|Rev|Capt|Col|Gen|Lt|Sgt|Mt|e\.g|i\.e|cf|vs?)$/;
/** These may end a sentence. A single letter covers initials, "a.m." and "U.S.". */
const ABBREVIATION_PATTERN =
  /(?:^[('"‘“]*|\.)(?:[A-Za-z]|St|Co|Ltd|Inc|Bros|Jr|Sr|Nos?|[Ff]ig|[Vv]ol|pp|ca|al|etc|approx)$/;
/** Words that are capitalised only at the start of a sentence. */
const OPENER_PATTERN =
  /^['"‘“([]*(?:The|An?|It|Its|This|That|These|Those|There|They|Their|He|His|She|Her|We|In|On|At|By|For|From|To|Of|As|If|But|Yet|When|While|After|Before|Although|However|Since|Some|Most|Many|Each|Only|No|Not)[\s,]/;

export function startsWithOpener(text: string): boolean {
  return OPENER_PATTERN.test(text);
}

/** Where it cannot tell, it keeps two sentences together, which leaves every phrase whole. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const match of text.matchAll(BOUNDARY_PATTERN)) {
    const [boundary, punctuation, closingQuotes] = match;
    const end = match.index + boundary.length;
    const lastWord = text.slice(
      text.lastIndexOf(' ', match.index) + 1,
      match.index,
    );
    const isFullStop = punctuation === '.';
    const isDoubtful = isFullStop
      ? ABBREVIATION_PATTERN.test(lastWord)
      : closingQuotes !== '';
    const isPrefix = isFullStop && PREFIX_PATTERN.test(lastWord);
    if (!isPrefix && (!isDoubtful || startsWithOpener(text.slice(end)))) {
      sentences.push(text.slice(start, end));
      start = end;
    }
  }
  return [...sentences, text.slice(start)].map(sentence => sentence.trim());
}
