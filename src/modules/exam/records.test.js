import { omit } from 'es-toolkit';
import * as v from 'valibot';
import { completeMock } from '../../../test/support/sessionFixtures';
import {
  responseSchema,
  sessionHeaderSchema,
  sessionSectionsSchema,
} from './records';

const { session, responses } = completeMock({ VR: [{}, {}], DM: [{}] });

describe('sessionHeaderSchema', () => {
  test('keeps every field of a session from the engine but its sections', () => {
    expect(v.parse(sessionHeaderSchema, session)).toEqual(
      omit(session, ['sections']),
    );
  });

  test.each([
    { type: 'drill' },
    { type: 'drill', drillMode: 'sprint' },
    { status: 'paused' },
    { phase: 'open' },
    { startedAt: 'yesterday' },
    { timeMultiplier: 2 },
  ])('rejects %j', fields => {
    expect(v.is(sessionHeaderSchema, { ...session, ...fields })).toBe(false);
  });
});

test.each([
  ['the sections from the engine', true, session.sections],
  ['no section', false, []],
  [
    'a section without questions',
    false,
    [{ ...session.sections[0], questionIds: [] }],
  ],
])('for %s, sessionSectionsSchema gives %s', (_, expected, sections) => {
  expect(v.is(sessionSectionsSchema, sections)).toBe(expected);
});

describe('responseSchema', () => {
  test('accepts a response from the engine', () => {
    expect(v.parse(responseSchema, responses[0])).toEqual(responses[0]);
  });

  test.each([
    { secondsSpent: -1 },
    { answer: 'B' },
    { sectionId: 'AR' },
    { changedCount: 0.5 },
    { credit: 0.25 },
    { questionType: 'essay' },
  ])('rejects %j', fields => {
    expect(v.is(responseSchema, { ...responses[0], ...fields })).toBe(false);
  });
});
