import { findCommonestReason } from './reasons';

const SECTION_LOG = { 0: {}, 1: {}, 2: {}, 3: {} };
const findReason = reasons =>
  findCommonestReason(SECTION_LOG, { ...reasons.map(reason => ({ reason })) });

test('the commonest reason is counted among the labelled questions', () => {
  expect(findReason(['slip', null, 'time', 'slip'])).toEqual({
    reasons: ['slip'],
    reasonCount: 2,
    taggedCount: 3,
  });
});

test('tied reasons are all named', () => {
  expect(findReason(['time', 'misread', 'time', 'misread']).reasons).toEqual([
    'misread',
    'time',
  ]);
});

test('reasons that were each given once name none', () => {
  expect(findReason(['time', 'misread'])).toBeNull();
});

test('a question outside the section’s log is not counted', () => {
  expect(findReason([null, null, null, 'slip', 'slip'])).toBeNull();
});
