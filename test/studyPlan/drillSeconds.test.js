import { bundledContent } from '../../src/content';
import {
  getDrillSeconds,
  listCandidateIds,
  planDrill,
} from '../../src/modules/planning/drillPlan';
import {
  completeSession,
  getPracticeContext,
  VR_TASTER,
  VR_TRIAGE_DRILL,
} from '../support/appActions';
import { findTask } from '../support/planActions';
import { installFakeTimers, launchPremiumApp } from '../support/testApp';

const INFERENCE_DRILL = {
  type: 'drill',
  mode: 'type',
  questionType: 'inference',
};

let app;

async function loadClockSeconds(request) {
  const context = getPracticeContext(app);
  const candidates = await bundledContent.loadQuestions(
    listCandidateIds(request, context),
  );
  const { plan } = planDrill(request, context, candidates);
  return plan.sections[0].durationSeconds;
}

// The triage drill leaves some passages partly seen, after today's list is planned.
beforeAll(async () => {
  installFakeTimers();
  app = await launchPremiumApp();
  app.settings.updateSettings({ timeMultiplier: 1.25 });
  await completeSession(app, VR_TRIAGE_DRILL);
});

test.each([
  VR_TASTER,
  VR_TRIAGE_DRILL,
  INFERENCE_DRILL,
  { ...VR_TASTER, isDailyDrill: true },
  { type: 'drill', mode: 'guess', sectionId: 'VR' },
  { type: 'drill', mode: 'pace', sectionId: 'DM' },
  { type: 'drill', mode: 'stamina', sectionId: 'QR' },
])('getDrillSeconds equals the clock of %j', async request => {
  expect(getDrillSeconds(request, getPracticeContext(app))).toBe(
    await loadClockSeconds(request),
  );
});

test('a task’s minutes are its clock, rounded up', async () => {
  const { item, request } = findTask(app, 'dailyDrill');
  expect(item.minutes).toBe(Math.ceil((await loadClockSeconds(request)) / 60));
});
