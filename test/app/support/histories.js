import {
  createCandidateControls,
  playSession,
} from '../../../dev/scenarios/playSession';

const AVERAGE_CANDIDATE = {
  accuracy: 0.65,
  rushRate: 0.15,
  deferRate: 0.1,
  timeFactor: 1.3,
};

/** Returns a `simulate` function for `renderHome`, which plays each of `requests`. */
export function createHistory(requests, candidate = AVERAGE_CANDIDATE) {
  return async ({ stores, time }) => {
    for (const request of requests) {
      await stores.launcher.launchSession(request);
      playSession(stores, {
        ...createCandidateControls(1, time),
        ...candidate,
      });
      await stores.waitForWrites();
    }
  };
}
