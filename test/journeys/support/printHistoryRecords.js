// Prints the stored records of one completed VR taster for each start time (epoch ms) in the arguments.
import { generateRecords } from '../../../dev/scenarios/generateRecords';
import { playSession } from '../../../dev/scenarios/playSession';

const TASTER_REQUEST = { type: 'drill', mode: 'pack', packId: 'vr-taster' };
const startTimesMs = process.argv.slice(2).map(Number);

async function simulateTasters({ stores, time }) {
  for (const startMs of startTimesMs) {
    time.nowMs = startMs;
    await stores.launcher.launchSession(TASTER_REQUEST);
    playSession(stores, {
      accuracy: 1,
      rushRate: 0,
      deferRate: 0,
      timeFactor: 1,
      getRandom: () => 0.5,
      spendSeconds: seconds => (time.nowMs += Math.round(seconds * 1000)),
    });
    await stores.waitForWrites();
  }
}

generateRecords({ billing: null }, startTimesMs[0], simulateTasters).then(
  records => console.log(JSON.stringify(records)),
);
