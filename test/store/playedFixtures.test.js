import { difference, range } from 'es-toolkit';
import { FORMAT_VERSION } from '../../src/services/storage/formatVersion';
import { parseKey } from '../../src/services/storage/keys';
import { RECORDS } from '../../src/services/storage/records';
import { getPlayedFixtureName, loadFixture } from '../fixtures/fixtureFiles';
import { observeHistory, playFixture } from '../fixtures/playFixture';
import { listMissingQuestionIds, loadOutcomes } from '../support/appActions';
import {
  createServices,
  installFakeTimers,
  launchOnFixture,
  restartApp,
} from '../support/testApp';

// `npm run fixture:write` freezes the fixture of each format from version 2. Never replace that of a
// released format: if this file fails, the change needs a migration. See docs/storage.md.

const FIXTURE_NAMES = range(2, FORMAT_VERSION + 1).map(getPlayedFixtureName);

let newFixture;

beforeAll(async () => {
  installFakeTimers();
  newFixture = await playFixture(await createServices());
});

test('a new fixture holds every original record but the reset marker', () => {
  const originalNames = Object.keys(RECORDS).filter(
    name => RECORDS[name].role === 'original',
  );
  const storedNames = Object.keys(newFixture.records).map(
    key => parseKey(key).name,
  );
  expect(difference(originalNames, storedNames)).toEqual(['pendingReset']);
});

describe.each([
  ['a new fixture', () => newFixture],
  ...FIXTURE_NAMES.map(name => [name, () => loadFixture(name)]),
])('%s', (_, getFixture) => {
  let fixture;
  let app;

  beforeEach(async () => {
    fixture = getFixture();
    app = await launchOnFixture(fixture);
  });

  test('opens with its marks, its seen questions and its mock in progress', async () => {
    expect(await observeHistory(app)).toEqual(fixture.expectedHistory);
  });

  test('gives the same after a replay', async () => {
    app.storage.records.delete('overview');
    app = await restartApp(app);
    expect(await observeHistory(app)).toEqual(fixture.expectedHistory);
  });

  test('has no damaged record', async () => {
    await loadOutcomes(app);
    expect(app.services.logger.errors).toEqual([]);
  });

  test('can show every question in its review', async () => {
    const outcomes = await loadOutcomes(app);
    expect(await listMissingQuestionIds(app, outcomes)).toEqual([]);
  });
});
