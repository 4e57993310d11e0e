import { explainBand } from './readiness';

test.each([
  [
    { band: 'notEnoughData', isMockMissing: true, unratedSections: [] },
    'For a first band, finish a sprint or full mock.',
  ],
  [
    {
      band: 'notEnoughData',
      isMockMissing: false,
      unratedSections: [
        { sectionId: 'DM', missingCount: 11 },
        { sectionId: 'SJ', missingCount: 3 },
      ],
    },
    'For a first band, answer more new questions: 11 in DM and 3 in SJ.',
  ],
  [
    { band: 'building', limitingSkill: { skillKey: 'pace', value: 41 } },
    'Pace holds you back: that skill is at 41, and Close starts at 50.',
  ],
  [
    { band: 'close', limitingSkill: { skillKey: 'DM.accuracy', value: 69.9 } },
    'Decision Making holds you back: that skill is at 69, and Ready starts at 70.',
  ],
  [
    { band: 'ready', limitingSkill: { skillKey: 'pace', value: 72.5 } },
    'Every section and your pace are at 70 or more.',
  ],
  [
    {
      band: 'close',
      trend: 'down',
      needsOnlyEvidence: true,
      limitingSkill: { skillKey: 'pace', value: 57 },
    },
    'More evidence needed: Pace has dipped, but your recent results as a whole are good enough for Ready, which starts at 70. Keep answering new questions.',
  ],
])('explains readiness %#', (readiness, expected) => {
  expect(explainBand(readiness)).toBe(expected);
});
