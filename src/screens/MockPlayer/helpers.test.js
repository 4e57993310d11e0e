import { describeOutstandingQuestions, matchesFilter } from './helpers';

const SKIPPED = {
  answer: null,
  marksAvailable: 1,
  wasDisplayed: true,
  flagged: false,
};

const RESPONSES = {
  answered: { ...SKIPPED, answer: [1], flagged: true },
  partial: { ...SKIPPED, answer: [1, null] },
  skipped: SKIPPED,
  unseen: { ...SKIPPED, wasDisplayed: false },
};

test.each([
  ['All', ['answered', 'partial', 'skipped', 'unseen']],
  ['Flagged', ['answered']],
  ['Incomplete', ['partial', 'skipped']],
  ['Unseen', ['unseen']],
])('the %s filter', (filter, expected) => {
  expect(
    Object.keys(RESPONSES).filter(name =>
      matchesFilter(RESPONSES[name], filter),
    ),
  ).toEqual(expected);
});

test('counts blank, partly answered and flagged questions separately', () => {
  expect(describeOutstandingQuestions(Object.values(RESPONSES))).toBe(
    'You have 2 blank questions, 1 partly answered and 1 flagged.',
  );
});

test('a withdrawn question is not counted as blank', () => {
  const withdrawn = { ...RESPONSES.unseen, marksAvailable: 0 };

  expect(describeOutstandingQuestions([withdrawn, RESPONSES.skipped])).toBe(
    'You have 1 blank question and 0 flagged.',
  );
});
