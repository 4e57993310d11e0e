import { getAccess } from '../../src/modules/access/access';
import { getSourcePacks } from '../../src/modules/coaching/drillPlan';
import { listSeenPaperIds } from '../../src/modules/coaching/mockPlan';
import { logSessionQuestions } from '../../src/modules/coaching/questionLog';
import { startSession } from '../../src/modules/exam/lifecycle';
import type { SessionState } from '../../src/modules/exam/records';
import { getQuestionIds, isMock } from '../../src/modules/exam/selectors';
import {
  buildHistoryEntry,
  type HistoryEntry,
} from '../../src/modules/history/historyEntry';
import {
  applyHistoryEntry,
  EMPTY_SUMMARY,
  type ProgressSummary,
  summariseHistory,
} from '../../src/modules/history/progressSummary';
import { EMPTY_QUESTION_LOG } from '../../src/modules/history/questionLog';
import {
  chooseDailyDrill,
  createDailyDrillRequest,
} from '../../src/modules/planning/dailyDrill';
import { planDrill } from '../../src/modules/planning/drillPlan';
import { planMock } from '../../src/modules/planning/mockPlan';
import type { PracticeContext } from '../../src/modules/planning/practiceContext';
import type {
  DrillRequest,
  SessionRequest,
} from '../../src/modules/planning/requests';
import { buildReport, type Report } from '../../src/modules/reports/report';
import {
  getReadiness,
  type Readiness,
} from '../../src/modules/skills/readiness';
import { DAY_MS, toLocalDate } from '../../src/utils/time';
import type { Bank } from './syntheticBank';

const FIRST_DAY_MS = Date.parse('2026-06-01T09:00:00Z');
const STANDARD_TIME = 1;

/** One premium user's records, in memory. Every rule comes from src/modules. */
export class SimulatedApp {
  /** Readiness after every session, deletion and reset. */
  readonly readinessLog: Readiness[] = [];
  /** The report of every completed mock, including those deleted later. */
  readonly mockReports: Report[] = [];

  private readonly bank;
  private readonly access;
  private history: HistoryEntry[] = [];
  private summary = EMPTY_SUMMARY;
  private questionLog = EMPTY_QUESTION_LOG;
  private sessionCount = 0;
  private nowMs = FIRST_DAY_MS;

  constructor(bank: Bank) {
    this.bank = bank;
    this.access = getAccess(bank.catalogue, true, false);
  }

  /** `day` counts from 1. */
  startDay(day: number): void {
    this.nowMs = FIRST_DAY_MS + (day - 1) * DAY_MS;
  }

  getContext(): PracticeContext {
    return {
      unlockedPacks: this.access.unlockedPacks,
      questionLog: this.questionLog,
      skills: this.summary.skills,
    };
  }

  getDailyDrillRequest(): DrillRequest {
    const context = this.getContext();
    return createDailyDrillRequest(
      chooseDailyDrill(toLocalDate(this.nowMs), context),
      context,
    );
  }

  /** Starts a session and records the state in which `playSession` ends it. */
  runSession(
    request: SessionRequest,
    playSession: (state: SessionState) => SessionState,
  ): HistoryEntry {
    this.sessionCount += 1;
    const options = {
      ...this.planSession(request),
      id: `session-${this.sessionCount}`,
      sequenceNumber: this.sessionCount,
      isFreeSprint: false,
      seenIds: this.questionLog.seenIds,
    };
    const state = playSession(startSession(options, this.nowMs));
    const { session } = state;
    if (session.status === 'inProgress') {
      throw new Error(
        `playSession left "${session.templateOrPackId}" in progress`,
      );
    }
    if (isMock(session) && session.status === 'completed') {
      this.mockReports.push(buildReport(state, this.summary.skills));
    }
    const entry = buildHistoryEntry(state);
    this.nowMs = session.lastTickMs;
    this.history.push(entry);
    this.questionLog = logSessionQuestions(this.questionLog, state);
    this.setSummary(applyHistoryEntry(this.summary, entry));
    return entry;
  }

  deleteSession(sessionId: string): void {
    this.history = this.history.filter(entry => entry.sessionId !== sessionId);
    this.setSummary(summariseHistory(this.history));
  }

  resetProgress(): void {
    this.history = [];
    this.questionLog = EMPTY_QUESTION_LOG;
    this.setSummary(EMPTY_SUMMARY);
  }

  private setSummary(summary: ProgressSummary): void {
    this.summary = summary;
    this.readinessLog.push(getReadiness(summary));
  }

  private planSession(request: SessionRequest) {
    const getQuestion = (id: string) => this.bank.questionsById[id];
    if (request.type === 'mock') {
      const plan = planMock(
        request.kind,
        this.access.unlockedMocks,
        listSeenPaperIds(this.bank.catalogue.mocks, this.questionLog),
        STANDARD_TIME,
      );
      return { plan, questions: getQuestionIds(plan).map(getQuestion) };
    }
    const context = this.getContext();
    const sourceQuestions = getSourcePacks(request, context)
      .flatMap(pack => pack.questionIds)
      .map(getQuestion);
    return planDrill(request, context, sourceQuestions, STANDARD_TIME);
  }
}
