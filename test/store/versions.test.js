import { intersection } from 'es-toolkit';
import { SCORING_VERSION } from '../../src/modules/history/scoringVersion';
import {
  FORMAT_VERSION,
  NewerFormatError,
} from '../../src/services/storage/formatVersion';
import { VERSION_1_RECORDS } from '../../src/services/storage/migrations/version2/version1Records';
import { RECORDS } from '../../src/services/storage/records';
import {
  completeSession,
  getQuestionLog,
  getSummary,
  openSession,
  SPRINT,
  VR_TASTER,
} from '../support/appActions';
import {
  advanceSeconds,
  createApp,
  installFakeTimers,
  killApp,
  launchApp,
  launchPremiumApp,
  listOutcomes,
  relaunchAtEachKillPoint,
} from '../support/testApp';
import { editRecord } from '../support/testStorage';

let app;
let mockId;
let records;

function setScoringVersion(scoringVersion) {
  for (const key of records.keys()) {
    editRecord(records, key, envelope => {
      envelope.scoringVersion &&= scoringVersion;
    });
  }
}

function raiseFormatVersion(key) {
  editRecord(records, key, envelope => {
    envelope.version = FORMAT_VERSION + 1;
  });
}

beforeEach(async () => {
  installFakeTimers();
  app = await launchPremiumApp();
  await completeSession(app, VR_TASTER);
  mockId = await completeSession(app, SPRINT);
  await openSession(app, SPRINT);
  await app.waitForWrites();
  records = killApp(app);
});

test.each([
  ['every record', () => [...records.keys()].forEach(raiseFormatVersion)],
  [
    'its version record alone',
    () =>
      editRecord(records, 'formatVersion', envelope => {
        envelope.data = FORMAT_VERSION + 1;
      }),
  ],
  [
    'its settings, with no version record',
    () => {
      records.delete('formatVersion');
      raiseFormatVersion('settings');
    },
  ],
  ['its scoring version', () => setScoringVersion(SCORING_VERSION + 1)],
])(
  'data that is newer by %s is refused and left unchanged',
  async (_, makeNewer) => {
    makeNewer();
    const { loadStores, storage } = await createApp({ records });
    await expect(loadStores()).rejects.toThrow(NewerFormatError);
    await advanceSeconds(60);
    expect(storage.writtenBatches).toEqual([]);
  },
);

describe('after a change of scoring version', () => {
  let expected;

  async function loadDerivedData(launched) {
    const { report, entry } = await launched.progress.loadOutcome(mockId);
    return {
      report,
      entry,
      summary: getSummary(launched),
      questionLog: getQuestionLog(launched),
    };
  }

  // The earlier rules gave other figures, all of them valid.
  beforeEach(async () => {
    expected = await loadDerivedData(app);
    setScoringVersion(SCORING_VERSION - 1);
    editRecord(records, 'overview', ({ data }) => {
      data.summary.skills.pace.value = 1;
    });
    editRecord(records, 'history:0', ({ data }) => {
      data.entries[1].evidence = [];
    });
    editRecord(records, `report:${mockId}`, ({ data }) => {
      data.marksLostTime = 99;
    });
    editRecord(records, 'attempts:VR', envelope => {
      envelope.data = {};
    });
  });

  test('every derived record is replayed, wherever the replay is killed', async () => {
    const apps = await relaunchAtEachKillPoint(records);
    for (const actual of await listOutcomes(apps, loadDerivedData)) {
      expect(actual).toEqual(expected);
    }
  });

  test('nothing counts as damaged', async () => {
    const { services } = await launchApp({ records });
    expect(services.logger.errors).toEqual([]);
  });

  test('only the first launch replays', async () => {
    const first = await launchApp({ records });
    const second = await launchApp({ records: killApp(first) });
    expect(first.status.getState().upgradeFraction).not.toBeNull();
    expect(second.status.getState().upgradeFraction).toBeNull();
  });
});

test('no record reuses the name of one that a migration converts', () => {
  expect(
    intersection(Object.keys(RECORDS), Object.keys(VERSION_1_RECORDS)),
  ).toEqual([]);
});
