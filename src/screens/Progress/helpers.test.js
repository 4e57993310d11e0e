import { CATALOGUE } from '../../content';
import {
  describeDeletion,
  getEntryStatusLabel,
  getEntryTitle,
} from './helpers';

const [PACK] = CATALOGUE.packs;
const ENTRY = {
  type: 'drill',
  drillMode: 'pack',
  templateOrPackId: PACK.id,
  sectionId: 'VR',
  status: 'completed',
  endedAt: '2027-03-01T10:00:00Z',
  evidence: [],
};

test.each([
  [{}, PACK.title],
  [{ drillMode: 'pace' }, 'Pace drill: VR'],
  [{ templateOrPackId: 'retired-pack' }, 'Drill: VR'],
])('an entry with %j has the title %j', (fields, expected) => {
  expect(getEntryTitle({ ...ENTRY, ...fields })).toBe(expected);
});

test.each([
  [{}, null],
  [{ wasEndedEarly: true }, 'Ended early'],
  [{ status: 'abandoned' }, 'Abandoned'],
  [{ status: 'abandoned', isFreeSprint: true }, 'Set aside'],
])('an entry with %j has the status label %j', (fields, expected) => {
  expect(getEntryStatusLabel({ ...ENTRY, ...fields })).toBe(expected);
});

test.each([
  [[], 'will not change'],
  [[{ skillKey: 'pace' }], 'will be worked out again'],
])(
  'deleting an entry with evidence %j says that the skills %s',
  (evidence, expected) => {
    expect(describeDeletion({ ...ENTRY, evidence })).toContain(expected);
  },
);
