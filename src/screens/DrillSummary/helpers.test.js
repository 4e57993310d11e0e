import { describeSkillChange } from './helpers';

const createSkill = (value, evidenceCount) => ({ value, evidenceCount });

test.each([
  [createSkill(50, 0), createSkill(55, 12), null],
  [createSkill(55, 12), createSkill(58, 22), 'now rated'],
  [createSkill(55.9, 20), createSkill(58.1, 30), 'up 3'],
  [createSkill(55, 20), createSkill(53, 30), 'down 2'],
  [createSkill(55.1, 20), createSkill(55.9, 30), 'no change'],
])('describes a change from %j to %j', (before, after, expected) => {
  expect(describeSkillChange({ before, after })).toBe(expected);
});
