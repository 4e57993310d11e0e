import { describeOutstandingQuestions, matchesFilter } from './helpers';

const RESPONSES = {
  answered: { answer: [1], wasDisplayed: true, flagged: true },
  partial: { answer: [1, null], wasDisplayed: true, flagged: false },
  skipped: { answer: null, wasDisplayed: true, flagged: false },
  unseen: { answer: null, wasDisplayed: false, flagged: false },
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
