import { findQuotedSentences, splitByQuotes } from './highlight';

const markQuotes = quotes =>
  splitByQuotes('the fee (£5) was never paid', quotes)
    .map(({ text, isHighlighted }) =>
      isHighlighted ? text.toUpperCase() : text,
    )
    .join('');

test.each([
  [
    'a quote from another paragraph',
    ['harbour'],
    'the fee (£5) was never paid',
  ],
  ['quotes in any order', ['paid', 'the'], 'THE fee (£5) was never PAID'],
  [
    'overlapping quotes',
    ['was never', 'never paid'],
    'the fee (£5) WAS NEVER PAID',
  ],
  ['a quote with punctuation', ['fee (£5)'], 'the FEE (£5) was never paid'],
])('handles %s', (_, quotes, expected) => {
  expect(markQuotes(quotes)).toBe(expected);
});

describe('findQuotedSentences', () => {
  const stimulus = {
    blocks: [
      {
        type: 'paragraph',
        text: 'It rained. Dr Ash left early. The dam held.',
      },
    ],
  };

  test('returns each sentence once, in the order of the passage', () => {
    expect(findQuotedSentences(stimulus, ['dam', 'early', 'Ash'])).toEqual([
      'Dr Ash left early.',
      'The dam held.',
    ]);
  });

  test('returns a quote that spans two sentences as it is', () => {
    expect(findQuotedSentences(stimulus, ['early. The dam'])).toEqual([
      'early. The dam',
    ]);
  });
});
