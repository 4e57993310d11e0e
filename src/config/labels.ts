import { CATALOGUE } from '../content';
import { getSection } from '../content/sections';
import type { MockKind, SectionId } from '../content/types';
import type { PlanId } from '../modules/access/entitlement';
import { BEHAVIOUR_MODES } from '../modules/coaching/requests';
import type { Report } from '../modules/coaching/report';
import {
  getDisplayValue,
  getSkillSectionId,
  isAccuracySkillKey,
  isRated,
  RATED_EVIDENCE_COUNT,
  type SkillKey,
  type SkillScore,
} from '../modules/coaching/skills';
import type { LossCause } from '../modules/exam/grading';
import type { Session, TimeMultiplier } from '../modules/exam/records';
import type { PurchaseFailure } from '../store/entitlementStore';
import type { Region } from '../store/settingsStore';
import { formatCount } from '../utils/format';
import { BEHAVIOUR_DRILLS } from './behaviourDrills';
import {
  BookOpenIcon,
  CalculatorIcon,
  HeartHandshakeIcon,
  type Icon,
  PuzzleIcon,
} from './icons';

export const SECTION_ICONS: Record<SectionId, Icon> = {
  VR: BookOpenIcon,
  DM: PuzzleIcon,
  QR: CalculatorIcon,
  SJ: HeartHandshakeIcon,
};

const MOCK_NAMES: Record<MockKind, string> = {
  sprint: 'Sprint mock',
  section: 'Section paper',
  full: 'Full mock',
};

export const LOSS_CAUSE_NAMES: Record<LossCause, string> = {
  time: 'Time',
  rushing: 'Rushing',
  accuracy: 'Accuracy',
};

export const PLAN_NAMES: Record<PlanId, string> = {
  monthly: 'Monthly',
  block3: '3 months',
  lifetime: 'Lifetime',
};

export const EXTRA_TIME_NAMES: Record<TimeMultiplier, string> = {
  1: 'Standard',
  1.25: '+25%',
  1.5: '+50%',
};

export const PURCHASE_FAILURE_MESSAGES: Record<PurchaseFailure, string> = {
  offline:
    'You seem to be offline, or the store is not answering. Check your connection and try again. A purchase that went through will unlock by itself.',
  cancelled: 'You cancelled, so nothing has changed.',
  refused:
    'The store refused the request, so nothing has changed. Check your store account and try again.',
  unavailable:
    'The store is unavailable, so Premium cannot be bought or restored. Everything free still works.',
  pending:
    'The store has not confirmed your purchase yet. Premium will unlock when it does.',
  nothingToRestore:
    'This store account has no active Premium purchase to restore.',
};

export const FREE_SPRINT_NOTE =
  ' On the free plan you can still finish it for its report.';

export function getNonAffiliationNotice(region: Region): string {
  const consortium =
    region === 'ANZ' ? 'UCAT ANZ Consortium' : 'UCAT Consortium';
  return `Pacemark is independent. It is not affiliated with or endorsed by the ${consortium}.`;
}

export function getSkillName(skillKey: SkillKey): string {
  return isAccuracySkillKey(skillKey)
    ? getSection(getSkillSectionId(skillKey)).name
    : BEHAVIOUR_DRILLS[BEHAVIOUR_MODES[skillKey]].skillName;
}

export function getSessionTitle({
  type,
  drillMode,
  templateOrPackId,
}: Pick<Session, 'type' | 'drillMode' | 'templateOrPackId'>): string {
  if (type !== 'drill') {
    const papers = CATALOGUE.mocks.filter(mock => mock.kind === type);
    return `${MOCK_NAMES[type]} ${papers.findIndex(mock => mock.id === templateOrPackId) + 1}`;
  }
  if (drillMode === 'pack' || drillMode === null) {
    return (
      CATALOGUE.packs.find(pack => pack.id === templateOrPackId)?.title ??
      'Drill'
    );
  }
  return drillMode === 'review'
    ? 'Your wrong answers'
    : BEHAVIOUR_DRILLS[drillMode].title;
}

export function describeQuestionCounts(
  questionCount: number,
  unseenCount: number,
): string {
  return `${formatCount(questionCount, 'question')} · ${unseenCount} unseen`;
}

export function describeSkill(skill: SkillScore): string {
  return isRated(skill)
    ? `Skill ${getDisplayValue(skill)}`
    : `Unrated · ${skill.evidenceCount} of ${RATED_EVIDENCE_COUNT}`;
}

export function describeGuesses({
  guessCount,
  plannedGuessCount,
  blankCount,
}: Report): string {
  const guessText =
    guessCount === 0
      ? 'No guesses'
      : `${plannedGuessCount} of ${formatCount(guessCount, 'guess', 'guesses')} planned`;
  return `${guessText}, and ${formatCount(blankCount, 'question')} left blank.`;
}
