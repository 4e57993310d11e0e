import type { SessionState } from '../../src/modules/exam/records';
import { getRules } from '../../src/modules/exam/sessionKinds';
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
import {
  EMPTY_SEEN_LOG,
  logSeenQuestions,
} from '../../src/modules/history/seenLog';
import type { SessionOutcome } from '../../src/modules/history/sessionOutcome';
import { decideLaunch } from '../../src/modules/planning/launch';
import {
  buildPracticeContext,
  type PracticeContext,
  type PracticeInputs,
} from '../../src/modules/planning/practiceContext';
import type {
  DrillRequest,
  MockRequest,
} from '../../src/modules/planning/requests';
import {
  listRequiredQuestionIds,
  startRequestedSession,
} from '../../src/modules/planning/sessionStart';
import { buildReport } from '../../src/modules/reports/report';
import { DEFAULT_SETTINGS } from '../../src/modules/settings/settings';
import { DAY_MS, toLocalDate } from '../../src/utils/time';
import type { Bank } from './syntheticBank';

/** In local time, so that the results are the same in every time zone. */
const FIRST_DAY_MS = Date.parse('2026-06-01T07:00');

type StoredInputs = Omit<PracticeInputs, 'today'>;

/** One premium user's records, in memory. Every rule comes from src/modules. */
export class SimulatedApp {
  /** The summary after every session, deletion and reset. */
  readonly summaries: ProgressSummary[] = [];
  /** Every completed mock, including those deleted later. */
  readonly mocks: Pick<SessionOutcome, 'entry' | 'report' | 'summaryAfter'>[] =
    [];
  history: HistoryEntry[] = [];

  private readonly bank: Bank;
  private inputs: StoredInputs;
  private context: PracticeContext | null = null;
  private sessionCount = 0;
  private nowMs = FIRST_DAY_MS;

  constructor(bank: Bank) {
    this.bank = bank;
    this.inputs = {
      catalogue: bank.catalogue,
      settings: DEFAULT_SETTINGS,
      isPremium: true,
      summary: EMPTY_SUMMARY,
      seenLog: EMPTY_SEEN_LOG,
      activeRecord: null,
    };
  }

  /** `day` counts from 1. It starts late if the candidate was waiting for a session to be abandoned. */
  startDay(day: number): void {
    this.nowMs = Math.max(this.nowMs, FIRST_DAY_MS + (day - 1) * DAY_MS);
    this.context = null;
  }

  getContext(): PracticeContext {
    this.context ??= buildPracticeContext({
      ...this.inputs,
      today: toLocalDate(this.nowMs),
    });
    return this.context;
  }

  updateInputs(changes: Partial<StoredInputs>): void {
    this.inputs = { ...this.inputs, ...changes };
    this.context = null;
    if (changes.summary) {
      this.summaries.push(changes.summary);
    }
  }

  /** Starts a session and records the state in which `playSession` ends it. */
  runSession(
    request: DrillRequest | MockRequest,
    playSession: (state: SessionState) => SessionState,
  ): HistoryEntry {
    const record = playSession(this.launchSession(request));
    const { session } = record;
    if (session.status === 'inProgress') {
      throw new Error(
        `playSession left "${session.templateOrPackId}" in progress`,
      );
    }
    const entry = buildHistoryEntry(record);
    const summaryAfter = applyHistoryEntry(this.inputs.summary, entry);
    if (getRules(session).player === 'mock' && session.status === 'completed') {
      this.mocks.push({ entry, report: buildReport(record), summaryAfter });
    }
    this.nowMs = session.lastTickMs;
    this.history.push(entry);
    this.updateInputs({
      summary: summaryAfter,
      seenLog: logSeenQuestions(this.inputs.seenLog, [record]),
    });
    return entry;
  }

  deleteSession(entry: HistoryEntry): void {
    this.history = this.history.filter(other => other !== entry);
    this.updateInputs({ summary: summariseHistory(this.history) });
  }

  resetProgress(): void {
    this.history = [];
    this.updateInputs({ summary: EMPTY_SUMMARY });
  }

  private launchSession(request: DrillRequest | MockRequest): SessionState {
    const context = this.getContext();
    const decision = decideLaunch(request, context);
    if (decision !== 'start') {
      throw new Error(
        `Request ${JSON.stringify(request)} gave "${decision}", expected "start"`,
      );
    }
    const sequenceNumber = this.sessionCount++;
    return startRequestedSession(
      request,
      context,
      listRequiredQuestionIds(request, context).map(
        id => this.bank.questionsById[id],
      ),
      { id: `session-${sequenceNumber}`, sequenceNumber },
      this.nowMs,
    );
  }
}
