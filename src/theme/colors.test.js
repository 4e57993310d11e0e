import { converter, wcagContrast } from 'culori';
import { themes } from './themes';
import { barRoles, outcomeTones, seriesRoles, tones } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
/** From lime to sea green, in OKLCH degrees. */
const GREEN_HUE_RANGE = [105, 185];

const SURFACES = ['page', 'surface', 'quietFill'];
const TEXT_ROLES = ['heading', 'text', 'textBody', 'textMuted', 'action'];
const STATUS_ROLES = ['good', 'warning', 'danger', 'behind', 'ahead'];

const listPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({ foreground, background })),
  );

const TEXT_PAIRS = [
  ...Object.values(tones),
  ...listPairs([...TEXT_ROLES, ...STATUS_ROLES], SURFACES),
  ...listPairs(TEXT_ROLES, [
    'selectedFill',
    'targetFill',
    'goodFill',
    'warningFill',
    'dangerFill',
  ]),
  ...listPairs(['text'], ['highlight']),
  ...listPairs(
    ['onHero', 'onHeroMuted', 'onHeroAccent'],
    ['hero', 'backdropTop', 'backdropMiddle', 'backdropBottom'],
  ),
  ...listPairs(seriesRoles, ['surface']),
  ...listPairs(['onSeries'], seriesRoles),
];

const GRAPHIC_PAIRS = [
  ...listPairs(
    [
      'outline',
      'selected',
      'target',
      'todayOutline',
      ...Object.keys(outcomeTones),
    ],
    SURFACES,
  ),
  ...listPairs(['primary', 'destructive', 'barStrong'], ['page', 'surface']),
  ...listPairs(['timer'], ['border']),
];

/** What a question shows before it is marked. */
const QUESTION_ROLES = [
  'selected',
  'selectedFill',
  'primary',
  'timer',
  'highlight',
  'submitKey',
  ...seriesRoles,
  ...barRoles,
];

function isGreen(color) {
  const { h: hue } = converter('oklch')(color);
  return hue >= GREEN_HUE_RANGE[0] && hue <= GREEN_HUE_RANGE[1];
}

describe.each(Object.values(themes))('the $scheme theme', ({ colors }) => {
  const findPairsBelow = (pairs, minContrast) =>
    pairs
      .map(pair => ({
        ...pair,
        contrast: wcagContrast(
          colors[pair.foreground],
          colors[pair.background],
        ),
      }))
      .filter(({ contrast }) => contrast < minContrast);

  test('text has a contrast of 4.5 against each of its backgrounds', () => {
    expect(findPairsBelow(TEXT_PAIRS, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('controls and marks have a contrast of 3 against each of their backgrounds', () => {
    expect(findPairsBelow(GRAPHIC_PAIRS, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });

  test('an unmarked question has no green or lime', () => {
    const greenRoles = ['good', 'goodFill', 'accent', 'accentFill'];

    expect(
      [...greenRoles, ...QUESTION_ROLES].filter(role => isGreen(colors[role])),
    ).toEqual(greenRoles);
  });
});
