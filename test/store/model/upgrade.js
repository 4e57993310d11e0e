import { range } from 'es-toolkit';
import { HISTORY_PAGE_SIZE } from '../../../src/modules/history/historyPages';
import {
  createApp,
  createServices,
  flushPromises,
  LAUNCH_MS,
  launchApp,
} from '../../support/testApp';
import { blockCall } from '../../support/testStorage';
import {
  CORRECT_OPTION,
  QUESTION_COUNT,
  QUESTIONS_PER_SECTION,
  SECTION_MS,
  SHORT_PAPER_CONTENT,
  VERSION_1_PAPERS,
} from './content';
import { checkRecords } from './observations';
import { injectWriteFaults } from './writeFaults';

/** A sequence's third mock opens a second history page. */
const FIRST_SEQUENCE_NUMBER = HISTORY_PAGE_SIZE - 2;

const toTimestamp = epochMs => new Date(epochMs).toISOString();

/** Creates a model mock that has displayed every question up to `questionIndex`. By default it has just ended. */
function createMock(
  { answers, flags, questionIndex = QUESTION_COUNT - 1, remainingMs = 0 },
  paperIndex,
) {
  const sectionCount = Math.floor(questionIndex / QUESTIONS_PER_SECTION) + 1;
  return {
    id: `mock-${paperIndex}`,
    ageMs: sectionCount * SECTION_MS - remainingMs,
    phase: 'questions',
    remainingMs,
    questionIndex,
    responses: range(QUESTION_COUNT).map(index => ({
      index,
      answer: index <= questionIndex ? answers[index] : null,
      flagged: index <= questionIndex && flags[index],
      wasDisplayed: index <= questionIndex,
    })),
  };
}

function encodeHeader({ id, ageMs, remainingMs, questionIndex }, paperIndex) {
  const startMs = LAUNCH_MS - ageMs;
  const sectionIndex = Math.floor(questionIndex / QUESTIONS_PER_SECTION);
  const isActive = remainingMs > 0;
  return {
    id,
    type: 'full',
    templateOrPackId: `retired-${paperIndex}`,
    drillMode: null,
    isFreeSprint: false,
    sequenceNumber: FIRST_SEQUENCE_NUMBER + paperIndex,
    status: isActive ? 'inProgress' : 'completed',
    dailyDrillDate: null,
    timeMultiplier: 1,
    startedAt: toTimestamp(startMs),
    reopenedAt: null,
    endedAt: isActive ? null : toTimestamp(LAUNCH_MS),
    currentSectionIndex: sectionIndex,
    sectionStatus: isActive ? 'open' : 'expired',
    sectionDeadlines: range(sectionIndex + 1).map(index =>
      toTimestamp(startMs + (index + 1) * SECTION_MS),
    ),
    lastTickMs: LAUNCH_MS,
    currentIndex: questionIndex,
    seenCount: (sectionIndex + 1) * QUESTIONS_PER_SECTION,
    deferredIndexes: [],
    isSecondPass: false,
  };
}

function encodeResponse(
  { index, answer, flagged, wasDisplayed },
  sessionId,
  sections,
) {
  const { sectionId, questionIds } =
    sections[Math.floor(index / QUESTIONS_PER_SECTION)];
  const isAnswered = answer !== null;
  return {
    sessionId,
    questionId: questionIds[index % QUESTIONS_PER_SECTION],
    sectionId,
    orderInSession: index,
    answer: isAnswered ? [answer] : null,
    isCorrect: isAnswered ? answer === CORRECT_OPTION : null,
    secondsSpent: 0,
    firstAction: isAnswered ? 'answer' : null,
    firstActionSeconds: isAnswered ? 0 : null,
    flagged,
    changedCount: 0,
    answeredAtRemainingSec: isAnswered ? SECTION_MS / 1000 : null,
    wasDeferredBeforeAnswer: false,
    wasDisplayed,
    isFirstSight: true,
  };
}

/** Returns the `[key, data]` pairs under which version 1 stored `mock`. */
function encodeMock(mock, paperIndex) {
  const sections = VERSION_1_PAPERS[paperIndex].map(
    ({ sectionId, questionIds }) => ({
      sectionId,
      questionIds,
      durationSeconds: SECTION_MS / 1000,
    }),
  );
  return [
    [`session:${mock.id}`, encodeHeader(mock, paperIndex)],
    [`sections:${mock.id}`, sections],
    ...mock.responses.map(response => [
      `response:${mock.id}:${response.index}`,
      encodeResponse(response, mock.id, sections),
    ]),
  ];
}

function createVersion1Database({ completedMocks, activeMock }) {
  const history = completedMocks.map(createMock);
  const mock = activeMock && createMock(activeMock, history.length);
  const seenIds = VERSION_1_PAPERS.slice(0, history.length)
    .flat()
    .flatMap(section => section.questionIds);
  const entries = [
    ['questionLog', { seenIds, missedIds: [] }],
    ...(mock ? [...history, mock] : history).flatMap(encodeMock),
  ];
  return {
    records: entries.map(([key, data]) => [
      key,
      JSON.stringify({ version: 1, data }),
    ]),
    state: {
      wallMs: LAUNCH_MS,
      mock,
      history: history.map(({ id, responses }) => ({
        id,
        status: 'completed',
        responses,
      })),
      seenCount: seenIds.length,
    },
  };
}

/** Migrates a version 1 database, with a kill at each of `faults`. Resolves to the running app and its model state. */
export async function upgradeFromVersion1({ faults, ...mocks }) {
  const device = {
    services: await createServices('lifetime'),
    content: SHORT_PAPER_CONTENT,
  };
  let { records, state } = createVersion1Database(mocks);
  for (const fault of faults) {
    const { storage, session, loadStores } = await createApp({
      ...device,
      records,
    });
    injectWriteFaults(storage).setFault(fault);
    await Promise.race([loadStores(), flushPromises()]);
    await flushPromises();
    storage.beforeWrite = blockCall;
    session.stopTicking();
    records = storage.records;
    await checkRecords(device, records, [state]);
  }
  return { app: await launchApp({ ...device, records }), state };
}
