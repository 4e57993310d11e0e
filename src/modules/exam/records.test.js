import * as v from 'valibot';
import { completeMock } from '../../../test/support/sessionFixtures';
import { responseSchema, sessionSchema } from './records';

const { session, responses } = completeMock({ VR: [{}, {}], DM: [{}] });

describe('sessionSchema', () => {
  test('accepts a session from the engine', () => {
    expect(v.parse(sessionSchema, session)).toEqual(session);
  });

  test.each([
    { currentSectionIndex: 2 },
    { currentIndex: 3 },
    { sections: [] },
    { status: 'paused' },
    { startedAt: 'yesterday' },
    { timeMultiplier: 2 },
  ])('rejects %j', fields => {
    expect(v.is(sessionSchema, { ...session, ...fields })).toBe(false);
  });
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
  ])('rejects %j', fields => {
    expect(v.is(responseSchema, { ...responses[0], ...fields })).toBe(false);
  });
});
