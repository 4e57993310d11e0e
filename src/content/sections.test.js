import { getMeanTargetSeconds, getSection, SECTION_IDS } from './sections';

test('the sections are in exam order', () => {
  expect(SECTION_IDS).toEqual(['VR', 'DM', 'QR', 'SJ']);
});

test.each([
  ['VR', 44, 22, false],
  ['DM', 35, 37, true],
  ['QR', 36, 26, true],
  ['SJ', 69, 26, false],
])(
  '%s has %d questions in %d minutes, and calculator %s',
  (sectionId, questionCount, minutes, calculator) => {
    expect(getSection(sectionId)).toMatchObject({
      questionCount,
      minutes,
      calculator,
    });
  },
);

test.each([
  ['VR', 30],
  ['DM', 63],
  ['QR', 43],
  ['SJ', 23],
])('%s has a mean target of %d s', (sectionId, expected) => {
  expect(getMeanTargetSeconds(getSection(sectionId))).toBe(expected);
});
