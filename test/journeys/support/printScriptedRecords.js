// Prints the stored records of the sessions in the JSON argument, played one a day up to the day before `START_TIME`.
import { generateRecords } from '../../../dev/scenarios/generateRecords';
import { DAY_MS } from '../../../src/utils/time';
import { CANDIDATES, playScript } from '../../support/scriptedCandidates';
import { START_TIME } from './clock';

const sessions = JSON.parse(process.argv[2]);
const startMs = Date.parse(START_TIME) - sessions.length * DAY_MS;
// The scenario's store account replaces this entitlement at launch.
const billing = {
  getEntitlement: async () => ({
    premium: true,
    plan: 'lifetime',
    expiresAt: null,
  }),
};

async function simulateSessions({ stores, time }) {
  for (const [index, [request, candidateName]] of sessions.entries()) {
    time.nowMs = startMs + index * DAY_MS;
    await stores.launcher.launchSession(request);
    playScript(
      stores,
      CANDIDATES[candidateName],
      seconds => (time.nowMs += Math.round(seconds * 1000)),
    );
    // This affects only a session that the candidate stopped.
    stores.session.dispatchEvent({ type: 'abandon' });
    await stores.waitForWrites();
  }
}

generateRecords({ billing }, startMs, simulateSessions).then(records =>
  console.log(JSON.stringify(records)),
);
